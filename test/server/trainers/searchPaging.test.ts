import {eq, sql} from 'drizzle-orm';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {beforeEach, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {users} from '#server/db/schema/accounts';
import {trainerProfiles, trainerRankChanges} from '#server/db/schema/trainers';
import {setUpStack} from '#test/server/support/setUpStack';
import {createReview, listAllItems} from './support';

// In order of distance from the athlete's ZIP, and all within the default travel radius.
const ZIPS = ['78701', '78702', '78745'];
const HOUSTON_ZIP = '77007';

const stack = setUpStack();
let athlete;
let trainers;

beforeEach(async () => {
  await stack.context.db.update(trainerProfiles).set({verification: 'none'});
  athlete = await createAccount(stack);
  trainers = await Promise.all(range(4).map((index) => createTrainer(stack, {zip: ZIPS[1], profile: {ratingAvg: 4.5 - index}})));
});

const listIds = (items) => items.map(({id}) => id);
const setRating = (trainer, ratingAvg, db = stack.context.db) => db.update(trainerProfiles).set({ratingAvg}).where(eq(trainerProfiles.userId, trainer.id));
const setZip = (trainer, zip) => stack.context.db.update(users).set(stack.context.zipTable.get(zip)).where(eq(users.id, trainer.id));
const readPage = (query) => stack.callApi(athlete, 'GET', `/trainers?${new URLSearchParams(query)}`);

/** Reads the first two results, runs `applyChange`, and reads the rest. */
async function searchAcrossChange(applyChange, query = {}) {
  const {items, nextCursor} = await readPage({...query, pageSize: 2});
  await applyChange();
  return [...items, ...await listAllItems(stack, athlete, '/trainers', {...query, cursor: nextCursor})];
}

test.each([
  ['a shown trainer gets a one-star review', () => createReview(stack, trainers[0], {stars: 1})],
  ['an unshown trainer gets a five-star review', () => createReview(stack, trainers[3], {stars: 5})],
  ['a shown trainer moves further away', () => setZip(trainers[0], ZIPS[2])],
  ['an unshown trainer moves nearer', () => setZip(trainers[3], ZIPS[0])],
])('each trainer appears once when %s between pages', async (description, applyChange) => {
  expect(listIds(await searchAcrossChange(applyChange))).toEqual(listIds(trainers));
});

test('a later page shows a changed trainer’s current rating and distance', async () => {
  const results = await searchAcrossChange(() => Promise.all([setRating(trainers[3], 5), setZip(trainers[3], ZIPS[0])]));
  expect(results[3]).toMatchObject({ratingAvg: 5, distanceMi: 0});
});

test('a trainer who moves out of range between pages is omitted', async () => {
  expect(listIds(await searchAcrossChange(() => setZip(trainers[3], HOUSTON_ZIP)))).toEqual(listIds(trainers.slice(0, 3)));
});

test('a changed trainer who is suspended between pages is omitted', async () => {
  const suspendTrainer = () =>
    stack.context.db.update(trainerProfiles).set({ratingAvg: 5, suspendedAt: stack.clock.now()}).where(eq(trainerProfiles.userId, trainers[3].id));
  expect(listIds(await searchAcrossChange(suspendTrainer))).toEqual(listIds(trainers.slice(0, 3)));
});

test('a trainer who leaves the state between pages is omitted from a whole-state search', async () => {
  expect(listIds(await searchAcrossChange(() => setZip(trainers[3], '30309'), {place: 'TX'}))).toEqual(listIds(trainers.slice(0, 3)));
});

test('a new search uses the new order', async () => {
  await setRating(trainers[3], 5);
  expect((await readPage()).items[0].id).toBe(trainers[3].id);
});

test('a change that starts before the first page and commits after it drops nobody', async () => {
  const {nextCursor} = await stack.context.db.transaction(async (transaction) => {
    await setRating(trainers[3], 5, transaction);
    await setRating(trainers[0], 4.6);
    return readPage({pageSize: 2});
  });
  expect(listIds((await readPage({cursor: nextCursor})).items)).toEqual(listIds(trainers.slice(2)));
});

test('whatever ratings and ZIPs change between pages, paging keeps the order of the first page', async () => {
  const change = fc.record({trainer: fc.constantFrom(...trainers), ratingAvg: fc.constantFrom(0, 13 / 3, 5), zip: fc.constantFrom(...ZIPS)});
  const changesAfterEachPage = fc.array(fc.array(change, {maxLength: 3}), {minLength: trainers.length, maxLength: trainers.length});
  await fc.assert(fc.asyncProperty(fc.constantFrom({}, {place: 'TX'}, {weekdays: '6'}), changesAfterEachPage, async (query, changeGroups) => {
    const expectedIds = listIds((await readPage(query)).items);
    const pagedIds = [];
    let pageQuery = {...query, pageSize: 1};
    for (const changes of changeGroups) {
      const {items, nextCursor} = await readPage(pageQuery);
      pagedIds.push(...listIds(items));
      pageQuery = {...pageQuery, cursor: nextCursor};
      for (const {trainer, ratingAvg, zip} of changes) await Promise.all([setRating(trainer, ratingAvg), setZip(trainer, zip)]);
    }
    expect(pagedIds).toEqual(expectedIds);
  }), {numRuns: 25});
});

test('rank changes are deleted after a day', async () => {
  const {db} = stack.context;
  await setRating(trainers[0], 1);
  await db.update(trainerRankChanges).set({createdAt: sql`now() - interval '25 hours'`});
  await setRating(trainers[1], 1);
  await stack.runScheduledJob('delete_expired_rank_changes');
  expect(await db.select().from(trainerRankChanges)).toMatchObject([{trainerId: trainers[1].id}]);
});
