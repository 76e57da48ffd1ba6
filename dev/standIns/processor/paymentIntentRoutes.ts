import {type FastifyInstance} from 'fastify';
import {generateId, type PaymentIntent, ProcessorError, type ProcessorState, requireObject} from './ProcessorState';
import {findRefusalMessage} from './testCards';

function assertStatus(intent: PaymentIntent, allowedStatuses: PaymentIntent['status'][]): void {
  if (allowedStatuses.includes(intent.status)) return;
  const message = `PaymentIntent ${intent.id} has status ${intent.status}`;
  throw new ProcessorError(400, {type: 'invalid_request_error', code: 'payment_intent_unexpected_state', message, payment_intent: intent});
}

export function registerPaymentIntentRoutes(app: FastifyInstance, state: ProcessorState): void {
  app.post<{Body: {amount: string; customer: string; payment_method: string}}>('/v1/payment_intents', ({body}) => {
    const method = requireObject(state.paymentMethods, body.payment_method);
    if (method.customer !== body.customer) throw new ProcessorError(400, {type: 'invalid_request_error', message: 'payment_method belongs to another customer'});
    const message = findRefusalMessage(method);
    const intent: PaymentIntent = {
      id: generateId('pi'),
      customer: body.customer,
      payment_method: method.id,
      amount: Number(body.amount),
      amount_received: 0,
      status: message ? 'requires_payment_method' : 'requires_capture',
      last_payment_error: message ? {message} : null,
    };
    state.paymentIntents[intent.id] = intent;
    if (message) throw new ProcessorError(402, {type: 'card_error', code: 'card_declined', message, payment_intent: intent});
    return intent;
  });

  app.post<{Params: {id: string}}>('/v1/payment_intents/:id/capture', ({params}) => {
    const intent = requireObject(state.paymentIntents, params.id);
    assertStatus(intent, ['requires_capture']);
    return Object.assign(intent, {status: 'succeeded', amount_received: intent.amount});
  });

  app.post<{Params: {id: string}}>('/v1/payment_intents/:id/cancel', ({params}) => {
    const intent = requireObject(state.paymentIntents, params.id);
    assertStatus(intent, ['requires_capture', 'requires_payment_method']);
    return Object.assign(intent, {status: 'canceled'});
  });
}
