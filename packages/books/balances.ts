import {isProfitAndLossAccount} from './accounts/accounts';
import {ACCOUNT_ID} from './accounts/defaultChart';
import {type Books, getAccount} from './books';
import {type DateRange, getYear, getYearRange, isInRange} from './dates';
import {listPostedEntries} from './entries/entries';
import {getSignedYen} from './entries/lines';
import {OPENING_ENTRY_ID} from './entries/opening';
import type {Entry} from './records/entry';
import {getYearState} from './years';
import {sumYen} from './yen';

/** Debit-positive yen, keyed by account id. An absent account is zero. */
export type Balances = ReadonlyMap<string, number>;

function addToBalance(balances: Map<string, number>, accountId: string, signedYen: number): void {
  balances.set(accountId, (balances.get(accountId) ?? 0) + signedYen);
}

export function sumEntries(
  entries: readonly Pick<Entry, 'lines'>[],
  initialBalances?: Balances,
): Balances {
  const balances = new Map(initialBalances);
  for (const entry of entries) {
    for (const line of entry.lines) addToBalance(balances, line.accountId, getSignedYen(line));
  }
  return balances;
}

/** Folds profit and both owner accounts into owner's capital (元入金) for the next year. */
export function rollOverBalances(books: Books, closingBalances: Balances): Balances {
  const balances = new Map<string, number>();
  for (const [accountId, balanceYen] of closingBalances) {
    const {type} = getAccount(books, accountId);
    const isCarriedOver = type === 'asset' || type === 'liability';
    addToBalance(balances, isCarriedOver ? accountId : ACCOUNT_ID.ownerCapital, balanceYen);
  }
  return balances;
}

/** The opening entry in the first year; the previous year's rolled-over balances afterwards. */
export function computeOpeningBalances(books: Books, year: number): Balances {
  if (getYearState(books, year - 1) === 'notStarted') {
    // Found by id: an offline edit can leave it dated in what was the first year on that device.
    const openingEntry = books.entries.get(OPENING_ENTRY_ID);
    return sumEntries(openingEntry?.status === 'posted' ? [openingEntry] : []);
  }
  return rollOverBalances(books, computeClosingBalances(books, year - 1));
}

/** Balances on 31 December before rollover. A closed year's entries need not be loaded. */
export function computeClosingBalances(books: Books, year: number): Balances {
  const closing = books.yearClosings.get(String(year));
  if (closing?.status === 'closed') return new Map(Object.entries(closing.balances));
  return computeBalancesOn(books, getYearRange(year).to);
}

/** Posted entries in a range within one year, without the opening entry. Unordered. */
export function listMovementEntries(books: Books, range: DateRange) {
  return listPostedEntries(books, getYear(range.from)).filter(
    entry => entry.source !== 'opening' && isInRange(entry.date, range),
  );
}

/** The net change of each account over a range within one year. */
export function computeMovements(books: Books, range: DateRange): Balances {
  return sumEntries(listMovementEntries(books, range));
}

/** Balances at the end of `date`. */
export function computeBalancesOn(books: Books, date: string): Balances {
  const year = getYear(date);
  const entries = listMovementEntries(books, {from: getYearRange(year).from, to: date});
  return sumEntries(entries, computeOpeningBalances(books, year));
}

/** Revenue minus expenses, before the blue-return deduction. */
export function computeProfitYen(books: Books, balances: Balances): number {
  return sumYen(balances, ([accountId, balanceYen]) =>
    isProfitAndLossAccount(getAccount(books, accountId)) ? -balanceYen : 0,
  );
}
