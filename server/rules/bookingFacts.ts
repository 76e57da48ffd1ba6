/** The statuses that users see. Only the family sees `awaiting_approval` and `authorizing`. */
export const BOOKING_STATUSES = ['awaiting_approval', 'authorizing', 'pending', 'confirmed', 'declined', 'expired', 'cancelled', 'completed'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** `capturing` waits for the card processor. `abandoned` is a request that ended before it reached the trainer. */
export type BookingState = BookingStatus | 'capturing' | 'abandoned';

export const FAMILY_ONLY_STATES: readonly BookingState[] = ['awaiting_approval', 'authorizing', 'abandoned'];

/** The live states that the trainer and the facility's owner see. */
export const SHARED_LIVE_STATES: readonly BookingState[] = ['pending', 'capturing', 'confirmed'];

export const BOOKING_SIDES = ['family', 'trainer'] as const;
export type BookingSide = (typeof BOOKING_SIDES)[number];

/** A user's relation to a booking. The first that applies counts; `child` is the athlete while under 13. */
export type Participant = 'trainer' | 'guardian' | 'child' | 'payer' | 'athlete';

export const PAYMENT_KINDS = ['hold', 'capture', 'release', 'refund', 'transfer', 'reversal'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const PROBLEM_STATUSES = ['open', 'refunded', 'released'] as const;
export type ProblemStatus = (typeof PROBLEM_STATUSES)[number];

/** The cardholder's dispute with their bank. `lost` means that the bank returned the money to them. */
export const DISPUTE_STATUSES = ['open', 'won', 'lost'] as const;
export type DisputeStatus = (typeof DISPUTE_STATUSES)[number];

/** `waiting` earnings are due, but the trainer's payout account cannot receive them yet. */
export const PAYOUT_STATUSES = ['scheduled', 'waiting', 'transferring', 'transferred'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

/** What decides the actions that a participant may take. */
export interface ActionFacts {
  status: BookingState;
  startAt: Date;
  minutes: number;
  /** When the guardian's or the trainer's time to answer ends. */
  expiresAt: Date;
  priceCents: number;
  /** The total refund that has been granted, including any part that the processor has yet to carry out. */
  refundCents: number;
  proposedStartAt: Date | null;
  proposedBy: BookingSide | null;
  problemStatus: ProblemStatus | null;
}

export interface BookingFacts extends ActionFacts {
  endAt: Date;
  feeCents: number;
  /** The trainer's share of what was captured and not refunded. */
  earningsCents: number;
  /** The athlete asked a guardian to approve and pay. */
  needsApproval: boolean;
  /** Overrides the usual deadline after a move. */
  fullRefundUntil: Date | null;
  proposedAt: Date | null;
  disputeStatus: DisputeStatus | null;
  payoutStatus: PayoutStatus;
  /** When the hold was last requested. */
  requestedAt: Date | null;
  remindAt: Date | null;
  answeredAt: Date | null;
  createdAt: Date;
}

export const getSide = (participant: Participant): BookingSide => (participant === 'trainer' ? 'trainer' : 'family');

export function getVisibleStatus(state: BookingState): BookingStatus {
  if (state === 'capturing') return 'pending';
  return state === 'abandoned' ? 'cancelled' : state;
}
