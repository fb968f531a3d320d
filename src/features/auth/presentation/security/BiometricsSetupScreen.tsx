import {Notice} from '@/components/ui/Notice';
import type {ScreenProps} from '@/navigation/routes';
import {useTranslation} from 'react-i18next';
import {useEnableBiometrics} from '../lock/useEnableBiometrics';
import {useBiometricsName} from '../useSession';
import {PasswordPromptScreen} from './PasswordPromptScreen';

export function BiometricsSetupScreen({navigation}: ScreenProps<'BiometricsSetup'>) {
  const {t} = useTranslation();
  const kind = useBiometricsName();
  const enableBiometrics = useEnableBiometrics();
  return (
    <PasswordPromptScreen
      title={t('auth.biometrics.title', {kind})}
      submitLabel={t('auth.biometrics.enable', {kind})}
      onSubmit={async password => {
        if (await enableBiometrics(password)) navigation.goBack();
      }}
    >
      <Notice message={t('auth.biometrics.fallback', {kind})} />
    </PasswordPromptScreen>
  );
}
