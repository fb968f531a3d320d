import {z} from 'zod';
import {type Collection, COLLECTIONS, type RecordOf, type RecordWrite} from '../books';
import {LIMITS} from '../limits';
import {idSchema, nameSchema, timestampSchema} from '../records/fields';

/** A revision's metadata. Its snapshot is validated against the collection's own schema. */
const revisionHeaderSchema = z.object({
  id: idSchema,
  collection: z.enum(COLLECTIONS),
  recordId: idSchema,
  version: z.int32().min(1),
  parentId: idSchema.nullable(),
  action: z.enum(['create', 'update', 'delete', 'post']),
  at: timestampSchema,
  deviceId: idSchema,
  deviceName: nameSchema,
});
type RevisionHeader = z.infer<typeof revisionHeaderSchema>;
export type RevisionAction = RevisionHeader['action'];

export type RevisionOf<C extends Collection> = RevisionHeader & {
  collection: C;
  snapshot: RecordOf<C>;
};
/** One immutable write to one record. */
export type Revision = {[C in Collection]: RevisionOf<C>}[Collection];
export type RevisionRank = Pick<Revision, 'id' | 'version' | 'at'>;

/** The revisions of one user action. It is saved, accepted or rejected, and pulled as a whole. */
export interface Change {
  id: string;
  revisions: Revision[];
}

export const changeEnvelopeSchema = z.object({
  id: idSchema,
  revisions: z
    .array(revisionHeaderSchema.extend({snapshot: z.unknown()}))
    .min(1)
    .max(LIMITS.changeRevisions),
});

/** The clock, device and id generator behind a change; this package has none of its own. */
export interface Author {
  now: string;
  deviceId: string;
  deviceName: string;
  createId: () => string;
}

export function getRecordKey(collection: Collection, recordId: string): string {
  return `${collection}/${recordId}`;
}

export function toRecordWrite({collection, snapshot}: Revision): RecordWrite {
  return {collection, record: snapshot} as RecordWrite;
}

function classifyAction({record}: RecordWrite, parent: Revision | undefined): RevisionAction {
  if (!parent) return 'create';
  const status = 'status' in record ? record.status : null;
  const previousStatus = 'status' in parent.snapshot ? parent.snapshot.status : null;
  if (status === 'voided' && previousStatus !== 'voided') return 'delete';
  if (status === 'posted' && previousStatus !== 'posted') return 'post';
  return 'update';
}

/** `parent` is the record's current revision, if it has one. */
export function createRevision(
  write: RecordWrite,
  parent: Revision | undefined,
  author: Author,
): Revision {
  return {
    id: author.createId(),
    collection: write.collection,
    recordId: write.record.id,
    version: (parent?.version ?? 0) + 1,
    parentId: parent?.id ?? null,
    action: classifyAction(write, parent),
    at: author.now,
    deviceId: author.deviceId,
    deviceName: author.deviceName,
    snapshot: write.record,
  } as Revision;
}
