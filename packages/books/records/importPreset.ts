import {z} from 'zod';
import {LIMITS} from '../limits';
import {directionSchema} from './entry';
import {createTextSchema, idSchema, nameSchema} from './fields';

export const MAX_COLUMN_COUNT = 100;

/** "reiwa" is year-month-day with a bare Reiwa year, as passbooks print it: 08-01-05. */
export const DATE_ORDERS = ['ymd', 'mdy', 'dmy', 'reiwa'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** One signed column, separate out and in columns, or differences of a running balance. */
export const AMOUNT_LAYOUTS = ['signed', 'split', 'balance'] as const;

/** A zero-based column index. */
const columnSchema = z.int().min(0).lt(MAX_COLUMN_COUNT);
const columnListSchema = z.array(columnSchema).max(MAX_COLUMN_COUNT);

export const columnMappingSchema = z.object({
  /** Several where the year, month and day have columns of their own. */
  dateColumns: columnListSchema,
  /** Null lets the file's own dates decide. */
  dateOrder: z.enum(DATE_ORDERS).nullable(),
  descriptionColumns: columnListSchema,
  /** The description column that names the other party. */
  payeeColumn: columnSchema.nullable(),
  amountLayout: z.enum(AMOUNT_LAYOUTS),
  amountColumn: columnSchema.nullable(),
  /** What a positive value of amountColumn means. */
  positiveDirection: directionSchema,
  /** Holds words such as 入金 and 出金, which override positiveDirection. */
  directionColumn: columnSchema.nullable(),
  outColumn: columnSchema.nullable(),
  inColumn: columnSchema.nullable(),
  balanceColumn: columnSchema.nullable(),
  /** Holds the number of the instalment being billed. */
  instalmentColumn: columnSchema.nullable(),
});
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

export const importPresetSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** The normalized header cells that select this preset; all empty for a file without a header. */
  headerNames: z.array(createTextSchema(LIMITS.nameLength)).max(MAX_COLUMN_COUNT),
  mapping: columnMappingSchema,
  archived: z.boolean(),
});
export type ImportPreset = z.infer<typeof importPresetSchema>;
