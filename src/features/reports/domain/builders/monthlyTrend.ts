import {listAccounts} from '@aotoji/books/accounts/accounts';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {getMonth} from '@aotoji/books/dates';
import {listAccountIds} from '@aotoji/books/reports/accountAmounts';
import {
  computeMonthlyProfitAndLoss,
  computeProfitAndLoss,
  type ProfitAndLoss,
} from '@aotoji/books/reports/profitAndLoss';
import type {Report, ReportLink, Row, Section} from '../report';
import type {ReportContext} from '../reportContext';
import {createAccountRow, createTotalRow, linkToProfit} from './accountRows';
import {createProfitHeadline} from './profitAndLoss';

function linkToMonth(month: number): ReportLink {
  return {kind: 'report', request: {reportId: 'profitAndLoss', month}};
}

function buildMonthSection(
  context: ReportContext,
  months: ProfitAndLoss[],
  total: ProfitAndLoss,
): Section {
  const {t, createColumns, getMonthName} = context;
  const listAmounts = ({revenueYen, totalCostYen, profitYen}: ProfitAndLoss) => [
    revenueYen,
    totalCostYen,
    profitYen,
  ];
  const monthRows = months.map((statement, index): Row => ({
    cells: [getMonthName(index + 1), ...listAmounts(statement)],
    link: linkToMonth(index + 1),
  }));
  return {
    title: t('reports.monthlyTrend.byMonth'),
    columns: createColumns({month: 'title', revenue: 'detail', costs: 'detail', profit: 'amount'}),
    rows: [
      ...monthRows,
      {
        cells: [t('reports.total'), ...listAmounts(total)],
        link: linkToProfit(context),
        isTotal: true,
      },
    ],
    notes: [t('reports.yearEndNote')],
  };
}

function buildAccountSection(
  context: ReportContext,
  months: ProfitAndLoss[],
  total: ProfitAndLoss,
): Section {
  const {books, t, createColumns, getMonthName} = context;
  const listAmounts = (getYen: (statement: ProfitAndLoss) => number) => [
    ...months.map(statement => getYen(statement) || null),
    getYen(total),
  ];
  const listAccountRows = (group: 'revenues' | 'expenses') => {
    const usedIds = new Set(months.flatMap(statement => listAccountIds(statement[group])));
    const findYen = (statement: ProfitAndLoss, accountId: string) =>
      statement[group].find(({account}) => account.id === accountId)?.amountYen ?? 0;
    return listAccounts(books)
      .filter(({id}) => usedIds.has(id))
      .map(({id}) =>
        createAccountRow(
          context,
          id,
          listAmounts(statement => findYen(statement, id)),
        ),
      );
  };
  const costOfSalesRow = createTotalRow(
    context,
    [t('reports.profitAndLoss.costOfSales'), ...listAmounts(month => month.costOfSalesYen)],
    [ACCOUNT_ID.purchases],
  );
  return {
    title: t('reports.monthlyTrend.byAccount'),
    columns: [
      ...createColumns({account: 'title'}),
      ...months.map((_, index) => ({label: getMonthName(index + 1), slot: 'detail' as const})),
      {label: t('reports.total'), slot: 'amount'},
    ],
    rows: [
      ...listAccountRows('revenues'),
      createTotalRow(
        context,
        [t('reports.profitAndLoss.revenueTotal'), ...listAmounts(month => month.revenueYen)],
        listAccountIds(total.revenues),
      ),
      ...(months.some(month => month.costOfSalesYen !== 0) ? [costOfSalesRow] : []),
      ...listAccountRows('expenses'),
      createTotalRow(
        context,
        [t('reports.profitAndLoss.expensesTotal'), ...listAmounts(month => month.expensesYen)],
        listAccountIds(total.expenses),
      ),
      {
        cells: [t('reports.columns.profit'), ...listAmounts(month => month.profitYen)],
        link: linkToProfit(context),
        isTotal: true,
      },
    ],
  };
}

export function buildMonthlyTrend(context: ReportContext): Report {
  const {books, year, range, t} = context;
  const months = computeMonthlyProfitAndLoss(books, year).slice(0, getMonth(range.to));
  const total = computeProfitAndLoss(books, range);
  const headline = createProfitHeadline(context, total);
  if (months.every(month => month.revenueYen === 0 && month.totalCostYen === 0))
    return {headline, pages: []};
  return {
    headline,
    isLandscape: true,
    monthlyChart: {
      title: t('reports.monthlyTrend.chart'),
      series: [
        {
          label: t('reports.columns.profit'),
          color: 'primary',
          valuesYen: months.map(month => month.profitYen),
          linkToMonth,
        },
      ],
    },
    pages: [
      {
        buildSections: () => [
          buildMonthSection(context, months, total),
          buildAccountSection(context, months, total),
        ],
      },
    ],
  };
}
