import {ACCOUNT_ID} from '../accounts/defaultChart';
import {type Books, getAccount} from '../books';
import {groupBy} from '../collections';
import {type DateRange, getYear} from '../dates';
import {getSignedYen} from '../entries/lines';
import type {AccountType} from '../records/account';
import type {PostedEntry} from '../records/entry';
import {sumYen} from '../yen';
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
  postings: CounterpartyPosting[];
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

function sumAccountTypeYen(books: Books, {lines}: PostedEntry, type: AccountType): number {
  return sumYen(lines, line =>
    getAccount(books, line.accountId).type === type ? getSignedYen(line) : 0,
  );
}

export function getRevenueYen(books: Books, entry: PostedEntry): number {
  return 0 - sumAccountTypeYen(books, entry, 'revenue');
}

function buildLedger(
  books: Books,
  counterpartyId: string | null,
  opening: OpenBalances,
  entries: readonly PostedEntry[],
): CounterpartyLedger {
  const receivableAccount = getAccount(books, ACCOUNT_ID.accountsReceivable);
  const payableAccount = getAccount(books, ACCOUNT_ID.accountsPayable);
  let {receivableYen, payableYen} = opening;
  const postings = entries.map(entry => {
    receivableYen += getBalanceChangeYen(entry, receivableAccount);
    payableYen += getBalanceChangeYen(entry, payableAccount);
    const revenueYen = getRevenueYen(books, entry);
    return {
      entry,
      revenueYen,
      costYen: sumAccountTypeYen(books, entry, 'expense'),
      receivableYen,
      payableYen,
    };
  });
  return {
    counterpartyId,
    opening,
    postings,
    revenueYen: sumYen(postings, posting => posting.revenueYen),
    costYen: sumYen(postings, posting => posting.costYen),
    receivableYen,
    payableYen,
  };
}

/** Largest turnover first, and the ledger without a counterparty last. */
export function listCounterpartyLedgers(books: Books, range: DateRange): CounterpartyLedger[] {
  const receivables = computeOpenBalancesBefore(books, ACCOUNT_ID.accountsReceivable, range.from);
  const payables = computeOpenBalancesBefore(books, ACCOUNT_ID.accountsPayable, range.from);
  const entriesById = groupBy(listOrderedEntries(books, range), entry => entry.counterpartyId);
  return [...new Set([...entriesById.keys(), ...receivables.keys(), ...payables.keys()])]
    .map(id =>
      buildLedger(
        books,
        id,
        {receivableYen: receivables.get(id) ?? 0, payableYen: payables.get(id) ?? 0},
        entriesById.get(id) ?? [],
      ),
    )
    .filter(
      ledger => ledger.postings.length > 0 || ledger.receivableYen !== 0 || ledger.payableYen !== 0,
    )
    .sort(
      (left, right) =>
        Number(left.counterpartyId === null) - Number(right.counterpartyId === null) ||
        right.revenueYen + right.costYen - (left.revenueYen + left.costYen),
    );
}
