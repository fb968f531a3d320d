import {ErrorScreen} from '@/components/ui/ErrorBoundary';
import {LoadingScreen} from '@/components/ui/LoadingScreen';
import {showErrorToast} from '@/hooks/useAction';
import {useServices} from '@/services/context';
import {UserRuntimeProvider} from '@/store/UserRuntimeProvider';
import {useMutation} from '@tanstack/react-query';
import {type ReactNode, useEffect, useState} from 'react';
import {createSessionManager} from '../data/sessionManager';
import {BiometricsOfferScreen} from './lock/BiometricsOfferScreen';
import {LockGate} from './lock/LockGate';
import {LockScreen} from './lock/LockScreen';
import {SignInNavigator} from './signIn/SignInNavigator';
import {useDeletedUserCheck} from './useDeletedUserCheck';
import {SessionManagerContext, useSessionManager, useSessionState} from './useSession';

function SessionContent({children}: {children: ReactNode}) {
  const {endSession} = useSessionManager();
  const {status, session, deviceSignIn, offerPassword} = useSessionState();
  useDeletedUserCheck();
  if (status === 'loading') return <LoadingScreen />;
  // The key clears the prefilled address when its account is deleted.
  if (status === 'signedOut') return <SignInNavigator key={deviceSignIn?.user.id} />;
  if (!session) return <LockScreen />;
  if (offerPassword) return <BiometricsOfferScreen password={offerPassword} />;
  return (
    <LockGate>
      <UserRuntimeProvider
        key={session.token}
        session={session}
        onSessionExpired={() => endSession('sessionExpired').catch(showErrorToast)}
      >
        {children}
      </UserRuntimeProvider>
    </LockGate>
  );
}

/** Renders its children, inside the user's runtime, only while someone is signed in. */
export function AuthGate({children}: {children: ReactNode}) {
  const services = useServices();
  const [sessionManager] = useState(() => createSessionManager(services));
  const {mutate: restoreSession, error} = useMutation({mutationFn: sessionManager.restoreSession});
  useEffect(() => restoreSession(), [restoreSession]);

  if (error) return <ErrorScreen error={error} onRetry={restoreSession} />;
  return (
    <SessionManagerContext value={sessionManager}>
      <SessionContent>{children}</SessionContent>
    </SessionManagerContext>
  );
}
