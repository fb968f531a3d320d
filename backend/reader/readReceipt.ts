import {
  isFieldTrusted,
  READING_FIELDS,
  type ReceiptReading,
} from '@aotoji/books/records/receiptReading';
import {getMedian} from './geometry';
import {decodeImage} from './ocr/decodeImage';
import type {GrayImage} from './ocr/image';
import {DETECTION_AREAS, readImage} from './ocr/readImage';
import {CROP_VARIANTS, readCropVariant, rereadBox} from './ocr/reread';
import {hasTextLayer, readPdfText, renderPdfPage, runWithTimeout} from './pdf/tasks';
import {listDoubtfulBoxes, listVotedBoxes} from './receipt/doubtfulBoxes';
import {mergeReadings} from './receipt/mergeReadings';
import {applyVotes, listUndecidedFields} from './receipt/voting';
import type {PageText, TextBox} from './rows';
import type {DocumentFile} from './types';
import type {RunTask} from './workerPool';

/** In image pixels. */
const MIN_DISTINCT_LINE_HEIGHT = 24;
const INVOICE_SYSTEM_START_DATE = '2023-10-01';

function isRegistrationNumberLost(pages: readonly PageText[], reading: ReceiptReading): boolean {
  const isPrinted = pages.some(page =>
    page.textBoxes.some(({text}) => /[録者]番号|T[\d-]{10}/.test(text)),
  );
  return isPrinted && reading.registrationNumber === null;
}

function isReadingComplete(page: PageText, reading: ReceiptReading): boolean {
  const hasMainFields =
    isFieldTrusted(reading, 'amountYen') &&
    isFieldTrusted(reading, 'date') &&
    !isRegistrationNumberLost([page], reading);
  if (getMedian(page.textBoxes.map(({box}) => box.height)) >= MIN_DISTINCT_LINE_HEIGHT)
    return hasMainFields;
  // Small lines merge, so a registration number can be lost together with its label.
  const lacksRegistrationNumber =
    reading.registrationNumber === null && (reading.date ?? '') >= INVOICE_SYSTEM_START_DATE;
  return hasMainFields && isFieldTrusted(reading, 'shop') && !lacksRegistrationNumber;
}

async function replaceBoxes(
  page: PageText,
  boxes: readonly TextBox[],
  readBox: (textBox: TextBox) => Promise<TextBox>,
): Promise<PageText> {
  const textBoxes = await Promise.all(
    page.textBoxes.map(textBox => (boxes.includes(textBox) ? readBox(textBox) : textBox)),
  );
  return {...page, textBoxes};
}

/** Reads the lines of doubtful fields in one crop after another, until enough readings agree. */
async function voteOnFields(
  runTask: RunTask,
  image: GrayImage,
  page: PageText,
  reading: ReceiptReading,
): Promise<ReceiptReading> {
  const alternatives: ReceiptReading[] = [];
  for (const variant of CROP_VARIANTS) {
    const boxes = listVotedBoxes(page, reading, listUndecidedFields([reading, ...alternatives]));
    if (boxes.length === 0) break;
    const variantPage = await replaceBoxes(page, boxes, textBox =>
      readCropVariant(runTask, image, textBox, variant),
    );
    alternatives.push(await runTask('parseReceipt', [variantPage]));
  }
  return applyVotes(reading, alternatives);
}

async function readFields(
  runTask: RunTask,
  image: GrayImage,
  page: PageText,
): Promise<ReceiptReading> {
  const firstReading = await runTask('parseReceipt', [page]);
  const doubtfulBoxes = listDoubtfulBoxes(page, firstReading);
  const rereadPage = await replaceBoxes(page, doubtfulBoxes, textBox =>
    rereadBox(runTask, image, textBox),
  );
  const reading =
    doubtfulBoxes.length > 0 ? await runTask('parseReceipt', [rereadPage]) : firstReading;
  return voteOnFields(runTask, image, rereadPage, reading);
}

async function readReceiptImage(runTask: RunTask, image: GrayImage): Promise<ReceiptReading> {
  const page = await readImage(runTask, image, DETECTION_AREAS.quick);
  const reading = await readFields(runTask, image, page);
  if (isReadingComplete(page, reading)) return reading;
  // Whitening can erase faded print, so it is only the second attempt.
  const whitenedImage = await runTask('whitenPaper', image);
  // The columns of sideways print can be read as clear text, but they hold no date or total.
  const triesBothAxes = reading.date === null && reading.amountYen === null;
  const secondPage = await readImage(runTask, whitenedImage, DETECTION_AREAS.thorough, {
    triesBothAxes,
  });
  const secondReading = await readFields(runTask, whitenedImage, secondPage);
  const hasAxisChanged = Math.abs(Math.sin(secondPage.angle - page.angle)) > Math.SQRT1_2;
  return triesBothAxes && hasAxisChanged ? secondReading : mergeReadings(reading, secondReading);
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
