import {type LinkAnswerInput} from '@repside/contract/inputs/family';
import {abbreviateName, ADULT_AGE, getFirstName} from '@repside/contract/people';
import {formatCount} from '@repside/contract/text';
import {and, eq, inArray, lt, type SQL, sql} from 'drizzle-orm';
import {type UserRow} from '#server/db/schema/accounts';
import {type GuardianLinkRow, guardianLinks} from '#server/db/schema/families';
import {createFieldError, RequestError} from '#server/RequestError';
import {isMinor} from '#server/rules/accountStatus';
import {type ServerContext} from '#server/ServerContext';
import {resolveCardCheck, startCardCheck} from '#server/services/CardCheckService/cardChecks';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {assertPlausibleAge} from '#server/services/UserService/createUser';
import {findUserByEmail} from '#server/services/UserService/findUserByEmail';
import {getUser} from '#server/services/UserService/getAccount';
import {completeLink, completeLinkJob, findLinkRefusal} from './completeLink';
import {listChildren} from './familyMembers';
import {createExpiredLinkError, publishLinkChange, requireLinkByToken} from './linkRecords';

interface LinkView {
  kind: GuardianLinkRow['kind'];
  status: GuardianLinkRow['status'];
  email: string;
  /** Null once the link has been used. */
  invitation: {childName: string; senderName: string; hasAccount: boolean} | null;
}

const MAX_BIRTH_DATE_ATTEMPTS = 5;
const OPEN_STATUSES: GuardianLinkRow['status'][] = ['sent', 'answered'];
const CARD_CHECK_LIMIT: RateLimit = {name: 'guardian-card-check', maxCount: 10, windowMinutes: 60};

const buildOpenLinkCondition = (linkId: string): SQL | undefined => and(eq(guardianLinks.id, linkId), inArray(guardianLinks.status, OPEN_STATUSES));

/** Until the recipient has shown that they know the child, they see only a first name and an initial. */
export async function getLinkView(context: ServerContext, token: string): Promise<LinkView> {
  const {kind, status, email, childId, senderId} = await requireLinkByToken(context, token);
  if (!OPEN_STATUSES.includes(status)) return {kind, status, email, invitation: null};
  const [child, sender, adult] = await Promise.all([getUser(context, childId), getUser(context, senderId), findUserByEmail(context, email)]);
  return {kind, status, email, invitation: {childName: abbreviateName(child.name), senderName: abbreviateName(sender.name), hasAccount: adult !== undefined}};
}

/** Keeps a stranger who received the link by a typing error from becoming the child's guardian. */
async function verifyChildBirthDate(context: ServerContext, link: GuardianLinkRow, isCorrect: boolean): Promise<void> {
  // The attempt is counted first, so that concurrent guesses cannot exceed MAX_BIRTH_DATE_ATTEMPTS.
  const [attempt] = await context.db.update(guardianLinks).set({attemptCount: sql`${guardianLinks.attemptCount} + ${isCorrect ? 0 : 1}`})
    .where(and(buildOpenLinkCondition(link.id), lt(guardianLinks.attemptCount, MAX_BIRTH_DATE_ATTEMPTS)))
    .returning();
  if (!attempt) throw createExpiredLinkError();
  if (isCorrect) return;
  const remainingCount = MAX_BIRTH_DATE_ATTEMPTS - attempt.attemptCount;
  if (remainingCount > 0) throw createFieldError('childBirthDate', `That isn’t the birth date on the account. ${formatCount(remainingCount, 'try', 'tries')} left.`);
  await context.db.delete(guardianLinks).where(eq(guardianLinks.id, link.id));
  await publishLinkChange(context, link);
  throw createExpiredLinkError();
}

/** Consenting to the sign-up of a child whom the guardian already manages would split the child's sessions and teams over two profiles. */
async function assertNoManagedProfile(context: ServerContext, guardianId: string, child: UserRow): Promise<void> {
  const name = getFirstName(child.name);
  const hasManagedProfile = (await listChildren(context, guardianId))
    .some((other) => other.authId === null && other.birthDate === child.birthDate && getFirstName(other.name).toLowerCase() === name.toLowerCase());
  if (hasManagedProfile) throw createFieldError('childBirthDate', `${name} is already in your family. Open ${name} in Family, and choose “Give ${name} a sign-in”.`);
}

/** Stores the adult's answers. They take effect when the card check passes. */
export async function answerLink(context: ServerContext, token: string, input: LinkAnswerInput): Promise<void> {
  const now = context.clock.now();
  const link = await requireLinkByToken(context, token);
  const child = await getUser(context, link.childId);
  await verifyChildBirthDate(context, link, input.childBirthDate === child.birthDate);

  const account = await findUserByEmail(context, link.email);
  const refusal = await findLinkRefusal(context, link, account);
  if (refusal) throw new RequestError('conflict', refusal);
  if (account && link.kind === 'consent') await assertNoManagedProfile(context, account.id, child);
  const adult = account ?? (input.adult && {...input.adult, timeZone: child.timeZone});
  if (!adult) throw createFieldError('adult.name', 'Enter your name');
  assertPlausibleAge(adult, now, 'adult.birthDate');
  if (isMinor(adult, now)) throw createFieldError('adult.birthDate', `A guardian has to be ${ADULT_AGE} or older`);

  await context.db.update(guardianLinks).set({status: 'answered', adultName: adult.name, adultBirthDate: adult.birthDate, allowsPosting: input.allowsPosting})
    .where(buildOpenLinkCondition(link.id));
}

export async function declineLink(context: ServerContext, token: string): Promise<void> {
  const {id} = await requireLinkByToken(context, token);
  const [link] = await context.db.update(guardianLinks).set({status: 'declined'}).where(buildOpenLinkCondition(id)).returning();
  if (!link) throw createExpiredLinkError();
  await publishLinkChange(context, link);
}

/** Returns the URL of the processor's page. */
export async function startLinkCardCheck(context: ServerContext, token: string): Promise<string> {
  const link = await requireLinkByToken(context, token);
  if (link.status === 'sent') throw new RequestError('conflict', 'Answer the questions first');
  if (link.status !== 'answered') throw createExpiredLinkError();
  await consumeRateLimit(context, CARD_CHECK_LIMIT, link.email);
  const {id, url} = await startCardCheck(context, {email: link.email, onPassed: {type: completeLinkJob, payload: {linkId: link.id}}});
  await context.db.update(guardianLinks).set({cardCheckId: id}).where(eq(guardianLinks.id, link.id));
  return url;
}

/** Completes the link without waiting for `completeLinkJob`, and returns its status. */
export async function finishLinkCardCheck(context: ServerContext, token: string): Promise<GuardianLinkRow['status']> {
  const link = await requireLinkByToken(context, token);
  if (link.status === 'answered' && link.cardCheckId && await resolveCardCheck(context, link.cardCheckId) === 'passed') {
    await completeLink(context, {linkId: link.id});
  }
  return (await requireLinkByToken(context, token)).status;
}
