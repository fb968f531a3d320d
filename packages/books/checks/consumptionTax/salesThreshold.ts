import {getAccount} from '../../books';
import {groupBy} from '../../collections';
import {listPostedEntries} from '../../entries/entries';
import {getSignedYen} from '../../entries/lines';
import {computeIncludedTaxYen, isTaxable} from '../../tax/rates';
import {getYearSettings} from '../../years';
import {sumYen} from '../../yen';
import {createFinding, type Finding} from '../finding';
import type {CheckInput} from '../transactions';

const THRESHOLD_YEN = 10_000_000;

/** Taxable sales that end an exemption, or the special rules for small businesses, in two years. */
export function checkSalesThreshold({books, year}: CheckInput): Finding[] {
  const {taxStatus, isSpecialRuleEligible} = getYearSettings(books, year);
  if (taxStatus !== 'exempt' && !isSpecialRuleEligible) return [];
  const salesLines = listPostedEntries(books, year).flatMap(entry =>
    entry.lines.filter(line => getAccount(books, line.accountId).type === 'revenue'),
  );
  const salesYen = sumYen(
    groupBy(salesLines, line => line.taxCategory),
    ([category, lines]) => {
      if (!isTaxable(category) && category !== 'exempt') return 0;
      const totalYen = -sumYen(lines, getSignedYen);
      // An exempt business's prices contain no tax to remove.
      return taxStatus === 'exempt'
        ? totalYen
        : totalYen - computeIncludedTaxYen(totalYen, category);
    },
  );
  if (salesYen <= THRESHOLD_YEN) return [];
  // No yen are at stake in this year, and further sales must not reopen a resolved notice.
  const details = {actualYen: salesYen};
  return [createFinding({cause: 'salesThreshold', key: String(year), amountYen: 0, details})];
}
