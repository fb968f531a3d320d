import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {getMonth} from '@aotoji/books/dates';
import {
  computeTradeBreakdowns,
  type TradeBreakdown,
  type TradeTotal,
} from '@aotoji/books/reports/blueReturn/trade';
import type {Row, Section} from '../../report';
import {linkToEntries, type ReportContext} from '../../reportContext';

export function buildMonthlySection(context: ReportContext): Section {
  const {books, range, t, createColumns, getAccountName, getMonthName} = context;
  const {sales, purchases} = computeTradeBreakdowns(books, range);
  const hasPurchases = purchases.total.entryIds.length > 0;
  const createRow = (label: string, salesTotal: TradeTotal, purchasesTotal?: TradeTotal): Row => ({
    cells: [
      label,
      salesTotal.amountYen,
      hasPurchases && purchasesTotal ? purchasesTotal.amountYen : null,
    ],
    link: linkToEntries([...salesTotal.entryIds, ...(purchasesTotal?.entryIds ?? [])]),
  });
  return {
    title: t('reports.blueReturn.monthlyTitle'),
    columns: createColumns({
      month: 'title',
      sales: hasPurchases ? 'detail' : 'amount',
      purchases: 'detail',
    }),
    rows: [
      ...sales.months
        .slice(0, getMonth(range.to))
        .map((total, index) => createRow(getMonthName(index + 1), total, purchases.months[index])),
      createRow(getAccountName(ACCOUNT_ID.ownConsumption), sales.ownConsumption),
      createRow(getAccountName(ACCOUNT_ID.miscellaneousIncome), sales.miscellaneousIncome),
      {...createRow(t('reports.total'), sales.total, purchases.total), isTotal: true},
      createRow(t('reports.blueReturn.reducedRate'), sales.reducedRate, purchases.reducedRate),
    ],
  };
}

function buildCounterpartySection(
  context: ReportContext,
  side: 'sales' | 'purchases',
  {mainCounterparties, otherCounterparties, total}: TradeBreakdown,
): Section {
  const {books, t, createColumns, getCounterpartyLabel} = context;
  const createRow = (
    label: string,
    {amountYen, entryIds}: TradeTotal,
    registrationNumber: string | null = null,
  ): Row => ({
    cells: [label, registrationNumber, amountYen],
    link: linkToEntries(entryIds),
  });
  const findRegistrationNumber = (counterpartyId: string) =>
    books.counterparties
      .get(counterpartyId)
      ?.shopIdentifiers.find(identifier => identifier.startsWith('T'));
  return {
    title: t(`reports.blueReturn.counterparties.${side}`),
    columns: createColumns({
      counterparty: 'title',
      registrationNumber: 'subtitle',
      amount: 'amount',
    }),
    rows: [
      ...mainCounterparties.map(({counterpartyId, ...counterpartyTotal}) =>
        createRow(
          getCounterpartyLabel(counterpartyId),
          counterpartyTotal,
          findRegistrationNumber(counterpartyId),
        ),
      ),
      createRow(t(`reports.blueReturn.otherCounterparties.${side}`), otherCounterparties),
      {...createRow(t('reports.total'), total), isTotal: true},
    ],
  };
}

/** Customers, then suppliers if there were purchases. */
export function listCounterpartySections(context: ReportContext): Section[] {
  const {sales, purchases} = computeTradeBreakdowns(context.books, context.range);
  const salesSection = buildCounterpartySection(context, 'sales', sales);
  if (purchases.total.amountYen === 0) return [salesSection];
  return [salesSection, buildCounterpartySection(context, 'purchases', purchases)];
}
