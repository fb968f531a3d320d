import {ACCOUNT_ID} from '@aotoji/books/accounts/defaultChart';
import {getAccount} from '@aotoji/books/books';
import {getEntryAmountYen} from '@aotoji/books/entries/lines';
import type {Account} from '@aotoji/books/records/account';
import {
  type CounterpartyLedger,
  listCounterpartyLedgers,
  listCounterpartyPostings,
  type OpenBalances,
  type Turnover,
} from '@aotoji/books/reports/counterpartyLedgers';
import {sumYen} from '@aotoji/books/yen';
import type {Cell, Headline, Report, ReportLink, Row, Section} from '../report';
import {linkToEntries, linkToEntriesWithLine, type ReportContext} from '../reportContext';
import {createBreakdown} from './accountRows';
import {
  createSideFormatter,
  ENTRY_COLUMN_SLOTS,
  listEntryCells,
  listLabelCells,
} from './entryCells';

function listTurnoverCells({revenueYen, costYen}: Turnover): Cell[] {
  return [revenueYen || null, costYen || null];
}

function buildLedgerSection(context: ReportContext, ledger: CounterpartyLedger): Section {
  const {books, t, createColumns, getCounterpartyLabel} = context;
  const formatSide = createSideFormatter(context);
  const postings = listCounterpartyPostings(books, ledger);
  const allBalances = [ledger.opening, ...postings];
  const hasReceivables = allBalances.some(({receivableYen}) => receivableYen !== 0);
  const hasPayables = allBalances.some(({payableYen}) => payableYen !== 0);
  const listBalanceCells = ({receivableYen, payableYen}: OpenBalances) => [
    hasReceivables ? receivableYen : null,
    hasPayables ? payableYen : null,
  ];
  const columns = createColumns({
    ...ENTRY_COLUMN_SLOTS,
    counterparty: 'exportOnly',
    debitAccount: 'subtitle',
    creditAccount: 'subtitle',
    amount: 'amount',
    revenue: 'totalDetail',
    purchasesAndCosts: 'totalDetail',
    receivable: 'belowAmount',
    payable: 'belowAmount',
  });
  const openingRow = {
    cells: listLabelCells(
      columns,
      t('reports.ledger.broughtForward'),
      listBalanceCells(ledger.opening),
    ),
  };
  const postingRows = postings.map((posting): Row => {
    const {entry} = posting;
    return {
      cells: listEntryCells(books, entry, [
        formatSide(entry, 'debit'),
        formatSide(entry, 'credit'),
        getEntryAmountYen(entry),
        ...listTurnoverCells(posting),
        ...listBalanceCells(posting),
      ]),
      link: {kind: 'entry', entryId: entry.id},
    };
  });
  const totalRow = {
    cells: listLabelCells(columns, t('reports.total'), [
      ...listTurnoverCells(ledger),
      ...listBalanceCells(ledger),
    ]),
    link: linkToEntries(postings.map(({entry}) => entry.id)),
    isTotal: true,
  };
  return {
    title: getCounterpartyLabel(ledger.counterpartyId),
    columns,
    rows: [...(hasReceivables || hasPayables ? [openingRow] : []), ...postingRows, totalRow],
  };
}

function linkToLedger({request}: ReportContext, counterpartyId: string | null): ReportLink {
  return {kind: 'report', request: {...request, counterpartyId}};
}

function buildIndexSection(context: ReportContext, ledgers: CounterpartyLedger[]): Section {
  const {t, createColumns, getCounterpartyLabel} = context;
  return {
    title: t('reports.counterpartyLedger.index'),
    columns: createColumns({
      counterparty: 'title',
      entryCount: 'subtitle',
      revenue: 'belowAmount',
      purchasesAndCosts: 'belowAmount',
      receivable: 'belowAmount',
      payable: 'belowAmount',
    }),
    rows: ledgers.map(({counterpartyId, entries, receivableYen, payableYen, ...turnover}) => ({
      cells: [
        getCounterpartyLabel(counterpartyId),
        t('reports.counterpartyLedger.entryCount', {count: entries.length}),
        ...listTurnoverCells(turnover),
        receivableYen || null,
        payableYen || null,
      ],
      link: linkToLedger(context, counterpartyId),
    })),
    notes: [t('reports.counterpartyLedger.note'), t('reports.ledger.indexNote')],
  };
}

/** Leads with payables only for those who are owed money and owe none. */
function createHeadline({books, t}: ReportContext, ledgers: CounterpartyLedger[]): Headline {
  const receivableYen = sumYen(ledgers, ledger => ledger.receivableYen);
  const payableYen = sumYen(ledgers, ledger => ledger.payableYen);
  const revenueYen = sumYen(ledgers, ledger => ledger.revenueYen);
  const costYen = sumYen(ledgers, ledger => ledger.costYen);
  const isSupplier = receivableYen === 0 && (revenueYen === 0 || payableYen !== 0);
  const entries = ledgers.flatMap(ledger => ledger.entries);
  const linkToAccounts = (isMatch: (account: Account) => boolean) =>
    linkToEntriesWithLine(entries, line => isMatch(getAccount(books, line.accountId)));
  const payableTile = {
    id: 'payable',
    label: t('reports.counterpartyLedger.payable'),
    amountYen: payableYen,
    link: linkToAccounts(({id}) => id === ACCOUNT_ID.accountsPayable),
  };
  return {
    label: t(`reports.counterpartyLedger.${isSupplier ? 'payable' : 'receivable'}`),
    amountYen: isSupplier ? payableYen : receivableYen,
    link: isSupplier
      ? payableTile.link
      : linkToAccounts(({id}) => id === ACCOUNT_ID.accountsReceivable),
    tiles: [
      {
        id: 'revenue',
        label: t('reports.columns.revenue'),
        amountYen: revenueYen,
        effect: 'gain',
        link: linkToAccounts(({type}) => type === 'revenue'),
      },
      {
        id: 'expenses',
        label: t('reports.columns.purchasesAndCosts'),
        amountYen: costYen,
        effect: 'cost',
        link: linkToAccounts(({type}) => type === 'expense'),
      },
      ...(isSupplier || payableYen === 0 ? [] : [payableTile]),
    ],
  };
}

export function buildCounterpartyLedger(context: ReportContext): Report {
  const {books, range, request, t, getCounterpartyLabel} = context;
  const isNarrowed = request.counterpartyId !== undefined;
  const ledgers = listCounterpartyLedgers(books, range).filter(
    ledger => !isNarrowed || ledger.counterpartyId === request.counterpartyId,
  );
  if (ledgers.length === 0) return {pages: []};
  const headline = createHeadline(context, ledgers);
  const buildLedgerSections = () => ledgers.map(ledger => buildLedgerSection(context, ledger));
  if (isNarrowed)
    return {headline, pages: [{buildSections: buildLedgerSections}], isLandscape: true};
  const customerShares = ledgers
    .filter(({counterpartyId}) => counterpartyId !== null)
    .map(({counterpartyId, revenueYen}) => ({
      label: getCounterpartyLabel(counterpartyId),
      amountYen: revenueYen,
      link: linkToLedger(context, counterpartyId),
    }));
  return {
    headline,
    breakdown: createBreakdown(t('reports.counterpartyLedger.breakdown'), customerShares),
    pages: [
      {buildSections: () => [buildIndexSection(context, ledgers)]},
      {buildSections: buildLedgerSections, isExportOnly: true},
    ],
    isLandscape: true,
  };
}
