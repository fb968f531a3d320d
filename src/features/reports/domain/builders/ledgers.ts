import {getNormalSide, listAccounts} from '@aotoji/books/accounts/accounts';
import {listMovementEntries} from '@aotoji/books/balances';
import {getOppositeSide} from '@aotoji/books/entries/lines';
import type {Account} from '@aotoji/books/records/account';
import type {Side} from '@aotoji/books/records/entry';
import {listAccountIds} from '@aotoji/books/reports/accountAmounts';
import {
  type AccountLedger,
  listAccountLedgers,
  listMonthEndBalances,
} from '@aotoji/books/reports/accountLedgers';
import {listTrialBalanceRows, type TrialBalanceRow} from '@aotoji/books/reports/trialBalance';
import {sumYen} from '@aotoji/books/yen';
import type {Headline, MonthlyChart, Report, ReportPage, Row, Section} from '../report';
import {linkToEntries, linkToEntriesWithLine, type ReportContext} from '../reportContext';
import {
  createSideFormatter,
  createTaxCategoryFormatter,
  ENTRY_COLUMN_SLOTS,
  listEntryCells,
  listLabelCells,
} from './entryCells';

/** The column keys of the debit and the credit side. */
type SideKeys = readonly ['debit', 'credit'] | readonly ['moneyIn', 'moneyOut'];
const LEDGER_SIDE_KEYS = ['debit', 'credit'] as const;
const MONEY_SIDE_KEYS = ['moneyIn', 'moneyOut'] as const;

function buildLedgerSection(
  context: ReportContext,
  ledger: AccountLedger,
  [debitKey, creditKey]: SideKeys,
): Section {
  const {books, t, createColumns, getAccountName} = context;
  const formatTaxCategory = createTaxCategoryFormatter(context);
  const formatSide = createSideFormatter(context);
  const isDebitAccount = getNormalSide(ledger.account) === 'debit';
  const columns = createColumns({
    ...ENTRY_COLUMN_SLOTS,
    contraAccount: 'subtitle',
    taxCategory: 'exportOnly',
    [debitKey]: isDebitAccount ? 'increase' : 'decrease',
    [creditKey]: isDebitAccount ? 'decrease' : 'increase',
    balance: 'belowAmount',
  });
  const postingRows = ledger.postings.map(({entry, line, balanceYen}): Row => ({
    cells: listEntryCells(books, entry, [
      formatSide(entry, getOppositeSide(line.side)),
      formatTaxCategory(line),
      line.side === 'debit' ? line.amountYen : null,
      line.side === 'credit' ? line.amountYen : null,
      balanceYen,
    ]),
    link: {kind: 'entry', entryId: entry.id},
  }));
  return {
    title: getAccountName(ledger.account.id),
    columns,
    rows: [
      {cells: listLabelCells(columns, t('reports.ledger.broughtForward'), [ledger.openingYen])},
      ...postingRows,
      {
        cells: listLabelCells(columns, t('reports.total'), [
          ledger.debitYen,
          ledger.creditYen,
          ledger.closingYen,
        ]),
        link: linkToEntries(ledger.postings.map(({entry}) => entry.id)),
        isTotal: true,
      },
    ],
  };
}

/** One account gives its ledger. Several give an index, whose rows each open one ledger. */
function buildPages(
  context: ReportContext,
  accountRows: TrialBalanceRow[],
  sideKeys: SideKeys,
): ReportPage[] {
  const {books, range, request, t, createColumns, getAccountName} = context;
  const buildLedgerSections = () =>
    listAccountLedgers(books, range, accountRows).map(ledger =>
      buildLedgerSection(context, ledger, sideKeys),
    );
  if (accountRows.length === 0) return [];
  if (accountRows.length === 1) return [{buildSections: buildLedgerSections}];
  const indexSection: Section = {
    title: t('reports.ledger.index'),
    columns: createColumns({account: 'title', balance: 'amount'}),
    rows: accountRows.map(({account, closingYen}) => ({
      cells: [getAccountName(account.id), closingYen],
      link: {kind: 'report', request: {...request, accountIds: [account.id]}},
    })),
    notes: [t('reports.ledger.indexNote')],
  };
  return [
    {buildSections: () => [indexSection]},
    {buildSections: buildLedgerSections, isExportOnly: true},
  ];
}

function createHeadline(
  {books, range, t}: ReportContext,
  subject: string,
  accountRows: TrialBalanceRow[],
  [debitKey, creditKey]: SideKeys,
): Headline {
  const accountIds = listAccountIds(accountRows);
  const entries = listMovementEntries(books, range);
  const linkToSides = (...sides: Side[]) =>
    linkToEntriesWithLine(
      entries,
      line => accountIds.includes(line.accountId) && sides.includes(line.side),
    );
  return {
    label: t('reports.ledger.headline', {subject}),
    amountYen: sumYen(accountRows, row => row.closingYen),
    link: linkToSides('debit', 'credit'),
    tiles: [
      {
        id: 'debit',
        label: t(`reports.columns.${debitKey}`),
        amountYen: sumYen(accountRows, row => row.debitYen),
        link: linkToSides('debit'),
      },
      {
        id: 'credit',
        label: t(`reports.columns.${creditKey}`),
        amountYen: sumYen(accountRows, row => row.creditYen),
        link: linkToSides('credit'),
      },
    ],
  };
}

function isRequested({request}: ReportContext, account: Account): boolean {
  return request.accountIds?.includes(account.id) ?? true;
}

export function buildGeneralLedger(context: ReportContext): Report {
  const {books, range, getAccountName} = context;
  const accountRows = listTrialBalanceRows(books, range).filter(({account}) =>
    isRequested(context, account),
  );
  const onlyRow = accountRows.length === 1 ? accountRows[0] : undefined;
  return {
    headline:
      onlyRow &&
      createHeadline(context, getAccountName(onlyRow.account.id), accountRows, LEDGER_SIDE_KEYS),
    pages: buildPages(context, accountRows, LEDGER_SIDE_KEYS),
  };
}

export function createBalanceChart(
  {books, year, t, linkToLedgers}: ReportContext,
  isSelected: (account: Account) => boolean,
): MonthlyChart {
  const valuesYen = listMonthEndBalances(books, year, isSelected);
  const accountIds = listAccounts(books)
    .filter(isSelected)
    .map(({id}) => id);
  const linkToMonth = (month: number) => linkToLedgers(accountIds, month);
  return {
    title: t('reports.ledger.chart'),
    series: [{label: t('reports.columns.balance'), color: 'primary', valuesYen, linkToMonth}],
  };
}

/** The cash book or the deposit book. */
export function buildMoneyBook(context: ReportContext, paymentKind: 'cash' | 'bank'): Report {
  const {books, range, t} = context;
  const isSelected = (account: Account) =>
    account.paymentKind === paymentKind && isRequested(context, account);
  const accountRows = listTrialBalanceRows(books, range).filter(({account}) => isSelected(account));
  const headline = createHeadline(
    context,
    t(`reports.ledger.${paymentKind}`),
    accountRows,
    MONEY_SIDE_KEYS,
  );
  if (accountRows.length === 0) return {headline, pages: []};
  return {
    headline,
    monthlyChart: createBalanceChart(context, isSelected),
    pages: buildPages(context, accountRows, MONEY_SIDE_KEYS),
  };
}
