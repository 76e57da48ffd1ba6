import {eq} from 'drizzle-orm';
import {range} from 'es-toolkit';
import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {setUpStack} from '#test/server/support/setUpStack';
import {listAllItems} from './support';

const stack = setUpStack();
let athlete;

beforeEach(async () => {
  await stack.context.db.update(trainerProfiles).set({verification: 'none'});
  athlete = await createAccount(stack);
});

const searchTrainers = (query) => listAllItems(stack, athlete, '/trainers', query);
const searchNames = async (query) => (await searchTrainers(query)).map(({name}) => name);
const updateUser = (user, values) => stack.context.db.update(users).set(values).where(eq(users.id, user.id));
const updateProfile = (user, values) => stack.context.db.update(trainerProfiles).set(values).where(eq(trainerProfiles.userId, user.id));

test('of two trainers 12 miles away, only the one whose radius covers the centre is listed', async () => {
  await createTrainer(stack, {name: 'Radius 15', zip: '78653', profile: {travelRadiusMi: 15}});
  await createTrainer(stack, {name: 'Radius 10', zip: '78653', profile: {travelRadiusMi: 10}});
  const {lat, lng} = stack.context.zipTable.get('78653');
  expect(await searchTrainers({lat: lat - 12 / 69.09, lng})).toMatchObject([{name: 'Radius 15', distanceMi: expect.closeTo(12, 2)}]);
});

test('results are ordered by distance, then rating', async () => {
  await createTrainer(stack, {name: 'Far', zip: '78745', profile: {ratingAvg: 5}});
  await createTrainer(stack, {name: 'Near, unrated', zip: '78702'});
  await createTrainer(stack, {name: 'Near, rated', zip: '78702', profile: {ratingAvg: 4.2}});
  expect(await searchNames()).toEqual(['Near, rated', 'Near, unrated', 'Far']);
});

test('a whole-state search ignores travel radii and other states', async () => {
  await createTrainer(stack, {name: 'El Paso', zip: '79901', profile: {travelRadiusMi: 5}});
  await createTrainer(stack, {name: 'Houston', zip: '77007', profile: {travelRadiusMi: 5}});
  await createTrainer(stack, {name: 'Miami', zip: '33130'});
  expect(await searchNames({place: 'Texas'})).toEqual(['Houston', 'El Paso']);
});

test.each([{}, {place: 'TX'}, {weekdays: '6'}])('paging through ties in distance and rating neither repeats nor drops a trainer: %o', async (query) => {
  await Promise.all(range(17).map((index) => createTrainer(stack, {zip: ['78701', '78702', '78711'][index % 3], profile: {ratingAvg: [0, 13 / 3][index % 2]}})));
  const singlePage = await searchTrainers({...query, pageSize: 60});
  expect(singlePage).toHaveLength(17);
  for (const pageSize of [1, 2, 5]) expect(await searchTrainers({...query, pageSize})).toEqual(singlePage);
});

test.each([
  [{sport: 'soccer'}, {sports: ['tennis', 'soccer']}],
  [{specialty: 'Post play'}, {specialties: ['Post play']}],
  [{gender: 'male'}, {gender: 'male'}],
  [{minPriceCents: 7000}, {hourlyRateCents: 7000}],
  [{maxPriceCents: 4000}, {hourlyRateCents: 4000}],
])('the filter %o keeps only matching trainers', async (query, profile) => {
  await createTrainer(stack);
  await createTrainer(stack, {name: 'Match', profile});
  expect(await searchNames(query)).toEqual(['Match']);
});

test('a result carries the next free time, three hours ahead at the earliest', async () => {
  await createTrainer(stack);
  expect(await searchTrainers()).toMatchObject([{nextFreeAt: '2027-03-01T18:00:00.000Z'}]);
});

test('a trainer who moves is found at the new ZIP only', async () => {
  const trainer = await createTrainer(stack, {name: 'Mover'});
  await updateUser(trainer, stack.context.zipTable.get('30309'));
  expect(await searchNames({place: '30309', weekdays: '2'})).toEqual(['Mover']);
  expect(await searchNames({place: '78701'})).toEqual([]);
});

test.each([
  [{minPriceCents: 7000, maxPriceCents: 4000}, 'maxPriceCents'],
  [{startMinute: 600, endMinute: 630}, 'endMinute'],
  [{weekdays: '7'}, 'weekdays'],
  [{cursor: 'a'}, 'cursor'],
])('%o is refused at %s', async (query, field) => {
  const {body} = await stack.sendRequest(athlete, 'GET', `/trainers?${new URLSearchParams(query)}`);
  expect(body.fieldErrors).toHaveProperty([field]);
});

describe.each([
  ['pending', (trainer) => updateProfile(trainer, {verification: 'pending'})],
  ['suspended', (trainer) => updateProfile(trainer, {suspendedAt: stack.clock.now()})],
  ['without a saved profile', (trainer) => updateProfile(trainer, {hourlyRateCents: 0})],
  ['deleted', (trainer) => updateUser(trainer, {deletedAt: stack.clock.now()})],
  ['just outside a launch state', (trainer) => updateUser(trainer, stack.context.zipTable.get('29708'))],
])('a trainer who is %s', (description, unlistTrainer) => {
  let trainer;
  beforeEach(async () => {
    trainer = await createTrainer(stack, {zip: '28203', profile: {travelRadiusMi: 50}});
    await stack.callApi(athlete, 'PUT', `/favourites/${trainer.id}`);
    await unlistTrainer(trainer);
  });

  test('is in no list', async () => {
    for (const place of ['28203', 'NC', 'SC']) expect(await searchNames({place})).toEqual([]);
    expect(await listAllItems(stack, athlete, '/favourites')).toEqual([]);
  });

  test('cannot be reached by id', async () => {
    for (const [method, url] of [['GET', `/trainers/${trainer.id}`], ['GET', `/trainers/${trainer.id}/reviews`], ['PUT', `/favourites/${trainer.id}`]]) {
      expect((await stack.sendRequest(athlete, method, url)).status).toBe(404);
    }
  });
});
