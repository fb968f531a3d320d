import {getNormalSide, isProfitAndLossAccount, listAccounts} from '../accounts/accounts';
import {computeBalancesOn, computeProfitYen} from '../balances';
import type {Books} from '../books';
import type {DateRange} from '../dates';
import type {Account} from '../records/account';
import {sumYen} from '../yen';
import {getBalanceYen} from './accountAmounts';
import {computeBalancesBefore} from './period';

/** At the start and at the end of a range. */
export interface BalancePair {
  openingYen: number;
  closingYen: number;
}

export interface BalanceSheetRow extends BalancePair {
  account: Account;
}

export interface BalanceSheet {
  /** Assets, then owner's drawings, which a sole proprietor's balance sheet prints among them. */
  debitRows: BalanceSheetRow[];
  debitTotal: BalancePair;
  /** Liabilities and the other equity accounts. */
  creditRows: BalanceSheetRow[];
  /** Since 1 January, before the blue-return deduction. */
  profit: BalancePair;
  /** `creditRows` plus `profit`. */
  creditTotal: BalancePair;
  assets: BalancePair;
  liabilities: BalancePair;
}

export function sumBalancePairs(pairs: readonly BalancePair[]): BalancePair {
  return {
    openingYen: sumYen(pairs, pair => pair.openingYen),
    closingYen: sumYen(pairs, pair => pair.closingYen),
  };
}

export function computeBalanceSheet(books: Books, range: DateRange): BalanceSheet {
  const openingBalances = computeBalancesBefore(books, range.from);
  const closingBalances = computeBalancesOn(books, range.to);
  const rows = listAccounts(books)
    .filter(account => !isProfitAndLossAccount(account))
    .map(account => ({
      account,
      openingYen: getBalanceYen(openingBalances, account),
      closingYen: getBalanceYen(closingBalances, account),
    }))
    .filter(({openingYen, closingYen}) => openingYen !== 0 || closingYen !== 0);
  const debitRows = rows.filter(({account}) => getNormalSide(account) === 'debit');
  const creditRows = rows.filter(({account}) => getNormalSide(account) === 'credit');
  const profit = {
    openingYen: computeProfitYen(books, openingBalances),
    closingYen: computeProfitYen(books, closingBalances),
  };
  return {
    debitRows,
    debitTotal: sumBalancePairs(debitRows),
    creditRows,
    profit,
    creditTotal: sumBalancePairs([...creditRows, profit]),
    assets: sumBalancePairs(rows.filter(({account}) => account.type === 'asset')),
    liabilities: sumBalancePairs(rows.filter(({account}) => account.type === 'liability')),
  };
}
