import {ERROR_STATUS_CODES, type ErrorBody, UNAVAILABLE_MESSAGE} from '@repside/contract/errors';
import {DrizzleQueryError} from 'drizzle-orm';
import {type FastifyError, type FastifyInstance} from 'fastify';
import {findDatabaseError} from '#server/db/queries';
import {RequestError} from '#server/RequestError';

// SQLSTATE classes: 22 is a data exception, such as a NUL character; 08, 40, 53 and 57 are connection, deadlock, resource and shutdown errors.
const DATA_EXCEPTION_SQLSTATE = /^22/;
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

/** `/windows/0/end` becomes `windows[0].end`. */
const convertToFormPath = (instancePath: string): string => instancePath.slice(1).replace(/\/(\d+)/g, '[$1]').replaceAll('/', '.');

function buildErrorBody(error: FastifyError): ErrorBody {
  if (error instanceof RequestError) return {code: error.code, message: error.message, fieldErrors: error.fieldErrors};
  if (error.validation) {
    const entries = error.validation.map((issue) => [convertToFormPath(issue.instancePath), issue.message ?? ''] as const);
    return {code: 'invalid_input', message: entries[0]?.[1] ?? '', fieldErrors: Object.fromEntries(entries.toReversed())};
  }
  if (error.statusCode === 413) return {code: 'too_large', message: 'That’s too large to send'};

  const sqlState = findDatabaseError(error)?.code ?? '';
  const isClientError = error.statusCode !== undefined && error.statusCode < 500;
  if (isClientError || DATA_EXCEPTION_SQLSTATE.test(sqlState)) return {code: 'invalid_input', message: 'We couldn’t read what was sent'};
  const isConnectionError = error instanceof DrizzleQueryError && !sqlState;
  if (isConnectionError || TRANSIENT_SQLSTATE.test(sqlState)) return {code: 'unavailable', message: UNAVAILABLE_MESSAGE};
  return {code: 'internal', message: 'Something went wrong on our side. Try again shortly.'};
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const body = buildErrorBody(error);
    const statusCode = ERROR_STATUS_CODES[body.code];
    if (statusCode >= 500 && !(error instanceof RequestError)) request.log.error({err: error, route: request.routeOptions.url}, 'request failed');
    return reply.code(statusCode).type('application/json').send(body);
  });
  app.setNotFoundHandler(() => {
    throw new RequestError('not_found', 'We couldn’t find that page');
  });
}
