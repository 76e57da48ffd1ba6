import {createAccount} from '#dev/factories/createAccount';
import {tapButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

const buildWindows = (weekdays, startHour, endHour) => weekdays.map((weekday) => ({weekday, startMinute: startHour * 60, endMinute: endHour * 60}));
const closeSheet = (page) => tapButton(page.getByRole('dialog'), 'Close');

test('availability', async ({openApp}) => {
  const page = await openApp('trainer', '/availability');
  await page.getByRole('heading', {name: 'Places'}).waitFor();
  await captureScreen(page, 'availability-overview');
  await tapButton(page, /PM.*Time off/);
  await captureScreen(page, 'availability-date');
  await tapButton(page, 'Remove this date change');
  await captureScreen(page, 'availability-remove');
});

test('weekly hours', async ({stack, openApp}) => {
  const trainer = await createAccount(stack, {role: 'trainer'});
  const windows = [...buildWindows([1, 4], 10.5, 12.5), ...buildWindows([1, 2, 4, 5], 15, 20), ...buildWindows([6], 9, 15)];
  await stack.callApi(trainer, 'PUT', '/availability/hours', {windows, gapMinutes: 30});
  const page = await openApp(trainer, '/availability/hours');
  await tapButton(page, 'Copy Monday to other days');
  await page.getByRole('checkbox', {name: 'Friday'}).click();
  await captureScreen(page, 'availability-copy');
  await closeSheet(page);
  await tapButton(page, /^Tuesday until/);
  await captureScreen(page, 'availability-time');
  await page.getByRole('radio', {name: '7:00 AM'}).click();
  await captureScreen(page, 'availability-hours');
});

test('availability of a new trainer', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {role: 'trainer'}), '/availability');
  await page.getByRole('heading', {name: 'Places'}).waitFor();
  await captureScreen(page, 'availability-empty');
  await tapButton(page, 'Add a place');
  await page.getByLabel('Name').fill('Zilker Park');
  await tapButton(page, 'Save place');
  await captureScreen(page, 'availability-place');
});
