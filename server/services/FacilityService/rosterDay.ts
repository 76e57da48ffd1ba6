import {getMinuteOfDay, type LocalDate, MINUTES_PER_DAY, resolveInstant} from '@repside/contract/time';
import {requireRecord} from '#server/RequestError';
import {isSpaceInService, listOpenRanges} from '#server/rules/facilityCapacity';
import {type MinuteRange} from '#server/rules/slots';
import {type ServerContext} from '#server/ServerContext';
import {type Block, buildBlockRange, type FacilityWithCalendar, findOwnedFacility, type Space} from './ownedFacilities';
import {buildRosterQuery, listRosterBookings, type RosterBooking} from './rosterBookings';

export interface RosterDay {
  date: LocalDate;
  openRanges: MinuteRange[];
  spaces: Space[];
  /** The minutes are clipped to `date`. */
  blocks: (Block & MinuteRange)[];
  bookings: RosterBooking[];
}

function listDayBlocks({blocks, timeZone}: FacilityWithCalendar, date: LocalDate): RosterDay['blocks'] {
  const dayStart = resolveInstant(date, 0, timeZone).getTime();
  const dayEnd = resolveInstant(date, MINUTES_PER_DAY, timeZone).getTime();
  return blocks.filter(({start, end}) => start < dayEnd && dayStart < end).map((block) => ({
    ...block,
    startMinute: block.start <= dayStart ? 0 : getMinuteOfDay(new Date(block.start), timeZone),
    endMinute: block.end >= dayEnd ? MINUTES_PER_DAY : getMinuteOfDay(new Date(block.end), timeZone),
  }));
}

/** `facility.blocks` must cover `date`. Only sessions in `spaces` are listed. */
export async function loadRosterDay(context: ServerContext, facility: FacilityWithCalendar, date: LocalDate, spaces: Space[]): Promise<RosterDay> {
  const query = buildRosterQuery(facility, {startDate: date, endDate: date});
  const bookings = await listRosterBookings(context, {...query, spaceIds: spaces.map(({id}) => id)});
  return {
    date,
    bookings,
    openRanges: listOpenRanges(facility, [date]),
    spaces: spaces.filter((space) => isSpaceInService(space, date) || bookings.some(({spaceId}) => spaceId === space.id)),
    blocks: listDayBlocks(facility, date),
  };
}

export async function getRosterDay(context: ServerContext, ownerId: string, facilityId: string, date: LocalDate): Promise<RosterDay> {
  const facility = requireRecord(await findOwnedFacility(context, ownerId, facilityId, buildBlockRange(new Date(date), 1, 2)), 'facility');
  return loadRosterDay(context, facility, date, facility.spaces);
}
