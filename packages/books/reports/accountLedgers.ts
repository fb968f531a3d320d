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
  /** After this posting, on the account's normal side. */
  balanceYen: number;
}

export interface AccountLedger extends TrialBalanceRow {
  postings: Posting[];
}

/** Adds the postings behind each row of the range's trial balance. */
export function listAccountLedgers(
  books: Books,
  range: DateRange,
  accountRows: readonly TrialBalanceRow[],
): AccountLedger[] {
  const ledgers = accountRows.map((row): AccountLedger => ({...row, postings: []}));
  const ledgersByAccountId = new Map(ledgers.map(ledger => [ledger.account.id, ledger]));
  for (const entry of listOrderedEntries(books, range)) {
    for (const line of entry.lines) {
      const ledger = ledgersByAccountId.get(line.accountId);
      if (!ledger) continue;
      const previousYen = ledger.postings.at(-1)?.balanceYen ?? ledger.openingYen;
      const balanceYen = previousYen + toNormalSideYen(ledger.account, getSignedYen(line));
      ledger.postings.push({entry, line, balanceYen});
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
