import type {Cursor, PullPage} from '@aotoji/books/api/sync';
import {prepareStatement, type Queryable, queryOne} from '../database/pool';
import {
  assertCursorValid,
  CURSOR_REQUEST_ROW,
  CURSOR_TOKEN_COLUMN,
  type CursorTokenRow,
  getCursorSequence,
} from './cursor';
import {formatTimestampColumn, REVISION_COLUMNS} from './revisionRows';

/** A page ends with the change that reaches this many revisions; a change is never split. */
const PAGE_REVISION_COUNT = 2_000;

interface PageRow extends CursorTokenRow {
  lastSequence: number;
  changes: (PullPage['changes'][number] & NonNullable<Cursor>)[];
}

const SELECT_PAGE = prepareStatement(`
  WITH next_changes AS (
    SELECT *, sum(revision_count) OVER (ORDER BY sequence) - revision_count AS revision_offset
    FROM changes
    WHERE user_id = $1 AND sequence > $2::bigint AND sequence <= $2 + ${PAGE_REVISION_COUNT}
  ), page AS (
    SELECT id, sequence, cursor_token AS token,
      ${formatTimestampColumn('received_at')} AS "receivedAt",
      ARRAY(
        SELECT revision FROM revisions, LATERAL (SELECT ${REVISION_COLUMNS}) AS revision
        WHERE user_id = $1 AND sequence = next_changes.sequence ORDER BY position
      ) AS revisions
    FROM next_changes WHERE revision_offset < ${PAGE_REVISION_COUNT}
  )
  SELECT ${CURSOR_TOKEN_COLUMN},
    coalesce((SELECT last_sequence FROM businesses WHERE user_id = $1), 0) AS "lastSequence",
    to_json(ARRAY(SELECT page FROM page ORDER BY sequence)) AS changes
  FROM ${CURSOR_REQUEST_ROW}`);

export async function readPullPage(
  database: Queryable,
  userId: string,
  cursor: Cursor,
): Promise<PullPage> {
  const page = await queryOne<PageRow>(database, SELECT_PAGE, [userId, getCursorSequence(cursor)]);
  assertCursorValid(cursor, page);
  const lastChange = page.changes.at(-1);
  if (!lastChange) return {changes: [], cursor, hasMore: false};
  return {
    changes: page.changes.map(({id, receivedAt, revisions}) => ({id, receivedAt, revisions})),
    cursor: {sequence: lastChange.sequence, token: lastChange.token},
    hasMore: lastChange.sequence < page.lastSequence,
  };
}
