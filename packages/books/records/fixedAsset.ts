import {z} from 'zod';
import {dateSchema, idSchema, nameSchema, percentSchema, positiveYenSchema} from './fields';

export const fixedAssetSchema = z.object({
  id: idSchema,
  name: nameSchema,
  accountId: idSchema,
  acquiredOn: dateSchema,
  costYen: positiveYenSchema,
  usefulLifeYears: z.int().min(2).max(50),
  method: z.enum(['straightLine', 'decliningBalance', 'lumpSum3y', 'smallAmount']),
  businessUseRatio: percentSchema,
  disposedOn: dateSchema.nullable(),
  archived: z.boolean(),
});
export type FixedAsset = z.infer<typeof fixedAssetSchema>;
