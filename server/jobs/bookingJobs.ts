import {advanceBooking, sweepOverdueBookings} from '#server/services/BookingService/advanceBooking';
import {advanceBookingJob} from '#server/services/BookingService/scheduleBooking';
import {enqueueUnfinishedCardChecks, resolveCardCheck, resolveCardCheckJob} from '#server/services/CardCheckService/cardChecks';
import {enqueueOpenDisputeSyncs, syncDisputesJob} from '#server/services/PaymentService/disputeQueue';
import {handleProcessorEvent, processorEventJob} from '#server/services/PaymentService/processorEvents';
import {syncDisputes} from '#server/services/PaymentService/syncDisputes';
import {enqueueRecentRefundSyncs, syncRefunds, syncRefundsJob} from '#server/services/PaymentService/syncRefunds';
import {syncPayoutAccountJob} from '#server/services/PayoutService/payoutAccounts';
import {enqueueActiveAccountSyncs, syncPayoutAccount} from '#server/services/PayoutService/syncPayoutAccount';
import {handleJob, type JobHandler, scheduleJob} from './JobHandler';

export const bookingJobs: JobHandler[] = [
  handleJob(advanceBookingJob, advanceBooking),
  handleJob(processorEventJob, handleProcessorEvent),
  handleJob(syncDisputesJob, syncDisputes),
  handleJob(syncRefundsJob, syncRefunds),
  handleJob(syncPayoutAccountJob, syncPayoutAccount),
  handleJob(resolveCardCheckJob, async (context, {cardCheckId}) => {
    await resolveCardCheck(context, cardCheckId);
  }),
  scheduleJob('sweep_overdue_bookings', '* * * * *', sweepOverdueBookings),
  scheduleJob('sweep_card_checks', '*/10 * * * *', enqueueUnfinishedCardChecks),
  scheduleJob('sweep_payout_accounts', '20 * * * *', enqueueActiveAccountSyncs),
  scheduleJob('sweep_open_disputes', '40 * * * *', enqueueOpenDisputeSyncs),
  scheduleJob('sweep_recent_refunds', '50 8 * * *', enqueueRecentRefundSyncs),
];
