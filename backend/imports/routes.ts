import {ApiError} from '@aotoji/books/api/errors';
import {
  type DocumentContent,
  importEndpoint,
  pageProgressEndpoint,
  readDocumentEndpoint,
} from '@aotoji/books/api/imports';
import type {BackendContext} from '../context';
import {readFile} from '../evidence/fileStore';
import {findTemporaryFile} from '../evidence/temporaryFiles';
import {defineRoute, type Route} from '../http/route';
import {deletePageProgress, findPageProgress, savePageProgress} from './pageProgress';
import {parseDocument} from './parseDocument';
import {saveImport} from './saveImport';

async function readDocument(
  {pool, reader}: BackendContext,
  userId: string,
  fileKey: string,
  signal: AbortSignal,
): Promise<DocumentContent> {
  const file =
    (await findTemporaryFile(pool, userId, fileKey)) ?? (await readFile(pool, userId, fileKey));
  const pages = await reader
    .readPages(file, {
      signal,
      onScannedPage: progress => savePageProgress(pool, userId, fileKey, progress),
    })
    .finally(() => deletePageProgress(pool, userId, fileKey));
  return parseDocument(pages, file.mime);
}

export function createImportRoutes(context: BackendContext): Route[] {
  return [
    defineRoute(readDocumentEndpoint, ({input, userId, response}) => {
      // OCR of the remaining pages stops when the caller cancels. An ApiError is not logged as a failure.
      const controller = new AbortController();
      response.once('close', () =>
        controller.abort(new ApiError('invalid_request', 'Caller closed the connection')),
      );
      return readDocument(context, userId, input.fileKey, controller.signal);
    }),
    defineRoute(pageProgressEndpoint, async ({input, userId}) => ({
      progress: await findPageProgress(context.pool, userId, input.fileKey),
    })),
    defineRoute(importEndpoint, ({input, userId}) => saveImport(context, userId, input)),
  ];
}
