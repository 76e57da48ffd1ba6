import {formatMoney} from '@repside/contract/money';
import {formatCount} from '@repside/contract/text';
import {and, eq, getTableColumns, inArray, isNull, not, or} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {bookingEvents, bookings} from '#server/db/schema/bookings';
import {FAMILY_ONLY_STATES, getVisibleStatus} from '#server/rules/bookingFacts';
import {type ServerContext} from '#server/ServerContext';
import {type AccountDataHandler} from '#server/services/AccountService/AccountDataHandler';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {athletes, formatAthleteForTrainer, HIDDEN_ADDRESS, trainers} from './bookingSummaries';
import {buildParticipantCondition, cancelFutureBookings, lockFutureBookings} from './cancelFutureBookings';
import {calculateCancellationCost} from './cancellationCost';

const EXPORT_COLUMNS = pick(getTableColumns(bookings), [
  'id', 'trainerId', 'status', 'sport', 'startAt', 'minutes', 'priceCents', 'refundCents', 'earningsCents', 'locationName', 'locationAddress',
  'isOwnAddress', 'note', 'owedRefundCents',
]);

async function exportData({db, clock}: ServerContext, userId: string): Promise<Record<string, unknown>> {
  const isAthleteVisible = buildVisibleUserCondition(clock.now(), athletes);
  const rows = await db.select({...EXPORT_COLUMNS, athleteName: athletes.name, isAthleteVisible, trainerName: trainers.name}).from(bookings)
    .innerJoin(athletes, eq(athletes.id, bookings.athleteId))
    .innerJoin(trainers, eq(trainers.id, bookings.trainerId))
    .where(buildParticipantCondition(userId))
    .orderBy(bookings.startAt);
  const exportedBookings = rows.flatMap((row): object[] => {
    const {id, sport, startAt, minutes, priceCents, refundCents} = row;
    const shared = {id, sport, startAt, minutes, priceCents, refundCents, status: getVisibleStatus(row.status)};
    if (row.trainerId !== userId) {
      const {locationName, locationAddress, note, owedRefundCents} = row;
      return [Object.assign(shared, {locationName, locationAddress, note, owedRefundCents, athlete: row.athleteName, trainer: row.trainerName})];
    }
    if (FAMILY_ONLY_STATES.includes(row.status)) return [];
    const locationName = row.isOwnAddress ? HIDDEN_ADDRESS : row.locationName;
    return [Object.assign(shared, {locationName, athlete: formatAthleteForTrainer(row), earningsCents: row.earningsCents})];
  });
  const events = await db.select(pick(getTableColumns(bookingEvents), ['bookingId', 'transition', 'reason', 'createdAt'])).from(bookingEvents)
    .where(eq(bookingEvents.actorId, userId))
    .orderBy(bookingEvents.id);
  return {bookings: exportedBookings, bookingActions: events};
}

async function describeDeletion(context: ServerContext, userId: string): Promise<string[]> {
  const cost = await calculateCancellationCost(context, [{userId, cause: 'account_deleted'}]);
  const {requestCount, givenSessionCount, bookedSessionCount, paidCents, refundCents} = cost;
  const sentences: string[] = [];
  if (requestCount > 0) sentences.push(`${formatCount(requestCount, 'open request')} will be cancelled, with nothing charged.`);
  if (givenSessionCount > 0) sentences.push(`${formatCount(givenSessionCount, 'upcoming session')} that you give will be cancelled and refunded in full.`);
  if (bookedSessionCount > 0) {
    const share = refundCents === paidCents ? 'all' : formatMoney(refundCents);
    sentences.push(`${formatCount(bookedSessionCount, 'upcoming session')} will be cancelled, and ${share} of the ${formatMoney(paidCents)} paid will be refunded.`);
  }
  return sentences;
}

/** Bookings and the ledger stay, without addresses, cards or anything that the user wrote or that was written to them. */
async function eraseData({db}: ServerContext, userId: string): Promise<void> {
  const isFamily = or(eq(bookings.athleteId, userId), eq(bookings.bookedById, userId));
  // A trainer's own place may be their home.
  const isTrainerPlace = and(eq(bookings.trainerId, userId), not(bookings.isOwnAddress), isNull(bookings.facilityId));
  await db.update(bookings).set({note: ''}).where(isFamily);
  await db.update(bookings).set({locationName: HIDDEN_ADDRESS, locationAddress: ''}).where(or(and(isFamily, bookings.isOwnAddress), isTrainerPlace));
  await db.update(bookings).set({cardId: null, cardLabel: null}).where(eq(bookings.bookedById, userId));
  await db.update(bookingEvents).set({reason: null})
    .where(inArray(bookingEvents.bookingId, db.select({id: bookings.id}).from(bookings).where(buildParticipantCondition(userId))));
  // A guardian can also write on a booking that someone else paid for.
  await db.update(bookingEvents).set({reason: null}).where(eq(bookingEvents.actorId, userId));
}

export const bookingAccountData: AccountDataHandler = {
  exportData,
  describeDeletion,
  lockRecords: lockFutureBookings,
  deactivateUser: (transaction, userId, cause) => cancelFutureBookings(transaction, {userId, cause}),
  eraseData,
};
