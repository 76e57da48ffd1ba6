import {randomInt} from 'node:crypto';
import {ADULT_AGE, getFirstName} from '@repside/contract/people';
import {MAX_CHILDREN_PER_GUARDIAN, MAX_GUARDIANS_PER_CHILD} from '@repside/contract/privacy';
import {and, eq, ne} from 'drizzle-orm';
import {deburr} from 'es-toolkit';
import {z} from 'zod';
import {consents, guardianships, type UserRow} from '#server/db/schema/accounts';
import {type GuardianLinkRow, guardianLinks} from '#server/db/schema/families';
import {RequestError, requireRecord} from '#server/RequestError';
import {isLocked, isMinor} from '#server/rules/accountStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {upsertIdentity} from '#server/services/AuthService/sessions';
import {defineJobType} from '#server/services/JobService/jobQueue';
import {createUser} from '#server/services/UserService/createUser';
import {findUserByEmail} from '#server/services/UserService/findUserByEmail';
import {getUser} from '#server/services/UserService/getAccount';
import {lockUser} from '#server/services/UserService/lockUser';
import {type Child, listChildren, listGuardians, lockChild, requireChild} from './familyMembers';
import {findLink, getLinkExpiry} from './linkRecords';
import {sendFamilyNotice} from './sendFamilyNotice';

interface LockedLink {
  link: GuardianLinkRow;
  child: Child;
  account: UserRow | undefined;
}

export const completeLinkJob = defineJobType('complete_guardian_link', z.object({linkId: z.string()}));

/** Why the invited address, whose user is `account`, cannot become the child's guardian; undefined if it can. */
export async function findLinkRefusal(context: ServerContext, link: GuardianLinkRow, account: UserRow | undefined): Promise<string | undefined> {
  const guardians = await listGuardians(context, link.childId);
  if (guardians.some(({id}) => id === account?.id)) return undefined;
  const child = await getUser(context, link.childId);
  if (child.authId && !isMinor(child, context.clock.now())) return 'Adults don’t have guardians on Repside';
  if (guardians.length >= MAX_GUARDIANS_PER_CHILD) return `An athlete can have at most ${MAX_GUARDIANS_PER_CHILD} guardians`;
  if (!account) return undefined;
  if (account.deletedAt) return 'The account with this address was deleted. The link has to go to another address.';
  if (isMinor(account, context.clock.now())) return `The account with this address belongs to someone under ${ADULT_AGE}`;
  const childCount = (await listChildren(context, account.id)).length;
  return childCount >= MAX_CHILDREN_PER_GUARDIAN ? `A guardian can have at most ${MAX_CHILDREN_PER_GUARDIAN} children` : undefined;
}

/** Locks the adult and the child, and then reads the link again, because it may have changed while waiting for the locks. */
async function lockLink(transaction: ServerContext, linkId: string, status: GuardianLinkRow['status']): Promise<LockedLink | undefined> {
  const unlockedLink = await findLink(transaction, linkId);
  if (!unlockedLink) return undefined;
  const unlockedAccount = await findUserByEmail(transaction, unlockedLink.email);
  if (unlockedAccount) await lockUser(transaction, unlockedAccount.id);
  const child = await lockChild(transaction, unlockedLink.childId);
  const link = await findLink(transaction, linkId);
  return child && link?.status === status ? {link, child, account: await findUserByEmail(transaction, link.email)} : undefined;
}

/** The account takes the child's ZIP and a generated username; both can be edited. */
async function createParentAccount(transaction: ServerContext, {link, child}: LockedLink): Promise<UserRow> {
  const {adultName: name, adultBirthDate: birthDate} = link;
  if (!name || !birthDate) throw new Error(`Guardian link ${link.id} has status ${link.status} but no adultName or adultBirthDate`);
  const usernamePrefix = deburr(getFirstName(name)).toLowerCase().replace(/[^a-z]/g, '').slice(0, 12) || 'parent';
  const username = `${usernamePrefix}_${randomInt(100_000, 1_000_000)}`;
  return createUser(transaction, {authId: await upsertIdentity(transaction, link.email), role: 'parent', name, username, birthDate, zip: child.zip});
}

/** Records the link's adult as a guardian who has passed the card check, marks the link as accepted, and returns the adult. */
async function saveGuardianship(transaction: ServerContext, lockedLink: LockedLink): Promise<UserRow> {
  const {db, clock} = transaction;
  const {link, child} = lockedLink;
  const adult = lockedLink.account ?? await createParentAccount(transaction, lockedLink);
  await db.insert(guardianships).values({guardianId: adult.id, childId: child.id, isCardChecked: true, createdAt: clock.now()})
    .onConflictDoUpdate({target: [guardianships.guardianId, guardianships.childId], set: {isCardChecked: true}});
  await db.update(guardianLinks).set({status: 'accepted', adultName: null, adultBirthDate: null}).where(eq(guardianLinks.id, link.id));
  // A spare link would let the adult return after being removed.
  await db.delete(guardianLinks).where(and(eq(guardianLinks.childId, child.id), eq(guardianLinks.email, link.email), ne(guardianLinks.id, link.id)));
  return adult;
}

async function grantConsent(transaction: ServerContext, {link, child}: LockedLink, guardian: UserRow): Promise<void> {
  const {db, clock} = transaction;
  const {email: parentEmail, allowsPosting} = link;
  const consent = {parentEmail, status: 'verified', allowsPosting, verifiedAt: clock.now(), revokedAt: null, revokedById: null} as const;
  await db.insert(consents).values({childUserId: child.id, ...consent}).onConflictDoUpdate({target: consents.childUserId, set: consent});
  const childName = getFirstName(child.name);
  const text = `${guardian.name} gave consent for ${childName}. Posting videos is ${allowsPosting ? 'on' : 'off'}. A guardian can change either in Family.`;
  await sendFamilyNotice(transaction, child.id, {type: 'consent_given', title: `${childName} can use Repside`, text});
}

/** For a link that a guardian made with `createCardCheckLink`. */
async function acceptCardCheck(transaction: ServerContext, lockedLink: LockedLink): Promise<void> {
  const guardian = await saveGuardianship(transaction, lockedLink);
  if (isLocked(lockedLink.child, transaction.clock.now())) await grantConsent(transaction, lockedLink, guardian);
}

/** For a link that was e-mailed to a new guardian. */
async function acceptInvitation(transaction: ServerContext, lockedLink: LockedLink): Promise<void> {
  const {child} = lockedLink;
  const guardian = await saveGuardianship(transaction, lockedLink);
  if (isLocked(child, transaction.clock.now())) return grantConsent(transaction, lockedLink, guardian);
  const text = `${guardian.name} is now ${getFirstName(child.name)}’s guardian.`;
  await sendFamilyNotice(transaction, child.id, {type: 'guardian_linked', title: 'Guardian added', text});
}

/** Call it only after the link's card check has passed. A link that the child sent waits for an existing guardian's approval. */
export const completeLink = (context: ServerContext, {linkId}: {linkId: string}): Promise<void> => runTransaction(context, async (transaction) => {
  const lockedLink = await lockLink(transaction, linkId, 'answered');
  if (!lockedLink) return;
  const {link, child, account} = lockedLink;
  if (await findLinkRefusal(transaction, link, account)) {
    await transaction.db.delete(guardianLinks).where(eq(guardianLinks.id, linkId));
    return;
  }
  if (link.kind === 'own_consent') return acceptCardCheck(transaction, lockedLink);
  if (link.senderId !== child.id || (await listGuardians(transaction, child.id)).length === 0) return acceptInvitation(transaction, lockedLink);

  await transaction.db.update(guardianLinks).set({status: 'awaiting_approval', expiresAt: getLinkExpiry(transaction)}).where(eq(guardianLinks.id, linkId));
  const text = `${getFirstName(child.name)} invited ${link.adultName} to be a guardian. Nothing changes unless a current guardian approves.`;
  await sendFamilyNotice(transaction, child.id, {type: 'guardian_approval_needed', title: 'A new guardian needs approval', text});
});

export const approveLink = (context: ServerContext, guardianId: string, linkId: string): Promise<void> => runTransaction(context, async (transaction) => {
  const lockedLink = requireRecord(await lockLink(transaction, linkId, 'awaiting_approval'), 'invitation');
  await requireChild(transaction, guardianId, lockedLink.child.id);
  const refusal = await findLinkRefusal(transaction, lockedLink.link, lockedLink.account);
  if (refusal) throw new RequestError('conflict', refusal);
  await acceptInvitation(transaction, lockedLink);
});
