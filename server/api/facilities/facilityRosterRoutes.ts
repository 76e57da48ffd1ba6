import {rosterFilterSchema} from '@repside/contract/inputs/facilities';
import {localDateSchema} from '@repside/contract/inputs/fields';
import {z} from 'zod';
import {createCursorSchema, createPageSchema, idParamsSchema, instantSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {buildPage} from '#server/rules/paging';
import {runTransaction} from '#server/ServerContext';
import {exportRoster} from '#server/services/FacilityService/exportRoster';
import {listSpaceOptions, moveSession, SPACE_STATES} from '#server/services/FacilityService/moveSession';
import {getOwnedFacility} from '#server/services/FacilityService/ownedFacilities';
import {buildRosterQuery, listRosterBookings} from '#server/services/FacilityService/rosterBookings';
import {getRosterDay} from '#server/services/FacilityService/rosterDay';
import {OWNERS, rosterBookingSchema, rosterDaySchema} from './facilitySchemas';

const PAGE_SIZE = 30;

const sessionParamsSchema = idParamsSchema.extend({bookingId: idParamsSchema.shape.id});

export const facilityRosterRoutes: Route[] = [
  defineRoute({
    operationId: 'getFacilityDay',
    method: 'GET',
    url: '/facilities/:id/day',
    audience: OWNERS,
    params: idParamsSchema,
    query: z.object({date: localDateSchema}),
    response: rosterDaySchema,
    handle: ({context, viewer, params, query}) => getRosterDay(context, viewer.id, params.id, query.date),
  }),
  defineRoute({
    operationId: 'listFacilityBookings',
    method: 'GET',
    url: '/facilities/:id/bookings',
    audience: OWNERS,
    params: idParamsSchema,
    query: rosterFilterSchema.safeExtend({
      order: z.enum(['ascending', 'descending']).optional(),
      cursor: createCursorSchema(z.tuple([instantSchema, z.uuid()])),
    }),
    response: createPageSchema(rosterBookingSchema),
    async handle({context, viewer, params, query}) {
      const facility = await getOwnedFacility(context, viewer.id, params.id);
      const rows = await listRosterBookings(context, {...buildRosterQuery(facility, query), order: query.order, cursor: query.cursor, limit: PAGE_SIZE + 1});
      return buildPage(rows, PAGE_SIZE, ({startAt, id}) => [startAt.toISOString(), id]);
    },
  }),
  defineRoute({
    operationId: 'exportFacilityBookings',
    method: 'GET',
    url: '/facilities/:id/bookings.csv',
    audience: OWNERS,
    params: idParamsSchema,
    query: rosterFilterSchema,
    produces: 'text/csv',
    handle: ({context, viewer, params, query}) => exportRoster(context, viewer.id, params.id, query),
  }),
  defineRoute({
    operationId: 'listSessionSpaces',
    method: 'GET',
    url: '/facilities/:id/bookings/:bookingId/spaces',
    audience: OWNERS,
    params: sessionParamsSchema,
    response: z.array(z.object({id: z.string(), name: z.string(), state: z.enum(SPACE_STATES)}).meta({id: 'SessionSpace'})),
    handle: ({context, viewer, params}) => listSpaceOptions(context, {ownerId: viewer.id, facilityId: params.id, bookingId: params.bookingId}),
  }),
  defineRoute({
    operationId: 'setSessionSpace',
    method: 'PUT',
    url: '/facilities/:id/bookings/:bookingId/space',
    audience: OWNERS,
    params: sessionParamsSchema,
    body: z.object({spaceId: idParamsSchema.shape.id}),
    handle: ({context, viewer, params, body}) => runTransaction(context, (transaction) =>
      moveSession(transaction, {ownerId: viewer.id, facilityId: params.id, bookingId: params.bookingId}, body.spaceId)),
  }),
];
