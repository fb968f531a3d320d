import {ApiError} from '@aotoji/books/api/errors';
import {closeYearEndpoint, reopenYearEndpoint, type YearRequest} from '@aotoji/books/api/years';
import {
  closeYear,
  findCloseProblem,
  findReopenProblem,
  reopenYear,
} from '@aotoji/books/closing/closeYear';
import {getJapanDate} from '@aotoji/books/dates';
import type {BackendContext} from '../context';
import {defineRoute, type Route} from '../http/route';
import {saveWrites} from '../sync/appendChanges';
import {type BusinessLock, withBusinessLock} from '../sync/businessLock';
import {assertCursorValid, getCursorSequence, loadCursorToken} from '../sync/cursor';
import {loadBooks} from '../sync/revisionRows';
import {loadBooksForClosing} from './loadBooksForClosing';

async function assertDeviceUpToDate(
  lock: BusinessLock,
  {cursor, pendingChangeCount}: YearRequest,
): Promise<void> {
  assertCursorValid(cursor, await loadCursorToken(lock.transaction, lock.userId, cursor));
  const sequence = getCursorSequence(cursor);
  if (sequence !== lock.lastSequence || pendingChangeCount > 0) {
    throw new ApiError(
      'device_out_of_date',
      `cursor.sequence is ${sequence} and pendingChangeCount is ${pendingChangeCount}; expected ${lock.lastSequence} and 0`,
    );
  }
}

export function createYearRoutes(context: BackendContext): Route[] {
  return [
    defineRoute(closeYearEndpoint, ({input, userId}) =>
      withBusinessLock(context, userId, async lock => {
        await assertDeviceUpToDate(lock, input);
        const books = await loadBooksForClosing(lock, input.year);
        const problem = findCloseProblem(books, input.year, getJapanDate(lock.now));
        if (problem) throw new ApiError(problem, `Cannot close year ${input.year}: ${problem}`);
        await saveWrites(lock, closeYear(books, input.year));
      }),
    ),
    defineRoute(reopenYearEndpoint, ({input, userId}) =>
      withBusinessLock(context, userId, async lock => {
        await assertDeviceUpToDate(lock, input);
        const books = await loadBooks(lock.transaction, userId, {
          collections: ['yearSettings', 'yearClosings'],
        });
        const problem = findReopenProblem(books, input.year);
        if (problem) throw new ApiError(problem, `Cannot reopen year ${input.year}: ${problem}`);
        await saveWrites(lock, reopenYear(books, input.year, input.reason));
      }),
    ),
  ];
}
