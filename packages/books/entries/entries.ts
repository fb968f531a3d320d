import type {Books, RecordWrite} from '../books';
import {groupBy, memoizeByIdentity} from '../collections';
import {getYear} from '../dates';
import type {Entry, EntrySource, PostedEntry} from '../records/entry';
import {compareText} from '../text';

const YEAR_END_SOURCES: readonly EntrySource[] = ['apportion', 'depreciation', 'inventory'];
const NO_ENTRIES: readonly PostedEntry[] = [];

export function createEntry(
  fields: Pick<Entry, 'id' | 'status' | 'source' | 'createdAt'> & Partial<Entry>,
): Entry {
  return {
    date: null,
    description: '',
    counterpartyId: null,
    flags: [],
    evidenceIds: [],
    importBatchId: null,
    lines: [],
    ...fields,
  };
}

export function toEntryWrite(entry: Entry): RecordWrite {
  return {collection: 'entries', record: entry};
}

/** Deleting an entry and discarding a draft both void it; nothing is removed. */
export function voidEntry(entry: Entry): RecordWrite {
  return toEntryWrite({...entry, status: 'voided'});
}

export function isPosted(entry: Entry): entry is PostedEntry {
  return entry.status === 'posted';
}

export function isYearEndEntry(entry: Entry): boolean {
  return YEAR_END_SOURCES.includes(entry.source);
}

/** False for the opening entry and for year-end adjustments. */
export function isTransactionEntry(entry: Entry): boolean {
  return entry.source !== 'opening' && !isYearEndEntry(entry);
}

/** Journal order: by date, then by input time. */
export function compareEntries(left: Entry, right: Entry): number {
  return (
    compareText(left.date ?? '', right.date ?? '') ||
    compareText(left.createdAt, right.createdAt) ||
    compareText(left.id, right.id)
  );
}

const groupPostedEntriesByYear = memoizeByIdentity((entries: Books['entries']) =>
  groupBy([...entries.values()].filter(isPosted), entry => getYear(entry.date)),
);

/** A year's posted entries in no particular order, the opening entry included. Cached. */
export function listPostedEntries(books: Books, year: number): readonly PostedEntry[] {
  return groupPostedEntriesByYear(books.entries).get(year) ?? NO_ENTRIES;
}

// Sorting each day on its own takes less than half the comparisons.
const sortEntries = memoizeByIdentity((entries: readonly PostedEntry[]) =>
  [...groupBy(entries, entry => entry.date)]
    .sort(([left], [right]) => compareText(left, right))
    .flatMap(([, dayEntries]) => dayEntries.sort(compareEntries)),
);

/** The same entries as listPostedEntries, in journal order. Cached. */
export function listJournalEntries(books: Books, year: number): readonly PostedEntry[] {
  return sortEntries(listPostedEntries(books, year));
}
