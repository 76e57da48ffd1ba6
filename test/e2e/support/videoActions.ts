import {tapButton} from './actions';

/** On the Upload screen. */
export async function chooseClip(page, buffer, mimeType = 'video/mp4') {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, /^(Choose|Change) clip$/)]);
  await fileChooser.setFiles({name: 'clip', mimeType, buffer});
}

/** Fails every tus chunk after the first, until the returned function is called. */
export async function cutUploadAfterFirstChunk(page) {
  let isCut = true;
  await page.route('**/uploads/*', (route) => (isCut && Number(route.request().headers()['upload-offset']) > 0 ? route.abort() : route.continue()));
  return () => {
    isCut = false;
  };
}

/** Limits the page's upload rate, until the returned function is called. */
export async function throttleUploads(page, bytesPerSecond) {
  const session = await page.context().newCDPSession(page);
  const setThroughput = (uploadThroughput) =>
    session.send('Network.emulateNetworkConditions', {offline: false, latency: 0, downloadThroughput: -1, uploadThroughput});
  await setThroughput(bytesPerSecond);
  return () => setThroughput(-1);
}

export async function swipeToNextClip(page) {
  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, 700);
}

/** The ids of the videos whose players are running. */
export const listPlayingVideoIds = (page) => page.locator('video').evaluateAll((players) =>
  players.filter((player) => !player.paused && player.currentTime > 0).map((player) => new URL(player.src).pathname.split('/')[2]));
