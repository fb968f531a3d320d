import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {isTaxable} from '../../tax/rates';
import {getYearSettings} from '../../years';
import type {Finding} from '../finding';
import {isSameAccountAndSide} from '../fixes';
import {createTaxCategoryFinding} from '../misclassified';
import {findLargestGroup, getProfitLine, hasUsualWording, listAccountHistories} from '../patterns';
import type {CheckInput, Transaction} from '../transactions';

/** More exceptions than one per this many entries mean that the payee has several rates. */
const ENTRIES_PER_EXCEPTION = 20;
const MAX_EXCEPTIONS = 3;

function getTaxCategory(transaction: Transaction) {
  return getProfitLine(transaction)?.taxCategory;
}

/** A category unlike that of a payee who otherwise always has the same one in that account. */
export function checkOddTaxCategory(input: CheckInput): Finding[] {
  if (getYearSettings(input.books, input.year).taxStatus === 'exempt') return [];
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
