import {generateId, type PaymentMethod, type ProcessorState} from './ProcessorState';

export const TEST_CARDS = {
  accepted: '4242424242424242',
  declined: '4000000000000002',
  insufficientFunds: '4000000000009995',
} as const;

const REFUSAL_MESSAGES: Record<string, string> = {
  [TEST_CARDS.declined.slice(-4)]: 'Your card was declined.',
  [TEST_CARDS.insufficientFunds.slice(-4)]: 'Your card has insufficient funds.',
};

export const findRefusalMessage = (method: PaymentMethod): string | undefined => REFUSAL_MESSAGES[method.card.last4];

/** Returns the id of the new payment method. */
export function saveCard(state: ProcessorState, customer: string, cardNumber: string, expiryMonth: number = 12, expiryYear: number = 2034): string {
  const id = generateId('pm');
  const brand = cardNumber.startsWith('4') ? 'visa' : 'mastercard';
  state.paymentMethods[id] = {id, customer, card: {brand, last4: cardNumber.slice(-4), exp_month: expiryMonth, exp_year: expiryYear}};
  return id;
}
