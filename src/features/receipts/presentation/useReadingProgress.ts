import {useIsOnline} from '@/api/network';
import {useLocalBooksState, useUserRuntime} from '@/store/hooks';
import type {ApiErrorCode} from '@aotoji/books/api/errors';
import type {DraftProposal} from '@aotoji/books/drafts/proposal';
import {useStore} from 'zustand';

export type ReadingProgress =
  | {state: 'reading' | 'waiting' | 'quotaExceeded' | 'unread'}
  | {state: 'failed'; errorCode: ApiErrorCode};

/** Why a receipt draft has no reading yet. Null if it has one, or needs none. */
export function useReadingProgress({entry, reading}: DraftProposal): ReadingProgress | null {
  const isOnline = useIsOnline();
  const isQueueStalled = useStore(
    useUserRuntime().evidenceSync.store,
    state => state.error !== null,
  );
  const job = useLocalBooksState(state =>
    state.evidenceJobs.find(({draftId}) => draftId === entry.id),
  );

  if (reading || entry.source !== 'ocr' || entry.evidenceIds.length === 0) return null;
  if (!job) return {state: 'unread'};
  if (job.errorCode === 'quota_exceeded') return {state: 'quotaExceeded'};
  if (job.errorCode) return {state: 'failed', errorCode: job.errorCode};
  return {state: isOnline && !isQueueStalled ? 'reading' : 'waiting'};
}
