import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {bookings} from '#server/db/schema/bookings';
import {type ServerContext} from '#server/ServerContext';
import {defineJobType, enqueueJob} from '#server/services/JobService/jobQueue';

export const syncDisputesJob = defineJobType('sync_disputes', z.object({paymentId: z.string()}));

export const enqueueDisputeSync = (context: ServerContext, paymentId: string): Promise<void> =>
  enqueueJob(context, syncDisputesJob, {paymentId}, {key: `${syncDisputesJob.name}:${paymentId}`});

/** Covers a decision whose webhook was lost, or that a slower, concurrent sync overwrote. */
export async function enqueueOpenDisputeSyncs(context: ServerContext): Promise<void> {
  const disputedBookings = await context.db.select({paymentId: bookings.paymentIntentId}).from(bookings).where(eq(bookings.disputeStatus, 'open'));
  for (const {paymentId} of disputedBookings) {
    if (paymentId) await enqueueDisputeSync(context, paymentId);
  }
}
