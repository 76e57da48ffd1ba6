import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {listTrainingLocations} from '#server/services/AvailabilityService/trainingLocations';
import {getListedTrainer} from '#server/services/TrainerService/listedTrainers';
import {trainerSummarySchema} from './trainerSchemas';

const trainerProfileSchema = trainerSummarySchema.extend({
  bio: z.string(),
  locations: z.array(z.object({id: z.string(), name: z.string(), address: z.string()})),
}).meta({id: 'TrainerProfile'});

export const trainerRoutes: Route[] = [
  defineRoute({
    operationId: 'getTrainer',
    method: 'GET',
    url: '/trainers/:id',
    audience: ROLES,
    params: idParamsSchema,
    response: trainerProfileSchema,
    handle: async ({context, params}) => ({
      ...await getListedTrainer(context, params.id),
      locations: await listTrainingLocations(context, params.id),
    }),
  }),
];
