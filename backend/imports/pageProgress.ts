import type {PageProgress} from '@aotoji/books/api/imports';
import type {Queryable} from '../database/pool';

export async function savePageProgress(
  database: Queryable,
  userId: string,
  fileKey: string,
  {pageNumber, pageCount}: PageProgress,
): Promise<void> {
  await database.query(
    `INSERT INTO page_progress (user_id, file_key, page_number, page_count) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, file_key) DO UPDATE SET page_number = $3, page_count = $4`,
    [userId, fileKey, pageNumber, pageCount],
  );
}

export async function findPageProgress(
  database: Queryable,
  userId: string,
  fileKey: string,
): Promise<PageProgress | null> {
  const {rows} = await database.query<PageProgress>(
    `SELECT page_number AS "pageNumber", page_count AS "pageCount" FROM page_progress
     WHERE user_id = $1 AND file_key = $2`,
    [userId, fileKey],
  );
  return rows[0] ?? null;
}

export async function deletePageProgress(
  database: Queryable,
  userId: string,
  fileKey: string,
): Promise<void> {
  await database.query('DELETE FROM page_progress WHERE user_id = $1 AND file_key = $2', [
    userId,
    fileKey,
  ]);
}
