import type {UploadResult} from '@aotoji/books/api/evidence';
import {hash} from 'node:crypto';
import type {BackendContext} from '../context';
import type {Queryable, Transaction} from '../database/pool';
import {saveFile, type StoredFile} from './fileStore';

const RETENTION_MS = 60 * 60 * 1000;

/** Replaces any temporary file with the same key, and restarts its retention period. */
export async function saveTemporaryFile(
  {pool, getNow}: BackendContext,
  userId: string,
  fileKey: string,
  {content, mime}: StoredFile,
): Promise<UploadResult> {
  await pool.query(
    `INSERT INTO temporary_files (user_id, file_key, mime, content, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, file_key) DO UPDATE SET mime = $3, content = $4, expires_at = $5`,
    [userId, fileKey, mime, content, new Date(getNow().getTime() + RETENTION_MS)],
  );
  return {fileKey, mime, sha256: hash('sha256', content)};
}

export async function findTemporaryFile(
  database: Queryable,
  userId: string,
  fileKey: string,
): Promise<StoredFile | undefined> {
  const {rows} = await database.query<StoredFile>(
    'SELECT content, mime FROM temporary_files WHERE user_id = $1 AND file_key = $2',
    [userId, fileKey],
  );
  return rows[0];
}

/** Moves the temporary file with this key, if there is one, to the append-only store. */
export async function promoteTemporaryFile(
  transaction: Transaction,
  userId: string,
  fileKey: string,
): Promise<void> {
  const {rows} = await transaction.query<StoredFile>(
    'DELETE FROM temporary_files WHERE user_id = $1 AND file_key = $2 RETURNING content, mime',
    [userId, fileKey],
  );
  if (rows[0]) await saveFile(transaction, userId, fileKey, rows[0]);
}

export async function deleteExpiredTemporaryFiles({pool, getNow}: BackendContext): Promise<void> {
  await pool.query('DELETE FROM temporary_files WHERE expires_at <= $1', [getNow()]);
}
