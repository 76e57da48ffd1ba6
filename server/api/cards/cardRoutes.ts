import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {createCardSetupUrl, listCards, PROCESSOR_RETURN_PATH, removeCard} from '#server/services/CardService/savedCards';
import {savedCardSchema} from './cardSchemas';
import {RETURN_PAGE, RETURN_PAGE_POLICY} from './returnPage';

export const cardRoutes: Route[] = [
  defineRoute({
    operationId: 'listCards',
    method: 'GET',
    url: '/cards',
    audience: ROLES,
    response: z.array(savedCardSchema),
    handle: ({context, viewer}) => listCards(context, viewer.id),
  }),
  defineRoute({
    operationId: 'startCardSetup',
    method: 'POST',
    url: '/cards/setup',
    audience: ROLES,
    response: z.object({url: z.string()}),
    handle: async ({context, viewer}) => ({url: await createCardSetupUrl(context, viewer)}),
  }),
  defineRoute({
    operationId: 'removeCard',
    method: 'DELETE',
    url: '/cards/:id',
    audience: ROLES,
    params: z.object({id: z.string().max(100)}),
    handle: ({context, viewer, params}) => removeCard(context, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'getProcessorReturnPage',
    method: 'GET',
    url: PROCESSOR_RETURN_PATH,
    audience: 'public',
    produces: 'text/html',
    handle({reply}) {
      reply.header('content-security-policy', RETURN_PAGE_POLICY);
      return RETURN_PAGE;
    },
  }),
];
