import {ACCOUNT_ID} from './accounts/defaultChart';
import {computeOpeningBalances} from './balances';
import type {Books} from './books';
import {memoizeByIdentity} from './collections';
import {getYear} from './dates';
import {listJournalEntries} from './entries/entries';
import {createLine} from './entries/lines';
import {type OpenInvoice, ReceivableLedger} from './receivableLedger';
import type {EntryLine, PostedEntry} from './records/entry';
import {computeIncludedTaxYen} from './tax/rates';
import {computeWithholdingYen, getWithheldYen} from './tax/withholding';
import {listClosedYears, listYears} from './years';

export type {OpenInvoice};

const MAX_BANK_FEE_YEN = 1100;
/** Withholding never exceeds 20.42% of an invoice. */
const MIN_NET_SHARE = 0.79;
/** Transfer fees that are not a multiple of ¥55, as most are. */
const IRREGULAR_BANK_FEES_YEN = [77, 99, 129, 130, 143, 145, 150, 154, 160, 209, 229, 484];

/**
 * Replays 売掛金 up to the end of asOfDate, or through every year without one. It starts at the
 * latest closed year, which is always loaded, so every device reaches the same result.
 */
export function buildReceivableLedger(
  books: Books,
  asOfDate?: string,
  onBeforeEntry?: (entry: PostedEntry, ledger: ReceivableLedger) => void,
): ReceivableLedger {
  const years = listYears(books).filter(year => !asOfDate || year <= getYear(asOfDate));
  const closedYears = listClosedYears(books).filter(year => years.includes(year));
  const firstYear = closedYears.pop() ?? years[0];
  if (firstYear === undefined) return new ReceivableLedger(0, 0);
  const openingYen = computeOpeningBalances(books, firstYear).get(ACCOUNT_ID.accountsReceivable);
  const ledger = new ReceivableLedger(firstYear, openingYen ?? 0);
  for (const year of years.slice(years.indexOf(firstYear))) {
    for (const entry of listJournalEntries(books, year)) {
      if (asOfDate && entry.date > asOfDate) break;
      if (entry.source === 'opening') continue;
      onBeforeEntry?.(entry, ledger);
      ledger.postEntry(entry);
    }
  }
  return ledger;
}

const listAllOpenInvoices = memoizeByIdentity((books: Books) =>
  buildReceivableLedger(books).listOpenInvoices(),
);

/** Unsettled 売掛金 debits at the end of asOfDate, oldest first. Cached when it is omitted. */
export function listOpenInvoices(books: Books, asOfDate?: string): readonly OpenInvoice[] {
  return asOfDate
    ? buildReceivableLedger(books, asOfDate).listOpenInvoices()
    : listAllOpenInvoices(books);
}

export interface Deposit {
  amountYen: number;
  /** Null or absent if the payer is unknown; any customer's invoice may then match. */
  counterpartyId?: string | null;
  /** Invoices dated after it do not match. */
  date?: string | null;
}

/** deposit + withheldYen + feeYen = invoice.remainingYen. */
export interface InvoiceMatch {
  invoice: OpenInvoice;
  withheldYen: number;
  feeYen: number;
  /** The debit lines for withheldYen and feeYen, as DraftFields.deductions takes them. */
  deductions: EntryLine[];
}

export function createWithholdingLine(withheldYen: number): EntryLine {
  return {...createLine('debit', ACCOUNT_ID.ownerDrawings, withheldYen), isWithholding: true};
}

function listPossibleWithholdings({entry, amountYen, remainingYen}: OpenInvoice): number[] {
  if (remainingYen < amountYen || (entry && getWithheldYen(entry) > 0)) return [0];
  const feeYen = amountYen - computeIncludedTaxYen(amountYen, 'taxable10');
  return [0, computeWithholdingYen(feeYen), computeWithholdingYen(amountYen)];
}

/** Any small shortfall counts from the invoiced customer; otherwise only a fee that banks charge. */
function isBankFee(feeYen: number, depositYen: number, isSameCustomer: boolean): boolean {
  if (feeYen < 0 || feeYen > Math.min(MAX_BANK_FEE_YEN, depositYen / 10)) return false;
  return isSameCustomer || feeYen % 55 === 0 || IRREGULAR_BANK_FEES_YEN.includes(feeYen);
}

/**
 * The invoice that a deposit settles exactly, net of withholding, net of a bank fee, or net of both.
 * The payer's own invoice wins, then one needing no fee, then no withholding, then the oldest.
 */
export function matchOpenInvoice(
  invoices: readonly OpenInvoice[],
  {amountYen, counterpartyId = null, date = null}: Deposit,
): InvoiceMatch | null {
  let best: {invoice: OpenInvoice; withheldYen: number; feeYen: number} | null = null;
  let bestRank = Infinity;
  for (const invoice of invoices) {
    const {remainingYen} = invoice;
    if (amountYen > remainingYen || amountYen + MAX_BANK_FEE_YEN < remainingYen * MIN_NET_SHARE)
      continue;
    if (date !== null && invoice.date > date) continue;
    const areBothNamed = counterpartyId !== null && invoice.counterpartyId !== null;
    if (areBothNamed && invoice.counterpartyId !== counterpartyId) continue;
    for (const withheldYen of listPossibleWithholdings(invoice)) {
      const feeYen = remainingYen - withheldYen - amountYen;
      const rank = (areBothNamed ? 0 : 4) + (feeYen > 0 ? 2 : 0) + (withheldYen > 0 ? 1 : 0);
      if (rank < bestRank && isBankFee(feeYen, amountYen, areBothNamed)) {
        best = {invoice, withheldYen, feeYen};
        bestRank = rank;
      }
    }
  }
  if (!best) return null;
  const deductions = [
    createWithholdingLine(best.withheldYen),
    createLine('debit', ACCOUNT_ID.fees, best.feeYen, 'taxable10'),
  ];
  return {...best, deductions: deductions.filter(line => line.amountYen > 0)};
}
