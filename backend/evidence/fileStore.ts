import {ApiError} from '@aotoji/books/api/errors';
import type {UploadResult} from '@aotoji/books/api/evidence';
import type {EvidenceMime} from '@aotoji/books/records/evidence';
import {hash} from 'node:crypto';
import {type Queryable, queryOne} from '../database/pool';

export interface StoredFile {
  content: Buffer;
  mime: EvidenceMime;
}

/** Idempotent for the same content. A stored file is never replaced. */
export async function saveFile(
  database: Queryable,
  userId: string,
  fileKey: string,
  {content, mime}: StoredFile,
): Promise<UploadResult> {
  const sha256 = hash('sha256', content);
  await database.query(
    `INSERT INTO evidence_files (user_id, file_key, mime, sha256, content)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
    [userId, fileKey, mime, sha256, content],
  );
  const stored = await queryOne<{sha256: string}>(
    database,
    'SELECT sha256 FROM evidence_files WHERE user_id = $1 AND file_key = $2',
    [userId, fileKey],
  );
  if (stored.sha256 !== sha256)
    throw new ApiError('file_conflict', `fileKey "${fileKey}" already holds different content`);
  return {fileKey, mime, sha256};
}

export async function readFile(
  database: Queryable,
  userId: string,
  fileKey: string,
): Promise<StoredFile> {
  const {rows} = await database.query<StoredFile>(
    'SELECT content, mime FROM evidence_files WHERE user_id = $1 AND file_key = $2',
    [userId, fileKey],
  );
  if (!rows[0]) throw new ApiError('not_found', `No file with fileKey "${fileKey}"`);
  return rows[0];
}

export async function listFiles(
  database: Queryable,
  userId: string,
): Promise<(UploadResult & {byteCount: number})[]> {
  const {rows} = await database.query<UploadResult & {byteCount: number}>(
    `SELECT file_key AS "fileKey", mime, sha256, octet_length(content) AS "byteCount"
     FROM evidence_files WHERE user_id = $1 ORDER BY uploaded_at, file_key`,
    [userId],
  );
  return rows;
}
