import type {BackendContext} from '../context';
import {prepareStatement, queryOne, runTransaction, type Transaction} from '../database/pool';

/** Exclusive write access to one user's books, held until the transaction ends. */
export interface BusinessLock {
  transaction: Transaction;
  userId: string;
  now: Date;
  lastSequence: number;
  lastEntryNumber: number;
}

export function withBusinessLock<Result>(
  {pool, getNow}: BackendContext,
  userId: string,
  run: (lock: BusinessLock) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async transaction => {
    // The no-op update locks the row when it already exists.
    const counters = await queryOne<{lastSequence: number; lastEntryNumber: number}>(
      transaction,
      prepareStatement(`INSERT INTO businesses (user_id) VALUES ($1)
       ON CONFLICT (user_id) DO UPDATE SET last_sequence = businesses.last_sequence
       RETURNING last_sequence AS "lastSequence", last_entry_number AS "lastEntryNumber"`),
      [userId],
    );
    return run({transaction, userId, now: getNow(), ...counters});
  });
}
