import {ApiError} from '@aotoji/books/api/errors';
import {importEndpoint, readDocumentEndpoint} from '@aotoji/books/api/imports';
import type {BackendContext} from '../context';
import {readFile} from '../evidence/fileStore';
import {defineRoute, type Route} from '../http/route';
import {parseDocument} from './parseDocument';
import {saveImport} from './saveImport';

export function createImportRoutes(context: BackendContext): Route[] {
  return [
    defineRoute(readDocumentEndpoint, async ({input, userId, response}) => {
      // OCR of the remaining pages stops when the caller cancels. An ApiError is not logged as a failure.
      const controller = new AbortController();
      response.once('close', () =>
        controller.abort(new ApiError('invalid_request', 'Caller closed the connection')),
      );
      const file = await readFile(context.pool, userId, input.fileKey);
      return parseDocument(await context.reader.readPages(file, controller.signal), file.mime);
    }),
    defineRoute(importEndpoint, ({input, userId}) => saveImport(context, userId, input)),
  ];
}
