import {ACCOUNT_ID} from '../accounts/defaultChart';
import {
  type Balances,
  computeProfitYen,
  listMovementEntries,
  rollOverBalances,
  sumEntries,
} from '../balances';
import {type Books, getAccount} from '../books';
import {type DateRange, getYearRange} from '../dates';
import {getBalanceYen} from './accountAmounts';
import type {BalancePair} from './balanceSheet';
import {computeBalancesBefore, splitEntriesByMonth} from './period';

interface OwnerTransfers {
  contributionsYen: number;
  drawingsYen: number;
}

/** Each balance is the 元入金 that a rollover on that day would give. */
export interface CapitalMovement extends BalancePair, OwnerTransfers {
  profitYen: number;
  /** Posted directly to owner's capital or to an equity account that the user added. */
  otherChangesYen: number;
}

function getOwnerTransfers(books: Books, movements: Balances): OwnerTransfers {
  return {
    contributionsYen: getBalanceYen(movements, getAccount(books, ACCOUNT_ID.ownerContributions)),
    drawingsYen: getBalanceYen(movements, getAccount(books, ACCOUNT_ID.ownerDrawings)),
  };
}

function computeCapitalYen(books: Books, balances: Balances): number {
  return getBalanceYen(
    rollOverBalances(books, balances),
    getAccount(books, ACCOUNT_ID.ownerCapital),
  );
}

export function computeCapitalMovement(books: Books, range: DateRange): CapitalMovement {
  const movements = sumEntries(listMovementEntries(books, range));
  const openingYen = computeCapitalYen(books, computeBalancesBefore(books, range.from));
  const changeYen = computeCapitalYen(books, movements);
  const profitYen = computeProfitYen(books, movements);
  const {contributionsYen, drawingsYen} = getOwnerTransfers(books, movements);
  return {
    openingYen,
    profitYen,
    contributionsYen,
    drawingsYen,
    otherChangesYen: changeYen - (profitYen + contributionsYen - drawingsYen),
    closingYen: openingYen + changeYen,
  };
}

/** Twelve months, January first. */
export function listMonthlyOwnerTransfers(books: Books, year: number): OwnerTransfers[] {
  return splitEntriesByMonth(listMovementEntries(books, getYearRange(year))).map(entries =>
    getOwnerTransfers(books, sumEntries(entries)),
  );
}
