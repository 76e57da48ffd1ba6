import {type FastifyInstance, type FastifyRequest} from 'fastify';
import {ProcessorError, type ProcessorState} from './ProcessorState';

const getKey = (request: FastifyRequest): string => String(request.headers['idempotency-key'] ?? '');
const getFingerprint = (request: FastifyRequest): string => JSON.stringify([request.url, request.body]);

/** Replays the first reply for each idempotency key, and refuses a key that is reused with other parameters. */
export function registerIdempotency(app: FastifyInstance, state: ProcessorState): void {
  app.addHook('preHandler', async (request, reply) => {
    const stored = state.repliesByKey[getKey(request)];
    if (!stored) return;
    if (stored.fingerprint !== getFingerprint(request)) {
      throw new ProcessorError(400, {type: 'idempotency_error', message: 'Idempotency key was used with other parameters'});
    }
    return reply.code(stored.statusCode).type('application/json').send(stored.payload);
  });
  app.addHook('onSend', async (request, reply, payload) => {
    const key = getKey(request);
    if (key) state.repliesByKey[key] ??= {fingerprint: getFingerprint(request), statusCode: reply.statusCode, payload: String(payload)};
  });
}
