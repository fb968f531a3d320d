import {Card} from '@/components/ui/Card';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {SectionHeader} from '@/components/ui/SectionHeader';
import {showToast} from '@/components/ui/Toast';
import {useFormatters} from '@/i18n/useFormatters';
import type {ScreenProps} from '@/navigation/routes';
import {useUserRuntime} from '@/store/hooks';
import {changeMfaEndpoint, confirmMfaEndpoint, type MfaSetup} from '@aotoji/books/api/auth';
import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CodeForm} from '../form/CodeForm';
import {AuthenticatorKeyCard} from './AuthenticatorKeyCard';
import {PasswordPromptScreen} from './PasswordPromptScreen';
import {RecoveryCodesScreen} from './RecoveryCodesScreen';
import {useUser} from './useUser';

/** The password is kept for requesting a new code. */
type PendingSetup = Exclude<MfaSetup, {method: 'none'}> & {password: string};

/** Asks for the password, then a confirming code, then shows any recovery codes. */
export function MfaSetupScreen({navigation, route}: ScreenProps<'MfaSetup'>) {
  const {method} = route.params;
  const {t} = useTranslation();
  const {language} = useFormatters();
  const {api, user} = useUserRuntime();
  const {refetch: refetchUser} = useUser();
  const [setup, setSetup] = useState<PendingSetup | null>(null);
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>([]);
  const title = t(`auth.security.setupTitles.${method}`);

  async function finishSetup(newRecoveryCodes: string[]) {
    await refetchUser();
    showToast({message: t('auth.security.methodChanged')});
    if (newRecoveryCodes.length > 0) setRecoveryCodes(newRecoveryCodes);
    else navigation.goBack();
  }

  async function startSetup(password: string) {
    const result = await api.call(changeMfaEndpoint, {password, method, language});
    if (result.method === 'none') await finishSetup([]);
    else setSetup({...result, password});
  }

  async function confirmSetup(challengeToken: string, code: string) {
    const result = await api.call(confirmMfaEndpoint, {challengeToken, code});
    await finishSetup(result.recoveryCodes);
  }

  if (recoveryCodes.length > 0) return <RecoveryCodesScreen codes={recoveryCodes} />;
  if (!setup) {
    const isTurningOff = method === 'none';
    return (
      <PasswordPromptScreen
        title={title}
        submitLabel={t(isTurningOff ? 'auth.security.turnOff' : 'common.next')}
        isDestructive={isTurningOff}
        onSubmit={startSetup}
      >
        {isTurningOff && <Notice tone="warning" message={t('auth.security.turnOffWarning')} />}
      </PasswordPromptScreen>
    );
  }
  return (
    <Screen title={title}>
      {setup.method === 'totp' ? (
        <>
          <SectionHeader title={t('auth.totp.addStep')} />
          <AuthenticatorKeyCard secret={setup.secret} uri={setup.uri} />
          <SectionHeader title={t('auth.totp.confirmStep')} />
        </>
      ) : (
        <Notice icon={Mail} message={t('auth.code.instructions.email', {email: user.email})} />
      )}
      <Card>
        <CodeForm
          key={setup.challengeToken}
          codeKind={setup.method === 'totp' ? 'authenticator' : 'sent'}
          autoFocus={setup.method === 'email'}
          onSubmit={code => confirmSetup(setup.challengeToken, code)}
          onRestart={() => startSetup(setup.password)}
        />
      </Card>
    </Screen>
  );
}
