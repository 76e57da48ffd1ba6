import {memoize} from 'es-toolkit';
import {z} from 'zod';
import {instantSchema} from '#server/api/commonSchemas';

// Sessions start and end on the half hour, so the cache grows by only 48 entries a day.
const formatSessionInstant = memoize((epochMs: number) => new Date(epochMs).toISOString());

/** The start or end of a session in a reply, which can hold over a thousand. Unlike `instantSchema`, it caches the text and does not check its format. */
export const sessionInstantSchema = z.codec(z.string().meta({format: 'date-time'}), z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => formatSessionInstant(date.getTime()),
});

export const slotDaysSchema = z.array(z.object({date: z.string(), starts: z.array(sessionInstantSchema)}).meta({id: 'SlotDay'}));

export const locationSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  facilityId: z.string().nullable(),
}).meta({id: 'SessionLocation'});

export const exceptionSchema = z.object({
  id: z.string(),
  isBlocked: z.boolean(),
  startDate: z.string(),
  endDate: z.string(),
  startMinute: z.number(),
  endMinute: z.number(),
});

export const availabilitySchema = z.object({
  timeZone: z.string(),
  gapMinutes: z.number(),
  verifiedUntil: instantSchema.nullable(),
  windows: z.array(z.object({weekday: z.number(), startMinute: z.number(), endMinute: z.number()})),
  exceptions: z.array(exceptionSchema.extend({bookingCount: z.number()}).meta({id: 'DateException'})),
  locations: z.array(locationSchema),
}).meta({id: 'Availability'});
