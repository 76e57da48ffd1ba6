import {subDays} from 'date-fns/subDays';
import {createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {findText, openMenuLink, tapButton, tapTab} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {findMapPins, findPlaceInput, findTrainerCards, openFilterSheet, searchPlace, tapChip} from '../support/trainerActions';

// No sample trainer travels to Lubbock.
const LUBBOCK_ZIP = '79401';

test('check 3: a trainer whose verification is pending is not listed at their own ZIP', async ({stack, openApp}) => {
  await createTrainer(stack, {name: 'Pat Pending', zip: LUBBOCK_ZIP, profile: {verification: 'pending'}});
  await createTrainer(stack, {name: 'Ari Approved', zip: LUBBOCK_ZIP});
  const page = await openApp('athlete');
  await searchPlace(page, LUBBOCK_ZIP);
  await expect(findTrainerCards(page)).toHaveText([/Ari Approved/]);
});

test('check 8: filtering by $40–$70 and basketball lists only matching approved trainers', async ({stack, openApp}) => {
  const profiles = {
    'Lower Bound': {hourlyRateCents: 4000, ratingAvg: 5},
    'Upper Bound': {hourlyRateCents: 7000},
    'Too Cheap': {hourlyRateCents: 3900},
    'Too Expensive': {hourlyRateCents: 7100},
    'Other Sport': {sports: ['soccer']},
    'Not Approved': {verification: 'needs_review'},
  };
  for (const [name, profile] of Object.entries(profiles)) await createTrainer(stack, {name, profile, zip: LUBBOCK_ZIP});
  const page = await openApp(await createAccount(stack, {zip: LUBBOCK_ZIP}));
  const sheet = await openFilterSheet(page);
  await tapChip(sheet, 'Basketball');
  await sheet.getByLabel('Lowest price').fill('40');
  await sheet.getByLabel('Highest price').fill('$70');
  await tapButton(sheet, 'Show trainers');
  await expect(findTrainerCards(page)).toHaveText([/Lower Bound/, /Upper Bound/]);

  await tapButton(page, 'Clear filter: $40–$70');
  await expect(findTrainerCards(page)).toHaveCount(4);
});

for (const [typedText, expectedText] of [['45.5', '$45.50'], ['4o', '4o']]) {
  test(`a price typed as ${typedText} reads ${expectedText} after its field loses focus`, async ({openApp}) => {
    const field = (await openFilterSheet(await openApp('athlete'))).getByLabel('Lowest price');
    await field.fill(typedText);
    await field.blur();
    await expect(field).toHaveValue(expectedText);
  });
}

test('check 9: the heart adds a trainer to Favourites, and a second tap removes them', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack));
  await tapButton(page, /Maya Ellison/);
  await tapButton(page, 'Add Maya Ellison to favourites');
  await tapButton(page, 'Back');
  await tapTab(page, /Favourites/);
  await expect(findTrainerCards(page)).toHaveText([/Maya Ellison.*\d:\d\d [AP]M/]);

  await findTrainerCards(page).click();
  await findText(page, 'This week').waitFor();
  await tapButton(page, 'Remove Maya Ellison from favourites');
  await tapButton(page, 'Back');
  await expect(findText(page, 'No favourites yet')).toBeVisible();
});

test('the heart answers before the server does, and reverts when the request fails', async ({stack, openApp}) => {
  const trainer = await createTrainer(stack);
  const page = await openApp('athlete', `/trainers/${trainer.id}`);
  const heldRoutes = [];
  await page.route('**/favourites/*', (route) => void heldRoutes.push(route));
  await tapButton(page, /^Add .* to favourites/);
  await expect(page.getByRole('button', {name: /^Remove .* from favourites/})).toBeVisible();
  await expect.poll(() => heldRoutes).toHaveLength(1);
  await heldRoutes[0].abort();
  await expect(page.getByRole('button', {name: /^Add .* to favourites/})).toBeVisible();
});

test('the day and time filter keeps only trainers who are free then', async ({stack, openApp}) => {
  await createTrainer(stack, {name: 'Saturday Morning', zip: LUBBOCK_ZIP, windows: [{weekday: 6, startMinute: 540, endMinute: 660}]});
  await createTrainer(stack, {name: 'Saturday Evening', zip: LUBBOCK_ZIP, windows: [{weekday: 6, startMinute: 1020, endMinute: 1200}]});
  const page = await openApp(await createAccount(stack, {zip: LUBBOCK_ZIP}));
  const sheet = await openFilterSheet(page);
  await tapChip(sheet, 'Sat');
  await tapButton(sheet, 'Until: Any time');
  await page.getByRole('dialog', {name: 'Until'}).getByText('12 PM').click();
  await tapButton(sheet, 'Show trainers');
  await expect(findTrainerCards(page)).toHaveText([/Saturday Morning/]);
});

test('Discover opens on the device’s location when it is allowed', async ({openApp}) => {
  const page = await openApp('athlete', '', {permissions: ['geolocation'], geolocation: {latitude: 33.7998, longitude: -84.3861}});
  await expect(findPlaceInput(page)).toHaveValue(/^Atlanta, GA/);
  await expect(findText(page, 'Simone Achterberg')).toBeVisible();
});

test('Discover falls back to the profile ZIP when location is denied', async ({openApp}) => {
  const page = await openApp('athlete', '', {permissions: []});
  await findPlaceInput(page).click();
  await tapButton(page, /^Use my location/);
  await expect(findText(page, 'Location is off')).toBeVisible();
  await expect(findPlaceInput(page)).toHaveValue('Austin, TX 78701');
});

test('an ambiguous city offers its states', async ({openApp}) => {
  const page = await openApp('athlete');
  await searchPlace(page, 'decatur');
  await expect(findText(page, 'Which one?')).toBeVisible();
  await tapButton(page, 'Decatur, GA');
  await expect(findText(page, 'Elias Wondimu')).toBeVisible();
});

test.describe('the map', () => {
  let page;

  // Two trainers in Lubbock and one 43 miles north.
  test.beforeEach(async ({stack, openApp}) => {
    for (const zip of [LUBBOCK_ZIP, '79410', '79072']) await createTrainer(stack, {zip, profile: {travelRadiusMi: 50}});
    page = await openApp(await createAccount(stack, {zip: LUBBOCK_ZIP}));
    await tapButton(page, 'Show map');
    await expect(findMapPins(page)).toHaveText(['2$60+', '$60']);
  });

  test('splits a cluster when zoomed in', async () => {
    await findMapPins(page).first().click();
    await page.getByRole('button', {name: 'Zoom in'}).click({clickCount: 3});
    await expect(findMapPins(page)).toHaveText(['$60', '$60']);
  });

  test('pans when dragged', async () => {
    const getPinY = async () => (await findMapPins(page).first().boundingBox()).y;
    const initialY = await getPinY();
    await page.mouse.move(60, 480);
    await page.mouse.down();
    await page.mouse.move(60, 380, {steps: 8});
    await page.mouse.up();
    await expect.poll(getPinY).toBeLessThan(initialY - 50);
  });

  test('opens a profile through a pin’s card', async () => {
    await findMapPins(page).last().click();
    await findTrainerCards(page).click();
    await expect(page.getByRole('heading', {name: 'Taylor Brookhaven'})).toBeVisible();
  });
});

test('a day of the profile’s week opens Booking on that date', async ({stack, openApp}) => {
  const trainer = await createTrainer(stack);
  const {week} = await stack.callApi(trainer, 'GET', `/trainers/${trainer.id}`);
  const page = await openApp('parent', `/trainers/${trainer.id}`);
  await page.getByRole('button', {name: /free times/}).last().click();
  await expect(page).toHaveURL(new RegExp(`/book\\?date=${week.at(-1).date}`));
});

test('sharing a profile copies its link', async ({stack, openApp}) => {
  const trainer = await createTrainer(stack);
  const page = await openApp('parent', `/trainers/${trainer.id}`, {permissions: ['clipboard-read', 'clipboard-write']});
  await tapButton(page, 'Share profile');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(`Taylor Brookhaven on Repside: ${page.url()}`);
});

test('a new trainer fills in, previews and saves a profile, which leaves only verification', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {role: 'trainer'}));
  await openMenuLink(page, 'Trainer profile');
  await page.getByLabel('Headline').fill('Serve with confidence');
  await page.getByLabel('Bio').fill('College player.');
  await expect(findText(page, 'Still needed: gender, sports, specialties, rate')).toBeVisible();
  for (const name of ['Female', 'Tennis', 'Serving']) await tapChip(page, name);
  await page.getByLabel('Hourly rate').fill('45.50');

  await tapButton(page, 'Preview');
  await expect(page.getByRole('dialog', {name: 'Preview'})).toContainText(/\$45\.50.*Serve with confidence/);
  await tapButton(page.getByRole('dialog'), 'Close');
  await tapButton(page, 'Save profile');
  await expect(findText(page, '1 left')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', {name: 'Open menu'})).toBeVisible();
});

test('an athlete reviews a completed session and sees the trainer’s reply', async ({stack, openApp}) => {
  const [trainer, athlete] = [await createTrainer(stack), await createAccount(stack, {age: 15})];
  const booking = await insertPaidBooking(stack, {trainer, athlete, startAt: subDays(stack.clock.now(), 1)});
  const page = await openApp(athlete, `/bookings/${booking.id}`);
  await page.getByRole('radio', {name: '4 stars'}).click();
  await tapChip(page, 'Footwork');
  await page.getByLabel('What should other families know?').fill('Clear and patient.');
  await tapButton(page, 'Post review');
  await expect(page.getByRole('button', {name: 'Edit review'})).toBeVisible();

  const trainerPage = await openApp(trainer, `/trainers/${trainer.id}/reviews`);
  await expect(findText(trainerPage, 'Footwork · 1')).toBeVisible();
  await tapButton(trainerPage, 'Reply');
  await trainerPage.getByLabel('Your reply').fill('Great work today.');
  await tapButton(trainerPage, 'Close');
  await trainerPage.getByLabel('Your reply').waitFor({state: 'detached'});
  await tapButton(trainerPage, 'Keep editing');
  await tapButton(trainerPage, 'Post reply');
  await expect(findText(page, 'Taylor replied')).toBeVisible();
});
