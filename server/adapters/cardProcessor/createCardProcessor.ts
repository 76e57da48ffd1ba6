import {UNAVAILABLE_MESSAGE} from '@repside/contract/errors';
import Stripe from 'stripe';
import {type CardProcessor, type Payment} from '#server/ports/CardProcessor';
import {RequestError} from '#server/RequestError';
import {type Settings} from '#server/settings';

const TIMEOUT_MS = 6000;

const PAYMENT_STATUSES: Partial<Record<Stripe.PaymentIntent.Status, Payment['status']>> = {
  requires_action: 'action_required',
  requires_capture: 'held',
  succeeded: 'captured',
  canceled: 'released',
};

const convertIntent = (intent: Stripe.PaymentIntent): Payment =>
  ({id: intent.id, status: PAYMENT_STATUSES[intent.status] ?? 'refused', refusalMessage: intent.last_payment_error?.message});

function translateError(error: unknown): never {
  const {StripeConnectionError, StripeAPIError, StripeRateLimitError} = Stripe.errors;
  const isOutage = error instanceof StripeConnectionError || error instanceof StripeAPIError || error instanceof StripeRateLimitError;
  throw isOutage ? new RequestError('unavailable', UNAVAILABLE_MESSAGE) : error;
}

/** A refused card, or an intent in another state, is an error that carries the intent. */
function recoverPayment(error: unknown): Payment {
  return error instanceof Stripe.errors.StripeError && error.payment_intent ? convertIntent(error.payment_intent) : translateError(error);
}

function createClient(settings: Settings): Stripe {
  const url = settings.CARD_PROCESSOR_URL && new URL(settings.CARD_PROCESSOR_URL);
  return new Stripe(settings.CARD_PROCESSOR_KEY, {
    timeout: TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
    ...(url && {host: url.hostname, port: url.port, protocol: url.protocol === 'http:' ? 'http' : 'https'}),
  });
}

export function createCardProcessor(settings: Settings): CardProcessor {
  const stripe = createClient(settings);
  return {
    createCustomer: (idempotencyKey) => stripe.customers.create({}, {idempotencyKey}).then(({id}) => id, translateError),

    async createCardSetupUrl(customer, returnUrl) {
      const session = await stripe.checkout.sessions.create({mode: 'setup', currency: 'usd', customer, success_url: returnUrl, cancel_url: returnUrl})
        .catch(translateError);
      if (!session.url) throw new Error(`Checkout session ${session.id} has no url`);
      return session.url;
    },

    async listCards(customer) {
      const {data} = await stripe.paymentMethods.list({customer, type: 'card', limit: 100}).catch(translateError);
      return data.flatMap(({id, card}) => (card ? [{id, brand: card.brand, last4: card.last4, expiryMonth: card.exp_month, expiryYear: card.exp_year}] : []));
    },

    placeHold: ({customerId, cardId, amountCents}, idempotencyKey) => stripe.paymentIntents.create({
      amount: amountCents,
      currency: 'usd',
      customer: customerId,
      payment_method: cardId,
      allowed_payment_method_types: ['card'],
      capture_method: 'manual',
      confirm: true,
    }, {idempotencyKey}).then(convertIntent, recoverPayment),

    capturePayment: (id, idempotencyKey) => stripe.paymentIntents.capture(id, {}, {idempotencyKey}).then(convertIntent, recoverPayment),

    releaseHold: (id, idempotencyKey) => stripe.paymentIntents.cancel(id, {}, {idempotencyKey}).then(convertIntent, recoverPayment),
  };
}
