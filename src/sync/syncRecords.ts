import {ApiError} from '@aotoji/books/api/errors';
import {
  type Cursor,
  MAX_CHANGES_PER_PUSH,
  pullEndpoint,
  pushEndpoint,
} from '@aotoji/books/api/sync';
import {type ApiClient, SLOW_REQUEST_TIMEOUT_MS} from '../api/client';
import type {LocalBooks} from './localBooks';

type SyncApi = Pick<ApiClient, 'call'>;
const CALL_OPTIONS = {timeoutMs: SLOW_REQUEST_TIMEOUT_MS};

async function pullChanges(localBooks: LocalBooks, api: SyncApi): Promise<void> {
  const fetchPage = (cursor: Cursor) => api.call(pullEndpoint, {cursor}, CALL_OPTIONS);
  let page = await fetchPage(localBooks.getState().cursor);
  while (page.hasMore) {
    // The next page downloads while this one is stored. Neither outlives a failure of the other.
    const storing = localBooks.applyPullPage(page);
    const nextPage = fetchPage(page.cursor);
    await Promise.allSettled([storing, nextPage]);
    await storing;
    page = await nextPage;
  }
  if (page.changes.length > 0 || !localBooks.getState().hasCompletedFirstPull)
    await localBooks.applyPullPage(page);
}

async function pushAndPull(localBooks: LocalBooks, api: SyncApi): Promise<void> {
  let previousHeadId: string | undefined;
  do {
    const changes = await localBooks.readPendingChanges(MAX_CHANGES_PER_PUSH);
    const [head] = changes;
    if (head) {
      // Leaves the retry to the caller's backoff instead of pushing in a tight loop.
      if (head.id === previousHeadId)
        throw new Error(`Change "${head.id}" was neither pulled back nor rejected`);
      previousHeadId = head.id;
      const {rejections} = await api.call(
        pushEndpoint,
        {cursor: localBooks.getState().cursor, changes},
        CALL_OPTIONS,
      );
      if (rejections.length > 0) await localBooks.applyRejections(changes, rejections);
    }
    await pullChanges(localBooks, api);
  } while (localBooks.getState().pendingChangeCount > 0);
}

/** Pushes and pulls until the queue is empty. Must not run concurrently with itself. */
export async function syncRecords(localBooks: LocalBooks, api: SyncApi): Promise<void> {
  try {
    await pushAndPull(localBooks, api);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'cursor_mismatch')) throw error;
    await localBooks.requeueEverything();
    // Pulling first takes everything that the backup still holds off the queue.
    await pullChanges(localBooks, api);
    await pushAndPull(localBooks, api);
  }
}
