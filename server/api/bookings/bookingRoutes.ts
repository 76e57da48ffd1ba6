import {bookingRequestSchema} from '@repside/contract/inputs/bookings';
import {type Role, SELECTABLE_ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {idParamsSchema, instantSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {BOOKING_STATUSES, TRANSITION_NAMES, type TransitionName} from '#server/rules/bookingTransitions';
import {performBookingAction} from '#server/services/BookingService/bookingActions';
import {BOOKING_TABS, getBooking, listBookings} from '#server/services/BookingService/bookingViews';
import {requestBooking} from '#server/services/BookingService/requestBooking';

const bookingSchema = z.object({
  id: z.string(),
  status: z.enum(BOOKING_STATUSES),
  side: z.enum(['family', 'trainer']),
  athleteName: z.string(),
  trainerName: z.string(),
  startAt: instantSchema,
  minutes: z.number(),
  timeZone: z.string(),
  locationName: z.string(),
  priceCents: z.number(),
  actions: z.array(z.enum(TRANSITION_NAMES)),
}).meta({id: 'Booking'});

const defineActionRoute = (name: TransitionName, audience: Role[]): Route => defineRoute({
  operationId: `${name}Booking`,
  method: 'POST',
  url: `/bookings/:id/${name}`,
  audience,
  params: idParamsSchema,
  response: bookingSchema,
  async handle({context, viewer, params}) {
    await performBookingAction(context, viewer, params.id, name);
    return getBooking(context, viewer, params.id);
  },
});

export const bookingRoutes: Route[] = [
  defineRoute({
    operationId: 'requestBooking',
    method: 'POST',
    url: '/bookings',
    audience: ['athlete'],
    body: bookingRequestSchema,
    response: bookingSchema,
    handle: async ({context, viewer, body}) => getBooking(context, viewer, await requestBooking(context, viewer, body)),
  }),
  defineRoute({
    operationId: 'listBookings',
    method: 'GET',
    url: '/bookings',
    audience: SELECTABLE_ROLES,
    query: z.object({tab: z.enum(BOOKING_TABS)}),
    response: z.array(bookingSchema),
    handle: ({context, viewer, query}) => listBookings(context, viewer, query.tab),
  }),
  defineActionRoute('confirm', ['trainer']),
  defineActionRoute('decline', ['trainer']),
  defineActionRoute('withdraw', ['athlete']),
];
