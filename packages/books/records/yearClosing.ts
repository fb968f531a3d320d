import {z} from 'zod';
import {idSchema, yearSchema} from './fields';

/** The record id is the year as a string. */
export const yearClosingSchema = z.object({
  id: idSchema,
  year: yearSchema,
  status: z.enum(['closed', 'reopened']),
  /** Debit-positive balances on 31 December before rollover, keyed by account id. */
  balances: z.record(idSchema, z.int()),
});
export type YearClosing = z.infer<typeof yearClosingSchema>;
