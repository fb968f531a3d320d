import {ApiError, ERROR_STATUSES} from '@aotoji/books/api/errors';
import {ChangeRejectedError} from '@aotoji/books/revisions/validation';
import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ChangeRejectedError) return new ApiError(error.code, error.message);
  // Express and its body parser mark client errors with a 4xx status.
  const {status = 500, limit} = error as {status?: number; limit?: number};
  if (status === 413)
    return new ApiError('request_too_large', `Request body exceeds ${limit} bytes`);
  if (status < 500) return new ApiError('invalid_request', 'Malformed request URL or JSON body');
  return new ApiError('internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const {code, message} = toApiError(error);
    if (code === 'internal_error') logger.error({err: error}, 'Request failed');
    // Once streaming has begun, Express's default handler aborts the connection.
    if (response.headersSent) next(error);
    else response.status(ERROR_STATUSES[code]).json({error: {code, message}});
  };
}
