import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {idParamsSchema, uploadedFileSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {buildImageUrl, readImage, storeImage} from '#server/services/PhotoService/images';

export const imageRoutes: Route[] = [
  defineRoute({
    operationId: 'uploadImage',
    method: 'POST',
    url: '/images',
    audience: ROLES,
    isMultipart: true,
    body: z.object({file: uploadedFileSchema}),
    response: z.object({id: z.string(), url: z.string().nullable()}).meta({id: 'UploadedImage'}),
    async handle({context, viewer, body}) {
      const id = await storeImage(context, viewer.id, body.file);
      return {id, url: buildImageUrl(id)};
    },
  }),
  // Public because image views send no bearer header. The random id is given only to those who may see the image.
  defineRoute({
    operationId: 'getImage',
    method: 'GET',
    url: '/images/:id',
    audience: 'public',
    params: idParamsSchema,
    produces: 'image/jpeg',
    async handle({context, params, reply}) {
      const image = await readImage(context, params.id);
      reply.header('cache-control', 'private, max-age=86400');
      return image;
    },
  }),
];
