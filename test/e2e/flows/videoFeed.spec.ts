import {HOUR_MS} from '@repside/contract/time';
import {noop} from 'es-toolkit';
import {createAccount} from '#dev/factories/createAccount';
import {createPublishedVideo} from '#dev/factories/createVideo';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {findText, openMenuLink, tapButton, tapTab, waitForCacheWrite} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {listPlayingVideoIds, swipeToNextClip} from '../support/videoActions';

const expectPlaying = (page, video) => expect.poll(() => listPlayingVideoIds(page)).toEqual([video.id]);

const findSlide = (page, video) => page.getByRole('article').filter({hasText: video.caption});

async function openFeed({stack, openApp}) {
  const viewer = await createAccount(stack);
  const firstPage = await stack.callApi(viewer, 'GET', '/feed');
  const videos = [...firstPage.items, ...(await stack.callApi(viewer, 'GET', `/feed?cursor=${firstPage.nextCursor}`)).items];
  const page = await openApp(viewer, '/feed');
  await expectPlaying(page, videos[0]);
  return {page, viewer, videos};
}

async function swipeThrough(page, videos) {
  for (const video of videos) {
    await swipeToNextClip(page);
    await expectPlaying(page, video);
    await expect(findSlide(page, video)).toBeInViewport({ratio: 1});
  }
}

test('each swipe plays only the next clip, across a page boundary', async ({stack, openApp}) => {
  const {page, videos} = await openFeed({stack, openApp});
  await swipeThrough(page, videos.slice(1, 8));
});

test('only the next clip is preloaded', async ({stack, openApp}) => {
  const {page, videos} = await openFeed({stack, openApp});
  await expect(page.locator('video')).toHaveCount(2);
  await expect.poll(() => findSlide(page, videos[1]).locator('video').evaluate((player) => player.readyState)).toBeGreaterThanOrEqual(3);
});

test('Book pauses the feed, which goes on with the same clip afterwards', async ({stack, openApp}) => {
  const {page, videos} = await openFeed({stack, openApp});
  const index = videos.findIndex((video, videoIndex) => videoIndex > 0 && video.author.role === 'trainer');
  await swipeThrough(page, videos.slice(1, index + 1));
  await tapButton(findSlide(page, videos[index]), /^Book /);
  await expect(page).toHaveURL(new RegExp(`/trainers/${videos[index].author.id}/book`));
  await expect.poll(() => listPlayingVideoIds(page)).toEqual([]);
  await page.goBack();
  await expectPlaying(page, videos[index]);
  await expect(findSlide(page, videos[index])).toBeInViewport({ratio: 1});
});

test('unmuting carries over to the next clip', async ({stack, openApp}) => {
  const {page, videos} = await openFeed({stack, openApp});
  await tapButton(findSlide(page, videos[0]), 'Unmute');
  await swipeThrough(page, [videos[1]]);
  await expect(findSlide(page, videos[1]).locator('video')).toHaveJSProperty('muted', false);
});

test('a like shows at once and reaches the server', async ({stack, openApp}) => {
  const {page, viewer, videos: [video]} = await openFeed({stack, openApp});
  await findSlide(page, video).getByRole('checkbox').click();
  await expect(findSlide(page, video).getByRole('checkbox', {name: `Like, ${video.likeCount + 1} likes`})).toBeChecked();
  await expect.poll(async () => (await stack.callApi(viewer, 'GET', `/videos/${video.id}`)).isLiked).toBe(true);
});

test('a new video waits behind the pill instead of moving the feed', async ({stack, openApp}) => {
  const {page, viewer, videos} = await openFeed({stack, openApp});
  await swipeThrough(page, [videos[1]]);
  const newVideo = await createPublishedVideo(stack, await createAccount(stack));
  await publishChange(stack.context, [viewer.id]);
  await findText(page, 'New videos').waitFor();
  await expectPlaying(page, videos[1]);
  await tapButton(page, 'New videos');
  await expectPlaying(page, newVideo);
});

test('an expired media URL is renewed without the user noticing', async ({stack, openApp}) => {
  const {page, videos} = await openFeed({stack, openApp});
  stack.clock.offsetMs += 3 * HOUR_MS;
  await swipeThrough(page, videos.slice(1, 3));
});

test('a clip that is still buffering asks to reconnect when the device goes offline', async ({openApp}) => {
  const page = await openApp('athlete');
  await page.route('**/video.mp4?*', noop);
  await tapTab(page, /Feed/);
  await page.getByRole('button', {name: 'Pause'}).waitFor();
  await page.context().setOffline(true);
  await expect(findText(page, 'Reconnect to watch')).toBeInViewport();
});

test('a sport without clips shows the empty state', async ({stack, openApp}) => {
  const {page} = await openFeed({stack, openApp});
  await tapButton(page, 'All sports');
  await page.getByRole('checkbox', {name: 'Golf'}).click();
  await expect(findText(page, 'Feed is quiet near you')).toBeVisible();
});

test('a reported clip gives way to the next one', async ({stack, openApp}) => {
  const {page, videos} = await openFeed({stack, openApp});
  await tapButton(findSlide(page, videos[0]), 'Report or block');
  await tapButton(page, /^Report this clip/);
  await page.getByRole('radio', {name: 'Dangerous training'}).click();
  await tapButton(page, 'Send report');
  await expectPlaying(page, videos[1]);
});

test('blocking an author with earlier clips continues with the following clip', async ({stack, openApp}) => {
  const {page, videos} = await openFeed({stack, openApp});
  const index = videos.findIndex((video, videoIndex) => videoIndex > 0 && video.author.id === videos[0].author.id);
  await swipeThrough(page, videos.slice(1, index + 1));
  await tapButton(findSlide(page, videos[index]), 'Report or block');
  await tapButton(page, /^Block Maya/);
  await tapButton(page, 'Block');
  await expectPlaying(page, videos[index + 1]);
  await expect(findSlide(page, videos[index + 1])).toBeInViewport({ratio: 1});
});

test('an account is unblocked from Settings', async ({stack, openApp}) => {
  const {page, viewer, videos} = await openFeed({stack, openApp});
  await stack.callApi(viewer, 'PUT', `/me/blocked-authors/${videos[0].author.id}`);
  await openMenuLink(page, 'Settings');
  await tapButton(page, /^Blocked accounts/);
  await tapButton(page, 'Unblock');
  await expect(findText(page, 'Nobody is blocked')).toBeVisible();
});

test('a trainer’s name opens their profile, which lists their videos', async ({stack, openApp}) => {
  const {page, videos: [video]} = await openFeed({stack, openApp});
  await tapButton(findSlide(page, video), /^Maya Ellison/);
  await expect(page.getByRole('button', {name: `Play: ${video.caption}`})).toBeVisible();
});

test('a minor’s highlights page shows a first name, an initial and a state', async ({stack, openApp}) => {
  const video = await createPublishedVideo(stack, await createAccount(stack, {name: 'Noa Vance', age: 14, zip: '30030'}));
  const {page} = await openFeed({stack, openApp});
  await tapButton(findSlide(page, video), /^Noa V\./);
  await expect(findText(page, 'Basketball · GA')).toBeVisible();
  await expect(page.getByText(/Vance|Decatur/)).toHaveCount(0);
});

test('an edited caption shows in the feed', async ({openApp}) => {
  const page = await openApp('trainer', '/feed');
  await openMenuLink(page, 'My videos');
  await page.getByRole('button', {name: 'Edit caption'}).first().click();
  await page.getByRole('textbox', {name: 'Caption'}).fill('Eyes up, ball low');
  await tapButton(page, 'Save caption');
  await tapButton(page, 'Back');
  await expect(findSlide(page, {caption: 'Eyes up, ball low'})).toBeInViewport();
});

test('a guardian takes their child’s clip down', async ({openApp}) => {
  const page = await openApp('parent', '/my-videos');
  await tapButton(page, 'Take down');
  await tapButton(page.getByRole('dialog'), 'Take down');
  await expect(findText(page, 'No videos yet')).toBeVisible();
});

test('offline: the feed’s list comes from the device after a restart, and plays on reconnecting', async ({stack, openApp}) => {
  const {page, videos} = await openFeed({stack, openApp});
  await waitForCacheWrite(page);
  // The app's own files still load, as they would on a phone.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', {value: false}));
  await page.route(/:\d+\/(me|feed|videos)/, (route) => route.abort());
  await page.reload();
  await expect(findSlide(page, videos[0])).toContainText('Reconnect to watch');
  await page.unrouteAll();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expectPlaying(page, videos[0]);
});
