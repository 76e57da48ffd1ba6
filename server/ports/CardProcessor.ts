import {UNAVAILABLE_MESSAGE} from '@repside/contract/errors';
import {RequestError} from '#server/RequestError';
import {type DisputeStatus} from '#server/rules/bookingFacts';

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
  /** The bank's 3-D Secure page, when `status` is `action_required`. */
  authenticationUrl?: string;
  /** The processor's explanation for the cardholder, when `status` is `refused`. */
  refusalMessage?: string;
}

/** A refund, transfer or transfer reversal. */
export interface Movement {
  id: string;
  amountCents: number;
  /** Absent when the movement was made on the processor's own dashboard. */
  operationId?: string;
}

export interface Refund extends Movement {
  /** The money did not reach the cardholder, and is back in Repside's balance. False while the refund is pending. */
  hasFailed: boolean;
}

/** A change to Repside's balance at the processor, caused by a dispute. */
export interface DisputeTransaction {
  id: string;
  /** Negative when funds are withdrawn, and positive when they are reinstated. Excludes `feeCents`. */
  amountCents: number;
  /** Positive when a fee is charged, and negative when it is refunded. */
  feeCents: number;
}

export interface Dispute {
  id: string;
  /** Can be less or more than the payment. */
  amountCents: number;
  status: DisputeStatus;
  transactions: DisputeTransaction[];
}

export interface OperationRequest {
  /** Stored with the resulting object, so that it can be found after the idempotency key has expired or failed. */
  operationId: string;
  idempotencyKey: string;
  amountCents: number;
}

export const BANK_PAYOUT_STATUSES = ['pending', 'paid', 'failed'] as const;

export interface BankPayout {
  id: string;
  /** Negative when the processor debits the bank account to cover a negative balance. */
  amountCents: number;
  status: (typeof BANK_PAYOUT_STATUSES)[number];
  arrivalAt: Date;
}

export interface PayoutAccount {
  /** Onboarding is finished and the account can receive transfers. */
  isReady: boolean;
  /** Transferred to the account and not yet paid out to the bank. */
  balanceCents: number;
  /** The latest 100. */
  payouts: BankPayout[];
}

export type HostedCharge = {status: 'open' | 'expired'} | {status: 'paid'; paymentId: string};

export type WebhookEndpoint = 'platform' | 'accounts';

/** Events repeat and arrive out of order, so they only name the object to refetch. */
export type ProcessorEvent = {id: string} & (
  | {subject: 'hold'; operationId: string; paymentId: string}
  | {subject: 'refunds' | 'failed_refund' | 'new_dispute' | 'changed_dispute'; paymentId: string}
  | {subject: 'cards'; customerId: string}
  | {subject: 'hosted_charge'; sessionId: string}
  | {subject: 'payout_account'; accountId: string}
);

/** A failed call. Unless `isRejected` is set, the processor may or may not have carried it out. */
export class CardProcessorError extends RequestError {
  /** The processor answered that it did not carry out the request. */
  readonly isRejected: boolean;
  /** The processor stored this error under the idempotency key, so a retry needs a new key. */
  readonly isReplayed: boolean;

  /** `reason` is the processor's error code or class, and holds no user data. */
  constructor(readonly reason: string, {isRejected = false, isReplayed = false}: {isRejected?: boolean; isReplayed?: boolean} = {}) {
    super('unavailable', UNAVAILABLE_MESSAGE);
    this.isRejected = isRejected;
    this.isReplayed = isReplayed;
  }
}

export interface CardVault {
  createCustomer(): Promise<string>;
  /** Also removes the customer's cards. Succeeds if the customer is already deleted. */
  deleteCustomer(customerId: string): Promise<void>;
  /** The URL of the processor's page on which the customer enters and saves a card. It works for 24 hours. */
  createCardSetupUrl(customerId: string, returnUrl: string): Promise<string>;
  /** Newest first. */
  listCards(customerId: string): Promise<SavedCard[]>;
  removeCard(cardId: string): Promise<void>;
}

export interface CardPayments {
  placeHold(request: OperationRequest & {customerId: string; cardId: string; bookingId: string; returnUrl: string}): Promise<Payment>;
  findHold(customerId: string, operationId: string): Promise<Payment | undefined>;
  /** Resolves to the payment's resulting state, also when that state did not allow a capture. */
  capturePayment(paymentId: string, idempotencyKey: string): Promise<Payment>;
  /** Resolves to the payment's resulting state, also when that state did not allow a release. */
  releaseHold(paymentId: string, idempotencyKey: string): Promise<Payment>;
  createRefund(request: OperationRequest & {paymentId: string}): Promise<Movement>;
  /** Newest first. */
  listRefunds(paymentId: string): Promise<Refund[]>;
  /** Newest first. */
  listDisputes(paymentId: string): Promise<Dispute[]>;
  /** A page on which anyone can pay `amountCents` once. The processor sends its receipt to `email`. */
  createHostedCharge(request: {amountCents: number; description: string; email: string; returnUrl: string}): Promise<{sessionId: string; url: string}>;
  getHostedCharge(sessionId: string): Promise<HostedCharge>;
}

export interface TrainerPayouts {
  createPayoutAccount(): Promise<string>;
  getPayoutAccount(accountId: string): Promise<PayoutAccount>;
  /** Works once. */
  createOnboardingUrl(accountId: string, returnUrl: string): Promise<string>;
  /** The page on which a trainer who has finished onboarding changes bank details. */
  createDashboardUrl(accountId: string): Promise<string>;
  createTransfer(request: OperationRequest & {accountId: string; paymentId: string; bookingId: string}): Promise<Movement>;
  findTransfer(bookingId: string): Promise<Movement | undefined>;
  createReversal(request: OperationRequest & {transferId: string}): Promise<Movement>;
  listReversals(transferId: string): Promise<Movement[]>;
}

/** Every asynchronous method rejects with a `CardProcessorError`. */
export interface CardProcessor extends CardVault, CardPayments, TrainerPayouts {
  /** Throws a `RequestError` if the signature is wrong or stale. Returns undefined for an event that needs no action. */
  verifyWebhook(endpoint: WebhookEndpoint, rawBody: string, headers: Record<string, string | string[] | undefined>): ProcessorEvent | undefined;
}
