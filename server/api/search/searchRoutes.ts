import {zipSchema} from '@repside/contract/inputs/fields';
import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {trainerSummarySchema} from '#server/api/trainers/trainerSchemas';
import {searchTrainers} from '#server/services/SearchService/searchTrainers';

export const searchRoutes: Route[] = [
  defineRoute({
    operationId: 'searchTrainers',
    method: 'GET',
    url: '/trainers',
    audience: ROLES,
    query: z.object({zip: zipSchema}),
    response: z.array(trainerSummarySchema.extend({distanceMi: z.number()}).meta({id: 'TrainerResult'})),
    handle: ({context, query}) => searchTrainers(context, query.zip),
  }),
];
