import {newVideoSchema} from '@repside/contract/inputs/videos';
import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {listPostingAuthors} from '#server/services/VideoService/postingAuthors';
import {createVideoUpload} from '#server/services/VideoService/videoUploads';
import {abortOnShutdown} from './abortOnShutdown';
import {registerTusEndpoint, TUS_PATH} from './tusEndpoint';
import {postingAuthorSchema} from './videoSchemas';

export const videoUploadRoutes: Route[] = [
  defineRoute({
    operationId: 'listPostingAuthors',
    method: 'GET',
    url: '/me/posting-authors',
    audience: SELECTABLE_ROLES,
    response: z.array(postingAuthorSchema),
    handle: ({context, viewer}) => listPostingAuthors(context, viewer),
  }),
  defineRoute({
    operationId: 'createVideo',
    method: 'POST',
    url: '/videos',
    audience: SELECTABLE_ROLES,
    body: newVideoSchema,
    response: z.object({id: z.string(), uploadUrl: z.string()}),
    async handle({context, viewer, body}) {
      const id = await createVideoUpload(context, viewer, body);
      return {id, uploadUrl: `${TUS_PATH}/${id}`};
    },
  }),
  abortOnShutdown(registerTusEndpoint),
];
