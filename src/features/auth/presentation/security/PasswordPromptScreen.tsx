import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {ErrorNotice} from '@/components/ui/ErrorNotice';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {passwordConfirmationSchema} from '@aotoji/books/api/auth';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PasswordField} from '../form/PasswordField';
import {useAuthForm} from '../form/useAuthForm';

interface PasswordPromptScreenProps {
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit: (password: string) => Promise<unknown>;
  /** Shown above the field. */
  children?: ReactNode;
}

/** Asks for the password before a sensitive change. */
export function PasswordPromptScreen({
  title,
  submitLabel,
  isDestructive = false,
  onSubmit,
  children,
}: PasswordPromptScreenProps) {
  const {t} = useTranslation();
  const form = useAuthForm(passwordConfirmationSchema, {password: ''}, ({password}) =>
    onSubmit(password),
  );
  return (
    <Screen
      title={title}
      footer={
        <Button
          className="flex-1"
          variant={isDestructive ? 'danger' : 'primary'}
          label={submitLabel}
          isLoading={form.isPending}
          onPress={form.submitForm}
        />
      }
    >
      {children}
      <Card>
        <Text variant="secondary" color="label">
          {t('auth.security.passwordPrompt')}
        </Text>
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          onSubmitEditing={form.submitForm}
        />
        <ErrorNotice error={form.error} />
      </Card>
    </Screen>
  );
}
