import {ROLES} from '@repside/contract/roles';
import {range} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {createAccount, createManagedChild} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {createPublishedVideo} from '#dev/factories/createVideo';
import {setUpStack} from '#test/server/support/setUpStack';
import {loopSampleClip} from '#test/support/clipFiles';
import {uploadClip} from '#test/support/tusRequests';

const stack = setUpStack();
let viewer;

const listFeedIds = async (user = viewer, query = '') => (await stack.callApi(user, 'GET', `/feed${query}`)).items.map(({id}) => id);

beforeEach(async () => {
  await stack.context.pool.query('delete from videos');
  viewer = await createAccount(stack);
});

test.each(ROLES)('the %s role has a feed', async (role) => {
  const video = await createPublishedVideo(stack, await createTrainer(stack));
  expect(await listFeedIds(await createAccount(stack, {role}))).toEqual([video.id]);
});

test.each([['New Braunfels, 45 mi', '78130', 1], ['Temple, 61 mi', '76501', 0]])('a trainer in %s from Austin', async (description, zip, expectedCount) => {
  await createPublishedVideo(stack, await createTrainer(stack, {zip}));
  expect(await listFeedIds()).toHaveLength(expectedCount);
});

test('videos follow a trainer who moves', async () => {
  const trainer = await createTrainer(stack, {zip: '33130'});
  const video = await createPublishedVideo(stack, trainer);
  await stack.context.pool.query('update users set lat = $2, lng = $3 where id = $1', [trainer.id, viewer.lat, viewer.lng]);
  expect(await listFeedIds()).toEqual([video.id]);
});

test('a highlight reaches viewers at any distance', async () => {
  const video = await createPublishedVideo(stack, await createAccount(stack, {zip: '90012'}));
  expect(await listFeedIds()).toEqual([video.id]);
});

test('the sport filter keeps only that sport', async () => {
  await createPublishedVideo(stack, viewer);
  const video = await createPublishedVideo(stack, viewer, {sport: 'tennis'});
  expect(await listFeedIds(viewer, '?sport=tennis')).toEqual([video.id]);
});

test.each(['uploading', 'processing', 'hidden', 'failed', 'removed'])('a video with status %s is not in the feed', async (status) => {
  await createPublishedVideo(stack, viewer, {status});
  expect(await listFeedIds()).toEqual([]);
});

test('a slow upload enters the feed at the top', async () => {
  const slowVideoId = await uploadClip(stack, viewer, await loopSampleClip(2));
  const quickVideo = await createPublishedVideo(stack, viewer);
  await stack.runDueJobs();
  expect(await listFeedIds()).toEqual([slowVideoId, quickVideo.id]);
});

test('pages neither repeat nor drop a video when a new one arrives', async () => {
  const videos = await Promise.all(range(10).map(() => createPublishedVideo(stack, viewer)));
  const firstPage = await stack.callApi(viewer, 'GET', '/feed');
  await createPublishedVideo(stack, viewer);
  const ids = [...firstPage.items.map(({id}) => id), ...await listFeedIds(viewer, `?cursor=${firstPage.nextCursor}`)];
  expect(ids.toSorted()).toEqual(videos.map(({id}) => id).toSorted());
});

test.each(['x', '1e99', '1.5', '1|2'])('cursor %s is refused', async (cursor) => {
  expect((await stack.sendRequest(viewer, 'GET', `/feed?cursor=${cursor}`)).status).toBe(400);
});

test('an unverified trainer’s video is visible to the trainer alone', async () => {
  const trainer = await createTrainer(stack, {profile: {verification: 'pending'}});
  const {id} = await createPublishedVideo(stack, trainer);
  const responses = [await stack.sendRequest(viewer, 'GET', `/videos/${id}`), await stack.sendRequest(trainer, 'GET', `/videos/${id}`)];
  expect(responses.map(({status}) => status)).toEqual([404, 200]);
});

test('no reply holds a minor’s surname, username, birth date, ZIP, city, coordinates or distance', async () => {
  const minor = await createAccount(stack, {name: 'Riley Kimball', age: 17, zip: '30030'});
  const video = await createPublishedVideo(stack, minor);
  const replies = await Promise.all(['/feed', `/videos/${video.id}`, `/authors/${minor.id}/videos`].map((url) => stack.callApi(viewer, 'GET', url)));
  await stack.callApi(viewer, 'PUT', `/me/blocked-authors/${minor.id}`);
  replies.push(await stack.callApi(viewer, 'GET', '/me/blocked-authors'));
  for (const text of replies.map((reply) => JSON.stringify(reply))) {
    expect(text).toContain('"name":"Riley K.","location":"GA"');
    expect(['Kimball', minor.username, minor.birthDate, '"30030"', minor.city, minor.lat, minor.lng, 'distance'].filter((value) => text.includes(value))).toEqual([]);
  }
});

test('an athlete’s video is stored without coordinates', async () => {
  expect(await createPublishedVideo(stack, viewer, {lat: 30, lng: -97})).toMatchObject({lat: null, lng: null});
});

test('a user without a public video has no page', async () => {
  const child = await createManagedChild(stack, await createAccount(stack, {role: 'parent'}), 'Kit Lindqvist', 14);
  expect((await stack.sendRequest(viewer, 'GET', `/authors/${child.id}/videos`)).status).toBe(404);
});

test('an author’s page totals their public videos', async () => {
  const author = await createAccount(stack);
  for (const columns of [{likeCount: 2}, {likeCount: 3, sport: 'track'}, {likeCount: 9, status: 'hidden'}]) await createPublishedVideo(stack, author, columns);
  expect(await stack.callApi(viewer, 'GET', `/authors/${author.id}/videos`)).toMatchObject({videoCount: 2, likeCount: 5, sports: ['basketball', 'track']});
});

test('concurrent likes count each user once', async () => {
  const {id} = await createPublishedVideo(stack, viewer);
  const fan = await createAccount(stack);
  await Promise.all([viewer, viewer, fan, fan, fan].map((user) => stack.callApi(user, 'PUT', `/videos/${id}/like`)));
  expect(await stack.callApi(viewer, 'GET', `/videos/${id}`)).toMatchObject({likeCount: 2, isLiked: true});
});

test('unliking twice removes one like', async () => {
  const {id} = await createPublishedVideo(stack, viewer, {likeCount: 5});
  for (const method of ['PUT', 'DELETE', 'DELETE']) await stack.callApi(viewer, method, `/videos/${id}/like`);
  expect(await stack.callApi(viewer, 'GET', `/videos/${id}`)).toMatchObject({likeCount: 5, isLiked: false});
});

test('a block hides videos in both directions', async () => {
  const author = await createAccount(stack);
  const [ownVideo, authorVideo] = [await createPublishedVideo(stack, viewer), await createPublishedVideo(stack, author)];
  await stack.callApi(viewer, 'PUT', `/me/blocked-authors/${author.id}`);
  expect([await listFeedIds(viewer), await listFeedIds(author)]).toEqual([[ownVideo.id], [authorVideo.id]]);
});

test('unblocking brings the videos back', async () => {
  const video = await createPublishedVideo(stack, await createAccount(stack));
  for (const method of ['PUT', 'DELETE']) await stack.callApi(viewer, method, `/me/blocked-authors/${video.authorId}`);
  expect(await listFeedIds()).toEqual([video.id]);
});

test('a user without a public video cannot be blocked, which would reveal their name', async () => {
  const stranger = await createAccount(stack);
  expect((await stack.sendRequest(viewer, 'PUT', `/me/blocked-authors/${stranger.id}`)).status).toBe(404);
});
