import {listAccounts} from '../accounts/accounts';
import {listMovementEntries} from '../balances';
import type {Books} from '../books';
import type {DateRange} from '../dates';
import {compareEntries, listPostedEntries} from '../entries/entries';
import {computeImbalanceYen} from '../entries/lines';
import type {Account} from '../records/account';
import type {PostedEntry} from '../records/entry';
import {listYears} from '../years';
import {sumYen} from '../yen';
import {getBalanceYen, toNormalSideYen} from './accountAmounts';
import {computeBalancesBefore} from './period';

interface SideTotals {
  debitYen: number;
  creditYen: number;
}

/** The two balances are positive on the account's normal side. */
export interface TrialBalanceRow extends SideTotals {
  account: Account;
  openingYen: number;
  closingYen: number;
}

export interface TrialBalance extends SideTotals {
  rows: TrialBalanceRow[];
  /** Posted entries up to the end of the range whose debits and credits differ. */
  unbalancedEntries: PostedEntry[];
}

function sumSidesByAccount(entries: readonly PostedEntry[]): Map<string, SideTotals> {
  const totalsByAccountId = new Map<string, SideTotals>();
  for (const entry of entries) {
    for (const {accountId, side, amountYen} of entry.lines) {
      let totals = totalsByAccountId.get(accountId);
      if (!totals) {
        totals = {debitYen: 0, creditYen: 0};
        totalsByAccountId.set(accountId, totals);
      }
      if (side === 'debit') totals.debitYen += amountYen;
      else totals.creditYen += amountYen;
    }
  }
  return totalsByAccountId;
}

/** One row for each account that has an opening balance or a line in the range, in code order. */
export function listTrialBalanceRows(books: Books, range: DateRange): TrialBalanceRow[] {
  const openingBalances = computeBalancesBefore(books, range.from);
  const totalsByAccountId = sumSidesByAccount(listMovementEntries(books, range));
  return listAccounts(books)
    .map(account => {
      const {debitYen = 0, creditYen = 0} = totalsByAccountId.get(account.id) ?? {};
      const openingYen = getBalanceYen(openingBalances, account);
      const closingYen = openingYen + toNormalSideYen(account, debitYen - creditYen);
      return {account, openingYen, debitYen, creditYen, closingYen};
    })
    .filter(row => row.openingYen !== 0 || totalsByAccountId.has(row.account.id));
}

export function computeTrialBalance(books: Books, range: DateRange): TrialBalance {
  const rows = listTrialBalanceRows(books, range);
  return {
    rows,
    debitYen: sumYen(rows, row => row.debitYen),
    creditYen: sumYen(rows, row => row.creditYen),
    // Each entry is tested, since two errors can cancel out in the totals.
    unbalancedEntries: listYears(books)
      .flatMap(year =>
        listPostedEntries(books, year).filter(
          entry => computeImbalanceYen(entry.lines) !== 0 && entry.date <= range.to,
        ),
      )
      .sort(compareEntries),
  };
}
