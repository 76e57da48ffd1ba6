import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {blockAuthor, listBlockedAuthors, unblockAuthor} from '#server/services/VideoService/userBlocks';
import {videoAuthorSchema} from './videoSchemas';

export const blockedAuthorRoutes: Route[] = [
  defineRoute({
    operationId: 'listBlockedAuthors',
    method: 'GET',
    url: '/me/blocked-authors',
    audience: ROLES,
    response: z.array(videoAuthorSchema),
    handle: ({context, viewer}) => listBlockedAuthors(context, viewer.id),
  }),
  defineRoute({
    operationId: 'blockAuthor',
    method: 'PUT',
    url: '/me/blocked-authors/:id',
    audience: ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => blockAuthor(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'unblockAuthor',
    method: 'DELETE',
    url: '/me/blocked-authors/:id',
    audience: ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => unblockAuthor(context, viewer, params.id),
  }),
];
