import type {Books} from '@aotoji/books/books';
import {getYearRange} from '@aotoji/books/dates';
import type {BusinessLock} from '../sync/businessLock';
import {loadBooks} from '../sync/revisionRows';

/** Loads only `year`'s posted entries: every earlier year is closed and has stored balances. */
export async function loadBooksForClosing(
  {transaction, userId}: BusinessLock,
  year: number,
): Promise<Books> {
  const {from, to} = getYearRange(year);
  const {rows} = await transaction.query<{id: string}>(
    "SELECT id FROM entries WHERE user_id = $1 AND status = 'posted' AND date BETWEEN $2 AND $3",
    [userId, from, to],
  );
  return loadBooks(transaction, userId, {
    collections: [
      'businesses',
      'yearSettings',
      'yearClosings',
      'accounts',
      'counterparties',
      'fixedAssets',
    ],
    records: rows.map(({id}) => ({collection: 'entries', recordId: id})),
  });
}
