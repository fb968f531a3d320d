import {ApiError} from '@aotoji/books/api/errors';
import type {Request} from 'express';
import type {BackendContext} from '../context';
import {prepareStatement, type Queryable} from '../database/pool';
import {createToken, hashToken} from './secrets';

const IDLE_LIFETIME_MS = 30 * 24 * 60 * 60_000;
/** last_used_at is rewritten at most this often, so that most requests only read. */
const TOUCH_INTERVAL_MS = 60_000;

export function getBearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}

function getIdleCutoff(now: Date): Date {
  return new Date(now.getTime() - IDLE_LIFETIME_MS);
}

export async function createSession(
  {pool, getNow}: BackendContext,
  userId: string,
): Promise<string> {
  const token = createToken();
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
  const tokenHash = hashToken(getBearerToken(request));
  const now = getNow();
  const {rows} = await pool.query<{user_id: string; last_used_at: Date}>(
    prepareStatement(
      'SELECT user_id, last_used_at FROM sessions WHERE token_hash = $1 AND last_used_at > $2',
    ),
    [tokenHash, getIdleCutoff(now)],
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

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);
}

export async function deleteUserSessions(
  database: Queryable,
  userId: string,
  exceptToken = '',
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2', [
    userId,
    hashToken(exceptToken),
  ]);
}

export async function deleteExpiredSessions({pool, getNow}: BackendContext): Promise<void> {
  await pool.query('DELETE FROM sessions WHERE last_used_at <= $1', [getIdleCutoff(getNow())]);
}
