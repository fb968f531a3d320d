import {useIsOnline} from '@/api/network';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useSessionManager, useSessionState} from './useSession';

/**
 * Erases the books of accounts deleted on another device: at launch, on foregrounding, on
 * reconnecting and when a session ends. A failure waits for the next of these.
 */
export function useDeletedUserCheck(): void {
  const {status} = useSessionState();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const {mutate: eraseDeletedUsers} = useMutation({
    mutationFn: useSessionManager().eraseDeletedUsers,
  });
  useEffect(() => {
    if (status !== 'loading' && isOnline && isForeground) eraseDeletedUsers();
  }, [status, isOnline, isForeground, eraseDeletedUsers]);
}
