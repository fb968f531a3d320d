import type {Books} from '../books';
import {type DateRange, getYear, isInRange} from '../dates';
import {
  computeTaxReturn,
  sumNetSalesYen,
  type TaxMethod,
  type TaxReturn,
} from '../tax/consumptionTaxReturn';
import {findSpecialRule, getDeemedPurchasePercent} from '../tax/creditRates';
import {listYearDealings, sumDealings} from '../tax/dealings';
import {getYearSettings} from '../years';

/** The conditions of 消費税法30条2項 for crediting all of the tax on purchases. */
const FULL_CREDIT_MIN_TAXABLE_PERCENT = 95;
const FULL_CREDIT_MAX_SALES_YEN = 500_000_000;

export interface MethodResult extends TaxReturn {
  method: TaxMethod;
}

export interface ConsumptionTaxSummary {
  totals: ReturnType<typeof sumDealings>;
  /** By the general or the simplified method, as the year's settings say. */
  ownResult: MethodResult;
  /** Null unless the business qualifies and the year has such a rule. */
  specialRuleResult: MethodResult | null;
  /** The general method must then restrict the credit, which `ownResult` does not do. */
  isCreditRestricted: boolean;
}

/** Null for an exempt business. Only a whole year's figures are those of the return. */
export function computeConsumptionTaxSummary(
  books: Books,
  range: DateRange,
): ConsumptionTaxSummary | null {
  const year = getYear(range.from);
  const {taxStatus, simplifiedCategory, isSpecialRuleEligible} = getYearSettings(books, year);
  if (taxStatus === 'exempt') return null;

  const totals = sumDealings(
    listYearDealings(books, year).filter(({date}) => isInRange(date, range)),
  );
  const applyMethod = (method: TaxMethod) => ({method, ...computeTaxReturn(totals, method)});
  const specialRule = isSpecialRuleEligible ? findSpecialRule(year) : undefined;
  const taxableSalesYen = sumNetSalesYen(totals, ['taxable10', 'taxable8', 'exempt']);
  const allSalesYen = taxableSalesYen + sumNetSalesYen(totals, ['nontaxable']);
  return {
    totals,
    ownResult: applyMethod(
      taxStatus === 'general'
        ? {name: 'general'}
        : {name: 'simplified', creditPercent: getDeemedPurchasePercent(simplifiedCategory)},
    ),
    specialRuleResult: specialRule ? applyMethod(specialRule) : null,
    isCreditRestricted:
      taxStatus === 'general' &&
      (taxableSalesYen > FULL_CREDIT_MAX_SALES_YEN ||
        (allSalesYen > 0 && taxableSalesYen * 100 < allSalesYen * FULL_CREDIT_MIN_TAXABLE_PERCENT)),
  };
}
