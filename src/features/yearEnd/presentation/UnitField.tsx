import {TextField, type TextFieldProps} from '@/components/form/TextField';
import {Text} from '@/components/ui/Text';

/** A whole number with its unit after it, such as 60 % or 4 years. */
export function UnitField({unit, ...field}: TextFieldProps & {unit: string}) {
  return (
    <TextField
      inputMode="numeric"
      returnKeyType="done"
      variant="bodyStrong"
      selectTextOnFocus
      trailing={<Text color="muted">{unit}</Text>}
      {...field}
    />
  );
}
