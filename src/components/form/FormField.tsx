import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../ui/Text';

export interface FieldText {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
}

export function getFieldBoxClass(error: FieldText['error'], isFocused = false): string {
  const focusBorderClass = isFocused ? 'border-primary' : 'border-outline';
  return `min-h-14 flex-row items-center gap-2 rounded-xl border bg-card px-4 ${error ? 'border-danger' : focusBorderClass}`;
}

export function FieldError({error}: Pick<FieldText, 'error'>) {
  return error ? (
    <Text role="alert" variant="caption" color="danger">
      {error}
    </Text>
  ) : null;
}

export function FormField({label, hint, error, children}: FieldText & {children: ReactNode}) {
  return (
    <View className="gap-1.5">
      <Text variant="label" color="label">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
