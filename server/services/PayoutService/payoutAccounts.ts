import {eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import {getOnlyRow} from '#server/db/queries';
import {type PayoutAccountRow, payoutAccounts} from '#server/db/schema/payments';
import {type ServerContext} from '#server/ServerContext';
import {getProcessorReturnUrl} from '#server/services/CardService/savedCards';
import {defineJobType, enqueueJob} from '#server/services/JobService/jobQueue';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';

export const PAYOUT_REQUEST_LIMIT: RateLimit = {name: 'payout_request', maxCount: 60, windowMinutes: 60};

export const syncPayoutAccountJob = defineJobType('sync_payout_account', z.object({accountId: z.string()}));

export const enqueueAccountSync = (context: ServerContext, accountId: string): Promise<void> =>
  enqueueJob(context, syncPayoutAccountJob, {accountId}, {key: `${syncPayoutAccountJob.name}:${accountId}`});

export async function findPayoutAccount({db}: ServerContext, trainerId: string): Promise<PayoutAccountRow | undefined> {
  const [account] = await db.select().from(payoutAccounts).where(eq(payoutAccounts.trainerId, trainerId));
  return account;
}

/** The share lock makes a concurrent sync that finds the account ready also see the earnings that `transaction` sets waiting. */
export async function canReceiveTransfers(transaction: ServerContext, trainerId: string): Promise<boolean> {
  const [account] = await transaction.db.select().from(payoutAccounts).where(eq(payoutAccounts.trainerId, trainerId)).for('share');
  return account?.isReady ?? false;
}

/** Shows a transfer or reversal in the balance at once. The sync then replaces the balance with the processor's. */
export async function adjustAvailableBalance(transaction: ServerContext, trainerId: string, changeCents: number): Promise<void> {
  const rows = await transaction.db.update(payoutAccounts).set({availableCents: sql`${payoutAccounts.availableCents} + ${changeCents}`})
    .where(eq(payoutAccounts.trainerId, trainerId))
    .returning();
  await enqueueAccountSync(transaction, getOnlyRow(rows).accountId);
}

export async function ensurePayoutAccount(context: ServerContext, trainerId: string): Promise<PayoutAccountRow> {
  const existing = await findPayoutAccount(context, trainerId);
  if (existing) return existing;
  const accountId = await context.cards.createPayoutAccount();
  // Of concurrent calls the first insert wins; the others leave an empty, unused account at the processor.
  return getOnlyRow(await context.db.insert(payoutAccounts).values({trainerId, accountId})
    .onConflictDoUpdate({target: payoutAccounts.trainerId, set: {trainerId}})
    .returning());
}

/** The URL of the processor's onboarding page or, once onboarding is finished, of the trainer's dashboard there. */
export async function createPayoutLink(context: ServerContext, trainerId: string): Promise<string> {
  await consumeRateLimit(context, PAYOUT_REQUEST_LIMIT, trainerId);
  const {accountId, isReady} = await ensurePayoutAccount(context, trainerId);
  return isReady ? context.cards.createDashboardUrl(accountId) : context.cards.createOnboardingUrl(accountId, getProcessorReturnUrl(context));
}
