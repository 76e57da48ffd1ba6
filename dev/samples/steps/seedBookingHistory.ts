import {addLocalDays, getLocalDate, getWeekday, resolveInstant} from '@repside/contract/time';
import {chunk, range, uniqBy} from 'es-toolkit';
import {type SampleTrainer} from '#dev/factories/createTrainer';
import {type BookingOptions, insertPaidBookings} from '#dev/factories/insertBooking';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {guardianships} from '#server/db/schema/accounts';

// The past sessions of the first trainers: the sample account, an established trainer, a newcomer and another established trainer.
const FIXED_SESSION_COUNTS = [170, 52, 0, 48];
const BATCH_SIZE = 500;
const MAX_HISTORY_DAYS = 400;
const UPCOMING_DAY_COUNT = 7;
// Within this many days of today, the sample trainer has several sessions a day.
const BUSY_DAY_COUNT = 14;
const SESSION_SPACING_MINUTES = 150;
// One in this many of the sample trainer's past sessions is with a sample account's athlete.
const SAMPLE_CLIENT_INTERVAL = 7;

/** Latest first, from a week ahead back to `pastSessionCount` sessions ago. */
function listSessionStarts({stack, faker, accounts}: SampleWorld, trainer: SampleTrainer, pastSessionCount: number): Date[] {
  const now = stack.clock.now();
  const today = getLocalDate(now, trainer.timeZone);
  const starts: Date[] = [];
  for (const dayOffset of range(UPCOMING_DAY_COUNT, -MAX_HISTORY_DAYS, -1)) {
    if (starts.filter((start) => start < now).length >= pastSessionCount) break;
    const date = addLocalDays(today, dayOffset);
    const startMinutes = trainer.windows.filter(({weekday}) => weekday === getWeekday(date))
      .flatMap((window) => range(window.startMinute, window.endMinute - 59, SESSION_SPACING_MINUTES));
    const isBusyDay = trainer.id === accounts.trainer.id && dayOffset > -BUSY_DAY_COUNT;
    const sessionCount = faker.helpers.arrayElement(isBusyDay ? [2, 2, 3] : [0, 1, 1]);
    const chosenMinutes = faker.helpers.shuffle(startMinutes).slice(0, sessionCount).sort((left, right) => right - left);
    starts.push(...chosenMinutes.map((minute) => resolveInstant(date, minute, trainer.timeZone)));
  }
  return starts;
}

/** Gives each trainer past and upcoming sessions with repeat clients, paid by a guardian where there is one. */
export async function seedBookingHistory(world: SampleWorld): Promise<void> {
  const {stack, faker, accounts, athletes, children} = world;
  const guardianIds = new Map((await stack.context.db.select().from(guardianships)).map(({childId, guardianId}) => [childId, guardianId]));
  for (const child of children) guardianIds.set(child.id, accounts.parent.id);
  const sampleClients = [accounts.athlete, ...children];

  const sessions = world.trainers.flatMap((trainer, trainerIndex) => {
    const pastSessionCount = FIXED_SESSION_COUNTS[trainerIndex] ?? faker.helpers.arrayElement([0, 8, 12, 16, 20, 26, 36]);
    const nearbyAthletes = athletes.filter(({zip}) => zip.slice(0, 2) === trainer.zip.slice(0, 2));
    const clients = faker.helpers.arrayElements(nearbyAthletes, Math.max(8, Math.ceil(pastSessionCount / 6)));
    const usualReplyMinutes = faker.helpers.arrayElement([20, 45, 100, 200, 400]);
    return listSessionStarts(world, trainer, pastSessionCount).map((startAt, index): BookingOptions => {
      const hasSampleClient = trainerIndex === 0 && startAt < stack.clock.now() && index % SAMPLE_CLIENT_INTERVAL === 0;
      const athlete = (hasSampleClient && sampleClients[index % sampleClients.length]) || faker.helpers.arrayElement(clients);
      return {
        trainer,
        athlete,
        payer: {id: guardianIds.get(athlete.id) ?? athlete.id},
        startAt,
        replyMinutes: faker.number.int({min: usualReplyMinutes / 2, max: usualReplyMinutes * 1.5}),
        columns: {sport: faker.helpers.arrayElement(trainer.sports)},
      };
    });
  });
  const oneSessionPerAthleteDay = uniqBy(sessions, ({athlete, trainer, startAt}) => `${athlete.id} ${getLocalDate(startAt, trainer.timeZone)}`);
  for (const batch of chunk(oneSessionPerAthleteDay, BATCH_SIZE)) await insertPaidBookings(stack, batch);
}
