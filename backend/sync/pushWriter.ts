import type {Rejection} from '@aotoji/books/api/sync';
import DataLoader from 'dataloader';
import assert from 'node:assert';
import type {BackendContext} from '../context';
import {runTransaction} from '../database/pool';
import {appendChanges, type AppendResult} from './appendChanges';
import {tryLockBusinesses, withBusinessLock} from './businessLock';
import {assertCursorValid} from './cursor';
import type {Push} from './storedState';

const BATCH_WINDOW_MS = 5;
const MAX_BATCH_SIZE = 50;
/** A larger push gets its own transaction, so that it does not delay other users. */
const MAX_BATCHED_REVISION_COUNT = 20;

/** A push has no result if its user is locked, or has an earlier push in the batch. */
function appendBatch({pool, getNow}: BackendContext, pushes: readonly Push[]) {
  return runTransaction(pool, async transaction => {
    const userIds = pushes.map(push => push.userId);
    const lockedUserIds = await tryLockBusinesses(transaction, userIds);
    const lockedPushes = pushes.filter(
      ({userId}, index) => lockedUserIds.includes(userId) && userIds.indexOf(userId) === index,
    );
    const results = await appendChanges(transaction, lockedPushes, getNow());
    return pushes.map(push => results[lockedPushes.indexOf(push)]);
  });
}

async function appendAlone(context: BackendContext, push: Push): Promise<AppendResult> {
  const [result] = await withBusinessLock(context, push.userId, ({transaction, now}) =>
    appendChanges(transaction, [push], now),
  );
  assert(result);
  return result;
}

/**
 * Returns a function that stores a push. Small pushes that arrive together share one transaction
 * (group commit), since most of a statement's cost is fixed. Any push that its batch did not store
 * is retried alone, which is safe because appending is idempotent.
 */
export function createPushWriter(context: BackendContext) {
  const batcher = new DataLoader(
    (pushes: readonly Push[]) =>
      appendBatch(context, pushes).catch((error: unknown) => {
        context.logger.warn({err: error}, 'Push batch failed; retrying each push alone');
        return pushes.map(() => undefined);
      }),
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: dispatch => setTimeout(dispatch, BATCH_WINDOW_MS),
    },
  );

  return async (push: Push): Promise<Rejection[]> => {
    const revisionCount = push.changes.flatMap(change => change.revisions).length;
    const batchedResult =
      revisionCount <= MAX_BATCHED_REVISION_COUNT ? await batcher.load(push) : undefined;
    const result = batchedResult ?? (await appendAlone(context, push));
    assertCursorValid(push.cursor, result);
    return result.rejections;
  };
}
