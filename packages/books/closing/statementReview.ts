import {computeClosingBalances} from '../balances';
import type {Books, RecordWrite} from '../books';
import {deriveId} from '../ids';
import type {StepStatus} from './steps';

const CHECK_TYPE = 'statementReview';

function getReviewId(year: number): string {
  return `${CHECK_TYPE}:${year}`;
}

function hashBalances(books: Books, year: number): string {
  const balances = [...computeClosingBalances(books, year)].filter(
    ([, balanceYen]) => balanceYen !== 0,
  );
  return deriveId('balances', ...balances.map(String).sort());
}

/** Out of date once a balance differs from when the user last opened the blue-return statement. */
export function getStatementStatus(books: Books, year: number): StepStatus {
  const review = books.checkResolutions.get(getReviewId(year));
  if (!review) return 'todo';
  return review.factsHash === hashBalances(books, year) ? 'done' : 'outOfDate';
}

/**
 * Stored as a check resolution: in the year's settings, it could displace another device's offline
 * edit of them, and could not be written in a closed year.
 */
export function markStatementReviewed(books: Books, year: number, now: string): RecordWrite[] {
  if (getStatementStatus(books, year) === 'done') return [];
  const record = {
    id: getReviewId(year),
    entryId: null,
    checkType: CHECK_TYPE,
    factsHash: hashBalances(books, year),
    reason: '',
    resolvedAt: now,
    archived: false,
  };
  return [{collection: 'checkResolutions', record}];
}
