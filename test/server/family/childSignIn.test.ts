import {randomBytes} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '@repside/contract/time';
import {describe, expect, test} from 'vitest';
import {createAccount, createManagedChild, linkGuardian} from '#dev/factories/createAccount';
import {setUpStack} from '#test/server/support/setUpStack';
import {readChildSignInCode} from '#test/support/readChildSignInCode';
import {readSignInCode} from '#test/support/readSignInCode';
import {answerLink, generateEmail, getStatus, listChildIds, runCardCheck, sendLink, signInByEmail} from './familyActions';

const stack = setUpStack();

async function createFamily({age = 15, email = generateEmail(), username = `child_${randomBytes(4).toString('hex')}`} = {}) {
  const parent = await createAccount(stack, {role: 'parent', name: 'Robin Lund'});
  const child = await createManagedChild(stack, parent, 'Sky Lund', age);
  const childUrl = `/children/${child.id}`;
  const requestCode = () => stack.sendRequest(parent, 'POST', `${childUrl}/sign-in/code`, {email, username});
  const submitCode = (code = readChildSignInCode(stack, email)) => stack.sendRequest(parent, 'POST', `${childUrl}/sign-in`, {email, username, code});
  /** Returns the child's session. */
  async function createSignIn() {
    await requestCode();
    await submitCode();
    return signInByEmail(stack, email);
  }
  return {parent, child, childUrl, email, username, requestCode, submitCode, createSignIn};
}

const listActivityTitles = async (user) => (await stack.callApi(user, 'GET', '/activities')).items.map(({title}) => title);

test.each([9, 15, 18])('a managed %i-year-old signs in to the same profile', async (age) => {
  const {child, username, createSignIn} = await createFamily({age});
  expect(await stack.callApi(await createSignIn(), 'GET', '/me')).toMatchObject({status: 'active', user: {id: child.id, username}});
});

test.each([[9, 1], [15, 1], [18, 0]])('after a %i-year-old gets a sign-in, the parent has %i children', async (age, expectedCount) => {
  const {parent, createSignIn} = await createFamily({age});
  await createSignIn();
  expect(await listChildIds(stack, parent)).toHaveLength(expectedCount);
});

test.each([[9, 200], [15, 403]])('after a %i-year-old gets a sign-in, the export by the parent returns %i', async (age, expectedStatus) => {
  const {parent, childUrl, createSignIn} = await createFamily({age});
  await createSignIn();
  expect((await stack.sendRequest(parent, 'GET', `${childUrl}/export`)).status).toBe(expectedStatus);
});

test('revoking consent locks the sign-in of a child under 13', async () => {
  const {parent, childUrl, createSignIn} = await createFamily({age: 9});
  const childSession = await createSignIn();
  await stack.callApi(parent, 'DELETE', `${childUrl}/consent`);
  expect(await getStatus(stack, childSession)).toBe('awaiting_consent');
});

test('no code is sent for a locked child', async () => {
  const {parent, childUrl, email, requestCode} = await createFamily({age: 9});
  await stack.callApi(parent, 'DELETE', `${childUrl}/consent`);
  expect([(await requestCode()).status, stack.mail.listMessagesTo(email)]).toEqual([409, []]);
});

test('a code that was sent before a revocation is refused', async () => {
  const {parent, childUrl, requestCode, submitCode} = await createFamily({age: 9});
  await requestCode();
  await stack.callApi(parent, 'DELETE', `${childUrl}/consent`);
  expect((await submitCode()).body.message).toBe('Give consent for Sky first');
});

test('the address opens nothing until the guardian has entered the code', async () => {
  const {email, requestCode} = await createFamily();
  await requestCode();
  expect(await getStatus(stack, await signInByEmail(stack, email))).toBe('onboarding');
});

test('the code does not work as a sign-in code', async () => {
  const {email, requestCode} = await createFamily();
  await requestCode();
  expect((await stack.sendRequest(null, 'POST', '/auth/verify', {email, code: readChildSignInCode(stack, email)})).body.message).toMatch(/isn’t right/);
});

test('a sign-in code does not confirm the address', async () => {
  const {email, submitCode} = await createFamily();
  await stack.callApi(null, 'POST', '/auth/code', {email});
  expect((await submitCode(readSignInCode(stack, email))).body.message).toMatch(/isn’t right/);
});

test('the code does not work for another child', async () => {
  const {email, requestCode} = await createFamily();
  await requestCode();
  expect((await (await createFamily({email})).submitCode()).body.message).toMatch(/isn’t right/);
});

test('the code expires after 10 minutes', async () => {
  const {requestCode, submitCode} = await createFamily();
  await requestCode();
  await stack.advanceClock(10 * MINUTE_MS);
  expect((await submitCode()).body.message).toMatch(/expired/);
});

test('the reply to a code request does not reveal whether the address has an account', async () => {
  const {email} = await createAccount(stack);
  const [known, unknown] = [await (await createFamily({email})).requestCode(), await (await createFamily()).requestCode()];
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('the address of another account is refused, and keeps its account', async () => {
  const member = await createAccount(stack, {age: 15});
  const {requestCode, submitCode} = await createFamily({email: member.email});
  await requestCode();
  expect((await submitCode()).status).toBe(409);
  expect((await stack.callApi(member, 'GET', '/me')).user.id).toBe(member.id);
});

test('a parent cannot consent to a second profile of a child whom they manage', async () => {
  const {parent, child} = await createFamily({age: 9});
  const signUp = await createAccount(stack, {name: 'sky L', birthDate: child.birthDate});
  expect((await answerLink(stack, await sendLink(stack, signUp, parent.email), signUp)).body.message).toMatch(/already in your family/);
});

test('a parent can consent to the twin of a child whom they manage', async () => {
  const {parent, child} = await createFamily({age: 9});
  const twin = await createAccount(stack, {name: 'Ivy Lund', birthDate: child.birthDate});
  expect((await answerLink(stack, await sendLink(stack, twin, parent.email), twin)).status).toBe(204);
});

test('the managed profile replaces a sign-up that is waiting for consent', async () => {
  const signUp = await createAccount(stack, {age: 9});
  await sendLink(stack, signUp, generateEmail());
  const {child, createSignIn} = await createFamily({age: 9, email: signUp.email});
  await createSignIn();
  expect(await stack.callApi(signUp, 'GET', '/me')).toMatchObject({status: 'active', user: {id: child.id}});
});

test('the account of a child whose consent was revoked is not replaced', async () => {
  const [otherParent, revokedChild] = [await createAccount(stack, {role: 'parent'}), await createAccount(stack, {age: 9})];
  await linkGuardian(stack, otherParent, revokedChild);
  await stack.callApi(otherParent, 'DELETE', `/children/${revokedChild.id}/consent`);
  await (await createFamily({email: revokedChild.email})).createSignIn();
  expect(await getStatus(stack, revokedChild)).toBe('awaiting_consent');
});

test('the address of a guardian is refused at the field', async () => {
  const {parent, childUrl, username} = await createFamily();
  const {body} = await stack.sendRequest(parent, 'POST', `${childUrl}/sign-in/code`, {email: parent.email, username});
  expect(body.fieldErrors).toEqual({email: 'That’s a guardian’s address. Sky needs their own.'});
});

test('a guardian cannot replace an existing sign-in', async () => {
  const {parent, childUrl, createSignIn} = await createFamily();
  await createSignIn();
  expect((await stack.sendRequest(parent, 'POST', `${childUrl}/sign-in/code`, {email: generateEmail(), username: 'second_name'})).status).toBe(409);
});

test('a taken username is refused before a code is sent', async () => {
  const {requestCode} = await createFamily({username: (await createAccount(stack)).username});
  expect((await requestCode()).body.fieldErrors).toEqual({username: 'That username is taken'});
});

test('a username that was taken after the code was sent is refused', async () => {
  const {username, requestCode, submitCode} = await createFamily();
  await requestCode();
  await createAccount(stack, {username});
  expect((await submitCode()).body.fieldErrors).toEqual({username: 'That username is taken'});
});

test('a session that was waiting at onboarding opens the profile', async () => {
  const {child, email, createSignIn} = await createFamily();
  const earlierSession = await signInByEmail(stack, email);
  await createSignIn();
  expect((await stack.callApi(earlierSession, 'GET', '/me')).user.id).toBe(child.id);
});

test('the other guardian is notified', async () => {
  const {child, createSignIn} = await createFamily();
  const otherGuardian = await createAccount(stack, {role: 'parent'});
  await linkGuardian(stack, otherGuardian, child);
  await createSignIn();
  expect(await listActivityTitles(otherGuardian)).toEqual(['Sky can sign in']);
});

test('the guardian is notified once when a child without a sign-in turns 18', async () => {
  const parent = await createAccount(stack, {role: 'parent'});
  await stack.callApi(parent, 'POST', '/children', {name: 'Sky Lund', birthDate: '2009-03-02'});
  await stack.advanceClock(DAY_MS);
  await Promise.all([stack.runScheduledJob('process_birthdays'), stack.runScheduledJob('process_birthdays')]);
  expect(await listActivityTitles(parent)).toEqual(['Sky is 18']);
});

test('an adult without a sign-in keeps their guardian', async () => {
  const {parent, child} = await createFamily({age: 18});
  await stack.runScheduledJob('process_birthdays');
  expect(await listChildIds(stack, parent)).toEqual([child.id]);
});

describe('a guardian who added a teenager', () => {
  async function addTeenager() {
    const parent = await createAccount(stack, {role: 'parent'});
    const {id} = await stack.callApi(parent, 'POST', '/children', {name: 'Sky Lund', birthDate: '2012-01-15'});
    const requestCode = () => stack.sendRequest(parent, 'POST', `/children/${id}/sign-in/code`, {email: generateEmail(), username: 'sky_lund'});
    return {parent, id, requestCode};
  }

  test('cannot give them a sign-in without a card check', async () => {
    const {requestCode} = await addTeenager();
    expect((await requestCode()).body).toMatchObject({code: 'conflict', message: expect.stringContaining('card check')});
  });

  test('keeps their invitation to a second guardian when starting the card check', async () => {
    const {parent, id} = await addTeenager();
    await stack.callApi(parent, 'POST', `/children/${id}/guardians`, {email: generateEmail()});
    await stack.callApi(parent, 'POST', `/children/${id}/consent`, {isGuardian: true});
    expect((await stack.callApi(parent, 'GET', `/children/${id}`)).invites).toHaveLength(1);
  });

  test('can give them a sign-in after a card check', async () => {
    const {parent, id, requestCode} = await addTeenager();
    const {token} = await stack.callApi(parent, 'POST', `/children/${id}/consent`, {isGuardian: true});
    await runCardCheck(stack, `/guardian-links/${token}`);
    expect((await requestCode()).status).toBe(204);
  });
});
