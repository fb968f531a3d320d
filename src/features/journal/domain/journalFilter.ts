import {getYearRange} from '@aotoji/books/dates';
import type {EntryQuery} from '@aotoji/books/search/searchEntries';
import {parseYen} from '@aotoji/books/yen';

/** The search conditions as typed. */
export interface JournalFilter extends Omit<EntryQuery, 'minYen' | 'maxYen'> {
  minAmountText?: string;
  maxAmountText?: string;
}

export function parseAmountRange({
  minAmountText = '',
  maxAmountText = '',
}: JournalFilter): Pick<EntryQuery, 'minYen' | 'maxYen'> {
  return {
    minYen: parseYen(minAmountText) ?? undefined,
    maxYen: parseYen(maxAmountText) ?? undefined,
  };
}

/** False once dates or entry ids are given: those may lie in any year. */
export function isLimitedToSelectedYear({from, to, entryIds}: JournalFilter): boolean {
  return !from && !to && !entryIds;
}

export function toEntryQuery(filter: JournalFilter, selectedYear: number): EntryQuery {
  return {
    ...filter,
    ...parseAmountRange(filter),
    ...(isLimitedToSelectedYear(filter) && getYearRange(selectedYear)),
  };
}
