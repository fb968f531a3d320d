import {ListCard} from '@/components/ui/Card';
import {ErrorState} from '@/components/ui/EmptyState';
import {ListRow, OptionRow, SwitchRow} from '@/components/ui/ListRow';
import {Screen} from '@/components/ui/Screen';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {Skeleton} from '@/components/ui/Skeleton';
import {showErrorToast, useAction} from '@/hooks/useAction';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useMainNavigation} from '@/navigation/routes';
import {mfaMethodSchema} from '@aotoji/books/api/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useBiometricsName, useSessionManager, useSessionState} from '../useSession';
import {useUser} from './useUser';

const LOW_RECOVERY_CODE_COUNT = 3;

/** Detects a face or fingerprint that was enrolled in the system settings after launch. */
function useEnrollmentCheck(): void {
  const {refreshBiometricsKind} = useSessionManager();
  const {biometricsKind} = useSessionState();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground && !biometricsKind) refreshBiometricsKind().catch(showErrorToast);
  }, [isForeground, biometricsKind, refreshBiometricsKind]);
}

function BiometricsRow() {
  useEnrollmentCheck();
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {deviceSignIn, biometricsKind} = useSessionState();
  const disableBiometrics = useAction(useSessionManager().disableBiometrics);
  const title = t('auth.biometrics.title', {kind: useBiometricsName()});
  const isEnabled = deviceSignIn?.biometricsChoice === 'enabled';
  if (!biometricsKind && !isEnabled)
    return <ListRow title={title} subtitle={t('auth.biometrics.unavailable')} />;
  return (
    <SwitchRow
      title={title}
      subtitle={t('auth.biometrics.explanation')}
      isOn={isEnabled}
      onChange={isOn => (isOn ? navigation.navigate('BiometricsSetup') : disableBiometrics.run())}
    />
  );
}

function SecondStepSection() {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  const {data: user, error, refetch} = useUser();
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!user) return <Skeleton heights={[190]} />;
  return (
    <>
      <ListCard>
        {mfaMethodSchema.options.map(method => (
          <OptionRow
            key={method}
            title={t(`auth.security.methods.${method}`)}
            subtitle={t(`auth.security.methodHints.${method}`)}
            isSelected={method === user.mfaMethod}
            onPress={() => {
              if (method !== user.mfaMethod) navigation.navigate('MfaSetup', {method});
            }}
          />
        ))}
      </ListCard>
      {user.mfaMethod === 'totp' && (
        <ListCard>
          <ListRow
            icon={LifeBuoy}
            tone={user.recoveryCodeCount <= LOW_RECOVERY_CODE_COUNT ? 'warning' : 'accent'}
            title={t('auth.recovery.title')}
            subtitle={t('auth.recovery.remaining', {count: user.recoveryCodeCount})}
            onPress={() => navigation.navigate('ReplaceRecoveryCodes')}
          />
          <ListRow
            icon={Smartphone}
            title={t('auth.security.moveAuthenticator')}
            subtitle={t('auth.security.moveAuthenticatorHint')}
            onPress={() => navigation.navigate('MfaSetup', {method: 'totp'})}
          />
        </ListCard>
      )}
    </>
  );
}

export function SecurityScreen() {
  const {t} = useTranslation();
  const navigation = useMainNavigation();
  return (
    <Screen title={t('auth.security.title')}>
      <SectionHeader title={t('auth.security.thisDevice')} />
      <ListCard>
        <BiometricsRow />
      </ListCard>
      <SectionHeader title={t('auth.security.secondStep')} />
      <SecondStepSection />
      <SectionHeader title={t('auth.password')} />
      <ListCard>
        <ListRow
          icon={KeyRound}
          title={t('auth.security.changePassword')}
          subtitle={t('auth.security.changePasswordHint')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
    </Screen>
  );
}
