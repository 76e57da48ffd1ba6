import Stripe from 'stripe';
import {type ProcessorEvent} from '#server/ports/CardProcessor';
import {RequestError} from '#server/RequestError';
import {getObjectId} from './conversions';

const PAYMENT_SUBJECTS = {
  'refund.created': 'refunds',
  'refund.updated': 'refunds',
  'refund.failed': 'failed_refund',
  'charge.dispute.created': 'new_dispute',
  'charge.dispute.updated': 'changed_dispute',
  'charge.dispute.funds_withdrawn': 'changed_dispute',
  'charge.dispute.funds_reinstated': 'changed_dispute',
  'charge.dispute.closed': 'changed_dispute',
} as const;

function convertEvent(event: Stripe.Event): ProcessorEvent | undefined {
  const {id} = event;
  if (event.account) return {id, subject: 'payout_account', accountId: event.account};
  switch (event.type) {
    case 'payment_intent.amount_capturable_updated':
    case 'payment_intent.payment_failed': {
      const operationId = event.data.object.metadata.operation_id;
      return operationId ? {id, subject: 'hold', operationId, paymentId: event.data.object.id} : undefined;
    }
    case 'refund.created':
    case 'refund.updated':
    case 'refund.failed':
    case 'charge.dispute.created':
    case 'charge.dispute.updated':
    case 'charge.dispute.funds_withdrawn':
    case 'charge.dispute.funds_reinstated':
    case 'charge.dispute.closed': {
      const paymentId = getObjectId(event.data.object.payment_intent);
      return paymentId ? {id, subject: PAYMENT_SUBJECTS[event.type], paymentId} : undefined;
    }
    case 'payment_method.automatically_updated': {
      const customerId = getObjectId(event.data.object.customer);
      return customerId ? {id, subject: 'cards', customerId} : undefined;
    }
    case 'checkout.session.completed':
      return {id, subject: 'hosted_charge', sessionId: event.data.object.id};
    default:
      return undefined;
  }
}

export function verifyWebhook(rawBody: string, signature: string, secret: string): ProcessorEvent | undefined {
  try {
    return convertEvent(Stripe.webhooks.constructEvent(rawBody, signature, secret));
  } catch (error) {
    if (error instanceof Stripe.errors.StripeSignatureVerificationError) throw new RequestError('invalid_input', 'Invalid webhook signature');
    throw error;
  }
}
