import {listAccounts} from '@aotoji/books/accounts/accounts';
import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {getMonth} from '@aotoji/books/dates';
import {
  computeCapitalMovement,
  listMonthlyOwnerTransfers,
} from '@aotoji/books/reports/capitalMovement';
import type {Report, Row} from '../report';
import type {ReportContext} from '../reportContext';
import {createAmountRow, createTotalRow, linkToAccountTypes} from './accountRows';

export function buildCapitalMovement(context: ReportContext): Report {
  const {books, year, range, request, t, createColumns, linkToLedgers} = context;
  const movement = computeCapitalMovement(books, range);
  const closingLabel = t(
    `reports.capitalMovement.${getMonth(range.to) === 12 ? 'nextCapital' : 'closing'}`,
  );
  const link = linkToAccountTypes(context, 'equity', 'revenue', 'expense');
  const headline = {
    label: closingLabel,
    amountYen: movement.closingYen,
    link,
    tiles: [
      {
        id: 'opening',
        label: t('reports.columns.openingBalance'),
        amountYen: movement.openingYen,
        link: linkToAccountTypes(context, 'equity'),
      },
      {
        id: 'change',
        label: t('reports.change'),
        amountYen: movement.closingYen - movement.openingYen,
        link,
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
    {cells: [closingLabel, movement.closingYen], link, isTotal: true},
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
          linkToMonth: month => linkToLedgers([ACCOUNT_ID.ownerDrawings], month),
        },
        {
          label: t('reports.capitalMovement.putIn'),
          color: 'label',
          valuesYen: months.map(month => month.contributionsYen),
          linkToMonth: month => linkToLedgers([ACCOUNT_ID.ownerContributions], month),
        },
      ],
    },
    pages: [{buildSections: () => [section]}],
  };
}
