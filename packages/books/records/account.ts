import {z} from 'zod';
import {idSchema, nameSchema, taxCategorySchema} from './fields';

export const accountTypeSchema = z.enum(['asset', 'liability', 'equity', 'revenue', 'expense']);
export type AccountType = z.infer<typeof accountTypeSchema>;

export const paymentKindSchema = z.enum(['cash', 'bank', 'card', 'prepaid']);
export type PaymentKind = z.infer<typeof paymentKindSchema>;

export const accountSchema = z.object({
  id: idSchema,
  code: z.string().regex(/^\d{3,6}$/),
  name: nameSchema,
  type: accountTypeSchema,
  taxDefault: taxCategorySchema,
  /** Set on accounts that money is paid from or into. */
  paymentKind: paymentKindSchema.nullable(),
  archived: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;
