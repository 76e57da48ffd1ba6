import {type BookingRequest} from '@repside/contract/inputs/bookings';
import {calculateFeeCents, calculatePriceCents, formatMoney} from '@repside/contract/money';
import {isEqual} from 'date-fns/isEqual';
import {and, eq} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {createFieldError, RequestError, requireRecord} from '#server/RequestError';
import {calculateExpiry, getEndAt} from '#server/rules/bookingDeadlines';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {settlePayments} from '#server/services/PaymentService/settlePayments';
import {consumeRateLimit} from '#server/services/RateLimitService/rateLimits';
import {getListedTrainer} from '#server/services/TrainerService/listedTrainers';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {applyTransition} from './applyTransition';
import {listAthleteOverlaps} from './athleteSessions';
import {abandonUnknownHold, assertHoldAccepted, BOOKING_ATTEMPT_LIMIT, buildPayerColumns, type PayerColumns} from './authorizeBooking';
import {type BookingAthlete, listBookingAthletes} from './bookingAthletes';
import {lockBooking, lockCalendars, lockLocationAddress} from './bookingLocks';
import {buildPlaceColumns} from './bookingPlace';
import {assertAthleteFree, claimSlot, createSlotTakenError} from './claimSlot';

type ParsedRequest = Omit<BookingRequest, 'startAt'> & {startAt: Date};

// Such requests reserve the trainer's time with no card behind them.
const MAX_AWAITING_APPROVAL_COUNT = 3;

/** Runs under the calendar locks, so that it sees a deletion or revoked consent that committed after the request was authorised. */
async function requireBookingAthlete(transaction: ServerContext, viewer: Viewer, {athleteId, cardId}: ParsedRequest): Promise<BookingAthlete> {
  const {db, clock} = transaction;
  const isViewerVisible = await db.$count(users, and(eq(users.id, viewer.id), buildVisibleUserCondition(clock.now()))) > 0;
  const athletes = isViewerVisible ? await listBookingAthletes(transaction, viewer) : [];
  const athlete = requireRecord(athletes.find(({id}) => id === athleteId), 'athlete');
  if (cardId !== null) {
    if (!athlete.canPay) throw createFieldError('cardId', 'Ask your parent to approve and pay');
    return athlete;
  }
  if (!athlete.canAskGuardian) throw createFieldError('cardId', 'Add a card');
  const awaitingCount = await db.$count(bookings, and(eq(bookings.athleteId, athleteId), bookings.isLive, eq(bookings.status, 'awaiting_approval')));
  if (awaitingCount >= MAX_AWAITING_APPROVAL_COUNT) throw new RequestError('conflict', `${awaitingCount} requests are already waiting for your parent`);
  return athlete;
}

function isSameRequest(booking: BookingRow, viewer: Viewer, request: ParsedRequest): boolean {
  const hasSamePayer = request.cardId === null
    ? booking.needsApproval && booking.athleteId === viewer.id
    : booking.bookedById === viewer.id && booking.cardId === request.cardId;
  const hasSamePlace = booking.locationId === request.locationId && (!booking.isOwnAddress || booking.locationAddress === request.address);
  const hasSameTime = isEqual(booking.startAt, request.startAt) && booking.minutes === request.minutes;
  return hasSamePayer && hasSamePlace && hasSameTime && booking.trainerId === request.trainerId && booking.note === request.note;
}

/** Withdraws the viewer's attempts that stopped at the bank's page, so that they do not block a new try with another card or time. */
async function withdrawUnfinishedAttempts(transaction: ServerContext, viewer: Viewer, overlaps: BookingRow[]): Promise<void> {
  const isUnfinished = (booking: BookingRow): boolean => booking.authenticationUrl !== null && booking.bookedById === viewer.id;
  for (const {id} of overlaps.filter(isUnfinished)) {
    const booking = await lockBooking(transaction, id);
    if (isUnfinished(booking)) await applyTransition(transaction, booking, 'withdraw_attempt', {actorId: viewer.id});
  }
}

async function insertBooking(transaction: ServerContext, viewer: Viewer, request: ParsedRequest, payer: PayerColumns | null): Promise<string> {
  const {athleteId, trainerId, startAt, minutes, note} = request;
  const now = transaction.clock.now();
  const athlete = await requireBookingAthlete(transaction, viewer, request);
  const trainer = await getListedTrainer(transaction, trainerId);
  const sport = request.sport ?? trainer.sports[0] ?? null;
  if (sport && !trainer.sports.includes(sport)) throw createFieldError('sport', 'Choose one of the trainer’s sports');
  const priceCents = calculatePriceCents(trainer.hourlyRateCents, minutes);
  if (priceCents !== request.priceCents) throw new RequestError('conflict', `The price is now ${formatMoney(priceCents)}. Nothing was booked.`);
  const place = await buildPlaceColumns(transaction, trainer, athlete, request);
  const slot = {...request, sport, facilityId: place.facilityId};
  const {spaceId} = await claimSlot(transaction, slot);
  await assertAthleteFree(transaction, slot, {isHousehold: true});

  // Without ON CONFLICT, concurrent inserts deadlock on the exclusion constraints.
  const [booking] = await transaction.db.insert(bookings).values({
    athleteId, trainerId, sport, startAt, minutes, note, spaceId, priceCents, ...place,
    ...(payer ? {...payer, status: 'authorizing'} : {bookedById: viewer.id, needsApproval: true, status: 'awaiting_approval'}),
    endAt: getEndAt(request),
    timeZone: trainer.timeZone,
    feeCents: calculateFeeCents(priceCents),
    expiresAt: calculateExpiry(now, startAt),
    createdAt: now,
  }).onConflictDoNothing().returning();
  if (!booking) throw createSlotTakenError();
  await applyTransition(transaction, booking, payer ? 'request' : 'ask_guardian', {actorId: viewer.id});
  return booking.id;
}

/**
 * Reserves the slot, then holds the price on the card or asks the athlete's guardians. Returns the booking's id.
 * A repeat of a request whose booking is live returns that booking, so a double tap or a retry after a lost reply books once.
 */
export async function requestBooking(context: ServerContext, viewer: Viewer, input: BookingRequest): Promise<string> {
  const request = {...input, startAt: new Date(input.startAt)};
  if (request.trainerId === viewer.id) throw new RequestError('invalid_input', 'You can’t book a session with yourself');
  await consumeRateLimit(context, BOOKING_ATTEMPT_LIMIT, viewer.id);
  const payer = request.cardId === null ? null : await buildPayerColumns(context, viewer, request.cardId);

  const {bookingId, isRepeat} = await runTransaction(context, async (transaction) => {
    if (request.locationId) await lockLocationAddress(transaction, request.locationId);
    await lockCalendars(transaction, [request.trainerId, request.athleteId, viewer.id]);
    const overlaps = await listAthleteOverlaps(transaction, request);
    const original = overlaps.find((booking) => isSameRequest(booking, viewer, request));
    if (original) return {bookingId: original.id, isRepeat: true};
    await withdrawUnfinishedAttempts(transaction, viewer, overlaps);
    return {bookingId: await insertBooking(transaction, viewer, request, payer), isRepeat: false};
  });
  if (!payer) return bookingId;

  await settlePayments(context, bookingId);
  if (!isRepeat) await abandonUnknownHold(context, bookingId);
  await assertHoldAccepted(context, bookingId);
  return bookingId;
}
