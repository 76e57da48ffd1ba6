import {type FastifyInstance} from 'fastify';
import {type CardForm, renderCardPage, renderFinishedPage, sendPage} from './hostedPages';
import {addPaymentIntent} from './processorActions';
import {addObject, type CheckoutSession, emitEvent, type ProcessorState, requireObject} from './ProcessorState';
import {findRefusalMessage, saveCard} from './testCards';

interface SessionForm extends Pick<CheckoutSession, 'mode' | 'success_url' | 'cancel_url'> {
  customer?: string;
  line_items?: {price_data: {unit_amount: string; product_data: {name: string}}}[];
}

/** Saves or charges the card. Returns the message to show if that fails. */
function completeSession(state: ProcessorState, session: CheckoutSession, form: CardForm): string | undefined {
  const cardNumber = form.number.replace(/\D/g, '');
  const expiry = form.expiry.replace(/\D/g, '').match(/^(0?[1-9]|1[0-2])(?:20)?(\d\d)$/);
  if (cardNumber.length !== 16) return 'Enter a 16-digit card number.';
  if (!expiry) return 'Enter the expiry as MM / YY.';
  const [expiryMonth, expiryYear] = [Number(expiry[1]), 2000 + Number(expiry[2])];
  if (new Date(expiryYear, expiryMonth) <= new Date()) return 'Your card has expired.';

  if (session.mode === 'setup' && session.customer) {
    saveCard(state, session.customer, cardNumber, expiryMonth, expiryYear);
  } else {
    const refusalMessage = findRefusalMessage(cardNumber.slice(-4));
    if (refusalMessage) return refusalMessage;
    session.payment_intent = addPaymentIntent(state, {amount: session.amount_total, status: 'succeeded'}).id;
    session.payment_status = 'paid';
  }
  session.status = 'complete';
  emitEvent(state, 'checkout.session.completed', session);
  return undefined;
}

export function registerCheckoutRoutes(app: FastifyInstance, state: ProcessorState): void {
  app.post<{Body: SessionForm}>('/v1/checkout/sessions', ({body}) => {
    const price = body.line_items?.[0]?.price_data;
    const session = addObject(state.checkoutSessions, 'cs', {
      mode: body.mode,
      customer: body.customer ?? null,
      amount_total: Number(price?.unit_amount ?? 0),
      description: price?.product_data.name ?? '',
      status: 'open',
      payment_status: 'unpaid',
      payment_intent: null,
      success_url: body.success_url,
      cancel_url: body.cancel_url,
    });
    return {...session, url: `${app.listeningOrigin}/checkout/${session.id}`};
  });

  app.get<{Params: {id: string}}>('/v1/checkout/sessions/:id', ({params}) => requireObject(state.checkoutSessions, params.id));

  app.get<{Params: {id: string}}>('/checkout/:id', ({params}, reply) => {
    const session = requireObject(state.checkoutSessions, params.id);
    return sendPage(reply, session.status === 'open' ? renderCardPage(session, {number: '', expiry: '', cvc: ''}) : renderFinishedPage());
  });

  app.post<{Params: {id: string}; Body: CardForm}>('/checkout/:id', ({params, body}, reply) => {
    const session = requireObject(state.checkoutSessions, params.id);
    if (session.status !== 'open') return sendPage(reply, renderFinishedPage());
    const error = completeSession(state, session, body);
    return error ? sendPage(reply, renderCardPage(session, body, error)) : reply.redirect(session.success_url, 303);
  });
}
