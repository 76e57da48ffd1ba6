import {videoCaptionSchema} from '@repside/contract/inputs/videos';
import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {createPageSchema, idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {deleteVideo, getManagedVideo, listManagedVideos, updateVideoCaption} from '#server/services/VideoService/managedVideos';
import {managedVideoSchema, videoCursorQuerySchema} from './videoSchemas';

export const managedVideoRoutes: Route[] = [
  defineRoute({
    operationId: 'listManagedVideos',
    method: 'GET',
    url: '/me/videos',
    audience: SELECTABLE_ROLES,
    query: videoCursorQuerySchema,
    response: createPageSchema(managedVideoSchema),
    handle: ({context, viewer, query}) => listManagedVideos(context, viewer, query.cursor?.[0]),
  }),
  defineRoute({
    operationId: 'getManagedVideo',
    method: 'GET',
    url: '/me/videos/:id',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    response: managedVideoSchema,
    handle: ({context, viewer, params}) => getManagedVideo(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'updateVideoCaption',
    method: 'PATCH',
    url: '/videos/:id',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: videoCaptionSchema,
    handle: ({context, viewer, params, body}) => updateVideoCaption(context, viewer, params.id, body.caption),
  }),
  defineRoute({
    operationId: 'deleteVideo',
    method: 'DELETE',
    url: '/videos/:id',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => deleteVideo(context, viewer, params.id),
  }),
];
