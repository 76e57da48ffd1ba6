import {addLocalDays, getLocalDate, type LocalDate} from '@repside/contract/time';
import {and, eq} from 'drizzle-orm';
import {range} from 'es-toolkit';
import {availabilityExceptions, availabilityWindows} from '#server/db/schema/availability';
import {bookings} from '#server/db/schema/bookings';
import {listOpenStarts, type Schedule} from '#server/rules/slots';
import {type ServerContext} from '#server/ServerContext';
import {type Trainer} from '#server/services/TrainerService/listedTrainers';

export interface SlotDay {
  date: LocalDate;
  starts: Date[];
}

async function loadSchedule({db}: ServerContext, trainer: Trainer): Promise<Schedule> {
  const windows = await db.select().from(availabilityWindows).where(eq(availabilityWindows.trainerId, trainer.id));
  const exceptions = await db.select().from(availabilityExceptions).where(eq(availabilityExceptions.trainerId, trainer.id));
  const liveBookings = await db.select().from(bookings).where(and(eq(bookings.trainerId, trainer.id), bookings.isLive));
  const busyIntervals = liveBookings.map(({startAt, endAt}) => ({start: startAt.getTime(), end: endAt.getTime()}));
  return {...trainer, windows, exceptions, busyIntervals};
}

export async function listSlotDays(context: ServerContext, trainer: Trainer, minutes: number, dayCount: number): Promise<SlotDay[]> {
  const now = context.clock.now();
  const schedule = await loadSchedule(context, trainer);
  const dates = range(dayCount).map((dayIndex) => addLocalDays(getLocalDate(now, trainer.timeZone), dayIndex));
  return dates.map((date) => ({date, starts: listOpenStarts(schedule, date, minutes, now)}));
}

export async function isSlotOpen(context: ServerContext, trainer: Trainer, startAt: Date, minutes: number): Promise<boolean> {
  const starts = listOpenStarts(await loadSchedule(context, trainer), getLocalDate(startAt, trainer.timeZone), minutes, context.clock.now());
  return starts.some((start) => start.getTime() === startAt.getTime());
}
