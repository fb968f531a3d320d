import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {useAction} from '@/hooks/useAction';
import {useTranslation} from 'react-i18next';
import {AuthShell} from '../AuthShell';
import {useBiometricsName, useSessionManager} from '../useSession';
import {BiometricsIcon} from './BiometricsIcon';
import {useEnableBiometrics} from './useEnableBiometrics';

export function BiometricsOfferScreen({password}: {password: string}) {
  const {t} = useTranslation();
  const kind = useBiometricsName();
  const enableBiometrics = useAction(useEnableBiometrics());
  const declineBiometrics = useAction(useSessionManager().declineBiometrics);
  return (
    <AuthShell
      title={t('auth.biometrics.title', {kind})}
      subtitle={t('auth.biometrics.explanation')}
      secondaryActions={
        <Button
          variant="text"
          label={t('auth.biometrics.decline')}
          isDisabled={enableBiometrics.isPending}
          onPress={declineBiometrics.run}
        />
      }
    >
      <BiometricsIcon />
      <Text variant="secondary" color="label" className="text-center">
        {t('auth.biometrics.fallback', {kind})}
      </Text>
      <Button
        label={t('auth.biometrics.enable', {kind})}
        isLoading={enableBiometrics.isPending}
        onPress={() => enableBiometrics.run(password)}
      />
    </AuthShell>
  );
}
