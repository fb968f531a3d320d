import {ACCOUNT_ID} from '../accounts/defaultChart';
import {type Books, getRecord} from '../books';
import {groupBy} from '../collections';
import {deriveId} from '../ids';
import type {EntryLine} from '../records/entry';
import type {ScheduleRow} from '../records/fixedAsset';
import {prorateYen, sumYen} from '../yen';
import {createSignedLines, type PlannedEntry, planStepEntry} from './plannedEntry';
import {computeYearSchedule} from './schedule';

export function getDisposalEntryId(assetId: string): string {
  return deriveId('disposal', assetId);
}

function buildScrappingLines(row: ScheduleRow, bookValueYen: number): EntryLine[] {
  const lossYen = prorateYen(bookValueYen, row.businessUseRatio, 100);
  return [
    ...createSignedLines(ACCOUNT_ID.assetRetirementLoss, lossYen),
    ...createSignedLines(ACCOUNT_ID.ownerDrawings, bookValueYen - lossYen),
    ...createSignedLines(row.accountId, -bookValueYen),
  ];
}

/**
 * A gain or loss is capital income (譲渡所得) and stays out of business profit, except for a
 * lump-sum asset. The lines carry no consumption tax, which is due on the price: see listAssetSales.
 */
function buildSaleLines(
  books: Books,
  row: ScheduleRow,
  bookValueYen: number,
  priceYen: number,
): EntryLine[] {
  const {sale} = getRecord(books, 'fixedAssets', row.assetId);
  const incomeYen =
    row.method === 'lumpSum3y' ? prorateYen(priceYen, row.businessUseRatio, 100) : 0;
  const gainYen = priceYen - bookValueYen - incomeYen;
  return [
    ...createSignedLines(sale?.paymentAccountId ?? ACCOUNT_ID.ownerDrawings, priceYen),
    ...createSignedLines(row.accountId, -bookValueYen),
    ...createSignedLines(ACCOUNT_ID.miscellaneousIncome, -incomeYen),
    ...createSignedLines(
      gainYen > 0 ? ACCOUNT_ID.ownerContributions : ACCOUNT_ID.ownerDrawings,
      -gainYen,
    ),
  ];
}

/** Undefined unless the asset was sold or scrapped in the row's year. */
export function planDisposalEntry(books: Books, row: ScheduleRow): PlannedEntry | undefined {
  if (!row.disposal) return undefined;
  const {date, bookValueYen, priceYen} = row.disposal;
  return {
    id: getDisposalEntryId(row.assetId),
    date,
    description: `${row.name} ${priceYen === null ? '除却' : '売却'}`,
    source: 'depreciation',
    lines:
      priceYen === null
        ? buildScrappingLines(row, bookValueYen)
        : buildSaleLines(books, row, bookValueYen, priceYen),
  };
}

/** One entry for the year's depreciation, then one for each disposal. */
export function planDepreciationEntries(books: Books, year: number): PlannedEntry[] {
  const rows = computeYearSchedule(books, year);
  const creditLines = [...groupBy(rows, row => row.accountId)].flatMap(([accountId, accountRows]) =>
    createSignedLines(accountId, -sumYen(accountRows, row => row.depreciationYen)),
  );
  const expenseYen = sumYen(rows, row => row.expenseYen);
  const privateYen = sumYen(rows, row => row.depreciationYen - row.expenseYen);
  return [
    planStepEntry('depreciation', year, [
      ...createSignedLines(ACCOUNT_ID.depreciation, expenseYen),
      ...createSignedLines(ACCOUNT_ID.ownerDrawings, privateYen),
      ...creditLines,
    ]),
    ...rows.flatMap(row => planDisposalEntry(books, row) ?? []),
  ];
}
