import {type Role} from '@repside/contract/roles';
import {type FastifyInstance} from 'fastify';
import {RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {findSession, type Session} from '#server/services/AuthService/sessions';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';

/**
 * Who may call a route:
 * - `public`: anyone.
 * - `session`: anyone signed in, including accounts that are onboarding, waitlisted or awaiting consent.
 * - a list of roles: active accounts with one of those roles.
 */
export type Audience = 'public' | 'session' | readonly Role[];

declare module 'fastify' {
  interface FastifyContextConfig {
    audience?: Audience;
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

const READ_METHODS = ['GET', 'HEAD'];

/** Enforces `config.audience` before the body is read. A route without an audience is refused to everyone. */
export function registerAuthorization(app: FastifyInstance, context: ServerContext): void {
  const writeLimit: RateLimit = {name: 'writes', maxCount: context.settings.MAX_WRITES_PER_MINUTE, windowMinutes: 1};
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request, reply) => {
    const {audience = []} = request.routeOptions.config;
    if (audience === 'public' || request.is404) return;

    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && await findSession(context, token);
    if (!session) throw new RequestError('unauthenticated', 'Sign in to continue');
    request.session = session;
    // A phone's HTTP cache would outlive the sign-in.
    reply.header('cache-control', 'no-store');
    if (!READ_METHODS.includes(request.method)) await consumeRateLimit(context, writeLimit, session.identityId);
    if (audience === 'session') return;

    if (!session.viewer || session.status !== 'active') throw new RequestError('account_inactive', 'Your account isn’t ready to use yet');
    if (!audience.includes(session.viewer.role)) throw new RequestError('forbidden', 'This isn’t available for your account');
  });
}
