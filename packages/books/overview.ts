import {computeBalancesOn, computeMovements, computeProfitYen} from './balances';
import {type Books, getAccount} from './books';
import {getMonth, getMonthRange, getYear, getYearRange} from './dates';
import type {PaymentKind} from './records/account';
import {sumYen} from './yen';

export interface Overview {
  /** Today in the current year; 31 December in any other. */
  asOf: string;
  monthProfitYen: number;
  cashYen: number;
  depositsYen: number;
}

export function computeOverview(books: Books, year: number, today: string): Overview {
  const asOf = getYear(today) === year ? today : getYearRange(year).to;
  const balances = computeBalancesOn(books, asOf);
  const sumBalances = (kind: PaymentKind) =>
    sumYen(balances, ([accountId, balanceYen]) =>
      getAccount(books, accountId).paymentKind === kind ? balanceYen : 0,
    );
  return {
    asOf,
    monthProfitYen: computeProfitYen(
      books,
      computeMovements(books, getMonthRange(year, getMonth(asOf))),
    ),
    cashYen: sumBalances('cash'),
    depositsYen: sumBalances('bank'),
  };
}
