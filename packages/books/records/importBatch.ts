import {z} from 'zod';
import {LIMITS} from '../limits';
import {MAX_FILE_NAME_LENGTH} from './evidence';
import {createTextSchema, idSchema, timestampSchema, yearSchema} from './fields';
import {columnMappingSchema} from './importPreset';

/** One statement file imported into one account. Resuming it updates the same record. */
export const importBatchSchema = z.object({
  id: idSchema,
  fileName: createTextSchema(MAX_FILE_NAME_LENGTH),
  format: z.enum(['pdf', 'image', 'csv', 'toll', 'transit']),
  evidenceId: idSchema,
  /** The account that the statement belongs to. */
  accountId: idSchema,
  /** The id of the built-in or saved preset that matched the file. */
  presetId: idSchema.nullable(),
  mappingPreset: columnMappingSchema.nullable(),
  /** The year that the user gave for dates without one. */
  latestYear: yearSchema.nullable(),
  rowsTotal: z.int().min(0),
  draftsCreated: z.int().min(0),
  /** Line numbers of the chosen rows that the quota did not cover. */
  unprocessedLines: z.array(z.int().min(1)).max(LIMITS.statementRows),
  importedAt: timestampSchema,
});
export type ImportBatch = z.infer<typeof importBatchSchema>;
