import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {listMovementEntries} from '@aotoji/books/balances';
import {getAccount} from '@aotoji/books/books';
import {getMonthRange} from '@aotoji/books/dates';
import {isTransactionEntry, isYearEndEntry, listPostedEntries} from '@aotoji/books/entries/entries';
import type {AccountType} from '@aotoji/books/records/account';
import {type AccountAmount, listAccountIds} from '@aotoji/books/reports/accountAmounts';
import {
  computeMonthlyProfitAndLoss,
  computeProfitAndLoss,
  type ProfitAndLoss,
} from '@aotoji/books/reports/profitAndLoss';
import type {Headline, MonthlyChart, Report, Row} from '../report';
import {linkToEntriesWithLine, type ReportContext} from '../reportContext';
import {
  createAccountBreakdown,
  createAccountRow,
  createAmountRow,
  createTotalRow,
  linkToAccountTypes,
  linkToProfit,
} from './accountRows';

export function createProfitHeadline(context: ReportContext, statement: ProfitAndLoss): Headline {
  const {t} = context;
  return {
    label: t('reports.profitBeforeDeduction'),
    amountYen: statement.profitYen,
    link: linkToProfit(context),
    tiles: [
      {
        id: 'revenue',
        label: t('reports.columns.revenue'),
        amountYen: statement.revenueYen,
        effect: 'gain',
        link: linkToAccountTypes(context, 'revenue'),
      },
      {
        id: 'expenses',
        label: t('reports.columns.costs'),
        amountYen: statement.totalCostYen,
        effect: 'cost',
        link: linkToAccountTypes(context, 'expense'),
      },
    ],
  };
}

function hasCostOfSales({openingStockYen, purchasesYen, closingStockYen}: ProfitAndLoss): boolean {
  return [openingStockYen, purchasesYen, closingStockYen].some(amountYen => amountYen !== 0);
}

function listCostOfSalesRows(context: ReportContext, statement: ProfitAndLoss): Row[] {
  const {t} = context;
  const accountIds = [ACCOUNT_ID.purchases];
  return [
    createAmountRow(
      context,
      [t('reports.profitAndLoss.openingStock'), statement.openingStockYen],
      accountIds,
    ),
    createAccountRow(context, ACCOUNT_ID.purchases, [statement.purchasesYen]),
    createAmountRow(
      context,
      [t('reports.profitAndLoss.closingStock'), 0 - statement.closingStockYen],
      accountIds,
    ),
    createTotalRow(
      context,
      [t('reports.profitAndLoss.costOfSales'), statement.costOfSalesYen],
      accountIds,
    ),
    createTotalRow(
      context,
      [t('reports.profitAndLoss.grossProfit'), statement.grossProfitYen],
      [...listAccountIds(statement.revenues), ...accountIds],
    ),
  ];
}

function listRows(context: ReportContext, statement: ProfitAndLoss): Row[] {
  const {t} = context;
  const revenueIds = listAccountIds(statement.revenues);
  const expenseIds = listAccountIds(statement.expenses);
  const toRow = ({account, amountYen}: AccountAmount) =>
    createAccountRow(context, account.id, [amountYen]);
  return [
    ...statement.revenues.map(toRow),
    createTotalRow(
      context,
      [t('reports.profitAndLoss.revenueTotal'), statement.revenueYen],
      revenueIds,
    ),
    ...(hasCostOfSales(statement) ? listCostOfSalesRows(context, statement) : []),
    ...statement.expenses.map(toRow),
    createTotalRow(
      context,
      [t('reports.profitAndLoss.expensesTotal'), statement.expensesYen],
      expenseIds,
    ),
    createTotalRow(
      context,
      [t('reports.profitBeforeDeduction'), statement.profitYen],
      [...revenueIds, ACCOUNT_ID.purchases, ...expenseIds],
    ),
  ];
}

/** Without year-end entries: a whole year's apportionment can turn December's expenses negative. */
function createChart({books, year, t}: ReportContext, title: string): MonthlyChart {
  const months = computeMonthlyProfitAndLoss(books, year, isTransactionEntry);
  const linkToTransactions = (month: number, type: AccountType) =>
    linkToEntriesWithLine(
      listMovementEntries(books, getMonthRange(year, month)).filter(isTransactionEntry),
      line => getAccount(books, line.accountId).type === type,
    );
  return {
    title,
    series: [
      {
        label: t('reports.columns.revenue'),
        color: 'primary',
        valuesYen: months.map(month => month.revenueYen),
        linkToMonth: month => linkToTransactions(month, 'revenue'),
      },
      {
        label: t('reports.columns.costs'),
        color: 'label',
        valuesYen: months.map(month => month.totalCostYen),
        linkToMonth: month => linkToTransactions(month, 'expense'),
      },
    ],
  };
}

export function buildProfitAndLoss(context: ReportContext): Report {
  const {books, year, range, request, t, createColumns} = context;
  const statement = computeProfitAndLoss(books, range);
  const headline = createProfitHeadline(context, statement);
  const accountCount = statement.revenues.length + statement.expenses.length;
  if (accountCount === 0 && !hasCostOfSales(statement)) return {headline, pages: []};

  const hasYearEndEntries = listPostedEntries(books, year).some(isYearEndEntry);
  const section = {
    title: t('reports.profitAndLoss.statement'),
    columns: createColumns({account: 'title', amount: 'amount'}),
    rows: listRows(context, statement),
  };
  return {
    headline,
    notices:
      request.month === 12 && hasYearEndEntries
        ? [{tone: 'accent', message: t('reports.yearEndNote')}]
        : [],
    monthlyChart: createChart(
      context,
      t(`reports.${hasYearEndEntries ? 'profitAndLoss.chartBeforeYearEnd' : 'monthlyChart'}`),
    ),
    breakdown: createAccountBreakdown(context, t('reports.profitAndLoss.breakdown'), [
      {
        account: getAccount(books, ACCOUNT_ID.purchases),
        amountYen: statement.costOfSalesYen,
        label: t('reports.profitAndLoss.costOfSales'),
      },
      ...statement.expenses,
    ]),
    pages: [{buildSections: () => [section]}],
  };
}
