import {eventInputSchema, seriesScopeSchema} from '@repside/contract/inputs/teamEvents';
import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {ANSWER_FILTERS, RSVP_ANSWERS} from '@repside/contract/teamEvents';
import {z} from 'zod';
import {createCursorSchema, createPageSchema, idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {cancelEvent, createEvent, deleteEvent, restoreEvent, updateEvent} from '#server/services/TeamEventService/eventChanges';
import {getEventDetail, listEventPlayers} from '#server/services/TeamEventService/eventDetail';
import {remindUnanswered} from '#server/services/TeamEventService/eventReminders';
import {answerEvent, recordAttendance} from '#server/services/TeamEventService/eventResponses';
import {listEventPage} from '#server/services/TeamEventService/eventViews';
import {listTeamVenues} from '#server/services/TeamEventService/teamVenues';
import {personSchema, playerCursorSchema, teamEventSchema} from './teamSchemas';

const memberIdSchema = idParamsSchema.shape.id;

const eventDetailSchema = z.object({
  event: teamEventSchema,
  teamName: z.string(),
  playerCount: z.number(),
  canManage: z.boolean(),
  canTakeAttendance: z.boolean(),
  tournament: teamEventSchema.nullable(),
  games: z.array(teamEventSchema),
}).meta({id: 'TeamEventDetail'});

const eventPlayerSchema = personSchema.extend({
  jerseyNumber: z.string(),
  answer: z.enum(RSVP_ANSWERS).nullable(),
  isPresent: z.boolean().nullable(),
}).meta({id: 'TeamEventPlayer'});

export const teamEventRoutes: Route[] = [
  defineRoute({
    operationId: 'listTeamEvents',
    method: 'GET',
    url: '/teams/:id/events',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    query: z.object({period: z.enum(['upcoming', 'past']).default('upcoming'), cursor: createCursorSchema(z.tuple([z.iso.datetime(), z.uuid()]))}),
    response: createPageSchema(teamEventSchema),
    handle: ({context, viewer, params, query}) => listEventPage(context, viewer, params.id, query),
  }),
  defineRoute({
    operationId: 'listTeamVenues',
    method: 'GET',
    url: '/teams/:id/venues',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    response: z.array(teamEventSchema.pick({locationName: true, locationAddress: true, timeZone: true}).meta({id: 'TeamVenue'})),
    handle: ({context, viewer, params}) => listTeamVenues(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'createTeamEvent',
    method: 'POST',
    url: '/teams/:id/events',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: eventInputSchema,
    response: z.object({id: z.string()}),
    handle: ({context, viewer, params, body}) => createEvent(context, viewer, params.id, body),
  }),
  defineRoute({
    operationId: 'getTeamEvent',
    method: 'GET',
    url: '/team-events/:id',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    response: eventDetailSchema,
    handle: ({context, viewer, params}) => getEventDetail(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'listTeamEventPlayers',
    method: 'GET',
    url: '/team-events/:id/players',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    query: z.object({answer: z.enum(ANSWER_FILTERS).default('all'), cursor: playerCursorSchema}),
    response: createPageSchema(eventPlayerSchema),
    handle: ({context, viewer, params, query}) => listEventPlayers(context, viewer, params.id, query),
  }),
  defineRoute({
    operationId: 'updateTeamEvent',
    method: 'PUT',
    url: '/team-events/:id',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: eventInputSchema,
    handle: ({context, viewer, params, body}) => updateEvent(context, viewer, params.id, body),
  }),
  defineRoute({
    operationId: 'cancelTeamEvent',
    method: 'POST',
    url: '/team-events/:id/cancel',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: z.object({scope: seriesScopeSchema}),
    handle: ({context, viewer, params, body}) => cancelEvent(context, viewer, params.id, body.scope),
  }),
  defineRoute({
    operationId: 'restoreTeamEvent',
    method: 'POST',
    url: '/team-events/:id/restore',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => restoreEvent(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'deleteTeamEvent',
    method: 'DELETE',
    url: '/team-events/:id',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    query: z.object({scope: seriesScopeSchema.default('one')}),
    handle: ({context, viewer, params, query}) => deleteEvent(context, viewer, params.id, query.scope),
  }),
  defineRoute({
    operationId: 'answerTeamEvent',
    method: 'PUT',
    url: '/team-events/:id/answer',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: z.object({memberId: memberIdSchema, answer: z.enum(RSVP_ANSWERS)}),
    handle: ({context, viewer, params, body}) => answerEvent(context, viewer, params.id, body),
  }),
  defineRoute({
    operationId: 'remindTeamEvent',
    method: 'POST',
    url: '/team-events/:id/remind',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    response: z.object({remindedCount: z.number()}),
    handle: ({context, viewer, params}) => remindUnanswered(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'recordTeamAttendance',
    method: 'PUT',
    url: '/team-events/:id/attendance',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: z.object({entries: z.array(z.object({memberId: memberIdSchema, isPresent: z.boolean()})).max(500)}),
    handle: ({context, viewer, params, body}) => recordAttendance(context, viewer, params.id, body.entries),
  }),
];
