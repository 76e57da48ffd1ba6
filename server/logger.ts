import {DrizzleQueryError} from 'drizzle-orm';
import {type Logger, pino} from 'pino';

/** Error messages from PostgreSQL, drizzle and SMTP quote user data, so only the type, code and stack frames are logged. */
function serializeError(error: Error): object {
  const source: Error & {code?: string; constraint?: string} = error instanceof DrizzleQueryError && error.cause ? error.cause : error;
  const header = `${error.name}: ${error.message}`;
  const frames = error.stack?.slice(header.length).split('\n').filter((line) => line.startsWith('    at '));
  return {type: source.constructor.name, code: source.code, constraint: source.constraint, frames};
}

/** At level `debug`, errors are logged in full, including any user data in their messages. */
export function createLogger(level: string): Logger {
  return pino({level, serializers: {err: level === 'debug' ? pino.stdSerializers.errWithCause : serializeError}});
}
