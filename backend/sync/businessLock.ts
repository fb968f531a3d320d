import type {BackendContext} from '../context';
import {prepareStatement, queryOne, runTransaction, type Transaction} from '../database/pool';

/** Exclusive write access to one user's books, held until the transaction ends. */
export interface BusinessLock {
  transaction: Transaction;
  userId: string;
  now: Date;
  /** The sequence number of the latest change when the lock was acquired. */
  lastSequence: number;
}

export function withBusinessLock<Result>(
  {pool, getNow}: BackendContext,
  userId: string,
  run: (lock: BusinessLock) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async transaction => {
    // The no-op update locks the row when it already exists.
    const {lastSequence} = await queryOne<{lastSequence: number}>(
      transaction,
      `INSERT INTO businesses (user_id) VALUES ($1)
       ON CONFLICT (user_id) DO UPDATE SET last_sequence = businesses.last_sequence
       RETURNING last_sequence AS "lastSequence"`,
      [userId],
    );
    return run({transaction, userId, now: getNow(), lastSequence});
  });
}

const TRY_LOCK_BUSINESSES = prepareStatement(
  'SELECT user_id FROM businesses WHERE user_id = ANY($1) FOR NO KEY UPDATE SKIP LOCKED',
);

/** Takes the same lock for several users without waiting. Returns the ids of those it locked. */
export async function tryLockBusinesses(
  transaction: Transaction,
  userIds: readonly string[],
): Promise<string[]> {
  const {rows} = await transaction.query<{user_id: string}>(TRY_LOCK_BUSINESSES, [userIds]);
  return rows.map(row => row.user_id);
}
