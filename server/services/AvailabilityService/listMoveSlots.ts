import {omitOverlappingStarts} from '@repside/contract/availability';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {listAthleteSessions} from '#server/services/BookingService/athleteSessions';
import {isInAthleteHousehold, requireBookingAccess} from '#server/services/BookingService/bookingAccess';
import {listSlotDays, type SlotDay} from './openSlots';

/**
 * The starts that a booking can move to, at the same length and location. They may overlap its current time.
 * The athlete's other sessions are left out only for a viewer who may see them.
 */
export async function listMoveSlots(context: ServerContext, viewer: Viewer, bookingId: string, dayCount: number): Promise<SlotDay[]> {
  const {booking, participant} = await requireBookingAccess(context, viewer, bookingId);
  const {trainerId, athleteId, minutes, facilityId, startAt} = booking;
  const [days, sessions] = await Promise.all([
    listSlotDays(context, {trainerId, minutes, facilityId, ignoreBookingId: bookingId, dayCount}),
    isInAthleteHousehold(booking, viewer, participant) ? listAthleteSessions(context, [athleteId], {ignoreBookingId: bookingId}) : [],
  ]);
  return omitOverlappingStarts(days, minutes, sessions)
    .map(({date, starts}) => ({date, starts: starts.filter((start) => start.getTime() !== startAt.getTime())}));
}
