import {pick} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createAccount, createManagedChild} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {setUpStack} from '#test/server/support/setUpStack';
import {getStatus, signInByEmail, uploadPhoto} from './familyActions';

const stack = setUpStack();

const buildProfile = (user, changes) => ({...pick(user, ['name', 'username', 'birthDate', 'zip', 'avatarImageId']), ...changes});
const editProfile = (user, changes) => stack.sendRequest(user, 'PUT', '/me/profile', buildProfile(user, changes));
const editChild = (guardian, child, changes) => stack.sendRequest(guardian, 'PUT', `/children/${child.id}`, buildProfile(child, changes));
const getImageStatus = async (imageId) => (await stack.sendRequest(null, 'GET', `/images/${imageId}`)).status;

async function createFamily() {
  const parent = await createAccount(stack, {role: 'parent'});
  return {parent, child: await createManagedChild(stack, parent, 'Ivy Lund', 9)};
}

test('an edit is normalised, and a new ZIP sets the city and time zone', async () => {
  const user = await createAccount(stack);
  await editProfile(user, {name: ' Casey  Lund ', username: '@Casey_L', zip: '30303-1234'});
  expect((await stack.callApi(user, 'GET', '/me')).user).toMatchObject({name: 'Casey Lund', username: 'casey_l', city: 'Atlanta', timeZone: 'America/New_York'});
});

test('a taken username is refused at the field', async () => {
  const {username} = await createAccount(stack);
  expect((await editProfile(await createAccount(stack), {username})).body.fieldErrors).toEqual({username: 'That username is taken'});
});

test('a move out of the launch states is refused', async () => {
  expect((await editProfile(await createAccount(stack), {zip: '02108'})).body.fieldErrors).toEqual({zip: 'Repside isn’t in Boston, MA yet'});
});

test('a waitlisted user gets in by moving to a launch state', async () => {
  const user = await createAccount(stack, {zip: '02108'});
  await stack.callApi(user, 'PUT', '/me/zip', {zip: '78701'});
  expect(await getStatus(stack, user)).toBe('active');
});

test('a teenager cannot change their own birth date', async () => {
  expect((await editProfile(await createAccount(stack, {age: 15}), {birthDate: '2009-03-05'})).body.fieldErrors).toHaveProperty('birthDate');
});

test.each([['2016-05-05', 204], ['2013-05-05', 400]])('a guardian who changes the birth date of a 9-year-old to %s gets %i', async (birthDate, expectedStatus) => {
  const {parent, child} = await createFamily();
  expect((await editChild(parent, child, {birthDate})).status).toBe(expectedStatus);
});

test('the profile of a locked child cannot be edited', async () => {
  const {parent, child} = await createFamily();
  await stack.callApi(parent, 'DELETE', `/children/${child.id}/consent`);
  expect((await editChild(parent, child, {birthDate: '2014-03-02'})).status).toBe(409);
});

test.each([[{name: 'Someone Else'}, 404], [{birthDate: '1980-01-01'}, 404], [{zip: '78704'}, 200]])(
  'after a trainer changes %o, their public profile returns %i',
  async (changes, expectedStatus) => {
    const trainer = await createTrainer(stack);
    await editProfile(trainer, changes);
    expect((await stack.sendRequest(await createAccount(stack), 'GET', `/trainers/${trainer.id}`)).status).toBe(expectedStatus);
  },
);

test('the photo of another user cannot be adopted', async () => {
  const avatarImageId = await uploadPhoto(stack, await createAccount(stack));
  expect((await editProfile(await createAccount(stack), {avatarImageId})).status).toBe(404);
});

test('a replaced photo is deleted', async () => {
  const user = await createAccount(stack);
  const imageIds = [await uploadPhoto(stack, user), await uploadPhoto(stack, user)];
  for (const avatarImageId of imageIds) await editProfile(user, {avatarImageId});
  expect(await Promise.all(imageIds.map(getImageStatus))).toEqual([404, 200]);
});

test('the photo of a child stops being served when consent is revoked', async () => {
  const {parent, child} = await createFamily();
  const avatarImageId = await uploadPhoto(stack, parent);
  await editChild(parent, child, {avatarImageId});
  await stack.callApi(parent, 'DELETE', `/children/${child.id}/consent`);
  expect(await getImageStatus(avatarImageId)).toBe(404);
});

test('a muted category sends no e-mail, and others still do', async () => {
  const user = await createAccount(stack);
  await stack.callApi(user, 'PATCH', '/me/notice-preferences', {category: 'teams', channel: 'email', isEnabled: false});
  for (const category of ['teams', 'bookings']) {
    await sendNotice(stack.context, {userIds: [user.id], category, type: 'test', refId: user.id, title: category, text: 'Text', path: '/activity'});
  }
  await stack.runDueJobs();
  expect(stack.mail.listMessagesTo(user.email).map(({subject}) => subject)).toEqual(['bookings']);
});

test('account notices cannot be muted', async () => {
  const body = {category: 'account', channel: 'email', isEnabled: false};
  expect((await stack.sendRequest(await createAccount(stack), 'PATCH', '/me/notice-preferences', body)).status).toBe(400);
});

test('signing out everywhere ends every session of that user only', async () => {
  const [user, otherUser] = [await createAccount(stack), await createAccount(stack)];
  const secondDevice = await signInByEmail(stack, user.email);
  await stack.callApi(user, 'DELETE', '/auth/sessions');
  const responses = await Promise.all([user, secondDevice, otherUser].map((caller) => stack.sendRequest(caller, 'GET', '/me')));
  expect(responses.map(({status}) => status)).toEqual([401, 401, 200]);
});
