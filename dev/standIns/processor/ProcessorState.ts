import {randomUUID} from 'node:crypto';

export type Metadata = Record<string, string>;

export interface PaymentMethod {
  id: string;
  /** Null once the card is removed. */
  customer: string | null;
  card: {brand: string; last4: string; exp_month: number; exp_year: number};
}

export interface CheckoutSession {
  id: string;
  mode: 'setup' | 'payment';
  customer: string | null;
  amount_total: number;
  description: string;
  status: 'open' | 'complete' | 'expired';
  payment_status: 'paid' | 'unpaid';
  payment_intent: string | null;
  success_url: string;
  cancel_url: string;
}

export interface PaymentIntent {
  id: string;
  customer: string | null;
  payment_method: string | null;
  amount: number;
  amount_received: number;
  status: 'requires_payment_method' | 'requires_action' | 'requires_capture' | 'succeeded' | 'canceled';
  latest_charge: string | null;
  last_payment_error: {message: string} | null;
  next_action: {redirect_to_url: {url: string; return_url: string}} | null;
  transfer_group: string | null;
  metadata: Metadata;
}

export interface Refund {
  id: string;
  payment_intent: string;
  amount: number;
  status: 'pending' | 'succeeded' | 'failed' | 'canceled';
  failure_reason?: 'expired_or_canceled_card' | 'merchant_request';
  metadata: Metadata;
}

export interface Dispute {
  id: string;
  payment_intent: string;
  amount: number;
  status: 'needs_response' | 'under_review' | 'won' | 'lost';
  /** Each changes the platform's balance by `amount - fee`. */
  balance_transactions: {id: string; amount: number; fee: number}[];
}

export interface Account {
  id: string;
  capabilities: {transfers: 'active' | 'inactive'};
  balance: number;
}

export interface Transfer {
  id: string;
  destination: string;
  source_transaction: string;
  transfer_group: string;
  amount: number;
  amount_reversed: number;
  metadata: Metadata;
}

export interface Reversal {
  id: string;
  transfer: string;
  amount: number;
  metadata: Metadata;
}

export interface Payout {
  id: string;
  account: string;
  amount: number;
  status: 'in_transit' | 'paid' | 'failed';
  /** Unix seconds. */
  arrival_date: number;
}

export interface WebhookEvent {
  id: string;
  object: 'event';
  type: string;
  /** Set on the events of a connected account, which go to a separate endpoint. */
  account?: string;
  data: {object: object};
}

export interface StoredReply {
  fingerprint: string;
  statusCode: number;
  payload: string;
}

export interface ProcessorState {
  checkoutSessions: Record<string, CheckoutSession>;
  paymentMethods: Record<string, PaymentMethod>;
  paymentIntents: Record<string, PaymentIntent>;
  refunds: Record<string, Refund>;
  disputes: Record<string, Dispute>;
  accounts: Record<string, Account>;
  accountLinks: Record<string, {account: string; return_url: string; refresh_url: string; isVisited: boolean}>;
  transfers: Record<string, Transfer>;
  reversals: Record<string, Reversal>;
  payouts: Record<string, Payout>;
  repliesByKey: Record<string, StoredReply>;
  undeliveredEvents: WebhookEvent[];
}

export const createEmptyState = (): ProcessorState => ({
  checkoutSessions: {},
  paymentMethods: {},
  paymentIntents: {},
  refunds: {},
  disputes: {},
  accounts: {},
  accountLinks: {},
  transfers: {},
  reversals: {},
  payouts: {},
  repliesByKey: {},
  undeliveredEvents: [],
});

/** The money of a failed or cancelled refund is back in the platform's balance, and can be refunded again. */
export const isRefundReturned = ({status}: Refund): boolean => status === 'failed' || status === 'canceled';

export const generateId = (prefix: string): string => `${prefix}_${randomUUID().replaceAll('-', '')}`;

/** Stores a new object under a generated id, and returns it. */
export function addObject<T extends {id: string}>(objects: Record<string, T>, prefix: string, fields: NoInfer<Omit<T, 'id'>>): T {
  const object = {...fields, id: generateId(prefix)} as T;
  objects[object.id] = object;
  return object;
}

export function emitEvent(state: ProcessorState, type: string, object: object, account?: string): void {
  state.undeliveredEvents.push({id: generateId('evt'), object: 'event', type, account, data: {object: structuredClone(object)}});
}

/** The API's list of the matching objects, newest first. */
export const buildList = <T>(objects: Record<string, T>, isMatch: (object: T) => boolean): {object: 'list'; has_more: false; data: T[]} =>
  ({object: 'list', has_more: false, data: Object.values(objects).filter(isMatch).reverse()});

export class ProcessorError extends Error {
  constructor(readonly statusCode: number, readonly body: {type: string; code?: string; message: string; payment_intent?: PaymentIntent}) {
    super(body.message);
  }
}

export const createInvalidRequestError = (code: string, message: string): ProcessorError => new ProcessorError(400, {type: 'invalid_request_error', code, message});

export function requireObject<T>(objects: Record<string, T>, id: string): T {
  const object = objects[id];
  if (!object) throw new ProcessorError(404, {type: 'invalid_request_error', code: 'resource_missing', message: `No such object: ${id}`});
  return object;
}

/** Parses a form's amount, which must be a whole number of cents from `minAmount` to `maxAmount`. */
export function parseAmount(text: string, minAmount: number, maxAmount: number): number {
  const amount = Number(text);
  if (!Number.isInteger(amount) || amount < minAmount) throw createInvalidRequestError('amount_too_small', `amount ${text} is below ${minAmount}`);
  if (amount > maxAmount) throw createInvalidRequestError('amount_too_large', `amount ${text} is above ${maxAmount}`);
  return amount;
}
