import {ApiError} from '@aotoji/books/api/errors';
import DataLoader from 'dataloader';
import type {Request} from 'express';
import type {BackendContext} from '../context';
import {prepareStatement, type Queryable} from '../database/pool';
import {createToken, hashToken} from './secrets';

const IDLE_LIFETIME_MS = 30 * 24 * 60 * 60_000;
/** last_used_at is rewritten at most this often, so that most requests only read. */
const TOUCH_INTERVAL_MS = 60_000;

interface SessionRow {
  token_hash: Buffer;
  user_id: string;
  last_used_at: Date;
}

const SELECT_SESSIONS = prepareStatement(`
  SELECT token_hash, user_id, last_used_at FROM sessions
  WHERE token_hash = ANY($1) AND last_used_at > $2`);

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

/** The user id for each token hash, or undefined where there is no live session. */
async function resumeSessions({pool, getNow}: BackendContext, tokenHashes: readonly Buffer[]) {
  const now = getNow();
  const {rows} = await pool.query<SessionRow>(SELECT_SESSIONS, [tokenHashes, getIdleCutoff(now)]);
  const staleRows = rows.filter(
    row => now.getTime() - row.last_used_at.getTime() > TOUCH_INTERVAL_MS,
  );
  if (staleRows.length > 0) {
    // SKIP LOCKED keeps one user's transaction from delaying the other requests of the batch.
    await pool.query(
      `UPDATE sessions SET last_used_at = $2 WHERE token_hash IN (
         SELECT token_hash FROM sessions WHERE token_hash = ANY($1) FOR UPDATE SKIP LOCKED)`,
      [staleRows.map(row => row.token_hash), now],
    );
  }
  const userIds = new Map(rows.map(row => [row.token_hash.toString('hex'), row.user_id]));
  return tokenHashes.map(tokenHash => userIds.get(tokenHash.toString('hex')));
}

/**
 * Returns a function that resolves to the id of the user whose bearer token a request carries.
 * Requests that arrive in the same event loop iteration share one query; nothing is cached.
 */
export function createRequestAuthenticator(context: BackendContext) {
  const userIdLoader = new DataLoader(
    (tokenHashes: readonly Buffer[]) => resumeSessions(context, tokenHashes),
    {cache: false, batchScheduleFn: setImmediate},
  );
  return async (request: Request): Promise<string> => {
    const userId = await userIdLoader.load(hashToken(getBearerToken(request)));
    if (!userId) throw new ApiError('unauthorized', 'Bearer token is missing, expired or revoked');
    return userId;
  };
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
