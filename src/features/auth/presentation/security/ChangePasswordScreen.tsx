import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {ErrorNotice} from '@/components/ui/ErrorNotice';
import {Notice} from '@/components/ui/Notice';
import {Screen} from '@/components/ui/Screen';
import {showToast} from '@/components/ui/Toast';
import type {ScreenProps} from '@/navigation/routes';
import {useApi} from '@/store/hooks';
import {changePasswordEndpoint} from '@aotoji/books/api/auth';
import {useTranslation} from 'react-i18next';
import {PasswordField} from '../form/PasswordField';
import {useAuthForm} from '../form/useAuthForm';
import {useSessionManager} from '../useSession';

export function ChangePasswordScreen({navigation}: ScreenProps<'ChangePassword'>) {
  const {t} = useTranslation();
  const api = useApi();
  const {updateFallbackPassword} = useSessionManager();
  const form = useAuthForm(
    changePasswordEndpoint.request,
    {password: '', newPassword: ''},
    async passwords => {
      await api.call(changePasswordEndpoint, passwords);
      await updateFallbackPassword(passwords.newPassword);
      showToast({message: t('auth.security.passwordChanged')});
      navigation.goBack();
    },
  );
  return (
    <Screen
      title={t('auth.security.changePassword')}
      footer={
        <Button
          className="flex-1"
          label={t('common.save')}
          isLoading={form.isPending}
          onPress={form.submitForm}
        />
      }
    >
      <Card>
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.currentPassword')}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          isNew
          onSubmitEditing={form.submitForm}
        />
        <ErrorNotice error={form.error} />
      </Card>
      <Notice tone="neutral" message={t('auth.modes.reset.subtitle')} />
    </Screen>
  );
}
