import {addDays} from 'date-fns/addDays';
import {addMinutes} from 'date-fns/addMinutes';
import {range} from 'es-toolkit';
import sharp from 'sharp';
import {beforeEach, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {storeImage} from '#server/services/PhotoService/images';
import {trainerAccountData} from '#server/services/TrainerService/trainerAccountData';
import {setUpStack} from '#test/server/support/setUpStack';
import {insertCompletedBooking, listAllItems} from './support';

const PROFILE_INPUT = {
  avatarImageId: null,
  headline: 'Serve with confidence',
  bio: 'College player.',
  sports: ['tennis'],
  specialties: ['Serving'],
  minAge: 6,
  maxAge: 14,
  levels: ['beginner'],
  experienceYears: 4,
  credentials: [],
  gender: 'other',
  hourlyRateCents: 4550,
  travelRadiusMi: 50,
};

const stack = setUpStack();
let trainer;
let athlete;

beforeEach(async () => {
  trainer = await createTrainer(stack);
  athlete = await createAccount(stack);
});

const saveProfile = (input) => stack.sendRequest(trainer, 'PUT', '/trainer-profile', {...PROFILE_INPUT, ...input});
const getProfile = (user = athlete) => stack.callApi(user, 'GET', `/trainers/${trainer.id}`);
const listFavourites = () => listAllItems(stack, athlete, '/favourites');
const storePhoto = async (owner) =>
  storeImage(stack.context, owner.id, await sharp({create: {width: 8, height: 8, channels: 3, background: 'red'}}).png().toBuffer());

test('an approved trainer is listed once the profile is saved, without a photo', async () => {
  trainer = await createTrainer(stack, {profile: {hourlyRateCents: 0}});
  expect((await getProfile(trainer)).isListed).toBe(false);
  await saveProfile();
  const {avatarImageId, ...expectedFields} = PROFILE_INPUT;
  expect(await getProfile()).toMatchObject({...expectedFields, avatarUrl: null, isListed: true});
});

test('saving a profile cannot set its verification or rating', async () => {
  trainer = await createAccount(stack, {role: 'trainer'});
  const {body} = await saveProfile({verification: 'approved', ratingAvg: 5});
  expect(body).toMatchObject({verification: 'none', profile: {isListed: false, ratingAvg: 0}});
});

test('pasted credentials lose their bullets, blank lines and duplicates', async () => {
  await saveProfile({credentials: ['• CPR  and first aid ', '', '- Level 2 coach', 'Level 2 coach']});
  expect((await getProfile()).credentials).toEqual(['CPR and first aid', 'Level 2 coach']);
});

test.each([
  [{headline: '  '}, 'headline'],
  [{specialties: ['Pitching']}, 'specialties'],
  [{minAge: 15}, 'maxAge'],
  [{travelRadiusMi: 51}, 'travelRadiusMi'],
  [{hourlyRateCents: 0}, 'hourlyRateCents'],
])('%o is refused at %s', async (input, field) => {
  expect((await saveProfile(input)).body.fieldErrors).toHaveProperty(field);
});

test('another user’s photo is refused', async () => {
  expect((await saveProfile({avatarImageId: await storePhoto(athlete)})).status).toBe(404);
});

test('a replaced photo is deleted', async () => {
  const [firstId, secondId] = [await storePhoto(trainer), await storePhoto(trainer)];
  await saveProfile({avatarImageId: firstId});
  await saveProfile({avatarImageId: secondId});
  expect((await getProfile()).avatarUrl).toBe(`/images/${secondId}`);
  expect((await stack.sendRequest(null, 'GET', `/images/${firstId}`)).status).toBe(404);
});

test('a trainer without bookings has no figures', async () => {
  expect((await getProfile()).figures).toEqual({sessionCount: 0, repeatClientCount: 0, replyMinutes: null});
});

test('sessions and repeat clients count completed bookings only', async () => {
  const otherAthlete = await createAccount(stack);
  for (const client of [athlete, athlete, otherAthlete]) await insertCompletedBooking(stack, trainer, client);
  await insertCompletedBooking(stack, trainer, otherAthlete, {startAt: addDays(stack.clock.now(), 1)});
  expect((await getProfile()).figures).toMatchObject({sessionCount: 3, repeatClientCount: 1});
});

test('the usual reply time is the median', async () => {
  const createdAt = addDays(stack.clock.now(), -5);
  for (const minutes of [10, 40, 1200]) {
    await insertCompletedBooking(stack, trainer, athlete, {columns: {createdAt, answeredAt: addMinutes(createdAt, minutes)}});
  }
  expect((await getProfile()).figures.replyMinutes).toBe(40);
});

test('the week counts the free starts of each day', async () => {
  trainer = await createTrainer(stack, {windows: [{weekday: 3, startMinute: 16 * 60, endMinute: 18 * 60}]});
  const {week, nextFreeAt} = await getProfile();
  expect(week.map(({startCount}) => startCount)).toEqual([0, 0, 3, 0, 0, 0, 0]);
  expect(nextFreeAt).toBe('2027-03-03T22:00:00.000Z');
});

test('a favourite is added once and listed with the next free time', async () => {
  await Promise.all(range(2).map(() => stack.callApi(athlete, 'PUT', `/favourites/${trainer.id}`)));
  expect(await listFavourites()).toMatchObject([{id: trainer.id, nextFreeAt: '2027-03-01T18:00:00.000Z'}]);
  expect((await getProfile()).isFavourite).toBe(true);
});

test('a removed favourite leaves the list', async () => {
  await stack.callApi(athlete, 'PUT', `/favourites/${trainer.id}`);
  await stack.callApi(athlete, 'DELETE', `/favourites/${trainer.id}`);
  expect(await listFavourites()).toEqual([]);
});

test('favourites saved at one instant are paged without loss', async () => {
  const trainers = await Promise.all(range(13).map(() => createTrainer(stack)));
  await Promise.all(trainers.map(({id}) => stack.callApi(athlete, 'PUT', `/favourites/${id}`)));
  expect((await listFavourites()).map(({id}) => id).sort()).toEqual(trainers.map(({id}) => id).sort());
});

test('erasing a trainer removes their free text', async () => {
  await saveProfile({credentials: ['Level 2 coach']});
  await trainerAccountData.eraseData(stack.context, trainer.id);
  expect((await trainerAccountData.exportData(stack.context, trainer.id)).trainerProfile).toMatchObject({headline: '', bio: '', credentials: []});
});
