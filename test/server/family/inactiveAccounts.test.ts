import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {describe, expect, test} from 'vitest';
import {WebSocket} from 'ws';
import {createAccount, linkGuardian} from '#dev/factories/createAccount';
import {publishEvents} from '#server/services/RealtimeService/publishEvents';
import {openSocket} from '#test/server/support/openSocket';
import {setUpStack} from '#test/server/support/setUpStack';
import openApiDocument from '../../../contract/openapi.json';

const stack = setUpStack();

const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({path, method: method.toUpperCase(), ...operation})));

// These ignore the session. Add one only if it reveals nothing personal without a secret in its URL or body.
const PUBLIC_OPERATIONS = [
  'requestSignInCode', 'verifySignInCode', 'getZip', 'getServiceInfo', 'getImage', 'getVideoMedia', 'getProcessorReturnPage',
  'getHealth', 'getReadiness', 'receivePlatformWebhook', 'receiveAccountWebhook', 'claimEarnings', 'downloadCalendarFeed',
  'getGuardianLink', 'answerGuardianLink', 'declineGuardianLink', 'startGuardianCardCheck', 'finishGuardianCardCheck',
];

const SESSION_OPERATIONS = ['getAccount', 'signOut'];
const OWN_DATA_OPERATIONS = ['updateHomeZip', 'exportAccountData', 'previewAccountDeletion', 'deleteAccount'];
const GUARDIAN_OPERATIONS = [
  'getFamily', 'getChild', 'startChildConsent', 'setPostingConsent', 'revokeChildConsent', 'exportChildData', 'previewChildDeletion', 'deleteChild', 'removeGuardian',
  'previewConsentRevocation', 'previewGuardianRemoval',
];

// Valid for every operation with the audience `session`, so that validation does not answer before the access check.
const REQUEST_BODY = {
  email: 'parent@example.com', zip: '02108', isGuardian: true, allowsPosting: true, role: 'athlete', name: 'Noa Vance', username: 'noa_again', birthDate: '2000-01-01',
};

async function createRevokedChild() {
  const [parent, child] = [await createAccount(stack, {role: 'parent'}), await createAccount(stack, {age: 10})];
  await linkGuardian(stack, parent, child);
  await stack.callApi(parent, 'DELETE', `/children/${child.id}/consent`);
  return child;
}

async function createDeletedUser() {
  const user = await createAccount(stack);
  await stack.callApi(user, 'DELETE', '/me');
  return user;
}

const LOCKED_ACCOUNTS = [
  ['a child without consent', () => createAccount(stack, {age: 10}), [...SESSION_OPERATIONS, 'getConsentRequest', 'inviteOwnGuardian']],
  ['a revoked child', createRevokedChild, [...SESSION_OPERATIONS, 'getConsentRequest']],
  ['a waitlisted child', () => createAccount(stack, {age: 10, zip: '02134'}), SESSION_OPERATIONS],
  ['a waitlisted adult', () => createAccount(stack, {zip: '02134'}), [...SESSION_OPERATIONS, ...OWN_DATA_OPERATIONS, ...GUARDIAN_OPERATIONS]],
];

async function listAdmittedOperations(createUser) {
  const admittedIds = [];
  let user = await createUser();
  for (const {operationId, method, path} of OPERATIONS.filter((operation) => !PUBLIC_OPERATIONS.includes(operation.operationId))) {
    const {status} = await stack.sendRequest(user, method, path.replace(/{[^}]+}/g, randomUUID()), method === 'GET' ? undefined : REQUEST_BODY);
    if (status === 401 || status === 403) continue;
    admittedIds.push(operationId);
    // The operation may have ended the session.
    user = await createUser();
  }
  return admittedIds;
}

test('only the listed operations are public', () => {
  const publicIds = OPERATIONS.filter((operation) => operation['x-audience'] === 'public').map(({operationId}) => operationId);
  expect(publicIds.toSorted()).toEqual(PUBLIC_OPERATIONS.toSorted());
});

describe.each(LOCKED_ACCOUNTS)('%s', (description, createUser, allowedIds) => {
  test('is refused by every operation outside the allow-list', async () => {
    expect((await listAdmittedOperations(createUser)).toSorted()).toEqual(allowedIds.toSorted());
  });

  test('receives no content on the socket', async () => {
    const user = await createUser();
    const events = await openSocket(stack, user);
    await publishEvents(stack.context, [{identityId: user.authId, event: {type: 'changed', push: {title: 'Practice moved', text: 'Court 2', path: '/teams'}}}]);
    await expect.poll(() => events).toEqual([{type: 'changed'}]);
  });
});

describe('a deleted user', () => {
  test('is refused by every operation', async () => {
    expect(await listAdmittedOperations(createDeletedUser)).toEqual([]);
  });

  test('cannot open the socket', async () => {
    const {token} = await createDeletedUser();
    const messages = [];
    const socket = new WebSocket(`${stack.context.settings.PUBLIC_URL}/realtime`);
    socket.on('open', () => socket.send(token)).on('message', (message) => messages.push(message));
    await once(socket, 'close');
    expect(messages).toEqual([]);
  });
});
