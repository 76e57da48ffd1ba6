import {addLocalDays, getLocalDate, getWeekday, resolveInstant} from '@repside/contract/time';
import {range} from 'es-toolkit';
import {type SampleTrainer} from '#dev/factories/createTrainer';
import {type BookingOptions, insertPaidBookings} from '#dev/factories/insertBooking';
import {type SampleWorld} from '#dev/samples/SampleWorld';

// The past sessions of the first trainers: the sample account, two established trainers and a newcomer.
const FIXED_SESSION_COUNTS = [160, 48, 0, 42];
const MAX_HISTORY_DAYS = 400;
const UPCOMING_DAY_COUNT = 7;

function listSessions({stack, faker, athletes}: SampleWorld, trainer: SampleTrainer, pastSessionCount: number): BookingOptions[] {
  const nearbyAthletes = athletes.filter(({zip}) => zip.slice(0, 2) === trainer.zip.slice(0, 2));
  const clients = faker.helpers.arrayElements(nearbyAthletes, Math.max(8, Math.ceil(pastSessionCount / 6)));
  if (pastSessionCount === 0 || clients.length === 0) return [];
  const today = getLocalDate(stack.clock.now(), trainer.timeZone);
  const usualReplyMinutes = faker.helpers.arrayElement([20, 45, 100, 200, 400]);
  const sessions: BookingOptions[] = [];
  let remainingCount = pastSessionCount;
  for (const dayOffset of range(UPCOMING_DAY_COUNT, -MAX_HISTORY_DAYS, -1)) {
    const date = addLocalDays(today, dayOffset);
    const window = trainer.windows.find(({weekday}) => weekday === getWeekday(date));
    if (!window || faker.datatype.boolean(0.35)) continue;
    sessions.push({
      trainer,
      athlete: faker.helpers.arrayElement(clients),
      startAt: resolveInstant(date, window.startMinute, trainer.timeZone),
      replyMinutes: faker.number.int({min: usualReplyMinutes / 2, max: usualReplyMinutes * 1.5}),
      columns: {sport: faker.helpers.arrayElement(trainer.sports)},
    });
    if (dayOffset < 0) remainingCount -= 1;
    if (remainingCount === 0) break;
  }
  return sessions;
}

/** Gives each trainer sessions with repeat clients in the first hour of most working days, up to a week ahead. */
export async function seedBookingHistory(world: SampleWorld): Promise<void> {
  for (const [index, trainer] of world.trainers.entries()) {
    const pastSessionCount = FIXED_SESSION_COUNTS[index] ?? world.faker.helpers.arrayElement([0, 8, 12, 16, 20, 26, 36]);
    await insertPaidBookings(world.stack, listSessions(world, trainer, pastSessionCount));
  }
}
