import {extractEndpoint} from '@aotoji/books/api/evidence';
import type {Books} from '@aotoji/books/books';
import {applyKnownShop} from '@aotoji/books/counterparties';
import {getPayeeKey} from '@aotoji/books/suggestions/payeeHistory';
import {HISTORY_ENTRY_COUNT} from '@aotoji/books/suggestions/suggestAccounts';
import type {BackendContext} from '../context';
import type {Queryable} from '../database/pool';
import {defineRoute, type Route} from '../http/route';
import {loadBooks} from '../sync/revisionRows';
import {describeReading} from './describeReading';
import {getPaidReading} from './paidReadings';

async function loadShopEntries(
  database: Queryable,
  userId: string,
  books: Books,
  shop: string,
): Promise<Books['entries']> {
  const payeeKey = getPayeeKey(shop);
  const counterpartyIds = [...books.counterparties.values()]
    .filter(({name}) => getPayeeKey(name) === payeeKey)
    .map(({id}) => id);
  if (counterpartyIds.length === 0) return new Map();
  const {rows: records} = await database.query<{collection: 'entries'; recordId: string}>(
    `SELECT 'entries' AS collection, id AS "recordId" FROM entries
     WHERE user_id = $1 AND status = 'posted' AND counterparty_id = ANY($2)
     ORDER BY date DESC LIMIT $3`,
    [userId, counterpartyIds, HISTORY_ENTRY_COUNT],
  );
  return (await loadBooks(database, userId, {records})).entries;
}

export function createExtractionRoutes(context: BackendContext): Route[] {
  return [
    defineRoute(extractEndpoint, async ({input, userId}) => {
      const storedReading = await getPaidReading(context, userId, input.fileKey);
      const books = await loadBooks(context.pool, userId, {
        collections: ['accounts', 'counterparties'],
      });
      const reading = applyKnownShop(books, storedReading);
      const entries = await loadShopEntries(context.pool, userId, books, reading.shop ?? '');
      return describeReading({...books, entries}, reading);
    }),
  ];
}
