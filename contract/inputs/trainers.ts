import {z} from 'zod';
import {listSpecialties, SPECIALTIES} from '../specialties';
import {GENDERS, LEVELS, MAX_ATHLETE_AGE, MAX_EXPERIENCE_YEARS, MAX_TRAVEL_RADIUS_MI, MIN_ATHLETE_AGE} from '../trainers';
import {createLineSchema, createTextSchema, sportSchema} from './fields';

export const MAX_SPORT_COUNT = 4;
export const MAX_SPECIALTY_COUNT = 8;
const MAX_CREDENTIAL_COUNT = 6;
const MAX_CREDENTIAL_LENGTH = 100;
const RATE_MESSAGE = 'Enter a rate from $10 to $500';

export const removeDuplicates = <Item>(items: Item[]): Item[] => [...new Set(items)];

export const specialtySchema = z.string().max(40).refine((name) => SPECIALTIES.includes(name), 'Choose a specialty from the list');

const athleteAgeSchema = z.int('Choose an age').min(MIN_ATHLETE_AGE).max(MAX_ATHLETE_AGE);

/** Removes list bullets, extra whitespace, blank lines and duplicates. */
export const cleanCredentials = (lines: string[]): string[] =>
  removeDuplicates(lines.map((line) => line.replace(/\s+/g, ' ').trim().replace(/^[-*•] /, '')).filter(Boolean));

// The editor has one field for all credentials, so their errors belong to the array.
const credentialsSchema = z.array(z.string())
  .overwrite(cleanCredentials)
  .max(MAX_CREDENTIAL_COUNT, `List at most ${MAX_CREDENTIAL_COUNT} credentials`)
  .refine((lines) => lines.every((line) => line.length <= MAX_CREDENTIAL_LENGTH), `Use at most ${MAX_CREDENTIAL_LENGTH} characters a line`);

export const trainerProfileInputSchema = z.object({
  avatarImageId: z.uuid().toLowerCase().nullable(),
  headline: createLineSchema(80, 'Write a headline'),
  bio: createTextSchema(1000).min(1, 'Tell families about yourself'),
  sports: z.array(sportSchema).min(1, 'Choose a sport').max(MAX_SPORT_COUNT, `Choose at most ${MAX_SPORT_COUNT} sports`).overwrite(removeDuplicates),
  specialties: z.array(specialtySchema).min(1, 'Choose a specialty').max(MAX_SPECIALTY_COUNT, `Choose at most ${MAX_SPECIALTY_COUNT} specialties`)
    .overwrite(removeDuplicates),
  minAge: athleteAgeSchema,
  maxAge: athleteAgeSchema,
  levels: z.array(z.enum(LEVELS)).max(LEVELS.length).overwrite((levels) => LEVELS.filter((level) => levels.includes(level))),
  experienceYears: z.int('Choose your years of experience').min(0).max(MAX_EXPERIENCE_YEARS),
  credentials: credentialsSchema,
  gender: z.enum(GENDERS, 'Choose one'),
  hourlyRateCents: z.int(RATE_MESSAGE).min(1000, RATE_MESSAGE).max(50_000, RATE_MESSAGE),
  travelRadiusMi: z.int('Choose a distance').min(1).max(MAX_TRAVEL_RADIUS_MI, `Choose at most ${MAX_TRAVEL_RADIUS_MI} miles`),
})
  .refine(({minAge, maxAge}) => minAge <= maxAge, {path: ['maxAge'], error: 'Can’t be below the youngest age'})
  .refine(
    ({sports, specialties}) => specialties.every((name) => listSpecialties(sports).includes(name)),
    {path: ['specialties'], error: 'Choose specialties of your own sports'},
  );
export type TrainerProfileInput = z.infer<typeof trainerProfileInputSchema>;
