import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {createTrainer} from '#dev/factories/createTrainer';
import {findText, tapButton, tapTab} from '../support/actions';
import {expect, test} from '../support/fixtures';

const MONDAY_MORNING = {weekday: 1, startMinute: 8 * 60, endMinute: 10 * 60};

async function selectTime(page, label, time) {
  await tapButton(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog', {name: label}).getByRole('radio', {name: time, exact: true}).click();
}

async function getStartCountsByDate(stack, trainer) {
  const days = await stack.callApi(trainer, 'GET', `/trainers/${trainer.id}/slots?minutes=60`);
  return Object.fromEntries(days.map(({date, starts}) => [date, starts.length]));
}

const getFutureDate = (trainer, dayCount) => addLocalDays(getLocalDate(new Date(), trainer.timeZone), dayCount);

test('a trainer sets two ranges on a day, copies them and adds a gap', async ({stack, openApp}) => {
  const trainer = await createTrainer(stack, {windows: []});
  const page = await openApp(trainer, '/availability');
  await tapButton(page, 'Set weekly hours');
  await tapButton(page, 'Add hours on Monday');
  await selectTime(page, 'Monday from', '6:30 AM');
  await selectTime(page, 'Monday until', '8:00 AM');
  await tapButton(page, 'Add hours on Monday');
  await tapButton(page, 'Copy Monday to other days');
  await page.getByRole('checkbox', {name: 'Thursday'}).click();
  await tapButton(page, 'Copy to 1 day');
  await page.getByRole('checkbox', {name: '30 min'}).click();
  await tapButton(page, 'Save hours');

  await expect(findText(page, '7 hours a week · 30 min between sessions')).toBeVisible();
  const expectedWindows = [1, 4].flatMap((weekday) => [{weekday, startMinute: 390, endMinute: 480}, {weekday, startMinute: 540, endMinute: 660}]);
  expect((await stack.callApi(trainer, 'GET', '/availability')).windows).toEqual(expectedWindows);
});

test('B5: a range that ends before it starts is marked, and saves once it is corrected', async ({stack, openApp}) => {
  const page = await openApp(await createTrainer(stack, {windows: [MONDAY_MORNING]}), '/availability');
  await tapButton(page, 'Edit hours');
  await selectTime(page, 'Monday until', '7:00 AM');
  await tapButton(page, 'Save hours');
  await expect(page.getByRole('alert')).toHaveText('The end must be after the start');
  await selectTime(page, 'Monday until', '7:00 PM');
  await tapButton(page, 'Save hours');
  await expect(findText(page, '8 AM – 7 PM')).toBeVisible();
});

test('time off closes its days until it is removed', async ({stack, openApp}) => {
  const trainer = await createTrainer(stack);
  const [firstDate, lastDate, nextDate] = [3, 4, 5].map((dayCount) => getFutureDate(trainer, dayCount));
  const page = await openApp(trainer, '/availability');
  await tapButton(page, 'Add dates');
  await page.getByLabel('First day').fill(firstDate);
  await page.getByLabel('Last day').fill(lastDate);
  await tapButton(page, 'Save time off');
  await tapButton(page, /All day.*Time off/);
  expect(await getStartCountsByDate(stack, trainer)).toMatchObject({[firstDate]: 0, [lastDate]: 0, [nextDate]: 23});

  await tapButton(page, 'Remove this date change');
  await tapButton(page.getByRole('dialog'), 'Remove');
  await expect(findText(page, 'Take time off or open extra hours')).toBeVisible();
  expect(await getStartCountsByDate(stack, trainer)).toMatchObject({[firstDate]: 23});
});

test('extra hours open a day that has no weekly hours', async ({stack, openApp}) => {
  const trainer = await createTrainer(stack, {windows: []});
  const date = getFutureDate(trainer, 3);
  const page = await openApp(trainer, '/availability');
  await tapButton(page, 'Add dates');
  await tapTab(page, 'Extra hours');
  await page.getByLabel('First day').fill(date);
  await selectTime(page, 'Hours until', '10:30 AM');
  await tapButton(page, 'Save extra hours');
  await expect(findText(page, '9 AM – 10:30 AM')).toBeVisible();
  expect(await getStartCountsByDate(stack, trainer)).toMatchObject({[date]: 2});
});

test('a trainer adds a place', async ({stack, openApp}) => {
  const page = await openApp(await createTrainer(stack), '/availability');
  await tapButton(page, 'Add a place');
  await page.getByLabel('Name').fill('Zilker Park');
  await page.getByLabel('Address').fill('2100 Barton Springs Rd');
  await tapButton(page, 'Save place');
  await expect(page.getByRole('button', {name: /Zilker Park/})).toBeVisible();
});

test('a place with unsaved edits can be removed without a second question', async ({stack, openApp}) => {
  const page = await openApp(await createTrainer(stack), '/availability');
  await tapButton(page, /Riverside Park/);
  await page.getByLabel('Name').fill('Riverside');
  await tapButton(page, 'Remove this place');
  await tapButton(page.getByRole('dialog'), 'Remove');
  await expect(findText(page, 'Add the parks, gyms and fields')).toBeVisible();
});
