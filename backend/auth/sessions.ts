import {ApiError} from '@aotoji/books/api/errors';
import type {Request} from 'express';
import {hash, randomBytes} from 'node:crypto';
import type {BackendContext} from '../context';

const TOKEN_BYTE_COUNT = 32;
/** last_used_at is rewritten at most this often, so that most requests only read. */
const TOUCH_INTERVAL_MS = 60_000;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export async function createSession(
  {pool, getNow}: BackendContext,
  userId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await pool.query('INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)', [
    hashToken(token),
    userId,
    getNow(),
  ]);
  return token;
}

/** Returns the id of the user whose bearer token the request carries. */
export async function authenticateRequest(
  {pool, getNow}: BackendContext,
  request: Request,
): Promise<string> {
  const tokenHash = hashToken(/^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '');
  const now = getNow();
  const {rows} = await pool.query<{user_id: string; last_used_at: Date}>(
    `SELECT user_id, last_used_at FROM sessions
     WHERE token_hash = $1 AND last_used_at > $2::timestamptz - interval '30 days'`,
    [tokenHash, now],
  );
  const [session] = rows;
  if (!session) throw new ApiError('unauthorized', 'Bearer token is missing, expired or revoked');
  if (now.getTime() - session.last_used_at.getTime() > TOUCH_INTERVAL_MS) {
    await pool.query('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [
      tokenHash,
      now,
    ]);
  }
  return session.user_id;
}
