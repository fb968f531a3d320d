import {ApiError} from '@aotoji/books/api/errors';
import type {GrayImage} from '../ocr/image';
import type {PageText} from '../rows';
import type {RunTask} from '../workerPool';

/** A small PDF can describe an unbounded amount of work. */
const PDF_TASK_TIMEOUT_MS = 30_000;
/** A scan may carry a page number or a scanner's stamp as text. */
const MIN_TEXT_LAYER_LENGTH = 30;
const MAX_UNMAPPED_SHARE = 0.2;

export async function runWithTimeout<Result>(
  run: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const signal = AbortSignal.timeout(PDF_TASK_TIMEOUT_MS);
  try {
    return await run(signal);
  } catch (error) {
    throw signal.aborted
      ? new ApiError('file_corrupt', `PDF processing exceeded ${PDF_TASK_TIMEOUT_MS} ms`)
      : error;
  }
}

export function readPdfText(runTask: RunTask, content: Uint8Array): Promise<PageText[]> {
  return runWithTimeout(signal => runTask('readPdfText', content, signal));
}

export function renderPdfPage(
  runTask: RunTask,
  content: Uint8Array,
  pageIndex: number,
): Promise<GrayImage> {
  return runWithTimeout(signal => runTask('renderPdfPage', {content, pageIndex}, signal));
}

export function hasTextLayer({textBoxes}: PageText): boolean {
  const text = textBoxes.map(textBox => textBox.text).join('');
  const unmappedCount = text.match(/\ufffd/g)?.length ?? 0;
  return text.length >= MIN_TEXT_LAYER_LENGTH && unmappedCount <= MAX_UNMAPPED_SHARE * text.length;
}
