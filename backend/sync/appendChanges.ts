import type {Rejection} from '@aotoji/books/api/sync';
import type {RecordWrite} from '@aotoji/books/books';
import {createRevision, getRecordKey} from '@aotoji/books/revisions/revision';
import {ChangeRejectedError, parseWrite} from '@aotoji/books/revisions/validation';
import assert from 'node:assert';
import {randomUUID} from 'node:crypto';
import type {Transaction} from '../database/pool';
import {acceptChanges, getRevisedRecordKey} from './acceptChanges';
import type {BusinessLock} from './businessLock';
import {storeChanges} from './changeRows';
import {type CursorTokenRow, isCursorValid} from './cursor';
import {loadCurrentRevisions} from './revisionRows';
import {loadStoredStates, type Push} from './storedState';

export interface AppendResult extends CursorTokenRow {
  rejections: Rejection[];
}

/**
 * Validates and stores pushes, each of a different user whose lock `transaction` holds. Returns one
 * result per push. A push whose cursor is invalid stores nothing.
 */
export async function appendChanges(
  transaction: Transaction,
  pushes: readonly Push[],
  receivedAt: Date,
): Promise<AppendResult[]> {
  const states = await loadStoredStates(transaction, pushes);
  const acceptances = pushes.map(({userId, cursor, changes}, index) => {
    const state = states[index];
    assert(state);
    const acceptance = acceptChanges(state, isCursorValid(cursor, state) ? changes : []);
    return {...acceptance, userId, cursorToken: state.cursorToken};
  });
  await storeChanges(transaction, acceptances, receivedAt);
  return acceptances;
}

/** Saves writes as one change authored by the backend. Throws ChangeRejectedError if invalid. */
export async function saveWrites(
  lock: BusinessLock,
  writes: readonly RecordWrite[],
): Promise<void> {
  if (writes.length === 0) return;
  const records = writes.map(({collection, record}) => ({collection, recordId: record.id}));
  const parents = await loadCurrentRevisions(lock.transaction, lock.userId, {records});
  const parentsByKey = new Map(parents.map(revision => [getRevisedRecordKey(revision), revision]));
  const author = {
    now: lock.now.toISOString(),
    deviceId: 'server',
    deviceName: 'Aotoji',
    createId: randomUUID,
  };
  const revisions = writes
    .map(parseWrite)
    .map(write =>
      createRevision(
        write,
        parentsByKey.get(getRecordKey(write.collection, write.record.id)),
        author,
      ),
    );
  const push = {userId: lock.userId, cursor: null, changes: [{id: randomUUID(), revisions}]};
  const results = await appendChanges(lock.transaction, [push], lock.now);
  const [rejection] = results.flatMap(result => result.rejections);
  if (rejection) throw new ChangeRejectedError(rejection.code, rejection.message);
}
