import {sportSchema} from '@repside/contract/inputs/fields';
import {z} from 'zod';
import {activitySchema} from '#server/api/activities/activitySchemas';
import {bookingSchema} from '#server/api/bookings/bookingSchemas';
import {instantSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {getTrainerHome} from '#server/services/TrainerHomeService/getTrainerHome';

const sessionSchema = z.object({
  id: z.string(),
  athleteName: z.string(),
  startAt: instantSchema,
  minutes: z.number(),
  locationName: z.string(),
  spaceName: z.string().nullable(),
  earningsCents: z.number(),
}).meta({id: 'TrainerHomeSession'});

const setupSchema = z.object({
  sports: z.array(sportSchema),
  verification: z.enum(['none', 'pending', 'needs_review', 'approved', 'rejected']),
  isSuspended: z.boolean(),
  hasProfile: z.boolean(),
  hasHours: z.boolean(),
  hasLocation: z.boolean(),
  hasPayouts: z.boolean(),
}).meta({id: 'TrainerSetup'});

const trainerHomeSchema = z.object({
  timeZone: z.string(),
  setup: setupSchema,
  nextSession: sessionSchema.nullable(),
  week: z.array(z.object({date: z.string(), sessions: z.array(sessionSchema)})),
  requests: z.array(bookingSchema),
  hasMoreRequests: z.boolean(),
  moveRequests: z.array(sessionSchema),
  activities: z.array(activitySchema),
}).meta({id: 'TrainerHome'});

export const trainerHomeRoutes: Route[] = [
  defineRoute({
    operationId: 'getTrainerHome',
    method: 'GET',
    url: '/trainer-home',
    audience: ['trainer'],
    query: z.object({sport: sportSchema.optional()}),
    response: trainerHomeSchema,
    handle: ({context, viewer, query}) => getTrainerHome(context, viewer, query.sport),
  }),
];
