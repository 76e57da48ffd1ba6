import {getFirstName} from '@repside/contract/people';
import {MAX_GUARDIANS_PER_CHILD} from '@repside/contract/privacy';
import {and, eq, ne} from 'drizzle-orm';
import {consents} from '#server/db/schema/accounts';
import {type GuardianLinkRow, guardianLinks} from '#server/db/schema/families';
import {createFieldError, RequestError, requireRecord} from '#server/RequestError';
import {getConsentState, isLocked, isMinor} from '#server/rules/accountStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Session, type Viewer} from '#server/services/AuthService/sessions';
import {enqueueJob} from '#server/services/JobService/jobQueue';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {listGuardians, lockChild, lockOwnChild} from './familyMembers';
import {sendLinkMailJob} from './linkMail';
import {insertLink, publishLinkChange} from './linkRecords';

const SENDER_LIMIT: RateLimit = {name: 'guardian-link-sender', maxCount: 6, windowMinutes: 60};
const RECIPIENT_LIMIT: RateLimit = {name: 'guardian-link-recipient', maxCount: 20, windowMinutes: 24 * 60};

/** Refuses the sender's own address and applies the rate limits. Call it outside transactions. */
export async function validateLinkRecipient(context: ServerContext, senderEmail: string, email: string, field: string = 'email'): Promise<void> {
  if (email === senderEmail) throw createFieldError(field, 'That’s your own address. Enter the parent’s or guardian’s.');
  await consumeRateLimit(context, SENDER_LIMIT, senderEmail);
  await consumeRateLimit(context, RECIPIENT_LIMIT, email);
}

/** Replaces the sender's earlier link for the child, so that a link sent to a mistyped address stops working. */
async function replaceLink(transaction: ServerContext, values: Pick<GuardianLinkRow, 'kind' | 'childId' | 'senderId' | 'email'>): Promise<void> {
  const guardians = await listGuardians(transaction, values.childId);
  if (guardians.some(({email}) => email === values.email)) throw createFieldError('email', 'That person is already a guardian');
  if (guardians.length >= MAX_GUARDIANS_PER_CHILD) throw createFieldError('email', `An athlete can have at most ${MAX_GUARDIANS_PER_CHILD} guardians`);
  await transaction.db.delete(guardianLinks)
    .where(and(eq(guardianLinks.childId, values.childId), eq(guardianLinks.senderId, values.senderId), ne(guardianLinks.status, 'accepted')));
  const link = await insertLink(transaction, values);
  await enqueueJob(transaction, sendLinkMailJob, {linkId: link.id});
  await publishLinkChange(transaction, link);
}

/** Sends a minor's own link: a consent request under 13, a guardian invitation from 13 to 17. */
export async function createOwnGuardianLink(transaction: ServerContext, childId: string, email: string): Promise<void> {
  const now = transaction.clock.now();
  const child = requireRecord(await lockChild(transaction, childId), 'account');
  const consentState = getConsentState(child, now);
  if (!isMinor(child, now)) throw new RequestError('forbidden', 'Adults don’t have guardians on Repside');
  // Otherwise a child could undo a revocation by asking another adult.
  if (consentState === 'given' || consentState === 'revoked') throw new RequestError('forbidden', 'Only your parent or guardian can do this');

  await replaceLink(transaction, {kind: consentState === 'missing' ? 'consent' : 'teen', childId, senderId: childId, email});
  if (consentState !== 'missing') return;
  await transaction.db.insert(consents).values({childUserId: childId, parentEmail: email, status: 'pending'})
    .onConflictDoUpdate({target: consents.childUserId, set: {parentEmail: email}});
}

export async function inviteOwnGuardian(context: ServerContext, {viewer, status}: Session, email: string): Promise<void> {
  if (!viewer || status === 'waitlisted') throw new RequestError('account_inactive', 'Your account isn’t ready to use yet');
  await validateLinkRecipient(context, viewer.email, email);
  await runTransaction(context, (transaction) => createOwnGuardianLink(transaction, viewer.id, email));
}

export async function inviteSecondGuardian(context: ServerContext, viewer: Viewer, childId: string, email: string): Promise<void> {
  await validateLinkRecipient(context, viewer.email, email);
  await runTransaction(context, async (transaction) => {
    const child = await lockOwnChild(transaction, viewer.id, childId);
    if (isLocked(child, context.clock.now())) throw new RequestError('conflict', `Give consent for ${getFirstName(child.name)} first`);
    await replaceLink(transaction, {kind: 'second_guardian', childId, senderId: viewer.id, email});
  });
}
