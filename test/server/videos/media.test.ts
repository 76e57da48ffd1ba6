import {HOUR_MS} from '@repside/contract/time';
import {expect, test} from 'vitest';
import {createAccount, createManagedChild} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {createPublishedVideo} from '#dev/factories/createVideo';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack();

const getStatus = async (url, user = null) => (await stack.sendRequest(user, 'GET', url)).status;

async function publishAndView(author) {
  const {id} = await createPublishedVideo(stack, author ?? await createAccount(stack));
  return stack.callApi(await createAccount(stack), 'GET', `/videos/${id}`);
}

async function createPostingChild() {
  const child = await createManagedChild(stack, await createAccount(stack, {role: 'parent'}), 'Kit Lindqvist', 10);
  await stack.context.pool.query('update consents set allows_posting = true where child_user_id = $1', [child.id]);
  return child;
}

test('a byte range returns exactly those bytes', async () => {
  const {videoUrl} = await publishAndView();
  const {rawBody} = await stack.sendRequest(null, 'GET', videoUrl);
  const response = await stack.server.api.inject({url: videoUrl, headers: {range: 'bytes=100-199'}});
  expect(response.statusCode).toBe(206);
  expect(response.headers).toMatchObject({'content-type': 'video/mp4', 'content-range': `bytes 100-199/${rawBody.length}`});
  expect(response.rawPayload).toEqual(rawBody.subarray(100, 200));
});

test('a range past the end is a client error', async () => {
  const response = await stack.server.api.inject({url: (await publishAndView()).videoUrl, headers: {range: 'bytes=999999999-'}});
  expect(Math.floor(response.statusCode / 100)).toBe(4);
});

test.each([[1, 200], [2, 410]])('after %i hours a media URL returns %i', async (hourCount, expectedStatus) => {
  const {posterUrl} = await publishAndView();
  await stack.advanceClock(hourCount * HOUR_MS);
  expect(await getStatus(posterUrl)).toBe(expectedStatus);
});

test.each([[/expires=\d/, 'expires=9'], [/scope=public/, 'scope=owner'], [/signature=./, 'signature=']])('changing %s invalidates a URL', async (pattern, text) => {
  expect(await getStatus((await publishAndView()).videoUrl.replace(pattern, text))).toBe(404);
});

test('a signature is valid for one video only', async () => {
  const [first, second] = [await publishAndView(), await publishAndView()];
  expect(await getStatus(first.videoUrl.replace(first.id, second.id))).toBe(404);
});

test.each([
  ['the video is hidden', () => createAccount(stack), `update videos set status = 'hidden' where author_id = $1`],
  ['the video is deleted', () => createAccount(stack), 'delete from videos where author_id = $1'],
  ['the account is deleted', () => createAccount(stack), 'update users set deleted_at = now() where id = $1'],
  ['the trainer is suspended', () => createTrainer(stack), 'update trainer_profiles set suspended_at = now() where user_id = $1'],
  ['posting consent is withdrawn', createPostingChild, 'update consents set allows_posting = false where child_user_id = $1'],
  ['consent is revoked', createPostingChild, `update consents set status = 'revoked' where child_user_id = $1`],
])('the video and its issued URLs stop being served when %s', async (description, createAuthor, statement) => {
  const author = await createAuthor();
  const {id, videoUrl, posterUrl} = await publishAndView(author);
  await stack.context.pool.query(statement, [author.id]);
  expect([await getStatus(videoUrl), await getStatus(posterUrl), await getStatus(`/videos/${id}`, await createAccount(stack))]).toEqual([404, 404, 404]);
});
