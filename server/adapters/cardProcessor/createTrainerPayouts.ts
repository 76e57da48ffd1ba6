import {fromUnixTime} from 'date-fns/fromUnixTime';
import {sumBy} from 'es-toolkit';
import type Stripe from 'stripe';
import {type BankPayout, type TrainerPayouts} from '#server/ports/CardProcessor';
import {convertMovement, getObjectId, MAX_PAGE_SIZE, translateError} from './conversions';

const FINAL_PAYOUT_STATUSES: Record<string, BankPayout['status']> = {paid: 'paid', failed: 'failed', canceled: 'failed'};

const convertPayout = (payout: Stripe.Payout): BankPayout =>
  ({id: payout.id, amountCents: payout.amount, status: FINAL_PAYOUT_STATUSES[payout.status] ?? 'pending', arrivalAt: fromUnixTime(payout.arrival_date)});

export const createTrainerPayouts = (stripe: Stripe): TrainerPayouts => ({
  createPayoutAccount: () => stripe.accounts.create({
    country: 'US',
    controller: {fees: {payer: 'application'}, losses: {payments: 'application'}, stripe_dashboard: {type: 'express'}},
    capabilities: {transfers: {requested: true}},
    business_profile: {product_description: 'Youth sports training booked through Repside'},
  }).then(({id}) => id, translateError),

  async getPayoutAccount(stripeAccount) {
    const [account, balance, payouts] = await Promise.all([
      stripe.accounts.retrieve(stripeAccount),
      stripe.balance.retrieve({}, {stripeAccount}),
      stripe.payouts.list({limit: MAX_PAGE_SIZE}, {stripeAccount}),
    ]).catch(translateError);
    return {
      isReady: account.capabilities?.transfers === 'active',
      balanceCents: sumBy([...balance.available, ...balance.pending], ({amount}) => amount),
      payouts: payouts.data.map(convertPayout),
    };
  },

  // A stale link also returns to the app, which offers a new one.
  createOnboardingUrl: (account, returnUrl) =>
    stripe.accountLinks.create({account, type: 'account_onboarding', return_url: returnUrl, refresh_url: returnUrl}).then(({url}) => url, translateError),

  createDashboardUrl: (accountId) => stripe.accounts.createLoginLink(accountId).then(({url}) => url, translateError),

  async createTransfer({accountId, paymentId, bookingId, amountCents, operationId, idempotencyKey}) {
    const intent = await stripe.paymentIntents.retrieve(paymentId).catch(translateError);
    return stripe.transfers.create({
      amount: amountCents,
      currency: 'usd',
      destination: accountId,
      // Lets the transfer succeed before the charge's funds have settled.
      source_transaction: getObjectId(intent.latest_charge),
      transfer_group: bookingId,
      metadata: {operation_id: operationId},
    }, {idempotencyKey}).then(convertMovement, translateError);
  },

  findTransfer: (bookingId) => stripe.transfers.list({transfer_group: bookingId}).then(({data}) => data.map(convertMovement)[0], translateError),

  createReversal: ({transferId, amountCents, operationId, idempotencyKey}) =>
    stripe.transfers.createReversal(transferId, {amount: amountCents, metadata: {operation_id: operationId}}, {idempotencyKey})
      .then(convertMovement, translateError),

  listReversals: (transferId) => stripe.transfers.listReversals(transferId, {limit: MAX_PAGE_SIZE}).then(({data}) => data.map(convertMovement), translateError),
});
