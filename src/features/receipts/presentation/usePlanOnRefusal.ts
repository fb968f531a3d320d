import {useMainNavigation} from '@/navigation/routes';
import {useUserRuntime} from '@/store/hooks';
import {type EvidenceJob, isWaitingForQuota} from '@/sync/evidenceJob';
import {useEffect, useEffectEvent} from 'react';

/** After this, a reading counts as background work even if its draft is shown. */
const REQUEST_LIFETIME_MS = 60_000;

// Not component state, because a request made on the camera is still awaited on the draft.
const requestTimesByDraftId = new Map<string, number>();

/** Records that the user, and not a background retry, has asked for the draft's reading. */
export function recordReadingRequest(draftId: string): void {
  requestTimesByDraftId.set(draftId, Date.now());
}

function isRecentlyRequested(draftId: string): boolean {
  return Date.now() - (requestTimesByDraftId.get(draftId) ?? 0) < REQUEST_LIFETIME_MS;
}

/** Opens the Plan screen once when a reading just requested for one of `draftIds` gets a 402. */
export function usePlanOnRefusal(draftIds: readonly string[]): void {
  const navigation = useMainNavigation();
  const {localBooks, evidenceSync} = useUserRuntime();

  const handleJobs = useEffectEvent((jobs: readonly EvidenceJob[]) => {
    const isRefused = draftIds
      .filter(isRecentlyRequested)
      .some(draftId => jobs.some(job => job.draftId === draftId && isWaitingForQuota(job)));
    if (!isRefused) return;
    // The photos queued behind this one are about to be refused too.
    requestTimesByDraftId.clear();
    const isRetry = evidenceSync.store.getState().failureCount > 0;
    if (!isRetry && navigation.isFocused()) navigation.navigate('Plan', {isReadingRefused: true});
  });
  useEffect(
    () => localBooks.store.subscribe(state => handleJobs(state.evidenceJobs)),
    [localBooks],
  );
}
