import {signInSampleAccount} from '#dev/samples/signInSampleAccount';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {findText, tapButton, tapTab} from '../support/actions';
import {breakBookingList} from '../support/breakBookingList';
import {expect, test} from '../support/fixtures';

async function pullDown(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [{x: 8, y: 250}]});
  for (const y of [300, 400, 500]) await devtools.send('Input.dispatchTouchEvent', {type: 'touchMove', touchPoints: [{x: 8, y}]});
  await page.getByLabel('Refreshing').waitFor();
  await devtools.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
}

for (const role of ['trainer', 'coach', 'facility']) {
  test(`pulling down reloads the ${role}’s home`, async ({stack, openApp}) => {
    const user = await signInSampleAccount(stack, role);
    const page = await openApp(user);
    await findText(page, 'Recent activity').waitFor();
    await page.waitForLoadState('networkidle');
    await stack.context.pool.query(`update users set username = 'renamed' where id = $1`, [user.id]);
    await pullDown(page);
    await expect(findText(page, '@renamed')).toBeVisible();
  });
}

test('after its socket drops, the app reconnects and refetches', async ({stack, openApp}) => {
  const coach = await signInSampleAccount(stack, 'coach');
  const page = await openApp(coach, '/activity');
  await page.getByRole('img', {name: 'Unread'}).first().waitFor();
  const dropListeners = () => stack.context.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen repside_realtime'`,
  );
  await expect.poll(async () => (await dropListeners()).rowCount).toBe(1);
  await sendNotice(stack.context, {userIds: [coach.id], category: 'teams', type: 'event_moved', refId: coach.id, title: 'Game moved', text: '', path: '/teams'});
  await expect(page.getByRole('button', {name: /Game moved.*Unread/})).toBeVisible();
});

test('Retry recovers a screen that failed to render its cached data', async ({openApp}) => {
  const page = await openApp('parent');
  await breakBookingList(page);
  await tapTab(page, 'Bookings');
  await findText(page, 'Something went wrong').waitFor();
  await page.unrouteAll({behavior: 'wait'});
  await tapButton(page, 'Retry');
  await expect(findText(page, 'Confirmed')).toBeVisible();
});

test('an unreachable server shows "Try again shortly" and keeps the typed address', async ({openApp}) => {
  const page = await openApp(null);
  await page.route('**/auth/code', (route) => route.abort());
  await page.getByLabel('E-mail').fill('noa@example.com');
  await tapButton(page, 'Send me a code');
  await expect(findText(page, 'Try again shortly')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue('noa@example.com');
});
