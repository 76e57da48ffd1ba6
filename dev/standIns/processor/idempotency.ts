import {type FastifyInstance, type FastifyReply, type FastifyRequest} from 'fastify';
import {ProcessorError, type ProcessorState} from './ProcessorState';

const REPLAY_HEADER = 'idempotent-replayed';

const getKey = (request: FastifyRequest): string => String(request.headers['idempotency-key'] ?? '');
const getFingerprint = (request: FastifyRequest): string => JSON.stringify([request.url, request.body]);

export const isReplay = (reply: FastifyReply): boolean => reply.hasHeader(REPLAY_HEADER);

/** Replays the first reply for each idempotency key, errors too, and refuses a key that is reused with other parameters. */
export function registerIdempotency(app: FastifyInstance, state: ProcessorState): void {
  app.addHook('preHandler', (request, reply, done) => {
    const stored = state.repliesByKey[getKey(request)];
    if (!stored) return done();
    if (stored.fingerprint !== getFingerprint(request)) {
      return done(new ProcessorError(400, {type: 'idempotency_error', message: 'Idempotency key was used with other parameters'}));
    }
    reply.code(stored.statusCode).type('application/json').header(REPLAY_HEADER, 'true').send(stored.payload);
  });
  app.addHook('onSend', async (request, reply, payload) => {
    const key = getKey(request);
    if (key) state.repliesByKey[key] ??= {fingerprint: getFingerprint(request), statusCode: reply.statusCode, payload: String(payload)};
    // Like the live processor, tells the client that retrying a 500 would only replay it.
    if (reply.statusCode === 500) reply.header('stripe-should-retry', 'false');
  });
}
