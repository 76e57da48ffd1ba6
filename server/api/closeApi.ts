import {type FastifyInstance} from 'fastify';

const GRACE_PERIOD_MS = 15_000;

/** Stops listening and waits for running requests. A connection that was busy at that moment would otherwise stay open for the whole keep-alive timeout. */
export async function closeApi(api: FastifyInstance): Promise<void> {
  const timer = setTimeout(() => api.server.closeAllConnections(), GRACE_PERIOD_MS);
  await api.close();
  clearTimeout(timer);
}
