import {createApiClient} from '@/api/client';
import {TextField} from '@/components/form/TextField';
import {Button} from '@/components/ui/Button';
import {ErrorNotice} from '@/components/ui/ErrorNotice';
import {Notice} from '@/components/ui/Notice';
import {useFormatters} from '@/i18n/useFormatters';
import {useServices} from '@/services/context';
import {type Credentials, credentialsSchema, newCredentialsSchema} from '@aotoji/books/api/auth';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useState} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  type CodeStep,
  type SignInMode,
  type SignInStep,
  submitCredentials,
} from '../../data/signInSteps';
import {AuthShell} from '../AuthShell';
import {PasswordField} from '../form/PasswordField';
import {useAuthForm} from '../form/useAuthForm';
import {useSessionManager, useSessionState} from '../useSession';
import {CodeScreen} from './CodeScreen';

export type SignInParamList = Record<SignInMode, {email: string}>;

/** Sign-in, sign-up and reset: each takes an address and a password, then any codes required. */
export function CredentialsScreen({
  navigation,
  route,
}: NativeStackScreenProps<SignInParamList, SignInMode>) {
  const mode = route.name;
  const isSignIn = mode === 'signIn';
  const {t} = useTranslation();
  const {language} = useFormatters();
  const {apiBaseUrl, files} = useServices();
  const {startSession} = useSessionManager();
  const {signOutReason} = useSessionState();
  const [pending, setPending] = useState<{step: CodeStep; credentials: Credentials} | null>(null);

  async function showStep(step: SignInStep, credentials: Credentials): Promise<void> {
    if ('token' in step) await startSession(step, credentials.password);
    else setPending({step, credentials});
  }

  async function startSignIn(credentials: Credentials): Promise<void> {
    const api = createApiClient({baseUrl: apiBaseUrl, files});
    await showStep(await submitCredentials(api, mode, credentials, language), credentials);
  }

  const form = useAuthForm(
    isSignIn ? credentialsSchema : newCredentialsSchema,
    {email: route.params.email, password: ''},
    startSignIn,
  );
  const openMode = (nextMode: SignInMode) =>
    navigation.navigate(nextMode, {email: form.getValues('email')});

  if (pending) {
    const {step, credentials} = pending;
    return (
      <CodeScreen
        key={step.challengeToken}
        step={step}
        email={credentials.email}
        onSubmit={async code => showStep(await step.submitCode(code), credentials)}
        onRestart={() => startSignIn(credentials)}
        onBack={() => setPending(null)}
      />
    );
  }
  return (
    <AuthShell
      title={t(`auth.modes.${mode}.title`)}
      subtitle={t(`auth.modes.${mode}.subtitle`)}
      secondaryActions={
        isSignIn ? (
          <>
            <Button
              variant="secondary"
              label={t('auth.createAccount')}
              onPress={() => openMode('signUp')}
            />
            <Button
              variant="text"
              size="compact"
              label={t('auth.forgotPassword')}
              onPress={() => openMode('reset')}
            />
          </>
        ) : (
          <Button
            variant="text"
            size="compact"
            label={t('auth.backToSignIn')}
            onPress={navigation.goBack}
          />
        )
      }
    >
      {isSignIn && signOutReason && (
        <Notice
          tone={signOutReason === 'accountDeleted' ? 'neutral' : 'warning'}
          message={t(`auth.${signOutReason}`)}
        />
      )}
      <Controller
        control={form.control}
        name="email"
        render={({field: {ref, value, onChange}, fieldState}) => (
          <TextField
            ref={ref}
            label={t('auth.email')}
            value={value}
            onChangeText={onChange}
            error={fieldState.error?.message}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t(mode === 'reset' ? 'auth.newPassword' : 'auth.password')}
        isNew={!isSignIn}
        onSubmitEditing={form.submitForm}
      />
      <ErrorNotice error={form.error} />
      <Button
        label={t(`auth.modes.${mode}.submit`)}
        isLoading={form.isPending}
        onPress={form.submitForm}
      />
    </AuthShell>
  );
}
