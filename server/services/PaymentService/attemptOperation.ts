import {type BookingRow} from '#server/db/schema/bookings';
import {type PaymentOperationRow} from '#server/db/schema/payments';
import {CardProcessorError, type Movement, type OperationRequest, type Payment} from '#server/ports/CardProcessor';
import {AUTHORIZATION_TIMEOUT_MS} from '#server/rules/bookingDeadlines';
import {type PaymentKind} from '#server/rules/bookingFacts';
import {type ServerContext} from '#server/ServerContext';
import {getProcessorReturnUrl} from '#server/services/CardService/savedCards';
import {findPayoutAccount} from '#server/services/PayoutService/payoutAccounts';

export type Outcome
  = | {status: 'succeeded'; objectId: string; amountCents: number}
    | {status: 'failed'; objectId?: string; refusalMessage?: string}
    | {status: 'action_required'; objectId: string; authenticationUrl?: string}
    | {status: 'unknown'};

type Attempt = (context: ServerContext, operation: PaymentOperationRow, booking: BookingRow) => Promise<Outcome>;

// Later than the last moment at which a hold can be requested.
const LOST_HOLD_TIMEOUT_MS = 2 * AUTHORIZATION_TIMEOUT_MS;

/** False for a hold whose request has been withdrawn, timed out or replaced. */
export const isHoldNeeded = (booking: BookingRow, operation: PaymentOperationRow): boolean =>
  booking.status === 'authorizing' && booking.holdOperationId === operation.id;

const buildRequest = ({id, keyVersion, amountCents}: PaymentOperationRow): OperationRequest =>
  ({operationId: id, idempotencyKey: `${id}:${keyVersion}`, amountCents});

const isRetry = (operation: PaymentOperationRow): boolean => operation.attemptCount > 1;

const convertMovement = ({id, amountCents}: Movement): Outcome => ({status: 'succeeded', objectId: id, amountCents});

function convertPayment(payment: Payment, expectedStatus: Payment['status'], {amountCents}: PaymentOperationRow): Outcome {
  if (payment.status === expectedStatus) return {status: 'succeeded', objectId: payment.id, amountCents};
  return {status: 'failed', objectId: payment.id, refusalMessage: payment.refusalMessage};
}

function convertHold(payment: Payment, operation: PaymentOperationRow): Outcome {
  if (payment.status === 'action_required') return {status: 'action_required', objectId: payment.id, authenticationUrl: payment.authenticationUrl};
  return convertPayment(payment, 'held', operation);
}

function convertRejection(error: unknown): Outcome {
  if (error instanceof CardProcessorError && error.isRejected) return {status: 'failed'};
  throw error;
}

const attemptHold: Attempt = async (context, operation, booking) => {
  const {cards, clock} = context;
  const {targetId: customerId} = operation;
  const cardId = isHoldNeeded(booking, operation) ? booking.cardId : null;
  const existing = isRetry(operation) || !cardId ? await cards.findHold(customerId, operation.id) : undefined;
  if (existing) return convertHold(existing, operation);
  // A hold that is no longer needed is never placed, but an earlier call may still be on its way to the processor.
  if (!cardId) return {status: clock.now().getTime() < operation.createdAt.getTime() + LOST_HOLD_TIMEOUT_MS ? 'unknown' : 'failed'};
  return cards.placeHold({...buildRequest(operation), customerId, cardId, bookingId: booking.id, returnUrl: getProcessorReturnUrl(context)})
    .then((payment) => convertHold(payment, operation), convertRejection);
};

const attemptCapture: Attempt = async ({cards}, operation, booking) => {
  const {idempotencyKey} = buildRequest(operation);
  // After a cancellation, releasing the hold either prevents the capture or reveals that it has happened.
  const payment = booking.status === 'capturing'
    ? await cards.capturePayment(operation.targetId, idempotencyKey)
    : await cards.releaseHold(operation.targetId, `${idempotencyKey}:release`);
  return convertPayment(payment, 'captured', operation);
};

const attemptRelease: Attempt = async ({cards}, operation) => {
  const payment = await cards.releaseHold(operation.targetId, buildRequest(operation).idempotencyKey);
  if (payment.status === 'released' || payment.status === 'captured') return convertPayment(payment, 'released', operation);
  // The processor would replay this rejection, so the retry needs a new key.
  throw new CardProcessorError('release_rejected', {isRejected: true, isReplayed: true});
};

const attemptRefund: Attempt = async ({cards}, operation, booking) => {
  const {targetId: paymentId} = operation;
  const existing = isRetry(operation) ? (await cards.listRefunds(paymentId)).find(({operationId}) => operationId === operation.id) : undefined;
  if (existing) return convertMovement(existing);
  if (booking.disputeStatus === 'open') return {status: 'unknown'};
  const outcome = cards.createRefund({...buildRequest(operation), paymentId}).then(convertMovement);
  // After a chargeback, a rejection is permanent.
  return booking.disputeStatus === 'lost' ? outcome.catch(convertRejection) : outcome;
};

const attemptTransfer: Attempt = async (context, operation, booking) => {
  // A booking has at most one transfer, whichever operation made it.
  const existing = await context.cards.findTransfer(booking.id);
  if (existing) return convertMovement(existing);
  if (booking.disputeStatus === 'open') return {status: 'unknown'};
  const account = await findPayoutAccount(context, booking.trainerId);
  if (!account) throw new Error(`Trainer ${booking.trainerId} has no payout account for transfer ${operation.id}`);
  return context.cards.createTransfer({...buildRequest(operation), accountId: account.accountId, paymentId: operation.targetId, bookingId: booking.id})
    .then(convertMovement, convertRejection);
};

const attemptReversal: Attempt = async ({cards}, operation) => {
  const {targetId: transferId} = operation;
  const existing = isRetry(operation) ? (await cards.listReversals(transferId)).find(({operationId}) => operationId === operation.id) : undefined;
  return convertMovement(existing ?? await cards.createReversal({...buildRequest(operation), transferId}));
};

const ATTEMPTS: Record<PaymentKind, Attempt> = {
  hold: attemptHold,
  capture: attemptCapture,
  release: attemptRelease,
  refund: attemptRefund,
  transfer: attemptTransfer,
  reversal: attemptReversal,
};

/**
 * Calls the processor for `operation`, outside any transaction. A retry first looks for the result of an earlier attempt,
 * because the processor forgets idempotency keys after 24 hours, and can carry out a request that it answers with a 500.
 */
export const attemptOperation: Attempt = (context, operation, booking) => ATTEMPTS[operation.kind](context, operation, booking);
