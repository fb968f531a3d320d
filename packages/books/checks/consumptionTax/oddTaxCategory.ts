import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {isTaxable} from '../../tax/rates';
import {getFirstTaxableDate} from '../../tax/taxablePeriod';
import type {Finding} from '../finding';
import {isSameAccountAndSide} from '../fixes';
import {createTaxCategoryFinding} from '../misclassified';
import {findLargestGroup, getProfitLine, hasUsualWording, listAccountHistories} from '../patterns';
import {type CheckInput, listRevenues, type Transaction} from '../transactions';

/** More exceptions than one per this many entries mean that the payee has several rates. */
const ENTRIES_PER_EXCEPTION = 20;
const MAX_EXCEPTIONS = 3;

function getTaxCategory(transaction: Transaction) {
  return getProfitLine(transaction)?.taxCategory;
}

function listPayeeExceptions(input: CheckInput): Finding[] {
  return listAccountHistories(input).flatMap(history => {
    const usualTransactions = findLargestGroup(history, getTaxCategory);
    const usualCategory = usualTransactions[0] && getTaxCategory(usualTransactions[0]);
    const exceptions = history.filter(transaction => getTaxCategory(transaction) !== usualCategory);
    const maxCount = Math.min(MAX_EXCEPTIONS, Math.max(1, history.length / ENTRIES_PER_EXCEPTION));
    if (!usualCategory || exceptions.length > maxCount) return [];

    return exceptions.flatMap(transaction => {
      const {entry, amountYen} = transaction;
      const line = getProfitLine(transaction);
      if (!line || !(isTaxable(line.taxCategory) || isTaxable(usualCategory))) return [];
      const hasBothCategories = entry.lines.some(
        other => isSameAccountAndSide(other, line) && other.taxCategory === usualCategory,
      );
      const isUsualItem =
        line.accountId === ACCOUNT_ID.purchases ||
        line.accountId === ACCOUNT_ID.sales ||
        line.accountId === ACCOUNT_ID.outsourcing ||
        usualTransactions.every(other => other.amountYen === amountYen) ||
        hasUsualWording(transaction, usualTransactions);
      if (hasBothCategories || !isUsualItem) return [];
      return createTaxCategoryFinding('oddTaxCategory', entry, line, usualCategory);
    });
  });
}

/** The only sale at 8% of a business that otherwise sells no food. */
function findLoneReducedRateSale(input: CheckInput): Finding | null {
  const sales = listRevenues(input).filter(sale => sale.revenueLine.accountId === ACCOUNT_ID.sales);
  const [sale, secondSale] = sales.filter(({entry}) =>
    entry.lines.some(line => line.taxCategory === 'taxable8'),
  );
  if (sale?.revenueLine.taxCategory !== 'taxable8' || secondSale) return null;
  if (sales.length < ENTRIES_PER_EXCEPTION) return null;
  return createTaxCategoryFinding('oddTaxCategory', sale.entry, sale.revenueLine, 'taxable10');
}

/** A category unlike that of a payee who otherwise always has the same one in that account. */
export function checkOddTaxCategory(input: CheckInput): Finding[] {
  const firstTaxableDate = getFirstTaxableDate(input.books, input.year);
  if (firstTaxableDate === null) return [];
  const findings = listPayeeExceptions(input);
  const loneSale = findLoneReducedRateSale(input);
  if (loneSale && !findings.some(({key}) => key === loneSale.key)) findings.push(loneSale);
  return findings.filter(({date}) => date !== null && date >= firstTaxableDate);
}
