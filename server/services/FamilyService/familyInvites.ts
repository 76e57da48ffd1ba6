import {type InviteItem} from '@repside/contract/invites';
import {abbreviateName} from '@repside/contract/people';
import {and, desc, eq, gt, inArray, ne, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {consents, guardianships, users} from '#server/db/schema/accounts';
import {type GuardianLinkRow, guardianLinks} from '#server/db/schema/families';
import {RequestError, requireRecord} from '#server/RequestError';
import {isMinor} from '#server/rules/accountStatus';
import {getRemovalDeadline} from '#server/rules/guardianship';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Session, type Viewer} from '#server/services/AuthService/sessions';
import {getUser} from '#server/services/UserService/getAccount';
import {lockUser} from '#server/services/UserService/lockUser';
import {buildLinkPath, publishLinkChange} from './linkRecords';
import {FAMILY_PATH} from './sendFamilyNotice';

export interface GuardianInvite extends Pick<GuardianLinkRow, 'id' | 'status' | 'childId' | 'email' | 'adultName' | 'createdAt'> {
  childName: string;
  /** The link's screen, for the invited adult only. */
  path: string | null;
}

export interface ConsentRequest {
  status: 'not_sent' | 'sent' | 'declined' | 'expired' | 'revoked';
  parentEmail: string | null;
  removalAt: Date | null;
}

const MAX_INVITE_COUNT = 50;

const getInvitesStatement = cacheStatement((db) => {
  const userId = sql.placeholder('userId');
  const {id, status, childId, senderId, email, adultName, createdAt} = guardianLinks;
  const relevantIds = db.select({id}).from(guardianLinks).where(eq(email, sql.placeholder('email')))
    .unionAll(db.select({id}).from(guardianLinks).where(and(eq(childId, userId), eq(senderId, userId))))
    .unionAll(db.select({id}).from(guardianLinks).innerJoin(guardianships, eq(guardianships.childId, childId)).where(eq(guardianships.guardianId, userId)));
  return db.select({id, status, childId, email, adultName, createdAt, childName: users.name}).from(guardianLinks)
    .innerJoin(users, eq(users.id, childId))
    .where(and(inArray(id, relevantIds), ne(status, 'accepted'), ne(guardianLinks.kind, 'own_consent'), gt(guardianLinks.expiresAt, sql.placeholder('now'))))
    .orderBy(desc(createdAt))
    .limit(MAX_INVITE_COUNT)
    .prepare('list_guardian_invites');
});

/** The unaccepted links that `viewer` sent, that are about their children, or that they received as an adult. */
export async function listGuardianInvites(context: ServerContext, viewer: Viewer): Promise<GuardianInvite[]> {
  const now = context.clock.now();
  const rows = await getInvitesStatement(context.db).execute({userId: viewer.id, email: isMinor(viewer, now) ? null : viewer.email, now});
  return rows.filter((row) => row.email !== viewer.email || row.status !== 'declined').map((row) => ({
    ...row,
    childName: abbreviateName(row.childName),
    // The invited adult stays anonymous until they have passed the card check.
    adultName: row.status === 'awaiting_approval' ? row.adultName : null,
    path: row.email === viewer.email ? buildLinkPath(context, row.id) : null,
  }));
}

export async function listFamilyInvites(context: ServerContext, viewer: Viewer): Promise<InviteItem[]> {
  return (await listGuardianInvites(context, viewer)).map(({id, status, childName, email, path, createdAt}) => ({
    id,
    direction: path ? 'received' : 'sent',
    title: `Guardian of ${childName}`,
    subtitle: path ? 'Family' : email,
    status: status === 'declined' ? 'declined' : 'pending',
    path: path ?? FAMILY_PATH,
    createdAt,
  }));
}

/** Withdraws a link. Its sender and the child's guardians may do so; for a link that awaits approval, this is the refusal. */
export const cancelLink = (context: ServerContext, viewer: Viewer, linkId: string): Promise<void> => runTransaction(context, async (transaction) => {
  const invites = await listGuardianInvites(transaction, viewer);
  const {childId} = requireRecord(invites.find(({id, path}) => id === linkId && path === null), 'invitation');
  await lockUser(transaction, childId);
  const [link] = await transaction.db.delete(guardianLinks).where(and(eq(guardianLinks.id, linkId), ne(guardianLinks.status, 'accepted'))).returning();
  await publishLinkChange(transaction, requireRecord(link, 'invitation'));
});

/** What a locked child sees of their own consent. */
export async function getConsentRequest(context: ServerContext, {viewer, status}: Session): Promise<ConsentRequest> {
  if (!viewer || status !== 'awaiting_consent') throw new RequestError('forbidden', 'Your account isn’t waiting for consent');
  const [[consent], user, [invite]] = await Promise.all([
    context.db.select().from(consents).where(eq(consents.childUserId, viewer.id)),
    getUser(context, viewer.id),
    listGuardianInvites(context, viewer),
  ]);
  const removalAt = getRemovalDeadline({...user, consentStatus: consent?.status ?? null, revokedAt: consent?.revokedAt ?? null}, context.clock.now());
  if (!consent) return {status: 'not_sent', parentEmail: null, removalAt};
  if (consent.status === 'revoked') return {status: 'revoked', parentEmail: null, removalAt};
  if (!invite) return {status: 'expired', parentEmail: consent.parentEmail, removalAt};
  return {status: invite.status === 'declined' ? 'declined' : 'sent', parentEmail: consent.parentEmail, removalAt};
}
