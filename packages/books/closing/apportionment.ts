import {listAccounts} from '../accounts/accounts';
import {ACCOUNT_ID} from '../accounts/defaultChart';
import type {Books, RecordWrite} from '../books';
import {memoizeByIdentity} from '../collections';
import {isTransactionEntry, listPostedEntries} from '../entries/entries';
import {getSignedYen} from '../entries/lines';
import type {Account} from '../records/account';
import type {EntryLine, PostedEntry} from '../records/entry';
import {TAX_CATEGORIES, type TaxCategory} from '../records/fields';
import type {YearSettings} from '../records/yearSettings';
import {changeYearSettings, getYearSettings} from '../years';
import {prorateYen, sumYen} from '../yen';
import {createSignedLines, type PlannedEntry, planStepEntry} from './plannedEntry';

export type BusinessUse = YearSettings['businessUse'][string];
type CategoryTotals = Partial<Record<TaxCategory, number>>;

export interface ApportionmentRow extends BusinessUse {
  account: Account;
  /** The year's net debits, without year-end entries. */
  totalYen: number;
  privateYen: number;
}

const FULL_BUSINESS_USE: BusinessUse = {ratio: 100, basis: ''};

/** The asset ledger has already applied its own ratio to these. */
const LEDGER_EXPENSE_ACCOUNT_IDS: readonly string[] = [
  ACCOUNT_ID.depreciation,
  ACCOUNT_ID.assetRetirementLoss,
];

const sumTransactionsByAccount = memoizeByIdentity((entries: readonly PostedEntry[]) => {
  const totalsByAccount = new Map<string, CategoryTotals>();
  for (const entry of entries) {
    if (!isTransactionEntry(entry)) continue;
    for (const line of entry.lines) {
      const totals = totalsByAccount.get(line.accountId) ?? {};
      totals[line.taxCategory] = (totals[line.taxCategory] ?? 0) + getSignedYen(line);
      totalsByAccount.set(line.accountId, totals);
    }
  }
  return totalsByAccount;
});

function getCategoryTotals(books: Books, year: number, accountId: string): CategoryTotals {
  return sumTransactionsByAccount(listPostedEntries(books, year)).get(accountId) ?? {};
}

/** An account's net debits in `year`, without the opening entry and year-end entries. */
export function sumTransactionsYen(books: Books, year: number, accountId: string): number {
  return sumYen(Object.values(getCategoryTotals(books, year, accountId)), totalYen => totalYen);
}

function computePrivateYen(totalYen: number, ratio: number): number {
  return prorateYen(Math.max(totalYen, 0), 100 - ratio, 100);
}

/** A row for every expense account that can be apportioned, in code order. */
export function listApportionmentRows(books: Books, year: number): ApportionmentRow[] {
  const {businessUse} = getYearSettings(books, year);
  return listAccounts(books)
    .filter(({id, type}) => type === 'expense' && !LEDGER_EXPENSE_ACCOUNT_IDS.includes(id))
    .map(account => {
      const {ratio, basis} = businessUse[account.id] ?? FULL_BUSINESS_USE;
      const totalYen = sumTransactionsYen(books, year, account.id);
      return {account, ratio, basis, totalYen, privateYen: computePrivateYen(totalYen, ratio)};
    });
}

/** Credits each tax category in proportion. The largest one takes the rounding remainder. */
function buildCreditLines(row: ApportionmentRow, totals: CategoryTotals): EntryLine[] {
  const shares = TAX_CATEGORIES.map(taxCategory => ({
    taxCategory,
    totalYen: totals[taxCategory] ?? 0,
  }))
    .sort((left, right) => right.totalYen - left.totalYen)
    .map(({taxCategory, totalYen}) => ({
      taxCategory,
      shareYen: prorateYen(totalYen, 100 - row.ratio, 100),
    }));
  const remainderYen = row.privateYen - sumYen(shares, ({shareYen}) => shareYen);
  return shares.flatMap(({taxCategory, shareYen}, index) =>
    createSignedLines(row.account.id, -(shareYen + (index === 0 ? remainderYen : 0)), taxCategory),
  );
}

export function planApportionmentEntry(books: Books, year: number): PlannedEntry {
  const rows = listApportionmentRows(books, year).filter(row => row.privateYen > 0);
  return planStepEntry('apportion', year, [
    ...createSignedLines(
      ACCOUNT_ID.ownerDrawings,
      sumYen(rows, row => row.privateYen),
    ),
    ...rows.flatMap(row => buildCreditLines(row, getCategoryTotals(books, year, row.account.id))),
  ]);
}

export function hasBusinessUseRatios(books: Books, year: number): boolean {
  return Object.keys(getYearSettings(books, year).businessUse).length > 0;
}

/** Sets the given accounts' ratios for one year. `changes` is keyed by account id. */
export function setBusinessUse(
  books: Books,
  year: number,
  changes: Record<string, BusinessUse>,
): RecordWrite {
  const businessUse = {...getYearSettings(books, year).businessUse, ...changes};
  return changeYearSettings(books, year, {businessUse});
}
