import cors from '@fastify/cors';
import fastify, {type FastifyInstance} from 'fastify';
import {LOOPBACK_HOST} from './localEnvironment';
import {type SampleAccountKey} from './samples/sampleAccounts';
import {signInSampleAccount} from './samples/signInSampleAccount';
import {registerInboxRoutes} from './standIns/mail/inboxRoutes';
import {type LocalStack} from './startLocalStack';

/** Serves the inbox page, and the session tokens behind the dev app's one-tap sign-in. */
export async function startInboxServer(stack: LocalStack, port: number): Promise<FastifyInstance> {
  const app = fastify({forceCloseConnections: true});
  await app.register(cors, {origin: stack.context.settings.APP_URL});
  registerInboxRoutes(app, stack.mail);
  app.post<{Params: {key: SampleAccountKey}}>('/sample-sessions/:key', async ({params}) => ({token: (await signInSampleAccount(stack, params.key)).token}));
  await app.listen({host: LOOPBACK_HOST, port});
  return app;
}
