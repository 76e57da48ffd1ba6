import {LINK_STATUSES} from '@repside/contract/facilities';
import {sportSchema} from '@repside/contract/inputs/fields';
import {z} from 'zod';
import {facilitySummarySchema, rosterBookingSchema, rosterDaySchema} from './facilitySchemas';

const ratioSchema = z.number().nullable();

const totalsSchema = z.object({
  bookingCount: z.number(),
  cancelledCount: z.number(),
  bookedMinutes: z.number(),
  revenueCents: z.number(),
}).meta({id: 'SessionTotals'});

const figuresSchema = z.object({...totalsSchema.shape, openMinutes: z.number(), utilisation: ratioSchema, cancellationRate: ratioSchema})
  .meta({id: 'FacilityFigures'});

const daysSchema = z.array(z.object({date: z.string(), bookingCount: z.number(), revenueCents: z.number()}).meta({id: 'MetricDay'}));

const facilityTrendSchema = z.object({current: figuresSchema, previous: figuresSchema, days: daysSchema}).meta({id: 'FacilityTrend'});

export const facilityOverviewSchema = z.object({
  facility: facilitySummarySchema,
  setup: z.object({
    hasHours: z.boolean(),
    spaceCount: z.number(),
    trainerCount: z.number(),
    invitationCount: z.number(),
    requestCount: z.number(),
    hasBookings: z.boolean(),
  }),
  nextSession: rosterBookingSchema.nullable(),
  trend: facilityTrendSchema,
  today: rosterDaySchema,
  future: totalsSchema,
}).meta({id: 'FacilityOverview'});

export const facilityMetricsSchema = z.object({
  trend: facilityTrendSchema,
  spaces: z.array(z.object({
    id: z.string(),
    name: z.string(),
    bookedMinutes: z.number(),
    openMinutes: z.number(),
    utilisation: ratioSchema,
    previousUtilisation: ratioSchema,
  }).meta({id: 'SpaceUsage'})),
  heatMap: z.array(z.array(ratioSchema)),
}).meta({id: 'FacilityMetrics'});

const rosterTrainerShape = {
  id: z.string(),
  name: z.string(),
  avatarUrl: z.string().nullable(),
  sports: z.array(sportSchema),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  isListed: z.boolean(),
  linkId: z.string().nullable(),
};

export const trainerRankingSchema = z.object({
  trainers: z.array(z.object({...rosterTrainerShape, current: totalsSchema, previous: totalsSchema}).meta({id: 'RankedTrainer'})),
  pendingLinks: z.array(z.object({
    id: z.string(),
    status: z.enum(LINK_STATUSES),
    trainerId: z.string().nullable(),
    name: z.string(),
    avatarUrl: z.string().nullable(),
  }).meta({id: 'PendingFacilityLink'})),
}).meta({id: 'TrainerRanking'});

export const trainerMetricsSchema = z.object({
  facility: facilitySummarySchema,
  trainer: z.object(rosterTrainerShape),
  trend: z.object({current: totalsSchema, previous: totalsSchema, days: daysSchema}),
}).meta({id: 'FacilityTrainerMetrics'});
