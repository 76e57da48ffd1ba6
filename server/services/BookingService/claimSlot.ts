import {getFirstName} from '@repside/contract/people';
import {and, eq, gt, lt} from 'drizzle-orm';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {RequestError} from '#server/RequestError';
import {getEndAt} from '#server/rules/bookingDeadlines';
import {type ServerContext} from '#server/ServerContext';
import {isSlotOpen} from '#server/services/AvailabilityService/openSlots';
import {listFreeSpaceIds} from '#server/services/FacilityService/freeSpaces';
import {getUser} from '#server/services/UserService/getAccount';

type Slot = Pick<BookingRow, 'trainerId' | 'athleteId' | 'facilityId' | 'sport' | 'startAt' | 'minutes'>;

export const createSlotTakenError = (): RequestError => new RequestError('slot_taken', 'Slot taken');

export const listAthleteOverlaps = ({db}: ServerContext, slot: Pick<Slot, 'athleteId' | 'startAt' | 'minutes'>): Promise<BookingRow[]> =>
  db.select().from(bookings)
    .where(and(eq(bookings.athleteId, slot.athleteId), bookings.isLive, lt(bookings.startAt, getEndAt(slot)), gt(bookings.endAt, slot.startAt)));

/** Locks the slot's facility, if it has one. Returns undefined if that facility is closed or has no free space. */
export async function findSpace(transaction: ServerContext, slot: Slot, ignoreBookingId?: string): Promise<{spaceId: string | null} | undefined> {
  const {trainerId, facilityId, sport, startAt} = slot;
  if (!facilityId) return {spaceId: null};
  const [spaceId] = await listFreeSpaceIds(transaction, {facilityId, trainerId, sport, startAt, endAt: getEndAt(slot), ignoreBookingId});
  return spaceId ? {spaceId} : undefined;
}

/** Throws unless the slot's facility, if it has one, is open and has a free space. */
export async function claimSpace(transaction: ServerContext, slot: Slot, ignoreBookingId?: string): Promise<{spaceId: string | null}> {
  const space = await findSpace(transaction, slot, ignoreBookingId);
  if (!space) throw createSlotTakenError();
  return space;
}

/**
 * Throws unless the trainer, the facility and the athlete are all free for `slot`. Returns the facility space to use, if any.
 * The answer holds until the commit only if `transaction` has locked both calendars.
 */
export async function claimSlot(transaction: ServerContext, slot: Slot, ignoreBookingId?: string): Promise<{spaceId: string | null}> {
  const {trainerId, athleteId, facilityId, startAt, minutes} = slot;
  if (!await isSlotOpen(transaction, {id: trainerId}, startAt, minutes, {facilityId, ignoreBookingId})) throw createSlotTakenError();
  if ((await listAthleteOverlaps(transaction, slot)).some(({id}) => id !== ignoreBookingId)) {
    const message = `${getFirstName((await getUser(transaction, athleteId)).name)} already has a session at that time`;
    throw new RequestError('conflict', message, {startAt: message});
  }
  return claimSpace(transaction, slot, ignoreBookingId);
}
