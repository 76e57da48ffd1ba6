import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {createCardSetupUrl, listCards, PROCESSOR_RETURN_PATH} from '#server/services/CardService/savedCards';
import {RETURN_PAGE, RETURN_PAGE_POLICY} from './returnPage';

const savedCardSchema = z.object({id: z.string(), brand: z.string(), last4: z.string(), expiryMonth: z.number(), expiryYear: z.number()})
  .meta({id: 'SavedCard'});

export const cardRoutes: Route[] = [
  defineRoute({
    operationId: 'listCards',
    method: 'GET',
    url: '/cards',
    audience: SELECTABLE_ROLES,
    response: z.array(savedCardSchema),
    handle: ({context, viewer}) => listCards(context, viewer.id),
  }),
  defineRoute({
    operationId: 'startCardSetup',
    method: 'POST',
    url: '/cards/setup',
    audience: SELECTABLE_ROLES,
    response: z.object({url: z.string()}),
    handle: async ({context, viewer}) => ({url: await createCardSetupUrl(context, viewer.id)}),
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
