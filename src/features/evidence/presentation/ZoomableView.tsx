import {IconButton} from '@/components/ui/Button';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue} from 'react-native-reanimated';

const MAX_SCALE = 6;
const ZOOM_STEP = 2;

/** Pinch, drag and double-tap, with buttons for people who cannot pinch. */
export function ZoomableView({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const transform = useSharedValue({scale: 1, x: 0, y: 0});

  function applyTransform(scaleFactor: number, deltaX = 0, deltaY = 0) {
    'worklet';
    const previous = transform.get();
    const scale = clamp(previous.scale * scaleFactor, 1, MAX_SCALE);
    const appliedFactor = scale / previous.scale;
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    transform.set({
      scale,
      x: clamp(previous.x * appliedFactor + deltaX, -maxX, maxX),
      y: clamp(previous.y * appliedFactor + deltaY, -maxY, maxY),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(event => applyTransform(event.scaleChange)),
    Gesture.Pan().onChange(event => applyTransform(1, event.changeX, event.changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => applyTransform(transform.get().scale > 1 ? 1 / MAX_SCALE : ZOOM_STEP)),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.get();
    return {flex: 1, transform: [{translateX: x}, {translateY: y}, {scale}]};
  }, [transform]);

  return (
    <View className="flex-1 overflow-hidden bg-viewer">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <Animated.View style={zoomStyle}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-5 right-5 gap-2">
        <IconButton
          variant="onDark"
          icon={ZoomIn}
          label={t('evidence.zoomIn')}
          onPress={() => applyTransform(ZOOM_STEP)}
        />
        <IconButton
          variant="onDark"
          icon={ZoomOut}
          label={t('evidence.zoomOut')}
          onPress={() => applyTransform(1 / ZOOM_STEP)}
        />
      </View>
    </View>
  );
}
