import {type LinkStatus} from '@repside/contract/facilities';
import {type InviteItem} from '@repside/contract/invites';
import {and, desc, eq, ne, or, type Placeholder, type SQL, sql} from 'drizzle-orm';
import {uniqBy} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {facilities, facilityLinks} from '#server/db/schema/facilities';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {buildFacilitySummary, type FacilitySummary} from './ownedFacilities';

/** A link as its trainer sees it. */
export interface TrainerLink {
  id: string;
  status: LinkStatus;
  createdAt: Date;
  facility: FacilitySummary;
  /** How many of the facility's spaces host one of the trainer's sports. */
  spaceCount: number;
}

/** An unanswered invitation or request as the owner sees it. `name` is the address for an invitation by e-mail. */
export interface PendingLink {
  id: string;
  status: LinkStatus;
  trainerId: string | null;
  name: string;
  avatarUrl: string | null;
}

const MAX_INVITE_ITEMS = 50;
const {placeholder} = sql;

const inviteeName = sql<string>`coalesce(${users.name}, ${facilityLinks.invitedEmail})`;

/** Matches the trainer's links, including invitations to their e-mail address. */
export const buildTrainerLinkCondition = (trainer: {id: string | Placeholder; email: string | Placeholder}): SQL | undefined =>
  or(eq(facilityLinks.trainerId, trainer.id), eq(facilityLinks.invitedEmail, trainer.email));

const getTrainerLinksStatement = cacheStatement((db) => db.select({
  id: facilityLinks.id,
  status: facilityLinks.status,
  createdAt: facilityLinks.createdAt,
  facility: facilities,
  spaceCount: sql<number>`(
    select count(*)::integer from facility_spaces space
    where space.facility_id = facilities.id and space.removed_date is null
      and space.sports && (select sports from trainer_profiles where user_id = ${placeholder('id')})
  )`,
}).from(facilityLinks)
  .innerJoin(facilities, eq(facilities.id, facilityLinks.facilityId))
  .where(buildTrainerLinkCondition({id: placeholder('id'), email: placeholder('email')}))
  .orderBy(facilities.name, facilityLinks.trainerId)
  .prepare('list_trainer_facility_links'));

/** One link per facility, even if it invited the trainer both by username and by e-mail. */
export async function listTrainerLinks({db}: ServerContext, {id, email}: Viewer): Promise<TrainerLink[]> {
  const rows = await getTrainerLinksStatement(db).execute({id, email});
  return uniqBy(rows, ({facility}) => facility.id).map((row) => ({...row, facility: buildFacilitySummary(row.facility)}));
}

const getPendingLinksStatement = cacheStatement((db) => db
  .select({id: facilityLinks.id, status: facilityLinks.status, trainerId: facilityLinks.trainerId, name: inviteeName, avatarImageId: users.avatarImageId})
  .from(facilityLinks)
  .leftJoin(users, eq(users.id, facilityLinks.trainerId))
  .where(and(eq(facilityLinks.facilityId, placeholder('facilityId')), ne(facilityLinks.status, 'linked')))
  .orderBy(desc(facilityLinks.createdAt))
  .prepare('list_pending_facility_links'));

export async function listPendingLinks({db}: ServerContext, facilityId: string): Promise<PendingLink[]> {
  const rows = await getPendingLinksStatement(db).execute({facilityId});
  return rows.map((row) => ({...row, avatarUrl: buildImageUrl(row.avatarImageId)}));
}

/** The unanswered invitations and requests that the viewer sent or received, for the Invites screen. */
export async function listFacilityInvites({db}: ServerContext, viewer: Viewer): Promise<InviteItem[]> {
  const isOwner = viewer.role === 'facility';
  if (!isOwner && viewer.role !== 'trainer') return [];
  const rows = await db.select({link: facilityLinks, facilityName: facilities.name, trainerName: inviteeName}).from(facilityLinks)
    .innerJoin(facilities, eq(facilities.id, facilityLinks.facilityId))
    .leftJoin(users, eq(users.id, facilityLinks.trainerId))
    .where(and(ne(facilityLinks.status, 'linked'), isOwner ? eq(facilities.ownerId, viewer.id) : buildTrainerLinkCondition(viewer)))
    .orderBy(desc(facilityLinks.createdAt))
    .limit(MAX_INVITE_ITEMS);
  return rows.map(({link, facilityName, trainerName}) => {
    const isFromOwner = link.status === 'invited';
    return {
      id: link.id,
      direction: isFromOwner === isOwner ? 'sent' : 'received',
      title: isOwner ? trainerName : facilityName,
      subtitle: `${isFromOwner ? 'Invitation' : 'Request'} to train ${isOwner ? `at ${facilityName}` : 'there'}`,
      status: 'pending',
      path: isOwner ? `/facilities/${link.facilityId}/trainers` : '/my-facilities',
      createdAt: link.createdAt,
    };
  });
}
