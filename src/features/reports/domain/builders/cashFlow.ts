import {listAccounts} from '@aotoji/books/accounts/accounts';
import {isCashOrBankAccount} from '@aotoji/books/accounts/paymentMethods';
import {computeCashFlowStatement} from '@aotoji/books/reports/cashFlow';
import type {Report, Section} from '../report';
import {linkToEntries, type ReportContext} from '../reportContext';
import {createAmountRow, createTotalRow} from './accountRows';
import {createBalanceChart} from './ledgers';

export function buildCashFlow(context: ReportContext): Report {
  const {books, range, t, createColumns} = context;
  const {openingYen, closingYen, activities} = computeCashFlowStatement(books, range);
  const accountIds = listAccounts(books)
    .filter(isCashOrBankAccount)
    .map(({id}) => id);
  const link = context.linkToLedgers(accountIds);
  const headline = {
    label: t('reports.cashFlow.change'),
    amountYen: closingYen - openingYen,
    link,
    tiles: [
      {id: 'opening', label: t('reports.columns.openingBalance'), amountYen: openingYen, link},
      {id: 'closing', label: t('reports.columns.closingBalance'), amountYen: closingYen, link},
    ],
  };
  if (openingYen === 0 && activities.every(({flows}) => flows.length === 0))
    return {headline, pages: []};

  const columns = createColumns({item: 'title', amount: 'amount'});
  const activitySections = activities.map(({activity, flows, amountYen}): Section => ({
    title: t(`reports.cashFlow.activities.${activity}`),
    columns,
    rows: [
      ...flows.map(flow => ({
        cells: [t(`reports.cashFlow.causes.${flow.cause}`), flow.amountYen],
        link: linkToEntries(flow.entryIds),
      })),
      {
        cells: [t('reports.total'), amountYen],
        link: linkToEntries(flows.flatMap(flow => flow.entryIds)),
        isTotal: true,
      },
    ],
  }));
  const balanceSection = {
    title: t('reports.cashFlow.balances'),
    columns,
    rows: [
      createAmountRow(context, [t('reports.cashFlow.opening'), openingYen], accountIds),
      createAmountRow(context, [headline.label, headline.amountYen], accountIds),
      createTotalRow(context, [t('reports.cashFlow.closing'), closingYen], accountIds),
    ],
  };
  return {
    headline,
    monthlyChart: createBalanceChart(context, isCashOrBankAccount),
    pages: [{buildSections: () => [...activitySections, balanceSection]}],
  };
}
