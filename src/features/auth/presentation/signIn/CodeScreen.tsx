import {Button} from '@/components/ui/Button';
import {useHardwareBack} from '@/navigation/useHardwareBack';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CodeStep} from '../../data/signInSteps';
import {AuthShell} from '../AuthShell';
import {CodeForm} from '../form/CodeForm';

interface CodeScreenProps {
  step: CodeStep;
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onRestart: () => Promise<void>;
  onBack: () => void;
}

export function CodeScreen({step, email, onBack, ...handlers}: CodeScreenProps) {
  const {t} = useTranslation();
  const [isRecovering, setIsRecovering] = useState(false);
  useHardwareBack(onBack);
  const isTotp = step.method === 'totp';
  const usualCodeKind = isTotp ? 'authenticator' : 'sent';
  const codeKind = isRecovering ? 'recovery' : usualCodeKind;
  return (
    <AuthShell
      title={t(step.isSecondStep ? 'auth.code.secondStepTitle' : 'auth.code.title')}
      subtitle={
        isRecovering
          ? t('auth.code.recoveryInstructions')
          : t(`auth.code.instructions.${step.method}`, {email})
      }
      secondaryActions={
        <>
          {isTotp && (
            <Button
              variant="text"
              size="compact"
              label={t(isRecovering ? 'auth.code.useAuthenticator' : 'auth.code.useRecoveryCode')}
              onPress={() => setIsRecovering(!isRecovering)}
            />
          )}
          <Button variant="text" size="compact" label={t('common.back')} onPress={onBack} />
        </>
      }
    >
      <CodeForm key={codeKind} codeKind={codeKind} {...handlers} />
    </AuthShell>
  );
}
