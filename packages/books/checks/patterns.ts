import {groupBy, memoizeByIdentity} from '../collections';
import type {EntryLine} from '../records/entry';
import {type CheckInput, isExpense, listPayeeHistories, type Transaction} from './transactions';

/** Fewer transactions than this show no pattern. */
export const MIN_PATTERN_LENGTH = 5;

export function getMedian(values: readonly number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}

/** The items that share the most frequent key. */
export function findLargestGroup<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown,
): Item[] {
  let largestGroup: Item[] = [];
  for (const group of groupBy(items, getKey).values())
    if (group.length > largestGroup.length) largestGroup = group;
  return largestGroup;
}

/** False if the description has a word that the others lack, which may explain a difference. */
export function hasUsualWording(transaction: Transaction, others: readonly Transaction[]): boolean {
  return transaction.text.description
    .listWords({hasNumbers: false})
    .every(word => others.some(other => other.text.description.folded.includes(word)));
}

/**
 * Per payee with any expense, what was paid to them, whatever account it was put in.
 * Settlements of their own bills, refunds and sales are left out.
 */
export const listCostHistories = memoizeByIdentity((input: CheckInput) =>
  listPayeeHistories(input)
    .filter(history => history.length >= MIN_PATTERN_LENGTH)
    .map(history => {
      const paymentAccountIds = new Set(
        history.filter(isExpense).map(expense => expense.mainCredit.accountId),
      );
      if (paymentAccountIds.size === 0) return [];
      return history.filter(({mainDebit, revenueLine}) => {
        const paymentKind = input.books.accounts.get(mainDebit.accountId)?.paymentKind;
        const isMoneyIn = paymentKind === 'cash' || paymentKind === 'bank';
        return !revenueLine && !isMoneyIn && !paymentAccountIds.has(mainDebit.accountId);
      });
    })
    .filter(costs => costs.length >= MIN_PATTERN_LENGTH),
);

/** The revenue or expense line that says what a transaction was for. */
export function getProfitLine({revenueLine, expenseLine}: Transaction): EntryLine | undefined {
  return revenueLine ?? expenseLine;
}

/** Per payee and revenue or expense account, its transactions. */
export const listAccountHistories = memoizeByIdentity((input: CheckInput) =>
  listPayeeHistories(input)
    .filter(history => history.length >= MIN_PATTERN_LENGTH)
    .flatMap(history => {
      const histories = groupBy(history, transaction => getProfitLine(transaction)?.accountId);
      histories.delete(undefined);
      return [...histories.values()];
    })
    .filter(history => history.length >= MIN_PATTERN_LENGTH),
);
