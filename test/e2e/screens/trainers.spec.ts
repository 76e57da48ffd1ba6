import {subDays} from 'date-fns/subDays';
import {createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {findText, tapButton, tapTab} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {findMapPins, findPlaceInput, findTrainerCards, openFilterSheet, searchPlace, tapChip} from '../support/trainerActions';

const scrollToHeading = (page, name) => page.getByRole('heading', {name, exact: true}).evaluate((heading) => {
  heading.style.scrollMarginTop = '90px';
  heading.scrollIntoView();
});

test('Discover and filters', async ({openApp}) => {
  const page = await openApp('athlete');
  await tapChip(page, 'Basketball');
  await captureScreen(page, 'trainers-discover');
  const sheet = await openFilterSheet(page);
  for (const name of ['Sat', 'Sun']) await tapChip(sheet, name);
  await sheet.getByLabel('Lowest price').fill('40');
  await sheet.getByLabel('Highest price').fill('70');
  await captureScreen(page, 'trainers-filters');
  await tapButton(sheet, 'Show trainers');
  await captureScreen(page, 'trainers-discover-filtered');
  await tapChip(page, 'Tennis');
  await captureScreen(page, 'trainers-discover-empty');
});

test('place search', async ({openApp}) => {
  const page = await openApp('athlete');
  await findPlaceInput(page).click();
  await captureScreen(page, 'trainers-place-shortcuts');
  for (const [text, expectedText, name] of [['columbus', 'Which one?', 'ambiguous'], ['zzzz', 'find that place', 'unknown'], ['02134', 'hasn’t opened', 'not-launched']]) {
    await searchPlace(page, text);
    await findText(page, expectedText).waitFor();
    await captureScreen(page, `trainers-place-${name}`);
  }
});

test('map', async ({openApp}) => {
  const page = await openApp('athlete');
  await tapButton(page, 'Show map');
  await findMapPins(page).first().click();
  await captureScreen(page, 'trainers-map');
  for (const [text, name] of [['Tampa', 'coast'], ['Texas', 'state']]) {
    await searchPlace(page, text);
    await findMapPins(page).first().waitFor();
    await captureScreen(page, `trainers-map-${name}`);
  }
});

test('profile and reviews', async ({openApp}) => {
  const page = await openApp('parent', '/favourites');
  await findTrainerCards(page).first().waitFor();
  await captureScreen(page, 'trainers-favourites');
  await tapButton(page, /^Maya Ellison/);
  await captureScreen(page, 'trainers-profile');
  await scrollToHeading(page, 'Reviews');
  await captureScreen(page, 'trainers-profile-reviews');
  await scrollToHeading(page, 'What Verified covers');
  await captureScreen(page, 'trainers-profile-details');
  await tapButton(page, 'See all');
  await captureScreen(page, 'trainers-reviews');
  await page.getByRole('button', {name: 'Report review'}).first().click();
  await captureScreen(page, 'trainers-review-report');
});

test('a new trainer with a long name', async ({stack, openApp}) => {
  const profile = {sports: ['basketball', 'volleyball', 'gymnastics', 'wrestling'], specialties: ['Point guard play', 'Recruiting prep'], hourlyRateCents: 12_550};
  await createTrainer(stack, {name: 'Maximiliana Featherstonehaugh-Cholmondeley', zip: '92688', profile});
  const page = await openApp(await createAccount(stack, {zip: '92688'}), '/favourites');
  await findText(page, 'No favourites yet').waitFor();
  await captureScreen(page, 'trainers-favourites-empty');
  await tapTab(page, /Discover/);
  await captureScreen(page, 'trainers-discover-long-name');
  await tapButton(page, /^Maximiliana/);
  await captureScreen(page, 'trainers-profile-long-name');
});

test('an unlisted profile', async ({stack, openApp}) => {
  const trainer = await createTrainer(stack, {profile: {verification: 'pending'}, windows: []});
  const page = await openApp(trainer, `/trainers/${trainer.id}`);
  await findText(page, 'Only you can see this').waitFor();
  await captureScreen(page, 'trainers-profile-unlisted');
  const visitorPage = await openApp('parent', `/trainers/${trainer.id}`);
  await findText(visitorPage, 'find that trainer').waitFor();
  await captureScreen(visitorPage, 'trainers-profile-not-found');
});

test('editor', async ({stack, openApp}) => {
  const newTrainerPage = await openApp(await createAccount(stack, {role: 'trainer'}), '/trainer-profile');
  await tapButton(newTrainerPage, 'Save profile');
  await captureScreen(newTrainerPage, 'trainers-editor-checklist');
  const page = await openApp('trainer', '/trainer-profile');
  await findText(page, 'Families can find you').waitFor();
  await captureScreen(page, 'trainers-editor');
  await scrollToHeading(page, 'What you train');
  await captureScreen(page, 'trainers-editor-sports');
  await scrollToHeading(page, 'Experience');
  await captureScreen(page, 'trainers-editor-rate');
  await tapButton(page, 'Preview');
  await captureScreen(page, 'trainers-editor-preview');
});

test('writing and answering a review', async ({stack, openApp}) => {
  const [trainer, athlete] = [await createTrainer(stack), await createAccount(stack)];
  const booking = await insertPaidBooking(stack, {trainer, athlete, startAt: subDays(stack.clock.now(), 1)});
  const page = await openApp(athlete, `/bookings/${booking.id}`);
  await findText(page, 'How was the session').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trainers-review-prompt');
  await page.getByRole('radio', {name: '4 stars'}).click();
  await tapChip(page, 'Shooting');
  await page.getByLabel('What should other families know?').fill('Patient and precise.');
  await captureScreen(page, 'trainers-review-form');
  await tapButton(page, 'Post review');
  await findText(page, 'Review posted').waitFor();
  const trainerPage = await openApp(trainer, `/trainers/${trainer.id}/reviews`);
  await tapButton(trainerPage, 'Reply');
  await captureScreen(trainerPage, 'trainers-review-reply');
});
