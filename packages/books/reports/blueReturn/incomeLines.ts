import {ACCOUNT_ID} from '../../accounts/defaultChart';
import type {YearSettings} from '../../records/yearSettings';
import {computeBlueDeductionYen} from '../../tax/blueDeduction';
import {type AccountAmount, listAccountIds, sortLargestFirst, sumAmounts} from '../accountAmounts';
import type {ProfitAndLoss} from '../profitAndLoss';

// The line numbers of page 1 of 青色申告決算書(一般用), as printed through 令和7年分.
const ITEM_LINE_NUMBERS = {
  sales: 1,
  openingStock: 2,
  purchases: 3,
  goodsAvailable: 4,
  closingStock: 5,
  costOfSales: 6,
  grossProfit: 7,
  expensesTotal: 32,
  operatingProfit: 33,
  reversalsTotal: 37,
  provisionsTotal: 42,
  profit: 43,
  deduction: 44,
  income: 45,
};
export type IncomeItem = keyof typeof ITEM_LINE_NUMBERS;

const PRINTED_EXPENSE_IDS: readonly string[] = [
  ACCOUNT_ID.taxesAndDues,
  ACCOUNT_ID.shipping,
  ACCOUNT_ID.utilities,
  ACCOUNT_ID.travel,
  ACCOUNT_ID.communication,
  ACCOUNT_ID.advertising,
  ACCOUNT_ID.entertainment,
  ACCOUNT_ID.insurance,
  ACCOUNT_ID.repairs,
  ACCOUNT_ID.supplies,
  ACCOUNT_ID.depreciation,
  ACCOUNT_ID.employeeBenefits,
  ACCOUNT_ID.wages,
  ACCOUNT_ID.outsourcing,
  ACCOUNT_ID.interest,
  ACCOUNT_ID.rent,
  ACCOUNT_ID.badDebts,
];
const FIRST_EXPENSE_LINE_NUMBER = 8;
const BLANK_EXPENSE_LINE_COUNT = 6;

const ACCOUNT_LINE_NUMBERS = {
  [ACCOUNT_ID.miscellaneous]: 31,
  [ACCOUNT_ID.badDebtAllowanceReversal]: 34,
  [ACCOUNT_ID.familyWages]: 38,
  [ACCOUNT_ID.badDebtProvision]: 39,
};

export interface IncomeLine {
  number: number;
  name: {item: IncomeItem} | {accountId: string};
  amountYen: number;
  /** The accounts whose balances make up the amount. */
  accountIds: string[];
}

export interface IncomeLines {
  /** In line order. Unused blank lines are omitted. */
  lines: IncomeLine[];
  /** Expense accounts that found no blank line and were added to 雑費. */
  mergedAccountIds: string[];
  salesYen: number;
  deductionYen: number;
}

/** The largest accounts take the blank lines, in code order. */
function assignBlankLines(expenses: readonly AccountAmount[]) {
  const extraExpenses = expenses.filter(
    ({account}) =>
      !PRINTED_EXPENSE_IDS.includes(account.id) && !(account.id in ACCOUNT_LINE_NUMBERS),
  );
  const mergedAccountIds = listAccountIds(
    sortLargestFirst(extraExpenses).slice(BLANK_EXPENSE_LINE_COUNT),
  );
  return {
    blankLineIds: listAccountIds(extraExpenses).filter(id => !mergedAccountIds.includes(id)),
    mergedAccountIds,
  };
}

function createItemLine(
  item: IncomeItem,
  amountYen: number,
  accountIds: string[] = [],
): IncomeLine {
  return {number: ITEM_LINE_NUMBERS[item], name: {item}, amountYen, accountIds};
}

export function listIncomeLines(statement: ProfitAndLoss, settings: YearSettings): IncomeLines {
  const {revenues, expenses, openingStockYen, purchasesYen, costOfSalesYen, profitYen} = statement;
  const createAccountLine = (
    number: number,
    accountId: string,
    addedIds: string[] = [],
  ): IncomeLine => {
    const amounts = [...revenues, ...expenses].filter(
      ({account}) => account.id === accountId || addedIds.includes(account.id),
    );
    return {
      number,
      name: {accountId},
      amountYen: sumAmounts(amounts),
      accountIds: listAccountIds(amounts),
    };
  };
  const createFixedLine = (accountId: keyof typeof ACCOUNT_LINE_NUMBERS, addedIds?: string[]) =>
    createAccountLine(ACCOUNT_LINE_NUMBERS[accountId], accountId, addedIds);

  const {blankLineIds, mergedAccountIds} = assignBlankLines(expenses);
  const expenseLines = [
    ...[...PRINTED_EXPENSE_IDS, ...blankLineIds].map((accountId, index) =>
      createAccountLine(FIRST_EXPENSE_LINE_NUMBER + index, accountId),
    ),
    createFixedLine(ACCOUNT_ID.miscellaneous, mergedAccountIds),
  ];
  const reversalLine = createFixedLine(ACCOUNT_ID.badDebtAllowanceReversal);
  const provisionLines = [
    createFixedLine(ACCOUNT_ID.familyWages),
    createFixedLine(ACCOUNT_ID.badDebtProvision),
  ];
  const sales = revenues.filter(({account}) => account.id !== ACCOUNT_ID.badDebtAllowanceReversal);
  const salesYen = sumAmounts(sales);
  const deductionYen = computeBlueDeductionYen(settings, profitYen);
  const expenseIds = expenseLines.flatMap(line => line.accountIds);
  const provisionIds = provisionLines.flatMap(line => line.accountIds);
  const grossProfitIds = [...listAccountIds(sales), ACCOUNT_ID.purchases];
  const operatingIds = [...grossProfitIds, ...expenseIds];
  const profitIds = [...operatingIds, ...reversalLine.accountIds, ...provisionIds];
  const lines = [
    createItemLine('sales', salesYen, listAccountIds(sales)),
    createItemLine('openingStock', openingStockYen, [ACCOUNT_ID.merchandise]),
    createItemLine('purchases', purchasesYen, [ACCOUNT_ID.purchases]),
    createItemLine('goodsAvailable', openingStockYen + purchasesYen, [ACCOUNT_ID.purchases]),
    createItemLine('closingStock', statement.closingStockYen, [ACCOUNT_ID.merchandise]),
    createItemLine('costOfSales', costOfSalesYen, [ACCOUNT_ID.purchases]),
    createItemLine('grossProfit', salesYen - costOfSalesYen, grossProfitIds),
    ...expenseLines,
    createItemLine('expensesTotal', sumAmounts(expenseLines), expenseIds),
    createItemLine(
      'operatingProfit',
      salesYen - costOfSalesYen - sumAmounts(expenseLines),
      operatingIds,
    ),
    reversalLine,
    createItemLine('reversalsTotal', reversalLine.amountYen, reversalLine.accountIds),
    ...provisionLines,
    createItemLine('provisionsTotal', sumAmounts(provisionLines), provisionIds),
    createItemLine('profit', profitYen, profitIds),
    createItemLine('deduction', deductionYen),
    createItemLine('income', profitYen - deductionYen, profitIds),
  ];
  return {lines, mergedAccountIds, salesYen, deductionYen};
}
