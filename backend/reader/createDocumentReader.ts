import {ApiError} from '@aotoji/books/api/errors';
import pLimit, {type LimitFunction} from 'p-limit';
import {readPages} from './readPages';
import {readReceipt} from './readReceipt';
import type {DocumentFile, DocumentReader} from './types';
import {createWorkerPool, type RunTask, type WorkerPool} from './workerPool';

/** Further receipts wait undecoded. Two keep both workers busy during detection. */
const ACTIVE_RECEIPT_COUNT = 2;
export const MAX_QUEUED_DOCUMENT_COUNT = 32;

/** The worker threads start with the first document. */
export function createDocumentReader(): DocumentReader {
  const receiptQueue = pLimit(ACTIVE_RECEIPT_COUNT);
  // A scanned statement can take minutes, so receipts do not queue behind one.
  const statementQueue = pLimit(1);
  const jobs = new Set<Promise<unknown>>();
  let pool: WorkerPool | undefined;

  async function enqueueDocument<Result>(
    queue: LimitFunction,
    {mime}: DocumentFile,
    read: (runTask: RunTask) => Promise<Result>,
  ): Promise<Result> {
    if (mime === 'text/csv')
      throw new ApiError('file_unsupported', `No decoder for mime "${mime}"`);
    if (jobs.size >= MAX_QUEUED_DOCUMENT_COUNT)
      throw new ApiError('server_busy', `Reader queue is full (${jobs.size} documents)`);
    const job = queue(() => read((pool ??= createWorkerPool()).runTask));
    jobs.add(job);
    return job.finally(() => jobs.delete(job));
  }

  return {
    readReceipt: file => enqueueDocument(receiptQueue, file, runTask => readReceipt(runTask, file)),
    readPages: (file, options) =>
      enqueueDocument(statementQueue, file, runTask => readPages(runTask, file, options)),
    async close() {
      await Promise.allSettled(jobs);
      await pool?.close();
      pool = undefined;
    },
  };
}
