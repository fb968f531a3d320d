import {ApiError} from '@aotoji/books/api/errors';
import type {DocumentFile, DocumentReader} from './types';

export function createDocumentReader(): DocumentReader {
  const rejectFile = ({mime}: DocumentFile) =>
    Promise.reject(new ApiError('file_unsupported', `No decoder for mime "${mime}"`));
  return {readReceipt: rejectFile, readPages: rejectFile, close: () => Promise.resolve()};
}
