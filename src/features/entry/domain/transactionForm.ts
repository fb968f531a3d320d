import type {Books} from '@aotoji/books/books';
import type {Account} from '@aotoji/books/records/account';
import type {TemplateContent, TemplateLine} from '@aotoji/books/records/template';
import {buildTemplateLines} from '@aotoji/books/simpleEntry/buildLines';
import {parseLines} from '@aotoji/books/simpleEntry/parseLines';
import {TRANSACTION_RULES, type TransactionType} from '@aotoji/books/simpleEntry/transactionTypes';
import isEqual from 'fast-deep-equal';
import {expandSimpleForm, type LineForm, readLineForms, toLineForm} from './lineForms';
import {
  createSimpleForm,
  type SimpleForm,
  toAccountFields,
  toSimpleEntry,
  toSimpleForm,
} from './simpleForm';

/** What an entry and a template have in common, as typed. */
export interface TransactionForm {
  simple: SimpleForm;
  /** Set in advanced mode, where it replaces `simple`. */
  advancedLines: LineForm[] | null;
  description: string;
  payee: string;
  /** What the user typed or chose. A payee's last entry fills in only the rest. */
  ownValues: {simple: Partial<SimpleForm>; description?: string};
  /** The date of the entry that filled in the rest, if one did. */
  prefilledFromDate: string | null;
}

export function createTransactionForm(books: Books, type: TransactionType): TransactionForm {
  return {
    simple: createSimpleForm(books, type),
    advancedLines: null,
    description: '',
    payee: '',
    ownValues: {simple: {}},
    prefilledFromDate: null,
  };
}

/** Opens in plain terms wherever simple entry builds exactly these lines. */
export function loadTransactionForm(books: Books, content: TemplateContent): TransactionForm {
  const {kind, lines, description, payee} = content;
  const simpleEntry = kind === 'advanced' ? null : parseLines(books, lines, kind);
  const simple = simpleEntry ? toSimpleForm(simpleEntry) : createSimpleForm(books, 'expense');
  return {
    simple,
    advancedLines: simpleEntry ? null : lines.map(toLineForm),
    description,
    payee,
    ownValues: {simple, description},
    prefilledFromDate: null,
  };
}

export function editSimpleForm(
  form: TransactionForm,
  fields: Partial<SimpleForm>,
): TransactionForm {
  return {
    ...form,
    simple: {...form.simple, ...fields},
    ownValues: {...form.ownValues, simple: {...form.ownValues.simple, ...fields}},
  };
}

/** Choosing a transfer's source as its destination swaps the two. */
export function editMainAccount(form: TransactionForm, account: Account): TransactionForm {
  const {accountId, paymentAccountId} = form.simple;
  const isSwap = accountId !== null && account.id === paymentAccountId;
  return editSimpleForm(form, {
    ...toAccountFields(account),
    ...(isSwap && {paymentAccountId: accountId}),
  });
}

export function editDescription(form: TransactionForm, description: string): TransactionForm {
  return {...form, description, ownValues: {...form.ownValues, description}};
}

/** Switches between the modes. Null if simple entry cannot express the advanced lines. */
export function toggleAdvancedMode(books: Books, form: TransactionForm): TransactionForm | null {
  const initialLines = expandSimpleForm(form.simple);
  if (!form.advancedLines) return {...form, advancedLines: initialLines};
  if (isEqual(form.advancedLines, initialLines)) return {...form, advancedLines: null};
  const lines = readLineForms(form.advancedLines);
  const simpleEntry = lines && parseLines(books, lines);
  return simpleEntry && {...editSimpleForm(form, toSimpleForm(simpleEntry)), advancedLines: null};
}

/** Empty while an account is missing. Lines without an amount are included as 0. */
export function readFormLines({simple, advancedLines}: TransactionForm): TemplateLine[] {
  if (advancedLines) return readLineForms(advancedLines) ?? [];
  const simpleEntry = toSimpleEntry(simple);
  return simpleEntry ? buildTemplateLines(simpleEntry) : [];
}

export function readTemplateContent(form: TransactionForm): TemplateContent {
  return {
    kind: form.advancedLines ? 'advanced' : TRANSACTION_RULES[form.simple.type].kind,
    description: form.description.trim(),
    payee: form.payee.trim(),
    lines: readFormLines(form),
  };
}
