import {GUARDIAN_LINK_TTL_DAYS} from '@repside/contract/privacy';
import {DAY_MS} from '@repside/contract/time';
import {and, eq, gt, or} from 'drizzle-orm';
import {getOnlyRow} from '#server/db/queries';
import {identities, type UserRow, users} from '#server/db/schema/accounts';
import {type GuardianLinkRow, guardianLinks} from '#server/db/schema/families';
import {RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {isSameSecret, signValue} from '#server/services/SecretService/secrets';
import {findUserByEmail} from '#server/services/UserService/findUserByEmail';

type NewLink = Omit<typeof guardianLinks.$inferInsert, 'createdAt' | 'expiresAt'>;

const UUID_LENGTH = 36;

/** The token is the link's id and a signature, so no table or job payload holds it. */
export const buildLinkToken = (context: ServerContext, linkId: string): string => linkId + signValue(context, 'guardian-link', linkId);

export const buildLinkPath = (context: ServerContext, linkId: string): string => `/guardian/${buildLinkToken(context, linkId)}`;

export const getLinkExpiry = ({clock}: ServerContext): Date => new Date(clock.now().getTime() + GUARDIAN_LINK_TTL_DAYS * DAY_MS);

export const createExpiredLinkError = (): RequestError => new RequestError('expired', 'This link no longer works. Ask for a new one.');

export async function insertLink(context: ServerContext, link: NewLink): Promise<GuardianLinkRow> {
  return getOnlyRow(await context.db.insert(guardianLinks).values({...link, createdAt: context.clock.now(), expiresAt: getLinkExpiry(context)}).returning());
}

export async function findLink({db, clock}: ServerContext, linkId: string): Promise<GuardianLinkRow | undefined> {
  const [link] = await db.select().from(guardianLinks).where(and(eq(guardianLinks.id, linkId), gt(guardianLinks.expiresAt, clock.now())));
  return link;
}

export async function requireLinkByToken(context: ServerContext, token: string): Promise<GuardianLinkRow> {
  const linkId = token.slice(0, UUID_LENGTH);
  const link = isSameSecret(token, buildLinkToken(context, linkId)) && await findLink(context, linkId);
  if (!link) throw createExpiredLinkError();
  return link;
}

/** Refreshes the open apps of the link's sender and recipient. */
export async function publishLinkChange(context: ServerContext, link: GuardianLinkRow): Promise<void> {
  const recipient = await findUserByEmail(context, link.email);
  await publishChange(context, recipient ? [link.senderId, recipient.id] : [link.senderId]);
}

/** Deletes the links about, from and to `user`. */
export async function deleteLinksOfUser({db}: ServerContext, {id}: Pick<UserRow, 'id'>): Promise<void> {
  const ownEmail = db.select({email: identities.email}).from(users).innerJoin(identities, eq(identities.id, users.authId)).where(eq(users.id, id));
  await db.delete(guardianLinks).where(or(eq(guardianLinks.childId, id), eq(guardianLinks.senderId, id), eq(guardianLinks.email, ownEmail)));
}
