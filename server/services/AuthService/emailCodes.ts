import {randomInt} from 'node:crypto';
import {UNAVAILABLE_MESSAGE} from '@repside/contract/errors';
import {SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES} from '@repside/contract/inputs/auth';
import {addMinutes} from 'date-fns/addMinutes';
import {and, eq, gt, lt, sql} from 'drizzle-orm';
import {signInCodes} from '#server/db/schema/accounts';
import {createFieldError, RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {sendMail} from '#server/services/MailService/mailDelivery';
import {type MailContent} from '#server/services/MailService/renderMail';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {signValue} from '#server/services/SecretService/secrets';

interface CodeRequest {
  email: string;
  /** A code is accepted only with the `purpose` for which it was sent. */
  purpose: string;
  ipAddress: string;
}

const MAX_ATTEMPTS = 5;
const EMAIL_LIMIT: RateLimit = {name: 'code-email', maxCount: 5, windowMinutes: 15};
const EMAIL_DAILY_LIMIT: RateLimit = {name: 'code-email-daily', maxCount: 20, windowMinutes: 24 * 60};
const REQUEST_IP_LIMIT: RateLimit = {name: 'code-ip', maxCount: 60, windowMinutes: 15};
const VERIFY_IP_LIMIT: RateLimit = {name: 'verify-ip', maxCount: 120, windowMinutes: 15};

const hashCode = (context: ServerContext, {email, purpose}: CodeRequest, code: string): string => signValue(context, purpose, `${email}:${code}`);

/** Replaces the address's earlier code. Does the same work for every `email`, so that neither the reply nor its timing reveals who has an account. */
export async function sendEmailCode(context: ServerContext, request: CodeRequest, message: Pick<MailContent, 'subject' | 'paragraphs'>): Promise<void> {
  const {email, ipAddress} = request;
  await consumeRateLimit(context, REQUEST_IP_LIMIT, ipAddress);
  await consumeRateLimit(context, EMAIL_LIMIT, email);
  await consumeRateLimit(context, EMAIL_DAILY_LIMIT, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const values = {codeHash: hashCode(context, request, code), attemptCount: 0, expiresAt: addMinutes(context.clock.now(), SIGN_IN_CODE_TTL_MINUTES)};
  await context.db.insert(signInCodes).values({email, ...values}).onConflictDoUpdate({target: signInCodes.email, set: values});

  try {
    // Not enqueued: a job payload would store the code in plain text.
    await sendMail(context, {...message, to: email, code});
  } catch (error) {
    context.logger.error({err: error}, 'e-mail code delivery failed');
    throw new RequestError('unavailable', UNAVAILABLE_MESSAGE);
  }
}

/** Throws a field error unless `code` is the address's current code. */
export async function consumeEmailCode(context: ServerContext, request: CodeRequest, code: string): Promise<void> {
  const {db, clock} = context;
  await consumeRateLimit(context, VERIFY_IP_LIMIT, request.ipAddress);

  // The attempt is counted before the comparison, so that concurrent guesses cannot exceed MAX_ATTEMPTS.
  const [liveCode] = await db.update(signInCodes).set({attemptCount: sql`${signInCodes.attemptCount} + 1`})
    .where(and(eq(signInCodes.email, request.email), lt(signInCodes.attemptCount, MAX_ATTEMPTS), gt(signInCodes.expiresAt, clock.now())))
    .returning();
  if (!liveCode) throw createFieldError('code', 'That code has expired. Ask for a new one.');

  const [consumedCode] = await db.delete(signInCodes)
    .where(and(eq(signInCodes.email, request.email), eq(signInCodes.codeHash, hashCode(context, request, code))))
    .returning();
  if (!consumedCode) throw createFieldError('code', 'That code isn’t right. Check it and try again.');
}
