import {type Problem, PROBLEM_REASON_LABELS} from '@repside/contract/inputs/bookings';
import {and, eq, gt, sql} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import {bookingEvents, bookings} from '#server/db/schema/bookings';
import {RequestError, requireRecord} from '#server/RequestError';
import {getRefundableCents} from '#server/rules/bookingRefunds';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {applyTransition} from './applyTransition';
import {athletes, payers, trainers} from './bookingSummaries';
import {performAction} from './performAction';
import {enqueueAdvance} from './scheduleBooking';

export interface ProblemReport {
  /** The id of the booking event that opened the report. */
  id: number;
  bookingId: string;
  athleteName: string;
  trainerId: string;
  trainerName: string;
  payerName: string;
  startAt: Date;
  timeZone: string;
  paidCents: number;
  description: string;
  reportedAt: Date;
}

type DecidedReport = Pick<ProblemReport, 'trainerId' | 'paidCents'>;

// A literal, so that prepared statements can use the partial index.
const isOpen = sql`${bookings.problemStatus} = 'open'`;

export async function reportProblem(context: ServerContext, viewer: Viewer, bookingId: string, {reason, details}: Problem): Promise<void> {
  const description = compact([PROBLEM_REASON_LABELS[reason], details]).join('. ');
  await performAction(context, viewer, {
    bookingId,
    action: 'report_problem',
    isAlreadyApplied: ({problemStatus}) => problemStatus === 'open',
    prepareInput: () => ({reason: description}),
  });
}

/** The reports that wait for a decision, oldest first. */
export const listOpenProblemReports = ({db}: ServerContext, limit: number, afterId: number = 0): Promise<ProblemReport[]> => db.select({
  id: bookingEvents.id,
  bookingId: bookings.id,
  athleteName: athletes.name,
  trainerId: bookings.trainerId,
  trainerName: trainers.name,
  payerName: payers.name,
  startAt: bookings.startAt,
  timeZone: bookings.timeZone,
  paidCents: sql<number>`${bookings.priceCents} - ${bookings.refundCents}`,
  description: sql<string>`coalesce(${bookingEvents.reason}, '')`,
  reportedAt: bookingEvents.createdAt,
}).from(bookings)
  .innerJoin(bookingEvents, and(eq(bookingEvents.bookingId, bookings.id), eq(bookingEvents.transition, 'report_problem')))
  .innerJoin(athletes, eq(athletes.id, bookings.athleteId))
  .innerJoin(trainers, eq(trainers.id, bookings.trainerId))
  .innerJoin(payers, eq(payers.id, bookings.bookedById))
  .where(and(isOpen, gt(bookingEvents.id, afterId)))
  .orderBy(bookingEvents.id)
  .limit(limit);

export const countOpenProblemReports = async ({db}: ServerContext): Promise<number> => db.$count(bookings, isOpen);

/** `refund` returns the payer's money in full; `release` lets the trainer's earnings go ahead. A job moves the money after the commit. */
export async function decideProblemReport(transaction: ServerContext, bookingId: string, decision: 'refund' | 'release'): Promise<DecidedReport> {
  const [row] = await transaction.db.select().from(bookings).where(eq(bookings.id, bookingId)).for('no key update');
  const booking = requireRecord(row?.problemStatus ? row : undefined, 'report');
  if (booking.problemStatus !== 'open') throw new RequestError('conflict', 'This report has already been settled');
  await applyTransition(transaction, booking, `admin_${decision}`);
  await enqueueAdvance(transaction, bookingId);
  return {trainerId: booking.trainerId, paidCents: getRefundableCents(booking)};
}
