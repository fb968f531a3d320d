import {z} from 'zod';
import {LIMITS} from '../limits';
import {entryLineSchema} from './entry';
import {idSchema, nameSchema} from './fields';

export const templateSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: z.enum(['expense', 'sales', 'transfer', 'ownerDraw', 'ownerContribution', 'advanced']),
  lines: z.array(entryLineSchema).max(LIMITS.entryLines),
  isTransportRoute: z.boolean(),
  archived: z.boolean(),
});
export type Template = z.infer<typeof templateSchema>;
