import {getJapanDate, isInRange} from '@aotoji/books/dates';
import {listPostedEntries} from '@aotoji/books/entries/entries';
import {computeImbalanceYen, getEntryAmountYen} from '@aotoji/books/entries/lines';
import type {PostedEntry} from '@aotoji/books/records/entry';
import {listOrderedEntries} from '@aotoji/books/reports/period';
import {formatNumber, sumYen} from '@aotoji/books/yen';
import type {Report, Row} from '../report';
import {linkToEntries, type ReportContext} from '../reportContext';
import {
  createTaxCategoryFormatter,
  ENTRY_COLUMN_SLOTS,
  listEntryCells,
  listLabelCells,
} from './entryCells';

const TIMESTAMP_HOUR_LENGTH = 'YYYY-MM-DDTHH'.length;

/** getJapanDate, cached by hour: calling dayjs for every entry would dominate a large journal. */
function createInputDateFormatter(): (entry: PostedEntry) => string {
  const datesByHour = new Map<string, string>();
  return ({createdAt}) => {
    const hour = createdAt.slice(0, TIMESTAMP_HOUR_LENGTH);
    const date = datesByHour.get(hour) ?? getJapanDate(createdAt);
    datesByHour.set(hour, date);
    return date;
  };
}

/** Each row pairs one debit with one credit, as a Japanese journal does. */
function listEntryRows(context: ReportContext, entries: readonly PostedEntry[]): Row[] {
  const {books, getAccountName} = context;
  const formatTaxCategory = createTaxCategoryFormatter(context);
  const formatInputDate = createInputDateFormatter();
  const rows: Row[] = [];
  for (const entry of entries) {
    const debits = entry.lines.filter(line => line.side === 'debit');
    const credits = entry.lines.filter(line => line.side === 'credit');
    for (let index = 0; index < Math.max(debits.length, credits.length); index++) {
      const debit = debits[index];
      const credit = credits[index];
      rows.push({
        cells: listEntryCells(books, entry, [
          debit ? getAccountName(debit.accountId) : null,
          debit ? debit.amountYen : null,
          debit ? formatTaxCategory(debit) : null,
          credit ? getAccountName(credit.accountId) : null,
          credit ? credit.amountYen : null,
          credit ? formatTaxCategory(credit) : null,
          formatInputDate(entry),
        ]),
        link: {kind: 'entry', entryId: entry.id},
        isContinuation: index > 0,
      });
    }
  }
  return rows;
}

export function buildJournal(context: ReportContext): Report {
  const {books, year, range, t, createColumns} = context;
  const openingEntries = listPostedEntries(books, year).filter(
    entry => entry.source === 'opening' && isInRange(entry.date, range),
  );
  const entries = [...openingEntries, ...listOrderedEntries(books, range)];
  if (entries.length === 0) return {pages: []};

  const debitYen = sumYen(entries, getEntryAmountYen);
  const creditYen = debitYen - sumYen(entries, entry => computeImbalanceYen(entry.lines));
  const columns = createColumns({
    ...ENTRY_COLUMN_SLOTS,
    debitAccount: 'debit',
    debitAmount: 'debit',
    debitTaxCategory: 'exportOnly',
    creditAccount: 'credit',
    creditAmount: 'credit',
    creditTaxCategory: 'exportOnly',
    inputDate: 'exportOnly',
  });
  const link = linkToEntries(entries.map(({id}) => id));
  const totalRow = {
    cells: listLabelCells(columns, t('reports.total'), [
      debitYen,
      null,
      null,
      creditYen,
      null,
      null,
    ]),
    link,
    isTotal: true,
  };
  const section = {
    title: t('reports.journal.entries'),
    columns,
    rows: [...listEntryRows(context, entries), totalRow],
  };
  return {
    headline: {
      label: t('reports.journal.headline', {entryCount: formatNumber(entries.length)}),
      amountYen: debitYen,
      link,
      tiles: [],
    },
    pages: [{buildSections: () => [section]}],
    isLandscape: true,
  };
}
