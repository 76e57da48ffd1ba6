import {addDays} from 'date-fns/addDays';
import {nextTuesday} from 'date-fns/nextTuesday';
import {setHours} from 'date-fns/setHours';
import {startOfDay} from 'date-fns/startOfDay';
import {and, eq} from 'drizzle-orm';
import {groupBy, sumBy} from 'es-toolkit';
import {onboardTrainer} from '#dev/factories/onboardTrainer';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {payOutBalance} from '#dev/standIns/processor/processorActions';
import {requireObject} from '#dev/standIns/processor/ProcessorState';
import {bookings} from '#server/db/schema/bookings';
import {payouts} from '#server/db/schema/payments';
import {getPayoutAt} from '#server/rules/bookingDeadlines';
import {syncPayoutAccount} from '#server/services/PayoutService/syncPayoutAccount';

// A payout covers the transfers made at least this many days before it, so that some balance is always left.
const SETTLEMENT_DAYS = 2;

/** Pays out the sample trainer's past transfers every Tuesday, and leaves the latest ones as the available balance. */
export async function seedPayouts({stack, accounts: {trainer}}: SampleWorld): Promise<void> {
  const {context, processor: {state}} = stack;
  const accountId = await onboardTrainer(stack, trainer);
  const account = requireObject(state.accounts, accountId);
  const transferredBookings = await context.db.select().from(bookings)
    .where(and(eq(bookings.trainerId, trainer.id), eq(bookings.payoutStatus, 'transferred')))
    .orderBy(bookings.startAt);
  const bookingsByArrival = groupBy(transferredBookings, (booking) =>
    setHours(startOfDay(nextTuesday(addDays(getPayoutAt(booking), SETTLEMENT_DAYS))), 12).toISOString());

  for (const [arrival, weekBookings] of Object.entries(bookingsByArrival)) {
    const arrivalAt = new Date(arrival);
    account.balance += sumBy(weekBookings, ({earningsCents}) => earningsCents);
    if (arrivalAt > context.clock.now()) continue;
    const {id, amount} = payOutBalance(state, accountId, arrivalAt);
    // Stored ahead of the sync, which would otherwise announce every past payout today.
    await context.db.insert(payouts).values({id, trainerId: trainer.id, amountCents: amount, status: 'paid', arrivalAt});
  }
  await syncPayoutAccount(context, {accountId});
  // The database already reflects every event that the samples caused.
  state.undeliveredEvents.length = 0;
}
