import {z} from 'zod';
import {MAX_FILE_NAME_LENGTH} from './evidence';
import {createTextSchema, idSchema} from './fields';

export const importBatchSchema = z.object({
  id: idSchema,
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH),
  format: z.enum(['pdf', 'image', 'csv', 'toll', 'transit']),
  rowsTotal: z.int().min(0),
  draftsCreated: z.int().min(0),
});
export type ImportBatch = z.infer<typeof importBatchSchema>;
