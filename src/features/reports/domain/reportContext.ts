import type {reports} from '@/i18n/ja/reports';
import {formatAccountName} from '@aotoji/books/accounts/accounts';
import {type Books, getAccount} from '@aotoji/books/books';
import {getCounterpartyName} from '@aotoji/books/counterparties';
import {type DateRange, formatDate, getMonthRange} from '@aotoji/books/dates';
import type {Language} from '@aotoji/books/language';
import type {EntryLine, PostedEntry} from '@aotoji/books/records/entry';
import {getPeriodRange, getYearToDateRange} from '@aotoji/books/reports/period';
import type {TFunction} from 'i18next';
import type {Column, ColumnSlot, ReportId, ReportLink, ReportRequest} from './report';

/** These lay out a whole year, so a month means 1 January to the end of that month. */
const YEAR_TO_DATE_REPORT_IDS: readonly ReportId[] = ['monthlyTrend', 'blueReturn'];

type ColumnKey = keyof typeof reports.columns;

export interface ReportInput {
  books: Books;
  year: number;
  request: ReportRequest;
  language: Language;
  t: TFunction;
}

export interface ReportContext extends ReportInput {
  range: DateRange;
  /** The keys name the headings, in column order. */
  createColumns: (slots: {[Key in ColumnKey]?: ColumnSlot}) => Column[];
  getAccountName: (accountId: string) => string;
  getCounterpartyLabel: (counterpartyId: string | null) => string;
  getMonthName: (month: number) => string;
  /** Opens the ledgers of these accounts for `month`, by default the report's period. */
  linkToLedgers: (accountIds: string[], month?: number | null) => ReportLink;
}

export function isYearToDateReport(reportId: ReportId): boolean {
  return YEAR_TO_DATE_REPORT_IDS.includes(reportId);
}

export function createReportContext(input: ReportInput): ReportContext {
  const {books, year, request, language, t} = input;
  const period = {year, month: request.month ?? null};
  const isYearToDate = isYearToDateReport(request.reportId);
  // A month's ledger ends at the year-to-date balance, so it also explains a year-to-date figure.
  const ledgerMonth = isYearToDate && period.month === 12 ? null : period.month;
  return {
    ...input,
    range: isYearToDate ? getYearToDateRange(period) : getPeriodRange(period),
    createColumns: slots =>
      Object.entries(slots).map(([key, slot]) => ({
        label: t(`reports.columns.${key as ColumnKey}`),
        slot,
      })),
    getAccountName: accountId => formatAccountName(getAccount(books, accountId), language),
    getCounterpartyLabel: counterpartyId =>
      getCounterpartyName(books, {counterpartyId}) || t('reports.noCounterparty'),
    getMonthName: month => formatDate(getMonthRange(year, month).from, t('reports.monthFormat')),
    linkToLedgers: (accountIds, month = ledgerMonth) => ({
      kind: 'report',
      request: {reportId: 'generalLedger', month, accountIds},
    }),
  };
}

export function linkToEntries(entryIds: string[]): ReportLink | undefined {
  return entryIds.length > 0 ? {kind: 'entries', entryIds} : undefined;
}

/** Opens those of `entries` that have a matching line. */
export function linkToEntriesWithLine(
  entries: readonly PostedEntry[],
  isMatch: (line: EntryLine) => boolean,
): ReportLink | undefined {
  return linkToEntries(entries.filter(entry => entry.lines.some(isMatch)).map(({id}) => id));
}
