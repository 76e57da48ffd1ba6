import {formatInstant} from '@repside/contract/formatTime';
import {formatMoney} from '@repside/contract/money';
import {getFirstName} from '@repside/contract/people';
import {eq} from 'drizzle-orm';
import {getOnlyRow} from '#server/db/queries';
import {type BookingEventRow, type BookingRow} from '#server/db/schema/bookings';
import {BOOKING_SIDES, type BookingSide} from '#server/rules/bookingFacts';
import {getFullRefundDeadline} from '#server/rules/bookingRefunds';
import {type ServerContext} from '#server/ServerContext';
import {notifyFacilityOwner} from '#server/services/FacilityService/notifyFacilityOwner';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {listGuardianIds} from '#server/services/UserService/household';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {NOTICE_BUILDERS, type NoticeLabels} from './bookingNoticeTexts';
import {athletes, formatAthleteForTrainer, trainers} from './bookingSummaries';

const listSideIds = (booking: BookingRow, side: BookingSide): string[] => (side === 'trainer' ? [booking.trainerId] : [booking.athleteId, booking.bookedById]);

async function refreshSide(transaction: ServerContext, booking: BookingRow, side: BookingSide): Promise<void> {
  const guardianIds = side === 'family' ? await listGuardianIds(transaction, booking.athleteId) : [];
  await publishChange(transaction, [...listSideIds(booking, side), ...guardianIds]);
}

/** Makes the open apps of everyone concerned refetch, without a notice. */
export async function publishBookingChange(transaction: ServerContext, booking: BookingRow): Promise<void> {
  for (const side of BOOKING_SIDES) await refreshSide(transaction, booking, side);
  await notifyFacilityOwner(transaction, booking);
}

async function buildLabels({db, clock, settings}: ServerContext, booking: BookingRow, event: BookingEventRow): Promise<Record<BookingSide, NoticeLabels>> {
  const now = clock.now();
  const people = getOnlyRow(await db.select({
    athleteName: athletes.name,
    athleteTimeZone: athletes.timeZone,
    isAthleteVisible: buildVisibleUserCondition(now, athletes),
    trainerName: trainers.name,
    trainerDeletedAt: trainers.deletedAt,
  }).from(athletes).innerJoin(trainers, eq(trainers.id, booking.trainerId)).where(eq(athletes.id, booking.athleteId)));
  const refundDeadline = getFullRefundDeadline(booking);

  function buildSideLabels(athlete: string, readerTimeZone: string, reason: string | null): NoticeLabels {
    const formatTime = (instant: Date): string => formatInstant(instant, 'dayTime', booking.timeZone, readerTimeZone);
    return {
      athlete,
      trainer: people.trainerDeletedAt ? people.trainerName : getFirstName(people.trainerName),
      time: formatTime(booking.startAt),
      proposedTime: formatTime(event.startAt),
      expiry: formatTime(booking.expiresAt),
      // A family's own address stays out of e-mail and lock screens.
      place: booking.isOwnAddress ? 'the agreed address' : booking.locationName,
      price: formatMoney(booking.priceCents),
      refund: formatMoney(event.amountCents),
      earnings: formatMoney(booking.earningsCents),
      refundHint: now < refundDeadline ? ` You can cancel with a full refund until ${formatTime(refundDeadline)}.` : '',
      supportEmail: settings.SUPPORT_EMAIL,
      reason,
    };
  }
  return {
    family: buildSideLabels(people.isAthleteVisible ? getFirstName(people.athleteName) : people.athleteName, people.athleteTimeZone, event.reason),
    // A reason can be free text that names the athlete.
    trainer: buildSideLabels(formatAthleteForTrainer(people), booking.timeZone, people.isAthleteVisible ? event.reason : null),
  };
}

/** Sends the notices of `event`'s transition. `booking` is the row after the transition. */
export async function sendBookingNotices(transaction: ServerContext, booking: BookingRow, event: BookingEventRow): Promise<void> {
  const buildNotices = NOTICE_BUILDERS[event.transition];
  if (!buildNotices) return publishBookingChange(transaction, booking);

  const labels = await buildLabels(transaction, booking, event);
  for (const side of BOOKING_SIDES) {
    const {category = 'bookings', [side]: notice} = buildNotices(labels[side]);
    if (!notice) {
      await refreshSide(transaction, booking, side);
      continue;
    }
    const [title, text] = notice;
    const {reason} = labels[side];
    await sendNotice(transaction, {
      userIds: listSideIds(booking, side),
      category,
      type: `booking_${event.transition}`,
      refId: booking.id,
      title,
      text: reason ? `${text} Reason: ${reason}` : text,
      path: category === 'payouts' ? '/payouts' : `/bookings/${booking.id}`,
    });
  }
  await notifyFacilityOwner(transaction, booking, booking.status === 'pending' ? undefined : buildNotices(labels.trainer).roster);
}
