import {staffInvitationSchema} from '@repside/contract/inputs/teams';
import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {getStaffList} from '#server/services/TeamService/rosterViews';
import {answerStaffInvitation, handOverTeam, inviteAssistant, removeAssistant, withdrawStaffInvitation} from '#server/services/TeamService/teamStaff';
import {personSchema} from './teamSchemas';

export const teamStaffRoutes: Route[] = [
  defineRoute({
    operationId: 'getTeamStaff',
    method: 'GET',
    url: '/teams/:id/staff',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    response: z.object({
      coaches: z.array(personSchema.extend({isHead: z.boolean()}).meta({id: 'TeamCoach'})),
      invitations: z.array(z.object({id: z.string(), email: z.string()})),
    }),
    handle: ({context, viewer, params}) => getStaffList(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'inviteTeamAssistant',
    method: 'POST',
    url: '/teams/:id/staff-invitations',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: staffInvitationSchema,
    handle: ({context, viewer, params, body}) => inviteAssistant(context, viewer, params.id, body.email),
  }),
  defineRoute({
    operationId: 'answerStaffInvitation',
    method: 'POST',
    url: '/staff-invitations/:id/answer',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: z.object({status: z.enum(['accepted', 'declined'])}),
    handle: ({context, viewer, params, body}) => answerStaffInvitation(context, viewer, params.id, body.status),
  }),
  defineRoute({
    operationId: 'withdrawStaffInvitation',
    method: 'DELETE',
    url: '/staff-invitations/:id',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => withdrawStaffInvitation(context, viewer, params.id),
  }),
  defineRoute({
    operationId: 'removeTeamAssistant',
    method: 'DELETE',
    url: '/teams/:id/staff/:userId',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema.extend({userId: idParamsSchema.shape.id}),
    handle: ({context, viewer, params}) => removeAssistant(context, viewer, params.id, params.userId),
  }),
  defineRoute({
    operationId: 'handOverTeam',
    method: 'POST',
    url: '/teams/:id/handover',
    audience: SELECTABLE_ROLES,
    params: idParamsSchema,
    body: z.object({userId: idParamsSchema.shape.id}),
    handle: ({context, viewer, params, body}) => handOverTeam(context, viewer, params.id, body.userId),
  }),
];
