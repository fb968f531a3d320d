import {computeProfitYen, sumEntries} from '../balances';
import {type Books, type RecordWrite} from '../books';
import {isPosted, voidEntry} from '../entries/entries';
import type {Entry} from '../records/entry';
import {hasSameContent} from '../revisions/conflicts';

export interface EntryEdit {
  /** Undefined for a new entry. */
  before: Entry | undefined;
  after: Entry;
}

export function listEntryEdits(books: Books, writes: readonly RecordWrite[]): EntryEdit[] {
  return writes
    .filter(write => write.collection === 'entries')
    .map(({record}) => ({before: books.entries.get(record.id), after: record}));
}

export function computeProfitChangeYen(books: Books, writes: readonly RecordWrite[]): number {
  const edits = listEntryEdits(books, writes);
  const sumProfitYen = (entries: Entry[]) =>
    computeProfitYen(books, sumEntries(entries.filter(isPosted)));
  return (
    sumProfitYen(edits.map(edit => edit.after)) -
    sumProfitYen(edits.flatMap(edit => edit.before ?? []))
  );
}

/** True if a record that the writes replace was modified between the two states of the books. */
export function areWritesStale(
  previewedBooks: Books,
  currentBooks: Books,
  writes: readonly RecordWrite[],
): boolean {
  return writes.some(({collection, record}) => {
    const previewed = previewedBooks[collection].get(record.id);
    const current = currentBooks[collection].get(record.id);
    return previewed && current ? !hasSameContent(previewed, current) : previewed !== current;
  });
}

/** Restores what the writes replaced in `previousBooks`, and voids or archives what they added. */
export function buildUndoWrites(
  previousBooks: Books,
  writes: readonly RecordWrite[],
): RecordWrite[] {
  return writes.flatMap(({collection, record}) => {
    const previous = previousBooks[collection].get(record.id);
    if (previous) return {collection, record: previous} as RecordWrite;
    if (collection === 'entries') return voidEntry(record);
    if (!('archived' in record)) return [];
    return {collection, record: {...record, archived: true}} as RecordWrite;
  });
}
