import {confirmAction} from '@/components/ui/Dialog';
import {Notice} from '@/components/ui/Notice';
import {PasswordPromptScreen} from '@/features/auth/presentation/security/PasswordPromptScreen';
import {useSessionManager} from '@/features/auth/presentation/useSession';
import {useUserRuntime} from '@/store/hooks';
import {useTranslation} from 'react-i18next';
import {deleteUser} from '../../data/deleteUser';

export function ConfirmDeletionScreen() {
  const {t} = useTranslation();
  const runtime = useUserRuntime();
  const {eraseUser} = useSessionManager();

  async function confirmDeletion(password: string) {
    // The keyboard's return key submits the form too, so the form alone is not enough.
    const isConfirmed = await confirmAction({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage', {email: runtime.user.email}),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteUser(runtime, password);
    await eraseUser(runtime.user.id);
  }

  return (
    <PasswordPromptScreen
      title={t('settings.deletion.title')}
      submitLabel={t('settings.deletion.submit')}
      isDestructive
      onSubmit={confirmDeletion}
    >
      <Notice tone="warning" message={t('settings.deletion.warning')} />
    </PasswordPromptScreen>
  );
}
