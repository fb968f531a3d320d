import {Button} from '@/components/ui/Button';
import {Icon, type IconComponent, Spinner} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useServices} from '@/services/context';
import {useIsFocused} from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {CameraControl} from './useCamera';

/** The dark, full-screen ground of a camera screen. */
export function CameraLayout({children}: {children: ReactNode}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      className="flex-1 gap-3 bg-viewer px-5"
      style={{paddingTop: insets.top + 10, paddingBottom: insets.bottom + 20}}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </View>
  );
}

/** Takes the viewfinder's place to say why no photo can be taken. `children` are its actions. */
export function CameraMessage({
  icon,
  title,
  message,
  children,
}: {
  icon: IconComponent;
  title: string;
  message: string;
  children: ReactNode;
}) {
  return (
    <ScrollView
      className="flex-1 rounded-3xl bg-hero-tile"
      contentContainerClassName="grow justify-center gap-3 p-6"
    >
      <View className="items-center">
        <Icon icon={icon} color="hero-accent" size={36} />
      </View>
      <Text role="heading" variant="heading" color="on-primary" className="text-center">
        {title}
      </Text>
      <Text variant="secondary" color="hero-label" className="mb-2 text-center">
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

interface CameraFrameProps {
  control: CameraControl;
  isTorchOn?: boolean;
  hint?: string;
  /** An extra action shown when the camera cannot be used. */
  fallbackAction?: ReactNode;
}

export function CameraFrame({control, isTorchOn = false, hint, fallbackAction}: CameraFrameProps) {
  const {t} = useTranslation();
  const {camera, openSystemSettings} = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const {status} = control;

  if (status === 'denied' || status === 'failed') {
    return (
      <CameraMessage
        icon={CameraOff}
        title={t(`evidence.camera.${status}Title`)}
        message={t(`evidence.camera.${status}Message`)}
      >
        {status === 'denied' ? (
          <Button label={t('evidence.camera.openSettings')} onPress={openSystemSettings} />
        ) : (
          <Button label={t('common.retry')} onPress={control.restart} />
        )}
        {fallbackAction}
      </CameraMessage>
    );
  }
  return (
    <View className="flex-1 items-center justify-center overflow-hidden rounded-3xl bg-hero-tile">
      {status === 'granted' && (
        <camera.Viewfinder
          isActive={isFocused && isForeground}
          isTorchOn={isTorchOn}
          onReady={control.setViewfinder}
          onError={control.handleError}
        />
      )}
      {control.viewfinder ? (
        <View className="pointer-events-none absolute bottom-14 left-6 right-6 top-6 rounded-2xl border-2 border-hero-accent" />
      ) : (
        <Spinner color="on-primary" />
      )}
      {hint !== undefined && (
        <View className="absolute bottom-3 mx-3 rounded-2xl bg-viewer px-3 py-1">
          <Text variant="captionStrong" color="on-primary" className="text-center">
            {hint}
          </Text>
        </View>
      )}
    </View>
  );
}

export function ShutterButton({isDisabled, onPress}: {isDisabled: boolean; onPress: () => void}) {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('evidence.camera.shutter')}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-[72px] w-[72px] rounded-full border-4 border-on-primary p-1 active:opacity-60 ${isDisabled ? 'opacity-30' : ''}`}
    >
      <View className="flex-1 rounded-full bg-on-primary" />
    </Pressable>
  );
}
