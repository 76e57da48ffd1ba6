import {CardProcessorError} from '#server/ports/CardProcessor';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {getBookingRow} from '#server/services/BookingService/bookingAccess';
import {attemptOperation} from './attemptOperation';
import {enqueueDisputeSync} from './disputeQueue';
import {beginAttempt, listOpenOperations, rotateIdempotencyKey} from './paymentOperations';
import {recordOutcome} from './recordOutcome';

async function settleOperation(context: ServerContext, operationId: string): Promise<void> {
  const operation = await beginAttempt(context, operationId);
  if (!operation) return;
  try {
    const outcome = await attemptOperation(context, operation, await getBookingRow(context, operation.bookingId));
    if (outcome.status !== 'unknown') await runTransaction(context, (transaction) => recordOutcome(transaction, operation, outcome));
  } catch (error) {
    if (!(error instanceof CardProcessorError)) throw error;
    const {kind, attemptCount} = operation;
    context.logger[error.isRejected ? 'error' : 'warn']({operationId, kind, attemptCount, reason: error.reason}, 'payment operation is still open');
    if (error.isReplayed) await rotateIdempotencyKey(context, operation);
    // The cause may be a dispute whose webhook has not arrived.
    if (error.isRejected && kind === 'refund') await enqueueDisputeSync(context, operation.targetId);
  }
}

/**
 * Attempts each open operation of the booking once, including those that the outcomes open. Safe to repeat and to run concurrently.
 * A processor failure is not thrown: the operation stays open, and the booking's job retries it.
 */
export async function settlePayments(context: ServerContext, bookingId: string): Promise<void> {
  const attemptedIds = new Set<string>();
  while (true) {
    const operation = (await listOpenOperations(context, bookingId)).find(({id}) => !attemptedIds.has(id));
    if (!operation) return;
    attemptedIds.add(operation.id);
    await settleOperation(context, operation.id);
  }
}
