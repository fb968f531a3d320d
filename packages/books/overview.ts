import {computeBalancesOn, computeMovements, computeProfitYen} from './balances';
import {type Books, getAccount} from './books';
import {getMonth, getMonthRange, getYear, getYearRange} from './dates';
import {compareEntries, listPostedEntries} from './entries/entries';
import type {PaymentKind} from './records/account';
import type {PostedEntry} from './records/entry';
import {compareText} from './text';
import {sumYen} from './yen';

export interface Overview {
  /** Today in the current year; 31 December in any other. */
  asOf: string;
  monthProfitYen: number;
  cashYen: number;
  depositsYen: number;
}

export function computeOverview(books: Books, year: number, today: string): Overview {
  const asOf = getYear(today) === year ? today : getYearRange(year).to;
  const balances = computeBalancesOn(books, asOf);
  const sumBalances = (kind: PaymentKind) =>
    sumYen(balances, ([accountId, balanceYen]) =>
      getAccount(books, accountId).paymentKind === kind ? balanceYen : 0,
    );
  return {
    asOf,
    monthProfitYen: computeProfitYen(
      books,
      computeMovements(books, getMonthRange(year, getMonth(asOf))),
    ),
    cashYen: sumBalances('cash'),
    depositsYen: sumBalances('bank'),
  };
}

/** The year's entries that were entered last, whatever their dates; newest first. */
export function listRecentEntries(books: Books, year: number, entryCount: number): PostedEntry[] {
  // Entries are stored almost in this order, so the sort is close to one pass.
  return listPostedEntries(books, year)
    .filter(entry => entry.source !== 'opening')
    .sort(
      (left, right) => compareText(left.createdAt, right.createdAt) || compareEntries(left, right),
    )
    .slice(-entryCount)
    .reverse();
}
