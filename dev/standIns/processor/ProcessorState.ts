import {randomUUID} from 'node:crypto';

export interface PaymentMethod {
  id: string;
  customer: string;
  card: {brand: string; last4: string; exp_month: number; exp_year: number};
}

export interface PaymentIntent {
  id: string;
  customer: string;
  payment_method: string;
  amount: number;
  amount_received: number;
  status: 'requires_payment_method' | 'requires_capture' | 'succeeded' | 'canceled';
  last_payment_error: {message: string} | null;
}

export interface StoredReply {
  fingerprint: string;
  statusCode: number;
  payload: string;
}

export interface ProcessorState {
  setupSessions: Record<string, {customer: string; success_url: string; cancel_url: string}>;
  paymentMethods: Record<string, PaymentMethod>;
  paymentIntents: Record<string, PaymentIntent>;
  repliesByKey: Record<string, StoredReply>;
}

export const createEmptyState = (): ProcessorState => ({setupSessions: {}, paymentMethods: {}, paymentIntents: {}, repliesByKey: {}});

export const generateId = (prefix: string): string => `${prefix}_${randomUUID().replaceAll('-', '')}`;

export class ProcessorError extends Error {
  constructor(readonly statusCode: number, readonly body: {type: string; code?: string; message: string; payment_intent?: PaymentIntent}) {
    super(body.message);
  }
}

export function requireObject<T>(objects: Record<string, T>, id: string): T {
  const object = objects[id];
  if (!object) throw new ProcessorError(404, {type: 'invalid_request_error', code: 'resource_missing', message: `No such object: ${id}`});
  return object;
}
