import {z} from 'zod';
import {createTextSchema, idSchema, sha256Schema, timestampSchema} from './fields';
import {receiptReadingSchema} from './receiptReading';

export const evidenceMimeSchema = z.enum([
  'image/jpeg',
  'image/png',
  'image/webp',
  'application/pdf',
  'text/csv',
]);
export type EvidenceMime = z.infer<typeof evidenceMimeSchema>;

export const MAX_FILE_NAME_LENGTH = 255;

/** Describes one stored file. The record id is also the file's `fileKey` in the API. */
export const evidenceSchema = z.object({
  id: idSchema,
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH),
  mime: evidenceMimeSchema,
  sha256: sha256Schema,
  capturedAt: timestampSchema,
  extracted: receiptReadingSchema.nullable(),
});
export type Evidence = z.infer<typeof evidenceSchema>;
