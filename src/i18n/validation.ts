import {LIMITS} from '@aotoji/books/limits';
import {formatYen, parseYen} from '@aotoji/books/yen';
import {t} from 'i18next';

/** The message for an amount field, or null if parseYen(text) is usable. */
export function validateAmountText(text: string, {isOptional = false} = {}): string | null {
  if (text.trim() === '') return isOptional ? null : t('common.validation.amountRequired');
  const amountYen = parseYen(text);
  if (amountYen === null) return t('common.validation.amountInvalid');
  if (amountYen === 0 && !isOptional) return t('common.validation.amountZero');
  return amountYen > LIMITS.amountYen
    ? t('common.validation.amountTooLarge', {max: formatYen(LIMITS.amountYen)})
    : null;
}

/** The message for a text field, or null. Unlike maxLength, it never truncates pasted text. */
export function validateText(
  text: string,
  maxLength: number,
  {isOptional = false} = {},
): string | null {
  if (text.trim() === '' && !isOptional) return t('common.validation.required');
  return text.length > maxLength ? t('common.validation.tooLong', {max: maxLength}) : null;
}
