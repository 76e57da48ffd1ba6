import {announcementInputSchema} from '@repside/contract/inputs/teams';
import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {createCursorSchema, createPageSchema, idParamsSchema, instantSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {
  deleteAnnouncement, listAnnouncementReaders, listAnnouncements, markAnnouncementsSeen, postAnnouncement, setAnnouncementPinned,
} from '#server/services/TeamService/announcements';
import {personSchema, playerCursorSchema} from './teamSchemas';

const announcementSchema = z.object({
  id: z.string(),
  text: z.string(),
  isPinned: z.boolean(),
  isUnread: z.boolean(),
  authorName: z.string(),
  authorAvatarUrl: z.string().nullable(),
  seenCount: z.number().nullable(),
  createdAt: instantSchema,
}).meta({id: 'TeamAnnouncement'});

export const teamAnnouncementRoutes: Route[] = [
  defineRoute({
    operationId: 'listAnnouncements',
    method: 'GET',
    url: '/teams/:id/announcements',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    query: z.object({cursor: createCursorSchema(z.tuple([z.stringbool(), z.coerce.number().int()]))}),
    response: createPageSchema(announcementSchema),
    handle: ({context, viewer, params, query}) => listAnnouncements(context, viewer, params.id, query.cursor),
  }),
  defineRoute({
    operationId: 'postAnnouncement',
    method: 'POST',
    url: '/teams/:id/announcements',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: announcementInputSchema,
    response: z.object({id: z.string()}),
    handle: ({context, viewer, params, body}) => postAnnouncement(context, viewer, params.id, body),
  }),
  defineRoute({
    operationId: 'markAnnouncementsSeen',
    method: 'POST',
    url: '/teams/:id/announcements/seen',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: z.object({announcementIds: z.array(z.uuid()).max(100)}),
    handle: ({context, viewer, params, body}) => markAnnouncementsSeen(context, viewer, params.id, body.announcementIds),
  }),
  defineRoute({
    operationId: 'listAnnouncementReaders',
    method: 'GET',
    url: '/announcements/:id/readers',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    query: z.object({scope: z.enum(['all', 'unseen']).default('all'), cursor: playerCursorSchema}),
    response: createPageSchema(personSchema.extend({hasSeen: z.boolean()}).meta({id: 'AnnouncementReader'})),
    handle: ({context, viewer, params, query}) => listAnnouncementReaders(context, viewer, params.id, query),
  }),
  defineRoute({
    operationId: 'setAnnouncementPinned',
    method: 'PUT',
    url: '/announcements/:id/pinned',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: z.object({isPinned: z.boolean()}),
    handle: ({context, viewer, params, body}) => setAnnouncementPinned(context, viewer, params.id, body.isPinned),
  }),
  defineRoute({
    operationId: 'deleteAnnouncement',
    method: 'DELETE',
    url: '/announcements/:id',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => deleteAnnouncement(context, viewer, params.id),
  }),
];
