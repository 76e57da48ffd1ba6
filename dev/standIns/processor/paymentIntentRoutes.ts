import {sumBy} from 'es-toolkit';
import {type FastifyInstance} from 'fastify';
import {renderAuthenticationPage, renderFinishedPage, sendPage} from './hostedPages';
import {addPaymentIntent, addRefund, completeAuthentication, placeHold, refusePayment} from './processorActions';
import {
  buildList, createInvalidRequestError, isRefundReturned, type Metadata, parseAmount, type PaymentIntent, ProcessorError, type ProcessorState, requireObject,
} from './ProcessorState';
import {findRefusalMessage, needsAuthentication} from './testCards';

interface IntentForm {
  amount: string;
  customer: string;
  payment_method: string;
  return_url: string;
  transfer_group: string;
  metadata: Metadata;
}

const MIN_CHARGE_CENTS = 50;
const MAX_CHARGE_CENTS = 99_999_999;

function assertStatus(intent: PaymentIntent, allowedStatuses: PaymentIntent['status'][]): void {
  if (allowedStatuses.includes(intent.status)) return;
  const message = `PaymentIntent ${intent.id} has status ${intent.status}`;
  throw new ProcessorError(400, {type: 'invalid_request_error', code: 'payment_intent_unexpected_state', message, payment_intent: intent});
}

export function registerPaymentIntentRoutes(app: FastifyInstance, state: ProcessorState): void {
  app.post<{Body: IntentForm}>('/v1/payment_intents', ({body}) => {
    const {customer, payment_method, transfer_group, metadata, return_url} = body;
    const method = requireObject(state.paymentMethods, payment_method);
    if (method.customer !== customer) throw createInvalidRequestError('payment_method_unexpected_state', `${method.id} is not attached to ${customer}`);
    const amount = parseAmount(body.amount, MIN_CHARGE_CENTS, MAX_CHARGE_CENTS);
    const intent = addPaymentIntent(state, {amount, customer, payment_method, transfer_group, metadata, status: 'requires_action'});

    const message = findRefusalMessage(method.card.last4);
    if (message) {
      refusePayment(state, intent, message);
      throw new ProcessorError(402, {type: 'card_error', code: 'card_declined', message, payment_intent: intent});
    }
    if (needsAuthentication(method.card.last4)) intent.next_action = {redirect_to_url: {url: `${app.listeningOrigin}/authenticate/${intent.id}`, return_url}};
    else placeHold(state, intent);
    return intent;
  });

  app.get<{Querystring: {customer: string}}>('/v1/payment_intents', ({query}) => buildList(state.paymentIntents, ({customer}) => customer === query.customer));

  app.get<{Params: {id: string}}>('/v1/payment_intents/:id', ({params}) => requireObject(state.paymentIntents, params.id));

  app.post<{Params: {id: string}}>('/v1/payment_intents/:id/capture', ({params}) => {
    const intent = requireObject(state.paymentIntents, params.id);
    assertStatus(intent, ['requires_capture']);
    return Object.assign(intent, {status: 'succeeded', amount_received: intent.amount});
  });

  app.post<{Params: {id: string}}>('/v1/payment_intents/:id/cancel', ({params}) => {
    const intent = requireObject(state.paymentIntents, params.id);
    assertStatus(intent, ['requires_capture', 'requires_action', 'requires_payment_method']);
    return Object.assign(intent, {status: 'canceled', next_action: null});
  });

  app.post<{Body: {payment_intent: string; amount: string; metadata: Metadata}}>('/v1/refunds', ({body}) => {
    const intent = requireObject(state.paymentIntents, body.payment_intent);
    const isDisputed = Object.values(state.disputes).some((dispute) => dispute.payment_intent === intent.id && dispute.status !== 'won');
    if (isDisputed) throw createInvalidRequestError('charge_disputed', `PaymentIntent ${intent.id} has been charged back`);
    const refunds = Object.values(state.refunds).filter((refund) => refund.payment_intent === intent.id && !isRefundReturned(refund));
    const refundedAmount = sumBy(refunds, ({amount}) => amount);
    return addRefund(state, intent.id, parseAmount(body.amount, 1, intent.amount_received - refundedAmount), body.metadata);
  });

  app.get<{Querystring: {payment_intent: string}}>('/v1/refunds', ({query}) =>
    buildList(state.refunds, (refund) => refund.payment_intent === query.payment_intent));

  app.get<{Querystring: {payment_intent: string}}>('/v1/disputes', ({query}) =>
    buildList(state.disputes, (dispute) => dispute.payment_intent === query.payment_intent));

  app.get<{Params: {id: string}}>('/authenticate/:id', ({params}, reply) => {
    const intent = requireObject(state.paymentIntents, params.id);
    return sendPage(reply, intent.next_action ? renderAuthenticationPage(intent) : renderFinishedPage());
  });

  app.post<{Params: {id: string}; Body: {decision: string}}>('/authenticate/:id', ({params, body}, reply) => {
    const intent = requireObject(state.paymentIntents, params.id);
    const returnUrl = intent.next_action?.redirect_to_url.return_url;
    completeAuthentication(state, intent, body.decision === 'approve');
    return returnUrl ? reply.redirect(returnUrl, 303) : sendPage(reply, renderFinishedPage());
  });
}
