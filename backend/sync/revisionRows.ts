import type {AcceptedRevision} from '@aotoji/books/api/sync';
import {
  applyWrites,
  type Books,
  type Collection,
  COLLECTIONS,
  EMPTY_BOOKS,
} from '@aotoji/books/books';
import {toRecordWrite} from '@aotoji/books/revisions/revision';
import {prepareStatement, type Queryable} from '../database/pool';

/** Selects a row of `revisions` as an AcceptedRevision. */
export const REVISION_COLUMNS = `
  revisions.id, revisions.collection, revisions.record_id AS "recordId", revisions.version,
  revisions.parent_id AS "parentId", revisions.action,
  to_char(revisions.at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS at,
  revisions.device_id AS "deviceId", revisions.device_name AS "deviceName",
  revisions.snapshot, revisions.entry_number AS "entryNumber"`;

export interface RecordSelection {
  /** Every record of these collections. */
  collections?: readonly Collection[];
  /** These individual records, where they exist. */
  records?: readonly {collection: Collection; recordId: string}[];
}

export async function loadCurrentRevisions(
  database: Queryable,
  userId: string,
  {collections = [], records = []}: RecordSelection,
): Promise<AcceptedRevision[]> {
  // LATERAL with LIMIT forces index lookups. After a bulk insert the statistics are stale, and
  // the planner would otherwise scan all of a user's rows once per key.
  const {rows} = await database.query<AcceptedRevision>(
    prepareStatement(`SELECT ${REVISION_COLUMNS}
     FROM (
       SELECT revision_id FROM records WHERE user_id = $1 AND collection = ANY($2)
       UNION
       SELECT record.revision_id FROM unnest($3::text[], $4::text[]) AS key(collection, record_id),
         LATERAL (
           SELECT revision_id FROM records
           WHERE user_id = $1 AND collection = key.collection AND record_id = key.record_id LIMIT 1
         ) AS record
     ) AS selected,
       LATERAL (SELECT * FROM revisions WHERE id = selected.revision_id AND user_id = $1 LIMIT 1)
       AS revisions`),
    [
      userId,
      collections,
      records.map(record => record.collection),
      records.map(record => record.recordId),
    ],
  );
  return rows;
}

/** The user's books, limited to the selected records. Loads everything by default. */
export async function loadBooks(
  database: Queryable,
  userId: string,
  selection: RecordSelection = {collections: COLLECTIONS},
): Promise<Books> {
  const revisions = await loadCurrentRevisions(database, userId, selection);
  return applyWrites(EMPTY_BOOKS, revisions.map(toRecordWrite));
}
