import {existsSync} from 'node:fs';
import {range} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {createAccount, linkGuardian} from '#dev/factories/createAccount';
import {createPublishedVideo} from '#dev/factories/createVideo';
import {runTransaction} from '#server/ServerContext';
import {videoAccountData} from '#server/services/VideoService/videoAccountData';
import {buildMediaDirectoryKey} from '#server/services/VideoService/videoFiles';
import {countReportedVideos, decideVideoReport, listReportedVideos} from '#server/services/VideoService/videoModeration';
import {setUpStack, TEST_START} from '#test/server/support/setUpStack';

const stack = setUpStack();
let author;
let video;

const sendReport = (user) => stack.sendRequest(user, 'POST', `/videos/${video.id}/report`, {reason: 'spam'});
const getOwnVideo = () => stack.callApi(author, 'GET', `/me/videos/${video.id}`);
const decideReport = (decision) => runTransaction(stack.context, (transaction) => decideVideoReport(transaction, video.id, decision));
const listNoticeTitles = async (user) => (await stack.callApi(user, 'GET', '/activities')).items.map(({title}) => title);
const hasFiles = () => existsSync(stack.context.media.resolvePath(buildMediaDirectoryKey(video.id)));

async function sendReports(reporterCount) {
  const reporters = await Promise.all(range(reporterCount).map(() => createAccount(stack)));
  await Promise.all(reporters.map(sendReport));
  return reporters;
}

beforeEach(async () => {
  await stack.context.pool.query('delete from videos');
  author = await createAccount(stack, {age: 15});
  video = await createPublishedVideo(stack, author);
});

test.each([[2, 'published'], [3, 'hidden']])('after reports from %i users the video is %s', async (reporterCount, expectedStatus) => {
  await sendReports(reporterCount);
  expect((await getOwnVideo()).status).toBe(expectedStatus);
});

test('repeated reports from one user count once', async () => {
  const reporter = await createAccount(stack);
  await Promise.all(range(3).map(() => sendReport(reporter)));
  expect(await listReportedVideos(stack.context, 50)).toMatchObject([{reportCount: 1, isHidden: false}]);
});

test('concurrent reports notify the author once', async () => {
  await sendReports(6);
  expect(await listNoticeTitles(author)).toEqual(['Clip under review']);
});

test('a reporter no longer sees the video', async () => {
  const [reporter] = await sendReports(1);
  expect((await stack.callApi(reporter, 'GET', '/feed')).items).toEqual([]);
});

test('an author cannot report their own video', async () => {
  expect((await sendReport(author)).status).toBe(400);
});

test('the review list describes a hidden video', async () => {
  await sendReports(3);
  expect(await listReportedVideos(stack.context, 50)).toMatchObject([{id: video.id, isHidden: true, reasons: ['Spam or not about sport'], reportedAt: TEST_START}]);
  expect(await countReportedVideos(stack.context)).toBe(1);
});

test('a review URL plays a hidden video until the decision', async () => {
  await sendReports(3);
  const [{videoUrl}] = await listReportedVideos(stack.context, 50);
  expect((await stack.sendRequest(null, 'GET', videoUrl)).status).toBe(200);
  await decideReport('remove');
  expect((await stack.sendRequest(null, 'GET', videoUrl)).status).toBe(404);
});

test('the same users cannot hide a restored video again', async () => {
  const reporters = await sendReports(3);
  await decideReport('restore');
  await Promise.all(reporters.map(sendReport));
  expect((await getOwnVideo()).status).toBe('published');
});

test('removal deletes the files', async () => {
  await sendReports(3);
  await decideReport('remove');
  await stack.runDueJobs();
  expect([(await getOwnVideo()).status, hasFiles()]).toEqual(['removed', false]);
});

test('a second decision is refused', async () => {
  await sendReports(3);
  await decideReport('remove');
  await expect(decideReport('restore')).rejects.toMatchObject({code: 'not_found'});
});

test('an edited caption is normalised', async () => {
  await stack.callApi(author, 'PATCH', `/videos/${video.id}`, {caption: '  Left hand\n only '});
  expect((await getOwnVideo()).caption).toBe('Left hand only');
});

test.each([['PATCH', '/videos', {caption: ''}], ['DELETE', '/videos'], ['GET', '/me/videos']])('a stranger gets 404 from %s %s/:id', async (...request) => {
  const [method, prefix, body] = request;
  expect((await stack.sendRequest(await createAccount(stack), method, `${prefix}/${video.id}`, body)).status).toBe(404);
});

test('a guardian lists their child’s videos', async () => {
  const guardian = await createAccount(stack, {role: 'coach'});
  await linkGuardian(stack, guardian, author);
  expect((await stack.callApi(guardian, 'GET', '/me/videos')).items).toMatchObject([{id: video.id}]);
});

test('a guardian takes a video down, and the child is told', async () => {
  const guardian = await createAccount(stack, {role: 'parent'});
  await linkGuardian(stack, guardian, author);
  await stack.callApi(guardian, 'DELETE', `/videos/${video.id}`);
  await stack.runDueJobs();
  expect([hasFiles(), await listNoticeTitles(author)]).toEqual([false, ['Clip taken down']]);
});

test('the data export links to a working download', async () => {
  const {videos} = await videoAccountData.exportData(stack.context, author.id);
  expect((await fetch(videos[0].downloadUrl, {method: 'HEAD'})).headers.get('content-type')).toBe('video/mp4');
});

test('erasing an author deletes their videos and files', async () => {
  await videoAccountData.eraseData(stack.context, author.id);
  expect([(await videoAccountData.exportData(stack.context, author.id)).videos, hasFiles()]).toEqual([[], false]);
});

test('erasing a viewer deletes their likes, reports and blocks', async () => {
  const viewer = await createAccount(stack);
  await stack.callApi(viewer, 'PUT', `/videos/${video.id}/like`);
  await sendReport(viewer);
  await stack.callApi(viewer, 'PUT', `/me/blocked-authors/${author.id}`);
  await videoAccountData.eraseData(stack.context, viewer.id);
  expect(await videoAccountData.exportData(stack.context, viewer.id)).toEqual({videos: [], videoLikes: [], videoReports: [], blockedAccounts: []});
});
