import {groupBy} from '../collections';
import type {TaxCategory} from '../records/fields';
import {prorateYen, sumYen} from '../yen';
import {getDeemedPurchasePercent} from './creditRates';
import {computeNetYen, RATE_PERCENT} from './rates';

export const SALES_KINDS = ['sales', 'assetSales', 'salesReturns', 'badDebts'] as const;
export const PURCHASE_KINDS = [
  'purchases',
  'privateUse',
  'purchaseReturns',
  'openingStock',
  'closingStock',
] as const;
export type DealingKind = (typeof SALES_KINDS)[number] | (typeof PURCHASE_KINDS)[number];

export interface DealingTotal {
  kind: DealingKind;
  taxCategory: TaxCategory;
  /** Below 100 only for purchases from unregistered suppliers. */
  creditPercent: number;
  /** Set on sales that have their own category under the simplified method. */
  simplifiedCategory?: number;
  /** Includes tax. Returns and private use are positive too. */
  amountYen: number;
}

export type TaxMethod =
  | {name: 'general'}
  | {name: 'simplified' | 'twentyPercent' | 'thirtyPercent'; creditPercent: number};

/** The national tax is `nationalBasisPoints` of the price without tax. */
const TAX_RATES = [
  {taxCategory: 'taxable10', nationalBasisPoints: 780},
  {taxCategory: 'taxable8', nationalBasisPoints: 624},
] as const;
type TaxRate = (typeof TAX_RATES)[number];

export const TAXABLE_SALES_CATEGORIES: readonly TaxCategory[] = ['taxable10', 'taxable8', 'exempt'];

const ASSET_SALES_CATEGORY = 4;
/** One or two categories with this share of sales may apply their percentages to all sales. */
const DOMINANT_CATEGORY_PERCENT = 75;
/** The conditions of 消費税法30条2項 for crediting all of the tax on purchases. */
const FULL_CREDIT_MIN_TAXABLE_PERCENT = 95;
const FULL_CREDIT_MAX_SALES_YEN = 500_000_000;

/** Every tax here is national, except `localYen` and `payableYen`. Negative means a refund. */
export interface TaxReturn {
  /** 課税標準額. */
  taxBaseYen: number;
  salesTaxYen: number;
  /** 控除対象仕入税額. */
  creditYen: number;
  salesReturnsTaxYen: number;
  badDebtTaxYen: number;
  nationalYen: number;
  localYen: number;
  /** National plus local, before interim payments. */
  payableYen: number;
}

function roundDownYen(amountYen: number, unitYen: number): number {
  return amountYen - (amountYen % unitYen);
}

function extractNationalTaxYen(amountYen: number, rate: TaxRate, creditPercent = 100): number {
  return prorateYen(
    amountYen,
    rate.nationalBasisPoints * creditPercent,
    (100 + RATE_PERCENT[rate.taxCategory]) * 10_000,
  );
}

function sumDealingsYen(
  totals: readonly DealingTotal[],
  kind: DealingKind,
  taxCategory: TaxCategory,
): number {
  return sumYen(totals, total =>
    total.kind === kind && total.taxCategory === taxCategory ? total.amountYen : 0,
  );
}

/** Sales less returns, with tax. */
export function sumSalesYen(totals: readonly DealingTotal[], taxCategory: TaxCategory): number {
  const sumKind = (kind: DealingKind) => sumDealingsYen(totals, kind, taxCategory);
  return sumKind('sales') + sumKind('assetSales') - sumKind('salesReturns');
}

function sumNetSalesYen(
  totals: readonly DealingTotal[],
  taxCategories: readonly TaxCategory[],
): number {
  return sumYen(taxCategories, taxCategory =>
    computeNetYen(sumSalesYen(totals, taxCategory), taxCategory),
  );
}

/** 課税売上高: taxable and zero-rated sales less returns, without tax. */
export function sumTaxableSalesYen(totals: readonly DealingTotal[]): number {
  return sumNetSalesYen(totals, TAXABLE_SALES_CATEGORIES);
}

export interface TaxableSalesRatio {
  taxableSalesYen: number;
  allSalesYen: number;
}

/** 課税売上割合 where it restricts the general method's credit, and otherwise null. */
export function findRestrictingRatio(totals: readonly DealingTotal[]): TaxableSalesRatio | null {
  const taxableSalesYen = Math.max(0, sumTaxableSalesYen(totals));
  const allSalesYen = taxableSalesYen + Math.max(0, sumNetSalesYen(totals, ['nontaxable']));
  const isRestricted =
    taxableSalesYen > FULL_CREDIT_MAX_SALES_YEN ||
    taxableSalesYen * 100 < allSalesYen * FULL_CREDIT_MIN_TAXABLE_PERCENT;
  return isRestricted ? {taxableSalesYen, allSalesYen} : null;
}

function computeRateFigures(totals: readonly DealingTotal[], rate: TaxRate) {
  const sumKind = (kind: DealingKind) => sumDealingsYen(totals, kind, rate.taxCategory);
  const taxBaseYen = roundDownYen(
    computeNetYen(sumKind('sales') + sumKind('assetSales'), rate.taxCategory),
    1000,
  );
  return {
    rate,
    taxBaseYen,
    salesTaxYen: prorateYen(taxBaseYen, rate.nationalBasisPoints, 10_000),
    salesReturnsTaxYen: extractNationalTaxYen(sumKind('salesReturns'), rate),
    badDebtTaxYen: extractNationalTaxYen(sumKind('badDebts'), rate),
  };
}
type RateFigures = ReturnType<typeof computeRateFigures>;

/** Rounds down once for each rate, credit percentage and kind. */
function computeActualCreditYen(totals: readonly DealingTotal[], rate: TaxRate): number {
  return sumYen(
    groupBy(totals, total => total.creditPercent),
    ([creditPercent, percentTotals]) => {
      const sumKind = (kind: DealingKind) => sumDealingsYen(percentTotals, kind, rate.taxCategory);
      const extractTaxYen = (amountYen: number) =>
        extractNationalTaxYen(amountYen, rate, creditPercent);
      return (
        extractTaxYen(sumKind('purchases') - sumKind('privateUse')) -
        extractTaxYen(sumKind('purchaseReturns')) +
        extractTaxYen(sumKind('openingStock')) -
        extractTaxYen(sumKind('closingStock'))
      );
    },
  );
}

/** A restricted credit is prorated by the taxable-sales ratio (一括比例配分方式). */
function computeGeneralCreditYen(totals: readonly DealingTotal[]): number {
  const ratio = findRestrictingRatio(totals);
  return sumYen(TAX_RATES, rate => {
    const creditYen = computeActualCreditYen(totals, rate);
    return ratio ? prorateYen(creditYen, ratio.taxableSalesYen, ratio.allSalesYen) : creditYen;
  });
}

/** Weights the percentages by the tax on the sales that each applies to. */
function computeDeemedCreditYen(
  rates: readonly RateFigures[],
  groups: readonly {percent: number; totals: readonly DealingTotal[]}[],
): number {
  return sumYen(rates, ({rate, salesTaxYen, salesReturnsTaxYen}) => {
    const weights = groups.map(({percent, totals}) => ({
      percent,
      taxYen: extractNationalTaxYen(Math.max(0, sumSalesYen(totals, rate.taxCategory)), rate),
    }));
    const totalTaxYen = sumYen(weights, ({taxYen}) => taxYen);
    const baseYen = salesTaxYen - salesReturnsTaxYen;
    if (baseYen <= 0 || totalTaxYen === 0) return 0;
    return prorateYen(
      baseYen,
      sumYen(weights, ({percent, taxYen}) => percent * taxYen),
      totalTaxYen * 100,
    );
  });
}

/** The largest credit that 消費税法施行令57条 allows: the weighted average, or a 75% rule. */
function computeSimplifiedCreditYen(
  totals: readonly DealingTotal[],
  rates: readonly RateFigures[],
  defaultPercent: number,
): number {
  const getPercent = ({kind, simplifiedCategory}: DealingTotal) => {
    const category = kind === 'assetSales' ? ASSET_SALES_CATEGORY : simplifiedCategory;
    return category === undefined ? defaultPercent : getDeemedPurchasePercent(category);
  };
  const groups = [...groupBy(totals, getPercent)]
    .map(([percent, groupTotals]) => ({
      percent,
      totals: groupTotals,
      salesYen: sumNetSalesYen(groupTotals, ['taxable10', 'taxable8']),
    }))
    .filter(group => group.salesYen > 0);
  const allSalesYen = sumYen(groups, group => group.salesYen);
  const credits = [computeDeemedCreditYen(rates, groups)];
  // The higher category keeps its percentage and all others take the lower one's. The two may be one.
  for (const higher of groups) {
    for (const lower of groups.filter(group => group.percent <= higher.percent)) {
      const dominantYen = sumYen(new Set([higher, lower]), group => group.salesYen);
      if (dominantYen * 100 < allSalesYen * DOMINANT_CATEGORY_PERCENT) continue;
      const mergedGroups = groups.map(group =>
        group === higher ? group : {...group, percent: lower.percent},
      );
      credits.push(computeDeemedCreditYen(rates, mergedGroups));
    }
  }
  return Math.max(...credits);
}

function computeCreditYen(
  totals: readonly DealingTotal[],
  rates: readonly RateFigures[],
  method: TaxMethod,
): number {
  if (method.name === 'general') return computeGeneralCreditYen(totals);
  if (method.name === 'simplified')
    return computeSimplifiedCreditYen(totals, rates, method.creditPercent);
  return computeDeemedCreditYen(rates, [{percent: method.creditPercent, totals}]);
}

/** 割戻し計算: the tax is derived from each rate's total, never by adding up the lines' tax. */
export function computeTaxReturn(totals: readonly DealingTotal[], method: TaxMethod): TaxReturn {
  const rates = TAX_RATES.map(rate => computeRateFigures(totals, rate));
  const salesTaxYen = sumYen(rates, rate => rate.salesTaxYen);
  const salesReturnsTaxYen = sumYen(rates, rate => rate.salesReturnsTaxYen);
  const badDebtTaxYen = sumYen(rates, rate => rate.badDebtTaxYen);
  const creditYen = computeCreditYen(totals, rates, method);
  const differenceYen = salesTaxYen - creditYen - salesReturnsTaxYen - badDebtTaxYen;
  // Tax due is rounded down to ¥100, a refund to ¥1.
  const unitYen = differenceYen > 0 ? 100 : 1;
  const nationalYen = roundDownYen(differenceYen, unitYen);
  const localYen = roundDownYen(prorateYen(nationalYen, 22, 78), unitYen);
  return {
    taxBaseYen: sumYen(rates, rate => rate.taxBaseYen),
    salesTaxYen,
    creditYen,
    salesReturnsTaxYen,
    badDebtTaxYen,
    nationalYen,
    localYen,
    payableYen: nationalYen + localYen,
  };
}
