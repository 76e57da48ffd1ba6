import {formatInstant} from '@repside/contract/formatTime';
import {SIGN_IN_CODE_TTL_MINUTES} from '@repside/contract/inputs/auth';
import {ERASURE_DELAY_DAYS} from '@repside/contract/privacy';
import {addDays} from 'date-fns/addDays';
import {lt} from 'drizzle-orm';
import {signInCodes} from '#server/db/schema/accounts';
import {RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {findUserByEmail} from '#server/services/UserService/findUserByEmail';
import {consumeEmailCode, sendEmailCode} from './emailCodes';
import {createSession, upsertIdentity} from './sessions';

const CODE_PURPOSE = 'sign-in-code';

const CODE_MESSAGE = {
  subject: 'Your Repside sign-in code',
  paragraphs: [
    `Enter this code in Repside within ${SIGN_IN_CODE_TTL_MINUTES} minutes. Don’t share it with anyone.`,
    'If you didn’t ask for it, you can ignore this e-mail.',
  ],
};

export const sendSignInCode = (context: ServerContext, email: string, ipAddress: string): Promise<void> =>
  sendEmailCode(context, {email, purpose: CODE_PURPOSE, ipAddress}, CODE_MESSAGE);

/** Consumes the code and returns a session token. */
export async function verifySignInCode(context: ServerContext, email: string, code: string, ipAddress: string): Promise<string> {
  await consumeEmailCode(context, {email, purpose: CODE_PURPOSE, ipAddress}, code);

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
