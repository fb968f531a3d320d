import type {Books} from '../books';
import {getYearRange} from '../dates';
import {listPostedEntries} from '../entries/entries';
import type {YearSettings} from '../records/yearSettings';
import {findSalesCategory, type SalesGroup} from '../tax/salesCategories';
import {
  estimateBaseYearSalesYen,
  exceedsExemptionLimit,
  SIMPLIFIED_MAX_SALES_YEN,
} from '../tax/salesLimits';
import {mayBeFirstTaxableYear} from '../tax/taxablePeriod';
import {isExemptYear} from '../tax/taxFacts';
import {getYearSettings, getYearState} from '../years';
import {computeConsumptionTaxSummary, type ConsumptionTaxSummary} from './consumptionTax';

/** 消費税法42条: national tax above this brings interim payments in the next year. */
const INTERIM_THRESHOLD_YEN = 480_000;
const INTERIM_PAYMENT_TEXT = /消費税.*(?:中間|予定)|中間.*消費税/;
/** Food and newspapers are sold wholesale or retail, or made: categories 1 to 3. */
const LAST_GOODS_CATEGORY = 3;

export type TaxQuestion =
  'taxableFrom' | 'interimTax' | 'salesCategory' | 'simplifiedLimit' | 'specialRuleLimit';

function hasInterimPayments(books: Books, year: number): boolean {
  if (isExemptYear(books, year - 1)) return false;
  if (listPostedEntries(books, year).some(entry => INTERIM_PAYMENT_TEXT.test(entry.description)))
    return true;
  if (getYearState(books, year - 1) === 'notStarted') return false;
  const previous = computeConsumptionTaxSummary(books, getYearRange(year - 1));
  if (!previous) return false;
  const {ownResult, specialRuleResult} = previous;
  return (
    Math.min(ownResult.nationalYen, specialRuleResult?.nationalYen ?? Infinity) >
    INTERIM_THRESHOLD_YEN
  );
}

function isUncategorizedFoodSale(settings: YearSettings, group: SalesGroup): boolean {
  return (
    group.taxCategory === 'taxable8' &&
    (settings.simplifiedCategory ?? 0) > LAST_GOODS_CATEGORY &&
    findSalesCategory(settings, group) === undefined
  );
}

/** The year's settings that its books contradict or call for. With any, the tax is an estimate. */
export function listTaxQuestions(
  books: Books,
  year: number,
  summary: ConsumptionTaxSummary,
): TaxQuestion[] {
  const settings = getYearSettings(books, year);
  const isSimplified = settings.taxStatus === 'simplified';
  const baseSalesYen = estimateBaseYearSalesYen(books, year) ?? 0;
  const isTaxableBySales = exceedsExemptionLimit(books, year);
  const questions: TaxQuestion[] = [];
  if (!settings.taxableFrom && mayBeFirstTaxableYear(books, year) && !isTaxableBySales)
    questions.push('taxableFrom');
  if (!settings.interimTax && hasInterimPayments(books, year)) questions.push('interimTax');
  if (isSimplified && summary.salesGroups.some(group => isUncategorizedFoodSale(settings, group)))
    questions.push('salesCategory');
  if (isSimplified && baseSalesYen > SIMPLIFIED_MAX_SALES_YEN) questions.push('simplifiedLimit');
  if (summary.specialRuleResult && isTaxableBySales) questions.push('specialRuleLimit');
  return questions;
}

export function isYearTaxEstimated(books: Books, year: number): boolean {
  const summary = computeConsumptionTaxSummary(books, getYearRange(year));
  return summary ? listTaxQuestions(books, year, summary).length > 0 : false;
}
