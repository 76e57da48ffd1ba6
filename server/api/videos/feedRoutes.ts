import {sportSchema} from '@repside/contract/inputs/fields';
import {videoReportSchema} from '@repside/contract/inputs/videos';
import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {createPageSchema, idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {likeVideo, unlikeVideo} from '#server/services/VideoService/videoLikes';
import {getAuthorPage, getVideo, listFeed} from '#server/services/VideoService/videoLists';
import {reportVideo} from '#server/services/VideoService/videoModeration';
import {videoAuthorSchema, videoCursorQuerySchema, videoSchema} from './videoSchemas';

const authorPageSchema = createPageSchema(videoSchema)
  .extend({author: videoAuthorSchema, sports: z.array(sportSchema), videoCount: z.number(), likeCount: z.number()})
  .meta({id: 'AuthorPage'});

export const feedRoutes: Route[] = [
  defineRoute({
    operationId: 'listFeed',
    method: 'GET',
    url: '/feed',
    audience: ROLES,
    query: videoCursorQuerySchema.extend({sport: sportSchema.optional()}),
    response: createPageSchema(videoSchema),
    handle: ({context, viewer, query}) => listFeed(context, viewer, query.sport, query.cursor?.[0]),
  }),
  defineRoute({
    operationId: 'getAuthorPage',
    method: 'GET',
    url: '/authors/:id/videos',
    audience: ROLES,
    params: idParamsSchema,
    query: videoCursorQuerySchema,
    response: authorPageSchema,
    handle: ({context, viewer, params, query}) => getAuthorPage(context, viewer, params.id, query.cursor?.[0]),
  }),
  defineRoute({
    operationId: 'getVideo',
    method: 'GET',
    url: '/videos/:id',
    audience: ROLES,
    params: idParamsSchema,
    response: videoSchema,
    handle: ({context, viewer, params}) => getVideo(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'likeVideo',
    method: 'PUT',
    url: '/videos/:id/like',
    audience: ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => likeVideo(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'unlikeVideo',
    method: 'DELETE',
    url: '/videos/:id/like',
    audience: ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => unlikeVideo(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'reportVideo',
    method: 'POST',
    url: '/videos/:id/report',
    audience: ROLES,
    params: idParamsSchema,
    body: videoReportSchema,
    handle: ({context, viewer, params, body}) => reportVideo(context, viewer, params.id, body.reason),
  }),
];
