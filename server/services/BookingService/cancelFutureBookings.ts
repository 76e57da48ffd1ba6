import {max as getLatest} from 'date-fns/max';
import {and, eq, getTableColumns, gt, or, type SQL, sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {type TransitionName} from '#server/rules/bookingTransitions';
import {type ServerContext} from '#server/ServerContext';
import {type DeactivationCause} from '#server/services/AccountService/AccountDataHandler';
import {lockCurrentBooking} from './advanceBooking';
import {applyTransition} from './applyTransition';
import {lockCalendars} from './bookingLocks';
import {enqueueAdvance} from './scheduleBooking';

export interface BulkCancellation {
  userId: string;
  cause: DeactivationCause | 'guardian_removed' | 'trainer_unverified' | 'trainer_suspended';
  /** Cancels only this athlete's bookings. */
  athleteId?: string;
  /** Keeps the sessions that end at or before this instant. */
  endingAfter?: Date;
}

const FUTURE_BOOKING_FIELDS = [
  'id', 'trainerId', 'status', 'startAt', 'priceCents', 'refundCents', 'earningsCents', 'fullRefundUntil', 'proposedStartAt', 'proposedBy',
] as const;
const {placeholder} = sql;

type FutureBooking = Pick<BookingRow, (typeof FUTURE_BOOKING_FIELDS)[number]>;

export const buildParticipantCondition = (userId: string): SQL | undefined =>
  or(eq(bookings.trainerId, userId), eq(bookings.athleteId, userId), eq(bookings.bookedById, userId));

/** The transition that ends `booking` when `userId` leaves. A session that has started stands if it is the family that leaves. */
export function findLeavingTransition(booking: FutureBooking, userId: string, now: Date): TransitionName | undefined {
  if (booking.status === 'awaiting_approval' || booking.status === 'authorizing') return 'drop_unsent';
  if (booking.status === 'pending') return 'drop_request';
  if (booking.status === 'capturing') return 'drop_capturing';
  if (booking.status !== 'confirmed') return undefined;
  if (booking.trainerId === userId) return 'trainer_left';
  return now < booking.startAt ? 'family_left' : undefined;
}

// A null `athleteId`, `payerId` or `trainerId` matches no booking, and a null `onlyAthleteId` matches all.
const getFutureBookingsStatement = cacheStatement((db) => db.select(pick(getTableColumns(bookings), FUTURE_BOOKING_FIELDS)).from(bookings)
  .where(sql`is_live and end_at > ${placeholder('endingAfter')}
    and (athlete_id = ${placeholder('athleteId')} or booked_by_id = ${placeholder('payerId')} or trainer_id = ${placeholder('trainerId')})
    and athlete_id = coalesce(${placeholder('onlyAthleteId')}, athlete_id)`)
  .orderBy(bookings.id)
  .prepare('list_future_bookings'));

export function listFutureBookings({db, clock}: ServerContext, {userId, cause, athleteId, endingAfter}: BulkCancellation): Promise<FutureBooking[]> {
  const now = clock.now();
  const isTrainerOnly = cause === 'trainer_unverified' || cause === 'trainer_suspended';
  const isPayerOnly = cause === 'guardian_removed';
  return getFutureBookingsStatement(db).execute({
    athleteId: isTrainerOnly || isPayerOnly ? null : userId,
    payerId: isTrainerOnly ? null : userId,
    trainerId: isPayerOnly ? null : userId,
    onlyAthleteId: athleteId ?? null,
    endingAfter: getLatest([now, endingAfter ?? now]),
  });
}

/** Takes the locks that `cancelFutureBookings` needs for several users, in the order of bookingLocks.ts. */
export async function lockFutureBookings(transaction: ServerContext, userIds: string[]): Promise<void> {
  const {db, clock} = transaction;
  await lockCalendars(transaction, userIds);
  await db.select({id: bookings.id}).from(bookings)
    .where(and(or(...userIds.map(buildParticipantCondition)), bookings.isLive, gt(bookings.endAt, clock.now())))
    .orderBy(bookings.id)
    .for('no key update');
}

/** Cancels with refunds by the usual rules. It calls no port: jobs move the money after `transaction` commits. */
export async function cancelFutureBookings(transaction: ServerContext, cancellation: BulkCancellation): Promise<void> {
  await lockCalendars(transaction, [cancellation.userId]);
  for (const {id} of await listFutureBookings(transaction, cancellation)) {
    const booking = await lockCurrentBooking(transaction, id);
    const name = findLeavingTransition(booking, cancellation.userId, transaction.clock.now());
    if (name) await applyTransition(transaction, booking, name);
    await enqueueAdvance(transaction, id);
  }
}
