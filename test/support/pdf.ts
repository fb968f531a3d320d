import {PDFDocument} from '@napi-rs/canvas';

/** A PDF of A4 pages, each drawn by `drawPage` on a canvas context. */
export function createPdf(drawPage, pageCount = 1) {
  const document = new PDFDocument();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    drawPage(document.beginPage(595, 842));
    document.endPage();
  }
  return document.close();
}

export const ENCRYPTED_PDF = Buffer.from(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[]/Count 0>> endobj
3 0 obj <</Filter/Standard/V 1/R 2/P -4/O<${'11'.repeat(32)}>/U<${'22'.repeat(32)}>>> endobj
trailer <</Root 1 0 R/Encrypt 3 0 R/ID[<00><00>]>>`);
