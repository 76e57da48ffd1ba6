import {getLocalDate, type LocalDate} from '@repside/contract/time';
import {eq, getTableColumns, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {facilitySpaces} from '#server/db/schema/facilities';
import {trainerProfiles} from '#server/db/schema/trainers';
import {requireRecord} from '#server/RequestError';
import {getAge} from '#server/rules/accountStatus';
import {calculateRepeatStart} from '#server/rules/bookingMoves';
import {listAllowedTransitions} from '#server/rules/bookingProcess';
import {getFullRefundDeadline} from '#server/rules/bookingRefunds';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {listLedgerEntries} from '#server/services/PaymentService/ledger';
import {earningStatusColumn} from '#server/services/PayoutService/payoutViews';
import {isAthleteBusy} from './athleteSessions';
import {isInAthleteHousehold, findParticipant} from './bookingAccess';
import {isMinorWithoutGuardian} from './bookingAthletes';
import {buildReceipt, type Receipt} from './bookingReceipt';
import {athletes, type BookingSummary, buildBookingSummary, isAddressHiddenFromTrainer, payers, summaryColumns, trainers} from './bookingSummaries';
import {listTimeline, type TimelineEntry} from './bookingTimeline';

interface RepeatRequest extends Pick<BookingRow, 'trainerId' | 'athleteId' | 'startAt' | 'minutes' | 'locationId'> {
  date: LocalDate;
  address: string;
}

export interface BookingDetail extends BookingSummary, Pick<BookingRow, 'endAt' | 'locationId' | 'locationAddress' | 'facilityId' | 'note'> {
  athleteAge: number | null;
  spaceName: string | null;
  /** For the payer only. */
  authenticationUrl: string | null;
  fullRefundUntil: Date | null;
  /** What the viewer's `cancel`, `waive` or `refund` action would refund now. */
  refundQuoteCents: number | null;
  /** The viewer may add a message to a reason. */
  allowsFreeText: boolean;
  /** The athlete has another session at the proposed time. Always false outside the athlete's household. */
  hasProposalConflict: boolean;
  isDisputed: boolean;
  receipt: Receipt;
  timeline: TimelineEntry[];
  bookAgain: RepeatRequest | null;
}

const getDetailStatement = cacheStatement((db) => db.select({
  ...getTableColumns(bookings),
  ...summaryColumns,
  athlete: {id: athletes.id, birthDate: athletes.birthDate, timeZone: athletes.timeZone},
  payerName: payers.name,
  earningStatus: earningStatusColumn,
  spaceName: facilitySpaces.name,
  isTrainerActive: sql<boolean>`${trainerProfiles.verification} = 'approved' and ${trainerProfiles.suspendedAt} is null and ${trainers.deletedAt} is null`,
}).from(bookings)
  .innerJoin(athletes, eq(athletes.id, bookings.athleteId))
  .innerJoin(trainers, eq(trainers.id, bookings.trainerId))
  .innerJoin(payers, eq(payers.id, bookings.bookedById))
  .leftJoin(trainerProfiles, eq(trainerProfiles.userId, bookings.trainerId))
  .leftJoin(facilitySpaces, eq(facilitySpaces.id, bookings.spaceId))
  .where(eq(bookings.id, sql.placeholder('bookingId')))
  .prepare('get_booking_detail'));

function buildRepeatRequest(booking: BookingRow, now: Date): RepeatRequest {
  const {trainerId, athleteId, minutes, locationId, timeZone} = booking;
  const startAt = calculateRepeatStart(booking.startAt, timeZone, now);
  const address = booking.isOwnAddress ? booking.locationAddress : '';
  return {trainerId, athleteId, startAt, date: getLocalDate(startAt, timeZone), minutes, locationId, address};
}

/** Throws `not_found` unless `viewer` takes part in the booking. */
export async function getBooking(context: ServerContext, viewer: Viewer, bookingId: string): Promise<BookingDetail> {
  const now = context.clock.now();
  const [match] = await getDetailStatement(context.db).execute({bookingId, viewerId: viewer.id, now});
  const row = requireRecord(match, 'booking');
  const participant = requireRecord(findParticipant(row, viewer, now), 'booking');
  const summary = buildBookingSummary(row, participant, now);
  const isTrainer = participant === 'trainer';
  const isFamilyHidden = isTrainer && !row.isAthleteVisible;
  const [entries, timeline] = await Promise.all([
    listLedgerEntries(context, bookingId),
    listTimeline(context, row, {side: summary.side, timeZone: viewer.timeZone, includesReasons: !isFamilyHidden}),
  ]);

  const refundingTransition = listAllowedTransitions(row, participant, now).find(({getRefundCents}) => getRefundCents);
  const isHousehold = isInAthleteHousehold(row, viewer, participant);
  const canBookAgain = isHousehold && row.isAthleteVisible && row.isTrainerActive && (row.status === 'confirmed' || !row.isLive);
  return {
    ...summary,
    endAt: row.endAt,
    athleteAge: isFamilyHidden ? null : getAge(row.athlete, now),
    locationId: row.locationId,
    locationAddress: isTrainer && isAddressHiddenFromTrainer(row) ? '' : row.locationAddress,
    facilityId: row.facilityId,
    spaceName: row.spaceName,
    note: isFamilyHidden ? '' : row.note,
    authenticationUrl: row.bookedById === viewer.id ? row.authenticationUrl : null,
    fullRefundUntil: row.isLive ? getFullRefundDeadline(row) : null,
    refundQuoteCents: refundingTransition?.getRefundCents?.(row, now) ?? null,
    allowsFreeText: isTrainer && !await isMinorWithoutGuardian(context, row.athlete),
    hasProposalConflict: isHousehold && summary.proposal !== null && await isAthleteBusy(context, {...row, startAt: summary.proposal.startAt}, row.id),
    isDisputed: row.disputeStatus === 'open',
    receipt: buildReceipt(row, summary, entries, viewer.id),
    timeline,
    bookAgain: canBookAgain ? buildRepeatRequest(row, now) : null,
  };
}
