import type {ColorToken} from '@/theme/colors';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {Icon} from './Icon';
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
  onPress?: () => void;
}

function HeroFigure({
  label,
  value,
  valueColor = 'on-primary',
  testID,
  onPress,
  variant,
  className = '',
}: HeroFigureProps & {variant: TextVariant; className?: string}) {
  const content = (
    <>
      <View className="flex-row items-center gap-0.5">
        <Text variant="caption" color="hero-label" className="shrink">
          {label}
        </Text>
        {onPress && <Icon icon={ChevronRight} color="hero-label" size={14} />}
      </View>
      <Text testID={testID} variant={variant} color={valueColor}>
        {value}
      </Text>
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${className} active:opacity-60`}>
      {content}
    </Pressable>
  );
}

export function HeroCard({children, ...figure}: HeroFigureProps & {children?: ReactNode}) {
  const {width, fontScale} = useWindowDimensions();
  return (
    <View className="gap-3 rounded-3xl bg-hero p-5">
      <HeroFigure
        {...figure}
        variant={pickValueVariant(figure.value, (width - HORIZONTAL_INSET) / fontScale)}
      />
      {children}
    </View>
  );
}

/** Tiles sit side by side, and stack when their figures are too long. */
export function HeroTiles({tiles}: {tiles: readonly HeroFigureProps[]}) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map(tile => (
        <HeroFigure
          key={tile.label}
          {...tile}
          variant="bodyStrong"
          className="min-w-[45%] max-w-full grow rounded-xl bg-hero-tile px-3 py-2"
        />
      ))}
    </View>
  );
}
