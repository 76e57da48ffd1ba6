import {MAX_SLOT_DAY_COUNT} from '@repside/contract/availability';
import {isEqual} from 'date-fns/isEqual';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {requireBookingAccess} from '#server/services/BookingService/bookingAccess';
import {listSlotDays, type SlotDay} from './openSlots';

/** The starts that a booking can move to, at the same length and location. They may overlap its current time. */
export async function listMoveSlots(context: ServerContext, viewer: Viewer, bookingId: string): Promise<SlotDay[]> {
  const {booking: {trainerId, minutes, facilityId, startAt}} = await requireBookingAccess(context, viewer, bookingId);
  const days = await listSlotDays(context, {trainerId, minutes, facilityId, ignoreBookingId: bookingId, dayCount: MAX_SLOT_DAY_COUNT});
  return days.map(({date, starts}) => ({date, starts: starts.filter((start) => !isEqual(start, startAt))}));
}
