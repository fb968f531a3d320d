import {groupBy} from '../../collections';
import {listYearDealings} from '../../tax/dealings';
import {computeNetYen} from '../../tax/consumptionTaxReturn';
import {getYearSettings} from '../../years';
import {sumYen} from '../../yen';
import {createFinding, type Finding} from '../finding';
import type {CheckInput} from '../transactions';

const THRESHOLD_YEN = 10_000_000;

/** Taxable sales that end an exemption, or the special rules for small businesses, in two years. */
export function checkSalesThreshold({books, year}: CheckInput): Finding[] {
  const {taxStatus, isSpecialRuleEligible} = getYearSettings(books, year);
  if (taxStatus !== 'exempt' && !isSpecialRuleEligible) return [];
  const sales = listYearDealings(books, year)
    .filter(({kind}) => kind === 'sales' || kind === 'assetSales' || kind === 'salesReturns')
    .filter(({taxCategory}) => taxCategory !== 'nontaxable' && taxCategory !== 'outside');
  const salesYen = sumYen(
    groupBy(sales, sale => sale.taxCategory),
    ([category, dealings]) => {
      const totalYen = sumYen(dealings, ({kind, amountYen}) =>
        kind === 'salesReturns' ? -amountYen : amountYen,
      );
      // An exempt business's prices contain no tax to remove.
      return taxStatus === 'exempt' ? totalYen : computeNetYen(totalYen, category);
    },
  );
  if (salesYen <= THRESHOLD_YEN) return [];
  // No yen are at stake in this year, and further sales must not reopen a resolved notice.
  const details = {actualYen: salesYen};
  return [createFinding({cause: 'salesThreshold', key: String(year), amountYen: 0, details})];
}
