import type Stripe from 'stripe';
import {type CardPayments, CardProcessorError, type Dispute, type Payment, type Refund} from '#server/ports/CardProcessor';
import {convertMovement, getObjectId, getSessionUrl, isRejection, MAX_PAGE_SIZE, translateError} from './conversions';

const PAYMENT_STATUSES: Partial<Record<Stripe.PaymentIntent.Status, Payment['status']>> = {
  requires_action: 'action_required',
  requires_capture: 'held',
  requires_payment_method: 'refused',
  succeeded: 'captured',
  canceled: 'released',
};

// `warning_closed` and `prevented` end without a chargeback.
const FINAL_DISPUTE_STATUSES: Record<string, Dispute['status']> = {won: 'won', warning_closed: 'won', prevented: 'won', lost: 'lost'};

function convertIntent(intent: Stripe.PaymentIntent): Payment {
  const status = PAYMENT_STATUSES[intent.status];
  // Any other status, such as `processing`, is not an outcome yet.
  if (!status) throw new CardProcessorError(`intent_${intent.status}`);
  return {id: intent.id, status, authenticationUrl: intent.next_action?.redirect_to_url?.url ?? undefined, refusalMessage: intent.last_payment_error?.message};
}

const convertRefund = (refund: Stripe.Refund): Refund => ({...convertMovement(refund), hasFailed: refund.status === 'failed' || refund.status === 'canceled'});

const convertDispute = (dispute: Stripe.Dispute): Dispute => ({
  id: dispute.id,
  amountCents: dispute.amount,
  status: FINAL_DISPUTE_STATUSES[dispute.status] ?? 'open',
  transactions: dispute.balance_transactions.map(({id, amount, fee}) => ({id, amountCents: amount, feeCents: fee})),
});

export function createCardPayments(stripe: Stripe): CardPayments {
  /** Resolves to the intent's current state when the processor rejects `update`. */
  async function resolveUpdate(paymentId: string, update: Promise<Stripe.PaymentIntent>): Promise<Payment> {
    try {
      return convertIntent(await update);
    } catch (error) {
      if (!isRejection(error)) translateError(error);
      return stripe.paymentIntents.retrieve(paymentId).then(convertIntent, translateError);
    }
  }

  async function findIntent(customer: string, operationId: string): Promise<Stripe.PaymentIntent | undefined> {
    // The search API is eventually consistent; a list is not.
    for await (const intent of stripe.paymentIntents.list({customer, limit: MAX_PAGE_SIZE})) {
      if (intent.metadata.operation_id === operationId) return intent;
    }
    return undefined;
  }

  return {
    placeHold: (request) => stripe.paymentIntents.create({
      amount: request.amountCents,
      currency: 'usd',
      customer: request.customerId,
      payment_method: request.cardId,
      allowed_payment_method_types: ['card'],
      capture_method: 'manual',
      confirm: true,
      return_url: request.returnUrl,
      description: 'Repside training session',
      transfer_group: request.bookingId,
      metadata: {operation_id: request.operationId},
    }, {idempotencyKey: request.idempotencyKey})
      .then(convertIntent, (error: unknown) => (isRejection(error) && error.payment_intent ? convertIntent(error.payment_intent) : translateError(error))),

    findHold: (customerId, operationId) => findIntent(customerId, operationId).then((intent) => intent && convertIntent(intent), translateError),

    capturePayment: (id, idempotencyKey) => resolveUpdate(id, stripe.paymentIntents.capture(id, {}, {idempotencyKey})),

    releaseHold: (id, idempotencyKey) => resolveUpdate(id, stripe.paymentIntents.cancel(id, {}, {idempotencyKey})),

    createRefund: ({paymentId, amountCents, operationId, idempotencyKey}) =>
      stripe.refunds.create({payment_intent: paymentId, amount: amountCents, metadata: {operation_id: operationId}}, {idempotencyKey})
        .then(convertMovement, translateError),

    listRefunds: (paymentId) =>
      stripe.refunds.list({payment_intent: paymentId, limit: MAX_PAGE_SIZE}).then(({data}) => data.map(convertRefund), translateError),

    listDisputes: (paymentId) =>
      stripe.disputes.list({payment_intent: paymentId, limit: MAX_PAGE_SIZE}).then(({data}) => data.map(convertDispute), translateError),

    createHostedCharge: ({amountCents, description, email, returnUrl}) => stripe.checkout.sessions.create({
      mode: 'payment',
      allowed_payment_method_types: ['card'],
      line_items: [{quantity: 1, price_data: {currency: 'usd', unit_amount: amountCents, product_data: {name: description}}}],
      customer_email: email,
      payment_intent_data: {description, receipt_email: email},
      success_url: returnUrl,
      cancel_url: returnUrl,
    }).then((session) => ({sessionId: session.id, url: getSessionUrl(session)}), translateError),

    async getHostedCharge(sessionId) {
      const session = await stripe.checkout.sessions.retrieve(sessionId).catch(translateError);
      const paymentId = getObjectId(session.payment_intent);
      if (session.payment_status === 'paid' && paymentId) return {status: 'paid', paymentId};
      return {status: session.status === 'expired' ? 'expired' : 'open'};
    },
  };
}
