import {DEFAULT_SLOT_DAY_COUNT, MAX_SLOT_DAY_COUNT} from '@repside/contract/availability';
import {sportSchema} from '@repside/contract/inputs/fields';
import {SESSION_MINUTES} from '@repside/contract/money';
import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {bookingAthleteSchema} from '#server/api/bookings/bookingSchemas';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {trainerSummarySchema} from '#server/api/trainers/trainerSchemas';
import {listMoveSlots} from '#server/services/AvailabilityService/listMoveSlots';
import {listSlotDays} from '#server/services/AvailabilityService/openSlots';
import {getBookingForm} from '#server/services/BookingService/getBookingForm';
import {locationSchema, sessionInstantSchema, slotDaysSchema} from './availabilitySchemas';

const slotQuerySchema = z.object({
  minutes: z.coerce.number().pipe(z.literal(SESSION_MINUTES)),
  dayCount: z.coerce.number().int().min(1).max(MAX_SLOT_DAY_COUNT).default(DEFAULT_SLOT_DAY_COUNT),
  facilityId: z.uuid().optional(),
  sport: sportSchema.optional(),
});

const bookingFormSchema = z.object({
  trainer: trainerSummarySchema.pick({id: true, name: true, sports: true, hourlyRateCents: true, timeZone: true})
    .extend({city: z.string(), travelRadiusMi: z.number()}),
  athletes: z.array(bookingAthleteSchema),
  locations: z.array(locationSchema),
  otherSessions: z.array(z.object({athleteId: z.string(), startAt: sessionInstantSchema, endAt: sessionInstantSchema})),
}).meta({id: 'BookingForm'});

export const slotRoutes: Route[] = [
  defineRoute({
    operationId: 'getBookingForm',
    method: 'GET',
    url: '/trainers/:id/booking-form',
    audience: ROLES,
    params: idParamsSchema,
    response: bookingFormSchema,
    handle: ({context, viewer, params}) => getBookingForm(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'listSlots',
    method: 'GET',
    url: '/trainers/:id/slots',
    audience: ROLES,
    params: idParamsSchema,
    query: slotQuerySchema,
    response: slotDaysSchema,
    handle: ({context, params, query}) => listSlotDays(context, {...query, trainerId: params.id}),
  }),
  defineRoute({
    operationId: 'listMoveSlots',
    method: 'GET',
    url: '/bookings/:id/slots',
    audience: ROLES,
    params: idParamsSchema,
    query: slotQuerySchema.pick({dayCount: true}),
    response: slotDaysSchema,
    handle: ({context, viewer, params, query}) => listMoveSlots(context, viewer, params.id, query.dayCount),
  }),
];
