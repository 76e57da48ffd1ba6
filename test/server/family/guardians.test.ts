import {DAY_MS, MINUTE_MS} from '@repside/contract/time';
import {expect, test} from 'vitest';
import {createAccount, createManagedChild, linkGuardian} from '#dev/factories/createAccount';
import {setUpStack} from '#test/server/support/setUpStack';
import {
  acceptLink, answerLink, createChildAccount, generateEmail, giveOwnConsent, listChildIds, sendLink, signInByEmail, startCardCheck, submitCardPage,
} from './familyActions';

const stack = setUpStack();

const createParent = () => createAccount(stack, {role: 'parent'});
const listAthleteIds = async (guardian) => (await stack.callApi(guardian, 'GET', '/me/athletes')).map(({id}) => id);

async function createTwoGuardianFamily() {
  const [first, second] = [await createParent(), await createParent()];
  const child = await createManagedChild(stack, first, 'Ivy Lund', 9);
  await stack.advanceClock(MINUTE_MS);
  await linkGuardian(stack, second, child);
  return {first, second, child};
}

async function createLinkAwaitingApproval() {
  const [guardian, invitee, teen] = [await createParent(), await createParent(), await createChildAccount(stack, 15)];
  await linkGuardian(stack, guardian, teen);
  await acceptLink(stack, await sendLink(stack, teen, invitee.email), teen);
  const [{id}] = (await stack.callApi(guardian, 'GET', '/family')).invites;
  return {guardian, invitee, teen, inviteUrl: `/guardian-invites/${id}`};
}

test.each(['parent', 'coach', 'trainer', 'athlete'])('an adult %s adds a 14-year-old without a card check', async (role) => {
  const adult = await createAccount(stack, {role});
  const {id} = await stack.callApi(adult, 'POST', '/children', {name: 'Sky Lund', birthDate: '2012-08-01'});
  expect(await listAthleteIds(adult)).toContain(id);
});

test('an added 9-year-old is usable only after the card check', async () => {
  const parent = await createParent();
  const {id} = await stack.callApi(parent, 'POST', '/children', {name: 'Ivy Lund', birthDate: '2017-08-01'});
  expect(await listAthleteIds(parent)).toEqual([]);
  await giveOwnConsent(stack, parent, id);
  expect(await listAthleteIds(parent)).toEqual([id]);
});

test('a double submit adds one child', async () => {
  const parent = await createParent();
  await Promise.all(['Sky Lund', ' sky  lund '].map((name) => stack.sendRequest(parent, 'POST', '/children', {name, birthDate: '2012-08-01'})));
  expect(await listChildIds(stack, parent)).toHaveLength(1);
});

test('a minor cannot add a child', async () => {
  const teen = await createChildAccount(stack, 17);
  expect((await stack.sendRequest(teen, 'POST', '/children', {name: 'Ivy Lund', birthDate: '2017-08-01'})).status).toBe(403);
});

test.each(['2000-01-01', '2030-01-01'])('a child born on %s is refused at the field', async (birthDate) => {
  const {body} = await stack.sendRequest(await createParent(), 'POST', '/children', {name: 'Ivy Lund', birthDate});
  expect(Object.keys(body.fieldErrors)).toEqual(['birthDate']);
});

test('a second guardian joins by invitation', async () => {
  const parent = await createParent();
  const child = await createManagedChild(stack, parent, 'Ivy Lund', 9);
  const email = generateEmail();
  await acceptLink(stack, await sendLink(stack, parent, email, `/children/${child.id}/guardians`), child);
  expect(await listChildIds(stack, await signInByEmail(stack, email))).toEqual([child.id]);
});

test('a teenager who gives an address at onboarding sends it a link', async () => {
  const guardianEmail = generateEmail();
  const input = {role: 'athlete', name: 'Sky Lund', username: 'sky_lund', birthDate: '2012-08-01', zip: '78701', guardianEmail};
  await stack.callApi(await signInByEmail(stack, generateEmail()), 'POST', '/onboarding', input);
  await stack.runDueJobs();
  expect(stack.mail.listMessagesTo(guardianEmail).map(({subject}) => subject)).toEqual(['Be Sky L.’s guardian on Repside']);
});

test('the first guardian of a teenager is linked after the card check', async () => {
  const [parent, teen] = [await createParent(), await createChildAccount(stack, 15)];
  await acceptLink(stack, await sendLink(stack, teen, parent.email), teen);
  expect(await listChildIds(stack, parent)).toEqual([teen.id]);
});

test('only the invited adult is given the path of a link', async () => {
  const [parent, teen] = [await createParent(), await createChildAccount(stack, 15)];
  await sendLink(stack, teen, parent.email);
  expect((await stack.callApi(teen, 'GET', '/family')).invites).toMatchObject([{path: null}]);
  expect((await stack.callApi(parent, 'GET', '/family')).invites).toMatchObject([{path: expect.stringMatching(/^\/guardian\//)}]);
});

test('a further guardian of a teenager is linked only when an existing one approves', async () => {
  const {guardian, invitee, teen, inviteUrl} = await createLinkAwaitingApproval();
  expect(await listChildIds(stack, invitee)).toEqual([]);
  await stack.callApi(guardian, 'POST', `${inviteUrl}/approve`);
  expect(await listChildIds(stack, invitee)).toEqual([teen.id]);
});

test.each(['teen', 'invitee'])('the %s cannot approve the link', async (actor) => {
  const family = await createLinkAwaitingApproval();
  expect((await stack.sendRequest(family[actor], 'POST', `${family.inviteUrl}/approve`)).status).toBe(404);
});

test('a refused link cannot be approved later', async () => {
  const {guardian, inviteUrl} = await createLinkAwaitingApproval();
  await stack.callApi(guardian, 'DELETE', inviteUrl);
  expect((await stack.sendRequest(guardian, 'POST', `${inviteUrl}/approve`)).status).toBe(404);
});

test.each([
  ['GET', ''],
  ['PUT', '', {name: 'Ivy', birthDate: '2017-08-01', zip: '78701', avatarImageId: null}],
  ['DELETE', ''],
  ['POST', '/consent', {isGuardian: true}],
  ['PATCH', '/consent', {allowsPosting: true}],
  ['DELETE', '/consent'],
  ['GET', '/export'],
  ['GET', '/deletion'],
  ['POST', '/guardians', {email: 'accomplice@example.com'}],
  ['DELETE', '/guardians/:guardianId'],
].map(([method, suffix, body]) => ({method, suffix, body})))('a stranger gets 404 from $method /children/:id$suffix', async ({method, suffix, body}) => {
  const parent = await createParent();
  const child = await createManagedChild(stack, parent, 'Ivy Lund', 9);
  const url = `/children/${child.id}${suffix.replace(':guardianId', parent.id)}`;
  expect((await stack.sendRequest(await createParent(), method, url, body)).status).toBe(404);
});

test.each([['GET', '/export'], ['DELETE', '']])('a guardian gets 403 from %s /children/:id%s for a teenager with a sign-in', async (method, suffix) => {
  const [parent, teen] = [await createParent(), await createChildAccount(stack, 15)];
  await linkGuardian(stack, parent, teen);
  expect((await stack.sendRequest(parent, method, `/children/${teen.id}${suffix}`)).status).toBe(403);
});

test('a guardian removes a later one', async () => {
  const {first, second, child} = await createTwoGuardianFamily();
  await stack.callApi(first, 'DELETE', `/children/${child.id}/guardians/${second.id}`);
  expect(await listChildIds(stack, second)).toEqual([]);
});

test('a guardian cannot remove an earlier one', async () => {
  const {first, second, child} = await createTwoGuardianFamily();
  expect((await stack.sendRequest(second, 'DELETE', `/children/${child.id}/guardians/${first.id}`)).status).toBe(403);
});

test('the invitations of a removed guardian stop working', async () => {
  const {first, second, child} = await createTwoGuardianFamily();
  const linkUrl = await sendLink(stack, second, generateEmail(), `/children/${child.id}/guardians`);
  await stack.callApi(first, 'DELETE', `/children/${child.id}/guardians/${second.id}`);
  expect((await stack.sendRequest(null, 'GET', linkUrl)).status).toBe(410);
});

test('a removed guardian cannot return through a spare invitation', async () => {
  const {first, second, child} = await createTwoGuardianFamily();
  const third = await createParent();
  const spareLinkUrl = await sendLink(stack, second, third.email, `/children/${child.id}/guardians`);
  await acceptLink(stack, await sendLink(stack, first, third.email, `/children/${child.id}/guardians`), child);
  await stack.callApi(first, 'DELETE', `/children/${child.id}/guardians/${third.id}`);
  expect((await stack.sendRequest(null, 'GET', spareLinkUrl)).status).toBe(410);
});

test('when both guardians of a 9-year-old step down at once, one remains', async () => {
  const {first, second, child} = await createTwoGuardianFamily();
  const responses = await Promise.all([first, second].map((guardian) => stack.sendRequest(guardian, 'DELETE', `/children/${child.id}/guardians/${guardian.id}`)));
  expect(responses.map(({status}) => status).sort()).toEqual([204, 403]);
});

test('a teenager’s link makes no guardian once they have turned 18', async () => {
  const [parent, teen] = [await createParent(), await createAccount(stack, {birthDate: '2009-03-02'})];
  const linkUrl = await sendLink(stack, teen, parent.email);
  await answerLink(stack, linkUrl, teen);
  await submitCardPage(await startCardCheck(stack, linkUrl));
  await stack.advanceClock(DAY_MS);
  await stack.sendRequest(null, 'POST', `${linkUrl}/finish`);
  expect(await listChildIds(stack, parent)).toEqual([]);
});
