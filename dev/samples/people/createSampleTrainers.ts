import {type Faker} from '@faker-js/faker';
import {SPORT_LABELS, SPORTS} from '@repside/contract/sports';
import {range} from 'es-toolkit';
import {createTrainer, type SampleTrainer, type TrainerOptions} from '#dev/factories/createTrainer';
import {type LocalStack} from '#dev/startLocalStack';
import {requireZip} from '#server/services/PlaceService/requireZip';
import {SAMPLE_ZIPS} from './sampleZips';

const TRAINERS_PER_ZIP = 2;

function generateTrainerOptions(stack: LocalStack, faker: Faker, zip: string): TrainerOptions {
  const {city, state} = requireZip(stack.context, zip);
  const gender = faker.helpers.arrayElement(['female', 'male'] as const);
  const sport = faker.helpers.arrayElement([...SPORTS, ...SPORTS.slice(0, 4), 'basketball', 'basketball', 'basketball', 'baseball'] as const);
  const weekdays = faker.helpers.arrayElements([1, 2, 3, 4, 5], 4);
  return {
    name: `${faker.person.firstName(gender)} ${faker.person.lastName()}`,
    age: faker.number.int({min: 23, max: 55}),
    zip,
    profile: {
      gender,
      sports: [sport],
      specialties: ['Beginners', 'Tryout prep'],
      bio: `${SPORT_LABELS[sport]} trainer in ${city} for ${faker.number.int({min: 2, max: 15})} years.`,
      hourlyRateCents: faker.number.int({min: 7, max: 20}) * 500,
      travelRadiusMi: faker.helpers.arrayElement([10, 15, 25, 40]),
    },
    windows: [...weekdays.map((weekday) => ({weekday, startMinute: 15 * 60, endMinute: 20 * 60})), {weekday: 6, startMinute: 540, endMinute: 900}],
    location: {name: `${faker.person.lastName()} Park`, address: `${faker.location.streetAddress()}, ${city}, ${state}`},
  };
}

export async function createSampleTrainers(stack: LocalStack, faker: Faker): Promise<SampleTrainer[]> {
  const options = SAMPLE_ZIPS.flatMap((zip) => range(TRAINERS_PER_ZIP).map(() => generateTrainerOptions(stack, faker, zip)));
  return Promise.all(options.map((trainerOptions) => createTrainer(stack, trainerOptions)));
}
