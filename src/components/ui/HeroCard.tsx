import type {ColorToken} from '@/theme/colors';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Text, type TextVariant} from './Text';

const HORIZONTAL_INSET = 80;

/** The largest size that keeps `value` on one line; half-width characters are about 0.58 em. */
function pickValueVariant(value: string, availableWidth: number): TextVariant {
  const widthInEms = [...value].reduce(
    (total, character) => total + (character < '\u3000' ? 0.58 : 1),
    0,
  );
  if (widthInEms * 36 <= availableWidth) return 'display';
  return widthInEms * 28 <= availableWidth ? 'figure' : 'title';
}

interface HeroFigureProps {
  label: string;
  value: string;
  valueColor?: ColorToken;
  /** Set on the value. */
  testID?: string;
}

export function HeroCard({
  label,
  value,
  valueColor = 'on-primary',
  testID,
  children,
}: HeroFigureProps & {children?: ReactNode}) {
  const {width, fontScale} = useWindowDimensions();
  return (
    <View className="gap-3 rounded-3xl bg-hero p-5">
      <View>
        <Text variant="caption" color="hero-label">
          {label}
        </Text>
        <Text
          testID={testID}
          variant={pickValueVariant(value, (width - HORIZONTAL_INSET) / fontScale)}
          color={valueColor}
        >
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Tiles sit side by side, and stack when their figures are too long. */
export function HeroTiles({tiles}: {tiles: readonly HeroFigureProps[]}) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map(({label, value, valueColor = 'on-primary', testID}) => (
        <View key={label} className="min-w-[45%] grow rounded-xl bg-hero-tile px-3 py-2">
          <Text variant="caption" color="hero-label">
            {label}
          </Text>
          <Text testID={testID} variant="bodyStrong" color={valueColor}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
