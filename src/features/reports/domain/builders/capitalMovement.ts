import {listAccounts} from '@aotoji/books/accounts/accounts';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {getMonth} from '@aotoji/books/dates';
import {
  computeCapitalMovement,
  listMonthlyOwnerTransfers,
} from '@aotoji/books/reports/capitalMovement';
import type {Report, Row} from '../report';
import type {ReportContext} from '../reportContext';
import {createAmountRow, createTotalRow} from './accountRows';

export function buildCapitalMovement(context: ReportContext): Report {
  const {books, year, range, request, t, createColumns} = context;
  const movement = computeCapitalMovement(books, range);
  const closingLabel = t(
    `reports.capitalMovement.${getMonth(range.to) === 12 ? 'nextCapital' : 'closing'}`,
  );
  const headline = {
    label: closingLabel,
    amountYen: movement.closingYen,
    tiles: [
      {id: 'opening', label: t('reports.columns.openingBalance'), amountYen: movement.openingYen},
      {
        id: 'change',
        label: t('reports.change'),
        amountYen: movement.closingYen - movement.openingYen,
      },
    ],
  };
  if (Object.values(movement).every(amountYen => amountYen === 0)) return {headline, pages: []};

  const equityIds = listAccounts(books)
    .filter(({type}) => type === 'equity')
    .map(({id}) => id);
  const otherChangesRow = createAmountRow(
    context,
    [t('reports.capitalMovement.otherChanges'), movement.otherChangesYen],
    equityIds,
  );
  const rows: Row[] = [
    createTotalRow(
      context,
      [
        t(`reports.capitalMovement.${getMonth(range.from) === 1 ? 'openingCapital' : 'opening'}`),
        movement.openingYen,
      ],
      equityIds,
    ),
    {
      cells: [t('reports.profitBeforeDeduction'), movement.profitYen],
      link: {kind: 'report', request: {reportId: 'profitAndLoss', month: request.month}},
    },
    createAmountRow(
      context,
      [t('reports.capitalMovement.contributions'), movement.contributionsYen],
      [ACCOUNT_ID.ownerContributions],
    ),
    createAmountRow(
      context,
      [t('reports.capitalMovement.drawings'), 0 - movement.drawingsYen],
      [ACCOUNT_ID.ownerDrawings],
    ),
    ...(movement.otherChangesYen === 0 ? [] : [otherChangesRow]),
    createTotalRow(context, [closingLabel, movement.closingYen]),
  ];
  const section = {
    title: t('reports.capitalMovement.statement'),
    columns: createColumns({item: 'title', amount: 'amount'}),
    rows,
    notes: [t('reports.capitalMovement.note')],
  };
  const months = listMonthlyOwnerTransfers(books, year);
  return {
    headline,
    monthlyChart: {
      title: t('reports.monthlyChart'),
      series: [
        {
          label: t('reports.capitalMovement.takenOut'),
          color: 'primary',
          valuesYen: months.map(month => month.drawingsYen),
        },
        {
          label: t('reports.capitalMovement.putIn'),
          color: 'outline',
          valuesYen: months.map(month => month.contributionsYen),
        },
      ],
    },
    pages: [{buildSections: () => [section]}],
  };
}
