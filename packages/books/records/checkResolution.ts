import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

export const checkResolutionSchema = z.object({
  id: idSchema,
  entryId: idSchema.nullable(),
  checkType: idSchema,
  resolvedAt: timestampSchema,
});
export type CheckResolution = z.infer<typeof checkResolutionSchema>;
