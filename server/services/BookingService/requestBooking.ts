import {type BookingRequest} from '@repside/contract/inputs/bookings';
import {calculateFeeCents, calculatePriceCents} from '@repside/contract/money';
import {addMinutes} from 'date-fns/addMinutes';
import {bookings} from '#server/db/schema/bookings';
import {createFieldError, RequestError} from '#server/RequestError';
import {calculateExpiry} from '#server/rules/bookingTransitions';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {isSlotOpen} from '#server/services/AvailabilityService/openSlots';
import {listTrainingLocations} from '#server/services/AvailabilityService/trainingLocations';
import {listCards} from '#server/services/CardService/savedCards';
import {getListedTrainer} from '#server/services/TrainerService/listedTrainers';
import {applyTransition, lockBooking, openPaymentOperation} from './applyTransition';
import {settlePayment} from './settlePayments';

async function reserveSlot(transaction: ServerContext, viewer: Viewer, request: BookingRequest): Promise<string> {
  const now = transaction.clock.now();
  const startAt = new Date(request.startAt);
  const trainer = await getListedTrainer(transaction, request.trainerId);
  const location = (await listTrainingLocations(transaction, trainer.id)).find(({id}) => id === request.locationId);
  if (!location) throw createFieldError('locationId', 'Choose a place');
  if (!await isSlotOpen(transaction, trainer, startAt, request.minutes)) throw new RequestError('slot_taken', 'Slot taken');

  const priceCents = calculatePriceCents(trainer.hourlyRateCents, request.minutes);
  // Without ON CONFLICT, concurrent inserts deadlock on the exclusion constraints.
  const [booking] = await transaction.db.insert(bookings).values({
    ...request,
    athleteId: viewer.id,
    bookedById: viewer.id,
    startAt,
    endAt: addMinutes(startAt, request.minutes),
    timeZone: trainer.timeZone,
    locationName: location.name,
    locationAddress: location.address,
    priceCents,
    feeCents: calculateFeeCents(priceCents),
    status: 'authorizing',
    expiresAt: calculateExpiry(now, startAt),
    createdAt: now,
  }).onConflictDoNothing().returning();
  if (!booking) throw new RequestError('slot_taken', 'Slot taken');
  await openPaymentOperation(transaction, booking, 'hold');
  return booking.id;
}

async function abandonRequest(transaction: ServerContext, bookingId: string): Promise<void> {
  const booking = await lockBooking(transaction, bookingId);
  if (booking.status === 'authorizing') await applyTransition(transaction, booking, 'hold_failed');
}

/** Reserves the slot, then holds the price on the card. Returns the id of the pending booking. */
export async function requestBooking(context: ServerContext, viewer: Viewer, request: BookingRequest): Promise<string> {
  const cards = await listCards(context, viewer.id);
  if (!cards.some(({id}) => id === request.cardId)) throw createFieldError('cardId', 'Add a card');

  const bookingId = await runTransaction(context, (transaction) => reserveSlot(transaction, viewer, request));
  const payment = await settlePayment(context, bookingId).catch(async (error: unknown) => {
    await runTransaction(context, (transaction) => abandonRequest(transaction, bookingId));
    throw error;
  });
  if (payment?.status !== 'held') throw new RequestError('card_refused', payment?.refusalMessage ?? 'Your card was declined.');
  return bookingId;
}
