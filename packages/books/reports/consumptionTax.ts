import type {Books} from '../books';
import {type DateRange, getYear, getYearRange, isInRange} from '../dates';
import type {YearSettings} from '../records/yearSettings';
import {
  computeTaxReturn,
  findRestrictingRatio,
  type TaxableSalesRatio,
  type TaxMethod,
  type TaxReturn,
} from '../tax/consumptionTaxReturn';
import {findSpecialRule, getDeemedPurchasePercent} from '../tax/creditRates';
import {listYearDealings, sumDealings} from '../tax/dealings';
import {assignSalesCategories, listSalesGroups, type SalesGroup} from '../tax/salesCategories';
import {getFirstTaxableDate} from '../tax/taxablePeriod';
import {getYearSettings} from '../years';

export interface MethodResult extends TaxReturn {
  method: TaxMethod;
  nationalInterimYen: number;
  localInterimYen: number;
  /** What is left to pay with the return, after interim payments. Negative means a refund. */
  nationalDueYen: number;
  localDueYen: number;
  dueYen: number;
}

export interface ConsumptionTaxSummary {
  totals: ReturnType<typeof sumDealings>;
  salesGroups: SalesGroup[];
  /** By the general or the simplified method, as the year's settings say. */
  ownResult: MethodResult;
  /** Null unless the business qualifies and the year has such a rule. */
  specialRuleResult: MethodResult | null;
  /** Set where `ownResult` credits only this share of the tax on purchases. */
  restrictingRatio: TaxableSalesRatio | null;
}

function deductInterimTax(taxReturn: TaxReturn, interimTax: YearSettings['interimTax']) {
  const {nationalYen = 0, localYen = 0} = interimTax ?? {};
  return {
    ...taxReturn,
    nationalInterimYen: nationalYen,
    localInterimYen: localYen,
    nationalDueYen: taxReturn.nationalYen - nationalYen,
    localDueYen: taxReturn.localYen - localYen,
    dueYen: taxReturn.payableYen - nationalYen - localYen,
  };
}

/** Null for an exempt business. Only a whole year's figures are those of the return. */
export function computeConsumptionTaxSummary(
  books: Books,
  range: DateRange,
): ConsumptionTaxSummary | null {
  const year = getYear(range.from);
  const firstTaxableDate = getFirstTaxableDate(books, year);
  if (firstTaxableDate === null) return null;

  const settings = getYearSettings(books, year);
  const dealings = listYearDealings(books, year).filter(
    ({date}) => date >= firstTaxableDate && isInRange(date, range),
  );
  const totals = sumDealings(assignSalesCategories(settings, dealings));
  const {from, to} = getYearRange(year);
  const interimTax = range.from === from && range.to === to ? settings.interimTax : undefined;
  const applyMethod = (method: TaxMethod) => ({
    method,
    ...deductInterimTax(computeTaxReturn(totals, method), interimTax),
  });
  const specialRule = settings.isSpecialRuleEligible ? findSpecialRule(year) : undefined;
  const isGeneral = settings.taxStatus === 'general';
  return {
    totals,
    salesGroups: listSalesGroups(dealings),
    ownResult: applyMethod(
      isGeneral
        ? {name: 'general'}
        : {
            name: 'simplified',
            creditPercent: getDeemedPurchasePercent(settings.simplifiedCategory),
          },
    ),
    specialRuleResult: specialRule ? applyMethod(specialRule) : null,
    restrictingRatio: isGeneral ? findRestrictingRatio(totals) : null,
  };
}
