import {FAMILY_ROLES} from '@repside/contract/trainers';
import {z} from 'zod';
import {createCursorSchema, createPageSchema, idParamsSchema, instantSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {addFavourite, listFavourites, removeFavourite} from '#server/services/TrainerService/favourites';
import {trainerSummarySchema} from './trainerSchemas';

export const favouriteRoutes: Route[] = [
  defineRoute({
    operationId: 'listFavourites',
    method: 'GET',
    url: '/favourites',
    audience: FAMILY_ROLES,
    query: z.object({cursor: createCursorSchema(z.tuple([z.iso.datetime(), z.uuid()]))}),
    response: createPageSchema(trainerSummarySchema.extend({nextFreeAt: instantSchema.nullable()}).meta({id: 'FavouriteTrainer'})),
    handle: ({context, viewer, query}) => listFavourites(context, viewer.id, query.cursor),
  }),
  defineRoute({
    operationId: 'addFavourite',
    method: 'PUT',
    url: '/favourites/:id',
    audience: FAMILY_ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => addFavourite(context, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'removeFavourite',
    method: 'DELETE',
    url: '/favourites/:id',
    audience: FAMILY_ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => removeFavourite(context, viewer.id, params.id),
  }),
];
