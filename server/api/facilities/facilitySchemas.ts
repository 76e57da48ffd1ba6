import {LINK_STATUSES, ROSTER_STATUSES} from '@repside/contract/facilities';
import {sportSchema} from '@repside/contract/inputs/fields';
import {z} from 'zod';
import {instantSchema} from '#server/api/commonSchemas';
import {trainerSummarySchema} from '#server/api/trainers/trainerSchemas';

export const OWNERS = ['facility'] as const;

const minuteRangeShape = {startMinute: z.number(), endMinute: z.number()};

export const facilitySummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable(),
  address: z.string(),
  sports: z.array(sportSchema),
  timeZone: z.string(),
}).meta({id: 'FacilitySummary'});

export const spaceSchema = z.object({id: z.string(), name: z.string(), sports: z.array(sportSchema)}).meta({id: 'FacilitySpace'});

const facilityProfileShape = {
  ...facilitySummarySchema.shape,
  description: z.string(),
  windows: z.array(z.object({weekday: z.number(), ...minuteRangeShape}).meta({id: 'OpeningWindow'})),
  spaces: z.array(spaceSchema),
};

const blockShape = {id: z.string(), spaceId: z.string().nullable(), reason: z.string()};

export const facilitySettingsSchema = z.object({
  ...facilityProfileShape,
  street: z.string(),
  zip: z.string(),
  logoImageId: z.string().nullable(),
  blocks: z.array(z.object({...blockShape, startAt: instantSchema, endAt: instantSchema}).meta({id: 'FacilityBlock'})),
}).meta({id: 'FacilitySettings'});

export const trainerLinkSchema = z.object({
  id: z.string(),
  status: z.enum(LINK_STATUSES),
  facility: facilitySummarySchema,
  spaceCount: z.number(),
}).meta({id: 'TrainerFacilityLink'});

/** What any member may see: no owner, no blocked spaces, and no reason for a closure. */
export const facilityPageSchema = z.object({
  ...facilityProfileShape,
  closures: z.array(z.object({id: z.string(), startAt: instantSchema, endAt: instantSchema})),
  trainers: z.array(trainerSummarySchema),
  link: trainerLinkSchema.nullable(),
}).meta({id: 'FacilityPage'});

export const rosterBookingSchema = z.object({
  id: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
  status: z.enum(ROSTER_STATUSES),
  spaceId: z.string(),
  spaceName: z.string(),
  trainerId: z.string(),
  trainerName: z.string(),
  athleteName: z.string(),
}).meta({id: 'RosterBooking'});

export const rosterDaySchema = z.object({
  date: z.string(),
  openRanges: z.array(z.object(minuteRangeShape)),
  spaces: z.array(z.object({id: z.string(), name: z.string()})),
  blocks: z.array(z.object({...blockShape, ...minuteRangeShape})),
  bookings: z.array(rosterBookingSchema),
}).meta({id: 'RosterDay'});
