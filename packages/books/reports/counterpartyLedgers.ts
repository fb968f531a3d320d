import {ACCOUNT_ID} from '../accounts/defaultChart';
import {type Books, getAccount} from '../books';
import {groupBy} from '../collections';
import {type DateRange, getYear} from '../dates';
import {getSignedYen} from '../entries/lines';
import type {PostedEntry} from '../records/entry';
import {getBalanceChangeYen, replayOpenItems} from './openItems';
import {listOrderedEntries} from './period';

export interface OpenBalances {
  /** 売掛金. */
  receivableYen: number;
  /** 買掛金. */
  payableYen: number;
}

export interface Turnover {
  revenueYen: number;
  costYen: number;
}

/** The balances are those after the entry. */
export interface CounterpartyPosting extends Turnover, OpenBalances {
  entry: PostedEntry;
}

/** The balances are those at the end of the range. */
export interface CounterpartyLedger extends Turnover, OpenBalances {
  /** Null collects the entries without one, so that the ledgers add up to the whole books. */
  counterpartyId: string | null;
  opening: OpenBalances;
  entries: PostedEntry[];
}

/** An opening balance names nobody, so each part of it goes to whoever later settled that part. */
function computeOpenBalancesBefore(
  books: Books,
  accountId: string,
  date: string,
): Map<string | null, number> {
  const account = getAccount(books, accountId);
  const {openingYen, entries, ledger} = replayOpenItems(books, accountId, getYear(date));
  const balances = new Map<string | null, number>([[null, openingYen]]);
  const addToBalance = (counterpartyId: string | null, amountYen: number) =>
    balances.set(counterpartyId, (balances.get(counterpartyId) ?? 0) + amountYen);
  for (const {payment, invoice, amountYen} of ledger.listSettlements()) {
    if (invoice !== null) continue;
    addToBalance(null, -amountYen);
    addToBalance(payment.counterpartyId, amountYen);
  }
  for (const entry of entries) {
    if (entry.date < date) addToBalance(entry.counterpartyId, getBalanceChangeYen(entry, account));
  }
  return balances;
}

/** The turnover of `entries`, and the balances after them. */
function applyEntries(
  books: Books,
  entries: readonly PostedEntry[],
  {receivableYen, payableYen}: OpenBalances,
): Turnover & OpenBalances {
  const totals = {revenueYen: 0, costYen: 0, receivableYen, payableYen};
  for (const entry of entries) {
    for (const line of entry.lines) {
      const {id, type} = getAccount(books, line.accountId);
      if (type === 'revenue') totals.revenueYen -= getSignedYen(line);
      else if (type === 'expense') totals.costYen += getSignedYen(line);
      else if (id === ACCOUNT_ID.accountsReceivable) totals.receivableYen += getSignedYen(line);
      else if (id === ACCOUNT_ID.accountsPayable) totals.payableYen -= getSignedYen(line);
    }
  }
  return totals;
}

export function listCounterpartyPostings(
  books: Books,
  {opening, entries}: CounterpartyLedger,
): CounterpartyPosting[] {
  let balances = opening;
  return entries.map(entry => {
    const posting = {entry, ...applyEntries(books, [entry], balances)};
    balances = posting;
    return posting;
  });
}

/** Largest turnover first, and the ledger without a counterparty last. */
export function listCounterpartyLedgers(books: Books, range: DateRange): CounterpartyLedger[] {
  const receivables = computeOpenBalancesBefore(books, ACCOUNT_ID.accountsReceivable, range.from);
  const payables = computeOpenBalancesBefore(books, ACCOUNT_ID.accountsPayable, range.from);
  const entriesById = groupBy(listOrderedEntries(books, range), entry => entry.counterpartyId);
  return [...new Set([...entriesById.keys(), ...receivables.keys(), ...payables.keys()])]
    .map(counterpartyId => {
      const opening = {
        receivableYen: receivables.get(counterpartyId) ?? 0,
        payableYen: payables.get(counterpartyId) ?? 0,
      };
      const entries = entriesById.get(counterpartyId) ?? [];
      return {counterpartyId, opening, entries, ...applyEntries(books, entries, opening)};
    })
    .filter(
      ledger => ledger.entries.length > 0 || ledger.receivableYen !== 0 || ledger.payableYen !== 0,
    )
    .sort(
      (left, right) =>
        Number(left.counterpartyId === null) - Number(right.counterpartyId === null) ||
        right.revenueYen + right.costYen - (left.revenueYen + left.costYen),
    );
}
