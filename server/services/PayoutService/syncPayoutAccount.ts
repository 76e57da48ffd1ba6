import {formatMoney} from '@repside/contract/money';
import {and, eq, exists, gt, lt, ne, or, sql} from 'drizzle-orm';
import {bookings} from '#server/db/schema/bookings';
import {type PayoutAccountRow, payoutAccounts, payouts} from '#server/db/schema/payments';
import {type BankPayout, type PayoutAccount} from '#server/ports/CardProcessor';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {applyTransition} from '#server/services/BookingService/applyTransition';
import {enqueueAdvance} from '#server/services/BookingService/scheduleBooking';
import {type Notice, sendNotice} from '#server/services/NoticeService/sendNotice';
import {consumeRateLimit} from '#server/services/RateLimitService/rateLimits';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {enqueueAccountSync, findPayoutAccount, PAYOUT_REQUEST_LIMIT} from './payoutAccounts';

type PayoutNotice = Pick<Notice, 'type' | 'title' | 'text'>;

const hasWaitingEarnings = and(eq(bookings.payoutStatus, 'waiting'), gt(bookings.earningsCents, 0), sql`${bookings.disputeStatus} is distinct from 'open'`);

const sendPayoutNotice = (transaction: ServerContext, trainerId: string, notice: PayoutNotice): Promise<void> =>
  sendNotice(transaction, {...notice, userIds: [trainerId], category: 'payouts', refId: trainerId, path: '/payouts'});

/** The notice for a payout that is paid or has failed. */
function buildPayoutNotice({status, amountCents}: BankPayout): PayoutNotice {
  const amount = formatMoney(Math.abs(amountCents));
  if (amountCents < 0) {
    return status === 'paid'
      ? {type: 'withdrawal_paid', title: `${amount} withdrawn`, text: 'A refund was more than your balance, so the rest was taken from your bank account.'}
      : {type: 'withdrawal_failed', title: 'Withdrawal failed', text: `Your bank refused ${amount} to cover a refund. Check your bank details in Payouts.`};
  }
  return status === 'paid'
    ? {type: 'payout_paid', title: `${amount} paid out`, text: 'The payout has been sent to your bank.'}
    : {type: 'payout_failed', title: 'Payout failed', text: `Your bank returned ${amount}. It’s back in your balance; check your bank details in Payouts.`};
}

async function savePayouts(transaction: ServerContext, trainerId: string, bankPayouts: BankPayout[]): Promise<void> {
  if (bankPayouts.length === 0) return;
  const changedPayouts = await transaction.db.insert(payouts).values(bankPayouts.map((payout) => ({...payout, trainerId}))).onConflictDoUpdate({
    target: payouts.id,
    set: {status: sql`excluded.status`, arrivalAt: sql`excluded.arrival_at`},
    setWhere: sql`${payouts.status} <> excluded.status`,
  }).returning();
  for (const payout of changedPayouts) {
    if (payout.status !== 'pending') await sendPayoutNotice(transaction, trainerId, buildPayoutNotice(payout));
  }
}

async function saveAccount(transaction: ServerContext, {trainerId, startedSyncCount}: PayoutAccountRow, account: PayoutAccount): Promise<void> {
  const isOutdated = and(eq(payoutAccounts.trainerId, trainerId), lt(payoutAccounts.appliedSyncNumber, startedSyncCount));
  const [previous] = await transaction.db.select().from(payoutAccounts).where(isOutdated).for('no key update');
  if (!previous) return;
  await transaction.db.update(payoutAccounts).set({isReady: account.isReady, availableCents: account.balanceCents, appliedSyncNumber: startedSyncCount})
    .where(isOutdated);
  if (account.isReady !== previous.isReady) {
    await sendPayoutNotice(transaction, trainerId, account.isReady
      ? {type: 'payouts_ready', title: 'Payouts are set up', text: 'Your earnings now go to your bank.'}
      : {type: 'payouts_paused', title: 'Payouts are paused', text: 'More details are needed before you can be paid. Your earnings wait until then.'});
  }
  await savePayouts(transaction, trainerId, account.payouts);
  await publishChange(transaction, [trainerId]);
}

async function transferWaitingEarnings(context: ServerContext, trainerId: string): Promise<void> {
  const waitingBookings = await context.db.select({id: bookings.id}).from(bookings).where(and(eq(bookings.trainerId, trainerId), hasWaitingEarnings));
  for (const {id} of waitingBookings) {
    await runTransaction(context, async (transaction) => {
      const [booking] = await transaction.db.select().from(bookings).where(and(eq(bookings.id, id), hasWaitingEarnings)).for('no key update');
      if (!booking) return;
      await applyTransition(transaction, booking, 'transfer');
      await enqueueAdvance(transaction, id);
    });
  }
}

/** Copies the account's state, balance and payouts from the processor, and starts the transfers that waited for onboarding. */
export async function syncPayoutAccount(context: ServerContext, {accountId}: {accountId: string}): Promise<void> {
  const [row] = await context.db.update(payoutAccounts).set({startedSyncCount: sql`${payoutAccounts.startedSyncCount} + 1`})
    .where(eq(payoutAccounts.accountId, accountId))
    .returning();
  if (!row) return;
  const account = await context.cards.getPayoutAccount(accountId);
  await runTransaction(context, (transaction) => saveAccount(transaction, row, account));
  if (account.isReady) await transferWaitingEarnings(context, row.trainerId);
}

/** Syncs when the trainer returns from the processor's page, without waiting for the webhook. */
export async function refreshPayoutAccount(context: ServerContext, trainerId: string): Promise<void> {
  await consumeRateLimit(context, PAYOUT_REQUEST_LIMIT, trainerId);
  const account = await findPayoutAccount(context, trainerId);
  if (account) await syncPayoutAccount(context, account);
}

/** Covers lost webhooks and rejected transfers, for every account that has money on its way. */
export async function enqueueActiveAccountSyncs(context: ServerContext): Promise<void> {
  const {db} = context;
  const accounts = await db.select({accountId: payoutAccounts.accountId}).from(payoutAccounts).where(or(
    ne(payoutAccounts.availableCents, 0),
    exists(db.select().from(bookings).where(and(eq(bookings.trainerId, payoutAccounts.trainerId), hasWaitingEarnings))),
    exists(db.select().from(payouts).where(and(eq(payouts.trainerId, payoutAccounts.trainerId), eq(payouts.status, 'pending')))),
  ));
  for (const {accountId} of accounts) await enqueueAccountSync(context, accountId);
}
