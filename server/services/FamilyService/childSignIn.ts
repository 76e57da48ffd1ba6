import {SIGN_IN_CODE_TTL_MINUTES} from '@repside/contract/inputs/auth';
import {type ChildSignInInput, type ChildSignInVerificationInput} from '@repside/contract/inputs/family';
import {abbreviateName, getFirstName} from '@repside/contract/people';
import {eq} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {createFieldError, RequestError} from '#server/RequestError';
import {getConsentState, isLocked, isMinor} from '#server/rules/accountStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {consumeEmailCode, sendEmailCode} from '#server/services/AuthService/emailCodes';
import {upsertIdentity, type Viewer} from '#server/services/AuthService/sessions';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {findUserByEmail} from '#server/services/UserService/findUserByEmail';
import {assertUsernameAvailable, rethrowUsernameConflict} from '#server/services/UserService/usernames';
import {endGuardianships} from './birthdays';
import {type Child, hasPassedCardCheck, listGuardians, lockChild, lockOwnChild, requireChild} from './familyMembers';
import {sendFamilyNotice} from './sendFamilyNotice';

interface GuardianRequest {
  guardian: Viewer;
  childId: string;
  ipAddress: string;
}

const CODE_LIMIT: RateLimit = {name: 'child-sign-in-code', maxCount: 10, windowMinutes: 60};

const buildCodePurpose = (childId: string): string => `child-sign-in:${childId}`;

async function assertCanGiveSignIn(context: ServerContext, guardianId: string, child: Child): Promise<void> {
  const now = context.clock.now();
  if (child.authId) throw new RequestError('conflict', `${getFirstName(child.name)} already has a sign-in`);
  if (isLocked(child, now)) throw new RequestError('conflict', `Give consent for ${getFirstName(child.name)} first`);
  // Otherwise an adult could become a teenager's guardian with no card check, by adding a profile and handing it to them.
  if (isMinor(child, now) && !await hasPassedCardCheck(context, guardianId, child.id)) {
    throw new RequestError('conflict', `Start from ${getFirstName(child.name)}’s page in Family, where you’ll pass a card check first`);
  }
}

/** E-mails the code that the guardian enters in `createChildSignIn`. A stranger who receives it by a typing error cannot use it. */
export async function sendChildSignInCode(context: ServerContext, request: GuardianRequest, {email, username}: ChildSignInInput): Promise<void> {
  const {guardian, childId, ipAddress} = request;
  const child = await requireChild(context, guardian.id, childId);
  await assertCanGiveSignIn(context, guardian.id, child);
  const isGuardianEmail = (await listGuardians(context, childId)).some((other) => other.email === email);
  if (isGuardianEmail) throw createFieldError('email', `That’s a guardian’s address. ${getFirstName(child.name)} needs their own.`);
  await assertUsernameAvailable(context, username);
  await consumeRateLimit(context, CODE_LIMIT, guardian.id);

  const [guardianName, childName] = [abbreviateName(guardian.name), abbreviateName(child.name)];
  await sendEmailCode(context, {email, purpose: buildCodePurpose(childId), ipAddress}, {
    subject: `Confirm ${childName}’s address for Repside`,
    paragraphs: [
      `${guardianName} manages ${childName}’s profile on Repside, and wants this address to be its sign-in. To agree, give them this code within ${SIGN_IN_CODE_TTL_MINUTES} minutes. We’ll write again when you can sign in.`,
      'Give it only to your own parent or guardian, who can see where and when you train. Never give it to a trainer, a coach or anyone else.',
      `If you aren’t ${childName}, ignore this e-mail.`,
    ],
  });
}

/** Throws if `email` has an account, unless that is a sign-up which never had consent. Such a sign-up holds nothing else, and is removed. */
async function releaseEmail(transaction: ServerContext, email: string): Promise<void> {
  const account = await findUserByEmail(transaction, email);
  if (!account) return;
  const signUp = await lockChild(transaction, account.id);
  if (!signUp || getConsentState(signUp, transaction.clock.now()) !== 'missing') {
    throw new RequestError('conflict', 'That address belongs to another Repside account. Use a different one.');
  }
  await transaction.db.delete(users).where(eq(users.id, signUp.id));
}

async function attachIdentity(transaction: ServerContext, {guardian, childId}: GuardianRequest, {email, username}: ChildSignInInput): Promise<void> {
  const now = transaction.clock.now();
  const child = await lockOwnChild(transaction, guardian.id, childId);
  await assertCanGiveSignIn(transaction, guardian.id, child);
  // The upsert locks the identity, so a concurrent onboarding cannot take it after `releaseEmail`.
  const authId = await upsertIdentity(transaction, email);
  await releaseEmail(transaction, email);
  await transaction.db.update(users).set({authId, username}).where(eq(users.id, childId));

  const childName = getFirstName(child.name);
  const text = `${guardian.name} gave ${childName} a sign-in of their own. ${childName} signs in with ${email} and a code; there’s no password.`;
  await sendFamilyNotice(transaction, childId, {type: 'child_sign_in_created', title: `${childName} can sign in`, text});
  if (!isMinor(child, now)) await endGuardianships(transaction, childId);
}

/** Gives a managed child a sign-in. Only after the code has been accepted does the reply tell whether the address has an account. */
export async function createChildSignIn(context: ServerContext, request: GuardianRequest, input: ChildSignInVerificationInput): Promise<void> {
  const {guardian, childId, ipAddress} = request;
  await requireChild(context, guardian.id, childId);
  await consumeEmailCode(context, {email: input.email, purpose: buildCodePurpose(childId), ipAddress}, input.code);
  await runTransaction(context, (transaction) => attachIdentity(transaction, request, input)).catch(rethrowUsernameConflict);
}
