import {randomInt} from 'node:crypto';
import {UNAVAILABLE_MESSAGE} from '@repside/contract/errors';
import {formatInstant} from '@repside/contract/formatTime';
import {SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES} from '@repside/contract/inputs/auth';
import {ERASURE_DELAY_DAYS} from '@repside/contract/privacy';
import {addDays} from 'date-fns/addDays';
import {addMinutes} from 'date-fns/addMinutes';
import {and, eq, gt, lt, sql} from 'drizzle-orm';
import {signInCodes} from '#server/db/schema/accounts';
import {createFieldError, RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {sendMail} from '#server/services/MailService/mailDelivery';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {signValue} from '#server/services/SecretService/secrets';
import {findUserByEmail} from '#server/services/UserService/findUserByEmail';
import {createSession, upsertIdentity} from './sessions';

const MAX_ATTEMPTS = 5;
const EMAIL_LIMIT: RateLimit = {name: 'code-email', maxCount: 5, windowMinutes: 15};
const EMAIL_DAILY_LIMIT: RateLimit = {name: 'code-email-daily', maxCount: 20, windowMinutes: 24 * 60};
const REQUEST_IP_LIMIT: RateLimit = {name: 'code-ip', maxCount: 60, windowMinutes: 15};
const VERIFY_IP_LIMIT: RateLimit = {name: 'verify-ip', maxCount: 120, windowMinutes: 15};

const hashCode = (context: ServerContext, email: string, code: string): string => signValue(context, 'sign-in-code', `${email}:${code}`);

/** Does the same work for every `email`, so that neither the reply nor its timing reveals who has an account. */
export async function sendSignInCode(context: ServerContext, email: string, ipAddress: string): Promise<void> {
  await consumeRateLimit(context, REQUEST_IP_LIMIT, ipAddress);
  await consumeRateLimit(context, EMAIL_LIMIT, email);
  await consumeRateLimit(context, EMAIL_DAILY_LIMIT, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const values = {codeHash: hashCode(context, email, code), attemptCount: 0, expiresAt: addMinutes(context.clock.now(), SIGN_IN_CODE_TTL_MINUTES)};
  await context.db.insert(signInCodes).values({email, ...values}).onConflictDoUpdate({target: signInCodes.email, set: values});

  const paragraphs = [`Enter this code in Repside within ${SIGN_IN_CODE_TTL_MINUTES} minutes.`, 'If you didn’t ask for it, you can ignore this e-mail.'];
  try {
    // Not enqueued: a job payload would store the code in plain text.
    await sendMail(context, {to: email, subject: 'Your Repside sign-in code', code, paragraphs});
  } catch (error) {
    context.logger.error({err: error}, 'sign-in code delivery failed');
    throw new RequestError('unavailable', UNAVAILABLE_MESSAGE);
  }
}

/** Consumes the code and returns a session token. */
export async function verifySignInCode(context: ServerContext, email: string, code: string, ipAddress: string): Promise<string> {
  const {db, clock} = context;
  await consumeRateLimit(context, VERIFY_IP_LIMIT, ipAddress);

  // The attempt is counted before the comparison, so that concurrent guesses cannot exceed MAX_ATTEMPTS.
  const [liveCode] = await db.update(signInCodes).set({attemptCount: sql`${signInCodes.attemptCount} + 1`})
    .where(and(eq(signInCodes.email, email), lt(signInCodes.attemptCount, MAX_ATTEMPTS), gt(signInCodes.expiresAt, clock.now())))
    .returning();
  if (!liveCode) throw createFieldError('code', 'That code has expired. Ask for a new one.');

  const [consumedCode] = await db.delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashCode(context, email, code))))
    .returning();
  if (!consumedCode) throw createFieldError('code', 'That code isn’t right. Check it and try again.');

  // Checked after the code, so that only the address's owner learns of the deletion.
  const user = await findUserByEmail(context, email);
  if (user?.deletedAt) {
    const releaseDate = formatInstant(addDays(user.deletedAt, ERASURE_DELAY_DAYS + 1), 'date', user.timeZone);
    throw new RequestError('forbidden', `This account was deleted. You can sign up again with this address from ${releaseDate}.`);
  }
  return createSession(context, await upsertIdentity(context, email));
}

export async function deleteExpiredSignInCodes({db, clock}: ServerContext): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, clock.now()));
}
