import {useColors} from '@/theme/colors';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

/** A stitch-bound ledger (和綴じ) with a check mark. */
export function BrandMark({size = 56}: {size?: number}) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 64 64"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect width={64} height={64} rx={15} fill={colors.primary} />
        <Rect x={16} y={12} width={32} height={40} rx={3} fill={colors['on-primary']} />
        <Path
          d="M23 12v40M16 20h7M16 28h7M16 36h7M16 44h7"
          stroke={colors.primary}
          strokeWidth={1.6}
        />
        <Path d="m29 32.5 4.5 4.5 8.5-10" stroke={colors.primary} strokeWidth={3.4} />
      </Svg>
    </View>
  );
}
