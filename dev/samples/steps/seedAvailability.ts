import {addLocalDays, getLocalDate, MINUTES_PER_DAY} from '@repside/contract/time';
import {type SampleTrainer} from '#dev/factories/createTrainer';
import {availabilityExceptions, trainingLocations} from '#server/db/schema/availability';
import {type SampleWorld} from '../SampleWorld';

const DAY_OFF = {isBlocked: true, startMinute: 0, endMinute: MINUTES_PER_DAY};
const AFTERNOON_OFF = {isBlocked: true, startMinute: 15 * 60, endMinute: 17 * 60 + 30};
const EARLY_HOURS = {isBlocked: false, startMinute: 6 * 60, endMinute: 8 * 60};

/** Adds time off, extra hours and second places. Time off starts after the week that the sample bookings cover. */
export async function seedAvailability({stack, faker, trainers}: SampleWorld): Promise<void> {
  const buildException = (trainer: SampleTrainer, hours: typeof DAY_OFF, dayOffset: number, dayCount = 1): typeof availabilityExceptions.$inferInsert => {
    const startDate = addLocalDays(getLocalDate(stack.clock.now(), trainer.timeZone), dayOffset);
    return {...hours, trainerId: trainer.id, startDate, endDate: addLocalDays(startDate, dayCount - 1)};
  };
  const everyThirdTrainer = trainers.filter((trainer, index) => index % 3 === 0);
  await stack.context.db.insert(availabilityExceptions).values(everyThirdTrainer.flatMap((trainer) => [
    buildException(trainer, EARLY_HOURS, faker.number.int({min: 8, max: 10})),
    buildException(trainer, AFTERNOON_OFF, faker.number.int({min: 11, max: 14})),
    buildException(trainer, DAY_OFF, faker.number.int({min: 20, max: 30}), faker.number.int({min: 2, max: 5})),
  ]));
  await stack.context.db.insert(trainingLocations).values(everyThirdTrainer.map(({id, city, state}) => ({
    trainerId: id,
    name: `${faker.helpers.arrayElement(['Southside', 'Westgate', 'Willow Creek'])} Recreation Center`,
    address: `${faker.location.streetAddress()}, ${city}, ${state}`,
  })));
}
