import {createLineSchema} from '@repside/contract/inputs/fields';
import {inviteCodeSchema, joinTeamSchema, playerDetailsSchema, playerInvitationSchema} from '@repside/contract/inputs/teams';
import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {MEMBER_STATUSES} from '@repside/contract/teams';
import {z} from 'zod';
import {createPageSchema, idParamsSchema, instantSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {getTeamByCode, joinTeam} from '#server/services/TeamService/joinTeam';
import {acceptMember, removeMember, updateMember} from '#server/services/TeamService/memberActions';
import {invitePlayer} from '#server/services/TeamService/playerInvitations';
import {getPlayerRecord} from '#server/services/TeamService/playerRecords';
import {listRosterPage} from '#server/services/TeamService/rosterViews';
import {personSchema, playerCursorSchema, teamIdentitySchema} from './teamSchemas';

const playerSchema = personSchema.extend({
  status: z.enum(MEMBER_STATUSES),
  jerseyNumber: z.string(),
  position: z.string(),
  age: z.number().nullable(),
  isOverAge: z.boolean(),
}).meta({id: 'TeamPlayer'});

const playerRecordSchema = playerSchema.extend({
  teamId: z.string(),
  birthDate: z.string().nullable(),
  contactPhone: z.string(),
  contacts: z.array(z.object({name: z.string(), email: z.string()})),
  expiresAt: instantSchema.nullable(),
  presentCount: z.number(),
  absentCount: z.number(),
}).meta({id: 'TeamPlayerRecord'});

export const teamRosterRoutes: Route[] = [
  defineRoute({
    operationId: 'getTeamByCode',
    method: 'GET',
    url: '/team-codes/:code',
    audience: SELECTABLE_ROLES,
    params: z.object({code: inviteCodeSchema}),
    response: teamIdentitySchema,
    handle: ({context, viewer, params, request}) => getTeamByCode(context, viewer, params.code, request.ip),
  }),
  defineRoute({
    operationId: 'joinTeam',
    method: 'POST',
    url: '/teams/join',
    audience: SELECTABLE_ROLES,
    body: joinTeamSchema,
    response: z.object({teamId: z.string()}),
    handle: ({context, viewer, body, request}) => joinTeam(context, viewer, body, request.ip),
  }),
  defineRoute({
    operationId: 'listTeamPlayers',
    method: 'GET',
    url: '/teams/:id/roster',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    query: z.object({text: createLineSchema(80).default(''), cursor: playerCursorSchema}),
    response: createPageSchema(playerSchema),
    handle: ({context, viewer, params, query}) => listRosterPage(context, viewer, params.id, query),
  }),
  defineRoute({
    operationId: 'inviteTeamPlayer',
    method: 'POST',
    url: '/teams/:id/members',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: playerInvitationSchema,
    handle: ({context, viewer, params, body}) => invitePlayer(context, viewer, params.id, body),
  }),
  defineRoute({
    operationId: 'getTeamPlayerRecord',
    method: 'GET',
    url: '/team-members/:id',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    response: playerRecordSchema,
    handle: ({context, viewer, params}) => getPlayerRecord(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'updateTeamMember',
    method: 'PUT',
    url: '/team-members/:id',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: playerDetailsSchema,
    handle: ({context, viewer, params, body}) => updateMember(context, viewer, params.id, body),
  }),
  defineRoute({
    operationId: 'acceptTeamMember',
    method: 'POST',
    url: '/team-members/:id/accept',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => acceptMember(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'removeTeamMember',
    method: 'DELETE',
    url: '/team-members/:id',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => removeMember(context, viewer, params.id),
  }),
];
