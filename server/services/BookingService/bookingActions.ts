import {UNAVAILABLE_MESSAGE} from '@repside/contract/errors';
import {type Cancellation, type Explanation, TRAINER_REASON_LABELS} from '@repside/contract/inputs/bookings';
import {formatMoney} from '@repside/contract/money';
import {eq} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import {getOnlyRow} from '#server/db/queries';
import {type BookingRow} from '#server/db/schema/bookings';
import {trainerProfiles} from '#server/db/schema/trainers';
import {createFieldError, RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {getUser} from '#server/services/UserService/getAccount';
import {getBookingRow} from './bookingAccess';
import {isMinorWithoutGuardian} from './bookingAthletes';
import {performAction} from './performAction';

async function assertTrainerApproved({db}: ServerContext, {trainerId, endAt}: BookingRow): Promise<void> {
  const {verification, suspendedAt, verifiedUntil} = getOnlyRow(await db.select().from(trainerProfiles).where(eq(trainerProfiles.userId, trainerId)));
  if (verification !== 'approved' || suspendedAt) throw new RequestError('forbidden', 'You can confirm sessions only while your verification is approved');
  if (!verifiedUntil || verifiedUntil < endAt) throw new RequestError('forbidden', 'A document of yours expires before this session. Renew it first.');
}

async function formatTrainerReason(context: ServerContext, booking: BookingRow, {reason, message}: Explanation): Promise<string | undefined> {
  if (message && await isMinorWithoutGuardian(context, await getUser(context, booking.athleteId))) {
    throw createFieldError('message', 'This athlete is under 18 with no parent linked, so choose one of the listed reasons');
  }
  return compact([reason && TRAINER_REASON_LABELS[reason], message]).join('. ') || undefined;
}

export async function confirmBooking(context: ServerContext, viewer: Viewer, bookingId: string): Promise<void> {
  await performAction(context, viewer, {
    bookingId,
    action: 'confirm',
    isAlreadyApplied: ({status}) => status === 'capturing' || status === 'confirmed',
    async prepareInput(transaction, booking) {
      await assertTrainerApproved(transaction, booking);
      return {};
    },
  });
  const {status, refundCents} = await getBookingRow(context, bookingId);
  if (status === 'capturing') throw new RequestError('unavailable', UNAVAILABLE_MESSAGE);
  if (status === 'cancelled' && refundCents === 0) throw new RequestError('card_refused', 'The card couldn’t be charged, so the booking is cancelled');
}

export async function declineBooking(context: ServerContext, viewer: Viewer, bookingId: string, explanation: Explanation): Promise<void> {
  await performAction(context, viewer, {
    bookingId,
    action: 'decline',
    prepareInput: async (transaction, booking) => ({reason: await formatTrainerReason(transaction, booking, explanation)}),
  });
}

export async function cancelBooking(context: ServerContext, viewer: Viewer, bookingId: string, cancellation: Cancellation): Promise<void> {
  await performAction(context, viewer, {
    bookingId,
    action: 'cancel',
    async prepareInput(transaction, booking, {name, getRefundCents}) {
      const refundCents = getRefundCents?.(booking, transaction.clock.now()) ?? 0;
      if (refundCents !== cancellation.refundCents) {
        throw new RequestError('conflict', `The refund is now ${formatMoney(refundCents)}. Nothing was cancelled.`);
      }
      return {reason: name === 'trainer_cancel' ? await formatTrainerReason(transaction, booking, cancellation) : undefined};
    },
  });
}
