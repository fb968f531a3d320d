import {NetworkError} from '@/api/client';
import {StorageWriteError} from '@/sync/localBooks';
import {ApiError, type ApiErrorCode} from '@aotoji/books/api/errors';
import {ChangeRejectedError} from '@aotoji/books/revisions/validation';
import {t} from 'i18next';

export function describeErrorCode(
  code: ApiErrorCode | NetworkError['code'] | StorageWriteError['code'],
): string {
  return t(`errors.${code}`);
}

/** A sentence for the user that says what happened and what to do next. */
export function describeError(error: unknown): string {
  const hasCode =
    error instanceof ApiError ||
    error instanceof NetworkError ||
    error instanceof ChangeRejectedError ||
    error instanceof StorageWriteError;
  return hasCode ? describeErrorCode(error.code) : t('errors.unexpected');
}
