import {NOTICE_CATEGORIES} from '@repside/contract/events';
import {homeZipSchema, noticePreferenceSchema, profileSchema} from '@repside/contract/inputs/account';
import {ROLES} from '@repside/contract/roles';
import {z} from 'zod';
import {defineRoute, type Route} from '#server/api/defineRoute';
import {requireAccountHolder, requireDeletionRight} from '#server/services/AccountService/accountAccess';
import {deleteAccount, previewDeletion} from '#server/services/AccountService/deleteAccount';
import {exportAccount} from '#server/services/AccountService/exportAccount';
import {revokeAllSessions} from '#server/services/AuthService/sessions';
import {getUser} from '#server/services/UserService/getAccount';
import {setNoticePreference} from '#server/services/UserService/noticePreferences';
import {updateProfile} from '#server/services/UserService/updateProfile';
import {accountExportSchema, deletionPreviewSchema} from './accountSchemas';

const categoryListSchema = z.array(z.enum(NOTICE_CATEGORIES));

export const accountRoutes: Route[] = [
  defineRoute({
    operationId: 'updateProfile',
    method: 'PUT',
    url: '/me/profile',
    audience: ROLES,
    body: profileSchema,
    handle: ({context, viewer, body}) => updateProfile(context, viewer.id, viewer.id, body),
  }),
  defineRoute({
    operationId: 'updateHomeZip',
    method: 'PUT',
    url: '/me/zip',
    audience: 'session',
    body: homeZipSchema,
    handle({context, session, body}) {
      const {id} = requireAccountHolder(context, session);
      return updateProfile(context, id, id, body);
    },
  }),
  defineRoute({
    operationId: 'getNoticePreferences',
    method: 'GET',
    url: '/me/notice-preferences',
    audience: ROLES,
    response: z.object({mutedPushCategories: categoryListSchema, mutedEmailCategories: categoryListSchema}).meta({id: 'NoticePreferences'}),
    handle: ({context, viewer}) => getUser(context, viewer.id),
  }),
  defineRoute({
    operationId: 'setNoticePreference',
    method: 'PATCH',
    url: '/me/notice-preferences',
    audience: ROLES,
    body: noticePreferenceSchema,
    handle: ({context, viewer, body}) => setNoticePreference(context, viewer.id, body),
  }),
  defineRoute({
    operationId: 'signOutEverywhere',
    method: 'DELETE',
    url: '/auth/sessions',
    audience: ROLES,
    handle: ({context, session}) => revokeAllSessions(context, session.identityId),
  }),
  defineRoute({
    operationId: 'exportAccountData',
    method: 'GET',
    url: '/me/export',
    audience: 'session',
    response: accountExportSchema,
    handle: ({context, session}) => exportAccount(context, session, requireAccountHolder(context, session).id),
  }),
  defineRoute({
    operationId: 'previewAccountDeletion',
    method: 'GET',
    url: '/me/deletion',
    audience: 'session',
    response: deletionPreviewSchema,
    handle: ({context, session}) => previewDeletion(context, requireDeletionRight(context, session).id),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    method: 'DELETE',
    url: '/me',
    audience: 'session',
    handle: ({context, session}) => deleteAccount(context, requireDeletionRight(context, session).id),
  }),
  defineRoute({
    operationId: 'getServiceInfo',
    method: 'GET',
    url: '/service',
    audience: 'public',
    response: z.object({supportEmail: z.string(), launchStates: z.array(z.string())}),
    handle: ({context: {settings}}) => ({supportEmail: settings.SUPPORT_EMAIL, launchStates: settings.LAUNCH_STATES}),
  }),
];
