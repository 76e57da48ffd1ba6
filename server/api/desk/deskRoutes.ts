import {approvalInputSchema, reasonInputSchema} from '@repside/contract/inputs/desk';
import {z} from 'zod';
import {createPageSchema, idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {buildPage} from '#server/rules/paging';
import {listAuditEntries} from '#server/services/AuditService/auditLog';
import {getDeskOverview} from '#server/services/DeskService/deskOverview';
import {approveDocument, getDocumentCase, rejectDocument} from '#server/services/DeskService/documentCases';
import {DOCUMENT_QUEUES, listQueuedDocuments} from '#server/services/DeskService/documentQueues';
import {auditEntrySchema, DESK_PAGE_SIZE, deskOverviewSchema, documentCaseSchema, numberCursorSchema, queuedDocumentSchema} from './deskSchemas';

export const deskRoutes: Route[] = [
  defineRoute({
    operationId: 'getDesk',
    method: 'GET',
    url: '/desk',
    audience: ['admin'],
    response: deskOverviewSchema,
    handle: ({context}) => getDeskOverview(context),
  }),
  defineRoute({
    operationId: 'listQueuedDocuments',
    method: 'GET',
    url: '/desk/documents',
    audience: ['admin'],
    query: z.object({queue: z.enum(DOCUMENT_QUEUES), cursor: numberCursorSchema}),
    response: createPageSchema(queuedDocumentSchema),
    async handle({context, query}) {
      const rows = await listQueuedDocuments(context, query.queue, DESK_PAGE_SIZE + 1, query.cursor?.[0]);
      return buildPage(rows, DESK_PAGE_SIZE, (document) => [document.sequenceNumber]);
    },
  }),
  defineRoute({
    operationId: 'getDocumentCase',
    method: 'GET',
    url: '/desk/documents/:id',
    audience: ['admin'],
    params: idParamsSchema,
    response: documentCaseSchema,
    handle({context, viewer, params, reply}) {
      reply.header('cache-control', 'no-store');
      return getDocumentCase(context, viewer.id, params.id);
    },
  }),
  defineRoute({
    operationId: 'approveDocument',
    method: 'POST',
    url: '/desk/documents/:id/approve',
    audience: ['admin'],
    params: idParamsSchema,
    body: approvalInputSchema,
    handle: ({context, viewer, params, body}) => approveDocument(context, viewer.id, params.id, body),
  }),
  defineRoute({
    operationId: 'rejectDocument',
    method: 'POST',
    url: '/desk/documents/:id/reject',
    audience: ['admin'],
    params: idParamsSchema,
    body: reasonInputSchema,
    handle: ({context, viewer, params, body}) => rejectDocument(context, viewer.id, params.id, body.reason),
  }),
  defineRoute({
    operationId: 'listAuditEntries',
    method: 'GET',
    url: '/desk/audit',
    audience: ['admin'],
    query: z.object({userId: z.uuid().optional(), cursor: numberCursorSchema}),
    response: createPageSchema(auditEntrySchema),
    async handle({context, query}) {
      const rows = await listAuditEntries(context, {limit: DESK_PAGE_SIZE + 1, beforeId: query.cursor?.[0], subjectUserId: query.userId});
      return buildPage(rows, DESK_PAGE_SIZE, (entry) => [entry.id]);
    },
  }),
];
