import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {SPORTS} from '@repside/contract/sports';
import {z} from 'zod';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {trainerSummarySchema} from '#server/api/trainers/trainerSchemas';
import {getTeamTrainers, recommendTrainer, withdrawRecommendation} from '#server/services/TeamService/recommendedTrainers';

const trainerParamsSchema = idParamsSchema.extend({trainerId: idParamsSchema.shape.id});

export const teamTrainerRoutes: Route[] = [
  defineRoute({
    operationId: 'getTeamTrainers',
    method: 'GET',
    url: '/teams/:id/trainers',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    response: z.object({sport: z.enum(SPORTS), canManage: z.boolean(), canBook: z.boolean(), trainers: z.array(trainerSummarySchema)})
      .meta({id: 'TeamTrainers'}),
    handle: ({context, viewer, params}) => getTeamTrainers(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'recommendTrainer',
    method: 'PUT',
    url: '/teams/:id/trainers/:trainerId',
    audience: SELECTABLE_ROLES,
    params: trainerParamsSchema,
    handle: ({context, viewer, params}) => recommendTrainer(context, viewer, params.id, params.trainerId),
  }),
  defineRoute({
    operationId: 'withdrawRecommendation',
    method: 'DELETE',
    url: '/teams/:id/trainers/:trainerId',
    audience: SELECTABLE_ROLES,
    params: trainerParamsSchema,
    handle: ({context, viewer, params}) => withdrawRecommendation(context, viewer, params.id, params.trainerId),
  }),
];
