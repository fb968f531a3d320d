import {Button} from '@/components/ui/Button';
import {ErrorNotice} from '@/components/ui/ErrorNotice';
import {useAction} from '@/hooks/useAction';
import {passwordConfirmationSchema} from '@aotoji/books/api/auth';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AuthShell} from '../AuthShell';
import {PasswordField} from '../form/PasswordField';
import {useAuthForm} from '../form/useAuthForm';
import {useBiometricsName, useSessionManager, useSessionState} from '../useSession';
import {BiometricsIcon} from './BiometricsIcon';

/** Prompts for biometrics at once, and asks for the password if they fail or are unavailable. */
export function LockScreen() {
  const {t} = useTranslation();
  const kind = useBiometricsName();
  const sessionManager = useSessionManager();
  const {deviceSignIn, biometricsKind} = useSessionState();
  const [isPasswordShown, setIsPasswordShown] = useState(biometricsKind === null);
  const signOut = useAction(sessionManager.signOut);
  const form = useAuthForm(passwordConfirmationSchema, {password: ''}, ({password}) =>
    sessionManager.unlockWithPassword(password),
  );
  const {mutate: promptBiometrics, isPending: isPrompting} = useMutation({
    mutationFn: sessionManager.unlockWithBiometrics,
    onSettled: () => setIsPasswordShown(true),
  });
  useEffect(() => {
    if (biometricsKind) promptBiometrics();
  }, [biometricsKind, promptBiometrics]);

  return (
    <AuthShell
      title={t('auth.lock.title')}
      subtitle={deviceSignIn?.user.email}
      secondaryActions={
        <Button
          variant="text"
          size="compact"
          label={t('auth.lock.signInAgain')}
          onPress={signOut.run}
        />
      }
    >
      {isPasswordShown ? (
        <>
          <PasswordField
            control={form.control}
            name="password"
            label={t('auth.password')}
            onSubmitEditing={form.submitForm}
          />
          <ErrorNotice error={form.error} />
          <Button
            label={t('auth.lock.withPassword')}
            isLoading={form.isPending}
            onPress={form.submitForm}
          />
        </>
      ) : (
        <BiometricsIcon />
      )}
      {biometricsKind && (
        <Button
          variant="secondary"
          label={t('auth.lock.withBiometrics', {kind})}
          isLoading={isPrompting}
          onPress={promptBiometrics}
        />
      )}
    </AuthShell>
  );
}
