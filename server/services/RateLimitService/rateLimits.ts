import {formatCount} from '@repside/contract/text';
import {MINUTE_MS} from '@repside/contract/time';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {signValue} from '#server/services/SecretService/secrets';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMinutes: number;
}

const createLimiter = (context: ServerContext, limit: RateLimit): RateLimiterPostgres => new RateLimiterPostgres({
  storeClient: context.pool,
  storeType: 'pool',
  tableName: 'rate_limits',
  tableCreated: true,
  clearExpiredByTimeout: false,
  keyPrefix: limit.name,
  points: limit.maxCount,
  duration: limit.windowMinutes * 60,
});

/** Counts one use by `subject` (a user id, address or e-mail; stored hashed). Uses its own connection, so call it outside transactions. */
export async function consumeRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  try {
    await createLimiter(context, limit).consume(signValue(context, 'rate-limit', subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new RequestError('rate_limited', `Too many tries. Try again in ${formatCount(Math.ceil(error.msBeforeNext / MINUTE_MS), 'minute')}.`);
  }
}

export async function deleteExpiredRateLimits(context: ServerContext): Promise<void> {
  // rate-limiter-flexible writes `expire` from the system clock, not from the clock port.
  await context.pool.query('delete from rate_limits where expire < $1', [Date.now()]);
}
