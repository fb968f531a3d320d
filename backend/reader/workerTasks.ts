import {ApiError, type ApiErrorCode} from '@aotoji/books/api/errors';
import {detectText} from './ocr/detection';
import {recognizeText} from './ocr/recognition';
import {whitenPaper} from './ocr/whitening';
import type {PdfPageRequest} from './pdf/pages';
import {parseReceipt} from './receipt/parseReceipt';

// pdf.js is large, so a worker loads it with its first PDF.
const importPdfPages = () => import('./pdf/pages');

/** The CPU-bound steps. Inputs and results must survive structured cloning. */
const WORKER_TASKS = {
  detectText,
  recognizeText,
  whitenPaper,
  parseReceipt,
  readPdfText: async (content: Uint8Array) => (await importPdfPages()).readPdfText(content),
  renderPdfPage: async (request: PdfPageRequest) => (await importPdfPages()).renderPdfPage(request),
};

export type WorkerTasks = typeof WORKER_TASKS;

export interface TaskRequest {
  name: keyof WorkerTasks;
  input: unknown;
}

/** Structured cloning drops an ApiError's class and code, so it is returned as data. */
export type TaskResponse = {result: unknown} | {errorCode: ApiErrorCode; message: string};

export async function executeTask({name, input}: TaskRequest): Promise<TaskResponse> {
  try {
    return {result: await WORKER_TASKS[name](input as never)};
  } catch (error) {
    if (error instanceof ApiError) return {errorCode: error.code, message: error.message};
    throw error;
  }
}
