import {formatInstant} from '@repside/contract/formatTime';
import {type BlockInput} from '@repside/contract/inputs/facilities';
import {formatCount} from '@repside/contract/text';
import {addLocalDays, DAY_MS, getLocalDate, resolveInstant} from '@repside/contract/time';
import {and, eq, gt} from 'drizzle-orm';
import {range, uniqBy} from 'es-toolkit';
import {facilityBlocks, type FacilityRow} from '#server/db/schema/facilities';
import {createFieldError, RequestError, requireRecord} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {getSpace} from './facilitySpaces';
import {listRosterBookings, type RosterBooking} from './rosterBookings';

export interface BlockOutcome {
  isSaved: boolean;
  clashCount: number;
  /** The earliest clashing sessions. */
  clashes: RosterBooking[];
}

type NewBlock = typeof facilityBlocks.$inferInsert;

export const MAX_BLOCK_LEAD_DAYS = 730;
const MAX_UPCOMING_BLOCKS = 300;
const MAX_LISTED_CLASHES = 20;

function expandBlocks({id: facilityId, timeZone}: FacilityRow, input: BlockInput): NewBlock[] {
  return range(input.weekCount).map((weekIndex) => ({
    facilityId,
    spaceId: input.spaceId,
    reason: input.reason,
    startAt: resolveInstant(addLocalDays(input.startDate, weekIndex * 7), input.startMinute, timeZone),
    endAt: resolveInstant(addLocalDays(input.endDate, weekIndex * 7), input.endMinute, timeZone),
  }));
}

function assertBlockTimes(blocks: NewBlock[], timeZone: string, now: Date): void {
  const today = getLocalDate(now, timeZone);
  for (const {startAt, endAt} of blocks) {
    if (getLocalDate(startAt, timeZone) < today) throw createFieldError('startDate', 'Choose today or a later day');
    if (startAt.getTime() >= now.getTime() + MAX_BLOCK_LEAD_DAYS * DAY_MS) throw createFieldError('startDate', 'Choose a day within two years');
    if (endAt <= startAt) throw createFieldError('endMinute', 'The clocks skip that time');
    if (endAt <= now) throw createFieldError('endMinute', 'That time has already passed');
  }
}

async function listClashes(context: ServerContext, facilityId: string, blocks: NewBlock[]): Promise<RosterBooking[]> {
  const now = context.clock.now();
  const liveBookings = await listRosterBookings(context, {facilityId, from: new Date(now.getTime() - DAY_MS), statuses: ['pending', 'confirmed']});
  return liveBookings.filter((booking) => booking.endAt > now && blocks.some(({spaceId, startAt, endAt}) =>
    (spaceId === null || spaceId === booking.spaceId) && startAt < booking.endAt && booking.startAt < endAt));
}

async function notifyClashingTrainers(transaction: ServerContext, facility: FacilityRow, clashes: RosterBooking[]): Promise<void> {
  for (const first of uniqBy(clashes, ({trainerId}) => trainerId)) {
    const otherCount = clashes.filter(({trainerId}) => trainerId === first.trainerId).length - 1;
    const sessions = `your session on ${formatInstant(first.startAt, 'dayTime', facility.timeZone)}${otherCount > 0 ? ` and ${formatCount(otherCount, 'later one')}` : ''}`;
    await sendNotice(transaction, {
      userIds: [first.trainerId],
      category: 'bookings',
      type: 'facility_block_clash',
      refId: first.id,
      title: `${facility.name} blocked time you have booked`,
      text: `It overlaps ${sessions}. Nothing was cancelled: check with the facility, then propose another time or cancel if you need to.`,
      path: `/bookings/${first.id}`,
    });
  }
}

/** Saves nothing until the owner has accepted every clash. Clashing sessions stay booked. `facility` must be locked by `transaction`. */
export async function addBlock(transaction: ServerContext, facility: FacilityRow, input: BlockInput): Promise<BlockOutcome> {
  const {db, clock} = transaction;
  if (input.spaceId) await getSpace(transaction, facility.id, input.spaceId);
  const blocks = expandBlocks(facility, input);
  assertBlockTimes(blocks, facility.timeZone, clock.now());
  const upcomingCount = await db.$count(facilityBlocks, and(eq(facilityBlocks.facilityId, facility.id), gt(facilityBlocks.endAt, clock.now())));
  if (upcomingCount + blocks.length > MAX_UPCOMING_BLOCKS) {
    throw new RequestError('conflict', `A facility can have up to ${MAX_UPCOMING_BLOCKS} upcoming closures and blocks`);
  }

  const clashes = await listClashes(transaction, facility.id, blocks);
  const isSaved = clashes.length <= input.acceptedClashCount;
  if (isSaved) {
    await db.insert(facilityBlocks).values(blocks);
    await notifyClashingTrainers(transaction, facility, clashes);
  }
  return {isSaved, clashCount: clashes.length, clashes: clashes.slice(0, MAX_LISTED_CLASHES)};
}

/** Reopens the time from the start of today. Earlier days of the block stay, so that past utilisation does not change. */
export async function removeBlock({db, clock}: ServerContext, facility: FacilityRow, blockId: string): Promise<void> {
  const startOfToday = resolveInstant(getLocalDate(clock.now(), facility.timeZone), 0, facility.timeZone);
  const condition = and(eq(facilityBlocks.id, blockId), eq(facilityBlocks.facilityId, facility.id), gt(facilityBlocks.endAt, startOfToday));
  const [block] = await db.select().from(facilityBlocks).where(condition);
  if (requireRecord(block, 'blocked time').startAt < startOfToday) await db.update(facilityBlocks).set({endAt: startOfToday}).where(condition);
  else await db.delete(facilityBlocks).where(condition);
}
