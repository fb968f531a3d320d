import {useIsOnline} from '@/api/network';
import {showToast} from '@/components/ui/Toast';
import {showErrorToast} from '@/hooks/useAction';
import {useIsForeground} from '@/hooks/useIsForeground';
import {isWaitingForQuota} from '@/sync/evidenceJob';
import {isListedConflict} from '@aotoji/books/checks/unfinished/unappliedChange';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useUserRuntime} from './hooks';
import {PLAN_QUERY_KEY, usePlan} from './usePlan';

const POLL_INTERVAL_MS = 30_000;

/** Starts a sync at launch, after a save, on reconnecting, on foregrounding and periodically. */
export function SyncScheduler() {
  const {t} = useTranslation();
  const {localBooks, recordSync, evidenceSync} = useUserRuntime();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const {remainingCount} = usePlan();

  useEffect(() => {
    if (!isForeground) return;
    function scheduleAll() {
      recordSync.schedule();
      evidenceSync.schedule();
      void queryClient.invalidateQueries({queryKey: PLAN_QUERY_KEY});
    }
    scheduleAll();
    const timer = setInterval(scheduleAll, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, isForeground, recordSync, evidenceSync, queryClient]);

  useEffect(
    () =>
      localBooks.store.subscribe((state, previousState) => {
        if (state.pendingChangeCount > previousState.pendingChangeCount) recordSync.schedule();
        if (state.evidenceJobs !== previousState.evidenceJobs) {
          evidenceSync.schedule();
          void queryClient.invalidateQueries({queryKey: PLAN_QUERY_KEY});
        }
        if (
          previousState.hasCompletedFirstPull &&
          state.conflicts.filter(isListedConflict).length >
            previousState.conflicts.filter(isListedConflict).length
        ) {
          showToast({message: t('common.sync.conflict'), isError: true});
        }
      }),
    [localBooks, recordSync, evidenceSync, queryClient, t],
  );

  useEffect(() => {
    if (remainingCount && localBooks.getState().evidenceJobs.some(isWaitingForQuota)) {
      localBooks.updateEvidenceJobs(isWaitingForQuota, {errorCode: null}).catch(showErrorToast);
    }
  }, [remainingCount, localBooks]);

  return null;
}
