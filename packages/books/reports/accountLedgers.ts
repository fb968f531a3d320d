import {listAccounts} from '../accounts/accounts';
import {computeOpeningBalances, listMovementEntries, sumEntries} from '../balances';
import type {Books} from '../books';
import {type DateRange, getYearRange} from '../dates';
import {getSignedYen} from '../entries/lines';
import type {Account} from '../records/account';
import type {EntryLine, PostedEntry} from '../records/entry';
import {listAccountAmounts, sumAmounts, toNormalSideYen} from './accountAmounts';
import {listOrderedEntries, splitEntriesByMonth} from './period';
import type {TrialBalanceRow} from './trialBalance';

/** One line of an entry. An entry that uses an account twice gives two postings. */
export interface Posting {
  entry: PostedEntry;
  line: EntryLine;
  /** Positive on the account's normal side, as is `balanceYen`. */
  changeYen: number;
  /** After this posting. */
  balanceYen: number;
}

export interface AccountLedger extends TrialBalanceRow {
  postings: Posting[];
}

/** Adds each account's postings in the range. */
export function listAccountLedgers<Row extends Pick<TrialBalanceRow, 'account' | 'openingYen'>>(
  books: Books,
  range: DateRange,
  accountRows: readonly Row[],
): (Row & {postings: Posting[]})[] {
  const ledgers = accountRows.map(row => ({...row, postings: [] as Posting[]}));
  const ledgersByAccountId = new Map(ledgers.map(ledger => [ledger.account.id, ledger]));
  for (const entry of listOrderedEntries(books, range)) {
    for (const line of entry.lines) {
      const ledger = ledgersByAccountId.get(line.accountId);
      if (!ledger) continue;
      const previousYen = ledger.postings.at(-1)?.balanceYen ?? ledger.openingYen;
      const changeYen = toNormalSideYen(ledger.account, getSignedYen(line));
      ledger.postings.push({entry, line, changeYen, balanceYen: previousYen + changeYen});
    }
  }
  return ledgers;
}

/** The selected accounts' combined balance at the end of each month, January first. */
export function listMonthEndBalances(
  books: Books,
  year: number,
  isSelected: (account: Account) => boolean,
): number[] {
  const accounts = listAccounts(books).filter(isSelected);
  let balances = computeOpeningBalances(books, year);
  return splitEntriesByMonth(listMovementEntries(books, getYearRange(year))).map(entries => {
    balances = sumEntries(entries, balances);
    return sumAmounts(listAccountAmounts(accounts, balances));
  });
}
