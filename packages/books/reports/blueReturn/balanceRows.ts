import {ACCOUNT_ID} from '../../accounts/defaultChart';
import type {Account, PaymentKind} from '../../records/account';
import {listAccountIds} from '../accountAmounts';
import {
  type BalancePair,
  type BalanceSheet,
  type BalanceSheetRow,
  sumBalancePairs,
} from '../balanceSheet';

// The rows printed on page 4, in order. A row named like a built-in account holds that account.
const ASSET_ROW_NAMES = [
  'cash',
  'checkingDeposit',
  'timeDeposit',
  'otherDeposits',
  'notesReceivable',
  'accountsReceivable',
  'securities',
  'stock',
  'prepayments',
  'loansReceivable',
  'buildings',
  'buildingFixtures',
  'machinery',
  'vehicles',
  'equipment',
  'land',
] as const;
const LIABILITY_ROW_NAMES = [
  'notesPayable',
  'accountsPayable',
  'loansPayable',
  'otherPayables',
  'advancesReceived',
  'depositsReceived',
] as const;
const TRAILING_ASSET_ROW_NAMES = ['ownerDrawings'] as const;
const TRAILING_LIABILITY_ROW_NAMES = [
  'badDebtAllowance',
  'ownerContributions',
  'ownerCapital',
] as const;
const PRINTED_ROW_NAMES = [
  ...ASSET_ROW_NAMES,
  ...LIABILITY_ROW_NAMES,
  ...TRAILING_ASSET_ROW_NAMES,
  ...TRAILING_LIABILITY_ROW_NAMES,
];
type PrintedRowName = (typeof PRINTED_ROW_NAMES)[number];

const BLANK_ROW_COUNT = 7;

const ROW_NAMES_BY_ACCOUNT_ID = new Map<string, PrintedRowName>([
  ...PRINTED_ROW_NAMES.map(name => [name, name] as const),
  [ACCOUNT_ID.merchandise, 'stock'],
  [ACCOUNT_ID.storedSupplies, 'stock'],
  [ACCOUNT_ID.prepaidExpenses, 'prepayments'],
]);

const ROW_NAMES_BY_PAYMENT_KIND: Record<PaymentKind, PrintedRowName> = {
  cash: 'cash',
  bank: 'otherDeposits',
  card: 'otherPayables',
  prepaid: 'prepayments',
};

export interface FormBalanceRow extends BalancePair {
  name: {group: 'otherDeposits' | 'stock' | 'others'} | {accountId: string};
  accountIds: string[];
}

function findPrintedRowName({id, paymentKind}: Account): PrintedRowName | null {
  return ROW_NAMES_BY_ACCOUNT_ID.get(id) ?? (paymentKind && ROW_NAMES_BY_PAYMENT_KIND[paymentKind]);
}

function mergeRows(name: FormBalanceRow['name'], rows: BalanceSheetRow[]): FormBalanceRow {
  return {name, accountIds: listAccountIds(rows), ...sumBalancePairs(rows)};
}

/** Where the blank rows are too few, the last one takes all remaining accounts. */
function fillBlankRows(rows: BalanceSheetRow[]): FormBalanceRow[] {
  const ownRowCount = rows.length > BLANK_ROW_COUNT ? BLANK_ROW_COUNT - 1 : rows.length;
  const ownRows = rows
    .slice(0, ownRowCount)
    .map(row => mergeRows({accountId: row.account.id}, [row]));
  return ownRowCount < rows.length
    ? [...ownRows, mergeRows({group: 'others'}, rows.slice(ownRowCount))]
    : ownRows;
}

function arrangeSide(
  rows: BalanceSheetRow[],
  leadingNames: readonly PrintedRowName[],
  trailingNames: readonly PrintedRowName[],
): FormBalanceRow[] {
  const selectRows = (name: PrintedRowName | null) =>
    rows.filter(({account}) => findPrintedRowName(account) === name);
  const fillPrintedRow = (name: PrintedRowName) =>
    mergeRows(
      name === 'otherDeposits' || name === 'stock' ? {group: name} : {accountId: name},
      selectRows(name),
    );
  return [
    ...leadingNames.map(fillPrintedRow),
    ...fillBlankRows(selectRows(null)),
    ...trailingNames.map(fillPrintedRow),
  ];
}

/** Regroups a balance sheet into the form's rows. Profit and the totals stay those of `sheet`. */
export function listFormBalanceRows(sheet: BalanceSheet) {
  return {
    debitRows: arrangeSide(sheet.debitRows, ASSET_ROW_NAMES, TRAILING_ASSET_ROW_NAMES),
    creditRows: arrangeSide(sheet.creditRows, LIABILITY_ROW_NAMES, TRAILING_LIABILITY_ROW_NAMES),
  };
}
