import {closeYearEndpoint, reopenYearEndpoint, type YearRequest} from '@aotoji/books/api/years';
import {getYearState, type YearState} from '@aotoji/books/years';
import {type ApiClient, SLOW_REQUEST_TIMEOUT_MS} from '../../../api/client';
import type {LocalBooks} from '../../../sync/localBooks';

export interface YearRequestContext {
  api: Pick<ApiClient, 'call'>;
  localBooks: LocalBooks;
  /** Pushes the queue and pulls. */
  sync: () => Promise<void>;
}

/**
 * Sends the cursor as it is, without pulling first: if another device has changed the books, the
 * request is refused and the user reviews the new figures. The outcome arrives by the pull after it.
 */
async function requestYearState(
  {localBooks, sync}: YearRequestContext,
  year: number,
  targetState: YearState,
  send: (request: YearRequest) => Promise<void>,
): Promise<void> {
  if (localBooks.getState().pendingChangeCount > 0) await sync();
  const {cursor, pendingChangeCount} = localBooks.getState();
  try {
    await send({year, cursor, pendingChangeCount});
  } catch (error) {
    await sync();
    // The response may have been lost, or another device may have made the same request.
    if (getYearState(localBooks.getState().books, year) === targetState) return;
    throw error;
  }
  await sync();
}

export function requestClose(context: YearRequestContext, year: number): Promise<void> {
  return requestYearState(context, year, 'closed', request =>
    context.api.call(closeYearEndpoint, request, {timeoutMs: SLOW_REQUEST_TIMEOUT_MS}),
  );
}

export function requestReopen(
  context: YearRequestContext,
  year: number,
  reason: string,
): Promise<void> {
  return requestYearState(context, year, 'open', request =>
    context.api.call(reopenYearEndpoint, {...request, reason}),
  );
}
