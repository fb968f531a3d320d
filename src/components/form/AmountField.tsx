import {LIMITS} from '@aotoji/books/limits';
import {formatNumber, parseYen} from '@aotoji/books/yen';
import {Text} from '../ui/Text';
import {TextField, type TextFieldProps} from './TextField';

/** Groups digits as they are typed. Text that is no amount is kept, so that its error can show. */
export function regroupAmountText(text: string): string {
  // Typing or deleting a digit leaves the commas misplaced, so they are ignored.
  const amountYen = parseYen(text.replaceAll(',', ''));
  // Deleting the 1 of "1,000" must keep the zeros for the digit typed next.
  const hasLeadingZero = /^,?0./.test(text);
  return amountYen === null || amountYen > LIMITS.amountYen || hasLeadingZero
    ? text
    : formatNumber(amountYen);
}

interface AmountFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Holds text: check it with validateAmountText and read it with parseYen. */
export function AmountField({onChangeText, variant = 'bodyStrong', ...field}: AmountFieldProps) {
  return (
    <TextField
      inputMode="numeric"
      returnKeyType="done"
      placeholder="0"
      variant={variant}
      leading={
        <Text variant={variant === 'figure' ? 'title' : 'bodyStrong'} color="muted">
          ¥
        </Text>
      }
      onChangeText={text => onChangeText(regroupAmountText(text))}
      {...field}
    />
  );
}
