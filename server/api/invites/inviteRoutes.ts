import {SELECTABLE_ROLES} from '@repside/contract/roles';
import {sortBy} from 'es-toolkit';
import {z} from 'zod';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {listFacilityInvites} from '#server/services/FacilityService/linkViews';
import {listFamilyInvites} from '#server/services/FamilyService/familyInvites';
import {listTeamInvites} from '#server/services/TeamService/teamInvites';
import {inviteItemSchema} from './inviteSchemas';

const INVITE_SOURCES = [listTeamInvites, listFacilityInvites, listFamilyInvites];

export const inviteRoutes: Route[] = [
  defineRoute({
    operationId: 'listInvites',
    method: 'GET',
    url: '/invites',
    audience: SELECTABLE_ROLES,
    response: z.array(inviteItemSchema),
    async handle({context, viewer}) {
      const invites = (await Promise.all(INVITE_SOURCES.map((listInvites) => listInvites(context, viewer)))).flat();
      return sortBy(invites, [({status}) => status !== 'pending', ({createdAt}) => -createdAt.getTime()]);
    },
  }),
];
