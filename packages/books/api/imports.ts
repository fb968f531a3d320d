import {z} from 'zod';
import {tableSchema} from '../imports/table';
import {LIMITS} from '../limits';
import {directionSchema, draftFieldsSchema} from '../records/entry';
import {dateSchema, descriptionSchema, idSchema, positiveYenSchema} from '../records/fields';
import {importBatchSchema} from '../records/importBatch';
import type {Endpoint} from './endpoint';

export const IMPORT_ERROR_STATUSES = {
  statement_not_found: 422,
  statement_not_text: 415,
  statement_workbook: 415,
  statement_too_long: 413,
  statement_too_wide: 413,
};

/** Reads an uploaded PDF or image. Uses no quota. */
export const readDocumentEndpoint = {
  method: 'post',
  path: '/imports/read',
  request: z.object({fileKey: idSchema}),
  response: z.discriminatedUnion('kind', [
    z.object({kind: z.literal('statement'), table: tableSchema}),
    z.object({kind: z.literal('receipt')}),
  ]),
} satisfies Endpoint;
export type DocumentContent = z.infer<typeof readDocumentEndpoint.response>;

/** The scanned page that readDocumentEndpoint is reading in this file, or null. */
export const pageProgressEndpoint = {
  method: 'post',
  path: '/imports/progress',
  request: z.object({fileKey: idSchema}),
  response: z.object({progress: z.object({pageNumber: z.int(), pageCount: z.int()}).nullable()}),
} satisfies Endpoint;
export type PageProgress = NonNullable<z.infer<typeof pageProgressEndpoint.response>['progress']>;

/** One statement row and the draft that it becomes. */
const importRowSchema = draftFieldsSchema.extend({
  line: z.int().min(1),
  date: dateSchema,
  description: descriptionSchema,
  direction: directionSchema,
  amountYen: positiveYenSchema,
  /** How many rows with the same date, amount and description precede it in the file. */
  occurrenceIndex: z.int().min(0).default(0),
  flags: z
    .array(z.enum(['needsReview', 'duplicateSuspect']))
    .max(2)
    .default([]),
  /** Creates another draft for a row that was imported before. */
  isRepeat: z.boolean().default(false),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const batchShape = importBatchSchema.shape;

export const importEndpoint = {
  method: 'post',
  path: '/imports',
  request: z.object({
    /** The same in every retry of one request. */
    requestId: idSchema,
    fileKey: idSchema,
    fileName: batchShape.fileName,
    format: batchShape.format,
    accountId: batchShape.accountId,
    presetId: batchShape.presetId.default(null),
    mappingPreset: batchShape.mappingPreset.default(null),
    latestYear: batchShape.latestYear.default(null),
    rowsTotal: batchShape.rowsTotal,
    rows: z.array(importRowSchema).max(LIMITS.statementRows),
    /** Lines that the caller already knows to be past the quota, and keeps for later. */
    deferredLines: batchShape.unprocessedLines.default([]),
  }),
  response: z.object({
    batchId: idSchema,
    /** The drafts of the processed rows, including any that an earlier call created. */
    entryIds: z.array(idSchema),
    unprocessedLines: batchShape.unprocessedLines,
  }),
} satisfies Endpoint;
export type ImportRequest = z.infer<typeof importEndpoint.request>;
export type ImportResult = z.infer<typeof importEndpoint.response>;
