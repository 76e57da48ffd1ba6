import {bookingRequestSchema} from '@repside/contract/inputs/bookings';
import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {createPageSchema, idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {getBooking} from '#server/services/BookingService/getBooking';
import {BOOKING_TABS, listBookings} from '#server/services/BookingService/listBookings';
import {requestBooking} from '#server/services/BookingService/requestBooking';
import {bookingCursorSchema, bookingDetailSchema, bookingSchema} from './bookingSchemas';

// Every role is in the audience, because any adult can be a guardian.
export const bookingRoutes: Route[] = [
  defineRoute({
    operationId: 'requestBooking',
    method: 'POST',
    url: '/bookings',
    audience: ROLES,
    body: bookingRequestSchema,
    response: bookingDetailSchema,
    handle: async ({context, viewer, body}) => getBooking(context, viewer, await requestBooking(context, viewer, body)),
  }),
  defineRoute({
    operationId: 'listBookings',
    method: 'GET',
    url: '/bookings',
    audience: ROLES,
    query: z.object({tab: z.enum(BOOKING_TABS), cursor: bookingCursorSchema}),
    response: createPageSchema(bookingSchema),
    handle: ({context, viewer, query}) => listBookings(context, viewer, query.tab, {cursor: query.cursor}),
  }),
  defineRoute({
    operationId: 'getBooking',
    method: 'GET',
    url: '/bookings/:id',
    audience: ROLES,
    params: idParamsSchema,
    response: bookingDetailSchema,
    handle: ({context, viewer, params}) => getBooking(context, viewer, params.id),
  }),
];
