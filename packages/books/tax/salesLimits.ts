import {computeClosingBalances} from '../balances';
import {type Books, getAccount} from '../books';
import {getYearState} from '../years';
import {sumYen} from '../yen';
import {TAXABLE_SALES_CATEGORIES} from './consumptionTaxReturn';
import {computeNetYen} from './rates';
import {isExemptYear} from './taxFacts';

/** Base-year sales above this end the exemption, 2割特例 and 3割特例. */
export const EXEMPTION_MAX_SALES_YEN = 10_000_000;
export const SIMPLIFIED_MAX_SALES_YEN = 50_000_000;

/** Uses balances and each account's default category, since an old year's entries may not be loaded. */
export function estimateTaxableSalesYen(books: Books, year: number): number {
  return sumYen(computeClosingBalances(books, year), ([accountId, balanceYen]) => {
    const {type, taxDefault} = getAccount(books, accountId);
    if (type !== 'revenue' || !TAXABLE_SALES_CATEGORIES.includes(taxDefault)) return 0;
    return isExemptYear(books, year) ? -balanceYen : computeNetYen(-balanceYen, taxDefault);
  });
}

/** The taxable sales of two years earlier (基準期間). Null where the books start later. */
export function estimateBaseYearSalesYen(books: Books, year: number): number | null {
  const baseYear = year - 2;
  return getYearState(books, baseYear) === 'notStarted'
    ? null
    : estimateTaxableSalesYen(books, baseYear);
}

export function exceedsExemptionLimit(books: Books, year: number): boolean {
  return (estimateBaseYearSalesYen(books, year) ?? 0) > EXEMPTION_MAX_SALES_YEN;
}
