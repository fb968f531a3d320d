import {z} from 'zod';
import {evidenceMimeSchema} from '../records/evidence';
import {idSchema, sha256Schema} from '../records/fields';
import {receiptReadingSchema} from '../records/receiptReading';
import {SUGGESTION_REASONS} from '../suggestions/suggestAccounts';
import type {Endpoint} from './endpoint';

/** POST takes multipart form data: `file` and the upload fields. GET /evidence/:fileKey. */
export const EVIDENCE_PATH = '/evidence';
export const uploadFieldsSchema = z.object({
  fileKey: idSchema.optional(),
  /** The file expires unless it is imported. */
  isTemporary: z.stringbool().default(false),
});
export const uploadResultSchema = z.object({
  fileKey: idSchema,
  mime: evidenceMimeSchema,
  sha256: sha256Schema,
});
export type UploadResult = z.infer<typeof uploadResultSchema>;

export const extractEndpoint = {
  method: 'post',
  path: '/extract',
  request: z.object({fileKey: idSchema}),
  response: receiptReadingSchema.extend({
    needsReview: z.boolean(),
    accounts: z.array(
      z.object({accountId: idSchema, name: z.string(), reason: z.enum(SUGGESTION_REASONS)}),
    ),
  }),
} satisfies Endpoint;
export type Extraction = z.infer<typeof extractEndpoint.response>;
