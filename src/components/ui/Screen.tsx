import {useHardwareBack} from '@/navigation/useHardwareBack';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from './Button';
import {Text} from './Text';

interface ScreenProps {
  /** Shows a header with a back button. */
  title?: string;
  headerRight?: ReactNode;
  /** Replaces going back, for a screen with steps of its own. */
  onBack?: () => void;
  /** Pinned under the thumb, as a row. Give the main button `className="flex-1"`. */
  footer?: ReactNode;
  /** False for a screen that brings its own list; the children then get no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

function ScreenHeader({
  title,
  headerRight,
  onBack,
}: Pick<ScreenProps, 'title' | 'headerRight' | 'onBack'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useHardwareBack(isFocused ? onBack : undefined);
  return (
    <View className="min-h-16 flex-row items-center gap-1 py-2 pl-2 pr-5">
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {headerRight}
    </View>
  );
}

export function Screen({footer, isScrollable = true, children, ...header}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize for the keyboard, so it needs padding too.
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View
        className="flex-1"
        style={{paddingTop: insets.top, paddingBottom: footer ? 0 : insets.bottom}}
      >
        {header.title !== undefined && <ScreenHeader {...header} />}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3 px-5 pb-6 pt-1"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
      </View>
      {footer && (
        <View
          className="flex-row items-center gap-3 border-t border-border bg-card px-5 pt-3"
          style={{paddingBottom: Math.max(insets.bottom, 12)}}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
