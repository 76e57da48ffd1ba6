import {readFileSync} from 'node:fs';
import {type Faker} from '@faker-js/faker';
import {trainerProfileInputSchema} from '@repside/contract/inputs/trainers';
import {type Level, LEVELS} from '@repside/contract/trainers';
import Papa from 'papaparse';
import {createTrainer, type SampleTrainer, type TrainerOptions} from '#dev/factories/createTrainer';
import {SAMPLE_ACCOUNTS} from '#dev/samples/sampleAccounts';
import {type LocalStack} from '#dev/startLocalStack';
import {requireZip} from '#server/services/PlaceService/requireZip';

type TextColumn = 'name' | 'gender' | 'zip' | 'sports' | 'specialties' | 'headline' | 'bio' | 'credentials';
type TrainerRecord = Record<TextColumn, string> & Record<'rate' | 'radiusMi' | 'years' | 'minAge' | 'maxAge', number>;

const TYPICAL_LEVEL_AGES: Record<Level, number> = {beginner: 8, recreational: 10, travel: 14, varsity: 17, prospect: 19};
const VENUE_PREFIXES = ['Cedar Hollow', 'Brookside', 'Northgate', 'Pecan Grove', 'Lakeview', 'Old Mill', 'Fairmont', 'Heritage Oaks', 'Millbrook'];
const VENUE_KINDS: Record<string, string> = {
  basketball: 'Gym', volleyball: 'Gym', swimming: 'Aquatic Center', tennis: 'Tennis Center', golf: 'Golf Range', hockey: 'Ice Rink', track: 'Track',
  baseball: 'Ballpark', softball: 'Ballpark', soccer: 'Fields', football: 'Fields', lacrosse: 'Fields',
};

/** All of these people are fictional. */
function readTrainerRecords(): TrainerRecord[] {
  const csv = readFileSync(new URL('trainers.csv', import.meta.url), 'utf8');
  return Papa.parse<TrainerRecord>(csv, {delimiter: '|', header: true, skipEmptyLines: true, dynamicTyping: (column) => column !== 'zip'}).data;
}

/** Parsed with the editor's schema, so that every sample is a profile that a trainer could save. */
function parseProfile(record: TrainerRecord): TrainerOptions['profile'] {
  const {avatarImageId, ...profile} = trainerProfileInputSchema.parse({
    ...record,
    avatarImageId: null,
    sports: record.sports.split(';'),
    specialties: record.specialties.split(';'),
    credentials: record.credentials.split(';'),
    levels: LEVELS.filter((level) => record.minAge <= TYPICAL_LEVEL_AGES[level] && TYPICAL_LEVEL_AGES[level] <= record.maxAge),
    experienceYears: record.years,
    hourlyRateCents: record.rate * 100,
    travelRadiusMi: record.radiusMi,
  });
  return profile;
}

function generateWindows(faker: Faker): TrainerOptions['windows'] {
  const afternoonStart = faker.helpers.arrayElement([14, 15, 15.5, 16]) * 60;
  const morningStart = faker.helpers.arrayElement([8, 9, 10]) * 60;
  return [
    ...faker.helpers.arrayElements([1, 2, 3, 4, 5], 4).map((weekday) => ({weekday, startMinute: afternoonStart, endMinute: 20 * 60})),
    ...faker.helpers.arrayElement([[6], [6], [0], [0, 6]]).map((weekday) => ({weekday, startMinute: morningStart, endMinute: 15 * 60})),
  ];
}

function buildTrainerOptions(stack: LocalStack, faker: Faker, record: TrainerRecord): TrainerOptions {
  const profile = parseProfile(record);
  const {city, state} = requireZip(stack.context, record.zip);
  const location = {
    name: `${faker.helpers.arrayElement(VENUE_PREFIXES)} ${VENUE_KINDS[profile?.sports?.[0] ?? ''] ?? 'Training Center'}`,
    address: `${faker.number.int({min: 100, max: 4900})} ${faker.person.lastName()} ${faker.helpers.arrayElement(['St', 'Ave', 'Rd'])}, ${city}, ${state}`,
  };
  if (record.name === SAMPLE_ACCOUNTS.trainer.name) return {...SAMPLE_ACCOUNTS.trainer, profile, location: {...location, name: 'Riverside Park'}};
  return {name: record.name, zip: record.zip, age: 23 + record.years, profile, location, windows: generateWindows(faker)};
}

/** The first is the trainer of `SAMPLE_ACCOUNTS`. */
export function createSampleTrainers(stack: LocalStack, faker: Faker): Promise<SampleTrainer[]> {
  return Promise.all(readTrainerRecords().map((record) => createTrainer(stack, buildTrainerOptions(stack, faker, record))));
}
