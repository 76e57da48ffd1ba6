import {addLocalDays, getLocalDate, type LocalDate} from '@repside/contract/time';
import {addDays} from 'date-fns/addDays';
import {range} from 'es-toolkit';
import {requireRecord} from '#server/RequestError';
import {listOpenStarts} from '#server/rules/slots';
import {type ServerContext} from '#server/ServerContext';
import {loadSchedules} from './loadSchedules';

export interface SlotDay {
  date: LocalDate;
  starts: Date[];
}

interface SlotOptions {
  facilityId?: string | null;
  /** The booking being moved, whose own time counts as free. */
  ignoreBookingId?: string;
}

export async function listSlotDays(context: ServerContext, trainer: {id: string}, minutes: number, dayCount: number): Promise<SlotDay[]> {
  const now = context.clock.now();
  const schedule = requireRecord((await loadSchedules(context, [trainer.id], now, addDays(now, dayCount))).get(trainer.id), 'trainer');
  const dates = range(dayCount).map((dayIndex) => addLocalDays(getLocalDate(now, schedule.timeZone), dayIndex));
  return dates.map((date) => ({date, starts: listOpenStarts(schedule, date, minutes, now)}));
}

export async function isSlotOpen(context: ServerContext, trainer: {id: string}, startAt: Date, minutes: number, options: SlotOptions = {}): Promise<boolean> {
  const schedule = requireRecord((await loadSchedules(context, [trainer.id], startAt, startAt, options.ignoreBookingId)).get(trainer.id), 'trainer');
  const starts = listOpenStarts(schedule, getLocalDate(startAt, schedule.timeZone), minutes, context.clock.now());
  return starts.some((start) => start.getTime() === startAt.getTime());
}
