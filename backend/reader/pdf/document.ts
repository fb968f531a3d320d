import {ApiError} from '@aotoji/books/api/errors';
import {LIMITS} from '@aotoji/books/limits';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import type {PDFDocumentProxy} from 'pdfjs-dist';

/** pdf.js is large, so a worker loads it with its first PDF. */
export function importPdfjs() {
  return import('pdfjs-dist/legacy/build/pdf.mjs');
}

function getAssetDirectory(name: string): string {
  return `${join(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'), '..', name)}/`;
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
  const {getDocument, VerbosityLevel} = await importPdfjs();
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
