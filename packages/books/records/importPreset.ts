import {z} from 'zod';
import {idSchema, nameSchema} from './fields';

export const importPresetSchema = z.object({id: idSchema, name: nameSchema, archived: z.boolean()});
export type ImportPreset = z.infer<typeof importPresetSchema>;
