import {DOCUMENT_KINDS, MAX_DOCUMENT_PAGES} from '@repside/contract/verification';
import {z} from 'zod';
import {idParamsSchema, uploadedFileSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {uploadDocument} from '#server/services/VerificationService/uploadDocument';
import {getVerificationOverview, viewDocumentPage} from '#server/services/VerificationService/verificationViews';
import {verificationOverviewSchema} from './verificationSchemas';

export const verificationRoutes: Route[] = [
  defineRoute({
    operationId: 'getVerification',
    method: 'GET',
    url: '/verification',
    audience: ['trainer'],
    response: verificationOverviewSchema,
    handle: ({context, viewer}) => getVerificationOverview(context, viewer.id),
  }),
  defineRoute({
    operationId: 'uploadDocument',
    method: 'POST',
    url: '/verification/docs',
    audience: ['trainer'],
    isMultipart: true,
    body: z.object({kind: z.enum(DOCUMENT_KINDS, 'Choose which document this is'), file: uploadedFileSchema}),
    response: verificationOverviewSchema,
    async handle({context, viewer, body}) {
      await uploadDocument(context, viewer.id, body.kind, body.file);
      return getVerificationOverview(context, viewer.id);
    },
  }),
  // The image travels inside JSON, so that it needs the bearer header and stays out of the device's image cache.
  defineRoute({
    operationId: 'getDocumentPage',
    method: 'GET',
    url: '/verification/docs/:id/pages/:pageNumber',
    audience: ['trainer', 'admin'],
    params: idParamsSchema.extend({pageNumber: z.coerce.number().int().min(1).max(MAX_DOCUMENT_PAGES)}),
    response: z.object({dataUri: z.string(), aspectRatio: z.number(), pageCount: z.number()}).meta({id: 'DocumentPage'}),
    handle({context, viewer, params, reply}) {
      reply.header('cache-control', 'no-store');
      return viewDocumentPage(context, viewer, params.id, params.pageNumber);
    },
  }),
];
