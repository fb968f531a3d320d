import {Button} from '@/components/ui/Button';
import {ErrorScreen} from '@/components/ui/ErrorBoundary';
import {LoadingScreen} from '@/components/ui/LoadingScreen';
import {useSessionManager} from '@/features/auth/presentation/useSession';
import {useLocalBooksState, useUserRuntime} from '@/store/hooks';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {OnboardingScreen} from './OnboardingScreen';

function FirstPullScreen() {
  const {t} = useTranslation();
  const {recordSync} = useUserRuntime();
  const {signOut} = useSessionManager();
  const error = useStore(recordSync.store, state => state.error);
  if (!error) return <LoadingScreen message={t('onboarding.firstSync')} />;
  return (
    <ErrorScreen
      error={error}
      onRetry={recordSync.schedule}
      footer={
        <Button
          variant="secondary"
          className="flex-1"
          label={t('auth.signOut')}
          onPress={signOut}
        />
      }
    />
  );
}

/** Renders its children once the device holds the user's whole books. */
export function OnboardingGate({children}: {children: ReactNode}) {
  const hasCompletedFirstPull = useLocalBooksState(state => state.hasCompletedFirstPull);
  const hasBusiness = useLocalBooksState(state => state.books.businesses.size > 0);
  if (!hasCompletedFirstPull) return <FirstPullScreen />;
  return hasBusiness ? children : <OnboardingScreen />;
}
