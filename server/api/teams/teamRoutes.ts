import {teamInputSchema} from '@repside/contract/inputs/teams';
import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {TEAM_CREATOR_ROLES} from '@repside/contract/teams';
import {z} from 'zod';
import {activitySchema} from '#server/api/activities/activitySchemas';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {inviteItemSchema} from '#server/api/invites/inviteSchemas';
import {listRecentActivities} from '#server/services/NoticeService/activityStream';
import {listTeamInvites} from '#server/services/TeamService/teamInvites';
import {createTeam, regenerateInviteCode, setTeamArchived, updateTeam} from '#server/services/TeamService/teamLifecycle';
import {getTeamDashboard, listTeamSummaries} from '#server/services/TeamService/teamSummaries';
import {teamEventSchema, teamListItemSchema, teamSchema} from './teamSchemas';

export const teamRoutes: Route[] = [
  defineRoute({
    operationId: 'getCoachHome',
    method: 'GET',
    url: '/coach/home',
    audience: ['coach'],
    response: z.object({teams: z.array(teamListItemSchema), activities: z.array(activitySchema)}),
    async handle({context, viewer}) {
      const [teams, activities] = await Promise.all([listTeamSummaries(context, viewer), listRecentActivities(context, viewer.id)]);
      return {teams: teams.filter(({team}) => team.isStaff && !team.isArchived), activities};
    },
  }),
  defineRoute({
    operationId: 'listTeams',
    method: 'GET',
    url: '/teams',
    audience: SELECTABLE_ROLES,
    response: z.object({teams: z.array(teamListItemSchema), invites: z.array(inviteItemSchema.extend({isForStaff: z.boolean()}).meta({id: 'TeamInvite'}))}),
    async handle({context, viewer}) {
      const [teams, invites] = await Promise.all([listTeamSummaries(context, viewer), listTeamInvites(context, viewer)]);
      return {teams, invites: invites.filter(({direction, status}) => direction === 'received' && status === 'pending')};
    },
  }),
  defineRoute({
    operationId: 'createTeam',
    method: 'POST',
    url: '/teams',
    audience: TEAM_CREATOR_ROLES,
    body: teamInputSchema,
    response: z.object({id: z.string(), inviteCode: z.string()}),
    handle: ({context, viewer, body}) => createTeam(context, viewer, body),
  }),
  defineRoute({
    operationId: 'getTeamDashboard',
    method: 'GET',
    url: '/teams/:id',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    response: z.object({
      team: teamSchema,
      events: z.array(teamEventSchema),
      announcement: z.object({id: z.string(), text: z.string(), isPinned: z.boolean()}).nullable(),
      loneMinorName: z.string().nullable(),
    }).meta({id: 'TeamDashboard'}),
    handle: ({context, viewer, params}) => getTeamDashboard(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'updateTeam',
    method: 'PUT',
    url: '/teams/:id',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: teamInputSchema,
    handle: ({context, viewer, params, body}) => updateTeam(context, viewer, params.id, body),
  }),
  defineRoute({
    operationId: 'setTeamArchived',
    method: 'PUT',
    url: '/teams/:id/archived',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: z.object({isArchived: z.boolean()}),
    handle: ({context, viewer, params, body}) => setTeamArchived(context, viewer, params.id, body.isArchived),
  }),
  defineRoute({
    operationId: 'regenerateTeamCode',
    method: 'POST',
    url: '/teams/:id/code',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => regenerateInviteCode(context, viewer, params.id),
  }),
];
