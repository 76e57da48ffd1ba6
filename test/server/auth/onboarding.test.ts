import {randomBytes} from 'node:crypto';
import {expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {createSession, upsertIdentity} from '#server/services/AuthService/sessions';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack();

async function onboardUser(overrides) {
  const username = `new_${randomBytes(4).toString('hex')}`;
  const user = {token: await createSession(stack.context, await upsertIdentity(stack.context, `${username}@example.com`))};
  const input = {role: 'athlete', name: 'Noa Vance', username, birthDate: '2000-05-05', zip: '78701', ...overrides};
  const {body} = await stack.sendRequest(user, 'POST', '/onboarding', input);
  return {user, fieldErrors: body.fieldErrors, account: await stack.callApi(user, 'GET', '/me')};
}

test('typed values are normalised, and the ZIP fills in city and state', async () => {
  const {account} = await onboardUser({name: ' Noa   Vance ', username: ' @Noa_V ', zip: ' 78701-1234 '});
  expect(account).toMatchObject({status: 'active', user: {name: 'Noa Vance', username: 'noa_v', zip: '78701', city: 'Austin', state: 'TX'}});
});

test.each([
  [{role: 'admin'}, 'role'],
  [{role: 'trainer', birthDate: '2009-03-02'}, 'birthDate'],
  [{birthDate: '2030-01-01'}, 'birthDate'],
  [{username: 'a b'}, 'username'],
  [{zip: '00000'}, 'zip'],
])('%o is refused at field %s', async (overrides, field) => {
  expect(Object.keys((await onboardUser(overrides)).fieldErrors)).toEqual([field]);
});

test('a taken username is refused', async () => {
  const {username} = await createAccount(stack);
  expect((await onboardUser({username})).fieldErrors.username).toBe('That username is taken');
});

test.each([
  [{zip: '02134'}, 'waitlisted'],
  [{birthDate: '2014-03-02'}, 'awaiting_consent'],
  [{birthDate: '2014-03-01'}, 'active'],
  [{role: 'coach', birthDate: '2009-03-01'}, 'active'],
])('%o gives status %s', async (overrides, status) => {
  expect((await onboardUser(overrides)).account.status).toBe(status);
});

test('a new parent gets a notice that opens Family', async () => {
  const {user} = await onboardUser({role: 'parent'});
  expect((await stack.callApi(user, 'GET', '/activities')).items).toMatchObject([{title: 'Welcome to Repside', path: '/family'}]);
});
