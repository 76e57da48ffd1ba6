import {type ServerContext} from '#server/ServerContext';
import {type Session} from '#server/services/AuthService/sessions';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {accountDataHandlers} from './accountDataHandlers';

const EXPORT_LIMIT: RateLimit = {name: 'data-export', maxCount: 20, windowMinutes: 60};

/** Everything stored about `userId`, by section. `requester` is the session of the user or of a guardian. */
export async function exportAccount(context: ServerContext, requester: Session, userId: string): Promise<Record<string, unknown>> {
  await consumeRateLimit(context, EXPORT_LIMIT, requester.identityId);
  const sections = await Promise.all(accountDataHandlers.map((handler) => handler.exportData(context, userId)));
  return Object.assign({exportedAt: context.clock.now()}, ...sections);
}
