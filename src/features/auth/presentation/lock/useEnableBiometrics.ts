import {showToast} from '@/components/ui/Toast';
import {useTranslation} from 'react-i18next';
import {useSessionManager} from '../useSession';

/** The returned function shows its outcome as a toast, and resolves to whether it succeeded. */
export function useEnableBiometrics(): (password: string) => Promise<boolean> {
  const {t} = useTranslation();
  const {enableBiometrics} = useSessionManager();
  return async password => {
    const isEnabled = await enableBiometrics(password);
    showToast({
      message: t(isEnabled ? 'auth.biometrics.enabled' : 'auth.biometrics.failed'),
      isError: !isEnabled,
    });
    return isEnabled;
  };
}
