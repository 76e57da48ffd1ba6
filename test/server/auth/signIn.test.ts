import {MINUTE_MS} from '@repside/contract/time';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {setUpStack} from '#test/server/support/setUpStack';
import {readSignInCode} from '#test/support/readSignInCode';

const stack = setUpStack();
const email = 'new.user@example.com';

const sendCodeRequest = (address) => stack.sendRequest(null, 'POST', '/auth/code', {email: address});
const verifyCode = (code) => stack.sendRequest(null, 'POST', '/auth/verify', {email, code});
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');

async function requestCode() {
  await sendCodeRequest(email);
  return readSignInCode(stack, email);
}

test('a mailed code signs a new user in', async () => {
  const {body} = await verifyCode(await requestCode());
  expect(await stack.callApi(body, 'GET', '/me')).toEqual({email, status: 'onboarding', user: null});
});

test('case and spaces in the address are ignored', async () => {
  await sendCodeRequest('  New.User@Example.COM ');
  expect((await verifyCode(readSignInCode(stack, email))).status).toBe(200);
});

test('a code works once', async () => {
  const code = await requestCode();
  const responses = await Promise.all([verifyCode(code), verifyCode(code)]);
  expect(responses.map(({status}) => status).sort()).toEqual([200, 400]);
});

test('a code expires after 10 minutes', async () => {
  const code = await requestCode();
  await stack.advanceClock(10 * MINUTE_MS);
  expect((await verifyCode(code)).body.fieldErrors.code).toMatch(/expired/);
});

test.each([[4, 200], [5, 400]])('after %i wrong tries the right code returns %i', async (wrongCount, expectedStatus) => {
  const code = await requestCode();
  await Promise.all(range(wrongCount).map(() => verifyCode(getWrongCode(code))));
  expect((await verifyCode(code)).status).toBe(expectedStatus);
});

test('the sixth code request for an address is rate-limited', async () => {
  await Promise.all(range(5).map(() => sendCodeRequest(email)));
  expect((await sendCodeRequest(email)).body.code).toBe('rate_limited');
});

test('the reply does not reveal whether an account exists', async () => {
  const member = await createAccount(stack);
  const [known, unknown] = [await sendCodeRequest(member.email), await sendCodeRequest('nobody@example.com')];
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('codes and tokens are not stored in plain text', async () => {
  const {token} = (await verifyCode(await requestCode())).body;
  const code = await requestCode();
  const {rows} = await stack.context.pool.query('select code_hash as hash from sign_in_codes union select token_hash from sessions');
  expect(rows.filter(({hash}) => hash.includes(code) || hash.includes(token))).toEqual([]);
});

test('an unreachable mail server gives "Try again shortly"', async () => {
  stack.mail.isDown = true;
  expect((await sendCodeRequest(email)).body.message).toBe('Try again shortly');
});

test('signing out revokes the token', async () => {
  const member = await createAccount(stack);
  await stack.callApi(member, 'DELETE', '/auth/session');
  expect((await stack.sendRequest(member, 'GET', '/me')).status).toBe(401);
});
