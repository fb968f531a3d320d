import {listAccounts} from '../accounts/accounts';
import {ACCOUNT_ID} from '../accounts/defaultChart';
import {listMovementEntries, sumEntries} from '../balances';
import type {Books} from '../books';
import {sumStockTransfers} from '../closing/inventory';
import {type DateRange, getYearRange} from '../dates';
import type {PostedEntry} from '../records/entry';
import {type AccountAmount, listAccountAmounts, sumAmounts} from './accountAmounts';
import {splitEntriesByMonth} from './period';

export interface ProfitAndLoss {
  revenues: AccountAmount[];
  revenueYen: number;
  openingStockYen: number;
  /** Without the stock that the inventory entry moves through the same account. */
  purchasesYen: number;
  closingStockYen: number;
  costOfSalesYen: number;
  grossProfitYen: number;
  /** Every expense account except purchases. */
  expenses: AccountAmount[];
  expensesYen: number;
  /** Cost of sales plus expenses. */
  totalCostYen: number;
  profitYen: number;
}

export function summarizeProfitAndLoss(
  books: Books,
  entries: readonly PostedEntry[],
): ProfitAndLoss {
  const accounts = listAccounts(books);
  const movements = sumEntries(entries);
  const revenues = listAccountAmounts(
    accounts.filter(({type}) => type === 'revenue'),
    movements,
  );
  const expenses = listAccountAmounts(
    accounts.filter(({id, type}) => type === 'expense' && id !== ACCOUNT_ID.purchases),
    movements,
  );
  const revenueYen = sumAmounts(revenues);
  const expensesYen = sumAmounts(expenses);
  const costOfSalesYen = movements.get(ACCOUNT_ID.purchases) ?? 0;
  const {openingYen: openingStockYen, closingYen: closingStockYen} = sumStockTransfers(entries);
  return {
    revenues,
    revenueYen,
    openingStockYen,
    purchasesYen: costOfSalesYen - openingStockYen + closingStockYen,
    closingStockYen,
    costOfSalesYen,
    grossProfitYen: revenueYen - costOfSalesYen,
    expenses,
    expensesYen,
    totalCostYen: costOfSalesYen + expensesYen,
    profitYen: revenueYen - costOfSalesYen - expensesYen,
  };
}

export function computeProfitAndLoss(books: Books, range: DateRange): ProfitAndLoss {
  return summarizeProfitAndLoss(books, listMovementEntries(books, range));
}

/** Twelve statements, January first. */
export function computeMonthlyProfitAndLoss(
  books: Books,
  year: number,
  isIncluded: (entry: PostedEntry) => boolean = () => true,
): ProfitAndLoss[] {
  const entries = listMovementEntries(books, getYearRange(year)).filter(isIncluded);
  return splitEntriesByMonth(entries).map(monthEntries =>
    summarizeProfitAndLoss(books, monthEntries),
  );
}
