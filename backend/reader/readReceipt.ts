import {
  isFieldTrusted,
  READING_FIELDS,
  type ReceiptReading,
} from '@aotoji/books/records/receiptReading';
import {decodeImage} from './ocr/decodeImage';
import type {GrayImage} from './ocr/image';
import {DETECTION_AREAS, readImage} from './ocr/readImage';
import {rereadBox} from './ocr/reread';
import {hasTextLayer, readPdfText, renderPdfPage, runWithTimeout} from './pdf/tasks';
import {listDoubtfulBoxes} from './receipt/doubtfulBoxes';
import {mergeReadings} from './receipt/mergeReadings';
import type {PageText} from './rows';
import type {DocumentFile} from './types';
import type {RunTask} from './workerPool';

function isRegistrationNumberLost(pages: readonly PageText[], reading: ReceiptReading): boolean {
  const isPrinted = pages.some(page =>
    page.textBoxes.some(({text}) => /[録者]番号|T[\d-]{10}/.test(text)),
  );
  return isPrinted && reading.registrationNumber === null;
}

async function recognizeReceipt(
  runTask: RunTask,
  image: GrayImage,
  detectionArea: number,
): Promise<{page: PageText; reading: ReceiptReading}> {
  const page = await readImage(runTask, image, detectionArea);
  const firstReading = await runTask('parseReceipt', [page]);
  const doubtfulBoxes = listDoubtfulBoxes(page, firstReading);
  if (doubtfulBoxes.length === 0) return {page, reading: firstReading};
  const textBoxes = await Promise.all(
    page.textBoxes.map(textBox =>
      doubtfulBoxes.includes(textBox) ? rereadBox(runTask, image, textBox) : textBox,
    ),
  );
  return {page, reading: await runTask('parseReceipt', [{...page, textBoxes}])};
}

async function readReceiptImage(runTask: RunTask, image: GrayImage): Promise<ReceiptReading> {
  const {page, reading} = await recognizeReceipt(runTask, image, DETECTION_AREAS.quick);
  const isComplete =
    isFieldTrusted(reading, 'amountYen') &&
    isFieldTrusted(reading, 'date') &&
    !isRegistrationNumberLost([page], reading);
  if (isComplete) return reading;
  // Whitening can erase faded print, so it is only the second attempt.
  const whitenedImage = await runTask('whitenPaper', image);
  const secondAttempt = await recognizeReceipt(runTask, whitenedImage, DETECTION_AREAS.thorough);
  return mergeReadings(reading, secondAttempt.reading);
}

async function readReceiptPdf(runTask: RunTask, content: Uint8Array): Promise<ReceiptReading> {
  // An invoice states its totals at the start or the end; the pages between list items.
  const pages = (await readPdfText(runTask, content)).filter(
    (_, index, all) => index < 2 || index === all.length - 1,
  );
  const textReading = await runWithTimeout(signal =>
    runTask('parseReceipt', pages.filter(hasTextLayer), signal),
  );
  const hasAllFields = READING_FIELDS.every(field => textReading[field] !== null);
  if (hasAllFields && !isRegistrationNumberLost(pages, textReading)) return textReading;

  // Scans have no text layer, and other PDFs may draw a logo or some digits without one.
  const imageReading = await readReceiptImage(runTask, await renderPdfPage(runTask, content, 0));
  return mergeReadings(textReading, imageReading);
}

export async function readReceipt(
  runTask: RunTask,
  {content, mime}: DocumentFile,
): Promise<ReceiptReading> {
  return mime === 'application/pdf'
    ? readReceiptPdf(runTask, content)
    : readReceiptImage(runTask, await decodeImage(content));
}
