import {findText, signInWithCode, tapButton, tapTab} from '../support/actions';
import {breakBookingList} from '../support/breakBookingList';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

const matchPath = (pathname) => (url) => url.pathname === pathname;

test('a screen that fails to render', async ({openApp}) => {
  const page = await openApp('parent');
  await breakBookingList(page);
  await tapTab(page, 'Bookings');
  await findText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'failure-render');
});

test('an unreachable server', async ({openApp}) => {
  const page = await openApp('parent');
  await page.route(matchPath('/bookings'), (route) => route.abort());
  await tapTab(page, 'Bookings');
  await findText(page, 'That didn’t load').waitFor();
  await captureScreen(page, 'failure-load');
});

test('an unreachable server right after signing in', async ({stack, openApp}) => {
  const page = await openApp(null);
  await page.route(matchPath('/me'), (route) => route.abort());
  await signInWithCode(page, stack, 'danak@example.com');
  await findText(page, 'Try again shortly').waitFor();
  await captureScreen(page, 'failure-launch');
});

test('offline form', async ({openApp}) => {
  const page = await openApp('parent');
  await tapButton(page, /^Maya Ellison/);
  await tapButton(page, 'Book');
  await page.getByRole('radio', {name: /^\d+:\d\d [AP]M/}).last().click();
  await page.context().setOffline(true);
  await captureScreen(page, 'failure-offline-form');
});

test('offline lists', async ({openApp}) => {
  const page = await openApp('parent');
  await findText(page, 'per hour').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'failure-offline-list');
  await tapTab(page, 'Teams');
  await captureScreen(page, 'failure-offline-uncached');
});
