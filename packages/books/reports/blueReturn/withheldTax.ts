import {ACCOUNT_ID} from '../../accounts/defaultChart';
import {allocateYen} from '../../allocation';
import {listMovementEntries} from '../../balances';
import type {Books} from '../../books';
import {groupBy} from '../../collections';
import {type DateRange, getYear, isInRange} from '../../dates';
import {getEntryAmountYen} from '../../entries/lines';
import type {Settlement} from '../../receivableLedger';
import type {PostedEntry} from '../../records/entry';
import {getWithheldYen} from '../../tax/withholding';
import {sumYen} from '../../yen';
import {sortLargestFirst, sumAmounts} from '../accountAmounts';
import {replayOpenItems} from '../openItems';
import {summarizeProfitAndLoss} from '../profitAndLoss';

/** The part of an entry's withheld tax that belongs to one sale. */
interface WithheldShare {
  entry: PostedEntry;
  /** Null for a sale within the opening balance. */
  sale: PostedEntry | null;
  amountYen: number;
}

export interface PayerWithholding {
  counterpartyId: string | null;
  revenueYen: number;
  amountYen: number;
  /** Invoices of the range whose withheld tax is not known until they are paid. */
  unpaidYen: number;
  entryIds: string[];
}

export interface WithheldTax {
  /** Largest first. */
  payers: PayerWithholding[];
  /** Withheld within the range, but from an earlier year's sales. */
  earlierSalesYen: number;
}

/** Whatever part of the entry settled no invoice is a sale of the entry's own date. */
function splitWithheldTax(entry: PostedEntry, settlements: readonly Settlement[]): WithheldShare[] {
  const withheldYen = getWithheldYen(entry);
  if (withheldYen === 0) return [];
  const parts = [
    ...settlements,
    {invoice: entry, amountYen: getEntryAmountYen(entry) - sumAmounts(settlements)},
  ];
  return allocateYen(withheldYen, parts, part => part.amountYen)
    .map(([{invoice}, amountYen]) => ({entry, sale: invoice, amountYen}))
    .filter(({amountYen}) => amountYen > 0);
}

/** The income tax withheld from the range's sales, whenever they were paid. */
export function computeWithheldTax(books: Books, range: DateRange): WithheldTax {
  const {ledger} = replayOpenItems(books, ACCOUNT_ID.accountsReceivable, getYear(range.from));
  const settlementsByPayment = groupBy(ledger.listSettlements(), settlement => settlement.payment);
  const entries = listMovementEntries(books, range);
  const laterPayments = [...settlementsByPayment.keys()].filter(payment => payment.date > range.to);
  const shares = [...entries, ...laterPayments].flatMap(entry =>
    splitWithheldTax(entry, settlementsByPayment.get(entry) ?? []),
  );
  const isSoldInRange = ({sale}: WithheldShare) => sale !== null && isInRange(sale.date, range);
  const unpaidInvoices = ledger
    .listOpenInvoices()
    .filter(
      ({entry}) => entry !== null && isInRange(entry.date, range) && getWithheldYen(entry) === 0,
    );
  const entriesByCounterpartyId = groupBy(entries, entry => entry.counterpartyId);

  const sharesByPayerId = groupBy(
    shares,
    ({entry, sale}) => sale?.counterpartyId ?? entry.counterpartyId,
  );
  const payers = [...sharesByPayerId].map(([counterpartyId, payerShares]): PayerWithholding => {
    const rangeShares = payerShares.filter(isSoldInRange);
    const namedEntries =
      counterpartyId === null ? [] : (entriesByCounterpartyId.get(counterpartyId) ?? []);
    const sales = new Set([...namedEntries, ...rangeShares.flatMap(({sale}) => sale ?? [])]);
    return {
      counterpartyId,
      revenueYen: summarizeProfitAndLoss(books, [...sales]).revenueYen,
      amountYen: sumAmounts(rangeShares),
      unpaidYen: sumYen(unpaidInvoices, invoice =>
        invoice.counterpartyId === counterpartyId ? invoice.remainingYen : 0,
      ),
      entryIds: rangeShares.map(({entry}) => entry.id),
    };
  });
  return {
    payers: sortLargestFirst(payers.filter(payer => payer.amountYen > 0 || payer.unpaidYen > 0)),
    earlierSalesYen: sumAmounts(
      shares.filter(
        ({entry, sale}) => entry.date <= range.to && (sale === null || sale.date < range.from),
      ),
    ),
  };
}
