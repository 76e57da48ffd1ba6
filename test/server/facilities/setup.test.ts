import {expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {runTransaction} from '#server/ServerContext';
import {facilityAccountData} from '#server/services/FacilityService/facilityAccountData';
import {setUpStack} from '#test/server/support/setUpStack';
import {createVenue, listActivityTitles, WEDNESDAY_4_PM} from './support';

const DETAILS = {name: 'Lakeline Courts', street: '40 Sample Ave', zip: '78702', sports: ['basketball'], description: '', logoImageId: null};

const stack = setUpStack();

const createOwner = () => createAccount(stack, {role: 'facility'});
const deactivateUser = ({id}) => runTransaction(stack.context, (transaction) => facilityAccountData.deactivateUser(transaction, id, 'account_deleted'));

test('an owner without a facility has a home without an overview', async () => {
  expect(await stack.callApi(await createOwner(), 'GET', '/facilities/home')).toEqual({overview: null, activities: []});
});

test('a facility takes its city and time zone from its ZIP code', async () => {
  const facility = await stack.callApi(await createOwner(), 'POST', '/facilities', {...DETAILS, name: '  Sun   City Cages ', zip: '79901-1234'});
  expect(facility).toMatchObject({name: 'Sun City Cages', address: '40 Sample Ave, El Paso, TX 79901', timeZone: 'America/Denver'});
});

test('a facility outside the launch states is refused at the ZIP field', async () => {
  const {body} = await stack.sendRequest(await createOwner(), 'POST', '/facilities', {...DETAILS, zip: '99501'});
  expect(body.fieldErrors).toEqual({zip: 'Repside isn’t in AK yet'});
});

test('each of an owner’s facilities has its own home', async () => {
  const venue = await createVenue(stack);
  await venue.insertSession(WEDNESDAY_4_PM);
  const second = await stack.callApi(venue.owner, 'POST', '/facilities', {...DETAILS, name: 'Annex'});
  const getSetup = async ({id}) => (await stack.callApi(venue.owner, 'GET', `/facilities/home?facilityId=${id}`)).overview.setup;
  expect(await getSetup(venue)).toMatchObject({hasHours: true, spaceCount: 2, trainerCount: 1, hasBookings: true});
  expect(await getSetup(second)).toMatchObject({hasHours: false, spaceCount: 0, trainerCount: 0, hasBookings: false});
});

test('overlapping opening hours are merged', async () => {
  const venue = await createVenue(stack);
  await venue.callApi('PUT', '/hours', {windows: [{weekday: 1, startMinute: 600, endMinute: 900}, {weekday: 1, startMinute: 480, endMinute: 660}]});
  expect((await venue.callApi('GET', '/settings')).windows).toEqual([{weekday: 1, startMinute: 480, endMinute: 900}]);
});

test('a space’s name must be new, whatever its case or spacing', async () => {
  const venue = await createVenue(stack);
  const {body} = await venue.sendRequest('POST', '/spaces', {name: ' court  1', sports: ['basketball']});
  expect(body.fieldErrors).toEqual({name: 'You already have a space called Court 1'});
});

test('a sport that a space still hosts cannot be dropped', async () => {
  const venue = await createVenue(stack);
  const {body} = await venue.sendRequest('PUT', '', {...DETAILS, sports: ['soccer']});
  expect(body.fieldErrors.sports).toBe('Court 1 is still set up for Basketball. Change that space first.');
});

test('a new address reaches upcoming sessions and their athletes', async () => {
  const venue = await createVenue(stack);
  const {body: booking, athlete} = await venue.requestSession();
  await venue.callApi('PUT', '', {...DETAILS, street: '9 New Rd'});
  expect(JSON.stringify(await stack.callApi(athlete, 'GET', `/bookings/${booking.id}`))).toContain('9 New Rd, Austin');
  expect(await listActivityTitles(stack, athlete)).toContain('Lakeline Courts changed its address');
});

test('a facility with bookings cannot change time zone', async () => {
  const venue = await createVenue(stack);
  await venue.insertSession(WEDNESDAY_4_PM);
  expect((await venue.sendRequest('PUT', '', {...DETAILS, zip: '79901'})).body.fieldErrors.zip).toContain('another time zone');
});

test('removing a facility hides it and tells its trainers what is still booked', async () => {
  const venue = await createVenue(stack);
  await venue.insertSession(WEDNESDAY_4_PM);
  await venue.callApi('DELETE', '');
  expect((await stack.sendRequest(venue.trainer, 'GET', venue.url)).status).toBe(404);
  expect((await stack.callApi(venue.trainer, 'GET', '/activities')).items[0].text).toContain('Still booked: 1 upcoming session.');
});

test('an owner’s data download holds their facility', async () => {
  const venue = await createVenue(stack);
  const {facilities} = await facilityAccountData.exportData(stack.context, venue.owner.id);
  expect(facilities).toMatchObject([{name: 'Lakeline Courts', spaces: [{name: 'Court 1'}, {name: 'Court 2'}]}]);
});

test('deleting an owner’s account unlinks the trainers', async () => {
  const venue = await createVenue(stack);
  await deactivateUser(venue.owner);
  expect(await stack.callApi(venue.trainer, 'GET', '/facility-links')).toEqual([]);
});

test('deleting a trainer’s account takes them off the roster', async () => {
  const venue = await createVenue(stack);
  await deactivateUser(venue.trainer);
  expect((await venue.callApi('GET', '/trainers')).trainers).toEqual([]);
});

test('erasing an owner blanks the facility', async () => {
  const venue = await createVenue(stack, {description: 'Behind my house'});
  await facilityAccountData.eraseData(stack.context, venue.owner.id);
  const {rows} = await stack.context.pool.query('select name, street, description from facilities where id = $1', [venue.id]);
  expect(rows).toEqual([{name: 'Former facility', street: '', description: ''}]);
});

test('erasing a user removes invitations to their e-mail address', async () => {
  const venue = await createVenue(stack);
  const user = await createAccount(stack);
  await venue.callApi('POST', '/invitations', {handle: user.email});
  await facilityAccountData.eraseData(stack.context, user.id);
  expect((await venue.callApi('GET', '/trainers')).pendingLinks).toEqual([]);
});
