import {ACCOUNT_ID} from '../accounts/defaultChart';
import {computeClosingBalances, sumEntries} from '../balances';
import type {Books} from '../books';
import {listOpenYears} from '../years';
import {sumYen} from '../yen';
import {sumTransactionsYen} from './apportionment';
import {LEDGER_ACCOUNT_IDS} from './assets';
import {computeYearSchedule} from './schedule';
import {planStep} from './steps';

export interface LedgerDifference {
  accountId: string;
  /** The ledger's book values on 31 December. */
  ledgerYen: number;
  /** The account's balance on 31 December once depreciation is posted. */
  accountYen: number;
}

/**
 * Fixed-asset accounts that disagree with the ledger. Depreciation that is unposted or out of date
 * is treated as posted, because that step's own status reports it.
 */
export function listLedgerDifferences(books: Books, year: number): LedgerDifference[] {
  const plans = listOpenYears(books)
    .filter(openYear => openYear <= year)
    .map(openYear => planStep(books, openYear, 'depreciation'));
  const postedMovements = sumEntries(plans.flatMap(plan => plan.postedEntries));
  const balances = sumEntries(
    plans.flatMap(plan => plan.plannedEntries),
    computeClosingBalances(books, year),
  );
  const rows = computeYearSchedule(books, year);
  return [...new Set([...LEDGER_ACCOUNT_IDS, ...rows.map(row => row.accountId)])]
    .map(accountId => ({
      accountId,
      ledgerYen: sumYen(rows, row => (row.accountId === accountId ? row.closingYen : 0)),
      accountYen: (balances.get(accountId) ?? 0) - (postedMovements.get(accountId) ?? 0),
    }))
    .filter(({ledgerYen, accountYen}) => ledgerYen !== accountYen);
}

/** 減価償却費 booked outside the ledger, by which the statement's line ⑱ exceeds its schedule. */
export function sumManualDepreciationYen(books: Books, year: number): number {
  return sumTransactionsYen(books, year, ACCOUNT_ID.depreciation);
}
