import {addObject, type ProcessorState} from './ProcessorState';

export const TEST_CARDS = {
  accepted: '4242424242424242',
  declined: '4000000000000002',
  insufficientFunds: '4000000000009995',
  needsAuthentication: '4000002760003184',
} as const;

const REFUSAL_MESSAGES: Record<string, string> = {
  [TEST_CARDS.declined.slice(-4)]: 'Your card was declined.',
  [TEST_CARDS.insufficientFunds.slice(-4)]: 'Your card has insufficient funds.',
};

export const findRefusalMessage = (last4: string): string | undefined => REFUSAL_MESSAGES[last4];

export const needsAuthentication = (last4: string): boolean => TEST_CARDS.needsAuthentication.endsWith(last4);

/** Returns the id of the new payment method. Every card saves; those that are refused are refused when they are used. */
export function saveCard(state: ProcessorState, customer: string, cardNumber: string, expiryMonth: number = 12, expiryYear: number = 2034): string {
  const brand = cardNumber.startsWith('4') ? 'visa' : 'mastercard';
  return addObject(state.paymentMethods, 'pm', {customer, card: {brand, last4: cardNumber.slice(-4), exp_month: expiryMonth, exp_year: expiryYear}}).id;
}
