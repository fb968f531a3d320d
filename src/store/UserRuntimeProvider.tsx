import {createQueryClient} from '@/api/queryClient';
import {ErrorScreen} from '@/components/ui/ErrorBoundary';
import {LoadingScreen} from '@/components/ui/LoadingScreen';
import {useServices} from '@/services/context';
import type {Session} from '@aotoji/books/api/auth';
import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {UserRuntimeContext} from './hooks';
import {SyncScheduler} from './SyncScheduler';
import {openUserRuntime, type UserRuntime} from './userRuntime';

interface UserRuntimeProviderProps {
  session: Session;
  onSessionExpired: () => void;
  children: ReactNode;
}

/** Render with `key={session.token}`: no state or cached response may outlive the sign-in. */
export function UserRuntimeProvider({
  session,
  onSessionExpired,
  children,
}: UserRuntimeProviderProps) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [attemptCount, setAttemptCount] = useState(0);
  const [{runtime, error}, setResult] = useState<{runtime?: UserRuntime; error?: unknown}>({});
  const openRuntime = useEffectEvent((isMounted: () => boolean) =>
    openUserRuntime(services, session, () => {
      // A request that fails after sign-out must not end the next user's session.
      if (isMounted()) onSessionExpired();
    }),
  );

  useEffect(() => {
    let isMounted = true;
    let openedRuntime: UserRuntime | undefined;
    openRuntime(() => isMounted).then(
      result => {
        openedRuntime = result;
        if (isMounted) setResult({runtime: result});
      },
      (openError: unknown) => setResult({error: openError}),
    );
    return () => {
      isMounted = false;
      void openedRuntime?.stopSync();
    };
  }, [attemptCount]);

  if (error)
    return <ErrorScreen error={error} onRetry={() => setAttemptCount(count => count + 1)} />;
  if (!runtime) return <LoadingScreen />;
  return (
    <UserRuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <SyncScheduler />
        {children}
      </QueryClientProvider>
    </UserRuntimeContext>
  );
}
