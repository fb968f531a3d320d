import type {AcceptedRevision, Cursor, PullPage} from '@aotoji/books/api/sync';
import {prepareStatement, type Queryable} from '../database/pool';
import {assertCursorMatches} from './cursor';
import {REVISION_COLUMNS} from './revisionRows';

/** A page ends with the change that reaches this many revisions; a change is never split. */
const PAGE_REVISION_COUNT = 2_000;

interface ChangeRow {
  id: string;
  sequence: number;
  cursor_token: string;
  revision_count: number;
  received_at: Date;
}

function takePage(changeRows: readonly ChangeRow[]): ChangeRow[] {
  const pageRows = [];
  let revisionCount = 0;
  for (const row of changeRows) {
    if (revisionCount >= PAGE_REVISION_COUNT) break;
    pageRows.push(row);
    revisionCount += row.revision_count;
  }
  return pageRows;
}

export async function readPullPage(
  database: Queryable,
  userId: string,
  cursor: Cursor,
): Promise<PullPage> {
  await assertCursorMatches(database, userId, cursor);
  const afterSequence = cursor?.sequence ?? 0;
  const {rows: changeRows} = await database.query<ChangeRow>(
    prepareStatement(`SELECT id, sequence, cursor_token, revision_count, received_at FROM changes
     WHERE user_id = $1 AND sequence > $2 AND sequence <= $3 ORDER BY sequence`),
    [userId, afterSequence, afterSequence + PAGE_REVISION_COUNT + 1],
  );
  const pageRows = takePage(changeRows);
  const lastRow = pageRows.at(-1);
  if (!lastRow) return {changes: [], cursor, hasMore: false};

  const {rows: revisions} = await database.query<AcceptedRevision>(
    prepareStatement(`SELECT ${REVISION_COLUMNS} FROM revisions
     WHERE user_id = $1 AND sequence > $2 AND sequence <= $3 ORDER BY sequence, position`),
    [userId, afterSequence, lastRow.sequence],
  );
  return {
    changes: pageRows.map(row => ({
      id: row.id,
      receivedAt: row.received_at.toISOString(),
      revisions: revisions.splice(0, row.revision_count),
    })),
    cursor: {sequence: lastRow.sequence, token: lastRow.cursor_token},
    hasMore: changeRows.length > pageRows.length,
  };
}
