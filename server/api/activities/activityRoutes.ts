import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {createCursorSchema, createPageSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {buildPage} from '#server/rules/paging';
import {listActivities, markActivitiesRead} from '#server/services/NoticeService/activityStream';
import {activitySchema} from './activitySchemas';

const PAGE_SIZE = 20;

export const activityRoutes: Route[] = [
  defineRoute({
    operationId: 'listActivities',
    method: 'GET',
    url: '/activities',
    audience: ROLES,
    query: z.object({cursor: createCursorSchema(z.tuple([z.coerce.number().int()]))}),
    response: createPageSchema(activitySchema),
    async handle({context, viewer, query}) {
      const rows = await listActivities(context, viewer.id, PAGE_SIZE + 1, query.cursor?.[0]);
      return buildPage(rows, PAGE_SIZE, (activity) => [activity.id]);
    },
  }),
  defineRoute({
    operationId: 'markActivitiesRead',
    method: 'POST',
    url: '/activities/read',
    audience: ROLES,
    body: z.object({newestId: z.number().int()}),
    handle: ({context, viewer, body}) => markActivitiesRead(context, viewer.id, body.newestId),
  }),
];
