import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {groupBy} from '../../collections';
import {addDays} from '../../dates';
import {sumYen} from '../../yen';
import {createFinding, type Finding} from '../finding';
import {type CheckInput, getCutoffDate, getPayeeName} from '../transactions';
import {listUnpaidInvoices} from './receivableLedgers';

const MAX_AGE_DAYS = 90;

/** One finding per customer, and one for the balance brought forward. */
export function checkOldReceivable(input: CheckInput): Finding[] {
  const oldestAllowedDate = addDays(getCutoffDate(input), -MAX_AGE_DAYS);
  const invoicesByCustomer = groupBy(
    listUnpaidInvoices(input).filter(invoice => invoice.date < oldestAllowedDate),
    invoice => (invoice.entry ? invoice.counterpartyId : 'opening'),
  );
  return [...invoicesByCustomer].map(([customerKey, invoices]) => {
    const entries = invoices.flatMap(invoice => invoice.entry ?? []);
    return createFinding({
      cause: entries[0] ? 'oldReceivable' : 'oldOpeningReceivable',
      key: `${input.year}/${customerKey}`,
      entries,
      accountId: ACCOUNT_ID.accountsReceivable,
      amountYen: sumYen(invoices, invoice => invoice.remainingYen),
      details: {payee: entries[0] && getPayeeName(input.books, entries[0])},
    });
  });
}
