import {ACCOUNT_ID} from '../accounts/defaultChart';
import {computeOpeningBalances} from '../balances';
import {applyWrites, type Books, type RecordWrite} from '../books';
import {listPostedEntries} from '../entries/entries';
import type {PostedEntry} from '../records/entry';
import type {InventoryCount, InventoryItem} from '../records/inventoryCount';
import {prorateYen, sumYen} from '../yen';
import {adjustOpeningBalance, getFirstYear} from './openingAdjustment';
import {
  createSignedLines,
  type PlannedEntry,
  planStepEntry,
  postPlannedEntry,
} from './plannedEntry';

export type Stock = Pick<InventoryCount, 'openingYen' | 'closingYen'>;

const NO_STOCK: Stock = {openingYen: 0, closingYen: 0};

/** Quantity × unit cost, rounded down. */
export function computeItemYen({quantityThousandths, unitCostYen}: InventoryItem): number {
  return prorateYen(unitCostYen, quantityThousandths, 1_000);
}

/** The balance of 商品 on 1 January. */
export function computeOpeningStockYen(books: Books, year: number): number {
  return Math.max(computeOpeningBalances(books, year).get(ACCOUNT_ID.merchandise) ?? 0, 0);
}

/** What the inventory entries among `entries` moved into and out of 仕入高. */
export function sumStockTransfers(entries: readonly PostedEntry[]): Stock {
  const lines = entries
    .filter(entry => entry.source === 'inventory')
    .flatMap(entry => entry.lines.filter(line => line.accountId === ACCOUNT_ID.purchases));
  return {
    openingYen: sumYen(lines, line => (line.side === 'debit' ? line.amountYen : 0)),
    closingYen: sumYen(lines, line => (line.side === 'credit' ? line.amountYen : 0)),
  };
}

/** Both amounts are 0 until the year's inventory is posted. */
export function computePostedStock(books: Books, year: number): Stock {
  return sumStockTransfers(listPostedEntries(books, year));
}

export function planInventoryEntry(books: Books, year: number): PlannedEntry {
  const {openingYen, closingYen} = books.inventoryCounts.get(String(year)) ?? NO_STOCK;
  return planStepEntry('inventory', year, [
    ...createSignedLines(ACCOUNT_ID.purchases, openingYen),
    ...createSignedLines(ACCOUNT_ID.merchandise, -openingYen),
    ...createSignedLines(ACCOUNT_ID.merchandise, closingYen),
    ...createSignedLines(ACCOUNT_ID.purchases, -closingYen),
  ]);
}

/**
 * Stores a count, and posts it if `count.posted`. In the first year, posting also makes
 * `count.openingYen` the opening balance of 商品; later years inherit that balance.
 */
export function saveInventoryCount(
  books: Books,
  count: Omit<InventoryCount, 'id'>,
  now: string,
): RecordWrite[] {
  const {year, openingYen} = count;
  const countWrite: RecordWrite = {
    collection: 'inventoryCounts',
    record: {...count, id: String(year)},
  };
  if (!count.posted) return [countWrite];
  const adjustmentYen =
    year === getFirstYear(books) ? openingYen - computeOpeningStockYen(books, year) : 0;
  return [
    countWrite,
    ...adjustOpeningBalance(books, ACCOUNT_ID.merchandise, adjustmentYen, now),
    ...postPlannedEntry(books, planInventoryEntry(applyWrites(books, [countWrite]), year), now),
  ];
}
