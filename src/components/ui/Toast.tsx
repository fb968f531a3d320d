import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect, useId} from 'react';
import {AccessibilityInfo, Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {create} from 'zustand';
import {Button, type ButtonAction} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 7_000;
/** Keeps the toast clear of a screen's pinned footer. */
const FOOTER_CLEARANCE = 92;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: ButtonAction;
}

// A sheet covers the root host, so each sheet has its own. The last mounted host shows the toast.
const useToastStore = create<{toast: Toast | null; hostIds: string[]}>(() => ({
  toast: null,
  hostIds: [],
}));

/** Does nothing if another toast has replaced `toast`. */
export function hideToast(toast: Toast | null): void {
  if (useToastStore.getState().toast === toast) useToastStore.setState({toast: null});
}

export function showToast(toast: Toast): void {
  useToastStore.setState({toast});
  AccessibilityInfo.announceForAccessibility(toast.message);
  const needsLongDuration = toast.isError || toast.action || toast.message.includes('\n');
  setTimeout(() => hideToast(toast), needsLongDuration ? LONG_DURATION_MS : SHORT_DURATION_MS);
}

export function ToastHost() {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const {toast, hostIds} = useToastStore();
  useEffect(() => {
    // An earlier toast would cover the rows of the sheet that has just opened.
    useToastStore.setState(state => ({
      toast: state.hostIds.length > 0 ? null : state.toast,
      hostIds: [...state.hostIds, hostId],
    }));
    return () =>
      useToastStore.setState(state => ({hostIds: state.hostIds.filter(id => id !== hostId)}));
  }, [hostId]);
  if (!toast || hostIds.at(-1) !== hostId) return null;

  const {message, isError, action} = toast;
  // A sheet moves above the keyboard by itself.
  const keyboardHeight =
    hostIds.length === 1 && Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
  return (
    <View
      testID="toast"
      className="absolute left-5 right-5 min-h-14 flex-row items-center gap-3 rounded-2xl border border-hero-track bg-hero py-1.5 pl-4 pr-2"
      style={[
        {bottom: insets.bottom + keyboardHeight + FOOTER_CLEARANCE},
        !action && styles.passThrough,
      ]}
    >
      <Icon
        icon={isError ? CircleAlert : CircleCheck}
        color={isError ? 'hero-loss' : 'hero-gain'}
      />
      <Text variant="secondary" color="on-primary" className="flex-1">
        {message}
      </Text>
      {action && (
        <Button
          variant="onDark"
          size="compact"
          label={action.label}
          onPress={() => {
            hideToast(toast);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({passThrough: {pointerEvents: 'none'}});
