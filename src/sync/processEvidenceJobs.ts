import {ApiError, type ApiErrorCode} from '@aotoji/books/api/errors';
import {extractEndpoint} from '@aotoji/books/api/evidence';
import {planEndpoint} from '@aotoji/books/api/plan';
import {getRecord} from '@aotoji/books/books';
import {type ApiClient, SLOW_REQUEST_TIMEOUT_MS} from '../api/client';
import type {FileService} from '../services/types';
import {type EvidenceJob, getEvidencePath, isReadingNeeded, isWaitingForQuota} from './evidenceJob';
import type {LocalBooks} from './localBooks';

export interface EvidenceJobContext {
  localBooks: LocalBooks;
  api: Pick<ApiClient, 'call' | 'uploadEvidence'>;
  files: Pick<FileService, 'findUri'>;
  userId: string;
  /** Ends the run after the step in progress. */
  signal?: AbortSignal;
}

const TRANSIENT_ERROR_CODES: readonly ApiErrorCode[] = [
  'unauthorized',
  'rate_limited',
  'server_busy',
];

/** An upload is retried through server errors, since the file exists nowhere else. */
function isPermanentFailure(error: unknown, job: EvidenceJob): error is ApiError {
  return (
    error instanceof ApiError &&
    !TRANSIENT_ERROR_CODES.includes(error.code) &&
    (job.isUploaded || error.code !== 'internal_error')
  );
}

async function runNextStep(
  {localBooks, api, files, userId}: EvidenceJobContext,
  job: EvidenceJob,
): Promise<void> {
  const evidence = getRecord(localBooks.getState().books, 'evidence', job.evidenceId);
  const updateJob = (fields: Partial<EvidenceJob>) =>
    localBooks.updateEvidenceJobs(({evidenceId}) => evidenceId === evidence.id, fields);
  try {
    if (job.isUploaded) {
      const extracted = await api.call(
        extractEndpoint,
        {fileKey: evidence.id},
        {timeoutMs: SLOW_REQUEST_TIMEOUT_MS},
      );
      await localBooks.saveChange(() => [
        {collection: 'evidence', record: {...evidence, extracted}},
      ]);
    } else {
      const path = getEvidencePath(userId, evidence);
      // After a restore, files that only another device holds are queued too.
      if (await files.findUri(path)) await api.uploadEvidence(evidence.id, path, evidence.mime);
      await updateJob({isUploaded: true});
    }
  } catch (error) {
    if (!isPermanentFailure(error, job)) throw error;
    await updateJob({errorCode: error.code});
  }
}

/** Whether all the remaining quota is needed by unread receipts that were queued before `job`. */
async function isQuotaReserved(
  {localBooks, api}: EvidenceJobContext,
  job: EvidenceJob,
): Promise<boolean> {
  const {books, evidenceJobs} = localBooks.getState();
  const reservedCount = evidenceJobs
    .slice(0, evidenceJobs.indexOf(job))
    .filter(earlierJob => earlierJob.errorCode === null || isWaitingForQuota(earlierJob))
    .filter(earlierJob => isReadingNeeded(books, earlierJob)).length;
  if (reservedCount === 0) return false;
  const {limit, used} = await api.call(planEndpoint, undefined);
  // With no quota left, the request is sent so that its refusal is recorded on the job.
  return used < limit && used + reservedCount >= limit;
}

/** Receipts come first, because the user is waiting for them. */
function findNextJob(
  localBooks: LocalBooks,
  isSkipped: (job: EvidenceJob) => boolean,
): EvidenceJob | undefined {
  const {books, evidenceJobs} = localBooks.getState();
  const runnableJobs = evidenceJobs.filter(
    job => job.errorCode === null && books.evidence.has(job.evidenceId) && !isSkipped(job),
  );
  return runnableJobs.find(job => isReadingNeeded(books, job)) ?? runnableJobs[0];
}

/**
 * Uploads and reads queued files. A job that fails transiently is skipped so that it cannot block
 * the others, and the run then rejects with the first such error.
 */
export async function processEvidenceJobs(context: EvidenceJobContext): Promise<void> {
  const skippedEvidenceIds = new Set<string>();
  const errors: unknown[] = [];
  const findJob = () =>
    findNextJob(context.localBooks, job => skippedEvidenceIds.has(job.evidenceId));
  for (let job = findJob(); job && !context.signal?.aborted; job = findJob()) {
    try {
      if (job.isUploaded && (await isQuotaReserved(context, job)))
        skippedEvidenceIds.add(job.evidenceId);
      else await runNextStep(context, job);
    } catch (error) {
      skippedEvidenceIds.add(job.evidenceId);
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
