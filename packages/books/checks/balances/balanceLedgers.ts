import {computeOpeningBalances} from '../../balances';
import {memoizeByIdentity} from '../../collections';
import {getYearRange} from '../../dates';
import {toNormalSideYen} from '../../reports/accountAmounts';
import {type AccountLedger, listAccountLedgers} from '../../reports/accountLedgers';
import type {CheckInput} from '../transactions';

export type BalanceLedger = Omit<AccountLedger, 'debitYen' | 'creditYen'>;

/** The year's ledger of every asset and liability account. */
export const listBalanceLedgers = memoizeByIdentity(
  ({books, year}: CheckInput): BalanceLedger[] => {
    const openingBalances = computeOpeningBalances(books, year);
    const rows = [...books.accounts.values()]
      .filter(({type}) => type === 'asset' || type === 'liability')
      .map(account => ({
        account,
        openingYen: toNormalSideYen(account, openingBalances.get(account.id) ?? 0),
      }));
    return listAccountLedgers(books, getYearRange(year), rows).map(ledger => ({
      ...ledger,
      closingYen: ledger.postings.at(-1)?.balanceYen ?? ledger.openingYen,
    }));
  },
);
