import {
  sumSalesYen,
  sumTaxableSalesYen,
  TAXABLE_SALES_CATEGORIES,
} from '../../tax/consumptionTaxReturn';
import {listYearDealings} from '../../tax/dealings';
import {EXEMPTION_MAX_SALES_YEN} from '../../tax/salesLimits';
import {isTaxableOn} from '../../tax/taxablePeriod';
import {getYearSettings} from '../../years';
import {sumYen} from '../../yen';
import {createFinding, type Finding} from '../finding';
import type {CheckInput} from '../transactions';

/** Taxable sales that end an exemption, or the special rules for small businesses, in two years. */
export function checkSalesThreshold({books, year}: CheckInput): Finding[] {
  const {taxStatus, isSpecialRuleEligible} = getYearSettings(books, year);
  if (taxStatus !== 'exempt' && !isSpecialRuleEligible) return [];
  const sales = listYearDealings(books, year).filter(
    ({kind}) => kind === 'sales' || kind === 'assetSales' || kind === 'salesReturns',
  );
  // Prices charged while exempt contain no tax to remove.
  const exemptSales = sales.filter(({date}) => !isTaxableOn(books, date));
  const salesYen =
    sumYen(TAXABLE_SALES_CATEGORIES, taxCategory => sumSalesYen(exemptSales, taxCategory)) +
    sumTaxableSalesYen(sales.filter(({date}) => isTaxableOn(books, date)));
  if (salesYen <= EXEMPTION_MAX_SALES_YEN) return [];
  // No yen are at stake in this year, and further sales must not reopen a resolved notice.
  const details = {actualYen: salesYen};
  return [createFinding({cause: 'salesThreshold', key: String(year), amountYen: 0, details})];
}
