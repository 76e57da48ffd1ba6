import {readFile} from 'node:fs/promises';
import {MEGABYTE} from '@repside/contract/limits';
import {NOT_A_VIDEO_MESSAGE} from '@repside/contract/videos';
import {createAccount, linkGuardian} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {createPublishedVideo} from '#dev/factories/createVideo';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {padClip, SAMPLE_CLIP_PATH} from '#test/support/clipFiles';
import {findText, tapButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {chooseClip, cutUploadAfterFirstChunk, swipeToNextClip} from '../support/videoActions';

const openSafetySheet = (page) => page.getByRole('button', {name: 'Report or block'}).first().click();

test('feed', async ({openApp}) => {
  const page = await openApp('parent', '/feed');
  await findText(page, 'Maya Ellison').waitFor();
  await captureScreen(page, 'video-feed');
  await swipeToNextClip(page);
  await page.context().setOffline(true);
  await captureScreen(page, 'video-feed-offline');
  await page.context().setOffline(false);
  await tapButton(page, 'All sports');
  await captureScreen(page, 'video-sport-filter');
  await page.getByRole('checkbox', {name: 'Gymnastics'}).click();
  await captureScreen(page, 'video-feed-empty');
});

test('report and block', async ({openApp}) => {
  const page = await openApp('athlete', '/feed');
  await openSafetySheet(page);
  await captureScreen(page, 'video-safety');
  await tapButton(page, /^Report this clip/);
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'video-report');
  await tapButton(page.getByRole('dialog'), 'Close');
  await openSafetySheet(page);
  await tapButton(page, /^Block Maya/);
  await captureScreen(page, 'video-block');
  await tapButton(page, 'Block');
  await findText(page, 'is blocked').waitFor();
  await page.goto(new URL('blocked-accounts', page.url()).href);
  await findText(page, 'Unblock').waitFor();
  await captureScreen(page, 'video-blocked-accounts');
  await tapButton(page, 'Unblock');
  await findText(page, 'Nobody is blocked').waitFor();
  await captureScreen(page, 'video-blocked-accounts-empty');
});

test('long text, a landscape clip and the pill', async ({stack, openApp}) => {
  const trainer = await createTrainer(stack, {name: 'Maximiliana-Josephine Featherstonehaugh-Villanueva'});
  await createPublishedVideo(stack, trainer, {width: 1280, height: 720, likeCount: 12_345, caption: 'Stay low, keep your eyes up and finish. '.repeat(5)});
  const viewer = await createAccount(stack);
  const page = await openApp(viewer, '/feed');
  await tapButton(page, 'Pause');
  await createPublishedVideo(stack, trainer);
  await publishChange(stack.context, [viewer.id]);
  await findText(page, 'New videos').waitFor();
  await captureScreen(page, 'video-feed-long');
});

test('my videos and highlights', async ({stack, openApp}) => {
  const athlete = await createAccount(stack, {name: 'Noa Vance', age: 15});
  const page = await openApp(athlete, '/my-videos');
  await findText(page, 'No videos yet').waitFor();
  await captureScreen(page, 'video-my-videos-empty');
  for (const columns of [
    {clipName: 'trackHurdles', caption: 'New personal best', likeCount: 41},
    {clipName: 'soccerSlalom', caption: '', likeCount: 7},
    {status: 'hidden'},
    {status: 'failed', sport: 'tennis', caption: '', failureReason: NOT_A_VIDEO_MESSAGE},
    {clipName: 'soccerNight', caption: 'Winner in the 88th minute', likeCount: 128},
  ]) await createPublishedVideo(stack, athlete, columns);
  await publishChange(stack.context, [athlete.id]);
  await findText(page, 'Winner').waitFor();
  await captureScreen(page, 'video-my-videos');
  await tapButton(page, /^Play: Winner/);
  await captureScreen(page, 'video-clip');
  await tapButton(page, /^Noa V\./);
  await captureScreen(page, 'video-highlights');
});

test('videos on a trainer’s profile', async ({openApp}) => {
  const page = await openApp('parent', '/feed');
  await page.getByRole('button', {name: /^Maya Ellison/}).first().click();
  await page.getByRole('button', {name: /^Play:/}).first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'video-strip');
});

test('a guardian’s videos', async ({openApp}) => {
  const page = await openApp('parent', '/my-videos');
  await tapButton(page, 'Edit caption');
  await captureScreen(page, 'video-caption');
  await tapButton(page.getByRole('dialog'), 'Close');
  await tapButton(page, 'Take down');
  await captureScreen(page, 'video-take-down');
});

test('upload', async ({openApp}) => {
  const page = await openApp('trainer', '/upload');
  await findText(page, 'Show your best rep').waitFor();
  await captureScreen(page, 'video-upload');
  await chooseClip(page, padClip(await readFile(SAMPLE_CLIP_PATH), 8 * MEGABYTE));
  await page.getByLabel('Caption').fill('Sell the drive, then rise');
  await captureScreen(page, 'video-upload-preview');
  const restoreConnection = await cutUploadAfterFirstChunk(page);
  await tapButton(page, 'Post clip');
  await findText(page, 'Connection lost').waitFor();
  await captureScreen(page, 'video-upload-progress');
  restoreConnection();
  await findText(page, 'Watch it').waitFor({timeout: 60_000});
  await captureScreen(page, 'video-upload-published');
});

test('a refused caption and a refused file', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {name: 'Noa Vance', age: 15}), '/upload');
  await chooseClip(page, Buffer.from('Practice is at six.'));
  await tapButton(page, /^Sport/);
  await page.getByRole('dialog').getByText('Soccer').click();
  await page.getByLabel('Caption').fill('Noa Vance scores');
  await tapButton(page, 'Post clip');
  await findText(page, 'a last name').waitFor();
  await captureScreen(page, 'video-upload-caption-refused');
  await page.getByLabel('Caption').fill('Noa scores');
  await tapButton(page, 'Post clip');
  await findText(page, NOT_A_VIDEO_MESSAGE).waitFor();
  await captureScreen(page, 'video-upload-failed');
});

test('a child without posting consent', async ({stack, openApp}) => {
  const child = await createAccount(stack, {age: 11});
  await linkGuardian(stack, await createAccount(stack, {role: 'parent'}), child);
  const page = await openApp(child, '/upload');
  await findText(page, 'Ask a parent first').waitFor();
  await captureScreen(page, 'video-upload-no-consent');
});

test('a parent without a child', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {role: 'parent'}), '/upload');
  await findText(page, 'Post for your athlete').waitFor();
  await captureScreen(page, 'video-upload-no-athlete');
});
