import type {AcceptedRevision} from '@aotoji/books/api/sync';
import {
  applyWrites,
  type Books,
  type Collection,
  COLLECTIONS,
  EMPTY_BOOKS,
} from '@aotoji/books/books';
import {toRecordWrite} from '@aotoji/books/revisions/revision';
import type {Queryable} from '../database/pool';

/** An SQL expression that formats a timestamptz column like Date.prototype.toISOString. */
export function formatTimestampColumn(columnName: string): string {
  return `to_char(${columnName} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Selects a row of `revisions` as an AcceptedRevision. */
export const REVISION_COLUMNS = `
  revisions.id, revisions.collection, revisions.record_id AS "recordId", revisions.version,
  revisions.parent_id AS "parentId", revisions.action,
  ${formatTimestampColumn('revisions.at')} AS at,
  revisions.device_id AS "deviceId", revisions.device_name AS "deviceName",
  revisions.snapshot, revisions.entry_number AS "entryNumber"`;

export interface RecordSelection {
  /** Every record of these collections. */
  collections?: readonly Collection[];
  /** These individual records, where they exist. */
  records?: readonly {collection: Collection; recordId: string}[];
}

/**
 * Selects the current revisions named by `request."userId"` and a RecordSelection's fields.
 * LATERAL with LIMIT or OFFSET forces an index lookup per key. The planner underestimates a large
 * user's row count, and would otherwise scan all of that user's rows.
 */
export const CURRENT_REVISIONS_SUBQUERY = `(
  SELECT ${REVISION_COLUMNS}
  FROM (
    SELECT revision_id FROM unnest(request.collections) AS key, LATERAL (
      SELECT revision_id FROM records WHERE user_id = request."userId" AND collection = key OFFSET 0
    ) AS record
    UNION
    SELECT revision_id
    FROM json_to_recordset(request.records) AS key(collection text, "recordId" text), LATERAL (
      SELECT revision_id FROM records
      WHERE user_id = request."userId" AND collection = key.collection AND record_id = "recordId"
      LIMIT 1
    ) AS record
  ) AS selected, LATERAL (
    SELECT * FROM revisions WHERE id = selected.revision_id AND user_id = request."userId" LIMIT 1
  ) AS revisions
)`;

export async function loadCurrentRevisions(
  database: Queryable,
  userId: string,
  {collections = [], records = []}: RecordSelection,
): Promise<AcceptedRevision[]> {
  const {rows} = await database.query<AcceptedRevision>(
    `SELECT revision.*
     FROM (SELECT $1::uuid AS "userId", $2::text[] AS collections, $3::json AS records) AS request,
       LATERAL ${CURRENT_REVISIONS_SUBQUERY} AS revision`,
    [userId, collections, JSON.stringify(records)],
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
