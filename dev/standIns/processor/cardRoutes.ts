import escapeHtml from 'escape-html';
import {type FastifyInstance} from 'fastify';
import {renderPage} from '#dev/standIns/renderPage';
import {generateId, type ProcessorState, requireObject} from './ProcessorState';
import {saveCard, TEST_CARDS} from './testCards';

interface CardForm {
  number: string;
  expiry: string;
  cvc: string;
}

const renderCardPage = (form: CardForm, error: string = ''): string => renderPage('Save a card', `<section><form method="post">
  <label>Card number<input name="number" value="${escapeHtml(form.number)}" inputmode="numeric" placeholder="1234 1234 1234 1234" required></label>
  <div style="display:flex;gap:10px">
    <label>Expiry<input name="expiry" value="${escapeHtml(form.expiry)}" placeholder="MM / YY" required></label>
    <label>CVC<input name="cvc" value="${escapeHtml(form.cvc)}" inputmode="numeric" pattern="[0-9]{3,4}" placeholder="123" required></label>
  </div>
  <p role="alert">${escapeHtml(error)}</p><button>Save card</button>
</form></section>
<small>Test mode: no money moves. ${TEST_CARDS.accepted} is accepted; ${TEST_CARDS.declined} is declined.</small>`);

export function registerCardRoutes(app: FastifyInstance, state: ProcessorState): void {
  app.post('/v1/customers', () => ({id: generateId('cus')}));

  app.get<{Querystring: {customer: string}}>('/v1/payment_methods', ({query}) =>
    ({object: 'list', has_more: false, data: Object.values(state.paymentMethods).filter(({customer}) => customer === query.customer).reverse()}));

  app.post<{Body: ProcessorState['setupSessions'][string]}>('/v1/checkout/sessions', ({body}) => {
    const id = generateId('cs');
    state.setupSessions[id] = body;
    return {id, url: `${app.listeningOrigin}/setup/${id}`};
  });

  app.get('/setup/:id', (request, reply) => reply.type('text/html').send(renderCardPage({number: '', expiry: '', cvc: ''})));

  app.post<{Params: {id: string}; Body: CardForm}>('/setup/:id', ({params, body}, reply) => {
    const session = requireObject(state.setupSessions, params.id);
    const cardNumber = body.number.replace(/\D/g, '');
    const expiry = body.expiry.replace(/\D/g, '').match(/^(0?[1-9]|1[0-2])(?:20)?(\d\d)$/);
    if (cardNumber.length !== 16 || !expiry) return reply.type('text/html').send(renderCardPage(body, 'Check the card number and expiry.'));
    saveCard(state, session.customer, cardNumber, Number(expiry[1]), 2000 + Number(expiry[2]));
    return reply.redirect(session.success_url, 303);
  });
}
