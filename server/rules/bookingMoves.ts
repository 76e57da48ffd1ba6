import {MIN_LEAD_HOURS} from '@repside/contract/availability';
import {addLocalDays, getLocalDate, getMinuteOfDay, HOUR_MS, resolveInstant} from '@repside/contract/time';
import {calculateExpiry, calculateRequestReminder, calculateSessionReminder, getEndAt, getRequestedAt} from './bookingDeadlines';
import {type BookingFacts} from './bookingFacts';
import {calculateMovedRefundDeadline} from './bookingRefunds';

export const NO_PROPOSAL = {proposedStartAt: null, proposedBy: null, proposedAt: null} as const;

/** The changes to `booking` when its open proposal is accepted. */
export function calculateMoveChanges(booking: BookingFacts, now: Date): Partial<BookingFacts> {
  const startAt = booking.proposedStartAt;
  if (!startAt) throw new Error('Cannot move a booking whose proposedStartAt is null');
  const changes = {...NO_PROPOSAL, startAt, endAt: getEndAt({...booking, startAt}), fullRefundUntil: calculateMovedRefundDeadline(booking, startAt)};
  if (booking.status === 'confirmed') return {...changes, remindAt: calculateSessionReminder(startAt, now)};
  const expiresAt = calculateExpiry(getRequestedAt(booking), startAt);
  return {...changes, expiresAt, remindAt: calculateRequestReminder(expiresAt, now)};
}

/** The same weekday and wall-clock time as `startAt`, in the first later week that can still be booked. */
export function calculateRepeatStart(startAt: Date, timeZone: string, now: Date): Date {
  const minuteOfDay = getMinuteOfDay(startAt, timeZone);
  let date = getLocalDate(startAt, timeZone);
  let repeatAt: Date;
  do {
    date = addLocalDays(date, 7);
    repeatAt = resolveInstant(date, minuteOfDay, timeZone);
  } while (repeatAt.getTime() < now.getTime() + MIN_LEAD_HOURS * HOUR_MS);
  return repeatAt;
}
