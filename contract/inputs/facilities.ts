import {z} from 'zod';
import {ROSTER_STATUSES} from '../facilities';
import {SPORTS} from '../sports';
import {DAY_MS, type LocalDate} from '../time';
import {minuteRangeSchema, weeklyWindowsSchema} from './availability';
import {createLineSchema, createTextSchema, emailSchema, localDateSchema, sportSchema, usernameSchema, zipSchema} from './fields';

const MAX_RANGE_DAYS = 366;
export const BLOCK_WEEK_COUNTS = [1, 4, 8, 12] as const;

interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

const countDays = ({startDate, endDate}: DateRange): number => (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;

function checkDateRange(dateRange: DateRange, context: z.RefinementCtx): void {
  if (countDays(dateRange) < 1) context.addIssue({code: 'custom', path: ['endDate'], message: 'The last day can’t be before the first'});
  if (countDays(dateRange) > MAX_RANGE_DAYS) context.addIssue({code: 'custom', path: ['endDate'], message: 'Choose at most one year'});
}

const sportsSchema = z.array(sportSchema).min(1, 'Choose at least one sport').max(SPORTS.length)
  .overwrite((sports) => SPORTS.filter((sport) => sports.includes(sport)));

export const facilityInputSchema = z.object({
  name: createLineSchema(80, 'Enter the facility’s name'),
  logoImageId: z.uuid().nullable(),
  street: createLineSchema(120, 'Enter the street address'),
  zip: zipSchema,
  sports: sportsSchema,
  description: createTextSchema(500),
});
export type FacilityInput = z.infer<typeof facilityInputSchema>;

export const openingHoursInputSchema = z.object({windows: weeklyWindowsSchema});

export const spaceInputSchema = z.object({name: createLineSchema(30, 'Enter a name, such as Court 1'), sports: sportsSchema});
export type SpaceInput = z.infer<typeof spaceInputSchema>;

/** One continuous stretch from `startMinute` on `startDate` to `endMinute` on `endDate`, repeated weekly `weekCount` times. */
export const blockInputSchema = minuteRangeSchema.safeExtend({
  /** Null closes the whole facility. */
  spaceId: z.uuid().toLowerCase().nullable(),
  startDate: localDateSchema,
  endDate: localDateSchema,
  weekCount: z.literal(BLOCK_WEEK_COUNTS),
  reason: createLineSchema(60),
  /** The block is saved only if it clashes with at most this many sessions. */
  acceptedClashCount: z.number().int().min(0).max(1_000_000),
}).superRefine((block, context) => {
  checkDateRange(block, context);
  if (block.weekCount > 1 && countDays(block) > 7) context.addIssue({code: 'custom', path: ['weekCount'], message: 'Only a week or less can repeat'});
});
export type BlockInput = z.infer<typeof blockInputSchema>;

const HANDLE_MESSAGE = 'Enter a @username or an e-mail address';

/** The parsed `handle` contains `@` only if it is an e-mail address. */
export const trainerInvitationSchema = z.object({
  handle: z.string().trim().toLowerCase().max(254, HANDLE_MESSAGE).overwrite((text) => text.replace(/^@/, ''))
    .refine((handle) => (handle.includes('@') ? emailSchema : usernameSchema).safeParse(handle).success, HANDLE_MESSAGE),
});

export const rosterFilterSchema = z.object({
  startDate: localDateSchema,
  endDate: localDateSchema,
  trainerId: z.uuid().optional(),
  status: z.enum(ROSTER_STATUSES).optional(),
}).superRefine(checkDateRange);
export type RosterFilter = z.infer<typeof rosterFilterSchema>;
