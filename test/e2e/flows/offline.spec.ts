import {signInSampleAccount} from '#dev/samples/signInSampleAccount';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {findText, openMenuLink, signInWithCode, tapButton, tapTab, waitForCacheWrite} from '../support/actions';
import {expect, test} from '../support/fixtures';

const APP_FILE_PATH = /^\/(app|_expo|assets)\b/;

const isAppFile = (url) => APP_FILE_PATH.test(url.pathname);
const findBanner = (page) => page.getByRole('alert').filter({hasText: 'Offline'});

/** Cuts the network. The app's own files stay available, as they are on a phone. */
async function goOffline(page) {
  await waitForCacheWrite(page);
  await page.context().route(isAppFile, async (route) => route.fulfill({response: await route.fetch()}));
  await page.context().setOffline(true);
}

test('offline: lists come from SQLite under the banner after a cold start', async ({openApp}) => {
  const page = await openApp('athlete', '/discover');
  await findText(page, 'per hour').waitFor();
  await tapTab(page, 'Teams');
  await findText(page, 'Capital City Elite').waitFor();
  await goOffline(page);
  await page.reload();
  await expect(findBanner(page)).toBeVisible();
  await expect(findText(page, 'Capital City Elite')).toBeVisible();
  await tapTab(page, 'Discover');
  await expect(page.getByRole('button', {name: /per hour/}).first()).toBeVisible();
});

test('offline: booking is disabled with the reason, and enabled again on reconnecting', async ({stack, openApp}) => {
  const trainer = await signInSampleAccount(stack, 'trainer');
  const page = await openApp('athlete', `/trainers/${trainer.id}/book`);
  const requestButton = page.getByRole('button', {name: /^Request session/});
  await page.getByRole('radio', {name: /^\d+:\d\d [AP]M/}).first().click();
  await goOffline(page);
  await expect(requestButton).toBeDisabled();
  await expect(requestButton).toContainText('(offline)');
  await page.context().setOffline(false);
  await expect(requestButton).toBeEnabled();
});

test('offline: a screen that was never loaded says so, and loads when the connection returns', async ({stack, openApp}) => {
  const athlete = await signInSampleAccount(stack, 'athlete');
  const page = await openApp(athlete);
  await findText(page, 'per hour').waitFor();
  await goOffline(page);
  await openMenuLink(page, 'Activity');
  await expect(findText(page, 'Not saved on this device')).toBeVisible();
  await sendNotice(stack.context, {userIds: [athlete.id], category: 'teams', type: 'event_moved', refId: athlete.id, title: 'Game moved', text: '', path: '/teams'});
  await page.context().setOffline(false);
  await expect(page.getByRole('button', {name: /Game moved.*Unread/})).toBeVisible();
  await expect(findBanner(page)).toHaveCount(0);
});

test('offline: a screen seen before paints from the cache without waiting for the server', async ({openApp}) => {
  const page = await openApp('coach');
  await findText(page, 'Recent activity').waitFor();
  await waitForCacheWrite(page);
  await page.route((url) => !isAppFile(url), () => {});
  await page.reload();
  await expect(findText(page, 'Recent activity')).toBeVisible();
});

test('offline: one account never sees another’s cache', async ({stack, openApp}) => {
  const page = await openApp('trainer', '/activity');
  await page.getByRole('img', {name: 'Unread'}).first().waitFor();
  await tapButton(page, 'Back');
  await openMenuLink(page, 'Sign out');
  await signInWithCode(page, stack, 'jordanp@example.com');
  await findText(page, 'per hour').waitFor();
  await goOffline(page);
  await page.goto(new URL('/app/activity', page.url()).href);
  await expect(findText(page, 'Not saved on this device')).toBeVisible();
});
