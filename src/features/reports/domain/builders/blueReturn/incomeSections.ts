import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {computeBadDebtAllowance} from '@aotoji/books/reports/blueReturn/badDebtAllowance';
import type {IncomeItem, IncomeLines} from '@aotoji/books/reports/blueReturn/incomeLines';
import {getBlueDeductionLimitYen} from '@aotoji/books/tax/blueDeduction';
import {getYearSettings} from '@aotoji/books/years';
import type {Section} from '../../report';
import type {ReportContext} from '../../reportContext';
import {createAmountRow, createTotalRow} from '../accountRows';

const CIRCLED_NUMBERS = '①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳㉑㉒㉓㉔㉕㉖㉗㉘㉙㉚㉛㉜㉝㉞㉟㊱㊲㊳㊴㊵㊶㊷㊸㊹㊺';
const TOTAL_ITEMS: readonly IncomeItem[] = [
  'grossProfit',
  'expensesTotal',
  'operatingProfit',
  'profit',
  'income',
];

export function buildIncomeSection(
  context: ReportContext,
  {lines, mergedAccountIds}: IncomeLines,
): Section {
  const {t, createColumns, getAccountName} = context;
  const mergedAccounts = mergedAccountIds.map(getAccountName).join(t('common.formats.separator'));
  const mergedNotes = mergedAccounts
    ? [t('reports.blueReturn.mergedNote', {accounts: mergedAccounts})]
    : [];
  return {
    title: t('reports.blueReturn.incomeTitle'),
    columns: createColumns({lineNumber: 'lineNumber', item: 'title', amount: 'amount'}),
    rows: lines.map(({number, name, amountYen, accountIds}) => {
      const label =
        'item' in name
          ? t(`reports.blueReturn.items.${name.item}`)
          : getAccountName(name.accountId);
      return {
        ...createAmountRow(
          context,
          [CIRCLED_NUMBERS.charAt(number - 1), label, amountYen],
          amountYen === 0 ? [] : accountIds,
        ),
        isTotal: 'item' in name && TOTAL_ITEMS.includes(name.item),
      };
    }),
    notes: [...mergedNotes, t('reports.blueReturn.layoutNote')],
  };
}

/** Empty unless an allowance was provided in the year. */
export function listAllowanceSections(context: ReportContext): Section[] {
  const {books, range, t, createColumns} = context;
  const {claimAccountIds, claimsYen, limitYen, providedYen} = computeBadDebtAllowance(
    books,
    range.to,
  );
  if (providedYen === 0) return [];
  const rows = [
    createAmountRow(
      context,
      [t('reports.blueReturn.allowance.claims'), claimsYen],
      claimAccountIds,
    ),
    {cells: [t('reports.blueReturn.allowance.limit'), limitYen]},
    createTotalRow(
      context,
      [t('reports.blueReturn.allowance.provided'), providedYen],
      [ACCOUNT_ID.badDebtProvision],
    ),
  ];
  return [
    {
      title: t('reports.blueReturn.allowance.title'),
      columns: createColumns({item: 'title', amount: 'amount'}),
      rows,
    },
  ];
}

export function buildDeductionSection(
  {books, year, t, createColumns}: ReportContext,
  profitYen: number,
  deductionYen: number,
): Section {
  const settings = getYearSettings(books, year);
  const route = t(`reports.blueReturn.filingRoutes.${settings.filingRoute}`);
  return {
    title: t('reports.blueReturn.deductionTitle'),
    columns: createColumns({item: 'title', amount: 'amount'}),
    rows: [
      {cells: [t('reports.blueReturn.items.profit'), profitYen]},
      {
        cells: [
          t('reports.blueReturn.deductionLimit', {route}),
          getBlueDeductionLimitYen(settings),
        ],
      },
      {cells: [t('reports.blueReturn.items.deduction'), deductionYen], isTotal: true},
    ],
  };
}
