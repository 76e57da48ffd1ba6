import {guardianInviteSchema} from '@repside/contract/inputs/family';
import {ROLES} from '@repside/contract/roles';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {requireAccountHolder} from '#server/services/AccountService/accountAccess';
import {approveLink} from '#server/services/FamilyService/completeLink';
import {cancelLink, getConsentRequest} from '#server/services/FamilyService/familyInvites';
import {getFamily} from '#server/services/FamilyService/familyViews';
import {inviteOwnGuardian} from '#server/services/FamilyService/sendLinks';
import {consentRequestSchema, familySchema} from './familySchemas';

export const familyRoutes: Route[] = [
  defineRoute({
    operationId: 'getFamily',
    method: 'GET',
    url: '/family',
    audience: 'session',
    response: familySchema,
    handle: ({context, session}) => getFamily(context, requireAccountHolder(context, session)),
  }),
  defineRoute({
    operationId: 'getConsentRequest',
    method: 'GET',
    url: '/me/consent',
    audience: 'session',
    response: consentRequestSchema,
    handle: ({context, session}) => getConsentRequest(context, session),
  }),
  defineRoute({
    operationId: 'inviteOwnGuardian',
    method: 'POST',
    url: '/guardian-invites',
    audience: 'session',
    body: guardianInviteSchema,
    handle: ({context, session, body}) => inviteOwnGuardian(context, session, body.email),
  }),
  defineRoute({
    operationId: 'approveGuardianInvite',
    method: 'POST',
    url: '/guardian-invites/:id/approve',
    audience: ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => approveLink(context, viewer.id, params.id),
  }),
  defineRoute({
    operationId: 'cancelGuardianInvite',
    method: 'DELETE',
    url: '/guardian-invites/:id',
    audience: ROLES,
    params: idParamsSchema,
    handle: ({context, viewer, params}) => cancelLink(context, viewer, params.id),
  }),
];
