import {linkAnswerSchema} from '@repside/contract/inputs/family';
import {z} from 'zod';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {answerLink, declineLink, finishLinkCardCheck, getLinkView, startLinkCardCheck} from '#server/services/FamilyService/answerLink';
import {guardianLinkSchema, linkStatusSchema} from './familySchemas';

const tokenParamsSchema = z.object({token: z.string().max(100)});

// Public because the invited adult may have no account. The e-mailed token is the credential, and it never signs anyone in.
export const guardianLinkRoutes: Route[] = [
  defineRoute({
    operationId: 'getGuardianLink',
    method: 'GET',
    url: '/guardian-links/:token',
    audience: 'public',
    params: tokenParamsSchema,
    response: guardianLinkSchema,
    handle: ({context, params}) => getLinkView(context, params.token),
  }),
  defineRoute({
    operationId: 'answerGuardianLink',
    method: 'PUT',
    url: '/guardian-links/:token',
    audience: 'public',
    params: tokenParamsSchema,
    body: linkAnswerSchema,
    handle: ({context, params, body}) => answerLink(context, params.token, body),
  }),
  defineRoute({
    operationId: 'declineGuardianLink',
    method: 'DELETE',
    url: '/guardian-links/:token',
    audience: 'public',
    params: tokenParamsSchema,
    handle: ({context, params}) => declineLink(context, params.token),
  }),
  defineRoute({
    operationId: 'startGuardianCardCheck',
    method: 'POST',
    url: '/guardian-links/:token/card-check',
    audience: 'public',
    params: tokenParamsSchema,
    response: z.object({url: z.string()}),
    handle: async ({context, params}) => ({url: await startLinkCardCheck(context, params.token)}),
  }),
  defineRoute({
    operationId: 'finishGuardianCardCheck',
    method: 'POST',
    url: '/guardian-links/:token/finish',
    audience: 'public',
    params: tokenParamsSchema,
    response: z.object({status: linkStatusSchema}),
    handle: async ({context, params}) => ({status: await finishLinkCardCheck(context, params.token)}),
  }),
];
