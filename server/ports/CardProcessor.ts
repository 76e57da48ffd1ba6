export interface SavedCard {
  id: string;
  brand: string;
  last4: string;
  expiryMonth: number;
  expiryYear: number;
}

export interface Payment {
  id: string;
  status: 'action_required' | 'held' | 'captured' | 'released' | 'refused';
  /** The processor's explanation for the cardholder, when `status` is `refused`. */
  refusalMessage?: string;
}

export interface HoldRequest {
  customerId: string;
  cardId: string;
  amountCents: number;
}

/** Every method rejects with a `RequestError` of code `unavailable` when the outcome at the processor is unknown. */
export interface CardProcessor {
  createCustomer(idempotencyKey: string): Promise<string>;
  /** The URL of the processor's page on which the customer enters and saves a card. */
  createCardSetupUrl(customerId: string, returnUrl: string): Promise<string>;
  listCards(customerId: string): Promise<SavedCard[]>;
  placeHold(request: HoldRequest, idempotencyKey: string): Promise<Payment>;
  capturePayment(paymentId: string, idempotencyKey: string): Promise<Payment>;
  releaseHold(paymentId: string, idempotencyKey: string): Promise<Payment>;
}
