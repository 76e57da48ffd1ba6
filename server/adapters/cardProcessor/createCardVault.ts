import type Stripe from 'stripe';
import {type CardVault} from '#server/ports/CardProcessor';
import {getSessionUrl, isRejection, MAX_PAGE_SIZE, translateError} from './conversions';

/** The processor rejects the removal of an object that is already gone. */
function ignoreRejection(error: unknown): void {
  if (!isRejection(error)) translateError(error);
}

export const createCardVault = (stripe: Stripe): CardVault => ({
  createCustomer: () => stripe.customers.create({}).then(({id}) => id, translateError),

  async deleteCustomer(customerId) {
    await stripe.customers.del(customerId).catch(ignoreRejection);
  },

  createCardSetupUrl: (customer, returnUrl) => stripe.checkout.sessions.create({
    mode: 'setup',
    currency: 'usd',
    allowed_payment_method_types: ['card'],
    customer,
    success_url: returnUrl,
    cancel_url: returnUrl,
  }).then(getSessionUrl, translateError),

  async listCards(customer) {
    const {data} = await stripe.paymentMethods.list({customer, type: 'card', limit: MAX_PAGE_SIZE}).catch(translateError);
    return data.flatMap(({id, card}) => (card ? [{id, brand: card.brand, last4: card.last4, expiryMonth: card.exp_month, expiryYear: card.exp_year}] : []));
  },

  async removeCard(cardId) {
    await stripe.paymentMethods.detach(cardId).catch(ignoreRejection);
  },
});
