import {beforeEach, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {listFacilityInvites} from '#server/services/FacilityService/linkViews';
import {setUpStack} from '#test/server/support/setUpStack';
import {createVenue, listActivityTitles, WEDNESDAY_4_PM} from './support';

const stack = setUpStack();
let venue;
let trainer;

beforeEach(async () => {
  venue = await createVenue(stack);
  trainer = await createTrainer(stack, {name: 'Noor Haddad'});
});

const inviteTrainer = (handle) => venue.sendRequest('POST', '/invitations', {handle});
const listLinks = (user = trainer) => stack.callApi(user, 'GET', '/facility-links');
const listPendingLinks = async () => (await venue.callApi('GET', '/trainers')).pendingLinks;
const acceptLink = async (user) => stack.sendRequest(user, 'POST', `/facility-links/${(await listPendingLinks())[0].id}/accept`);

async function listFacilityPlaces({id}) {
  const {locations} = await stack.callApi(venue.owner, 'GET', `/trainers/${id}`);
  return locations.filter(({facilityId}) => facilityId);
}

test('an accepted invitation makes the facility one of the trainer’s places', async () => {
  await inviteTrainer(` @${trainer.username.toUpperCase()} `);
  expect(await listFacilityPlaces(trainer)).toEqual([]);
  await acceptLink(trainer);
  expect(await listFacilityPlaces(trainer)).toMatchObject([{name: 'Lakeline Courts', address: '40 Sample Ave, Austin, TX 78702', facilityId: venue.id}]);
});

test('an invitation to a minor’s address sends no mail', async () => {
  const {email} = await createAccount(stack, {age: 15});
  await venue.callApi('POST', '/invitations', {handle: email});
  await stack.runDueJobs();
  expect(stack.mail.listMessagesTo(email)).toEqual([]);
});

test('the owner accepts a trainer’s request', async () => {
  await stack.callApi(trainer, 'POST', `${venue.url}/link-requests`);
  expect(await listActivityTitles(stack, venue.owner)).toEqual(['Noor Haddad asked to join']);
  await acceptLink(venue.owner);
  expect(await listLinks()).toMatchObject([{status: 'linked', spaceCount: 2}]);
});

test('an owner cannot accept their own invitation', async () => {
  await inviteTrainer(trainer.username);
  expect((await acceptLink(venue.owner)).status).toBe(409);
});

test('a trainer cannot accept their own request', async () => {
  await stack.callApi(trainer, 'POST', `${venue.url}/link-requests`);
  expect((await acceptLink(trainer)).status).toBe(409);
});

test('another trainer cannot accept an invitation', async () => {
  await inviteTrainer(trainer.email);
  expect((await acceptLink(await createTrainer(stack))).status).toBe(404);
});

test('an invitation and a request that cross make one link', async () => {
  await Promise.all([inviteTrainer(trainer.username), stack.callApi(trainer, 'POST', `${venue.url}/link-requests`)]);
  expect(await listLinks()).toMatchObject([{status: 'linked'}]);
});

test('an invitation by e-mail waits for a trainer who signs up later', async () => {
  await inviteTrainer('Late_Joiner@Example.com');
  await stack.runDueJobs();
  expect(stack.mail.messages.map(({subject}) => subject)).toEqual(['Lakeline Courts invited you to train there']);

  const newTrainer = await createTrainer(stack, {username: 'late_joiner'});
  await acceptLink(newTrainer);
  expect(await listLinks(newTrainer)).toMatchObject([{status: 'linked'}]);
});

test('an invitation by e-mail does not reveal whose address it is', async () => {
  await inviteTrainer(trainer.email);
  expect(await listPendingLinks()).toEqual([{id: expect.any(String), status: 'invited', name: trainer.email, trainerId: null, avatarUrl: null}]);
});

test('the usernames of athletes and unverified trainers are refused like unknown ones', async () => {
  const users = [await createAccount(stack), await createTrainer(stack, {profile: {verification: 'pending'}}), {username: 'nobody_here'}];
  for (const {username} of users) expect((await inviteTrainer(username)).body.fieldErrors.handle).toContain(`No verified trainer is called @${username}.`);
});

test('an unverified trainer cannot ask to join', async () => {
  const unverified = await createTrainer(stack, {profile: {verification: 'pending'}});
  expect((await stack.sendRequest(unverified, 'POST', `${venue.url}/link-requests`)).status).toBe(409);
});

test('declining tells the owner and clears the invitation', async () => {
  await inviteTrainer(trainer.username);
  await venue.unlinkTrainer(trainer);
  expect(await listPendingLinks()).toEqual([]);
  expect(await listActivityTitles(stack, venue.owner)).toEqual(['Noor Haddad declined']);
});

test('an invitation is listed as sent for the owner and as received for the trainer', async () => {
  await inviteTrainer(trainer.username);
  expect(await listFacilityInvites(stack.context, venue.owner)).toMatchObject([{direction: 'sent', title: 'Noor Haddad'}]);
  expect(await listFacilityInvites(stack.context, trainer)).toMatchObject([{direction: 'received', title: 'Lakeline Courts'}]);
});

test.each(['owner', 'trainer'])('when the %s unlinks, the place goes and booked sessions stay', async (side) => {
  await venue.insertSession(WEDNESDAY_4_PM);
  const [link] = await listLinks(venue.trainer);
  await stack.callApi(venue[side], 'DELETE', `/facility-links/${link.id}`);
  expect(await listFacilityPlaces(venue.trainer)).toEqual([]);
  expect((await venue.callApi('GET', '/day?date=2027-03-03')).bookings).toMatchObject([{status: 'confirmed'}]);
});

test('a trainer finds a facility by words of its name and city, in any case', async () => {
  const {id} = await createVenue(stack, {name: '100% Hoops Barn', zip: '77007'});
  const results = await stack.callApi(trainer, 'GET', `/facilities/search?text=${encodeURIComponent(' houston,  HOOPS 100% ')}`);
  expect(results.map((facility) => facility.id)).toEqual([id]);
});
