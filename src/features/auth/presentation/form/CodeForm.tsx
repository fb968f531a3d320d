import {FormField} from '@/components/form/FormField';
import {TextField} from '@/components/form/TextField';
import {Button} from '@/components/ui/Button';
import {ErrorNotice} from '@/components/ui/ErrorNotice';
import {useAction} from '@/hooks/useAction';
import {CODE_LENGTH} from '@aotoji/books/api/auth';
import {ApiError} from '@aotoji/books/api/errors';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CodeBoxes} from './CodeBoxes';

const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  codeKind: 'sent' | 'authenticator' | 'recovery';
  onSubmit: (code: string) => Promise<unknown>;
  /** Requests a new challenge. */
  onRestart: () => Promise<unknown>;
  autoFocus?: boolean;
}

/** Compares with the clock, because timers pause while the user is in their mail app. */
function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  useEffect(() => {
    const endMs = Date.now() + durationSeconds * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((endMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [durationSeconds]);
  return remainingSeconds;
}

/** Submits on the last digit. Render with `key={challengeToken}`. */
export function CodeForm({codeKind, onSubmit, onRestart, autoFocus = true}: CodeFormProps) {
  const {t} = useTranslation();
  const [code, setCode] = useState('');
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);
  const restartChallenge = useAction(onRestart);
  const {mutate: submitCode, isPending, error} = useMutation({mutationFn: onSubmit, gcTime: 0});
  const isExpired = error instanceof ApiError && error.code === 'code_expired';
  const isResendDelayed = remainingSeconds > 0 && !isExpired;
  const restartLabel = t(codeKind === 'sent' ? 'auth.code.resend' : 'auth.code.restart');

  function changeDigits(digits: string) {
    if (isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) submitCode(digits, {onError: () => setCode('')});
  }

  return (
    <>
      {codeKind === 'recovery' ? (
        <TextField
          label={t('auth.code.recoveryLabel')}
          value={code}
          onChangeText={setCode}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      ) : (
        <FormField label={t(isPending ? 'auth.code.checking' : 'auth.code.label')}>
          <CodeBoxes
            value={code}
            onChange={changeDigits}
            hasError={error !== null && code === ''}
            autoFocus={autoFocus}
          />
        </FormField>
      )}
      <ErrorNotice error={error} />
      {codeKind === 'recovery' && !isExpired && (
        <Button
          label={t('auth.code.submit')}
          isDisabled={code.trim() === ''}
          isLoading={isPending}
          onPress={() => submitCode(code)}
        />
      )}
      {(codeKind === 'sent' || isExpired) && (
        <Button
          variant={isExpired ? 'primary' : 'secondary'}
          size="compact"
          label={
            isResendDelayed ? t('auth.code.resendIn', {seconds: remainingSeconds}) : restartLabel
          }
          isDisabled={isResendDelayed}
          isLoading={restartChallenge.isPending}
          onPress={restartChallenge.run}
        />
      )}
    </>
  );
}
