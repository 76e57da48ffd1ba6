import {DAY_MS} from '@repside/contract/time';
import {expect, test} from 'vitest';
import {createAccount, linkGuardian} from '#dev/factories/createAccount';
import {openSocket} from '#test/server/support/openSocket';
import {setUpStack} from '#test/server/support/setUpStack';
import {generateEmail, getStatus, giveOwnConsent, listChildIds, runRetention, sendLink} from './familyActions';

const stack = setUpStack();

async function createFamily({childOptions = {age: 10}, parentOptions = {}} = {}) {
  const parent = await createAccount(stack, {role: 'parent', ...parentOptions});
  const child = await createAccount(stack, {name: 'Noa Vance', ...childOptions});
  await linkGuardian(stack, parent, child);
  const childUrl = `/children/${child.id}`;
  return {parent, child, childUrl, revokeConsent: () => stack.callApi(parent, 'DELETE', `${childUrl}/consent`)};
}

test('revoking locks the child at once and tells their open app', async () => {
  const {child, revokeConsent} = await createFamily();
  const events = await openSocket(stack, child);
  await revokeConsent();
  expect(await getStatus(stack, child)).toBe('awaiting_consent');
  await expect.poll(() => events).toEqual([{type: 'changed'}]);
});

test('a revoked child cannot ask another adult', async () => {
  const {child, revokeConsent} = await createFamily();
  await revokeConsent();
  expect((await stack.sendRequest(child, 'POST', '/guardian-invites', {email: generateEmail()})).status).toBe(403);
});

test('revoking invalidates open guardian invitations', async () => {
  const {parent, childUrl, revokeConsent} = await createFamily();
  const linkUrl = await sendLink(stack, parent, generateEmail(), `${childUrl}/guardians`);
  await revokeConsent();
  expect((await stack.sendRequest(null, 'GET', linkUrl)).status).toBe(410);
});

test('the parent can still download the data of a revoked child', async () => {
  const {parent, child, childUrl, revokeConsent} = await createFamily();
  await revokeConsent();
  expect(await stack.callApi(parent, 'GET', `${childUrl}/export`)).toMatchObject({profile: {email: child.email}, parentalConsent: [{status: 'revoked'}]});
});

test('the guardian who revoked can consent again', async () => {
  const {parent, child, revokeConsent} = await createFamily();
  await revokeConsent();
  await giveOwnConsent(stack, parent, child.id);
  expect(await getStatus(stack, child)).toBe('active');
});

test('another guardian cannot overrule a revocation', async () => {
  const {child, childUrl, revokeConsent} = await createFamily();
  const otherGuardian = await createAccount(stack, {role: 'parent'});
  await linkGuardian(stack, otherGuardian, child);
  await revokeConsent();
  expect((await stack.sendRequest(otherGuardian, 'POST', `${childUrl}/consent`, {isGuardian: true})).status).toBe(403);
});

test('a waitlisted guardian can revoke', async () => {
  const {child, revokeConsent} = await createFamily({parentOptions: {zip: '02134'}});
  await revokeConsent();
  expect(await getStatus(stack, child)).toBe('awaiting_consent');
});

test('a revocation outlasts the 13th birthday', async () => {
  const {child, revokeConsent} = await createFamily({childOptions: {birthDate: '2014-03-03'}});
  await revokeConsent();
  await stack.advanceClock(5 * DAY_MS);
  expect(await getStatus(stack, child)).toBe('awaiting_consent');
});

test.each([[29, 1], [30, 0]])('%i days after revoking, the parent has %i children', async (dayCount, expectedCount) => {
  const {parent, revokeConsent} = await createFamily();
  await revokeConsent();
  await stack.advanceClock(dayCount * DAY_MS);
  await runRetention(stack);
  expect(await listChildIds(stack, parent)).toHaveLength(expectedCount);
});

test('the consent stays with the guardian who gave it when another guardian is removed', async () => {
  const {parent, child, childUrl} = await createFamily();
  const [second, third] = [await createAccount(stack, {role: 'parent'}), await createAccount(stack, {role: 'parent'})];
  await stack.advanceClock(1);
  for (const guardian of [second, third]) await linkGuardian(stack, guardian, child);
  await stack.callApi(second, 'DELETE', `${childUrl}/consent`);
  await giveOwnConsent(stack, second, child.id);
  await stack.callApi(parent, 'DELETE', `${childUrl}/guardians/${third.id}`);
  expect((await stack.callApi(parent, 'GET', `${childUrl}/export`)).parentalConsent).toMatchObject([{parentEmail: second.email}]);
});
