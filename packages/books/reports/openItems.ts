import {computeOpeningBalances} from '../balances';
import {type Books, getAccount} from '../books';
import {getYearRange} from '../dates';
import {getSignedYen} from '../entries/lines';
import {ReceivableLedger} from '../receivableLedger';
import type {Account} from '../records/account';
import type {PostedEntry} from '../records/entry';
import {listClosedYears, listYears} from '../years';
import {sumYen} from '../yen';
import {getBalanceYen, toNormalSideYen} from './accountAmounts';
import {listOrderedEntries} from './period';

/** By how much the entry raises the account's balance. */
export function getBalanceChangeYen({lines}: PostedEntry, account: Account): number {
  return toNormalSideYen(
    account,
    sumYen(lines, line => (line.accountId === account.id ? getSignedYen(line) : 0)),
  );
}

/**
 * Matches payments to invoices in 売掛金 or 買掛金. It starts at the latest closed year up to `year`,
 * whose entries are loaded, and continues past `year`, since January pays for December.
 */
export function replayOpenItems(books: Books, accountId: string, year: number) {
  const account = getAccount(books, accountId);
  const years = listYears(books);
  const firstYear =
    listClosedYears(books)
      .filter(closedYear => closedYear <= year)
      .pop() ?? Math.min(...years);
  const openingYen = getBalanceYen(computeOpeningBalances(books, firstYear), account);
  const entries = years
    .filter(replayedYear => replayedYear >= firstYear)
    .flatMap(replayedYear =>
      listOrderedEntries(books, getYearRange(replayedYear)).filter(entry =>
        entry.lines.some(line => line.accountId === accountId),
      ),
    );
  const ledger = new ReceivableLedger(firstYear, openingYen);
  for (const entry of entries) ledger.postEntry(entry, getBalanceChangeYen(entry, account));
  return {openingYen, entries, ledger};
}
