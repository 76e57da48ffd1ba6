import {signUpSchema} from '@repside/contract/inputs/account';
import {codeRequestSchema, codeVerificationSchema} from '@repside/contract/inputs/auth';
import {zipSchema} from '@repside/contract/inputs/fields';
import {ACCOUNT_STATUSES, ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {instantSchema} from '#server/api/commonSchemas';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {revokeSession} from '#server/services/AuthService/sessions';
import {sendSignInCode, verifySignInCode} from '#server/services/AuthService/signInCodes';
import {requireZip} from '#server/services/PlaceService/requireZip';
import {completeOnboarding} from '#server/services/UserService/completeOnboarding';
import {getAccount} from '#server/services/UserService/getAccount';

const memberSchema = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  name: z.string(),
  username: z.string().nullable(),
  birthDate: z.string(),
  age: z.number(),
  zip: z.string(),
  city: z.string(),
  state: z.string(),
  timeZone: z.string(),
  avatarImageId: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  createdAt: instantSchema,
}).meta({id: 'Member'});

const accountSchema = z.object({email: z.string(), status: z.enum(ACCOUNT_STATUSES), user: memberSchema.nullable()}).meta({id: 'Account'});

export const authRoutes: Route[] = [
  defineRoute({
    operationId: 'requestSignInCode',
    method: 'POST',
    url: '/auth/code',
    audience: 'public',
    body: codeRequestSchema,
    handle: ({context, body, request}) => sendSignInCode(context, body.email, request.ip),
  }),
  defineRoute({
    operationId: 'verifySignInCode',
    method: 'POST',
    url: '/auth/verify',
    audience: 'public',
    body: codeVerificationSchema,
    response: z.object({token: z.string()}),
    handle: async ({context, body, request}) => ({token: await verifySignInCode(context, body.email, body.code, request.ip)}),
  }),
  defineRoute({
    operationId: 'signOut',
    method: 'DELETE',
    url: '/auth/session',
    audience: 'session',
    handle: ({context, session}) => revokeSession(context, session),
  }),
  defineRoute({
    operationId: 'getAccount',
    method: 'GET',
    url: '/me',
    audience: 'session',
    response: accountSchema,
    handle: ({context, session}) => getAccount(context, session),
  }),
  defineRoute({
    operationId: 'completeOnboarding',
    method: 'POST',
    url: '/onboarding',
    audience: 'session',
    body: signUpSchema,
    handle: ({context, session, body}) => completeOnboarding(context, session, body),
  }),
  defineRoute({
    operationId: 'getZip',
    method: 'GET',
    url: '/zips/:zip',
    audience: 'public',
    params: z.object({zip: zipSchema}),
    response: z.object({city: z.string(), state: z.string(), timeZone: z.string()}),
    handle: ({context, params}) => requireZip(context, params.zip),
  }),
];
