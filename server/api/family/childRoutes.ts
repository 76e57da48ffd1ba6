import {
  childProfileSchema, childSignInSchema, childSignInVerificationSchema, consentChoicesSchema, guardianInviteSchema, newChildSchema,
} from '@repside/contract/inputs/family';
import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {accountExportSchema, cancellationCostSchema, deletionPreviewSchema} from '#server/api/account/accountSchemas';
import {idParamsSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {type ServerContext} from '#server/ServerContext';
import {requireAccountHolder} from '#server/services/AccountService/accountAccess';
import {deleteChild, previewDeletion} from '#server/services/AccountService/deleteAccount';
import {exportAccount} from '#server/services/AccountService/exportAccount';
import {type Session} from '#server/services/AuthService/sessions';
import {previewRevocation, revokeConsent, setPostingConsent} from '#server/services/FamilyService/childConsent';
import {addChild, updateChild} from '#server/services/FamilyService/childProfiles';
import {createChildSignIn, sendChildSignInCode} from '#server/services/FamilyService/childSignIn';
import {createCardCheckLink} from '#server/services/FamilyService/createCardCheckLink';
import {requireDependent} from '#server/services/FamilyService/familyMembers';
import {getChildDetail} from '#server/services/FamilyService/familyViews';
import {inviteSecondGuardian} from '#server/services/FamilyService/sendLinks';
import {previewGuardianRemoval, removeGuardian} from '#server/services/FamilyService/unlinkGuardian';
import {childDetailSchema} from './familySchemas';

const guardianParamsSchema = idParamsSchema.extend({guardianId: z.uuid().toLowerCase()});

async function requireDependentId(context: ServerContext, session: Session, childId: string): Promise<string> {
  return (await requireDependent(context, requireAccountHolder(context, session).id, childId)).id;
}

// The routes with the audience `session` are a guardian's privacy rights, which a waitlisted guardian has too.
export const childRoutes: Route[] = [
  defineRoute({
    operationId: 'addChild',
    method: 'POST',
    url: '/children',
    audience: ROLES,
    body: newChildSchema,
    response: z.object({id: z.string(), needsConsent: z.boolean()}),
    handle: ({context, viewer, body}) => addChild(context, viewer, body),
  }),
  defineRoute({
    operationId: 'getChild',
    method: 'GET',
    url: '/children/:id',
    audience: 'session',
    params: idParamsSchema,
    response: childDetailSchema,
    handle: ({context, session, params}) => getChildDetail(context, requireAccountHolder(context, session), params.id),
  }),
  defineRoute({
    operationId: 'updateChild',
    method: 'PUT',
    url: '/children/:id',
    audience: ROLES,
    params: idParamsSchema,
    body: childProfileSchema,
    handle: ({context, viewer, params, body}) => updateChild(context, viewer, params.id, body),
  }),
  defineRoute({
    operationId: 'requestChildSignInCode',
    method: 'POST',
    url: '/children/:id/sign-in/code',
    audience: ROLES,
    params: idParamsSchema,
    body: childSignInSchema,
    handle: ({context, viewer, params, body, request}) => sendChildSignInCode(context, {guardian: viewer, childId: params.id, ipAddress: request.ip}, body),
  }),
  defineRoute({
    operationId: 'createChildSignIn',
    method: 'POST',
    url: '/children/:id/sign-in',
    audience: ROLES,
    params: idParamsSchema,
    body: childSignInVerificationSchema,
    handle: ({context, viewer, params, body, request}) => createChildSignIn(context, {guardian: viewer, childId: params.id, ipAddress: request.ip}, body),
  }),
  defineRoute({
    operationId: 'startChildConsent',
    method: 'POST',
    url: '/children/:id/consent',
    audience: 'session',
    params: idParamsSchema,
    body: consentChoicesSchema,
    response: z.object({token: z.string()}),
    async handle({context, session, params, body}) {
      return {token: await createCardCheckLink(context, requireAccountHolder(context, session), params.id, body.allowsPosting)};
    },
  }),
  defineRoute({
    operationId: 'setPostingConsent',
    method: 'PATCH',
    url: '/children/:id/consent',
    audience: 'session',
    params: idParamsSchema,
    body: z.object({allowsPosting: z.boolean()}),
    handle: ({context, session, params, body}) => setPostingConsent(context, requireAccountHolder(context, session), params.id, body.allowsPosting),
  }),
  defineRoute({
    operationId: 'previewConsentRevocation',
    method: 'GET',
    url: '/children/:id/consent/revocation',
    audience: 'session',
    params: idParamsSchema,
    response: cancellationCostSchema,
    handle: ({context, session, params}) => previewRevocation(context, requireAccountHolder(context, session).id, params.id),
  }),
  defineRoute({
    operationId: 'revokeChildConsent',
    method: 'DELETE',
    url: '/children/:id/consent',
    audience: 'session',
    params: idParamsSchema,
    handle: ({context, session, params}) => revokeConsent(context, requireAccountHolder(context, session), params.id),
  }),
  defineRoute({
    operationId: 'exportChildData',
    method: 'GET',
    url: '/children/:id/export',
    audience: 'session',
    params: idParamsSchema,
    response: accountExportSchema,
    handle: async ({context, session, params}) => exportAccount(context, session, await requireDependentId(context, session, params.id)),
  }),
  defineRoute({
    operationId: 'previewChildDeletion',
    method: 'GET',
    url: '/children/:id/deletion',
    audience: 'session',
    params: idParamsSchema,
    response: deletionPreviewSchema,
    handle: async ({context, session, params}) => previewDeletion(context, await requireDependentId(context, session, params.id)),
  }),
  defineRoute({
    operationId: 'deleteChild',
    method: 'DELETE',
    url: '/children/:id',
    audience: 'session',
    params: idParamsSchema,
    handle: ({context, session, params}) => deleteChild(context, requireAccountHolder(context, session).id, params.id),
  }),
  defineRoute({
    operationId: 'inviteSecondGuardian',
    method: 'POST',
    url: '/children/:id/guardians',
    audience: ROLES,
    params: idParamsSchema,
    body: guardianInviteSchema,
    handle: ({context, viewer, params, body}) => inviteSecondGuardian(context, viewer, params.id, body.email),
  }),
  defineRoute({
    operationId: 'previewGuardianRemoval',
    method: 'GET',
    url: '/children/:id/guardians/:guardianId/removal',
    audience: 'session',
    params: guardianParamsSchema,
    response: cancellationCostSchema,
    handle: ({context, session, params}) => previewGuardianRemoval(context, requireAccountHolder(context, session).id, params.id, params.guardianId),
  }),
  defineRoute({
    operationId: 'removeGuardian',
    method: 'DELETE',
    url: '/children/:id/guardians/:guardianId',
    audience: 'session',
    params: guardianParamsSchema,
    handle: ({context, session, params}) => removeGuardian(context, requireAccountHolder(context, session).id, params.id, params.guardianId),
  }),
];
