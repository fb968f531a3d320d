import type {AcceptedRevision, Cursor} from '@aotoji/books/api/sync';
import type {Change, Revision} from '@aotoji/books/revisions/revision';
import {prepareStatement, type Transaction} from '../database/pool';
import {CURSOR_TOKEN_COLUMN, type CursorTokenRow, getCursorSequence} from './cursor';
import {CURRENT_REVISIONS_SUBQUERY} from './revisionRows';

export interface Push {
  userId: string;
  cursor: Cursor;
  changes: readonly Change[];
}

/** The part of a user's books that decides whether a push's changes are accepted. */
export interface StoredState extends CursorTokenRow {
  lastSequence: number;
  lastEntryNumber: number;
  /** Those of the changes' ids that are already stored. */
  changeIds: string[];
  /** Those of the changes' revision ids that are already stored. */
  revisionIds: string[];
  currentRevisions: AcceptedRevision[];
}

/** With `id = ANY(ids)`, the plan is made for an average user and scans all of a large one's rows. */
function buildStoredIdsColumn(tableName: string, columnName: string): string {
  return `ARRAY(
    SELECT stored.id FROM unnest(request."${columnName}") AS key, LATERAL (
      SELECT id FROM ${tableName} WHERE id = key AND user_id = request."userId" LIMIT 1
    ) AS stored
  ) AS "${columnName}"`;
}

const SELECT_STORED_STATES = prepareStatement(`
  SELECT business.*, ${CURSOR_TOKEN_COLUMN},
    ${buildStoredIdsColumn('changes', 'changeIds')},
    ${buildStoredIdsColumn('revisions', 'revisionIds')},
    to_json(ARRAY(SELECT revision FROM ${CURRENT_REVISIONS_SUBQUERY} AS revision))
      AS "currentRevisions"
  FROM json_to_recordset($1) AS request(index int, "userId" uuid, "cursorSequence" bigint,
    "changeIds" text[], "revisionIds" text[], collections text[], records json)
  LEFT JOIN LATERAL (
    SELECT last_sequence AS "lastSequence", last_entry_number AS "lastEntryNumber"
    FROM businesses WHERE user_id = request."userId" LIMIT 1
  ) AS business ON true
  ORDER BY request.index`);

/** The record itself and the accounts that its lines use. */
function listRecordsToValidate(revision: Revision) {
  const lines = revision.collection === 'entries' ? revision.snapshot.lines : [];
  return [
    {collection: revision.collection, recordId: revision.recordId},
    ...lines.map(line => ({collection: 'accounts', recordId: line.accountId})),
  ];
}

/** Returns one state per push, in order. */
export async function loadStoredStates(
  transaction: Transaction,
  pushes: readonly Push[],
): Promise<StoredState[]> {
  const requests = pushes.map(({userId, cursor, changes}, index) => {
    const revisions = changes.flatMap(change => change.revisions);
    return {
      index,
      userId,
      cursorSequence: getCursorSequence(cursor),
      changeIds: changes.map(change => change.id),
      revisionIds: revisions.map(revision => revision.id),
      collections: ['yearSettings', 'yearClosings'],
      records: revisions.flatMap(listRecordsToValidate),
    };
  });
  const {rows} = await transaction.query<StoredState>(SELECT_STORED_STATES, [
    JSON.stringify(requests),
  ]);
  return rows;
}
