import type {Books} from '@aotoji/books/books';
import {getCounterpartyName} from '@aotoji/books/counterparties';
import type {EntryLine, PostedEntry, Side} from '@aotoji/books/records/entry';
import {TAX_CATEGORIES} from '@aotoji/books/records/fields';
import type {Cell, Column} from '../report';
import type {ReportContext} from '../reportContext';

/** Every book starts with these columns, so that an entry can be traced from one to another. */
export const ENTRY_COLUMN_SLOTS = {
  date: 'date',
  entryNumber: 'entryNumber',
  description: 'title',
  counterparty: 'subtitle',
} as const;

/** An entry has no number until it has reached the server. */
export function listEntryCells(books: Books, entry: PostedEntry, trailingCells: Cell[]): Cell[] {
  return [
    entry.date,
    entry.entryNumber?.toString() ?? null,
    entry.description,
    getCounterpartyName(books, entry),
    ...trailingCells,
  ];
}

/** A row without an entry, such as a total: `label` as its description, and `lastCells` at its end. */
export function listLabelCells(
  columns: readonly Column[],
  label: string,
  lastCells: Cell[],
): Cell[] {
  const leadingColumns = columns.slice(0, -lastCells.length);
  return [...leadingColumns.map(({slot}) => (slot === 'title' ? label : null)), ...lastCells];
}

/** Translates each category once, since a ledger has tens of thousands of lines. */
export function createTaxCategoryFormatter({t}: ReportContext): (line: EntryLine) => Cell {
  const labels = new Map(
    TAX_CATEGORIES.map(category => [category, t(`accounts.taxCategories.${category}`)]),
  );
  return ({taxCategory}) => (taxCategory === 'outside' ? null : (labels.get(taxCategory) ?? null));
}

/** Names the account on one side of an entry, or says that there are several (諸口). */
export function createSideFormatter({
  t,
  getAccountName,
}: ReportContext): (entry: PostedEntry, side: Side) => string {
  const severalAccountsLabel = t('reports.ledger.severalAccounts');
  return ({lines}, side) => {
    const accountId = lines.find(line => line.side === side)?.accountId;
    const hasOthers = lines.some(line => line.side === side && line.accountId !== accountId);
    return accountId === undefined || hasOthers ? severalAccountsLabel : getAccountName(accountId);
  };
}
