import {type ColorToken, type Tone, TONES, useColors} from '@/theme/colors';
import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, View} from 'react-native';

/** Import each icon from 'lucide-react-native/icons/<name>'; the package root bundles all 2,500. */
export type IconComponent = LucideIcon;

export function Icon({
  icon: Glyph,
  color = 'ink',
  size = 20,
}: {
  icon: IconComponent;
  color?: ColorToken;
  size?: number;
}) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

export function IconDisc({
  icon,
  tone = 'accent',
  size = 40,
}: {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}) {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONES[tone].backgroundClass}`}
      style={{width: size, height: size}}
    >
      <Icon icon={icon} color={TONES[tone].color} size={Math.max(14, size / 2)} />
    </View>
  );
}

/** Decorative: the surrounding control or text says what is in progress. */
export function Spinner({color = 'accent'}: {color?: ColorToken}) {
  const colors = useColors();
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
