import {computeOpeningBalances} from '../balances';
import type {Books, RecordWrite} from '../books';
import {reviseOpeningEntry} from '../entries/opening';
import {listYears} from '../years';

export function getFirstYear(books: Books): number {
  return Math.min(...listYears(books));
}

/** Adds `signedYen` to one of the first year's opening balances. Owner's capital absorbs it. */
export function adjustOpeningBalance(
  books: Books,
  accountId: string,
  signedYen: number,
  now: string,
): RecordWrite[] {
  if (signedYen === 0) return [];
  const year = getFirstYear(books);
  const balances = Object.fromEntries(computeOpeningBalances(books, year));
  balances[accountId] = (balances[accountId] ?? 0) + signedYen;
  return [reviseOpeningEntry(books, year, balances, now)];
}
