import type {Books} from '@aotoji/books/books';
import {getCounterpartyName} from '@aotoji/books/counterparties';
import type {OpenInvoice} from '@aotoji/books/receivables';
import {parseLines} from '@aotoji/books/simpleEntry/parseLines';
import {
  listPaymentAccountIds,
  TRANSACTION_RULES,
  type TransactionType,
} from '@aotoji/books/simpleEntry/transactionTypes';
import {listPayeeEntries} from '@aotoji/books/suggestions/payeeHistory';
import {HISTORY_ENTRY_COUNT} from '@aotoji/books/suggestions/suggestAccounts';
import {getWithheldYen} from '@aotoji/books/tax/withholding';
import {
  changeTransactionType,
  createSimpleForm,
  type SimpleForm,
  toAmountText,
  toSimpleForm,
} from './simpleForm';
import {editDescription, editSimpleForm, type TransactionForm} from './transactionForm';

function findLastTransaction(books: Books, payee: string, type: TransactionType) {
  for (const entry of listPayeeEntries(books, payee).slice(0, HISTORY_ENTRY_COUNT)) {
    const simpleEntry = parseLines(books, entry.lines, TRANSACTION_RULES[type].kind);
    const isArchived = entry.lines.some(line => books.accounts.get(line.accountId)?.archived);
    if (simpleEntry?.type === type && !isArchived)
      return {entry, simple: toSimpleForm(simpleEntry)};
  }
  return null;
}

/** Last time's fee or 8% share does not hold for another total; formulas still do. */
function clearTypedAdjustmentAmounts(simple: SimpleForm): SimpleForm {
  const adjustments = simple.adjustments.map(adjustment => ({...adjustment, amountText: ''}));
  return {...simple, adjustments};
}

export function editAmount(form: TransactionForm, amountText: string): TransactionForm {
  const simple = form.ownValues.simple.adjustments
    ? form.simple
    : clearTypedAdjustmentAmounts(form.simple);
  return editSimpleForm({...form, simple}, {amountText});
}

/**
 * Sets the payee and fills in whatever the user has not set from that payee's last entry of the
 * same type. An unknown payee resets those fields, so a name matched halfway leaves no trace.
 */
export function editPayee(books: Books, form: TransactionForm, payee: string): TransactionForm {
  const {ownValues} = form;
  const isLoadedForm = ownValues.simple.type !== undefined;
  if (form.advancedLines || isLoadedForm) return {...form, payee};
  const last = findLastTransaction(books, payee, form.simple.type);
  const lastSimple = last?.simple ?? createSimpleForm(books, form.simple.type);
  const {amountText = lastSimple.amountText} = ownValues.simple;
  const base =
    amountText === lastSimple.amountText ? lastSimple : clearTypedAdjustmentAmounts(lastSimple);
  return {
    ...form,
    payee,
    simple: {...base, ...ownValues.simple},
    description: ownValues.description ?? last?.entry.description ?? '',
    prefilledFromDate: last?.entry.date ?? null,
  };
}

export function editTransactionType(
  books: Books,
  form: TransactionForm,
  type: TransactionType,
): TransactionForm {
  if (type === form.simple.type) return form;
  const simple = changeTransactionType(books, form.simple, type);
  const keepsAccount = simple.accountId !== null && simple.accountId === form.simple.accountId;
  if (keepsAccount) return editSimpleForm(form, simple);
  const {amountText, paymentAccountId = ''} = form.ownValues.simple;
  const keepsPayment = listPaymentAccountIds(books, type).includes(paymentAccountId);
  const ownValues = {
    ...form.ownValues,
    simple: {...(amountText ? {amountText} : {}), ...(keepsPayment && {paymentAccountId})},
  };
  return editPayee(books, {...form, simple, ownValues}, form.payee);
}

/** Fills in the collection of an invoice, with the deductions that its customer made last time. */
export function selectInvoice(
  books: Books,
  form: TransactionForm,
  invoice: OpenInvoice,
  description: string,
): TransactionForm {
  const filledForm = editPayee(
    books,
    editAmount(editDescription(form, description), toAmountText(invoice.remainingYen)),
    getCounterpartyName(books, invoice),
  );
  if (!invoice.entry || getWithheldYen(invoice.entry) === 0) return filledForm;
  // The invoice was booked net of withholding, which must not be deducted a second time.
  const adjustments = filledForm.simple.adjustments.filter(({type}) => type !== 'withholding');
  return {...filledForm, simple: {...filledForm.simple, adjustments}};
}
