import {
  calculateApprovalExpiry, calculateExpiry, calculateRequestReminder, calculateSessionReminder, findProposingSide, getAuthorizationDeadline,
  getCompletionAt, getEndAt, getPayoutAt, getProposalExpiry, getRequestedAt, getTrainerRefundDeadline,
} from './bookingDeadlines';
import {type ActionFacts, BOOKING_STATUSES, type BookingFacts, type BookingSide, type BookingState, type Participant, type PaymentKind} from './bookingFacts';
import {calculateMoveChanges, NO_PROPOSAL} from './bookingMoves';
import {calculateFamilyRefundCents, getRefundableCents} from './bookingRefunds';

/** The buttons that a booking can offer. */
export const BOOKING_ACTIONS = [
  'approve', 'reject', 'confirm', 'decline', 'withdraw', 'cancel', 'waive', 'refund',
  'propose_move', 'accept_move', 'decline_move', 'withdraw_move', 'report_problem',
] as const;
export type BookingAction = (typeof BOOKING_ACTIONS)[number];

export interface Transition {
  from: readonly BookingState[];
  /** Omitted when the state stays the same. */
  to?: BookingState;
  /** `actors` trigger the transition with `action`, while `isAllowed` holds. Without an action, only the system applies it. */
  action?: BookingAction;
  actors?: readonly Participant[];
  isAllowed?: (booking: ActionFacts, now: Date) => boolean;
  /** The system applies the transition at this instant; null means never. */
  getDueAt?: (booking: BookingFacts, now: Date) => Date | null;
  /** The payment operation that the transition opens. */
  payment?: Exclude<PaymentKind, 'refund' | 'reversal'>;
  /** The refund that the transition opens. It also reverses any transfer that it leaves too large. */
  getRefundCents?: (booking: BookingFacts, now: Date) => number;
  getChanges?: (booking: BookingFacts, now: Date) => Partial<BookingFacts>;
}

const TRAINER: Participant[] = ['trainer'];
const GUARDIAN: Participant[] = ['guardian'];
const PAYERS: Participant[] = ['guardian', 'payer'];
const FAMILY: Participant[] = ['guardian', 'payer', 'athlete'];

const UNSENT: BookingState[] = ['awaiting_approval', 'authorizing'];
const MOVABLE: BookingState[] = ['pending', 'confirmed'];
const PAID: BookingState[] = ['confirmed', 'completed'];
const PAYABLE: BookingState[] = ['completed', 'cancelled'];
const REFUNDABLE: BookingState[] = [...PAID, 'cancelled', 'declined', 'expired'];
const ALL_STATES: BookingState[] = [...BOOKING_STATUSES, 'capturing', 'abandoned'];

const isBeforeStart = (booking: ActionFacts, now: Date): boolean => now < booking.startAt;
const markAnswered: Transition['getChanges'] = (booking, now) => ({answeredAt: now});
const markRequested: Transition['getChanges'] = (booking, now) => ({requestedAt: now});
const scheduleSessionReminder: Transition['getChanges'] = (booking, now) => ({remindAt: calculateSessionReminder(booking.startAt, now)});

function startTrainerDeadline(booking: BookingFacts, now: Date): Partial<BookingFacts> {
  const expiresAt = calculateExpiry(getRequestedAt(booking), booking.startAt);
  return {expiresAt, remindAt: calculateRequestReminder(expiresAt, now)};
}

function canTrainerRefund(booking: ActionFacts, now: Date): boolean {
  const isInTime = now < getTrainerRefundDeadline(booking) || booking.problemStatus === 'open';
  return now >= getEndAt(booking) && isInTime && getRefundableCents(booking) > 0;
}

function getTransferDueAt(booking: BookingFacts): Date | null {
  const isHeld = booking.problemStatus === 'open' || booking.disputeStatus === 'open';
  const isOwed = booking.earningsCents > 0 && booking.payoutStatus === 'scheduled' && !isHeld;
  return isOwed ? getPayoutAt(booking) : null;
}

/** The four transitions of a move that `side` proposes. */
function defineMove(side: BookingSide): Record<'propose' | 'accept' | 'decline' | 'withdraw', Transition> {
  const [proposers, responders] = side === 'family' ? [FAMILY, TRAINER] : [TRAINER, FAMILY];
  const isOpen = (booking: ActionFacts, now: Date): boolean => findProposingSide(booking, now) === side;
  return {
    propose: {
      from: MOVABLE, action: 'propose_move', actors: proposers,
      isAllowed: (booking, now) => isBeforeStart(booking, now) && !findProposingSide(booking, now),
      getChanges: (booking, now) => ({proposedBy: side, proposedAt: now}),
    },
    accept: {from: MOVABLE, action: 'accept_move', actors: responders, isAllowed: isOpen, getChanges: calculateMoveChanges},
    decline: {from: MOVABLE, action: 'decline_move', actors: responders, isAllowed: isOpen, getChanges: () => NO_PROPOSAL},
    withdraw: {from: MOVABLE, action: 'withdraw_move', actors: proposers, isAllowed: isOpen, getChanges: () => NO_PROPOSAL},
  };
}

const familyMove = defineMove('family');
const trainerMove = defineMove('trainer');

/** Of several transitions that are due, the first in this order is applied first. Notices and timeline entries are keyed by these names. */
const transitionTable = {
  // Before the request reaches the trainer
  ask_guardian: {from: ['awaiting_approval'], getChanges: (booking, now) => ({expiresAt: calculateApprovalExpiry(now, booking.startAt)})},
  approve: {from: ['awaiting_approval'], to: 'authorizing', action: 'approve', actors: GUARDIAN, payment: 'hold', getChanges: markRequested},
  reject: {from: ['awaiting_approval'], to: 'abandoned', action: 'reject', actors: GUARDIAN},
  withdraw_ask: {from: ['awaiting_approval'], to: 'abandoned', action: 'withdraw', actors: ['child', 'payer', 'athlete']},
  expire_ask: {from: ['awaiting_approval'], to: 'abandoned', getDueAt: (booking) => booking.expiresAt},
  request: {from: ['authorizing'], payment: 'hold', getChanges: markRequested},
  withdraw_attempt: {from: ['authorizing'], to: 'abandoned', action: 'withdraw', actors: PAYERS},
  hold_succeeded: {from: ['authorizing'], to: 'pending', getChanges: startTrainerDeadline},
  hold_failed: {from: ['authorizing'], to: 'abandoned', getDueAt: (booking) => (booking.needsApproval ? null : getAuthorizationDeadline(booking))},
  approval_hold_failed: {
    from: ['authorizing'], to: 'awaiting_approval', getDueAt: (booking) => (booking.needsApproval ? getAuthorizationDeadline(booking) : null),
  },
  space_unavailable: {from: ['authorizing'], to: 'abandoned'},
  drop_unsent: {from: UNSENT, to: 'abandoned'},

  // The trainer's answer
  confirm: {from: ['pending'], to: 'capturing', action: 'confirm', actors: TRAINER, payment: 'capture', getChanges: markAnswered},
  decline: {from: ['pending'], to: 'declined', action: 'decline', actors: TRAINER, payment: 'release', getChanges: markAnswered},
  withdraw: {from: ['pending'], to: 'cancelled', action: 'withdraw', actors: FAMILY, payment: 'release'},
  expire: {from: ['pending'], to: 'expired', payment: 'release', getDueAt: (booking) => booking.expiresAt},
  drop_request: {from: ['pending'], to: 'cancelled', payment: 'release'},
  remind_trainer: {from: ['pending'], getDueAt: (booking) => booking.remindAt, getChanges: () => ({remindAt: null})},
  capture_succeeded: {from: ['capturing'], to: 'confirmed', getChanges: scheduleSessionReminder},
  capture_failed: {from: ['capturing'], to: 'cancelled', payment: 'release'},

  // A booking cancelled while its capture is open returns the money once the capture's outcome is known.
  drop_capturing: {from: ['capturing'], to: 'cancelled', getDueAt: (booking) => booking.startAt},
  late_capture_failed: {from: ['cancelled'], payment: 'release'},
  // Also applies when a release finds that an operator has captured the hold.
  late_capture_succeeded: {from: ['cancelled', 'declined', 'expired'], getRefundCents: getRefundableCents},

  // A paid session
  family_cancel: {
    from: ['confirmed'], to: 'cancelled', action: 'cancel', actors: FAMILY, isAllowed: isBeforeStart, getRefundCents: calculateFamilyRefundCents,
  },
  trainer_cancel: {
    from: ['confirmed'], to: 'cancelled', action: 'cancel', actors: TRAINER, getRefundCents: getRefundableCents,
    isAllowed: (booking, now) => now < getEndAt(booking),
  },
  family_left: {from: ['confirmed'], to: 'cancelled', getRefundCents: calculateFamilyRefundCents},
  trainer_left: {from: ['confirmed'], to: 'cancelled', getRefundCents: getRefundableCents},
  waive: {
    from: ['cancelled'], action: 'waive', actors: TRAINER, getRefundCents: getRefundableCents,
    isAllowed: (booking, now) => booking.refundCents > 0 && getRefundableCents(booking) > 0 && now < getPayoutAt(booking),
  },
  complete: {from: ['confirmed'], to: 'completed', getDueAt: getCompletionAt},
  remind_session: {
    from: ['confirmed'], getDueAt: (booking, now) => (isBeforeStart(booking, now) ? booking.remindAt : null), getChanges: scheduleSessionReminder,
  },

  // Moves
  propose_family_move: familyMove.propose,
  accept_family_move: familyMove.accept,
  decline_family_move: familyMove.decline,
  withdraw_family_move: familyMove.withdraw,
  propose_trainer_move: trainerMove.propose,
  accept_trainer_move: trainerMove.accept,
  decline_trainer_move: trainerMove.decline,
  withdraw_trainer_move: trainerMove.withdraw,
  expire_move: {from: MOVABLE, getDueAt: getProposalExpiry, getChanges: () => NO_PROPOSAL},

  // After the session
  report_problem: {
    from: PAID, action: 'report_problem', actors: PAYERS, getChanges: () => ({problemStatus: 'open'}),
    isAllowed: (booking, now) => now >= booking.startAt && now < getPayoutAt(booking) && !booking.problemStatus && getRefundableCents(booking) > 0,
  },
  trainer_refund: {from: PAID, action: 'refund', actors: TRAINER, isAllowed: canTrainerRefund, getRefundCents: getRefundableCents},
  admin_refund: {from: PAID, getRefundCents: getRefundableCents},
  admin_release: {from: PAID, getChanges: () => ({problemStatus: 'released'})},
  // An operator refunded on the processor's own dashboard.
  external_refund: {from: REFUNDABLE},

  // A refund that did not reach the card. That of an abandoned hold can fail in any state.
  refund_failed: {from: ALL_STATES},
  refund_repaid: {from: ALL_STATES},
  refund_repaid_manually: {from: ALL_STATES},

  // The cardholder's dispute with their bank
  dispute_open: {from: REFUNDABLE},
  dispute_won: {from: REFUNDABLE},
  dispute_lost: {from: REFUNDABLE},

  // Earnings
  transfer: {from: PAYABLE, payment: 'transfer', getDueAt: getTransferDueAt, getChanges: () => ({payoutStatus: 'transferring'})},
  await_payout_account: {from: PAYABLE, getChanges: () => ({payoutStatus: 'waiting'})},
  transfer_succeeded: {from: PAYABLE, getChanges: () => ({payoutStatus: 'transferred'})},
  transfer_failed: {from: PAYABLE, getChanges: () => ({payoutStatus: 'waiting'})},
} satisfies Record<string, Transition>;

export type TransitionName = keyof typeof transitionTable;
export const TRANSITIONS: Record<TransitionName, Transition> = transitionTable;
