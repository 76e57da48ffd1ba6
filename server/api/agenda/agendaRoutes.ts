import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {EVENT_KINDS} from '@repside/contract/teamEvents';
import {MINUTES_PER_DAY} from '@repside/contract/time';
import {z} from 'zod';
import {createCursorSchema, createPageSchema, instantSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {listAgendaPage, listSessionClashes} from '#server/services/AgendaService/agenda';
import {createFeedUrl, findFeedUrl, renderFeed, revokeFeedUrl} from '#server/services/AgendaService/calendarFeed';

const agendaEntrySchema = z.object({
  id: z.string(),
  kind: z.enum([...EVENT_KINDS, 'session']),
  title: z.string(),
  teamName: z.string().nullable(),
  people: z.array(z.object({id: z.string(), name: z.string()})),
  startAt: instantSchema,
  endAt: instantSchema,
  timeZone: z.string(),
  locationName: z.string(),
  isTimeTbd: z.boolean(),
  isCancelled: z.boolean(),
  isPending: z.boolean(),
  path: z.string(),
});

const agendaItemSchema = agendaEntrySchema.extend({
  clashes: z.array(z.object({id: z.string(), label: z.string(), isSamePerson: z.boolean()})),
}).meta({id: 'AgendaItem'});

export const agendaRoutes: Route[] = [
  defineRoute({
    operationId: 'listAgenda',
    method: 'GET',
    url: '/agenda',
    audience: SELECTABLE_ROLES,
    query: z.object({cursor: createCursorSchema(z.tuple([instantSchema, z.uuid()]))}),
    response: createPageSchema(agendaItemSchema),
    handle: ({context, viewer, query}) => listAgendaPage(context, viewer, query.cursor),
  }),
  defineRoute({
    operationId: 'listSessionClashes',
    method: 'GET',
    url: '/agenda/clashes',
    audience: SELECTABLE_ROLES,
    query: z.object({athleteId: z.uuid(), startAt: instantSchema, minutes: z.coerce.number().int().min(1).max(MINUTES_PER_DAY)}),
    response: z.array(agendaEntrySchema),
    handle: ({context, viewer, query}) => listSessionClashes(context, viewer, query),
  }),
  defineRoute({
    operationId: 'getCalendarFeed',
    method: 'GET',
    url: '/me/calendar-feed',
    audience: SELECTABLE_ROLES,
    response: z.object({url: z.string().nullable()}),
    handle: async ({context, viewer}) => ({url: await findFeedUrl(context, viewer.id)}),
  }),
  defineRoute({
    operationId: 'createCalendarFeed',
    method: 'POST',
    url: '/me/calendar-feed',
    audience: SELECTABLE_ROLES,
    response: z.object({url: z.string()}),
    handle: async ({context, viewer}) => ({url: await createFeedUrl(context, viewer.id)}),
  }),
  defineRoute({
    operationId: 'revokeCalendarFeed',
    method: 'DELETE',
    url: '/me/calendar-feed',
    audience: SELECTABLE_ROLES,
    handle: ({context, viewer}) => revokeFeedUrl(context, viewer.id),
  }),
  defineRoute({
    operationId: 'downloadCalendarFeed',
    method: 'GET',
    url: '/calendars/:token/repside.ics',
    audience: 'public',
    params: z.object({token: z.string().max(100)}),
    produces: 'text/calendar; charset=utf-8',
    handle({context, params, reply}) {
      reply.header('cache-control', 'private, no-store');
      return renderFeed(context, params.token);
    },
  }),
];
