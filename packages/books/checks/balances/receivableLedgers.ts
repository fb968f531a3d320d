import {memoizeByIdentity} from '../../collections';
import {getYearRange} from '../../dates';
import {buildReceivableLedger} from '../../receivables';
import {getYearState} from '../../years';
import type {CheckInput} from '../transactions';

export const getYearEndReceivables = memoizeByIdentity(({books, year}: CheckInput) =>
  buildReceivableLedger(books, getYearRange(year).to),
);

/** Invoices open on 31 December that no payment in the next year has settled since. */
export const listUnpaidInvoices = memoizeByIdentity((input: CheckInput) => {
  const {books, year} = input;
  if (getYearState(books, year + 1) !== 'open')
    return getYearEndReceivables(input).listOpenInvoices();
  return buildReceivableLedger(books, getYearRange(year + 1).to)
    .listOpenInvoices()
    .filter(invoice => invoice.date <= getYearRange(year).to);
});
