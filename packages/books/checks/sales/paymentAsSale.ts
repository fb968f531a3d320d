import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {type Books, getAccount} from '../../books';
import {groupBy} from '../../collections';
import {getYearRange} from '../../dates';
import type {ReceivableLedger} from '../../receivableLedger';
import {
  buildReceivableLedger,
  type InvoiceMatch,
  matchOpenInvoice,
  type OpenInvoice,
} from '../../receivables';
import {sumYen} from '../../yen';
import {listUnpaidInvoices} from '../balances/receivableLedgers';
import {createFinding, type Finding} from '../finding';
import {type CheckInput, listRevenues, listTransactions, type Revenue} from '../transactions';

/** Bounds the work per deposit. */
const MAX_COMPARED_INVOICES = 40;
const MIN_COLLECTIONS_PER_DIRECT_SALE = 5;

/** Money received and credited wholly to revenue. Cash counts only from a named customer. */
function isDirectSale(books: Books, {entry, mainDebit}: Revenue): boolean {
  const {paymentKind} = getAccount(books, mainDebit.accountId);
  return (
    (paymentKind === 'bank' || (paymentKind === 'cash' && entry.counterpartyId !== null)) &&
    entry.lines.every(({side, accountId}) =>
      side === 'credit'
        ? getAccount(books, accountId).type === 'revenue'
        : accountId !== ACCOUNT_ID.accountsReceivable,
    )
  );
}

function matchSale({entry, amountYen}: Revenue, invoices: OpenInvoice[]): InvoiceMatch | null {
  const match = matchOpenInvoice(invoices, {amountYen});
  const hasOwnDeductions = entry.lines.filter(line => line.side === 'debit').length > 1;
  return hasOwnDeductions && match?.deductions.length ? null : match;
}

/** Customers, such as card processors, whose deposits nearly always settle receivables. */
function listInvoicedCustomers(input: CheckInput, sales: Revenue[]): Set<string | null> {
  const collections = listTransactions(input).filter(
    ({entry, mainCredit}) =>
      entry.counterpartyId !== null && mainCredit.accountId === ACCOUNT_ID.accountsReceivable,
  );
  const salesByCustomer = groupBy(sales, sale => sale.entry.counterpartyId);
  return new Set(
    [...groupBy(collections, ({entry}) => entry.counterpartyId)]
      .filter(([customerId, {length}]) => {
        const saleCount = salesByCustomer.get(customerId)?.length ?? 0;
        return length >= saleCount * MIN_COLLECTIONS_PER_DIRECT_SALE;
      })
      .map(([customerId]) => customerId),
  );
}

function createPaymentFinding({entry, amountYen}: Revenue, match: InvoiceMatch | null): Finding {
  const counterpartyId = match?.invoice.counterpartyId ?? entry.counterpartyId;
  return createFinding({
    cause: 'paymentAsSale',
    entries: match?.invoice.entry ? [entry, match.invoice.entry] : [entry],
    amountYen,
    fix: {kind: 'settleInvoice', entry, counterpartyId, deductions: match?.deductions ?? []},
  });
}

/** A deposit booked as a sale while an invoice that it would settle was open, and stayed unpaid. */
export function checkPaymentAsSale(input: CheckInput): Finding[] {
  const {books, year} = input;
  const sales = listRevenues(input).filter(revenue => isDirectSale(books, revenue));
  const unpaidInvoices = listUnpaidInvoices(input);
  if (sales.length === 0 || unpaidInvoices.length === 0) return [];

  const invoicedCustomerIds = listInvoicedCustomers(input, sales);
  const unpaidEntries = new Set(unpaidInvoices.map(invoice => invoice.entry));
  const unpaidOpening = unpaidInvoices.filter(invoice => invoice.entry === null);
  const unpaidYenByCustomer = new Map(
    [...groupBy(unpaidInvoices, invoice => invoice.counterpartyId)].map(([id, invoices]) => [
      id,
      sumYen(invoices, invoice => invoice.remainingYen),
    ]),
  );
  const claimedInvoices = new Set<OpenInvoice>();

  function listCandidates({entry}: Revenue, ledger: ReceivableLedger): OpenInvoice[] {
    const invoices =
      entry.counterpartyId === null
        ? ledger
            .listOpenInvoices(MAX_COMPARED_INVOICES)
            .filter(invoice => invoice.entry && unpaidEntries.has(invoice.entry))
        : ledger.listCustomerInvoices(entry.counterpartyId, MAX_COMPARED_INVOICES);
    return [...invoices, ...unpaidOpening].filter(invoice => !claimedInvoices.has(invoice));
  }

  function isUsualCollection({entry, mainDebit, revenueLine}: Revenue, invoices: OpenInvoice[]) {
    return (
      invoicedCustomerIds.has(entry.counterpartyId) &&
      revenueLine.accountId === ACCOUNT_ID.sales &&
      getAccount(books, mainDebit.accountId).paymentKind === 'bank' &&
      invoices.filter(invoice => invoice.entry).length > 1
    );
  }

  const salesByEntry = new Map(sales.map(sale => [sale.entry, sale]));
  const findings: Finding[] = [];
  buildReceivableLedger(books, getYearRange(year).to, (entry, ledger) => {
    const sale = salesByEntry.get(entry);
    if (!sale) return;
    const invoices = listCandidates(sale, ledger);
    const match = matchSale(sale, invoices);
    if (!match && !isUsualCollection(sale, invoices)) return;
    const customerId = match ? match.invoice.counterpartyId : entry.counterpartyId;
    const settledYen = match?.invoice.remainingYen ?? sale.amountYen;
    const unpaidYen = unpaidYenByCustomer.get(customerId) ?? 0;
    if (settledYen > unpaidYen) return;
    unpaidYenByCustomer.set(customerId, unpaidYen - settledYen);
    if (match) claimedInvoices.add(match.invoice);
    findings.push(createPaymentFinding(sale, match));
  });
  return findings;
}
