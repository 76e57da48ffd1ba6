import {formatCount} from '@repside/contract/text';
import {and, eq, gt, inArray} from 'drizzle-orm';
import {trainingLocations} from '#server/db/schema/availability';
import {bookings} from '#server/db/schema/bookings';
import {type FacilityLinkRow, facilityLinks, type FacilityRow} from '#server/db/schema/facilities';
import {SHARED_LIVE_STATES} from '#server/rules/bookingFacts';
import {type ServerContext} from '#server/ServerContext';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {getUser} from '#server/services/UserService/getAccount';
import {buildTrainerLinkCondition} from './linkViews';
import {formatAddress, lockFacility} from './ownedFacilities';

interface NoticeFacts {
  facility: string;
  trainer: string;
  /** A sentence about the trainer's upcoming sessions at the facility. */
  sessions: string;
}

interface LinkNotice {
  recipient: 'owner' | 'trainer';
  buildContent(facts: NoticeFacts): [title: string, text: string];
}

const LINK_NOTICES = {
  invited: {
    recipient: 'trainer',
    buildContent: ({facility}) => [`${facility} invited you to train there`, 'Accept, and families can book your sessions there.'],
  },
  requested: {
    recipient: 'owner',
    buildContent: ({facility, trainer}) => [`${trainer} asked to join`, `Accept, and families can book their sessions at ${facility}.`],
  },
  invitation_accepted: {
    recipient: 'owner',
    buildContent: ({facility, trainer}) => [`${trainer} joined`, `Families can now book their sessions at ${facility}.`],
  },
  request_accepted: {
    recipient: 'trainer',
    buildContent: ({facility}) => [`You’re linked to ${facility}`, 'Families can now choose it when they book you.'],
  },
  invitation_declined: {
    recipient: 'owner',
    buildContent: ({facility, trainer}) => [`${trainer} declined`, `They won’t be training at ${facility} for now.`],
  },
  request_declined: {
    recipient: 'trainer',
    buildContent: ({facility}) => [`${facility} declined your request`, 'You can ask another facility near you.'],
  },
  unlinked_by_trainer: {
    recipient: 'owner',
    buildContent: ({facility, trainer, sessions}) => [`${trainer} left ${facility}`, `They take no new bookings there. ${sessions}`],
  },
  unlinked_by_owner: {
    recipient: 'trainer',
    buildContent: ({facility, sessions}) => [`${facility} unlinked you`, `Families can no longer book you there. ${sessions}`],
  },
  trainer_deleted: {
    recipient: 'owner',
    buildContent: ({facility, trainer}) => [`${trainer} is no longer on Repside`, `Their upcoming sessions at ${facility} are cancelled.`],
  },
  trainer_suspended: {
    recipient: 'owner',
    buildContent: ({facility, trainer}) => [`${trainer} no longer trains at ${facility}`, 'Repside has unlinked them and cancelled their upcoming sessions.'],
  },
  facility_deleted: {
    recipient: 'trainer',
    buildContent: ({facility, sessions}) => [`${facility} is no longer on Repside`, `Families can no longer book you there. ${sessions}`],
  },
} satisfies Record<string, LinkNotice>;

export type LinkEvent = keyof typeof LINK_NOTICES;

export async function sendLinkNotice(transaction: ServerContext, facility: FacilityRow, trainerId: string, event: LinkEvent): Promise<void> {
  const {recipient, buildContent}: LinkNotice = LINK_NOTICES[event];
  const trainer = await getUser(transaction, trainerId);
  const upcomingCount = await transaction.db.$count(bookings, and(
    eq(bookings.facilityId, facility.id),
    eq(bookings.trainerId, trainerId),
    inArray(bookings.status, SHARED_LIVE_STATES),
    gt(bookings.startAt, transaction.clock.now()),
  ));
  const sessions = upcomingCount > 0 ? `Still booked: ${formatCount(upcomingCount, 'upcoming session')}.` : 'No upcoming session is affected.';
  const [title, text] = buildContent({facility: facility.name, trainer: trainer.name, sessions});
  await sendNotice(transaction, {
    userIds: [recipient === 'owner' ? facility.ownerId : trainerId],
    category: 'facilities',
    type: `facility_link_${event}`,
    refId: facility.id,
    title,
    text,
    path: recipient === 'owner' ? `/facilities/${facility.id}/trainers` : '/my-facilities',
  });
}

/** Replaces the trainer's invitations and requests with a link, and adds the facility to their places. `facility` must be locked. */
export async function activateLink({db, clock}: ServerContext, facility: FacilityRow, trainer: {id: string; email: string}): Promise<void> {
  const key = {facilityId: facility.id, trainerId: trainer.id};
  await db.delete(facilityLinks).where(and(eq(facilityLinks.facilityId, facility.id), buildTrainerLinkCondition(trainer)));
  await db.insert(facilityLinks).values({...key, status: 'linked', createdAt: clock.now()});
  await db.insert(trainingLocations).values({...key, name: facility.name, address: formatAddress(facility)});
}

/** Removes `link` and the trainer's place; bookings stay. Sends the notice of `event` if it is given. `facility` must be locked. */
export async function deleteLink(transaction: ServerContext, facility: FacilityRow, {id, trainerId}: FacilityLinkRow, event?: LinkEvent): Promise<void> {
  await transaction.db.delete(facilityLinks).where(eq(facilityLinks.id, id));
  if (!trainerId) return publishChange(transaction, [facility.ownerId]);

  await transaction.db.delete(trainingLocations).where(and(eq(trainingLocations.facilityId, facility.id), eq(trainingLocations.trainerId, trainerId)));
  if (event) await sendLinkNotice(transaction, facility, trainerId, event);
  else await publishChange(transaction, [facility.ownerId, trainerId]);
}

/** Removes every link, invitation and request of `trainerId`. The owners of linked facilities get the notice of `event`. */
export async function deleteTrainerLinks(transaction: ServerContext, trainerId: string, event: 'trainer_deleted' | 'trainer_suspended'): Promise<void> {
  const {db} = transaction;
  const isTrainerLink = eq(facilityLinks.trainerId, trainerId);
  for (const {facilityId} of await db.select().from(facilityLinks).where(isTrainerLink).orderBy(facilityLinks.facilityId)) {
    const facility = await lockFacility(transaction, facilityId);
    // Read again under the lock, because an acceptance replaces the row.
    const [link] = await db.select().from(facilityLinks).where(and(isTrainerLink, eq(facilityLinks.facilityId, facilityId)));
    if (facility && link) await deleteLink(transaction, facility, link, link.status === 'linked' ? event : undefined);
  }
}
