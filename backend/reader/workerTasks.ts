import {ApiError, type ApiErrorCode} from '@aotoji/books/api/errors';
import {detectText} from './ocr/detection';
import {recognizeText} from './ocr/recognition';
import {whitenPaper} from './ocr/whitening';
import {readPdfText, renderPdfPage} from './pdf/pages';
import {parseReceipt} from './receipt/parseReceipt';

/** The CPU-bound steps. Inputs and results must survive structured cloning. */
const WORKER_TASKS = {
  detectText,
  recognizeText,
  whitenPaper,
  parseReceipt,
  readPdfText,
  renderPdfPage,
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
