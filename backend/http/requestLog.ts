import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Logs no header, query string or body, since those hold tokens and users' data. */
export function createRequestLog(logger: Logger): RequestHandler {
  return ({method, path}, response, next) => {
    const startMs = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({method, path, status: response.statusCode, durationMs}, 'Request');
    });
    next();
  };
}
