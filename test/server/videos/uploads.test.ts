import {existsSync} from 'node:fs';
import {readFile, writeFile} from 'node:fs/promises';
import http from 'node:http';
import {MEGABYTE} from '@repside/contract/limits';
import {DAY_MS} from '@repside/contract/time';
import {MAX_VIDEO_BYTES} from '@repside/contract/videos';
import {range} from 'es-toolkit';
import {expect, onTestFinished, test} from 'vitest';
import {createAccount, createManagedChild, linkGuardian} from '#dev/factories/createAccount';
import {createPublishedVideo} from '#dev/factories/createVideo';
import {createPorts} from '#server/adapters/createPorts';
import {assembleServer} from '#server/assemble';
import {buildSourceKey} from '#server/services/VideoService/videoFiles';
import {openSocket} from '#test/server/support/openSocket';
import {setUpStack} from '#test/server/support/setUpStack';
import {padClip, SAMPLE_CLIP_PATH} from '#test/support/clipFiles';
import {buildTusHeaders, createUpload, readOffset, sendChunk, uploadClip} from '#test/support/tusRequests';

const stack = setUpStack();
const clip = await readFile(SAMPLE_CLIP_PATH);
const halfLength = Math.floor(clip.length / 2);
const newVideo = {kind: 'highlight', sport: 'soccer', caption: '', sizeBytes: 100};

const getSourcePath = (videoId) => stack.context.media.resolvePath(buildSourceKey(videoId));
const getVideo = (user, videoId) => stack.callApi(user, 'GET', `/me/videos/${videoId}`);

async function startUpload() {
  const user = await createAccount(stack);
  return {user, ...await createUpload(stack, user, clip.length)};
}

/** Declares the whole clip, sends half and leaves the request open. */
async function sendHalfAndStall(url, user) {
  const request = http.request(url, {method: 'PATCH', headers: {...buildTusHeaders(user), 'content-length': clip.length}});
  request.on('error', () => {}).write(clip.subarray(0, halfLength));
  onTestFinished(() => void request.destroy());
  await expect.poll(() => readOffset(url, user), {timeout: 20_000}).toBe(halfLength);
  return request;
}

/** Starts another API server on the same database and media directory. Returns `url` on that server. */
async function startReplica(url) {
  const {settings} = stack.context;
  const server = await assembleServer(settings, {...createPorts(settings), clock: stack.clock});
  await server.start();
  return {server, replicaUrl: url.replace(settings.PUBLIC_URL, `http://localhost:${server.api.server.address().port}`)};
}

test('an upload cut halfway resumes from its offset and arrives intact', async () => {
  const {user, id, url} = await startUpload();
  (await sendHalfAndStall(url, user)).destroy();
  await sendChunk(url, user, await readOffset(url, user), clip.subarray(halfLength));
  expect((await readFile(getSourcePath(id))).equals(clip)).toBe(true);
  expect((await getVideo(user, id)).status).toBe('processing');
});

test('an upload resumes after its server stopped in the middle of a request', async () => {
  const {user, id, url} = await startUpload();
  const {server, replicaUrl} = await startReplica(url);
  await sendHalfAndStall(replicaUrl, user);
  await server.stop();
  await sendChunk(url, user, await readOffset(url, user), clip.subarray(halfLength));
  expect((await readFile(getSourcePath(id))).equals(clip)).toBe(true);
});

test('a stalled request on one server does not corrupt a resumed upload on another', async () => {
  const {user, id, url} = await startUpload();
  const {server, replicaUrl} = await startReplica(url);
  onTestFinished(() => server.stop());
  const stalledRequest = await sendHalfAndStall(url, user);
  await sendChunk(replicaUrl, user, halfLength, clip.subarray(halfLength));
  await new Promise((resolve) => stalledRequest.on('response', resolve).end(clip.subarray(halfLength)));
  expect((await readFile(getSourcePath(id))).equals(clip)).toBe(true);
});

test('HEAD finishes an upload whose server died after writing the last byte', async () => {
  const {user, id, url} = await startUpload();
  await writeFile(getSourcePath(id), clip);
  await readOffset(url, user);
  expect((await getVideo(user, id)).status).toBe('processing');
});

test('a client that missed the last response still reads the full offset after publication', async () => {
  const {user, url} = await startUpload();
  await sendChunk(url, user, 0, clip);
  await stack.runDueJobs();
  expect(await readOffset(url, user)).toBe(clip.length);
});

test('the socket reports Processing, then Published', async () => {
  const user = await createAccount(stack);
  const events = await openSocket(stack, user);
  await uploadClip(stack, user, clip);
  await stack.runDueJobs();
  await expect.poll(() => events.map((event) => event.push?.title), {timeout: 20_000}).toEqual([undefined, 'Clip published']);
});

test('the web app can read the offset from another origin', async () => {
  const {user, url} = await startUpload();
  const origin = stack.context.settings.APP_URL;
  const {headers} = await fetch(url, {method: 'HEAD', headers: {...buildTusHeaders(user), origin}});
  expect(headers.get('access-control-allow-origin')).toBe(origin);
  expect(headers.get('access-control-expose-headers')).toContain('Upload-Offset');
});

test('shutdown does not wait for a paused player', async () => {
  const user = await createAccount(stack);
  const {id} = await createPublishedVideo(stack, user);
  await stack.context.media.writeFile(`videos/${id}/video.mp4`, padClip(clip, 30 * MEGABYTE));
  const {videoUrl} = await stack.callApi(user, 'GET', `/videos/${id}`);
  const {server, replicaUrl} = await startReplica(stack.context.settings.PUBLIC_URL + videoUrl);
  const response = await fetch(replicaUrl);
  await server.stop();
  await expect(response.arrayBuffer()).rejects.toThrow();
});

test('another user cannot write to an upload', async () => {
  const {user, url} = await startUpload();
  expect((await sendChunk(url, await createAccount(stack), 0, clip)).status).toBe(404);
  expect(await readOffset(url, user)).toBe(0);
});

test('a query string cannot redirect a write to another upload', async () => {
  const [own, other] = [await startUpload(), await startUpload()];
  await sendChunk(`${own.url}?path=/${encodeURIComponent(buildSourceKey(other.id))}`, own.user, 0, clip);
  expect(await readOffset(other.url, other.user)).toBe(0);
});

test.each([
  ['at the wrong offset', 5, clip.subarray(0, 10), 409],
  ['past the declared size', 0, Buffer.concat([clip, Buffer.alloc(1)]), 413],
])('a chunk %s is refused', async (description, offset, body, expectedStatus) => {
  const {user, url} = await startUpload();
  expect((await sendChunk(url, user, offset, body)).status).toBe(expectedStatus);
});

test.each([
  [{sizeBytes: MAX_VIDEO_BYTES + 1}, 'That clip is over 200 MB. Trim it and try again.'],
  [{caption: 'x'.repeat(201)}, 'Use at most 200 characters'],
  [{sport: 'chess'}, 'Choose a sport'],
])('invalid details are refused before any upload (%#)', async (overrides, expectedMessage) => {
  expect((await stack.sendRequest(await createAccount(stack), 'POST', '/videos', {...newVideo, ...overrides})).body.message).toBe(expectedMessage);
});

test('the eleventh upload in an hour is rate-limited', async () => {
  const user = await createAccount(stack);
  await Promise.all(range(10).map(() => createUpload(stack, user, 100)));
  expect((await stack.sendRequest(user, 'POST', '/videos', newVideo)).status).toBe(429);
});

test.each([[12, false, 403], [12, true, 200], [13, false, 200]])('age %i with allows_posting %s gets %i', async (age, allowsPosting, expectedStatus) => {
  const child = await createAccount(stack, {age});
  await linkGuardian(stack, await createAccount(stack, {role: 'parent'}), child);
  await stack.context.pool.query('update consents set allows_posting = $2 where child_user_id = $1', [child.id, allowsPosting]);
  expect((await stack.sendRequest(child, 'POST', '/videos', newVideo)).status).toBe(expectedStatus);
});

test('a guardian posts as their child', async () => {
  const parent = await createAccount(stack, {role: 'parent'});
  const child = await createManagedChild(stack, parent, 'Kit Lindqvist', 14);
  expect((await getVideo(parent, await uploadClip(stack, parent, clip, {authorId: child.id}))).authorId).toBe(child.id);
});

test('nobody posts as a stranger', async () => {
  const stranger = await createAccount(stack);
  expect((await stack.sendRequest(await createAccount(stack), 'POST', '/videos', {...newVideo, authorId: stranger.id})).status).toBe(404);
});

test('cancelling an upload deletes its bytes', async () => {
  const {user, id, url} = await startUpload();
  await sendChunk(url, user, 0, clip.subarray(0, halfLength));
  await stack.callApi(user, 'DELETE', `/videos/${id}`);
  await stack.runDueJobs();
  expect(existsSync(getSourcePath(id))).toBe(false);
});

test.each([[2, 'uploading', true], [4, 'failed', false]])('after %i days an unfinished upload is %s', async (dayCount, status, hasFile) => {
  const {user, id} = await startUpload();
  await stack.advanceClock(dayCount * DAY_MS);
  await stack.runScheduledJob('clean_up_videos');
  await stack.runDueJobs();
  expect([(await getVideo(user, id)).status, existsSync(getSourcePath(id))]).toEqual([status, hasFile]);
});
