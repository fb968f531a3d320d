import {groupBy} from '@aotoji/books/collections';
import type {DatedEntry} from '@aotoji/books/search/searchEntries';

export interface MonthHeading {
  type: 'heading';
  /** The first day of the month. */
  id: string;
  entryCount: number;
}
interface MonthEntry {
  type: 'entry';
  id: string;
  entry: DatedEntry;
  /** Counted within its month, like entryCount. */
  index: number;
  entryCount: number;
}

export type JournalRow = MonthHeading | MonthEntry;

/** Inserts a heading before each month's entries, which must be adjacent. */
export function buildJournalRows(entries: readonly DatedEntry[]): JournalRow[] {
  return [...groupBy(entries, entry => entry.date.slice(0, 'YYYY-MM'.length))].flatMap(
    ([month, monthEntries]) => {
      const entryCount = monthEntries.length;
      return [
        {type: 'heading', id: `${month}-01`, entryCount},
        ...monthEntries.map((entry, index): MonthEntry => ({
          type: 'entry',
          id: entry.id,
          entry,
          index,
          entryCount,
        })),
      ];
    },
  );
}
