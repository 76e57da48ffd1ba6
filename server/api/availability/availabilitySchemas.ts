import {z} from 'zod';
import {instantSchema} from '#server/api/commonSchemas';

export const slotDaysSchema = z.array(z.object({date: z.string(), starts: z.array(instantSchema)}).meta({id: 'SlotDay'}));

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
