import {groupBy} from '../collections';
import type {TaxCategory} from '../records/fields';
import {prorateYen, sumYen} from '../yen';
import {getDeemedPurchasePercent} from './creditRates';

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
  /** Includes tax. Returns and private use are positive too. */
  amountYen: number;
}

export type TaxMethod =
  | {name: 'general'}
  | {name: 'simplified' | 'twentyPercent' | 'thirtyPercent'; creditPercent: number};

/** The national tax is `nationalBasisPoints` of the price without tax. */
const TAX_RATES = [
  {taxCategory: 'taxable10', percent: 10, nationalBasisPoints: 780},
  {taxCategory: 'taxable8', percent: 8, nationalBasisPoints: 624},
] as const;
type TaxRate = (typeof TAX_RATES)[number];

const ASSET_SALES_CATEGORY = 4;
/** A category with this share of sales may lend its percentage to all of them. */
const DOMINANT_CATEGORY_PERCENT = 75;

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

/** The price without tax, rounded down. An untaxed category is returned unchanged. */
export function computeNetYen(amountYen: number, taxCategory: TaxCategory): number {
  const percent = TAX_RATES.find(rate => rate.taxCategory === taxCategory)?.percent ?? 0;
  return prorateYen(amountYen, 100, 100 + percent);
}

function extractNationalTaxYen(amountYen: number, rate: TaxRate, creditPercent = 100): number {
  return prorateYen(
    amountYen,
    rate.nationalBasisPoints * creditPercent,
    (100 + rate.percent) * 10_000,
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

/** Sales less returns in the given categories, without tax. */
export function sumNetSalesYen(
  totals: readonly DealingTotal[],
  taxCategories: readonly TaxCategory[],
): number {
  return sumYen(taxCategories, taxCategory => {
    const sumKind = (kind: DealingKind) => sumDealingsYen(totals, kind, taxCategory);
    return computeNetYen(
      sumKind('sales') + sumKind('assetSales') - sumKind('salesReturns'),
      taxCategory,
    );
  });
}

function computeRateFigures(totals: readonly DealingTotal[], rate: TaxRate) {
  const sumKind = (kind: DealingKind) => sumDealingsYen(totals, kind, rate.taxCategory);
  const taxBaseYen = roundDownYen(
    computeNetYen(sumKind('sales') + sumKind('assetSales'), rate.taxCategory),
    1000,
  );
  return {
    taxBaseYen,
    salesTaxYen: prorateYen(taxBaseYen, rate.nationalBasisPoints, 10_000),
    salesReturnsTaxYen: extractNationalTaxYen(sumKind('salesReturns'), rate),
    badDebtTaxYen: extractNationalTaxYen(sumKind('badDebts'), rate),
    tradeTaxYen: extractNationalTaxYen(
      Math.max(0, sumKind('sales') - sumKind('salesReturns')),
      rate,
    ),
    assetTaxYen: extractNationalTaxYen(sumKind('assetSales'), rate),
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

/** Weights the two percentages by the tax on trade sales and on asset sales. */
function computeDeemedCreditYen(
  rates: readonly RateFigures[],
  tradePercent: number,
  assetPercent: number,
): number {
  return sumYen(rates, ({salesTaxYen, salesReturnsTaxYen, tradeTaxYen, assetTaxYen}) => {
    const baseYen = salesTaxYen - salesReturnsTaxYen;
    if (baseYen <= 0 || tradeTaxYen + assetTaxYen === 0) return 0;
    return prorateYen(
      baseYen,
      tradeTaxYen * tradePercent + assetTaxYen * assetPercent,
      (tradeTaxYen + assetTaxYen) * 100,
    );
  });
}

/** The largest credit that the law allows where asset sales add a second category. */
function computeSimplifiedCreditYen(
  totals: readonly DealingTotal[],
  rates: readonly RateFigures[],
  tradePercent: number,
): number {
  const assetPercent = getDeemedPurchasePercent(ASSET_SALES_CATEGORY);
  const netSalesYen = sumNetSalesYen(totals, ['taxable10', 'taxable8']);
  const netAssetSalesYen = computeNetYen(
    sumDealingsYen(totals, 'assetSales', 'taxable10'),
    'taxable10',
  );
  const isDominant = (salesYen: number) =>
    salesYen * 100 >= netSalesYen * DOMINANT_CATEGORY_PERCENT;
  return Math.max(
    computeDeemedCreditYen(rates, tradePercent, assetPercent),
    isDominant(netSalesYen - netAssetSalesYen)
      ? computeDeemedCreditYen(rates, tradePercent, tradePercent)
      : 0,
    isDominant(netAssetSalesYen) ? computeDeemedCreditYen(rates, assetPercent, assetPercent) : 0,
  );
}

function computeCreditYen(
  totals: readonly DealingTotal[],
  rates: readonly RateFigures[],
  method: TaxMethod,
): number {
  if (method.name === 'general')
    return sumYen(TAX_RATES, rate => computeActualCreditYen(totals, rate));
  if (method.name === 'simplified')
    return computeSimplifiedCreditYen(totals, rates, method.creditPercent);
  return computeDeemedCreditYen(rates, method.creditPercent, method.creditPercent);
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
