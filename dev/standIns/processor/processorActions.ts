// What cardholders, trainers, banks and operators do at the processor. The hosted pages, the samples and the tests share these.
import {getUnixTime} from 'date-fns/getUnixTime';
import {
  addObject, type Dispute, emitEvent, generateId, type Metadata, type PaymentIntent, type Payout, type ProcessorState, type Refund, requireObject,
} from './ProcessorState';

const DISPUTE_FEE_CENTS = 1500;

export const addPaymentIntent = (state: ProcessorState, fields: Partial<PaymentIntent> & Pick<PaymentIntent, 'amount' | 'status'>): PaymentIntent =>
  addObject(state.paymentIntents, 'pi', {
    customer: null,
    payment_method: null,
    amount_received: fields.status === 'succeeded' ? fields.amount : 0,
    latest_charge: generateId('ch'),
    last_payment_error: null,
    next_action: null,
    transfer_group: null,
    metadata: {},
    ...fields,
  });

export function placeHold(state: ProcessorState, intent: PaymentIntent): void {
  Object.assign(intent, {status: 'requires_capture', next_action: null});
  emitEvent(state, 'payment_intent.amount_capturable_updated', intent);
}

export function refusePayment(state: ProcessorState, intent: PaymentIntent, message: string): void {
  Object.assign(intent, {status: 'requires_payment_method', next_action: null, last_payment_error: {message}});
  emitEvent(state, 'payment_intent.payment_failed', intent);
}

/** Ends 3-D Secure. Does nothing unless the intent still waits for it. */
export function completeAuthentication(state: ProcessorState, intent: PaymentIntent, isApproved: boolean): void {
  if (intent.status !== 'requires_action') return;
  if (isApproved) placeHold(state, intent);
  else refusePayment(state, intent, 'Your bank couldn’t verify this payment.');
}

/** Without `metadata`, this is an operator's refund on the processor's dashboard. */
export function addRefund(state: ProcessorState, paymentIntentId: string, amount: number, metadata: Metadata = {}): Refund {
  const refund = addObject(state.refunds, 're', {payment_intent: paymentIntentId, amount, status: 'succeeded', metadata});
  emitEvent(state, 'refund.created', refund);
  return refund;
}

/** The cardholder's bank returns a refund, which can happen after it has succeeded. */
export function failRefund(state: ProcessorState, refund: Refund): void {
  Object.assign(refund, {status: 'failed', failure_reason: 'expired_or_canceled_card'});
  emitEvent(state, 'refund.updated', refund);
  emitEvent(state, 'refund.failed', refund);
}

/** An operator cancels a pending refund on the processor's dashboard. */
export function cancelRefund(state: ProcessorState, refund: Refund): void {
  Object.assign(refund, {status: 'canceled', failure_reason: 'merchant_request'});
  emitEvent(state, 'refund.updated', refund);
}

function addDisputeTransaction(state: ProcessorState, dispute: Dispute, eventType: string, amount: number, fee: number): void {
  dispute.balance_transactions.push({id: generateId('txn'), amount, fee});
  emitEvent(state, eventType, dispute);
}

/** The cardholder disputes `amount` of a payment with their bank. The processor withdraws it and charges a fee. */
export function openDispute(state: ProcessorState, paymentIntentId: string, amount: number): Dispute {
  const dispute = addObject(state.disputes, 'du', {payment_intent: paymentIntentId, amount, status: 'needs_response', balance_transactions: []});
  emitEvent(state, 'charge.dispute.created', dispute);
  addDisputeTransaction(state, dispute, 'charge.dispute.funds_withdrawn', -amount, DISPUTE_FEE_CENTS);
  return dispute;
}

/** An operator submits evidence, which costs a second fee. */
export function counterDispute(state: ProcessorState, dispute: Dispute): void {
  dispute.status = 'under_review';
  addDisputeTransaction(state, dispute, 'charge.dispute.updated', 0, DISPUTE_FEE_CENTS);
}

/** The bank decides a dispute. With `lost`, the cardholder keeps the money; `won` reinstates it and refunds the fee for countering. */
export function closeDispute(state: ProcessorState, dispute: Dispute, status: 'won' | 'lost'): void {
  const fee = dispute.status === 'under_review' ? -DISPUTE_FEE_CENTS : 0;
  dispute.status = status;
  emitEvent(state, 'charge.dispute.closed', dispute);
  if (status === 'won') addDisputeTransaction(state, dispute, 'charge.dispute.funds_reinstated', dispute.amount, fee);
}

export function completeOnboarding(state: ProcessorState, accountId: string): void {
  const account = requireObject(state.accounts, accountId);
  account.capabilities.transfers = 'active';
  emitEvent(state, 'account.updated', account, accountId);
}

/** Sends the account's whole balance to the bank, or debits the bank for a negative balance. */
export function payOutBalance(state: ProcessorState, accountId: string, arrivalAt: Date = new Date()): Payout {
  const account = requireObject(state.accounts, accountId);
  const payout = addObject(state.payouts, 'po', {account: accountId, amount: account.balance, status: 'paid', arrival_date: getUnixTime(arrivalAt)});
  account.balance = 0;
  emitEvent(state, 'payout.paid', payout, accountId);
  return payout;
}

/** The bank returns a payout. */
export function failPayout(state: ProcessorState, payout: Payout): void {
  payout.status = 'failed';
  requireObject(state.accounts, payout.account).balance += payout.amount;
  emitEvent(state, 'payout.failed', payout, payout.account);
}
