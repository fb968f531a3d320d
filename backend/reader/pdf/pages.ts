import {fileURLToPath} from 'node:url';
import type {PDFPageProxy} from 'pdfjs-dist';
import {getMedian, rotatePoint} from '../geometry';
import {allocateImage, type GrayImage} from '../ocr/image';
import type {PageText, TextBox} from '../rows';
import {importPdfjs, readPdfDocument} from './document';

export interface PdfPageRequest {
  content: Uint8Array;
  pageIndex: number;
}

const FALLBACK_FONT_URL = new URL('../../../assets/fonts/NotoSansJP-Regular.ttf', import.meta.url);
const RENDERED_LONG_SIDE = 2400;
/** CJK radicals that fonts map in place of the kanji, and that NFKC leaves unchanged. */
const RADICALS = '⻄⻑⻘⻝⻤⻨⻩⻫⻭⻯⻲⺠';
const RADICAL_KANJI = '西長青食鬼麦黄斉歯竜亀民';

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Radical}/gu, radical => RADICAL_KANJI[RADICALS.indexOf(radical)] ?? radical)
    .replace(/[\p{Cc}\p{Cs}\p{Co}]/gu, '\ufffd');
}

async function readPageText(page: PDFPageProxy): Promise<PageText> {
  const {Util} = await importPdfjs();
  const viewport = page.getViewport({scale: 1});
  const {items} = await page.getTextContent();
  const textBoxes = items.flatMap((item): TextBox[] => {
    if (!('str' in item) || item.str.trim() === '' || item.height === 0) return [];
    const {width, height} = item;
    const [cos = 1, sin = 0, , , originX = 0, originY = 0] = Util.transform(
      viewport.transform,
      item.transform,
    ) as number[];
    const angle = Math.atan2(sin, cos);
    // The item's origin is the left end of its baseline.
    const center = rotatePoint({x: width / 2, y: -height / 2}, angle);
    const box = {x: originX + center.x, y: originY + center.y, width, height, angle};
    const text = normalizeText(item.str);
    return [{box, text, confidences: Array<number>(text.length).fill(1)}];
  });
  const angle = getMedian(textBoxes.map(({box}) => box.angle));
  return {width: viewport.width, height: viewport.height, angle, textBoxes};
}

/** The text layer of each page. A glyph without a Unicode mapping becomes U+FFFD. */
export function readPdfText(content: Uint8Array): Promise<PageText[]> {
  return readPdfDocument(content, async document => {
    const pages = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++)
      pages.push(await readPageText(await document.getPage(pageNumber)));
    return pages;
  });
}

async function createPageCanvas({width, height}: GrayImage) {
  const {createCanvas, GlobalFonts} = await import('@napi-rs/canvas');
  // pdf.js draws a font that is not embedded with a generic family, which may lack Japanese.
  for (const family of ['sans-serif', 'serif', 'monospace']) {
    if (!GlobalFonts.has(family))
      GlobalFonts.registerFromPath(fileURLToPath(FALLBACK_FONT_URL), family);
  }
  return createCanvas(width, height);
}

export function renderPdfPage({content, pageIndex}: PdfPageRequest): Promise<GrayImage> {
  return readPdfDocument(content, async document => {
    const page = await document.getPage(pageIndex + 1);
    const size = page.getViewport({scale: 1});
    const viewport = page.getViewport({
      scale: RENDERED_LONG_SIDE / Math.max(size.width, size.height),
    });
    const image = allocateImage(Math.ceil(viewport.width), Math.ceil(viewport.height));
    const canvas = await createPageCanvas(image);
    await page.render({canvas: canvas as unknown as HTMLCanvasElement, viewport}).promise;
    const rgba = canvas.data();
    // The green channel approximates luminance.
    for (let index = 0; index < image.pixels.length; index++)
      image.pixels[index] = rgba[4 * index + 1] ?? 0;
    return image;
  });
}
