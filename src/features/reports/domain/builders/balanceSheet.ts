import {listAccountIds} from '@aotoji/books/reports/accountAmounts';
import {
  type BalancePair,
  type BalanceSheetRow,
  computeBalanceSheet,
} from '@aotoji/books/reports/balanceSheet';
import type {Report, Row} from '../report';
import type {ReportContext} from '../reportContext';
import {
  createAccountBreakdown,
  createAccountRow,
  createTotalRow,
  linkToAccountTypes,
} from './accountRows';

export function buildBalanceSheet(context: ReportContext): Report {
  const {books, range, request, t, createColumns} = context;
  const sheet = computeBalanceSheet(books, range);
  const {debitRows, creditRows, profit, assets, liabilities} = sheet;
  const headline = {
    label: t('reports.balanceSheet.netAssets'),
    amountYen: assets.closingYen - liabilities.closingYen,
    link: linkToAccountTypes(context, 'asset', 'liability'),
    tiles: [
      {
        id: 'assets',
        label: t('accounts.types.asset'),
        amountYen: assets.closingYen,
        link: linkToAccountTypes(context, 'asset'),
      },
      {
        id: 'liabilities',
        label: t('accounts.types.liability'),
        amountYen: liabilities.closingYen,
        link: linkToAccountTypes(context, 'liability'),
      },
    ],
  };
  if (debitRows.length + creditRows.length === 0) return {headline, pages: []};

  const columns = createColumns({
    account: 'title',
    openingBalance: 'belowAmount',
    closingBalance: 'amount',
  });
  const toRow = ({account, openingYen, closingYen}: BalanceSheetRow) =>
    createAccountRow(context, account.id, [openingYen, closingYen]);
  const toTotalRow = ({openingYen, closingYen}: BalancePair, rows: BalanceSheetRow[]) =>
    createTotalRow(context, [t('reports.total'), openingYen, closingYen], listAccountIds(rows));
  const profitRow: Row = {
    cells: [t('reports.profitBeforeDeduction'), profit.openingYen, profit.closingYen],
    link: {kind: 'report', request: {reportId: 'monthlyTrend', month: request.month}},
  };
  const debitSection = {
    title: t('reports.balanceSheet.debitSide'),
    columns,
    rows: [...debitRows.map(toRow), toTotalRow(sheet.debitTotal, debitRows)],
    notes: [t('reports.balanceSheet.drawingsNote')],
  };
  const creditSection = {
    title: t('reports.balanceSheet.creditSide'),
    columns,
    rows: [...creditRows.map(toRow), profitRow, toTotalRow(sheet.creditTotal, creditRows)],
  };
  return {
    headline,
    breakdown: createAccountBreakdown(
      context,
      t('reports.balanceSheet.breakdown'),
      debitRows
        .filter(({account}) => account.type === 'asset')
        .map(({account, closingYen}) => ({account, amountYen: closingYen})),
    ),
    pages: [{buildSections: () => [debitSection, creditSection]}],
  };
}
