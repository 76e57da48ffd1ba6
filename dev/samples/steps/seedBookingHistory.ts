import {addLocalDays, getLocalDate, getWeekday, resolveInstant} from '@repside/contract/time';
import {range} from 'es-toolkit';
import {type BookingOptions, insertPaidBooking} from '#dev/factories/insertBooking';
import {type SampleWorld} from '#dev/samples/SampleWorld';

/** Gives each trainer sessions in the first hour of some working days, from up to 90 days ago to a week ahead. */
export async function seedBookingHistory({stack, faker, accounts, trainers, athletes}: SampleWorld): Promise<void> {
  for (const trainer of trainers) {
    const clients = faker.helpers.arrayElements(athletes.filter(({zip}) => zip.slice(0, 2) === trainer.zip.slice(0, 2)), 12);
    const historyDayCount = trainer.id === accounts.trainer.id ? 90 : faker.helpers.arrayElement([0, 20, 30, 45, 60, 90]);
    const today = getLocalDate(stack.clock.now(), trainer.timeZone);
    const sessions = range(-historyDayCount, 7).flatMap((dayOffset): BookingOptions[] => {
      const date = addLocalDays(today, dayOffset);
      const window = trainer.windows.find(({weekday}) => weekday === getWeekday(date));
      if (!window || faker.datatype.boolean(0.45)) return [];
      return [{trainer, athlete: faker.helpers.arrayElement(clients), startAt: resolveInstant(date, window.startMinute, trainer.timeZone)}];
    });
    await Promise.all(sessions.map((session) => insertPaidBooking(stack, session)));
  }
}
