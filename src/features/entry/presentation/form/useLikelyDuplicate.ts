import {useBooks} from '@/store/hooks';
import {applyWrites} from '@aotoji/books/books';
import {findDuplicates} from '@aotoji/books/duplicates/findDuplicates';
import type {Entry} from '@aotoji/books/records/entry';
import {useMemo} from 'react';
import {
  buildNewEntry,
  type EntryForm,
  type EntryIdentity,
  toEvidenceWrites,
} from '../../domain/entryForm';

/** A saved entry or draft that may already record what the form describes. */
export function useLikelyDuplicate(form: EntryForm, identity: EntryIdentity): Entry | undefined {
  const savedBooks = useBooks();
  const {evidenceEdits, transaction} = form;
  // findDuplicates caches its index by the identity of `books`.
  const books = useMemo(
    () =>
      evidenceEdits.added.length === 0
        ? savedBooks
        : applyWrites(savedBooks, toEvidenceWrites(evidenceEdits)),
    [savedBooks, evidenceEdits],
  );
  const entry = buildNewEntry(books, form, identity, '');
  if (entry.lines.length === 0 || books.entries.has(entry.id)) return undefined;
  // A new payee has no counterparty record yet, so its name is compared as description.
  const description = entry.counterpartyId
    ? entry.description
    : `${transaction.payee} ${entry.description}`.trim();
  return findDuplicates(books, {...entry, description})[0];
}
