import {blockInputSchema, spaceInputSchema} from '@repside/contract/inputs/facilities';
import {z} from 'zod';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {addBlock, removeBlock} from '#server/services/FacilityService/facilityBlocks';
import {addSpace, removeSpace, updateSpace} from '#server/services/FacilityService/facilitySpaces';
import {changeOwnedFacility} from '#server/services/FacilityService/ownedFacilities';
import {OWNERS, rosterBookingSchema, spaceSchema} from './facilitySchemas';

const spaceParamsSchema = idParamsSchema.extend({spaceId: idParamsSchema.shape.id});

export const facilitySpaceRoutes: Route[] = [
  defineRoute({
    operationId: 'addFacilitySpace',
    method: 'POST',
    url: '/facilities/:id/spaces',
    audience: OWNERS,
    params: idParamsSchema,
    body: spaceInputSchema,
    response: spaceSchema,
    handle: ({context, viewer, params, body}) =>
      changeOwnedFacility(context, viewer.id, params.id, (transaction, facility) => addSpace(transaction, facility, body)),
  }),
  defineRoute({
    operationId: 'updateFacilitySpace',
    method: 'PUT',
    url: '/facilities/:id/spaces/:spaceId',
    audience: OWNERS,
    params: spaceParamsSchema,
    body: spaceInputSchema,
    response: spaceSchema,
    handle: ({context, viewer, params, body}) =>
      changeOwnedFacility(context, viewer.id, params.id, (transaction, facility) => updateSpace(transaction, facility, params.spaceId, body)),
  }),
  defineRoute({
    operationId: 'removeFacilitySpace',
    method: 'DELETE',
    url: '/facilities/:id/spaces/:spaceId',
    audience: OWNERS,
    params: spaceParamsSchema,
    handle: ({context, viewer, params}) =>
      changeOwnedFacility(context, viewer.id, params.id, (transaction, facility) => removeSpace(transaction, facility, params.spaceId)),
  }),
  defineRoute({
    operationId: 'addFacilityBlock',
    method: 'POST',
    url: '/facilities/:id/blocks',
    audience: OWNERS,
    params: idParamsSchema,
    body: blockInputSchema,
    response: z.object({isSaved: z.boolean(), clashCount: z.number(), clashes: z.array(rosterBookingSchema)}).meta({id: 'FacilityBlockOutcome'}),
    handle: ({context, viewer, params, body}) =>
      changeOwnedFacility(context, viewer.id, params.id, (transaction, facility) => addBlock(transaction, facility, body)),
  }),
  defineRoute({
    operationId: 'removeFacilityBlock',
    method: 'DELETE',
    url: '/facilities/:id/blocks/:blockId',
    audience: OWNERS,
    params: idParamsSchema.extend({blockId: idParamsSchema.shape.id}),
    handle: ({context, viewer, params}) =>
      changeOwnedFacility(context, viewer.id, params.id, (transaction, facility) => removeBlock(transaction, facility, params.blockId)),
  }),
];
