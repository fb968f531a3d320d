import {createApiClient} from '@/api/client';
import {TextField} from '@/components/form/TextField';
import {Button} from '@/components/ui/Button';
import {LoadingScreen} from '@/components/ui/LoadingScreen';
import {Screen} from '@/components/ui/Screen';
import {useAction} from '@/hooks/useAction';
import {useServices} from '@/services/context';
import {UserRuntimeProvider} from '@/store/UserRuntimeProvider';
import {loginEndpoint, type Session, sessionSchema} from '@aotoji/books/api/auth';
import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SignOutContext} from './useSignOut';

function SignInForm({onSignedIn}: {onSignedIn: (session: Session) => void}) {
  const {t} = useTranslation();
  const {apiBaseUrl, files, keychain} = useServices();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const signIn = useAction(async () => {
    const session = await createApiClient({baseUrl: apiBaseUrl, files}).call(loginEndpoint, {
      email,
      password,
    });
    if ('mfaRequired' in session) return;
    await keychain.saveSecret(JSON.stringify(session), {requiresBiometrics: false});
    onSignedIn(session);
  });
  return (
    <Screen
      footer={
        <Button label={t('auth.modes.signIn.submit')} onPress={signIn.run} className="flex-1" />
      }
    >
      <TextField label={t('auth.email')} value={email} onChangeText={setEmail} />
      <TextField
        label={t('auth.password')}
        value={password}
        onChangeText={setPassword}
        secureTextEntry
      />
    </Screen>
  );
}

/** Renders its children, inside the user's runtime, only while someone is signed in. */
export function AuthGate({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const {keychain} = useServices();
  const [session, setSession] = useState<Session | null>();
  useEffect(() => {
    void keychain
      .readSecret({title: t('auth.modes.signIn.submit'), cancel: t('common.cancel')})
      .then(secret => setSession(secret ? sessionSchema.parse(JSON.parse(secret)) : null));
  }, [keychain, t]);

  async function signOut() {
    await keychain.clearSecret();
    setSession(null);
  }

  if (session === undefined) return <LoadingScreen />;
  if (session === null) return <SignInForm onSignedIn={setSession} />;
  return (
    <SignOutContext value={signOut}>
      <UserRuntimeProvider key={session.token} session={session} onSessionExpired={signOut}>
        {children}
      </UserRuntimeProvider>
    </SignOutContext>
  );
}
