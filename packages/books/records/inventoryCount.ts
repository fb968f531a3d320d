import {z} from 'zod';
import {idSchema, yearSchema, yenSchema} from './fields';

/** The record id is the year as a string. */
export const inventoryCountSchema = z.object({
  id: idSchema,
  year: yearSchema,
  openingYen: yenSchema,
  closingYen: yenSchema,
  posted: z.boolean(),
});
export type InventoryCount = z.infer<typeof inventoryCountSchema>;
