import {type Books, getAccount} from '../books';
import {getMonth, getYear} from '../dates';
import type {FixedAsset, ScheduleRow} from '../records/fixedAsset';
import {prorateYen} from '../yen';
import {getBusinessUseRatio, isIntangibleAccount, listFixedAssets, usesUsefulLife} from './assets';
import {getDecliningRates, getStraightLineRatePerMille} from './depreciationRates';

const LUMP_SUM_YEAR_COUNT = 3;

type Fraction = readonly [numerator: number, denominator: number];
type Basis = Pick<ScheduleRow, 'baseYen' | 'ratePerMille' | 'isRevisedRate' | 'guaranteeYen'>;

/** The memo value (備忘価額) that remains at the end of the asset's life. */
function getFinalValueYen(books: Books, asset: Pick<FixedAsset, 'method' | 'accountId'>): number {
  return usesUsefulLife(asset) && !isIntangibleAccount(getAccount(books, asset.accountId)) ? 1 : 0;
}

function prorateYenRoundingUp(amountYen: number, [numerator, denominator]: Fraction): number {
  return amountYen - prorateYen(amountYen, denominator - numerator, denominator);
}

/** A part month counts as a whole one. */
function countMonthsInUse({inServiceOn, disposedOn}: FixedAsset, year: number): number {
  if (year < getYear(inServiceOn)) return 0;
  const firstMonth = year === getYear(inServiceOn) ? getMonth(inServiceOn) : 1;
  const lastMonth = disposedOn !== null && year === getYear(disposedOn) ? getMonth(disposedOn) : 12;
  return lastMonth - firstMonth + 1;
}

function computeDecliningBasis(
  asset: FixedAsset,
  openingYen: number,
  previousRow: ScheduleRow | undefined,
): Basis {
  const {costYen, usefulLifeYears, acquiredOn} = asset;
  const [ratePerMille, revisedPerMille, guaranteePer100k] = getDecliningRates(
    usefulLifeYears,
    acquiredOn,
  );
  const guaranteeYen = guaranteePer100k > 0 ? prorateYen(costYen, guaranteePer100k, 100_000) : null;
  // The comparison uses unrounded full-year amounts.
  const isRevisedRate =
    BigInt(openingYen) * BigInt(ratePerMille * 100) < BigInt(costYen) * BigInt(guaranteePer100k);
  if (!isRevisedRate) return {baseYen: openingYen, ratePerMille, isRevisedRate, guaranteeYen};
  // 改定取得価額 is the opening value of the first year below the guarantee.
  const baseYen = previousRow?.isRevisedRate
    ? Math.max(previousRow.baseYen, openingYen)
    : openingYen;
  return {baseYen, ratePerMille: revisedPerMille, isRevisedRate, guaranteeYen};
}

function computeBasis(
  asset: FixedAsset,
  openingYen: number,
  previousRow: ScheduleRow | undefined,
): Basis {
  if (asset.method === 'decliningBalance')
    return computeDecliningBasis(asset, openingYen, previousRow);
  const ratePerMille =
    asset.method === 'straightLine' ? getStraightLineRatePerMille(asset.usefulLifeYears) : null;
  return {baseYen: asset.costYen, ratePerMille, isRevisedRate: false, guaranteeYen: null};
}

/** The part of `baseYen` that `year` depreciates. */
function getYearFraction(asset: FixedAsset, year: number, {ratePerMille}: Basis): Fraction {
  if (ratePerMille !== null) return [ratePerMille * countMonthsInUse(asset, year), 12_000];
  if (year < getYear(asset.inServiceOn)) return [0, 1];
  return [1, asset.method === 'lumpSum3y' ? LUMP_SUM_YEAR_COUNT : 1];
}

/** Rounding down loses under ¥1 a year. The last year of the life takes what was lost. */
function isRoundingRemainder(asset: FixedAsset, year: number, remainderYen: number): boolean {
  const partYearCount = getMonth(asset.inServiceOn) === 1 ? 0 : 1;
  const yearCount = usesUsefulLife(asset)
    ? asset.usefulLifeYears + partYearCount
    : LUMP_SUM_YEAR_COUNT;
  return year >= getYear(asset.inServiceOn) + yearCount - 1 && remainderYen < yearCount;
}

function computeOpeningYen(
  asset: FixedAsset,
  year: number,
  previousRow: ScheduleRow | undefined,
  finalValueYen: number,
): number {
  const {filedBookValue, disposedOn} = asset;
  const isHeld = disposedOn === null || getYear(disposedOn) >= year;
  if (isHeld && filedBookValue?.year === year)
    return Math.min(filedBookValue.amountYen, asset.costYen);
  if (!previousRow) return asset.costYen;
  if (previousRow.costYen === asset.costYen || previousRow.disposal) return previousRow.closingYen;
  // The cost was edited after the previous year closed. What was depreciated stays depreciated.
  const accumulatedYen = previousRow.costYen - previousRow.closingYen;
  return Math.max(asset.costYen - accumulatedYen, finalValueYen);
}

function computeDisposal(
  asset: FixedAsset,
  year: number,
  remainingYen: number,
): ScheduleRow['disposal'] {
  if (asset.disposedOn === null || getYear(asset.disposedOn) !== year) return null;
  return {
    date: asset.disposedOn,
    // A lump-sum asset's thirds continue after its disposal.
    bookValueYen: asset.method === 'lumpSum3y' ? 0 : remainingYen,
    priceYen: asset.sale?.priceYen ?? null,
  };
}

function computeRow(
  asset: FixedAsset,
  year: number,
  previousRow: ScheduleRow | undefined,
  finalValueYen: number,
): ScheduleRow {
  const openingYen = computeOpeningYen(asset, year, previousRow, finalValueYen);
  const depreciableYen = Math.max(openingYen - finalValueYen, 0);
  const basis = computeBasis(asset, openingYen, previousRow);
  const fraction = getYearFraction(asset, year, basis);
  const regularYen = Math.min(prorateYen(basis.baseYen, ...fraction), depreciableYen);
  const takesRemainder = isRoundingRemainder(asset, year, depreciableYen - regularYen);
  const depreciationYen = takesRemainder ? depreciableYen : regularYen;
  const roundedUpDepreciationYen =
    depreciationYen === depreciableYen
      ? depreciableYen
      : prorateYenRoundingUp(basis.baseYen, fraction);
  const businessUseRatio = getBusinessUseRatio(asset, year);
  const disposal = computeDisposal(asset, year, openingYen - depreciationYen);
  return {
    assetId: asset.id,
    year,
    name: asset.name,
    accountId: asset.accountId,
    acquiredOn: asset.acquiredOn,
    costYen: asset.costYen,
    method: asset.method,
    usefulLifeYears: usesUsefulLife(asset) ? asset.usefulLifeYears : null,
    ...basis,
    monthCount: usesUsefulLife(asset) ? countMonthsInUse(asset, year) : null,
    openingYen,
    depreciationYen,
    businessUseRatio,
    expenseYen: prorateYen(depreciationYen, businessUseRatio, 100),
    roundedUpDepreciationYen,
    roundedUpExpenseYen: prorateYenRoundingUp(roundedUpDepreciationYen, [businessUseRatio, 100]),
    disposal,
    closingYen: openingYen - depreciationYen - (disposal?.bookValueYen ?? 0),
  };
}

/** The asset's rows in closed years, as stored when each was closed. Oldest first. */
export function listClosedRows(books: Books, assetId: string): ScheduleRow[] {
  return [...books.yearClosings.values()]
    .filter(closing => closing.status === 'closed')
    .flatMap(closing => closing.schedule.filter(row => row.assetId === assetId))
    .sort((left, right) => left.year - right.year);
}

/** One row a year from the acquisition to `lastYear`, or by default until nothing changes any more. */
function computeRows(books: Books, asset: FixedAsset, lastYear?: number): ScheduleRow[] {
  const closedRows = new Map(listClosedRows(books, asset.id).map(row => [row.year, row]));
  const finalValueYen = getFinalValueYen(books, asset);
  const lastEventYear = Math.max(
    getYear(asset.disposedOn ?? asset.inServiceOn),
    asset.filedBookValue?.year ?? 0,
    ...closedRows.keys(),
  );
  const rows: ScheduleRow[] = [];
  for (let year = Math.min(getYear(asset.acquiredOn), ...closedRows.keys()); ; year++) {
    const row = closedRows.get(year) ?? computeRow(asset, year, rows.at(-1), finalValueYen);
    rows.push(row);
    const isFinished = year >= lastEventYear && row.closingYen <= finalValueYen;
    if (lastYear === undefined ? isFinished : year >= lastYear) return rows;
  }
}

/** The asset's whole life: every year with depreciation or the disposal. */
export function computeAssetSchedule(books: Books, asset: FixedAsset): ScheduleRow[] {
  return computeRows(books, asset).filter(row => row.depreciationYen > 0 || row.disposal);
}

/** Undefined if the asset is not yet, or no longer, on the books in `year`. */
export function findScheduleRow(
  books: Books,
  asset: FixedAsset,
  year: number,
): ScheduleRow | undefined {
  return computeRows(books, asset, year).find(
    row => row.year === year && (row.openingYen > 0 || row.disposal),
  );
}

/** A row for each asset held during `year`. A closed year returns its stored schedule. */
export function computeYearSchedule(books: Books, year: number): ScheduleRow[] {
  const closing = books.yearClosings.get(String(year));
  if (closing?.status === 'closed') return closing.schedule;
  return listFixedAssets(books).flatMap(asset => findScheduleRow(books, asset, year) ?? []);
}

/** True where the tax agency's filing site, which rounds up, shows more than this row. */
export function differsOnFilingSite(row: ScheduleRow): boolean {
  return (
    row.roundedUpDepreciationYen > row.depreciationYen || row.roundedUpExpenseYen > row.expenseYen
  );
}
