import {z} from 'zod';
import {LIMITS} from '../limits';
import {
  createTextSchema,
  dateSchema,
  descriptionSchema,
  idSchema,
  positiveYenSchema,
  taxCategorySchema,
  timestampSchema,
  yenSchema,
} from './fields';

export const ENTRY_STATUSES = ['draft', 'posted', 'voided'] as const;
export const ENTRY_SOURCES = [
  'manual',
  'simple',
  'template',
  'calendar',
  'ocr',
  'import',
  'apportion',
  'depreciation',
  'inventory',
  'opening',
] as const;
export const ENTRY_FLAGS = ['needsReview', 'amountUnconfirmed', 'duplicateSuspect'] as const;
export type EntrySource = (typeof ENTRY_SOURCES)[number];
export type EntryFlag = (typeof ENTRY_FLAGS)[number];

export const entryLineSchema = z.object({
  accountId: idSchema,
  side: z.enum(['debit', 'credit']),
  /** Includes consumption tax (税込経理). */
  amountYen: positiveYenSchema,
  taxCategory: taxCategorySchema,
  /** For display only: the tax return is computed from yearly totals. */
  taxAmountYen: yenSchema,
  /** Marks a debit to owner's drawings as income tax withheld by the payer (源泉徴収). */
  isWithholding: z.literal(true).optional(),
});
export type EntryLine = z.infer<typeof entryLineSchema>;
export type Side = EntryLine['side'];

export const directionSchema = z.enum(['out', 'in']);
export type Direction = z.infer<typeof directionSchema>;

/** Values that the user typed or a statement row supplied. Each overrides the receipt reading. */
export const draftFieldsSchema = z
  .object({
    direction: directionSchema,
    amountYen: positiveYenSchema,
    payee: createTextSchema(LIMITS.nameLength),
    /** The account opposite the payment account. */
    accountId: idSchema,
    paymentAccountId: idSchema,
    taxCategory: taxCategorySchema,
    /** The part of amountYen taxed at 8%; the remainder takes taxCategory. */
    reducedRateYen: yenSchema,
    /** Debits that the payer deducted from a deposit, such as withheld tax or a bank fee. */
    deductions: z.array(entryLineSchema).max(5),
  })
  .partial();
export type DraftFields = z.infer<typeof draftFieldsSchema>;

export const entrySchema = z.object({
  id: idSchema,
  /** Null only until the entry is posted. */
  date: dateSchema.nullable(),
  description: descriptionSchema,
  counterpartyId: idSchema.nullable(),
  status: z.enum(ENTRY_STATUSES),
  source: z.enum(ENTRY_SOURCES),
  flags: z.array(z.enum(ENTRY_FLAGS)).max(ENTRY_FLAGS.length),
  evidenceIds: z.array(idSchema).max(100),
  /** Shared by the entries of one statement file or one calendar run. */
  importBatchId: idSchema.nullable(),
  lines: z.array(entryLineSchema).max(LIMITS.entryLines),
  createdAt: timestampSchema,
  draftFields: draftFieldsSchema.optional(),
  /** Identifies the statement row, so that importing it again is detected. */
  importRowKey: idSchema.optional(),
});

export type Entry = z.infer<typeof entrySchema> & {
  /** Assigned by the backend when the entry is first posted. Not part of a revision's snapshot. */
  entryNumber?: number;
};
export type PostedEntry = Entry & {status: 'posted'; date: string};
