import {ACCOUNT_ID} from '../accounts/defaultChart';
import type {Books} from '../books';
import {groupBy} from '../collections';
import {findCounterpartyByName, getCounterpartyName} from '../counterparties';
import {listDraftProposals} from '../drafts/proposal';
import type {OpenInvoice} from '../receivables';
import {replayOpenItems} from '../reports/openItems';
import {listYears} from '../years';
import {getPayeeName} from './classifyRow';
import type {StatementRow} from './readStatement';
import {createNamedCounterpartyFinder, type Settlement} from './settlements';

/**
 * Returns a function that finds the open bill (買掛金) which a payment settles to the yen. Each bill
 * is settled once, and not at all if a draft already settles it.
 */
export function createBillPaymentFinder(
  books: Books,
): (payment: StatementRow) => Settlement | null {
  const latestYear = Math.max(...listYears(books));
  const bills = replayOpenItems(
    books,
    ACCOUNT_ID.accountsPayable,
    latestYear,
  ).ledger.listOpenInvoices();
  const billsByAmount = groupBy(bills, bill => bill.remainingYen);
  const findNamedSupplierId = createNamedCounterpartyFinder(books, bills);

  function claimBill(
    amountYen: number,
    date: string,
    supplierId: string | null,
  ): OpenInvoice | undefined {
    const equalBills = billsByAmount.get(amountYen) ?? [];
    const earlierBills = equalBills.filter(bill => bill.date <= date);
    const bill =
      earlierBills.find(({counterpartyId}) => counterpartyId === supplierId) ??
      earlierBills.find(({counterpartyId}) => counterpartyId === null || supplierId === null);
    if (bill) equalBills.splice(equalBills.indexOf(bill), 1);
    return bill;
  }

  for (const {accountId, direction, amountYen, entry} of listDraftProposals(books)) {
    if (accountId === ACCOUNT_ID.accountsPayable && direction === 'out' && amountYen && entry.date)
      claimBill(amountYen, entry.date, entry.counterpartyId);
  }

  return payment => {
    if (!billsByAmount.has(payment.amountYen)) return null;
    const supplierId =
      findNamedSupplierId(payment.description) ??
      findCounterpartyByName(books, getPayeeName(books, payment) || payment.description)?.id ??
      null;
    const bill = claimBill(payment.amountYen, payment.date, supplierId);
    if (!bill) return null;
    return {
      accountId: ACCOUNT_ID.accountsPayable,
      counterpartyName: getCounterpartyName(books, bill),
      deductions: [],
      isUncertain: supplierId === null || bill.counterpartyId !== supplierId,
    };
  };
}
