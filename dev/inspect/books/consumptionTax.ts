import type {Books} from '@aotoji/books/books';
import {getYearRange} from '@aotoji/books/dates';
import {computeConsumptionTaxSummary} from '@aotoji/books/reports/consumptionTax';

/** National plus local tax by the business's own method. Null if it is exempt. */
export function getConsumptionTaxYen(books: Books, year: number): number | null {
  return computeConsumptionTaxSummary(books, getYearRange(year))?.ownResult.payableYen ?? null;
}
