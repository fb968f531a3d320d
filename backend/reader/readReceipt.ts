import {
  isFieldTrusted,
  READING_FIELDS,
  type ReceiptReading,
} from '@aotoji/books/records/receiptReading';
import {decodeImage, type GrayImage} from './ocr/image';
import {readImage} from './ocr/readImage';
import {rereadBox} from './ocr/reread';
import {hasTextLayer, readPdfText, renderPdfPage} from './pdf/tasks';
import {listDoubtfulBoxes} from './receipt/doubtfulBoxes';
import type {DocumentFile} from './types';
import type {RunTask} from './workerPool';

async function readReceiptImage(runTask: RunTask, image: GrayImage): Promise<ReceiptReading> {
  const page = await readImage(runTask, image);
  const firstReading = await runTask('parseReceipt', [page]);
  const doubtfulBoxes = listDoubtfulBoxes(page, firstReading);
  if (doubtfulBoxes.length === 0) return firstReading;
  const textBoxes = await Promise.all(
    page.textBoxes.map(textBox =>
      doubtfulBoxes.includes(textBox) ? rereadBox(runTask, image, textBox) : textBox,
    ),
  );
  return runTask('parseReceipt', [{...page, textBoxes}]);
}

function countTrustedFields(reading: ReceiptReading): number {
  return READING_FIELDS.filter(field => isFieldTrusted(reading, field)).length;
}

async function readReceiptPdf(runTask: RunTask, content: Uint8Array): Promise<ReceiptReading> {
  // An invoice states its totals at the start or the end; the pages between list items.
  const pages = (await readPdfText(runTask, content)).filter(
    (_, index, all) => index < 2 || index === all.length - 1,
  );
  const textReading = await runTask('parseReceipt', pages.filter(hasTextLayer));
  const isRegistrationNumberLost =
    textReading.registrationNumber === null &&
    pages.some(page => page.textBoxes.some(({text}) => text.includes('登録番号')));
  if (!isRegistrationNumberLost && READING_FIELDS.every(field => textReading[field] !== null))
    return textReading;

  // Scans have no text layer, and other PDFs may draw a logo or some digits without one.
  const imageReading = await readReceiptImage(runTask, await renderPdfPage(runTask, content, 0));
  const isImageBetter =
    textReading.amountYen === null ||
    (countTrustedFields(imageReading) > countTrustedFields(textReading) &&
      imageReading.amountYen === textReading.amountYen);
  return {
    ...(isImageBetter ? imageReading : textReading),
    registrationNumber: textReading.registrationNumber ?? imageReading.registrationNumber,
  };
}

export async function readReceipt(
  runTask: RunTask,
  {content, mime}: DocumentFile,
): Promise<ReceiptReading> {
  return mime === 'application/pdf'
    ? readReceiptPdf(runTask, content)
    : readReceiptImage(runTask, await decodeImage(content));
}
