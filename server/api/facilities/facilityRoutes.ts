import {facilityInputSchema, openingHoursInputSchema} from '@repside/contract/inputs/facilities';
import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {runTransaction} from '#server/ServerContext';
import {createFacility, deleteFacility, setOpeningHours, updateFacility} from '#server/services/FacilityService/facilityDetails';
import {getFacilityPage, getFacilitySettings, searchFacilities} from '#server/services/FacilityService/facilityViews';
import {buildFacilitySummary, listOwnedFacilities} from '#server/services/FacilityService/ownedFacilities';
import {facilityPageSchema, facilitySettingsSchema, facilitySummarySchema, OWNERS} from './facilitySchemas';

export const facilityRoutes: Route[] = [
  defineRoute({
    operationId: 'listOwnedFacilities',
    method: 'GET',
    url: '/facilities',
    audience: OWNERS,
    response: z.array(facilitySummarySchema),
    handle: async ({context, viewer}) => (await listOwnedFacilities(context, viewer.id)).map(buildFacilitySummary),
  }),
  defineRoute({
    operationId: 'createFacility',
    method: 'POST',
    url: '/facilities',
    audience: OWNERS,
    body: facilityInputSchema,
    response: facilitySummarySchema,
    handle: async ({context, viewer, body}) =>
      buildFacilitySummary(await runTransaction(context, (transaction) => createFacility(transaction, viewer.id, body))),
  }),
  defineRoute({
    operationId: 'searchFacilities',
    method: 'GET',
    url: '/facilities/search',
    audience: ['trainer'],
    query: z.object({text: z.string().max(80).default('')}),
    response: z.array(facilitySummarySchema),
    handle: ({context, viewer, query}) => searchFacilities(context, viewer, query.text),
  }),
  defineRoute({
    operationId: 'getFacilityPage',
    method: 'GET',
    url: '/facilities/:id',
    audience: ROLES,
    params: idParamsSchema,
    response: facilityPageSchema,
    handle: ({context, viewer, params}) => getFacilityPage(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'updateFacility',
    method: 'PUT',
    url: '/facilities/:id',
    audience: OWNERS,
    params: idParamsSchema,
    body: facilityInputSchema,
    response: facilitySummarySchema,
    handle: async ({context, viewer, params, body}) =>
      buildFacilitySummary(await runTransaction(context, (transaction) => updateFacility(transaction, viewer.id, params.id, body))),
  }),
  defineRoute({
    operationId: 'deleteFacility',
    method: 'DELETE',
    url: '/facilities/:id',
    audience: OWNERS,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => runTransaction(context, (transaction) => deleteFacility(transaction, viewer.id, params.id)),
  }),
  defineRoute({
    operationId: 'getFacilitySettings',
    method: 'GET',
    url: '/facilities/:id/settings',
    audience: OWNERS,
    params: idParamsSchema,
    response: facilitySettingsSchema,
    handle: ({context, viewer, params}) => getFacilitySettings(context, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'setFacilityHours',
    method: 'PUT',
    url: '/facilities/:id/hours',
    audience: OWNERS,
    params: idParamsSchema,
    body: openingHoursInputSchema,
    handle: ({context, viewer, params, body}) => runTransaction(context, (transaction) => setOpeningHours(transaction, viewer.id, params.id, body.windows)),
  }),
];
