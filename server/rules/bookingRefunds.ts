import {calculateFeeCents, calculateFullRefundDeadline, LATE_REFUND_PERCENT, scaleCents} from '@repside/contract/money';
import {clamp} from 'date-fns/clamp';
import {max as getLatest} from 'date-fns/max';
import {findProposingSide, type ProposalFacts} from './bookingDeadlines';
import {type BookingFacts} from './bookingFacts';

type PaidAmounts = Pick<BookingFacts, 'priceCents' | 'refundCents'>;
type RefundFacts = PaidAmounts & ProposalFacts & Pick<BookingFacts, 'fullRefundUntil'>;

export const getFullRefundDeadline = (booking: RefundFacts): Date => booking.fullRefundUntil ?? calculateFullRefundDeadline(booking.startAt);

export const getRefundableCents = ({priceCents, refundCents}: PaidAmounts): number => priceCents - refundCents;

/** The refund when the family cancels a confirmed booking at `now`. An open proposal from the trainer always makes it a full one. */
export function calculateFamilyRefundCents(booking: RefundFacts, now: Date): number {
  if (now < getFullRefundDeadline(booking) || findProposingSide(booking, now) === 'trainer') return getRefundableCents(booking);
  return Math.max(scaleCents(booking.priceCents, LATE_REFUND_PERCENT, 100) - booking.refundCents, 0);
}

/** The full-refund deadline once the open proposal has moved `booking` to `newStartAt`. */
export function calculateMovedRefundDeadline(booking: BookingFacts, newStartAt: Date): Date {
  const currentDeadline = getFullRefundDeadline(booking);
  const usualDeadline = calculateFullRefundDeadline(newStartAt);
  // The trainer's move never brings the deadline forward, except to the new start itself.
  if (booking.proposedBy === 'trainer') return clamp(currentDeadline, {start: usualDeadline, end: newStartAt});
  // Until the trainer confirms, the family can withdraw at no cost, even after the deadline.
  const lostAt = getLatest([currentDeadline, booking.answeredAt ?? currentDeadline]);
  const wasLostWhenProposed = booking.status === 'confirmed' && booking.proposedAt !== null && booking.proposedAt >= lostAt;
  return wasLostWhenProposed ? currentDeadline : usualDeadline;
}

/** The changes to `booking` when a further `amountCents` is refunded. A full refund settles an open problem report. */
export function calculateRefundChanges(booking: BookingFacts, amountCents: number): Partial<BookingFacts> {
  const refundCents = booking.refundCents + amountCents;
  const settlesProblem = booking.problemStatus === 'open' && refundCents === booking.priceCents;
  return {refundCents, feeCents: calculateFeeCents(booking.priceCents - refundCents), problemStatus: settlesProblem ? 'refunded' : booking.problemStatus};
}
