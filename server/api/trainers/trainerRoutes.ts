import {trainerProfileInputSchema} from '@repside/contract/inputs/trainers';
import {ROLES} from '@repside/contract/roles';
import {VERIFICATION_STATUSES} from '@repside/contract/verification';
import {z} from 'zod';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {getTrainerProfile} from '#server/services/TrainerService/getTrainerProfile';
import {getOwnProfile, saveOwnProfile} from '#server/services/TrainerService/ownProfile';
import {trainerProfileSchema} from './trainerSchemas';

const ownProfileSchema = z.object({
  profile: trainerProfileSchema,
  avatarImageId: z.string().nullable(),
  verification: z.enum(VERIFICATION_STATUSES),
  isSuspended: z.boolean(),
  hasHours: z.boolean(),
}).meta({id: 'OwnTrainerProfile'});

export const trainerRoutes: Route[] = [
  defineRoute({
    operationId: 'getTrainer',
    method: 'GET',
    url: '/trainers/:id',
    audience: ROLES,
    params: idParamsSchema,
    response: trainerProfileSchema,
    handle: ({context, viewer, params}) => getTrainerProfile(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'getOwnTrainerProfile',
    method: 'GET',
    url: '/trainer-profile',
    audience: ['trainer'],
    response: ownProfileSchema,
    handle: ({context, viewer}) => getOwnProfile(context, viewer),
  }),
  defineRoute({
    operationId: 'saveOwnTrainerProfile',
    method: 'PUT',
    url: '/trainer-profile',
    audience: ['trainer'],
    body: trainerProfileInputSchema,
    response: ownProfileSchema,
    async handle({context, viewer, body}) {
      await saveOwnProfile(context, viewer, body);
      return getOwnProfile(context, viewer);
    },
  }),
];
