import {type LevelWithSilent, type Logger, pino} from 'pino';

/** pg and body-parser attach row values and request bodies to errors, so only these are logged. */
function serializeError(error: Error & {code?: string}) {
  return {type: error.name, code: error.code, stack: error.stack};
}

export function createLogger(level: LevelWithSilent): Logger {
  return pino({level, serializers: {err: serializeError}});
}
