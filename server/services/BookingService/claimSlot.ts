import {getFirstName} from '@repside/contract/people';
import {type BookingRow} from '#server/db/schema/bookings';
import {RequestError} from '#server/RequestError';
import {getEndAt} from '#server/rules/bookingDeadlines';
import {type ServerContext} from '#server/ServerContext';
import {isSlotOpen} from '#server/services/AvailabilityService/openSlots';
import {listFreeSpaceIds} from '#server/services/FacilityService/freeSpaces';
import {getUser} from '#server/services/UserService/getAccount';
import {isAthleteBusy} from './athleteSessions';

type Slot = Pick<BookingRow, 'trainerId' | 'athleteId' | 'facilityId' | 'sport' | 'startAt' | 'minutes'>;

export const createSlotTakenError = (): RequestError => new RequestError('slot_taken', 'Slot taken');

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
 * Throws unless the trainer and the facility are free for `slot`. Returns the facility space to use, if any.
 * The answer holds until the commit only if `transaction` has locked the trainer's calendar.
 */
export async function claimSlot(transaction: ServerContext, slot: Slot, ignoreBookingId?: string): Promise<{spaceId: string | null}> {
  const {trainerId, facilityId, startAt, minutes} = slot;
  if (!await isSlotOpen(transaction, {id: trainerId}, startAt, minutes, {facilityId, ignoreBookingId})) throw createSlotTakenError();
  return claimSpace(transaction, slot, ignoreBookingId);
}

/** Throws if the athlete has another session during `slot`. Only a viewer in the athlete's household is told the reason. */
export async function assertAthleteFree(transaction: ServerContext, slot: Slot, options: {isHousehold: boolean; ignoreBookingId?: string}): Promise<void> {
  if (!await isAthleteBusy(transaction, slot, options.ignoreBookingId)) return;
  if (!options.isHousehold) throw createSlotTakenError();
  const message = `${getFirstName((await getUser(transaction, slot.athleteId)).name)} already has a session at that time`;
  throw new RequestError('conflict', message, {startAt: message});
}
