import {Button} from '@/components/ui/Button';
import {confirmAction} from '@/components/ui/Dialog';
import {useSessionManager} from '@/features/auth/presentation/useSession';
import {useAction} from '@/hooks/useAction';
import {useLocalBooksState} from '@/store/hooks';
import LogOut from 'lucide-react-native/icons/log-out';
import {useTranslation} from 'react-i18next';

export function SignOutButton() {
  const {t} = useTranslation();
  const {signOut} = useSessionManager();
  const hasUnsyncedWork = useLocalBooksState(
    state => state.pendingChangeCount > 0 || state.evidenceJobs.some(job => !job.isUploaded),
  );
  const confirmSignOut = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('settings.signOut.title'),
      message: t(hasUnsyncedWork ? 'settings.signOut.unsynced' : 'settings.signOut.synced'),
      confirmLabel: t('settings.signOut.confirm'),
    });
    if (isConfirmed) await signOut();
  });
  return (
    <Button
      variant="secondary"
      icon={LogOut}
      label={t('auth.signOut')}
      onPress={confirmSignOut.run}
    />
  );
}
