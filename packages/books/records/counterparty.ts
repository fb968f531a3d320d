import {z} from 'zod';
import {dateSchema, idSchema, nameSchema} from './fields';

export const MAX_SHOP_IDENTIFIERS = 50;

export const counterpartySchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** Registration and phone numbers from confirmed receipts; they identify the shop next time. */
  shopIdentifiers: z.array(z.string().regex(/^T?\d{1,20}$/)).max(MAX_SHOP_IDENTIFIERS),
  /** Not a registered invoice issuer, so purchases earn only the transitional tax credit. */
  isUnregisteredSupplier: z.boolean(),
  /** The day on which such a supplier became an issuer. Purchases from then on earn full credit. */
  registeredOn: dateSchema.nullable().default(null),
  archived: z.boolean(),
});
export type Counterparty = z.infer<typeof counterpartySchema>;
