import {formatMoney} from '@repside/contract/money';
import {eq} from 'drizzle-orm';
import {identities, users} from '#server/db/schema/accounts';
import {RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {getProcessorReturnUrl} from '#server/services/CardService/savedCards';
import {enqueueMail} from '#server/services/MailService/mailDelivery';
import {consumeRateLimit} from '#server/services/RateLimitService/rateLimits';
import {isSameSecret, signValue} from '#server/services/SecretService/secrets';
import {ensurePayoutAccount, PAYOUT_REQUEST_LIMIT} from './payoutAccounts';

const signClaim = (context: ServerContext, trainerId: string): string => signValue(context, 'payout-claim', trainerId);

/** Mails a link to onboarding to a trainer who is deleting their account while `owedCents` cannot be transferred. */
export async function enqueueClaimMail(transaction: ServerContext, trainerId: string, owedCents: number): Promise<void> {
  const [identity] = await transaction.db.select({email: identities.email}).from(identities)
    .innerJoin(users, eq(users.authId, identities.id))
    .where(eq(users.id, trainerId));
  if (!identity) return;
  await enqueueMail(transaction, {
    to: identity.email,
    subject: `Claim your ${formatMoney(owedCents)}`,
    paragraphs: ['Your Repside account is deleted, but your earnings are still yours. Add your bank details and we’ll send them.'],
    action: {label: 'Set up payouts', url: `${transaction.settings.PUBLIC_URL}/payouts/claim/${trainerId}/${signClaim(transaction, trainerId)}`},
  });
}

/** Returns the onboarding URL for a mailed link. The link stops working once onboarding is finished, so it cannot change bank details. */
export async function createClaimOnboardingUrl(context: ServerContext, trainerId: string, signature: string): Promise<string> {
  if (!isSameSecret(signature, signClaim(context, trainerId))) throw new RequestError('not_found', 'We couldn’t find that link');
  await consumeRateLimit(context, PAYOUT_REQUEST_LIMIT, trainerId);
  const {accountId} = await ensurePayoutAccount(context, trainerId);
  const {cards} = context;
  const [{isReady}, url] = await Promise.all([cards.getPayoutAccount(accountId), cards.createOnboardingUrl(accountId, getProcessorReturnUrl(context))]);
  if (isReady) throw new RequestError('expired', 'Payouts are already set up');
  return url;
}
