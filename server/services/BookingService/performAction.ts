import {and, desc, eq, isNotNull} from 'drizzle-orm';
import {type BookingEventRow, bookingEvents, type BookingRow} from '#server/db/schema/bookings';
import {RequestError} from '#server/RequestError';
import {type Participant} from '#server/rules/bookingFacts';
import {listAllowedTransitions, type UserTransition} from '#server/rules/bookingProcess';
import {type BookingAction, TRANSITIONS} from '#server/rules/bookingTransitions';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {settlePayments} from '#server/services/PaymentService/settlePayments';
import {lockCurrentBooking} from './advanceBooking';
import {applyTransition, type TransitionInput} from './applyTransition';
import {requireBookingAccess} from './bookingAccess';
import {lockBooking, lockCalendars} from './bookingLocks';

export interface ActionRequest {
  bookingId: string;
  action: BookingAction;
  /** Validates the request against the locked booking and returns the transition's input. */
  prepareInput?(
    transaction: ServerContext,
    booking: BookingRow,
    transition: UserTransition,
    participant: Participant,
  ): TransitionInput | Promise<TransitionInput>;
  /** Whether `booking` already shows this request's result, given that `action` was also the viewer's latest. Defaults to true. */
  isAlreadyApplied?(booking: BookingRow): boolean;
}

type ActionResult = 'applied' | 'repeated';

async function findLatestUserEvent({db}: ServerContext, bookingId: string): Promise<BookingEventRow | undefined> {
  const [event] = await db.select().from(bookingEvents).where(and(eq(bookingEvents.bookingId, bookingId), isNotNull(bookingEvents.actorId)))
    .orderBy(desc(bookingEvents.id))
    .limit(1);
  return event;
}

async function isRepeat(transaction: ServerContext, viewer: Viewer, booking: BookingRow, request: ActionRequest): Promise<boolean> {
  const event = await findLatestUserEvent(transaction, booking.id);
  return event?.actorId === viewer.id && TRANSITIONS[event.transition].action === request.action && (request.isAlreadyApplied?.(booking) ?? true);
}

function createRefusal(booking: BookingRow, participant: Participant, action: BookingAction): RequestError {
  const isEverAllowed = Object.values(TRANSITIONS).some((transition) => transition.action === action && transition.actors?.includes(participant));
  if (!isEverAllowed) return new RequestError('forbidden', participant === 'child' ? 'Ask your parent to do this' : 'You can’t do that for this booking');
  if (booking.status === 'expired') return new RequestError('expired', 'This request has expired');
  return new RequestError('conflict', 'That’s no longer possible for this booking');
}

async function applyAction(transaction: ServerContext, viewer: Viewer, participant: Participant, request: ActionRequest): Promise<ActionResult | RequestError> {
  await lockBooking(transaction, request.bookingId);
  // One instant decides the deadlines, the permission and the refund, so that they cannot disagree.
  const now = transaction.clock.now();
  const frozen = {...transaction, clock: {now: () => now}};
  const booking = await lockCurrentBooking(frozen, request.bookingId);
  const transition = listAllowedTransitions(booking, participant, now).find(({action}) => action === request.action);
  // The refusal is returned, not thrown, so that the deadlines applied above are committed.
  if (!transition) return await isRepeat(frozen, viewer, booking, request) ? 'repeated' : createRefusal(booking, participant, request.action);

  const input = await request.prepareInput?.(frozen, booking, transition, participant);
  await applyTransition(frozen, booking, transition.name, {...input, actorId: viewer.id});
  return 'applied';
}

/** Approving makes `viewer` the payer. Their access is read again under their calendar's lock, which their removal or deletion also takes. */
async function lockApprover(transaction: ServerContext, viewer: Viewer, bookingId: string): Promise<Participant> {
  await lockCalendars(transaction, [viewer.id]);
  return (await requireBookingAccess(transaction, viewer, bookingId)).participant;
}

/** Applies the transition that `action` means for `viewer`, then attempts its payments. A double tap succeeds and changes nothing more. */
export async function performAction(context: ServerContext, viewer: Viewer, request: ActionRequest): Promise<ActionResult> {
  const {booking, participant} = await requireBookingAccess(context, viewer, request.bookingId);
  const result = await runTransaction(context, async (transaction) => {
    if (request.action === 'accept_move') await lockCalendars(transaction, [booking.trainerId, booking.athleteId]);
    const currentParticipant = request.action === 'approve' ? await lockApprover(transaction, viewer, booking.id) : participant;
    return applyAction(transaction, viewer, currentParticipant, request);
  });
  await settlePayments(context, booking.id);
  if (result instanceof RequestError) throw result;
  return result;
}
