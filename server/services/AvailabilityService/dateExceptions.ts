import {type DateExceptionInput} from '@repside/contract/inputs/availability';
import {getLocalDate} from '@repside/contract/time';
import {and, eq, getTableColumns, gte, type SQL, sql} from 'drizzle-orm';
import {getOnlyRow} from '#server/db/queries';
import {availabilityExceptions} from '#server/db/schema/availability';
import {createFieldError, RequestError, requireRecord} from '#server/RequestError';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {lockAvailability} from './lockAvailability';

type DateException = typeof availabilityExceptions.$inferSelect;

const MAX_UPCOMING_EXCEPTIONS = 100;

const buildUpcomingCondition = ({clock}: ServerContext, trainer: Viewer): SQL | undefined =>
  and(eq(availabilityExceptions.trainerId, trainer.id), gte(availabilityExceptions.endDate, getLocalDate(clock.now(), trainer.timeZone)));

const buildOwnExceptionCondition = (trainer: Viewer, id: string): SQL | undefined =>
  and(eq(availabilityExceptions.trainerId, trainer.id), eq(availabilityExceptions.id, id));

function assertNotPast({clock}: ServerContext, trainer: Viewer, {endDate}: DateExceptionInput): void {
  if (endDate < getLocalDate(clock.now(), trainer.timeZone)) throw createFieldError('endDate', 'Choose today or a later day');
}

/** Exceptions that have not ended, soonest first. `bookingCount` is the number of upcoming sessions and requests that fall in the exception. */
export function listDateExceptions(context: ServerContext, trainer: Viewer): Promise<(DateException & {bookingCount: number})[]> {
  const bookingCount = sql<number>`(
    select count(*)::integer
    from bookings, timezone(${trainer.timeZone}, bookings.start_at) local_start, date_part('epoch', local_start::time) start_second
    where bookings.trainer_id = availability_exceptions.trainer_id and bookings.is_live and bookings.end_at > ${context.clock.now()}
      and bookings.status in ('pending', 'confirmed')
      and local_start::date between start_date and end_date
      and start_second / 60 < end_minute and start_minute < start_second / 60 + bookings.minutes
  )`;
  return context.db.select({...getTableColumns(availabilityExceptions), bookingCount}).from(availabilityExceptions)
    .where(buildUpcomingCondition(context, trainer))
    .orderBy(availabilityExceptions.startDate, availabilityExceptions.startMinute, availabilityExceptions.id);
}

export function addDateException(context: ServerContext, trainer: Viewer, input: DateExceptionInput): Promise<DateException> {
  assertNotPast(context, trainer, input);
  return runTransaction(context, async (transaction) => {
    await lockAvailability(transaction, trainer.id);
    if (await transaction.db.$count(availabilityExceptions, buildUpcomingCondition(transaction, trainer)) >= MAX_UPCOMING_EXCEPTIONS) {
      throw new RequestError('conflict', `You can have up to ${MAX_UPCOMING_EXCEPTIONS} upcoming date changes. Remove one first.`);
    }
    return getOnlyRow(await transaction.db.insert(availabilityExceptions).values({...input, trainerId: trainer.id}).returning());
  });
}

export async function updateDateException(context: ServerContext, trainer: Viewer, id: string, input: DateExceptionInput): Promise<DateException> {
  assertNotPast(context, trainer, input);
  const [exception] = await context.db.update(availabilityExceptions).set(input).where(buildOwnExceptionCondition(trainer, id)).returning();
  return requireRecord(exception, 'date change');
}

export async function removeDateException({db}: ServerContext, trainer: Viewer, id: string): Promise<void> {
  const [exception] = await db.delete(availabilityExceptions).where(buildOwnExceptionCondition(trainer, id)).returning();
  requireRecord(exception, 'date change');
}
