import {type Balances, computeBalancesOn, computeOpeningBalances} from '../balances';
import type {Books} from '../books';
import {groupBy} from '../collections';
import {
  addDays,
  type DateRange,
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
  isInRange,
} from '../dates';
import {listJournalEntries} from '../entries/entries';
import type {PostedEntry} from '../records/entry';

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export interface Period {
  year: number;
  /** Null for the whole year. */
  month: number | null;
}

export function getPeriodRange({year, month}: Period): DateRange {
  return month === null ? getYearRange(year) : getMonthRange(year, month);
}

/** From 1 January to the end of the period. */
export function getYearToDateRange(period: Period): DateRange {
  return {from: getYearRange(period.year).from, to: getPeriodRange(period).to};
}

/** The same entries as listMovementEntries, in journal order. */
export function listOrderedEntries(books: Books, range: DateRange): PostedEntry[] {
  return listJournalEntries(books, getYear(range.from)).filter(
    entry => entry.source !== 'opening' && isInRange(entry.date, range),
  );
}

/** Twelve lists, January first. */
export function splitEntriesByMonth(entries: readonly PostedEntry[]): PostedEntry[][] {
  const entriesByMonth = groupBy(entries, entry => getMonth(entry.date));
  return MONTHS.map(month => entriesByMonth.get(month) ?? []);
}

/** Balances at the start of `date`. */
export function computeBalancesBefore(books: Books, date: string): Balances {
  const year = getYear(date);
  return date === getYearRange(year).from
    ? computeOpeningBalances(books, year)
    : computeBalancesOn(books, addDays(date, -1));
}
