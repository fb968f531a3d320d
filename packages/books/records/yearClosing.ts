import {z} from 'zod';
import {counterpartySchema} from './counterparty';
import {descriptionSchema, idSchema, yearSchema} from './fields';
import {scheduleRowSchema} from './fixedAsset';

/** What a year's consumption tax reads from records that stay editable after the year is closed. */
const taxFactsSchema = z.object({
  unregisteredSuppliers: z.array(counterpartySchema.pick({id: true, registeredOn: true})),
  isNextYearExempt: z.boolean(),
});
export type TaxFacts = z.infer<typeof taxFactsSchema>;

/** The record id is the year as a string. Its revisions are the log of closings and reopenings. */
export const yearClosingSchema = z.object({
  id: idSchema,
  year: yearSchema,
  status: z.enum(['closed', 'reopened']),
  /** Debit-positive balances on 31 December before rollover, keyed by account id. */
  balances: z.record(idSchema, z.int()),
  /** The year's depreciation schedule, which later edits of an asset must not change. */
  schedule: z.array(scheduleRowSchema).default([]),
  taxFacts: taxFactsSchema.default({unregisteredSuppliers: [], isNextYearExempt: false}),
  reopenReason: descriptionSchema.optional(),
});
