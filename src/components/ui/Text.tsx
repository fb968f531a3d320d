import {type ColorToken, useColors} from '@/theme/colors';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-strong text-[36px] leading-[48px]',
  figure: 'font-strong text-[28px] leading-[40px]',
  title: 'font-strong text-[22px] leading-[32px]',
  heading: 'font-strong text-[18px] leading-[26px]',
  bodyStrong: 'font-strong text-[16px] leading-[24px]',
  body: 'font-regular text-[16px] leading-[24px]',
  label: 'font-strong text-[14px] leading-[21px]',
  secondary: 'font-regular text-[14px] leading-[22px]',
  captionStrong: 'font-strong text-[12px] leading-[18px]',
  caption: 'font-regular text-[12px] leading-[18px]',
};
export type TextVariant = keyof typeof VARIANT_CLASSES;

/** WCAG asks for text up to 200%; the largest iOS settings go well beyond what layouts can hold. */
export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color = 'ink',
  className = '',
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      // Android would pad to the font's bounding box, which is 2.9 em for Noto Sans JP.
      style={[{color: colors[color], includeFontPadding: false}, style]}
      {...props}
    />
  );
}
