import {type ServerContext} from '#server/ServerContext';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {accountDataHandlers} from './accountDataHandlers';

const EXPORT_LIMIT: RateLimit = {name: 'data-export', maxCount: 20, windowMinutes: 60};

/** Everything stored about `userId`, by section. `requesterId` is the user or one of their guardians. */
export async function exportAccount(context: ServerContext, requesterId: string, userId: string): Promise<Record<string, unknown>> {
  await consumeRateLimit(context, EXPORT_LIMIT, requesterId);
  const sections: Record<string, unknown> = {exportedAt: context.clock.now()};
  for (const handler of accountDataHandlers) Object.assign(sections, await handler.exportData(context, userId));
  return sections;
}
