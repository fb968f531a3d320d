import {z} from 'zod';
import {idSchema, nameSchema, yearSchema, yenSchema} from './fields';

export const MAX_INVENTORY_ITEMS = 1_000;
export const MAX_ITEM_QUANTITY = 9_999_999;

const inventoryItemSchema = z.object({
  name: nameSchema,
  /** The quantity × 1,000, so that 2.5 kg stays an integer. */
  quantityThousandths: z
    .int()
    .min(0)
    .max(MAX_ITEM_QUANTITY * 1_000),
  unitCostYen: yenSchema,
});
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

/** The record id is the year as a string. */
export const inventoryCountSchema = z
  .object({
    id: idSchema,
    year: yearSchema,
    openingYen: yenSchema,
    closingYen: yenSchema,
    /** Empty when `closingYen` was entered as one total. */
    items: z.array(inventoryItemSchema).max(MAX_INVENTORY_ITEMS),
    /** False while the count is unfinished. */
    posted: z.boolean(),
  })
  .refine(count => count.id === String(count.year), {error: 'id must equal year'});
export type InventoryCount = z.infer<typeof inventoryCountSchema>;
