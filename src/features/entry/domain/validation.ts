import {validateAmountText, validateText} from '@/i18n/validation';
import type {Books} from '@aotoji/books/books';
import {getYear} from '@aotoji/books/dates';
import {LIMITS} from '@aotoji/books/limits';
import {ADJUSTMENT_RULES} from '@aotoji/books/simpleEntry/adjustments';
import {isInOpenYear} from '@aotoji/books/years';
import {formatYen} from '@aotoji/books/yen';
import {t} from 'i18next';
import type {EntryForm} from './entryForm';
import {computeDifferenceYen, isBlankLine, type LineForm} from './lineForms';
import {type AdjustmentForm, computeFormRemainders, type SimpleForm} from './simpleForm';
import {isRouteForm, type TemplateForm} from './templateForm';
import type {TransactionForm} from './transactionForm';

/** `account.N` and `amount.N` belong to the adjustment or advanced line with index N. */
type FieldKey =
  | 'amount'
  | 'account'
  | 'payment'
  | 'total'
  | 'payee'
  | 'date'
  | 'name'
  | 'description'
  | `${'account' | 'amount'}.${number}`;
export type FormErrors = Partial<Record<FieldKey, string | null>>;

interface ValidationOptions {
  /** A template may leave its amounts to be typed on each use. */
  isOptional: boolean;
}

function validateAccount(accountId: string | null): string | null {
  return accountId === null ? t('entry.validation.accountRequired') : null;
}

function validateRemainders(form: SimpleForm): string | null {
  const {mainYen, paymentYen} = computeFormRemainders(form);
  const excessYen = -Math.min(mainYen, paymentYen);
  return excessYen > 0
    ? t('entry.validation.adjustmentsTooLarge', {amount: formatYen(excessYen)})
    : validateAmountText(String(paymentYen), {isOptional: true});
}

/** 0 is accepted but an empty field is not, so that a loan's interest cannot be overlooked. */
function validateAdjustmentAmount(
  {type, amountText, formula}: AdjustmentForm,
  {isOptional}: ValidationOptions,
): string | null {
  if (formula) return null;
  return amountText.trim() === '' && !isOptional
    ? t('entry.validation.adjustmentRequired', {name: t(`entry.adjustments.${type}.name`)})
    : validateAmountText(amountText, {isOptional: true});
}

function validateSimpleForm(form: SimpleForm, options: ValidationOptions): FormErrors {
  const errors: FormErrors = {
    amount: validateAmountText(form.amountText, options),
    account: validateAccount(form.accountId),
    payment: form.paymentAccountId === form.accountId ? t('entry.validation.sameAccount') : null,
  };
  form.adjustments.forEach((adjustment, index) => {
    if (ADJUSTMENT_RULES[adjustment.type].isSelectableAccount)
      errors[`account.${index}`] = validateAccount(adjustment.accountId);
    errors[`amount.${index}`] = validateAdjustmentAmount(adjustment, options);
  });
  return {...errors, total: errors.amount ? null : validateRemainders(form)};
}

function validateBalance(lines: LineForm[], {isOptional}: ValidationOptions): string | null {
  const sides = new Set(lines.map(line => line.side));
  if (sides.size < 2) return t('entry.validation.bothSidesRequired');
  const differenceYen = computeDifferenceYen(lines);
  const hasOpenAmount = isOptional && lines.some(line => line.amountText.trim() === '');
  return differenceYen === 0 || hasOpenAmount
    ? null
    : t('entry.validation.unbalanced', {amount: formatYen(differenceYen)});
}

function validateLineForms(lines: LineForm[], options: ValidationOptions): FormErrors {
  const errors: FormErrors = {};
  lines.forEach((line, index) => {
    if (isBlankLine(line)) return;
    errors[`account.${index}`] = validateAccount(line.accountId);
    errors[`amount.${index}`] = validateAmountText(line.amountText, options);
  });
  const filledLines = lines.filter(line => !isBlankLine(line));
  return {...errors, total: validateBalance(filledLines, options)};
}

export function validateTransactionForm(
  form: TransactionForm,
  options: ValidationOptions,
): FormErrors {
  return {
    ...(form.advancedLines
      ? validateLineForms(form.advancedLines, options)
      : validateSimpleForm(form.simple, options)),
    payee: validateText(form.payee, LIMITS.nameLength, {isOptional: true}),
    description: validateText(form.description, LIMITS.descriptionLength, {isOptional: true}),
  };
}

export function validateEntryForm(books: Books, {transaction, date}: EntryForm): FormErrors {
  return {
    ...validateTransactionForm(transaction, {isOptional: false}),
    date: isInOpenYear(books, date)
      ? null
      : t('entry.validation.yearNotOpen', {year: getYear(date)}),
  };
}

export function validateTemplateForm(form: TemplateForm): FormErrors {
  return {
    // The toast repeats the error away from its field, so the message names the field.
    name:
      form.name.trim() === ''
        ? t('entry.validation.nameRequired')
        : validateText(form.name, LIMITS.nameLength),
    ...validateTransactionForm(form.transaction, {isOptional: !isRouteForm(form)}),
  };
}

export function findFirstError(errors: FormErrors): string | null {
  return Object.values(errors).find(Boolean) ?? null;
}
