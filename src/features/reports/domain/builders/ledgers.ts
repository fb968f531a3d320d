import {getNormalSide} from '@aotoji/books/accounts/accounts';
import {getOppositeSide} from '@aotoji/books/entries/lines';
import type {Account} from '@aotoji/books/records/account';
import {
  type AccountLedger,
  listAccountLedgers,
  listMonthEndBalances,
} from '@aotoji/books/reports/accountLedgers';
import {sumYen} from '@aotoji/books/yen';
import type {Headline, MonthlyChart, Report, ReportPage, Row, Section} from '../report';
import type {ReportContext} from '../reportContext';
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
  const postingRows = ledger.postings.map(({entry, line, balanceYen}): Row => ({
    cells: listEntryCells(books, entry).concat([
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
    columns: createColumns({
      ...ENTRY_COLUMN_SLOTS,
      contraAccount: 'subtitle',
      taxCategory: 'exportOnly',
      [debitKey]: isDebitAccount ? 'increase' : 'decrease',
      [creditKey]: isDebitAccount ? 'decrease' : 'increase',
      balance: 'belowAmount',
    }),
    rows: [
      {
        cells: [
          ...listLabelCells(t('reports.ledger.broughtForward')),
          null,
          null,
          null,
          null,
          ledger.openingYen,
        ],
      },
      ...postingRows,
      {
        cells: [
          ...listLabelCells(t('reports.total')),
          null,
          null,
          ledger.debitYen,
          ledger.creditYen,
          ledger.closingYen,
        ],
        isTotal: true,
      },
    ],
  };
}

/** Several ledgers are preceded by an index, whose rows each open one ledger alone. */
function buildPages(
  context: ReportContext,
  ledgers: AccountLedger[],
  sideKeys: SideKeys,
): ReportPage[] {
  const {request, t, createColumns, getAccountName} = context;
  if (ledgers.length === 0) return [];
  const ledgerSections = ledgers.map(ledger => buildLedgerSection(context, ledger, sideKeys));
  const indexSection: Section = {
    title: t('reports.ledger.index'),
    columns: createColumns({account: 'title', balance: 'amount'}),
    rows: ledgers.map(({account, closingYen}) => ({
      cells: [getAccountName(account.id), closingYen],
      link: {kind: 'report', request: {...request, accountIds: [account.id]}},
    })),
  };
  return [{sections: ledgers.length > 1 ? [indexSection, ...ledgerSections] : ledgerSections}];
}

function createHeadline(
  {t}: ReportContext,
  subject: string,
  ledgers: AccountLedger[],
  [debitKey, creditKey]: SideKeys,
): Headline {
  return {
    label: t('reports.ledger.headline', {subject}),
    amountYen: sumYen(ledgers, ledger => ledger.closingYen),
    tiles: [
      {
        id: 'debit',
        label: t(`reports.columns.${debitKey}`),
        amountYen: sumYen(ledgers, ledger => ledger.debitYen),
      },
      {
        id: 'credit',
        label: t(`reports.columns.${creditKey}`),
        amountYen: sumYen(ledgers, ledger => ledger.creditYen),
      },
    ],
  };
}

function isRequested({request}: ReportContext, account: Account): boolean {
  return request.accountIds?.includes(account.id) ?? true;
}

export function buildGeneralLedger(context: ReportContext): Report {
  const {books, range, getAccountName} = context;
  const ledgers = listAccountLedgers(books, range, account => isRequested(context, account));
  const onlyLedger = ledgers.length === 1 ? ledgers[0] : undefined;
  return {
    headline:
      onlyLedger &&
      createHeadline(context, getAccountName(onlyLedger.account.id), ledgers, LEDGER_SIDE_KEYS),
    pages: buildPages(context, ledgers, LEDGER_SIDE_KEYS),
  };
}

export function createBalanceChart(
  {books, year, t}: ReportContext,
  isSelected: (account: Account) => boolean,
): MonthlyChart {
  const valuesYen = listMonthEndBalances(books, year, isSelected);
  return {
    title: t('reports.ledger.chart'),
    series: [{label: t('reports.columns.balance'), color: 'primary', valuesYen}],
  };
}

/** The cash book or the deposit book. */
export function buildMoneyBook(context: ReportContext, paymentKind: 'cash' | 'bank'): Report {
  const {books, range, t} = context;
  const isSelected = (account: Account) =>
    account.paymentKind === paymentKind && isRequested(context, account);
  const ledgers = listAccountLedgers(books, range, isSelected);
  const headline = createHeadline(
    context,
    t(`reports.ledger.${paymentKind}`),
    ledgers,
    MONEY_SIDE_KEYS,
  );
  if (ledgers.length === 0) return {headline, pages: []};
  return {
    headline,
    monthlyChart: createBalanceChart(context, isSelected),
    pages: buildPages(context, ledgers, MONEY_SIDE_KEYS),
  };
}
