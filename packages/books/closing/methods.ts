import {ACCOUNT_ID} from '../accounts/defaultChart';
import {type Books, getAccount} from '../books';
import {getYear} from '../dates';
import {
  DEPRECIATION_METHODS,
  type DepreciationMethod,
  type FixedAsset,
} from '../records/fixedAsset';
import {prorateYen, sumYen} from '../yen';
import {DEFERRED_ACCOUNT_IDS, isIntangibleAccount, listFixedAssets} from './assets';
import {getBusinessMonthRange, MONTHS_PER_YEAR} from './businessMonths';
import {findScheduleRow} from './schedule';

/** A cheaper item must be expensed. Every limit tests the full tax-inclusive cost. */
export const MIN_ASSET_COST_YEN = 100_000;
/** Exclusive. */
export const LUMP_SUM_LIMIT_YEN = 200_000;
export const SMALL_AMOUNT_YEARLY_CAP_YEN = 3_000_000;

/** 措法28の2, by date of acquisition. The limits are exclusive. */
const SMALL_AMOUNT_LIMITS = [
  {until: '2026-03-31', limitYen: 300_000},
  {until: '2029-03-31', limitYen: 400_000},
];
const FIXTURES_STRAIGHT_LINE_START_DATE = '2016-04-01';

export type MethodProblem =
  | 'notDepreciable'
  | 'costTooLow'
  | 'straightLineOnly'
  | 'overLumpSumLimit'
  | 'overSmallAmountLimit'
  | 'smallAmountExpired'
  | 'overYearlyCap'
  | 'businessMonthsUnknown';

export type MethodFacts = Pick<
  FixedAsset,
  'id' | 'accountId' | 'acquiredOn' | 'inServiceOn' | 'costYen'
>;

/** Null once the rule has expired. */
export function getSmallAmountLimitYen(acquiredOn: string): number | null {
  return SMALL_AMOUNT_LIMITS.find(({until}) => acquiredOn <= until)?.limitYen ?? null;
}

export function computeSmallAmountCapYen(businessMonthCount: number): number {
  return prorateYen(SMALL_AMOUNT_YEARLY_CAP_YEN, businessMonthCount, MONTHS_PER_YEAR);
}

function allowsDecliningBalance(books: Books, {accountId, acquiredOn}: MethodFacts): boolean {
  const account = getAccount(books, accountId);
  if (accountId === ACCOUNT_ID.buildingFixtures || account.name === '構築物') {
    return acquiredOn < FIXTURES_STRAIGHT_LINE_START_DATE;
  }
  return accountId !== ACCOUNT_ID.buildings && !isIntangibleAccount(account);
}

function findSmallAmountProblem(
  books: Books,
  asset: MethodFacts,
  otherAssets: readonly FixedAsset[],
): MethodProblem | null {
  const limitYen = getSmallAmountLimitYen(asset.acquiredOn);
  if (limitYen === null) return 'smallAmountExpired';
  if (asset.costYen >= limitYen) return 'overSmallAmountLimit';
  const claimedYen = sumYen(otherAssets, ({method, inServiceOn, costYen}) =>
    method === 'smallAmount' && getYear(inServiceOn) === getYear(asset.inServiceOn) ? costYen : 0,
  );
  const totalYen = claimedYen + asset.costYen;
  const {minCount, maxCount} = getBusinessMonthRange(books, asset.inServiceOn);
  if (totalYen > computeSmallAmountCapYen(maxCount)) return 'overYearlyCap';
  return totalYen > computeSmallAmountCapYen(minCount) ? 'businessMonthsUnknown' : null;
}

/** Why `asset` may not use `method`, or null if it may. `otherAssets` count toward the yearly cap. */
export function findMethodProblem(
  books: Books,
  asset: MethodFacts,
  method: DepreciationMethod,
  otherAssets: readonly FixedAsset[] = listFixedAssets(books).filter(({id}) => id !== asset.id),
): MethodProblem | null {
  if (asset.accountId === ACCOUNT_ID.land) return 'notDepreciable';
  if (DEFERRED_ACCOUNT_IDS.includes(asset.accountId)) {
    return method === 'straightLine' ? null : 'straightLineOnly';
  }
  if (asset.costYen < MIN_ASSET_COST_YEN) return 'costTooLow';
  switch (method) {
    case 'straightLine':
      return null;
    case 'decliningBalance':
      return allowsDecliningBalance(books, asset) ? null : 'straightLineOnly';
    case 'lumpSum3y':
      return asset.costYen < LUMP_SUM_LIMIT_YEN ? null : 'overLumpSumLimit';
    case 'smallAmount':
      return findSmallAmountProblem(books, asset, otherAssets);
  }
}

function isMethodPossible(problem: MethodProblem | null): boolean {
  return problem === null || problem === 'businessMonthsUnknown';
}

export function listAllowedMethods(books: Books, asset: MethodFacts): DepreciationMethod[] {
  return DEPRECIATION_METHODS.filter(method =>
    isMethodPossible(findMethodProblem(books, asset, method)),
  );
}

/** Assets depreciated in `year` by a method that they may not use. The cap fills oldest first. */
export function listMethodViolations(
  books: Books,
  year: number,
): {asset: FixedAsset; problem: MethodProblem}[] {
  const validAssets: FixedAsset[] = [];
  const violations = [];
  for (const asset of listFixedAssets(books)) {
    const problem = findMethodProblem(books, asset, asset.method, validAssets);
    if (isMethodPossible(problem)) validAssets.push(asset);
    if (problem && findScheduleRow(books, asset, year)?.depreciationYen)
      violations.push({asset, problem});
  }
  return violations;
}
