import {getNormalSide} from '../accounts/accounts';
import type {Balances} from '../balances';
import type {Account} from '../records/account';
import {sumYen} from '../yen';

export interface AccountAmount {
  account: Account;
  /** Positive on the account's normal side. */
  amountYen: number;
}

/** Converts a debit-positive amount, so that sales and debts read as positive figures. */
export function toNormalSideYen(account: Account, debitPositiveYen: number): number {
  // Subtraction, because negating zero gives -0.
  return getNormalSide(account) === 'debit' ? debitPositiveYen : 0 - debitPositiveYen;
}

export function getBalanceYen(balances: Balances, account: Account): number {
  return toNormalSideYen(account, balances.get(account.id) ?? 0);
}

/** Omits the accounts whose balance is zero. */
export function listAccountAmounts(
  accounts: readonly Account[],
  balances: Balances,
): AccountAmount[] {
  return accounts
    .map(account => ({account, amountYen: getBalanceYen(balances, account)}))
    .filter(({amountYen}) => amountYen !== 0);
}

export function sumAmounts(items: Iterable<{amountYen: number}>): number {
  return sumYen(items, item => item.amountYen);
}

export function sortLargestFirst<Item extends {amountYen: number}>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => right.amountYen - left.amountYen);
}

export function listAccountIds(items: readonly {account: Account}[]): string[] {
  return items.map(({account}) => account.id);
}
