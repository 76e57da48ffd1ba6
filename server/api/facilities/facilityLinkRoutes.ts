import {LINK_STATUSES} from '@repside/contract/facilities';
import {trainerInvitationSchema} from '@repside/contract/inputs/facilities';
import {z} from 'zod';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {runTransaction} from '#server/ServerContext';
import {acceptLink, endLink, inviteTrainer, requestLink} from '#server/services/FacilityService/linkActions';
import {listTrainerLinks} from '#server/services/FacilityService/linkViews';
import {OWNERS, trainerLinkSchema} from './facilitySchemas';

const linkResultSchema = z.object({status: z.enum(LINK_STATUSES)});

export const facilityLinkRoutes: Route[] = [
  defineRoute({
    operationId: 'inviteFacilityTrainer',
    method: 'POST',
    url: '/facilities/:id/invitations',
    audience: OWNERS,
    params: idParamsSchema,
    body: trainerInvitationSchema,
    response: linkResultSchema,
    handle: async ({context, viewer, params, body}) => ({status: await inviteTrainer(context, viewer.id, params.id, body.handle)}),
  }),
  defineRoute({
    operationId: 'requestFacilityLink',
    method: 'POST',
    url: '/facilities/:id/link-requests',
    audience: ['trainer'],
    params: idParamsSchema,
    response: linkResultSchema,
    handle: async ({context, viewer, params}) => ({status: await requestLink(context, viewer, params.id)}),
  }),
  defineRoute({
    operationId: 'listFacilityLinks',
    method: 'GET',
    url: '/facility-links',
    audience: ['trainer'],
    response: z.array(trainerLinkSchema),
    handle: ({context, viewer}) => listTrainerLinks(context, viewer),
  }),
  defineRoute({
    operationId: 'acceptFacilityLink',
    method: 'POST',
    url: '/facility-links/:id/accept',
    audience: ['facility', 'trainer'],
    params: idParamsSchema,
    handle: ({context, viewer, params}) => runTransaction(context, (transaction) => acceptLink(transaction, viewer, params.id)),
  }),
  defineRoute({
    operationId: 'endFacilityLink',
    method: 'DELETE',
    url: '/facility-links/:id',
    audience: ['facility', 'trainer'],
    params: idParamsSchema,
    handle: ({context, viewer, params}) => runTransaction(context, (transaction) => endLink(transaction, viewer, params.id)),
  }),
];
