import type {Books} from '../books';
import {groupBy, memoizeByIdentity} from '../collections';
import {getCounterpartyName} from '../counterparties';
import {compareEntries, isPosted, isTransactionEntry} from '../entries/entries';
import type {PostedEntry} from '../records/entry';
import {findChain} from '../shops/chains';
import {foldText} from '../text';

/** Equal for two spellings of one payee, and for branches of one chain. */
export function getPayeeKey(payee: string): string {
  return foldText(findChain(payee)?.name ?? payee);
}

// Keyed on the chart, which rarely changes, so that a save does not recompute every payee's key.
const getPayeeKeyCache = memoizeByIdentity<Books['accounts'], Map<string, string>>(() => new Map());

const indexEntriesByPayee = memoizeByIdentity((books: Books) => {
  const payeeKeys = getPayeeKeyCache(books.accounts);
  const entries = [...books.entries.values()].filter(isPosted).filter(isTransactionEntry);
  return groupBy(entries, entry => {
    const payee = getCounterpartyName(books, entry) || entry.description;
    if (!payeeKeys.has(payee)) payeeKeys.set(payee, getPayeeKey(payee));
    return payeeKeys.get(payee);
  });
});

const sortNewestFirst = memoizeByIdentity((entries: PostedEntry[]) =>
  [...entries].sort((left, right) => compareEntries(right, left)),
);

/** Posted entries with this payee, newest first. */
export function listPayeeEntries(books: Books, payee: string): readonly PostedEntry[] {
  const payeeKey = getPayeeKey(payee);
  const entries = payeeKey === '' ? undefined : indexEntriesByPayee(books).get(payeeKey);
  return entries ? sortNewestFirst(entries) : [];
}
