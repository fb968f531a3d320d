import type {ApiErrorCode} from '@aotoji/books/api/errors';
import type {Books, RecordWrite} from '@aotoji/books/books';
import type {Evidence, EvidenceMime} from '@aotoji/books/records/evidence';

/** A file on this device that still has to be uploaded, or read for its draft. */
export interface EvidenceJob {
  evidenceId: string;
  /** The draft that waits for a reading. Null for a file that is only attached. */
  draftId: string | null;
  isUploaded: boolean;
  /** Set when the backend refuses. The job then waits for an explicit retry. */
  errorCode: ApiErrorCode | null;
}

const FILE_EXTENSIONS: Record<EvidenceMime, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'application/pdf': 'pdf',
  'text/csv': 'csv',
};

export function getEvidencePath(userId: string, {id, mime}: Pick<Evidence, 'id' | 'mime'>): string {
  return `${userId}/evidence/${id}.${FILE_EXTENSIONS[mime]}`;
}

/** One job for each evidence record that the writes create, or whose draft they restore. */
export function createEvidenceJobs(books: Books, writes: readonly RecordWrite[]): EvidenceJob[] {
  const receiptDrafts = writes
    .filter(write => write.collection === 'entries')
    .map(write => write.record)
    .filter(entry => entry.status === 'draft' && entry.source === 'ocr');
  const newEvidenceIds = writes
    .filter(write => write.collection === 'evidence' && !books.evidence.has(write.record.id))
    .map(write => write.record.id);
  const restoredEvidenceIds = receiptDrafts
    .filter(draft => books.entries.get(draft.id)?.status === 'voided')
    .flatMap(draft => draft.evidenceIds.slice(0, 1));
  return [...newEvidenceIds, ...restoredEvidenceIds].map(evidenceId => ({
    evidenceId,
    draftId: receiptDrafts.find(draft => draft.evidenceIds.includes(evidenceId))?.id ?? null,
    isUploaded: false,
    errorCode: null,
  }));
}

/** Confirming or discarding the draft cancels its reading. */
export function isReadingNeeded(books: Books, {draftId, evidenceId}: EvidenceJob): boolean {
  return (
    books.entries.get(draftId ?? '')?.status === 'draft' &&
    !books.evidence.get(evidenceId)?.extracted
  );
}

export function isWaitingForQuota(job: EvidenceJob): boolean {
  return job.errorCode === 'quota_exceeded';
}

export function isJobComplete(books: Books, job: EvidenceJob): boolean {
  const isDiscarded = books.entries.get(job.draftId ?? '')?.status === 'voided';
  return job.isUploaded ? !isReadingNeeded(books, job) : isDiscarded && job.errorCode !== null;
}
