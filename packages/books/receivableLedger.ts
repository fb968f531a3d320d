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

/** What a customer paid beyond everything invoiced. */
export interface Overpayment {
  counterpartyId: string | null;
  amountYen: number;
  /** The payment that first exceeded the invoices. */
  entry: PostedEntry;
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

  /** Returns the part of amountYen that no invoice absorbed. */
  settleOldest(amountYen: number): number {
    let unappliedYen = amountYen;
    while (this.invoices[0]) {
      unappliedYen = settleInvoice(this.invoices[0], unappliedYen);
      if (this.invoices[0].remainingYen > 0) break;
      this.invoices.shift();
    }
    return unappliedYen;
  }
}

/** Returns the part of amountYen that the invoice did not absorb. */
function settleInvoice(invoice: OpenInvoice | undefined, amountYen: number): number {
  if (!invoice) return amountYen;
  const appliedYen = Math.min(invoice.remainingYen, amountYen);
  invoice.remainingYen -= appliedYen;
  return amountYen - appliedYen;
}

/** Applies payments to invoices (消込). Post entries in journal order. */
export class ReceivableLedger {
  private readonly opening: OpenInvoice;
  /** Until this date, a payment that fits no invoice is taken to be for the previous year's work. */
  private readonly openingDueDate: string;
  private readonly allInvoices = new InvoiceQueue();
  private readonly invoicesByCustomer = new Map<string | null, InvoiceQueue>();
  private readonly overpayments = new Map<string | null, Overpayment>();

  constructor(firstYear: number, openingYen: number) {
    const amountYen = Math.max(0, openingYen);
    const date = getYearRange(firstYear).from;
    this.opening = {entry: null, counterpartyId: null, date, amountYen, remainingYen: amountYen};
    this.openingDueDate = `${firstYear}-03-31`;
    this.allInvoices.add(this.opening);
  }

  postEntry(entry: PostedEntry): void {
    const signedYen = sumYen(entry.lines, line =>
      line.accountId === ACCOUNT_ID.accountsReceivable ? getSignedYen(line) : 0,
    );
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

  listOverpayments(): Overpayment[] {
    return [...this.overpayments.values()];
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
      const overpayment = this.overpayments.get(payerId);
      if (!overpayment) continue;
      overpayment.amountYen = settleInvoice(invoice, overpayment.amountYen);
      if (overpayment.amountYen === 0) this.overpayments.delete(payerId);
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
    let unappliedYen = settleInvoice(this.findIntendedInvoice(entry, amountYen), amountYen);
    unappliedYen = this.getQueue(counterpartyId).settleOldest(unappliedYen);
    unappliedYen = settleInvoice(this.opening, unappliedYen);
    const otherInvoices = counterpartyId === null ? this.allInvoices : this.getQueue(null);
    unappliedYen = otherInvoices.settleOldest(unappliedYen);
    if (unappliedYen === 0) return;
    const overpayment = this.overpayments.get(counterpartyId);
    if (overpayment) overpayment.amountYen += unappliedYen;
    else this.overpayments.set(counterpartyId, {counterpartyId, amountYen: unappliedYen, entry});
  }
}
