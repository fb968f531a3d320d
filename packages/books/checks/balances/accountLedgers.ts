import {getNormalSide} from '../../accounts/accounts';
import {computeOpeningBalances} from '../../balances';
import {memoizeByIdentity} from '../../collections';
import {listJournalEntries} from '../../entries/entries';
import type {Account} from '../../records/account';
import type {EntryLine, PostedEntry} from '../../records/entry';
import type {CheckInput} from '../transactions';

export interface Posting {
  entry: PostedEntry;
  line: EntryLine;
  changeYen: number;
  /** After this posting. */
  balanceYen: number;
}

/** Amounts are positive on the account's normal side. */
export interface AccountLedger {
  account: Account;
  openingYen: number;
  closingYen: number;
  postings: Posting[];
}

/** The year's ledger of every asset and liability account. */
export const listAccountLedgers = memoizeByIdentity(({books, year}: CheckInput) => {
  const openingBalances = computeOpeningBalances(books, year);
  const ledgers = new Map<string, AccountLedger>();
  for (const account of books.accounts.values()) {
    if (account.type !== 'asset' && account.type !== 'liability') continue;
    const debitYen = openingBalances.get(account.id) ?? 0;
    const openingYen = account.type === 'asset' ? debitYen : -debitYen;
    ledgers.set(account.id, {account, openingYen, closingYen: openingYen, postings: []});
  }
  for (const entry of listJournalEntries(books, year)) {
    if (entry.source === 'opening') continue;
    for (const line of entry.lines) {
      const ledger = ledgers.get(line.accountId);
      if (!ledger) continue;
      const isIncrease = line.side === getNormalSide(ledger.account);
      const changeYen = isIncrease ? line.amountYen : -line.amountYen;
      ledger.closingYen += changeYen;
      ledger.postings.push({entry, line, changeYen, balanceYen: ledger.closingYen});
    }
  }
  return [...ledgers.values()];
});
