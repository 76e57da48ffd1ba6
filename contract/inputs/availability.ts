import {z} from 'zod';
import {START_STEP_MINUTES} from '../availability';
import {addLocalDays, MINUTES_PER_DAY} from '../time';
import {createLineSchema, localDateSchema} from './fields';

export const MAX_WINDOWS_PER_DAY = 6;
const MAX_GAP_MINUTES = 120;
const MAX_EXCEPTION_DAYS = 366;

const minuteOfDaySchema = z.number('Choose a time').min(0, 'Choose a time').max(MINUTES_PER_DAY, 'Choose a time')
  .multipleOf(START_STEP_MINUTES, 'Choose a time on the hour or half hour');

export const minuteRangeSchema = z.object({startMinute: minuteOfDaySchema, endMinute: minuteOfDaySchema})
  .refine(({startMinute, endMinute}) => startMinute < endMinute, {path: ['endMinute'], error: 'The end must be after the start'});

/** `weekday` 0 is Sunday. Windows may overlap; the server merges them. */
const weeklyWindowSchema = minuteRangeSchema.safeExtend({weekday: z.number().int().min(0).max(6)});
export type WeeklyWindow = z.infer<typeof weeklyWindowSchema>;

const TOO_MANY_WINDOWS_MESSAGE = `Use at most ${MAX_WINDOWS_PER_DAY} time ranges a day`;

export const weeklyWindowsSchema = z.array(weeklyWindowSchema)
  .max(7 * MAX_WINDOWS_PER_DAY, {error: TOO_MANY_WINDOWS_MESSAGE, abort: true})
  .refine(
    (windows) => windows.every(({weekday}) => windows.filter((window) => window.weekday === weekday).length <= MAX_WINDOWS_PER_DAY),
    TOO_MANY_WINDOWS_MESSAGE,
  );

export const weeklyHoursSchema = z.object({
  windows: weeklyWindowsSchema,
  gapMinutes: z.number().int().min(0).max(MAX_GAP_MINUTES, `Use a gap of at most ${MAX_GAP_MINUTES} minutes`),
});
export type WeeklyHoursInput = z.infer<typeof weeklyHoursSchema>;

/** The minute range applies on each date from `startDate` to `endDate`: as time off when `isBlocked`, otherwise as extra hours. */
export const dateExceptionSchema = minuteRangeSchema.safeExtend({isBlocked: z.boolean(), startDate: localDateSchema, endDate: localDateSchema})
  .refine(({startDate, endDate}) => startDate <= endDate, {path: ['endDate'], error: 'The last day can’t be before the first'})
  .refine(({startDate, endDate}) => endDate < addLocalDays(startDate, MAX_EXCEPTION_DAYS), {
    path: ['endDate'],
    error: 'Cover at most a year at a time',
    when: ({issues}) => issues.length === 0,
  });
export type DateExceptionInput = z.infer<typeof dateExceptionSchema>;

export const trainingLocationSchema = z.object({
  name: createLineSchema(80, 'Enter a name'),
  address: createLineSchema(200, 'Enter an address'),
});
export type TrainingLocationInput = z.infer<typeof trainingLocationSchema>;
