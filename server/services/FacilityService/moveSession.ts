import {formatInstant} from '@repside/contract/formatTime';
import {and, eq, inArray, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {facilitySpaces} from '#server/db/schema/facilities';
import {RequestError, requireRecord} from '#server/RequestError';
import {SHARED_LIVE_STATES} from '#server/rules/bookingFacts';
import {type ServerContext} from '#server/ServerContext';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {getOwnedFacility, lockOwnedFacility} from './ownedFacilities';

export const SPACE_STATES = ['current', 'free', 'booked', 'blocked'] as const;

export interface SpaceOption {
  id: string;
  name: string;
  state: (typeof SPACE_STATES)[number];
}

export interface SessionReference {
  ownerId: string;
  facilityId: string;
  bookingId: string;
}

const {placeholder} = sql;

/** Inside a transaction, the booking stays locked until it ends. */
async function lockMovableBooking(context: ServerContext, {ownerId, facilityId, bookingId}: SessionReference): Promise<BookingRow> {
  await getOwnedFacility(context, ownerId, facilityId);
  const [row] = await context.db.select().from(bookings)
    .where(and(eq(bookings.id, bookingId), eq(bookings.facilityId, facilityId), inArray(bookings.status, SHARED_LIVE_STATES)))
    .for('no key update');
  const booking = requireRecord(row, 'upcoming session');
  if (booking.endAt <= context.clock.now()) throw new RequestError('conflict', 'That session is over');
  return booking;
}

const SPACE_STATE = sql<SpaceOption['state']>`case
  when facility_spaces.id = ${placeholder('spaceId')} then 'current'
  when exists (
    select from bookings other
    where other.space_id = facility_spaces.id and other.is_live and other.start_at < ${placeholder('endAt')} and other.end_at > ${placeholder('startAt')}
  ) then 'booked'
  when exists (
    select from facility_blocks block
    where block.facility_id = facility_spaces.facility_id and (block.space_id is null or block.space_id = facility_spaces.id)
      and block.start_at < ${placeholder('endAt')} and block.end_at > ${placeholder('startAt')}
  ) then 'blocked'
  else 'free'
end`;

const getOptionsStatement = cacheStatement((db) => db.select({id: facilitySpaces.id, name: facilitySpaces.name, state: SPACE_STATE}).from(facilitySpaces)
  .where(sql`facility_id = ${placeholder('facilityId')} and removed_date is null
    and (${placeholder('sport')}::text is null or ${placeholder('sport')} = any(sports) or id = ${placeholder('spaceId')})`)
  .orderBy(facilitySpaces.position)
  .prepare('list_space_options'));

/** The current space and those that host the session's sport, with their state during the session. */
const loadSpaceOptions = ({db}: ServerContext, facilityId: string, {spaceId, sport, startAt, endAt}: BookingRow): Promise<SpaceOption[]> =>
  getOptionsStatement(db).execute({facilityId, spaceId, sport, startAt, endAt});

export const listSpaceOptions = async (context: ServerContext, session: SessionReference): Promise<SpaceOption[]> =>
  loadSpaceOptions(context, session.facilityId, await lockMovableBooking(context, session));

/** Changes only the space, and tells the trainer and the family. */
export async function moveSession(transaction: ServerContext, session: SessionReference, spaceId: string): Promise<void> {
  const booking = await lockMovableBooking(transaction, session);
  const facility = await lockOwnedFacility(transaction, session.ownerId, session.facilityId);
  const options = await loadSpaceOptions(transaction, facility.id, booking);
  const space = requireRecord(options.find(({id}) => id === spaceId), 'space');
  if (space.state === 'current') return;
  if (space.state !== 'free') throw new RequestError('conflict', `${space.name} is ${space.state} at that time`);

  await transaction.db.update(bookings).set({spaceId}).where(eq(bookings.id, booking.id));
  await publishChange(transaction, [facility.ownerId]);
  await sendNotice(transaction, {
    userIds: [booking.trainerId, booking.athleteId, booking.bookedById],
    category: 'bookings',
    type: 'booking_space_changed',
    refId: booking.id,
    title: `Your session is now in ${space.name}`,
    text: `${facility.name} changed the space for ${formatInstant(booking.startAt, 'dayTime', facility.timeZone)}. The time is the same.`,
    path: `/bookings/${booking.id}`,
  });
}
