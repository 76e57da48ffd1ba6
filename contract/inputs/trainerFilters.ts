import {z} from 'zod';
import {SESSION_MINUTES} from '../money';
import {MINUTES_PER_DAY} from '../time';
import {GENDERS} from '../trainers';
import {createLineSchema, sportSchema} from './fields';
import {specialtySchema} from './trainers';

export const MAX_PLACE_TEXT_LENGTH = 100;
export const placeTextSchema = createLineSchema(MAX_PLACE_TEXT_LENGTH, 'Enter a ZIP code, city or state');

const PRICE_MESSAGE = 'Enter dollars, such as 40';
const priceSchema = z.coerce.number(PRICE_MESSAGE).int(PRICE_MESSAGE).min(0, PRICE_MESSAGE).max(1_000_000, 'Enter at most $10,000');
const minuteOfDaySchema = z.coerce.number().int().min(0).max(MINUTES_PER_DAY);

/** The filter sheet's values, which are also the search's query parameters. */
export const trainerFiltersSchema = z.object({
  sport: sportSchema.optional(),
  specialty: specialtySchema.optional(),
  gender: z.enum(GENDERS).optional(),
  minPriceCents: priceSchema.optional(),
  maxPriceCents: priceSchema.optional(),
  /** One digit for each weekday, 0 being Sunday: `06` is the weekend. */
  weekdays: z.string().regex(/^[0-6]{1,7}$/, 'Choose days of the week').optional(),
  startMinute: minuteOfDaySchema.optional(),
  endMinute: minuteOfDaySchema.optional(),
})
  .refine(
    ({minPriceCents = 0, maxPriceCents = Infinity}) => minPriceCents <= maxPriceCents,
    {path: ['maxPriceCents'], error: 'Can’t be below the lowest price'},
  )
  .refine(
    ({startMinute = 0, endMinute = MINUTES_PER_DAY}) => endMinute - startMinute >= SESSION_MINUTES[0],
    {path: ['endMinute'], error: 'Leave at least an hour'},
  );
export type TrainerFilters = z.infer<typeof trainerFiltersSchema>;
