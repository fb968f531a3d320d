import {fitBox, listCorners, rotatePoint} from './geometry';
import {decodeImage} from './ocr/decodeImage';
import type {GrayImage} from './ocr/image';
import {DETECTION_AREAS, readImage} from './ocr/readImage';
import {rereadBox} from './ocr/reread';
import {hasTextLayer, readPdfText, renderPdfPage} from './pdf/tasks';
import {getMeanConfidence, type PageText} from './rows';
import type {DocumentFile, ReadPagesOptions, TextPage} from './types';
import type {RunTask} from './workerPool';

function toUprightPage({width, height, angle, textBoxes}: PageText): TextPage {
  const frame = fitBox(listCorners({x: width / 2, y: height / 2, width, height, angle: 0}), angle);
  const spans = textBoxes
    .filter(({text}) => text.trim() !== '')
    .map(textBox => {
      const {box} = textBox;
      const center = rotatePoint({x: box.x - frame.x, y: box.y - frame.y}, -angle);
      return {
        text: textBox.text.trim(),
        x: center.x + (frame.width - box.width) / 2,
        y: center.y + (frame.height - box.height) / 2,
        width: box.width,
        height: box.height,
        confidence: getMeanConfidence(textBox),
      };
    })
    .sort((first, second) => first.y - second.y || first.x - second.x);
  return {width: frame.width, height: frame.height, spans};
}

/** Any number on a statement may be an amount, so each is read twice. */
async function readPageImage(runTask: RunTask, image: GrayImage): Promise<PageText> {
  const page = await readImage(runTask, image, DETECTION_AREAS.thorough);
  const textBoxes = await Promise.all(
    page.textBoxes.map(textBox =>
      /\d/.test(textBox.text) ? rereadBox(runTask, image, textBox) : textBox,
    ),
  );
  return {...page, textBoxes};
}

export async function readPages(
  runTask: RunTask,
  {content, mime}: DocumentFile,
  {signal, onScannedPage}: ReadPagesOptions = {},
): Promise<TextPage[]> {
  signal?.throwIfAborted();
  if (mime !== 'application/pdf')
    return [toUprightPage(await readPageImage(runTask, await decodeImage(content)))];
  const pages = await readPdfText(runTask, content);
  for (const [pageIndex, page] of pages.entries()) {
    if (hasTextLayer(page)) continue;
    signal?.throwIfAborted();
    await onScannedPage?.({pageNumber: pageIndex + 1, pageCount: pages.length});
    pages[pageIndex] = await readPageImage(
      runTask,
      await renderPdfPage(runTask, content, pageIndex),
    );
  }
  return pages.map(toUprightPage);
}
