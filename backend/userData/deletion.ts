import {deleteRateLimits} from '../auth/rateLimits';
import type {UserCredentials} from '../auth/users';
import type {BackendContext} from '../context';
import {type Queryable, runTransaction} from '../database/pool';

/** Every table with a user_id cascades. Pending sign-ups and rate limits have none. */
export function deleteUser(
  {pool, secretKey}: BackendContext,
  {id, email}: UserCredentials,
): Promise<void> {
  return runTransaction(pool, async transaction => {
    await transaction.query('DELETE FROM users WHERE id = $1', [id]);
    await transaction.query('DELETE FROM auth_challenges WHERE email = $1', [email]);
    await deleteRateLimits(transaction, secretKey, [id, email]);
    await transaction.query(
      'INSERT INTO deleted_users (id_hash) VALUES (sha256(uuid_send($1))) ON CONFLICT DO NOTHING',
      [id],
    );
  });
}

/** An id that the database has never seen is not a deleted one. */
export async function filterDeletedUserIds(
  database: Queryable,
  userIds: readonly string[],
): Promise<string[]> {
  const {rows} = await database.query<{id: string}>(
    'SELECT id FROM unnest($1::uuid[]) AS id JOIN deleted_users ON id_hash = sha256(uuid_send(id))',
    [userIds],
  );
  return rows.map(row => row.id);
}
