import {formatMoney} from '@repside/contract/money';
import {eq, getTableColumns} from 'drizzle-orm';
import {pick, sumBy} from 'es-toolkit';
import {payouts} from '#server/db/schema/payments';
import {type ServerContext} from '#server/ServerContext';
import {type AccountDataHandler} from '#server/services/AccountService/AccountDataHandler';
import {listFutureBookings} from '#server/services/BookingService/cancelFutureBookings';
import {enqueueClaimMail} from './payoutClaims';
import {getPayoutBalances} from './payoutViews';

/** The untransferred earnings that remain once the trainer's future sessions are refunded. */
async function getOwedEarnings(context: ServerContext, userId: string): Promise<{owedCents: number; isAccountReady: boolean}> {
  const {upcomingCents, waitingCents, heldCents, accountStatus} = await getPayoutBalances(context, userId);
  const untransferredCents = upcomingCents + waitingCents + heldCents;
  const futureBookings = untransferredCents > 0 ? await listFutureBookings(context, {userId, cause: 'account_deleted'}) : [];
  const futureCents = sumBy(futureBookings, ({trainerId, earningsCents}) => (trainerId === userId ? earningsCents : 0));
  return {owedCents: untransferredCents - futureCents, isAccountReady: accountStatus === 'ready'};
}

export const payoutAccountData: AccountDataHandler = {
  async exportData({db}, userId) {
    const rows = await db.select(pick(getTableColumns(payouts), ['amountCents', 'status', 'arrivalAt'])).from(payouts)
      .where(eq(payouts.trainerId, userId))
      .orderBy(payouts.arrivalAt);
    return rows.length > 0 ? {payouts: rows} : {};
  },

  async describeDeletion(context, userId) {
    const {owedCents, isAccountReady} = await getOwedEarnings(context, userId);
    if (owedCents === 0) return [];
    return [`The ${formatMoney(owedCents)} you’ve earned will still be paid${isAccountReady ? '' : '. We’ll e-mail you a link to add your bank details'}.`];
  },

  async deactivateUser(transaction, userId) {
    const {owedCents, isAccountReady} = await getOwedEarnings(transaction, userId);
    if (owedCents > 0 && !isAccountReady) await enqueueClaimMail(transaction, userId, owedCents);
  },

  // Payout rows hold only amounts and the processor's ids, and stay with the ledger.
  eraseData: () => Promise.resolve(),
};
