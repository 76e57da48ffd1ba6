import {type SpaceInput} from '@repside/contract/inputs/facilities';
import {formatSports} from '@repside/contract/sports';
import {formatCount} from '@repside/contract/text';
import {addLocalDays, getLocalDate, resolveInstant} from '@repside/contract/time';
import {and, eq, gt, gte, inArray, isNull, ne} from 'drizzle-orm';
import {difference} from 'es-toolkit';
import {getOnlyRow} from '#server/db/queries';
import {bookings} from '#server/db/schema/bookings';
import {type FacilityRow, facilitySpaces, type SpaceRow} from '#server/db/schema/facilities';
import {createFieldError, RequestError, requireRecord} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';

const MAX_SPACES_PER_FACILITY = 50;

export const listSpaces = ({db}: ServerContext, facilityId: string): Promise<SpaceRow[]> => db.select().from(facilitySpaces)
  .where(and(eq(facilitySpaces.facilityId, facilityId), isNull(facilitySpaces.removedDate)))
  .orderBy(facilitySpaces.position);

export async function getSpace(context: ServerContext, facilityId: string, spaceId: string): Promise<SpaceRow> {
  const spaces = await listSpaces(context, facilityId);
  return requireRecord(spaces.find(({id}) => id === spaceId), 'space');
}

function assertSpaceAllowed(facility: FacilityRow, otherSpaces: SpaceRow[], {name, sports}: SpaceInput): void {
  const duplicate = otherSpaces.find((space) => space.name.toLowerCase() === name.toLowerCase());
  if (duplicate) throw createFieldError('name', `You already have a space called ${duplicate.name}`);
  const unlistedSports = difference(sports, facility.sports);
  if (unlistedSports.length > 0) throw createFieldError('sports', `Add ${formatSports(unlistedSports)} to the facility’s sports first`);
}

/** `facility` must be locked by `transaction`, here and in the functions below. */
export async function addSpace(transaction: ServerContext, facility: FacilityRow, input: SpaceInput): Promise<SpaceRow> {
  const spaces = await listSpaces(transaction, facility.id);
  if (spaces.length >= MAX_SPACES_PER_FACILITY) throw new RequestError('conflict', `A facility can have up to ${MAX_SPACES_PER_FACILITY} spaces`);
  assertSpaceAllowed(facility, spaces, input);
  const addedDate = getLocalDate(transaction.clock.now(), facility.timeZone);
  return getOnlyRow(await transaction.db.insert(facilitySpaces).values({...input, facilityId: facility.id, addedDate}).returning());
}

export async function updateSpace(transaction: ServerContext, facility: FacilityRow, spaceId: string, input: SpaceInput): Promise<SpaceRow> {
  const spaces = await listSpaces(transaction, facility.id);
  requireRecord(spaces.find(({id}) => id === spaceId), 'space');
  assertSpaceAllowed(facility, spaces.filter(({id}) => id !== spaceId), input);
  return getOnlyRow(await transaction.db.update(facilitySpaces).set(input).where(eq(facilitySpaces.id, spaceId)).returning());
}

/** Refused while the space has upcoming sessions. It counts as capacity today only if it held a session today. */
export async function removeSpace(transaction: ServerContext, facility: FacilityRow, spaceId: string): Promise<void> {
  const {db, clock} = transaction;
  const space = await getSpace(transaction, facility.id, spaceId);
  // The owner can neither see nor move a request that awaits a guardian. Approving it claims a space again.
  const needsSpace = and(bookings.isLive, ne(bookings.status, 'awaiting_approval'), gt(bookings.endAt, clock.now()));
  const upcomingCount = await db.$count(bookings, and(eq(bookings.spaceId, spaceId), needsSpace));
  if (upcomingCount > 0) throw new RequestError('conflict', `${space.name} has ${formatCount(upcomingCount, 'upcoming session')} to move to another space first`);

  const today = getLocalDate(clock.now(), facility.timeZone);
  const wasHeldToday = and(inArray(bookings.status, ['confirmed', 'completed']), gte(bookings.startAt, resolveInstant(today, 0, facility.timeZone)));
  const todayCount = await db.$count(bookings, and(eq(bookings.facilityId, facility.id), eq(bookings.spaceId, spaceId), wasHeldToday));
  await db.update(facilitySpaces).set({removedDate: todayCount > 0 ? today : addLocalDays(today, -1)}).where(eq(facilitySpaces.id, spaceId));
}
