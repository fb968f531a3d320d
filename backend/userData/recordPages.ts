import type {AcceptedRevision} from '@aotoji/books/api/sync';
import type {Collection} from '@aotoji/books/books';
import {groupBy} from '@aotoji/books/collections';
import type {Queryable} from '../database/pool';
import {readPullPage} from '../sync/pull';
import {REVISION_COLUMNS} from '../sync/revisionRows';

const PAGE_SIZE = 2_000;

/**
 * The ids of the current revisions, entries in journal order. Revisions are immutable, so this one
 * query fixes a consistent snapshot, and no transaction stays open during a slow download.
 */
export async function listCurrentRevisionIds(
  database: Queryable,
  userId: string,
): Promise<Map<Collection, string[]>> {
  // LATERAL with LIMIT forces an index lookup per row, whatever the table statistics say.
  const {rows} = await database.query<{collection: Collection; id: string}>(
    `SELECT collection, revision_id AS id FROM records
     LEFT JOIN LATERAL (
       SELECT date, entry_number FROM entries
       WHERE collection = 'entries' AND user_id = $1 AND id = record_id LIMIT 1
     ) AS entry ON true
     WHERE user_id = $1 ORDER BY date, entry_number, record_id`,
    [userId],
  );
  const groups = [...groupBy(rows, row => row.collection)];
  return new Map(groups.map(([collection, group]) => [collection, group.map(row => row.id)]));
}

export async function* readRevisionPages(
  database: Queryable,
  userId: string,
  revisionIds: readonly string[] = [],
): AsyncGenerator<AcceptedRevision[]> {
  for (let start = 0; start < revisionIds.length; start += PAGE_SIZE) {
    const {rows} = await database.query<AcceptedRevision>(
      `SELECT ${REVISION_COLUMNS} FROM unnest($2::text[]) WITH ORDINALITY AS page(revision_id, index),
         LATERAL (SELECT * FROM revisions WHERE id = revision_id AND user_id = $1 LIMIT 1) AS revisions
       ORDER BY index`,
      [userId, revisionIds.slice(start, start + PAGE_SIZE)],
    );
    yield rows;
  }
}

/** Every revision in order of arrival. */
export async function* readHistoryPages(
  database: Queryable,
  userId: string,
): AsyncGenerator<object[]> {
  let page;
  do {
    page = await readPullPage(database, userId, page?.cursor ?? null);
    yield page.changes.flatMap(({id: changeId, receivedAt, revisions}) =>
      revisions.map(revision => ({changeId, receivedAt, ...revision})),
    );
  } while (page.hasMore);
}
