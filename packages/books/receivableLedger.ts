import {ACCOUNT_ID} from './accounts/defaultChart';
import {getYearRange} from './dates';
import {getSignedYen} from './entries/lines';
import type {PostedEntry} from './records/entry';
import {sumYen} from './yen';

export interface OpenInvoice {
  /** Null for the balance brought forward, which names no customer. */
  entry: PostedEntry | null;
  counterpartyId: string | null;
  date: string;
  amountYen: number;
  remainingYen: number;
}

export interface Payment {
  entry: PostedEntry;
  /** The part that no invoice has absorbed. */
  unappliedYen: number;
}

/** The part of one payment that was applied to one invoice. */
export interface Settlement {
  payment: PostedEntry;
  /** Null for the balance brought forward. */
  invoice: PostedEntry | null;
  amountYen: number;
}

/** Unsettled invoices, oldest first. Settled ones are dropped as they reach the front. */
class InvoiceQueue {
  private readonly invoices: OpenInvoice[] = [];
  private readonly invoicesByAmount = new Map<number, OpenInvoice[]>();

  add(invoice: OpenInvoice): void {
    this.invoices.push(invoice);
    const equalInvoices = this.invoicesByAmount.get(invoice.amountYen);
    if (equalInvoices) equalInvoices.push(invoice);
    else this.invoicesByAmount.set(invoice.amountYen, [invoice]);
  }

  hasEverHeldInvoice(): boolean {
    return this.invoicesByAmount.size > 0;
  }

  listOpen(newestCount = Infinity): OpenInvoice[] {
    return this.invoices.slice(-newestCount).filter(invoice => invoice.remainingYen > 0);
  }

  /** The oldest wholly unpaid invoice of exactly this amount. */
  findUnpaid(amountYen: number): OpenInvoice | undefined {
    const invoices = this.invoicesByAmount.get(amountYen);
    while (invoices?.[0] && invoices[0].remainingYen !== amountYen) invoices.shift();
    return invoices?.[0];
  }

  /** The total of the fewest oldest invoices that cover amountYen, or of all if they do not. */
  sumOldest(amountYen: number): number {
    let totalYen = 0;
    for (const invoice of this.invoices) {
      if (totalYen >= amountYen) break;
      totalYen += invoice.remainingYen;
    }
    return totalYen;
  }

  findOldest(): OpenInvoice | undefined {
    while (this.invoices[0]?.remainingYen === 0) this.invoices.shift();
    return this.invoices[0];
  }
}

function sumReceivableYen({lines}: PostedEntry): number {
  return sumYen(lines, line =>
    line.accountId === ACCOUNT_ID.accountsReceivable ? getSignedYen(line) : 0,
  );
}

/** Applies payments to invoices (消込). Post entries in journal order. */
export class ReceivableLedger {
  private readonly opening: OpenInvoice;
  /** Until this date, a payment that fits no invoice is taken to be for the previous year's work. */
  private readonly openingDueDate: string;
  private readonly allInvoices = new InvoiceQueue();
  private readonly invoicesByCustomer = new Map<string | null, InvoiceQueue>();
  private readonly overpayments = new Map<string | null, Payment[]>();
  private readonly settlements: Settlement[] = [];

  constructor(firstYear: number, openingYen: number) {
    const amountYen = Math.max(0, openingYen);
    const date = getYearRange(firstYear).from;
    this.opening = {entry: null, counterpartyId: null, date, amountYen, remainingYen: amountYen};
    this.openingDueDate = `${firstYear}-03-31`;
    this.allInvoices.add(this.opening);
  }

  /** A positive signedYen is an invoice and a negative one a payment. Pass it to replay 買掛金. */
  postEntry(entry: PostedEntry, signedYen = sumReceivableYen(entry)): void {
    if (signedYen > 0) this.addInvoice(entry, signedYen);
    if (signedYen < 0) this.applyPayment(entry, -signedYen);
  }

  /** Oldest first. `newestCount` bounds how many of the latest invoices are considered. */
  listOpenInvoices(newestCount?: number): OpenInvoice[] {
    return this.allInvoices.listOpen(newestCount);
  }

  listCustomerInvoices(counterpartyId: string | null, newestCount?: number): OpenInvoice[] {
    return this.getQueue(counterpartyId).listOpen(newestCount);
  }

  /** Payments that exceed everything invoiced to their customer. */
  listOverpayments(): Payment[] {
    return [...this.overpayments.values()].flat();
  }

  listSettlements(): readonly Settlement[] {
    return this.settlements;
  }

  private getQueue(counterpartyId: string | null): InvoiceQueue {
    const queue = this.invoicesByCustomer.get(counterpartyId) ?? new InvoiceQueue();
    this.invoicesByCustomer.set(counterpartyId, queue);
    return queue;
  }

  private addInvoice(entry: PostedEntry, amountYen: number): void {
    const {counterpartyId, date} = entry;
    const invoice = {entry, counterpartyId, date, amountYen, remainingYen: amountYen};
    for (const payerId of [counterpartyId, null]) {
      const payments = this.overpayments.get(payerId);
      while (payments?.[0] && invoice.remainingYen > 0) {
        this.settleInvoice(invoice, payments[0]);
        if (payments[0].unappliedYen === 0) payments.shift();
      }
    }
    this.getQueue(counterpartyId).add(invoice);
    this.allInvoices.add(invoice);
  }

  /** The invoice that a payment is evidently for, which takes precedence over the oldest. */
  private findIntendedInvoice(payment: PostedEntry, amountYen: number): OpenInvoice | undefined {
    const queue = this.getQueue(payment.counterpartyId);
    const fitsOpening = amountYen <= this.opening.remainingYen;
    const isOpeningDue = fitsOpening && payment.date <= this.openingDueDate;
    const isPayerUnknown =
      payment.counterpartyId === null || (!queue.hasEverHeldInvoice() && !fitsOpening);
    const equalInvoice =
      queue.findUnpaid(amountYen) ??
      (isPayerUnknown ? this.allInvoices.findUnpaid(amountYen) : undefined);
    if (equalInvoice) {
      return isOpeningDue && equalInvoice.date === payment.date ? this.opening : equalInvoice;
    }
    if (!fitsOpening) return undefined;
    const coveredYen = queue.sumOldest(amountYen);
    const isForOpening = coveredYen < amountYen || (isOpeningDue && coveredYen > amountYen);
    return isForOpening ? this.opening : undefined;
  }

  private applyPayment(entry: PostedEntry, amountYen: number): void {
    const {counterpartyId} = entry;
    const payment = {entry, unappliedYen: amountYen};
    const intendedInvoice = this.findIntendedInvoice(entry, amountYen);
    if (intendedInvoice) this.settleInvoice(intendedInvoice, payment);
    this.settleOldest(this.getQueue(counterpartyId), payment);
    this.settleInvoice(this.opening, payment);
    this.settleOldest(counterpartyId === null ? this.allInvoices : this.getQueue(null), payment);
    if (payment.unappliedYen === 0) return;
    const payments = this.overpayments.get(counterpartyId);
    if (payments) payments.push(payment);
    else this.overpayments.set(counterpartyId, [payment]);
  }

  private settleOldest(queue: InvoiceQueue, payment: Payment): void {
    let invoice = queue.findOldest();
    while (invoice && payment.unappliedYen > 0) {
      this.settleInvoice(invoice, payment);
      invoice = queue.findOldest();
    }
  }

  private settleInvoice(invoice: OpenInvoice, payment: Payment): void {
    const amountYen = Math.min(invoice.remainingYen, payment.unappliedYen);
    if (amountYen === 0) return;
    invoice.remainingYen -= amountYen;
    payment.unappliedYen -= amountYen;
    this.settlements.push({payment: payment.entry, invoice: invoice.entry, amountYen});
  }
}
