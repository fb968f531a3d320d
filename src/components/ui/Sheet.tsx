import {useColors} from '@/theme/colors';
import X from 'lucide-react-native/icons/x';
import {
  type ComponentRef,
  createContext,
  type ReactNode,
  use,
  useEffect,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, useWindowDimensions, View} from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from './Button';
import {Text} from './Text';
import {ToastHost} from './Toast';

const MAX_HEIGHT_FRACTION = 0.85;

/** Lets a nested sheet hide the one that it covers from screen readers. */
const CoverParentContext = createContext<((isCovered: boolean) => void) | null>(null);

export interface SheetControl {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
}

interface SheetProps extends SheetControl {
  title: string;
  /** Defaults to, and is capped at, 85% of the window. */
  height?: number;
  /** Pinned above the scrolling content. */
  header?: ReactNode;
  /** Pinned below it, as a row. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * iOS cannot present a modal while a sibling modal is showing or closing. To open a sheet from a
 * sheet, render it inside the first; do not call confirmAction or a system picker from one.
 */
export function Sheet({isOpen, ...props}: SheetProps) {
  // Mounted only while open: the library hides a sheet that is reopened during its close animation.
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  height = Infinity,
  header,
  footer,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const sheetRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = use(CoverParentContext);

  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.open();
  }, []);

  return (
    <RawBottomSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      openDuration={220}
      closeDuration={150}
      height={Math.min(height + insets.bottom, maxHeight)}
      onClose={onClose}
      customModalProps={{statusBarTranslucent: true, 'aria-label': title, 'aria-hidden': isCovered}}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: {paddingTop: insets.top},
        container: {
          // The library reads `height` only when opening, and split screen can shrink the window.
          maxHeight,
          flexShrink: 1,
          backgroundColor: colors.card,
          borderTopLeftRadius: 24,
          borderTopRightRadius: 24,
        },
        draggableIcon: {width: 40, height: 4, marginBottom: 0, backgroundColor: colors.outline},
      }}
    >
      <CoverParentContext value={setIsCovered}>
        <View className="flex-1" style={{paddingBottom: insets.bottom}}>
          <View className="flex-row items-center py-1 pl-5 pr-2">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t('common.close')}
              onPress={() => sheetRef.current?.close()}
            />
          </View>
          {header && <View className="px-5 pb-2">{header}</View>}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-5 pb-4"
          >
            {children}
          </ScrollView>
          {footer && (
            <View className="flex-row gap-3 border-t border-border px-5 py-3">{footer}</View>
          )}
          <ToastHost />
        </View>
      </CoverParentContext>
    </RawBottomSheet>
  );
}
