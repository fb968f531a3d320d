import {validateAmountText, validateText} from '@/i18n/validation';
import {LIMITS} from '@aotoji/books/limits';
import type {Account} from '@aotoji/books/records/account';
import type {DraftFields, Entry} from '@aotoji/books/records/entry';
import {parseYen} from '@aotoji/books/yen';

/** What the user changed on the review screen. An absent property is untouched. */
export interface DraftEdits extends Omit<DraftFields, 'amountYen'> {
  amountText?: string;
  date?: string;
  description?: string;
}

/** A tax category chosen for `current` is cleared if `next` has another default, such as no tax. */
export function toAccountEdits(current: Account, next: Account): DraftEdits {
  return next.taxDefault === current.taxDefault
    ? {accountId: next.id}
    : {accountId: next.id, taxCategory: undefined, reducedRateYen: undefined};
}

export function validateDraftEdits({amountText, payee = '', description = ''}: DraftEdits) {
  return {
    amount: amountText === undefined ? null : validateAmountText(amountText),
    payee: validateText(payee, LIMITS.nameLength, {isOptional: true}),
    description: validateText(description, LIMITS.descriptionLength, {isOptional: true}),
  };
}

/** Applies the valid edits; a field with invalid text keeps its stored value. */
export function applyDraftEdits(draft: Entry, edits: DraftEdits): Entry {
  const {amountText, payee, date = draft.date, description = draft.description, ...choices} = edits;
  const errors = validateDraftEdits(edits);
  const draftFields = {...draft.draftFields, ...choices};
  if (amountText !== undefined && !errors.amount)
    draftFields.amountYen = parseYen(amountText) ?? undefined;
  if (payee !== undefined && !errors.payee) draftFields.payee = payee.trim();
  return {
    ...draft,
    date,
    description: errors.description ? draft.description : description.trim(),
    draftFields,
  };
}
