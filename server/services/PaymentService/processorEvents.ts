import {and, eq, isNull} from 'drizzle-orm';
import {z} from 'zod';
import {paymentOperations} from '#server/db/schema/payments';
import {type ProcessorEvent} from '#server/ports/CardProcessor';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {advanceBooking} from '#server/services/BookingService/advanceBooking';
import {lockBooking} from '#server/services/BookingService/bookingLocks';
import {scheduleBooking} from '#server/services/BookingService/scheduleBooking';
import {resolveCardCheckSession} from '#server/services/CardCheckService/cardChecks';
import {invalidateCardCache} from '#server/services/CardService/savedCards';
import {defineJobType, enqueueJob} from '#server/services/JobService/jobQueue';
import {syncPayoutAccount} from '#server/services/PayoutService/syncPayoutAccount';
import {alertOperator} from './alertOperator';
import {enqueueDisputeSync} from './disputeQueue';
import {findOperation} from './paymentOperations';
import {handleFailedRefund, syncRefunds} from './syncRefunds';

export const processorEventJob = defineJobType('handle_processor_event', z.custom<ProcessorEvent>());

/** A repeat of an event that is still waiting replaces it. A later repeat only refetches again. */
export const enqueueProcessorEvent = (context: ServerContext, event: ProcessorEvent): Promise<void> =>
  enqueueJob(context, processorEventJob, event, {key: `${processorEventJob.name}:${event.id}`});

async function syncHold(context: ServerContext, operationId: string, paymentId: string): Promise<void> {
  const operation = z.uuid().safeParse(operationId).success ? await findOperation(context, operationId) : undefined;
  if (!operation || (operation.processorObjectId && operation.status !== 'open')) return;
  await runTransaction(context, async (transaction) => {
    const booking = await lockBooking(transaction, operation.bookingId);
    // Reopens a hold that was given up as never placed, and reached the processor after all.
    await transaction.db.update(paymentOperations).set({status: 'open', processorObjectId: paymentId})
      .where(and(eq(paymentOperations.id, operationId), isNull(paymentOperations.processorObjectId)));
    await scheduleBooking(transaction, booking);
  });
  await advanceBooking(context, operation);
}

/** Only an operator can submit evidence. */
async function handleNewDispute(context: ServerContext, paymentId: string): Promise<void> {
  await enqueueDisputeSync(context, paymentId);
  await alertOperator(context, 'A payment is disputed', paymentId);
}

export function handleProcessorEvent(context: ServerContext, event: ProcessorEvent): Promise<void> {
  switch (event.subject) {
    case 'hold': return syncHold(context, event.operationId, event.paymentId);
    case 'refunds': return syncRefunds(context, event);
    case 'failed_refund': return handleFailedRefund(context, event.paymentId);
    case 'new_dispute': return handleNewDispute(context, event.paymentId);
    case 'changed_dispute': return enqueueDisputeSync(context, event.paymentId);
    case 'cards': return invalidateCardCache(context, event.customerId);
    case 'hosted_charge': return resolveCardCheckSession(context, event.sessionId);
    case 'payout_account': return syncPayoutAccount(context, event);
  }
}
