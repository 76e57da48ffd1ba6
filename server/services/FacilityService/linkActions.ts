import {type LinkStatus} from '@repside/contract/facilities';
import {buildAppUrl} from '@repside/contract/links';
import {and, eq, type SQL} from 'drizzle-orm';
import {identities, users} from '#server/db/schema/accounts';
import {type FacilityLinkRow, facilityLinks, type FacilityRow} from '#server/db/schema/facilities';
import {trainerProfiles} from '#server/db/schema/trainers';
import {createFieldError, RequestError, requireRecord} from '#server/RequestError';
import {isMinor} from '#server/rules/accountStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {enqueueMail} from '#server/services/MailService/mailDelivery';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {buildListedTrainerCondition} from '#server/services/TrainerService/listedTrainers';
import {findUserByEmail} from '#server/services/UserService/findUserByEmail';
import {activateLink, deleteLink, type LinkEvent, sendLinkNotice} from './linkChanges';
import {lockFacility, lockOwnedFacility} from './ownedFacilities';

interface TrainerAccount {
  id: string;
  name: string;
  email: string;
  isListed: boolean;
}

type LinkSide = 'owner' | 'trainer';

const MAX_LINKS_PER_FACILITY = 100;
const INVITATION_LIMIT: RateLimit = {name: 'facility-invitation', maxCount: 50, windowMinutes: 24 * 60};
const REQUEST_LIMIT: RateLimit = {name: 'facility-request', maxCount: 20, windowMinutes: 24 * 60};

/** The notice for a link that one side ends. Withdrawing one's own invitation or request sends none. */
const END_EVENTS: Record<LinkSide, Partial<Record<LinkStatus, LinkEvent>>> = {
  owner: {requested: 'request_declined', linked: 'unlinked_by_owner'},
  trainer: {invited: 'invitation_declined', linked: 'unlinked_by_trainer'},
};

async function findTrainerAccount(context: ServerContext, condition: SQL): Promise<TrainerAccount | undefined> {
  const [trainer] = await context.db.select({id: users.id, name: users.name, email: identities.email, isListed: buildListedTrainerCondition(context)})
    .from(users)
    .innerJoin(trainerProfiles, eq(trainerProfiles.userId, users.id))
    .innerJoin(identities, eq(identities.id, users.authId))
    .where(condition);
  return trainer;
}

async function requireListedTrainer(context: ServerContext, trainerId: string, side: LinkSide): Promise<TrainerAccount> {
  const trainer = await findTrainerAccount(context, eq(users.id, trainerId));
  if (trainer?.isListed) return trainer;
  throw new RequestError('conflict', side === 'trainer' ? 'Get verified and set your rate before you link to a facility' : 'That trainer isn’t verified right now');
}

async function findLink({db}: ServerContext, ...conditions: SQL[]): Promise<FacilityLinkRow | undefined> {
  const [link] = await db.select().from(facilityLinks).where(and(...conditions));
  return link;
}

async function insertPendingLink({db, clock}: ServerContext, link: Omit<typeof facilityLinks.$inferInsert, 'createdAt'>): Promise<void> {
  if (await db.$count(facilityLinks, eq(facilityLinks.facilityId, link.facilityId)) >= MAX_LINKS_PER_FACILITY) {
    throw new RequestError('conflict', `A facility can have up to ${MAX_LINKS_PER_FACILITY} trainers, invitations and requests`);
  }
  await db.insert(facilityLinks).values({...link, createdAt: clock.now()});
}

async function completeLink(transaction: ServerContext, facility: FacilityRow, trainerId: string, acceptedBy: LinkSide): Promise<LinkStatus> {
  await activateLink(transaction, facility, await requireListedTrainer(transaction, trainerId, acceptedBy));
  await sendLinkNotice(transaction, facility, trainerId, acceptedBy === 'owner' ? 'request_accepted' : 'invitation_accepted');
  return 'linked';
}

/** The owner sees the same result whether or not `email` has an account. A minor's address gets no mail. */
async function inviteByEmail(transaction: ServerContext, facility: FacilityRow, email: string, trainer: TrainerAccount | undefined): Promise<void> {
  const existing = await findLink(transaction, eq(facilityLinks.facilityId, facility.id), eq(facilityLinks.invitedEmail, email));
  if (existing) throw createFieldError('handle', 'You’ve already invited that address');
  await insertPendingLink(transaction, {facilityId: facility.id, invitedEmail: email, status: 'invited'});
  if (trainer) return sendLinkNotice(transaction, facility, trainer.id, 'invited');
  const user = await findUserByEmail(transaction, email);
  if (user && isMinor(user, transaction.clock.now())) return;
  await enqueueMail(transaction, {
    to: email,
    subject: `${facility.name} invited you to train there`,
    paragraphs: [
      `${facility.name} in ${facility.city}, ${facility.state} takes bookings through Repside and would like you on its roster.`,
      'Create a trainer account with this e-mail address, get verified, and accept the invitation under Facilities.',
    ],
    action: {label: 'Open Repside', url: buildAppUrl(transaction.settings.APP_URL, '/my-facilities')},
  });
}

/** `handle` is a username or an e-mail address. Inviting a trainer who has already asked links them at once. */
export async function inviteTrainer(context: ServerContext, ownerId: string, facilityId: string, handle: string): Promise<LinkStatus> {
  await consumeRateLimit(context, INVITATION_LIMIT, ownerId);
  return runTransaction(context, async (transaction) => {
    const facility = await lockOwnedFacility(transaction, ownerId, facilityId);
    const isEmail = handle.includes('@');
    const trainer = await findTrainerAccount(transaction, eq(isEmail ? identities.email : users.username, handle));
    const existing = trainer && await findLink(transaction, eq(facilityLinks.facilityId, facilityId), eq(facilityLinks.trainerId, trainer.id));
    if (trainer && existing?.status === 'requested') return completeLink(transaction, facility, trainer.id, 'owner');
    if (existing?.status === 'linked') throw createFieldError('handle', 'That trainer is already linked');

    if (isEmail) {
      await inviteByEmail(transaction, facility, handle, trainer);
      return 'invited';
    }
    if (!trainer?.isListed) throw createFieldError('handle', `No verified trainer is called @${handle}. Check the spelling, or invite them by e-mail.`);
    if (existing) throw createFieldError('handle', `You’ve already invited ${trainer.name}`);
    await insertPendingLink(transaction, {facilityId, trainerId: trainer.id, status: 'invited'});
    await sendLinkNotice(transaction, facility, trainer.id, 'invited');
    return 'invited';
  });
}

/** Asking a facility that has already invited the trainer links them at once. Asking again changes nothing. */
export async function requestLink(context: ServerContext, viewer: Viewer, facilityId: string): Promise<LinkStatus> {
  await consumeRateLimit(context, REQUEST_LIMIT, viewer.id);
  return runTransaction(context, async (transaction) => {
    const facility = requireRecord(await lockFacility(transaction, facilityId), 'facility');
    const existing = await findLink(transaction, eq(facilityLinks.facilityId, facilityId), eq(facilityLinks.trainerId, viewer.id))
      ?? await findLink(transaction, eq(facilityLinks.facilityId, facilityId), eq(facilityLinks.invitedEmail, viewer.email));
    if (existing) return existing.status === 'invited' ? completeLink(transaction, facility, viewer.id, 'trainer') : existing.status;

    await requireListedTrainer(transaction, viewer.id, 'trainer');
    await insertPendingLink(transaction, {facilityId, trainerId: viewer.id, status: 'requested'});
    await sendLinkNotice(transaction, facility, viewer.id, 'requested');
    return 'requested';
  });
}

/** Locks the link's facility, then reads the link again. Throws `not_found` unless the viewer is one of its two sides. */
async function lockLink(transaction: ServerContext, viewer: Viewer, linkId: string): Promise<{facility: FacilityRow; link: FacilityLinkRow; side: LinkSide}> {
  const readLink = async (): Promise<FacilityLinkRow> => requireRecord(await findLink(transaction, eq(facilityLinks.id, linkId)), 'invitation');
  const facility = requireRecord(await lockFacility(transaction, (await readLink()).facilityId), 'invitation');
  const link = await readLink();
  if (facility.ownerId === viewer.id) return {facility, link, side: 'owner'};
  const isTrainer = viewer.role === 'trainer' && (link.trainerId === viewer.id || link.invitedEmail === viewer.email);
  return {facility, link: requireRecord(isTrainer ? link : undefined, 'invitation'), side: 'trainer'};
}

export async function acceptLink(transaction: ServerContext, viewer: Viewer, linkId: string): Promise<void> {
  const {facility, link, side} = await lockLink(transaction, viewer, linkId);
  if (link.status === 'linked') return;
  if (link.status !== (side === 'owner' ? 'requested' : 'invited')) throw new RequestError('conflict', 'The other side has to accept this');
  await completeLink(transaction, facility, link.trainerId ?? viewer.id, side);
}

/** Declines, withdraws or unlinks, depending on the link's status and the viewer's side. */
export async function endLink(transaction: ServerContext, viewer: Viewer, linkId: string): Promise<void> {
  const {facility, link, side} = await lockLink(transaction, viewer, linkId);
  await deleteLink(transaction, facility, link, END_EVENTS[side][link.status]);
}
