import {useColors} from '@/theme/colors';
import {type ReactNode, type Ref, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {MAX_FONT_SCALE} from '../ui/Text';
import {type FieldText, FormField, getFieldBoxClass} from './FormField';

const FONT_CLASSES = {
  body: 'font-regular text-[16px]',
  bodyStrong: 'font-strong text-[16px]',
  figure: 'font-strong text-[26px]',
};

interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: keyof typeof FONT_CLASSES;
}

/** A themed input without a label or border. Give it an aria-label. */
export function BareInput({variant = 'body', style, ...props}: BareInputProps) {
  const colors = useColors();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      className={`min-h-11 min-w-0 flex-1 px-0 py-2 text-ink outline-none ${FONT_CLASSES[variant]}`}
      style={[styles.input, style]}
      {...props}
    />
  );
}

export interface TextFieldProps extends FieldText, BareInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} hint={hint} error={error}>
      <View className={getFieldBoxClass(error, isFocused)}>
        {leading}
        <BareInput
          aria-label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
    </FormField>
  );
}

// Android pads to the font's bounding box, which is 2.9 em for Noto Sans JP.
const styles = StyleSheet.create({input: {includeFontPadding: false, textAlignVertical: 'center'}});
