import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {type BalancePair, computeBalanceSheet} from '@aotoji/books/reports/balanceSheet';
import {
  type FormBalanceRow,
  listFormBalanceRows,
} from '@aotoji/books/reports/blueReturn/balanceRows';
import type {Row, Section} from '../../report';
import type {ReportContext} from '../../reportContext';
import {createAmountRow, createTotalRow, linkToProfit} from '../accountRows';

/** The form strikes out their opening column. */
const CLOSING_ONLY_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.ownerDrawings,
  ACCOUNT_ID.ownerContributions,
];

function createBalanceRow(
  context: ReportContext,
  {name, accountIds, openingYen, closingYen}: FormBalanceRow,
): Row {
  const {t, getAccountName} = context;
  const label =
    'group' in name
      ? t(`reports.blueReturn.balanceGroups.${name.group}`)
      : getAccountName(name.accountId);
  if (accountIds.length === 0) return {cells: [label, null, null]};
  const isClosingOnly =
    openingYen === 0 && accountIds.some(id => CLOSING_ONLY_ACCOUNT_IDS.includes(id));
  return createAmountRow(
    context,
    [label, isClosingOnly ? null : openingYen, closingYen],
    accountIds,
  );
}

export function listBalanceSections(context: ReportContext): Section[] {
  const {books, range, t, createColumns} = context;
  const sheet = computeBalanceSheet(books, range);
  const {debitRows, creditRows} = listFormBalanceRows(sheet);
  const columns = createColumns({
    account: 'title',
    openingBalance: 'detail',
    closingBalance: 'detail',
  });
  const toRow = (row: FormBalanceRow) => createBalanceRow(context, row);
  const toTotalRow = ({openingYen, closingYen}: BalancePair, rows: FormBalanceRow[]) =>
    createTotalRow(
      context,
      [t('reports.total'), openingYen, closingYen],
      rows.flatMap(row => row.accountIds),
    );
  const profitRow = {
    cells: [t('reports.blueReturn.items.profit'), null, sheet.profit.closingYen],
    link: linkToProfit(context),
  };
  return [
    {
      title: t('reports.balanceSheet.debitSide'),
      columns,
      rows: [...debitRows.map(toRow), toTotalRow(sheet.debitTotal, debitRows)],
    },
    {
      title: t('reports.balanceSheet.creditSide'),
      columns,
      rows: [...creditRows.map(toRow), profitRow, toTotalRow(sheet.creditTotal, creditRows)],
    },
  ];
}
