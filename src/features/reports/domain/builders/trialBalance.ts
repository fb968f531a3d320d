import {computeImbalanceYen, getEntryAmountYen} from '@aotoji/books/entries/lines';
import type {PostedEntry} from '@aotoji/books/records/entry';
import {listAccountIds} from '@aotoji/books/reports/accountAmounts';
import {computeTrialBalance, type TrialBalance} from '@aotoji/books/reports/trialBalance';
import type {Report, Row, Section} from '../report';
import {linkToEntries, type ReportContext} from '../reportContext';
import {createAccountRow, createTotalRow} from './accountRows';
import {ENTRY_COLUMN_SLOTS, listEntryCells} from './entryCells';

function buildUnbalancedSection(
  {books, t, createColumns}: ReportContext,
  entries: PostedEntry[],
): Section {
  return {
    title: t('reports.trialBalance.unbalancedEntries'),
    columns: createColumns({
      ...ENTRY_COLUMN_SLOTS,
      debit: 'detail',
      credit: 'detail',
      difference: 'amount',
    }),
    rows: entries.map((entry): Row => {
      const debitYen = getEntryAmountYen(entry);
      const imbalanceYen = computeImbalanceYen(entry.lines);
      return {
        cells: listEntryCells(books, entry, [
          debitYen,
          debitYen - imbalanceYen,
          Math.abs(imbalanceYen),
        ]),
        link: {kind: 'entry', entryId: entry.id},
      };
    }),
  };
}

function buildAccountSection(
  context: ReportContext,
  {rows, debitYen, creditYen}: TrialBalance,
): Section {
  const {t, createColumns} = context;
  return {
    title: t('reports.ledger.index'),
    columns: createColumns({
      account: 'title',
      openingBalance: 'detail',
      debit: 'detail',
      credit: 'detail',
      closingBalance: 'amount',
    }),
    rows: [
      ...rows.map(row =>
        createAccountRow(context, row.account.id, [
          row.openingYen,
          row.debitYen,
          row.creditYen,
          row.closingYen,
        ]),
      ),
      createTotalRow(
        context,
        [t('reports.total'), null, debitYen, creditYen, null],
        listAccountIds(rows),
      ),
    ],
  };
}

export function buildTrialBalance(context: ReportContext): Report {
  const {books, range, t} = context;
  const trialBalance = computeTrialBalance(books, range);
  const {rows, debitYen, creditYen, unbalancedEntries} = trialBalance;
  if (rows.length === 0) return {pages: []};

  const accountSection = buildAccountSection(context, trialBalance);
  const link = context.linkToLedgers(listAccountIds(rows));
  const headline = {
    label: t('reports.trialBalance.headline'),
    amountYen: Math.abs(debitYen - creditYen),
    link: linkToEntries(unbalancedEntries.map(({id}) => id)),
    tiles: [
      {id: 'debit', label: t('reports.columns.debit'), amountYen: debitYen, link},
      {id: 'credit', label: t('reports.columns.credit'), amountYen: creditYen, link},
    ],
  };
  if (unbalancedEntries.length === 0) {
    return {
      notices: [{tone: 'success', message: t('reports.trialBalance.balanced')}],
      headline,
      pages: [{buildSections: () => [accountSection]}],
    };
  }
  return {
    notices: [
      {
        tone: 'danger',
        message: t('reports.trialBalance.unbalanced', {count: unbalancedEntries.length}),
      },
    ],
    headline,
    pages: [
      {buildSections: () => [buildUnbalancedSection(context, unbalancedEntries), accountSection]},
    ],
  };
}
