import {readFile} from 'node:fs/promises';
import {MEGABYTE} from '@repside/contract/limits';
import {MINUTE_MS} from '@repside/contract/time';
import {NOT_A_VIDEO_MESSAGE, VIDEO_TOO_LONG_MESSAGE} from '@repside/contract/videos';
import {createAccount, linkGuardian} from '#dev/factories/createAccount';
import {createPublishedVideo} from '#dev/factories/createVideo';
import {encodeWebmClip, loopSampleClip, padClip, probeClip, SAMPLE_CLIP_PATH} from '#test/support/clipFiles';
import {findText, openMenuLink, tapButton, tapTab} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {chooseClip, cutUploadAfterFirstChunk, listPlayingVideoIds, throttleUploads} from '../support/videoActions';

const countStoredClips = (page) => page.evaluate(async () => (await (await caches.open('repside-uploads')).keys()).length);

/** Posts a 10 MB clip and cuts the connection after its first 5 MB. */
async function startCutUpload(openApp) {
  const page = await openApp('trainer', '/feed');
  await tapButton(page, 'Post a clip');
  await chooseClip(page, padClip(await readFile(SAMPLE_CLIP_PATH), 10 * MEGABYTE));
  const restoreConnection = await cutUploadAfterFirstChunk(page);
  const acceptedOffsets = [];
  page.on('response', (response) => {
    if (response.request().method() === 'PATCH' && response.ok()) acceptedOffsets.push(Number(response.request().headers()['upload-offset']));
  });
  await tapButton(page, 'Post clip');
  await findText(page, 'Connection lost').waitFor();
  return {page, restoreConnection, acceptedOffsets};
}

test('check 10: a 60 s clip shows progress, then is Published in the Feed within 2 minutes', async ({openApp}) => {
  const clip = await encodeWebmClip(60);
  const page = await openApp('trainer', '/feed');
  await tapButton(page, 'Post a clip');
  await chooseClip(page, clip, 'video/webm');
  await page.getByLabel('Caption').fill('A full minute of pull-ups');
  // The upload would take a minute at this rate, so it is still in progress however late the page is checked.
  const removeThrottle = await throttleUploads(page, clip.length / 60);

  await test.step('from posting to playback', async () => {
    await tapButton(page, 'Post clip');
    await expect(page.getByRole('progressbar', {name: 'Upload progress'})).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
    await removeThrottle();
    await expect(findText(page, /^Published$/)).toBeVisible({timeout: 2 * MINUTE_MS});
    await tapButton(page, 'Close');
    await expect(findText(page, 'A full minute of pull-ups')).toBeInViewport();
    await expect.poll(() => listPlayingVideoIds(page)).toHaveLength(1);
  }, {timeout: 2 * MINUTE_MS});

  const response = await page.request.get(await page.locator('video').first().getAttribute('src'));
  const {streams, format} = await probeClip(await response.body());
  expect(streams.map((stream) => stream.codec_name)).toEqual(['h264', 'aac']);
  expect(Number(format.duration)).toBeCloseTo(60, 0);
});

test('an upload cut halfway resumes from its offset when the connection returns', async ({openApp}) => {
  const {page, restoreConnection, acceptedOffsets} = await startCutUpload(openApp);
  await page.context().setOffline(true);
  await expect(findText(page, 'Paused. It goes on when you’re back online.')).toBeVisible();
  restoreConnection();
  await page.context().setOffline(false);
  await expect(findText(page, /^Published$/)).toBeVisible({timeout: 60_000});
  expect(acceptedOffsets).toEqual([0, 5 * MEGABYTE]);
});

test('an upload cut halfway resumes from its offset after an app restart', async ({openApp}) => {
  const {page, restoreConnection, acceptedOffsets} = await startCutUpload(openApp);
  await page.goto(new URL('my-videos', page.url()).href);
  await expect(page.getByRole('progressbar', {name: 'Upload progress'})).toHaveAttribute('aria-valuenow', '50');
  restoreConnection();
  await expect(page.getByRole('button', {name: 'Play: Basketball clip'})).toBeVisible({timeout: 60_000});
  expect(acceptedOffsets).toEqual([0, 5 * MEGABYTE]);
});

test('cancelling an upload removes it from the server and the device', async ({stack, openApp}) => {
  const {page} = await startCutUpload(openApp);
  await tapButton(page, 'Cancel upload');
  await tapButton(page.getByRole('dialog'), 'Cancel upload');
  await expect.poll(() => countStoredClips(page)).toBe(0);
  expect((await stack.context.pool.query(`select from videos where status = 'uploading'`)).rowCount).toBe(0);
});

test('signing out removes queued clips from the device', async ({openApp}) => {
  const {page} = await startCutUpload(openApp);
  expect(await countStoredClips(page)).toBe(1);
  await tapButton(page, 'Close');
  await tapTab(page, 'Feed');
  await openMenuLink(page, 'Sign out');
  await expect.poll(() => countStoredClips(page)).toBe(0);
});

test('a clip over 90 s is refused before upload', async ({openApp}) => {
  const page = await openApp('athlete', '/upload');
  await chooseClip(page, await loopSampleClip(95));
  await expect(page.getByRole('alert')).toContainText(VIDEO_TOO_LONG_MESSAGE);
});

test.describe('a file that is no video', () => {
  let page;

  test.beforeEach(async ({openApp}) => {
    page = await openApp('trainer', '/upload');
    await chooseClip(page, Buffer.from('Practice is at six.'));
    await page.locator('video').waitFor();
    await page.getByLabel('Caption').fill('Eyes up, ball low');
    await tapButton(page, 'Post clip');
  });

  test('fails with a reason', async () => {
    await expect(findText(page.getByRole('alert'), NOT_A_VIDEO_MESSAGE)).toBeVisible();
  });

  test('leaves its caption for the next attempt', async () => {
    await tapButton(page, 'Try another clip');
    await expect(page.getByLabel('Caption')).toHaveValue('Eyes up, ball low');
  });
});

test('an unverified trainer is told that only they can see their published clip', async ({stack, openApp}) => {
  const trainer = await createAccount(stack, {role: 'trainer'});
  const video = await createPublishedVideo(stack, trainer);
  const page = await openApp(trainer, `/upload?videoId=${video.id}`);
  await findText(page, /^Published$/).waitFor();
  await expect(findText(page, 'Only you can see your clips')).toBeVisible();
});

test('a child without posting consent is told to ask a parent', async ({stack, openApp}) => {
  const child = await createAccount(stack, {age: 11});
  await linkGuardian(stack, await createAccount(stack, {role: 'parent'}), child);
  await expect(findText(await openApp(child, '/upload'), 'Ask a parent first')).toBeVisible();
});

test('offline: posting is disabled', async ({openApp}) => {
  const page = await openApp('athlete', '/upload');
  await page.getByLabel('Caption').waitFor();
  await page.context().setOffline(true);
  await expect(page.getByRole('button', {name: 'Post clip (offline)'})).toBeDisabled();
});
