import type {ExportSummary} from '@aotoji/books/api/userData';
import {type Collection, COLLECTIONS, type RecordOf} from '@aotoji/books/books';
import {getUser} from '../auth/users';
import type {BackendContext} from '../context';
import {type Queryable, queryOne} from '../database/pool';
import {listFiles, readFile} from '../evidence/fileStore';
import {loadBooks} from '../sync/revisionRows';
import {ARCHIVE_README} from './archiveReadme';
import {formatJournalCsv} from './journalCsv';
import {listCurrentRevisionIds, readHistoryPages, readRevisionPages} from './recordPages';
import type {ArchiveFile} from './zipWriter';

const EXPORT_FORMAT_VERSION = 1;
// Typical compressed sizes, used only to show progress.
const BASE_BYTE_COUNT = 4_000;
const BYTES_PER_REVISION = 220;

export async function summarizeExport(database: Queryable, userId: string): Promise<ExportSummary> {
  const recordSummary = await queryOne<Omit<ExportSummary, 'fileCount' | 'estimatedByteCount'>>(
    database,
    `SELECT
       (SELECT count(*)::int FROM entries WHERE user_id = $1 AND status = 'posted') AS "postedEntryCount",
       (SELECT count(*)::int FROM revisions WHERE user_id = $1) AS "revisionCount",
       ARRAY(
         SELECT record_id FROM records WHERE user_id = $1 AND collection = 'evidence'
         EXCEPT SELECT file_key FROM evidence_files WHERE user_id = $1
       ) AS "missingFileKeys"`,
    [userId],
  );
  const files = await listFiles(database, userId);
  const fileByteCount = files.reduce((total, file) => total + file.byteCount, 0);
  return {
    ...recordSummary,
    fileCount: files.length,
    estimatedByteCount:
      BASE_BYTE_COUNT + recordSummary.revisionCount * BYTES_PER_REVISION + fileByteCount,
  };
}

/** One item per line, so that a large file stays usable in a text editor. */
async function* formatJsonArray(pages: AsyncIterable<object[]>): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const items of pages) {
    if (items.length === 0) continue;
    yield separator + items.map(item => JSON.stringify(item)).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

function createJsonFile(name: string, value: object): ArchiveFile {
  return {name, content: `${JSON.stringify(value, null, 2)}\n`};
}

async function readAccount({pool, getNow}: BackendContext, userId: string): Promise<object> {
  const {rows: quotaUsage} = await pool.query(
    'SELECT month, count(*)::int AS used FROM quota_charges WHERE user_id = $1 GROUP BY month ORDER BY month',
    [userId],
  );
  const {rows: subscriptions} = await pool.query(
    'SELECT store, tier, expires_at AS "expiresAt" FROM store_subscriptions WHERE user_id = $1',
    [userId],
  );
  const user = await getUser(pool, userId);
  return {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: getNow(),
    user,
    subscriptions,
    quotaUsage,
  };
}

async function readConsultations(database: Queryable, userId: string): Promise<object[]> {
  const {rows} = await database.query(
    'SELECT id, role, text, entry_id AS "entryId", at FROM ai_messages WHERE user_id = $1 ORDER BY sequence',
    [userId],
  );
  return rows;
}

/** A fileKey may hold a colon, which Windows does not allow in a file name. */
function getEvidencePath({fileKey, mime}: {fileKey: string; mime: string}): string {
  return `evidence/${encodeURIComponent(fileKey)}.${mime.split('/')[1]}`;
}

/** The files of a user's archive. Each is read from the database only when it is consumed. */
export async function* generateExportFiles(
  context: BackendContext,
  userId: string,
): AsyncGenerator<ArchiveFile> {
  const {pool} = context;
  const revisionIds = await listCurrentRevisionIds(pool, userId);
  const books = await loadBooks(pool, userId, {collections: ['accounts', 'counterparties']});
  const files = await listFiles(pool, userId);
  const pathsByFileKey = new Map(files.map(file => [file.fileKey, getEvidencePath(file)]));

  async function* readRecordPages<C extends Collection>(collection: C) {
    for await (const revisions of readRevisionPages(pool, userId, revisionIds.get(collection))) {
      yield revisions.map(({snapshot, entryNumber, version, at}) => ({
        ...(snapshot as RecordOf<C>),
        entryNumber: entryNumber ?? undefined,
        version,
        updatedAt: at,
      }));
    }
  }

  yield {name: 'README.txt', content: ARCHIVE_README};
  yield createJsonFile('account.json', await readAccount(context, userId));
  yield {
    name: 'journal.csv',
    content: formatJournalCsv(books, readRecordPages('entries'), pathsByFileKey),
  };
  for (const collection of COLLECTIONS)
    yield {
      name: `records/${collection}.json`,
      content: formatJsonArray(readRecordPages(collection)),
    };
  yield {name: 'history.json', content: formatJsonArray(readHistoryPages(pool, userId))};
  yield createJsonFile('consultations.json', await readConsultations(pool, userId));
  for (const [fileKey, name] of pathsByFileKey)
    yield {name, content: (await readFile(pool, userId, fileKey)).content};
}
