import {ApiError} from '@aotoji/books/api/errors';
import {LIMITS} from '@aotoji/books/limits';
import {GlobalFonts} from '@napi-rs/canvas';
import {fileURLToPath} from 'node:url';
import {getDocument, type PDFDocumentProxy, VerbosityLevel} from 'pdfjs-dist/legacy/build/pdf.mjs';

const FALLBACK_FONT_URL = new URL('../../../assets/fonts/NotoSansJP-Regular.ttf', import.meta.url);

// pdf.js draws a font that is not embedded with a generic family, which may lack Japanese.
for (const family of ['sans-serif', 'serif', 'monospace'])
  GlobalFonts.registerFromPath(fileURLToPath(FALLBACK_FONT_URL), family);

function getAssetDirectory(name: string): string {
  return `${fileURLToPath(new URL(name, import.meta.resolve('pdfjs-dist/package.json')))}/`;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return error instanceof Error && error.name === 'PasswordException'
    ? new ApiError('pdf_encrypted', 'PDF requires a password')
    : new ApiError('file_corrupt', `PDF cannot be parsed: ${String(error)}`);
}

/** Opens a PDF for the duration of `read`. */
export async function readPdfDocument<Result>(
  content: Uint8Array,
  read: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const loadingTask = getDocument({
    data: content,
    // Without the CMaps, text in a Japanese font that is not embedded is empty.
    cMapUrl: getAssetDirectory('cmaps'),
    standardFontDataUrl: getAssetDirectory('standard_fonts'),
    wasmUrl: getAssetDirectory('wasm'),
    maxImageSize: LIMITS.imagePixels,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const document = await loadingTask.promise;
    if (document.numPages > LIMITS.pdfPages) {
      throw new ApiError(
        'pdf_too_long',
        `PDF has ${document.numPages} pages; the limit is ${LIMITS.pdfPages}`,
      );
    }
    return await read(document);
  } catch (error) {
    throw toApiError(error);
  } finally {
    await loadingTask.destroy();
  }
}
