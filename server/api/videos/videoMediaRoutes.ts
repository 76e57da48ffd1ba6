import {z} from 'zod';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {buildMediaDirectoryKey, MEDIA_FILE_NAMES} from '#server/services/VideoService/videoFiles';
import {assertMediaAccess, MEDIA_SCOPES} from '#server/services/VideoService/videoMedia';
import {abortOnShutdown} from './abortOnShutdown';

export const videoMediaRoutes: Route[] = [
  // Public because video and image views send no bearer header. The signature is the credential.
  abortOnShutdown(defineRoute({
    operationId: 'getVideoMedia',
    method: 'GET',
    url: '/videos/:id/media/:fileName',
    audience: 'public',
    params: idParamsSchema.extend({fileName: z.enum(MEDIA_FILE_NAMES)}),
    query: z.object({scope: z.enum(MEDIA_SCOPES), expires: z.coerce.number().int(), signature: z.string().max(100)}),
    produces: 'application/octet-stream',
    async handle({context, params, query, reply}) {
      await assertMediaAccess(context, params.id, query);
      // `no-cache` makes a client revalidate its copy, so that a hidden video stops playing from the cache too.
      reply.header('cache-control', 'private, no-cache');
      return reply.sendFile(params.fileName, context.media.resolvePath(buildMediaDirectoryKey(params.id)), {cacheControl: false});
    },
  })),
];
