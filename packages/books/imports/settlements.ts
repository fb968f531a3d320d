import {ACCOUNT_ID} from '../accounts/defaultChart';
import type {Books} from '../books';
import {getCounterpartyName} from '../counterparties';
import {listDraftProposals} from '../drafts/proposal';
import {ComparableText} from '../duplicates/entryText';
import {
  type Deposit,
  type InvoiceMatch,
  listOpenInvoices,
  matchOpenInvoice,
  type OpenInvoice,
} from '../receivables';
import type {EntryLine} from '../records/entry';
import type {StatementRow} from './readStatement';

const MIN_NAME_LENGTH = 2;

export interface Settlement {
  /** 売掛金 or 買掛金. */
  accountId: string;
  /** The customer or supplier, or "" for an invoice that names none. */
  counterpartyName: string;
  deductions: EntryLine[];
  /** Only the amount matches; for a deposit, only after assumed deductions. */
  isUncertain: boolean;
}

/** Returns a function that finds which of the invoices' counterparties a description names. */
export function createNamedCounterpartyFinder(books: Books, invoices: readonly OpenInvoice[]) {
  const counterparties = [...new Set(invoices.map(invoice => invoice.counterpartyId))]
    .map(counterpartyId => ({
      counterpartyId,
      foldedName: new ComparableText(getCounterpartyName(books, {counterpartyId})).folded,
    }))
    .filter(({foldedName}) => foldedName.length >= MIN_NAME_LENGTH);
  return (description: string) => {
    const {folded} = new ComparableText(description);
    return counterparties.find(({foldedName}) => folded.includes(foldedName))?.counterpartyId;
  };
}

/**
 * Returns a function that finds the open invoice which a deposit settles. Each invoice is settled
 * once, and not at all if a draft already settles it.
 */
export function createSettlementFinder(books: Books): (deposit: StatementRow) => Settlement | null {
  const invoices = [...listOpenInvoices(books)];

  function claimInvoice(deposit: Deposit): InvoiceMatch | null {
    const match = matchOpenInvoice(invoices, deposit);
    if (match) invoices.splice(invoices.indexOf(match.invoice), 1);
    return match;
  }

  for (const {accountId, direction, amountYen, entry} of listDraftProposals(books)) {
    if (accountId === ACCOUNT_ID.accountsReceivable && direction === 'in' && amountYen !== null)
      claimInvoice({amountYen, counterpartyId: entry.counterpartyId, date: entry.date});
  }

  const findNamedCustomerId = createNamedCounterpartyFinder(books, invoices);

  return ({description, amountYen, date}) => {
    // A bank writes the payer in kana, so many deposits are matched by their amount alone.
    const counterpartyId = findNamedCustomerId(description);
    const match = claimInvoice({amountYen, counterpartyId, date});
    return (
      match && {
        accountId: ACCOUNT_ID.accountsReceivable,
        counterpartyName: getCounterpartyName(books, match.invoice),
        deductions: match.deductions,
        isUncertain: match.deductions.length > 0 && match.invoice.counterpartyId !== counterpartyId,
      }
    );
  };
}
