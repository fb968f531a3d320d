import {z} from 'zod';
import {LIMITS} from '../limits';
import {entryLineSchema} from './entry';
import {
  createTextSchema,
  descriptionSchema,
  idSchema,
  nameSchema,
  percentSchema,
  yenSchema,
} from './fields';

/** The first step of simple entry. "owner" covers draws and contributions. */
export const ENTRY_KINDS = ['expense', 'sales', 'transfer', 'owner'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** How a line's amount follows from the transaction's amount. */
const formulaSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('percent'), percent: percentSchema}),
  z.object({type: z.literal('withholding'), isTaxInBase: z.boolean()}),
]);
export type Formula = z.infer<typeof formulaSchema>;

const templateLineSchema = entryLineSchema.extend({
  /** 0 if the amount is typed on each use. */
  amountYen: yenSchema,
  formula: formulaSchema.optional(),
});
export type TemplateLine = z.infer<typeof templateLineSchema>;

export const templateSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: z.enum([...ENTRY_KINDS, 'advanced']),
  description: descriptionSchema,
  /** A counterparty name, or "". */
  payee: createTextSchema(LIMITS.nameLength),
  lines: z.array(templateLineSchema).max(LIMITS.entryLines),
  isTransportRoute: z.boolean(),
  archived: z.boolean(),
});
export type Template = z.infer<typeof templateSchema>;

/** The part of a template that prefills an entry. */
export type TemplateContent = Pick<Template, 'kind' | 'description' | 'payee' | 'lines'>;
