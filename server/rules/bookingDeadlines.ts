import {MIN_LEAD_HOURS} from '@repside/contract/availability';
import {FULL_REFUND_HOURS, PAYOUT_DELAY_HOURS} from '@repside/contract/money';
import {HOUR_MS, MINUTE_MS} from '@repside/contract/time';
import {max as getLatest} from 'date-fns/max';
import {min as getEarliest} from 'date-fns/min';
import {type ActionFacts, type BookingFacts, type BookingSide} from './bookingFacts';

type SessionTime = Pick<ActionFacts, 'startAt' | 'minutes'>;
export type ProposalFacts = Pick<ActionFacts, 'startAt' | 'proposedStartAt' | 'proposedBy'>;

export const AUTHORIZATION_TIMEOUT_MS = 15 * MINUTE_MS;

// The first reminder leaves two hours in which to cancel with a full refund.
const SESSION_REMINDER_HOURS = [FULL_REFUND_HOURS + 2, 2];
// The first retry comes after the processor client's own timeout and retry have run out.
const MIN_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

const addHours = (instant: Date, hours: number): Date => new Date(instant.getTime() + hours * HOUR_MS);

export const getEndAt = ({startAt, minutes}: SessionTime): Date => new Date(startAt.getTime() + minutes * MINUTE_MS);

export const getCompletionAt = (booking: SessionTime): Date => addHours(getEndAt(booking), 1);

export const getPayoutAt = (booking: SessionTime): Date => addHours(getEndAt(booking), PAYOUT_DELAY_HOURS);

export const getTrainerRefundDeadline = (booking: SessionTime): Date => addHours(getEndAt(booking), 90 * 24);

export const getRequestedAt = (booking: BookingFacts): Date => booking.requestedAt ?? booking.createdAt;

export const getAuthorizationDeadline = (booking: BookingFacts): Date => new Date(getRequestedAt(booking).getTime() + AUTHORIZATION_TIMEOUT_MS);

export const calculateExpiry = (requestedAt: Date, startAt: Date): Date => getEarliest([addHours(requestedAt, 24), addHours(startAt, -2)]);

/** Ends early enough to leave the trainer half an hour to answer. */
export const calculateApprovalExpiry = (askedAt: Date, startAt: Date): Date => getEarliest([addHours(askedAt, 24), addHours(startAt, -2.5)]);

/** A proposal lapses when the session starts, or when the proposed time becomes too near to book. */
export const getProposalExpiry = ({startAt, proposedStartAt}: ProposalFacts): Date | null =>
  proposedStartAt && getEarliest([startAt, addHours(proposedStartAt, -MIN_LEAD_HOURS)]);

/** The side whose proposal is open at `now`. */
export function findProposingSide(booking: ProposalFacts, now: Date): BookingSide | null {
  const expiry = getProposalExpiry(booking);
  return expiry && now < expiry ? booking.proposedBy : null;
}

/** Three hours before `expiresAt`, or halfway there when less than six hours remain. */
export const calculateRequestReminder = (expiresAt: Date, now: Date): Date =>
  getLatest([addHours(expiresAt, -3), new Date((now.getTime() + expiresAt.getTime()) / 2)]);

export const calculateSessionReminder = (startAt: Date, now: Date): Date | null =>
  SESSION_REMINDER_HOURS.map((hours) => addHours(startAt, -hours)).find((remindAt) => remindAt > now) ?? null;

/** When to retry a payment operation that has been attempted `attemptCount` times. */
export const calculateRetryAt = (attemptCount: number, now: Date): Date =>
  new Date(now.getTime() + Math.min(MIN_RETRY_DELAY_MS * 2 ** Math.max(attemptCount - 1, 0), MAX_RETRY_DELAY_MS));
