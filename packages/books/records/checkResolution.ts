import {z} from 'zod';
import {descriptionSchema, idSchema, timestampSchema} from './fields';

/** The user's statement that a finding needs no fix. The id is derived from the finding. */
export const checkResolutionSchema = z.object({
  id: idSchema,
  /** The first entry that the finding names, if any. */
  entryId: idSchema.nullable(),
  checkType: idSchema,
  /** A hash of the facts that the user saw. The resolution lapses once they hash differently. */
  factsHash: idSchema,
  /** No-evidence findings only: a hash for each entry, which lapses without affecting the others. */
  entryHashes: z.array(idSchema).optional(),
  reason: descriptionSchema,
  resolvedAt: timestampSchema,
  /** True after an undo. */
  archived: z.boolean(),
});
export type CheckResolution = z.infer<typeof checkResolutionSchema>;
