import {groupBy} from '@aotoji/books/collections';
import type {DatedEntry} from '@aotoji/books/search/searchEntries';

export interface MonthHeading {
  /** The first day of the month. */
  id: string;
  entries: DatedEntry[];
}
export type JournalRow = MonthHeading | DatedEntry;

export function isMonthHeading(row: JournalRow): row is MonthHeading {
  return 'entries' in row;
}

/** Inserts a heading before each month's entries, which must be adjacent. */
export function buildJournalRows(entries: readonly DatedEntry[]): JournalRow[] {
  return [...groupBy(entries, entry => entry.date.slice(0, 'YYYY-MM'.length))].flatMap(
    ([month, monthEntries]) => [{id: `${month}-01`, entries: monthEntries}, ...monthEntries],
  );
}
