import {type Books, getRecord} from '../books';
import {getYear, toEpochDay} from '../dates';
import {isTransactionEntry, listPostedEntries} from '../entries/entries';
import type {EntryLine, PostedEntry} from '../records/entry';
import type {ScheduleRow} from '../records/fixedAsset';
import {prorateYen} from '../yen';
import {getAcquisitionEntryId} from './acquisition';
import {computeYearSchedule} from './schedule';

interface BookedLine {
  entry: PostedEntry;
  line: EntryLine;
}

export interface PrivateAssetPurchase extends BookedLine {
  assetId: string;
  /** The part of the cost that earns no consumption-tax credit. */
  privateYen: number;
}

export interface AssetSale {
  assetId: string;
  date: string;
  /** The business share of the price: a sale at 10%, in simplified category 4. */
  businessYen: number;
}

/** Prefers the asset's own entry, then a debit equal to its cost, then the nearest date. */
function findPurchaseLine(books: Books, row: ScheduleRow): BookedLine | undefined {
  const ownEntryId = getAcquisitionEntryId(getRecord(books, 'fixedAssets', row.assetId));
  const isAssetDebit = (line: EntryLine) =>
    line.side === 'debit' && line.accountId === row.accountId;
  const countDaysApart = ({entry}: BookedLine) =>
    Math.abs(toEpochDay(entry.date) - toEpochDay(row.acquiredOn));
  const candidates = listPostedEntries(books, row.year)
    .filter(entry => entry.lines.some(isAssetDebit) && isTransactionEntry(entry))
    .flatMap(entry => entry.lines.filter(isAssetDebit).map(line => ({entry, line})))
    .sort((left, right) => countDaysApart(left) - countDaysApart(right));
  return (
    candidates.find(({entry}) => entry.id === ownEntryId) ??
    candidates.find(({line}) => line.amountYen === row.costYen) ??
    candidates[0]
  );
}

/** Partly private assets bought in `year`. Their purchase lines are booked at the full cost. */
export function listPrivateAssetPurchases(books: Books, year: number): PrivateAssetPurchase[] {
  return computeYearSchedule(books, year)
    .filter(row => getYear(row.acquiredOn) === year && row.businessUseRatio < 100)
    .flatMap(row => {
      const purchase = findPurchaseLine(books, row);
      const privateYen = row.costYen - prorateYen(row.costYen, row.businessUseRatio, 100);
      return purchase ? [{...purchase, assetId: row.assetId, privateYen}] : [];
    });
}

/** Assets sold in `year`. No entry line carries their consumption tax. */
export function listAssetSales(books: Books, year: number): AssetSale[] {
  return computeYearSchedule(books, year).flatMap(({assetId, disposal, businessUseRatio}) =>
    disposal?.priceYen
      ? [
          {
            assetId,
            date: disposal.date,
            businessYen: prorateYen(disposal.priceYen, businessUseRatio, 100),
          },
        ]
      : [],
  );
}
