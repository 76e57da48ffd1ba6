import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {Server as TusServer, TUS_RESUMABLE} from '@tus/server';
import {type FastifyReply, type FastifyRequest} from 'fastify';
import {idParamsSchema} from '#server/api/commonSchemas';
import {type Route} from '#server/api/defineRoute';
import {RequestError, requireRecord} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {buildSourceKey} from '#server/services/VideoService/videoFiles';
import {finishUploadIfComplete, getUploadStore, requireOwnUpload} from '#server/services/VideoService/videoUploads';

type TusRequest = FastifyRequest<{Params: {id: string}}>;

export const TUS_PATH = '/uploads';

const IDLE_TIMEOUT_MS = 60_000;

async function handleTusRequest(context: ServerContext, request: TusRequest, reply: FastifyReply): Promise<void> {
  const video = await requireOwnUpload(context, requireRecord(request.session?.viewer, 'upload'), request.params.id);
  // Covers a process that died after writing the last byte, and a client that missed the last response.
  if (await finishUploadIfComplete(context, video)) {
    if (request.method === 'PATCH') throw new RequestError('conflict', 'That upload has already ended');
    const headers = {'tus-resumable': TUS_RESUMABLE, 'upload-offset': video.sizeBytes, 'upload-length': video.sizeBytes, 'cache-control': 'no-store'};
    return reply.headers(headers).send();
  }

  // One instance per request binds tus to the authorised video; by default it would parse its own id from the URL.
  // Requests share no lock. The store writes at absolute offsets and never past the file's end, so overlapping retries write the same bytes.
  const tusServer = new TusServer({
    path: TUS_PATH,
    datastore: getUploadStore(context),
    allowedOrigins: [context.settings.APP_URL],
    getFileIdFromRequest: () => buildSourceKey(video.id),
    async onUploadFinish() {
      await finishUploadIfComplete(context, video);
      return {};
    },
    // Protocol errors are plain objects. The default reply to any other error would quote its message.
    onResponseError(tusRequest, error) {
      if (!(error instanceof Error) || 'status_code' in error) return undefined;
      request.log.error({err: error}, 'upload failed');
      return {status_code: 503, body: ''};
    },
  });
  request.raw.setTimeout(IDLE_TIMEOUT_MS);
  reply.hijack();
  await tusServer.handle(request.raw, reply.raw);
}

/** The core of the tus 1.0 protocol: HEAD returns the offset and PATCH appends. `POST /videos` creates the upload. */
export const registerTusEndpoint: Route = (app, context) => {
  void app.register(async (scope) => {
    // Leaves the body unread, for tus to stream to disk.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/offset+octet-stream', (request, payload, done) => done(null));
    scope.route({
      method: ['HEAD', 'PATCH'],
      url: `${TUS_PATH}/:id`,
      config: {audience: SELECTABLE_ROLES},
      schema: {hide: true, params: idParamsSchema},
      handler: (request: TusRequest, reply) => handleTusRequest(context, request, reply),
    });
  });
};
