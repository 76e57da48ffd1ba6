import Stripe from 'stripe';
import {CardProcessorError, type Movement} from '#server/ports/CardProcessor';

export const MAX_PAGE_SIZE = 100;

export const isRejection = (error: unknown): error is InstanceType<typeof Stripe.errors.StripeError> =>
  error instanceof Stripe.errors.StripeInvalidRequestError || error instanceof Stripe.errors.StripeCardError;

export function translateError(error: unknown): never {
  if (!(error instanceof Stripe.errors.StripeError)) throw error;
  const isReplayed = error.headers?.['idempotent-replayed'] === 'true';
  throw new CardProcessorError(error.code ?? error.type, {isReplayed, isRejected: isRejection(error)});
}

/** Reads a field that holds an id, or the whole object when it is expanded. */
export const getObjectId = (field: string | {id: string} | null | undefined): string | undefined => (typeof field === 'string' ? field : field?.id);

export const convertMovement = ({id, amount, metadata}: Stripe.Refund | Stripe.Transfer | Stripe.TransferReversal): Movement =>
  ({id, amountCents: amount, operationId: metadata?.operation_id});

export function getSessionUrl(session: Stripe.Checkout.Session): string {
  if (!session.url) throw new Error(`Checkout session ${session.id} has no url`);
  return session.url;
}
