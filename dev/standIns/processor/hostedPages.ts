import {formatMoney} from '@repside/contract/money';
import escapeHtml from 'escape-html';
import {type FastifyReply} from 'fastify';
import {renderPage} from '#dev/standIns/renderPage';
import {type Account, type CheckoutSession, type PaymentIntent} from './ProcessorState';
import {TEST_CARDS} from './testCards';

export interface CardForm {
  number: string;
  expiry: string;
  cvc: string;
}

const QUIET_BUTTON_STYLE = 'background:light-dark(#ebebea,#333);color:inherit';

const formatCardNumber = (cardNumber: string): string => cardNumber.replace(/\d{4}(?=\d)/g, '$&&nbsp;');
const renderAmount = (label: string, cents: number): string =>
  `<p style="margin:0 0 15px">${escapeHtml(label)}<br><strong style="font-size:32px">${formatMoney(cents)}</strong></p>`;
const renderBackLink = (url: string): string => `<p><a href="${escapeHtml(url)}" style="color:inherit">Back to Repside</a></p>`;

export const sendPage = (reply: FastifyReply, html: string): FastifyReply => reply.type('text/html').send(html);

export function renderCardPage(session: CheckoutSession, form: CardForm, error: string = ''): string {
  const isPayment = session.mode === 'payment';
  return renderPage(isPayment ? 'Card check' : 'Save a card', `<section><form method="post">
    ${isPayment ? renderAmount(session.description, session.amount_total) : ''}
    <label>Card number<input name="number" value="${escapeHtml(form.number)}" inputmode="numeric" placeholder="1234 1234 1234 1234" required></label>
    <div style="display:flex;gap:10px">
      <label>Expiry<input name="expiry" value="${escapeHtml(form.expiry)}" inputmode="numeric" placeholder="MM / YY" required></label>
      <label>CVC<input name="cvc" value="${escapeHtml(form.cvc)}" inputmode="numeric" pattern="[0-9]{3,4}" placeholder="123" required></label>
    </div>
    ${error && `<p role="alert">${escapeHtml(error)}</p>`}
    <button>${isPayment ? `Pay ${formatMoney(session.amount_total)}` : 'Save card'}</button>
  </form></section>
  ${renderBackLink(session.cancel_url)}
  <small>Test mode: no money moves. Use any future expiry and any CVC.<br>
    ${formatCardNumber(TEST_CARDS.accepted)} is accepted.<br>
    ${formatCardNumber(TEST_CARDS.declined)} is declined.<br>
    ${isPayment ? '' : `${formatCardNumber(TEST_CARDS.needsAuthentication)} asks for 3-D Secure.`}
  </small>`);
}

export const renderFinishedPage = (): string =>
  renderPage('This page has expired', '<section>There is nothing more to do here. Close this page and go back to Repside.</section>');

export const renderAuthenticationPage = (intent: PaymentIntent): string => renderPage('Confirm with your bank', `<section><form method="post">
  ${renderAmount('Repside would like to place a hold of', intent.amount)}
  <button name="decision" value="approve">Approve</button>
  <button name="decision" value="deny" style="${QUIET_BUTTON_STYLE}">Deny</button>
</form></section>
<small>Test mode: this page stands in for a bank’s 3-D Secure check.</small>`);

export const renderOnboardingPage = (returnUrl: string): string => renderPage('Set up payouts', `<section><form method="post">
  <p style="margin-top:0">Your Repside earnings will be sent to this bank account.</p>
  <label>Routing number<input name="routing" value="110000000" inputmode="numeric" pattern="[0-9]{9}" required></label>
  <label>Account number<input name="account" value="000123456789" inputmode="numeric" pattern="[0-9]{4,17}" required></label>
  <button>Finish setup</button>
</form></section>
${renderBackLink(returnUrl)}
<small>Test mode: no money moves, and the sample numbers work.</small>`);

export const renderDashboardPage = (account: Account): string => renderPage('Your payouts', `<section><form method="post">
  ${renderAmount('Balance', account.balance)}
  ${account.balance > 0 ? '<button>Pay out now</button>' : '<p style="margin:0">There is nothing to pay out.</p>'}
</form></section>
<small>Test mode: the live processor pays out on a schedule. Close this page to go back to Repside.</small>`);
