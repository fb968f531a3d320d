import {z} from 'zod';
import {AUTH_ERROR_STATUSES} from './auth';
import {IMPORT_ERROR_STATUSES} from './imports';
import {PLAN_ERROR_STATUSES} from './plan';
import {YEAR_ERROR_STATUSES} from './years';

/** The HTTP status of each error code. The app translates the code and never shows the message. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  request_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  server_busy: 503,

  already_onboarded: 409,
  cursor_mismatch: 409,
  invalid_record: 422,
  unbalanced_entry: 422,
  year_closed: 409,
  year_not_started: 422,
  change_too_large: 413,

  file_empty: 422,
  file_corrupt: 422,
  file_unsupported: 415,
  file_too_large: 413,
  file_conflict: 409,
  image_too_large: 413,
  pdf_too_long: 413,
  pdf_encrypted: 422,
  nothing_read: 422,

  ...AUTH_ERROR_STATUSES,
  ...PLAN_ERROR_STATUSES,
  ...IMPORT_ERROR_STATUSES,
  ...YEAR_ERROR_STATUSES,
};
export type ApiErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ApiErrorCode[]),
    message: z.string(),
  }),
});

/** Thrown by the backend to send an error response, and by the app on receiving one. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}
