import {useColors} from '@/theme/colors';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 700;

/** Pulsing blocks with the heights of the content that is loading. */
export function Skeleton({heights}: {heights: readonly number[]}) {
  const {t} = useTranslation();
  const colors = useColors();
  const opacity = useSharedValue(0.4);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}), [opacity]);
  useEffect(
    () => opacity.set(withRepeat(withTiming(1, {duration: PULSE_DURATION_MS}), -1, true)),
    [opacity],
  );
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {heights.map((height, index) => (
        <Animated.View
          key={index}
          style={[{height, borderRadius: 16, backgroundColor: colors.border}, pulseStyle]}
        />
      ))}
    </View>
  );
}
