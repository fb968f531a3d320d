import {type Books, getAccount} from '../books';
import {groupBy, memoizeByIdentity} from '../collections';
import {getCounterpartyName} from '../counterparties';
import {getYearRange} from '../dates';
import {type EntryText, getEntryText} from '../duplicates/entryText';
import {isTransactionEntry, listJournalEntries, listPostedEntries} from '../entries/entries';
import {collectIncrementally, memoizeIncremental} from '../incremental';
import type {Entry, EntryLine, PostedEntry} from '../records/entry';
import type {Conflict} from '../revisions/conflicts';

/** What every check receives. Views that several checks need are cached on this object. */
export interface CheckInput {
  books: Books;
  year: number;
  today: string;
  conflicts: readonly Conflict[];
}

/** A posted entry other than the opening entry and year-end adjustments, summarized for checks. */
export interface Transaction {
  entry: PostedEntry;
  text: EntryText;
  searchText: string;
  payeeKey: string;
  amountYen: number;
  mainDebit: EntryLine;
  mainCredit: EntryLine;
  /** The largest debit to an expense account. */
  expenseLine: EntryLine | undefined;
  /** The largest credit to a revenue account. */
  revenueLine: EntryLine | undefined;
}
export type Expense = Transaction & {expenseLine: EntryLine};
export type Revenue = Transaction & {revenueLine: EntryLine};

export function hasYearEnded({year, today}: CheckInput): boolean {
  return today > getYearRange(year).to;
}

/** The date at which ages are measured: 31 December, or today while the year is running. */
export function getCutoffDate(input: CheckInput): string {
  return hasYearEnded(input) ? getYearRange(input.year).to : input.today;
}

export function getPayeeName(books: Books, entry: Entry): string {
  return getCounterpartyName(books, entry) || entry.description;
}

function pickLargerLine(current: EntryLine | undefined, line: EntryLine): EntryLine {
  return current && current.amountYen >= line.amountYen ? current : line;
}

function toTransaction(books: Books, entry: PostedEntry): Transaction | null {
  let mainDebit, mainCredit, expenseLine, revenueLine;
  let amountYen = 0;
  for (const line of entry.lines) {
    const {type} = getAccount(books, line.accountId);
    if (line.side === 'debit') {
      amountYen += line.amountYen;
      mainDebit = pickLargerLine(mainDebit, line);
      if (type === 'expense') expenseLine = pickLargerLine(expenseLine, line);
    } else {
      mainCredit = pickLargerLine(mainCredit, line);
      if (type === 'revenue') revenueLine = pickLargerLine(revenueLine, line);
    }
  }
  if (!mainDebit || !mainCredit) return null;
  const text = getEntryText(books, entry);
  return {
    entry,
    text,
    searchText: text.searchText,
    payeeKey: text.getPayeeKey(),
    amountYen,
    mainDebit,
    mainCredit,
    expenseLine,
    revenueLine,
  };
}

const transactionCache = memoizeIncremental(function* ({books, year}: CheckInput) {
  // Grouping by year and sorting are cached, and each is long enough for a step of its own.
  listPostedEntries(books, year);
  yield;
  return yield* collectIncrementally(listJournalEntries(books, year), entry =>
    isTransactionEntry(entry) ? toTransaction(books, entry) : null,
  );
});

export const prepareTransactions = transactionCache.prepare;
/** The year's transactions in journal order. */
export const listTransactions = transactionCache.get;

export function isExpense(transaction: Transaction): transaction is Expense {
  return transaction.expenseLine !== undefined;
}

export const listExpenses = memoizeByIdentity((input: CheckInput) =>
  listTransactions(input).filter(isExpense),
);

export const listRevenues = memoizeByIdentity((input: CheckInput) =>
  listTransactions(input).filter(
    (transaction): transaction is Revenue => transaction.revenueLine !== undefined,
  ),
);

/** Each payee's or customer's transactions. Those without any text belong to none. */
export const listPayeeHistories = memoizeByIdentity((input: CheckInput) => {
  const histories = groupBy(listTransactions(input), transaction => transaction.payeeKey);
  histories.delete('');
  return [...histories.values()];
});
