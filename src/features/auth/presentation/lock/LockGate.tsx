import {type ReactNode, useEffect} from 'react';
import {AppState, BackHandler, Keyboard, Modal, Platform, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {useSessionManager, useSessionState} from '../useSession';
import {LockScreen} from './LockScreen';

const BACKGROUND_TIMEOUT_MS = 60_000;

/** Calls `onTimeout` on returning from a long enough time in the background. */
function watchBackgroundTime(onTimeout: () => void): () => void {
  let backgroundStartMs: number | null = null;
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') backgroundStartMs ??= Date.now();
    if (state !== 'active' || backgroundStartMs === null) return;
    const elapsedMs = Date.now() - backgroundStartMs;
    backgroundStartMs = null;
    // A negative time means that the clock was set back.
    if (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0) onTimeout();
  });
  return () => subscription.remove();
}

/** Covers open sheets and dialogs too. iOS cannot present a modal while another is showing. */
function LockOverlay() {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      <LockScreen />
    </FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      <LockScreen />
    </Modal>
  );
}

/** Locks after time in the background. The children stay mounted, so nothing typed is lost. */
export function LockGate({children}: {children: ReactNode}) {
  const {lockSession} = useSessionManager();
  const {status, deviceSignIn} = useSessionState();
  const isLocked = status === 'locked';
  // Not while locked: on Android the biometric prompt itself can send the app to the background.
  const shouldWatch = !isLocked && deviceSignIn?.biometricsChoice === 'enabled';

  useEffect(() => {
    if (!shouldWatch) return;
    return watchBackgroundTime(() => {
      Keyboard.dismiss();
      lockSession();
    });
  }, [shouldWatch, lockSession]);

  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} className="flex-1">
        {children}
      </View>
      {isLocked && <LockOverlay />}
    </>
  );
}
