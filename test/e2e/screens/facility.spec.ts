import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {createAccount} from '#dev/factories/createAccount';
import {createVenue} from '#test/server/facilities/support';
import {findText, tapButton, tapTab} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

const getToday = (stack) => getLocalDate(stack.clock.now(), 'America/Chicago');
const scrollToText = (page, text) => findText(page, text).evaluate((element) => element.closest('.shadow-card').scrollIntoView({block: 'start'}));
const closeSheet = (page) => tapButton(page.getByRole('dialog'), 'Close');

test('owner’s home', async ({openApp}) => {
  const page = await openApp('facility');
  await page.getByRole('slider', {name: 'Bookings per day'}).click({position: {x: 280, y: 40}});
  await captureScreen(page, 'facility-home');
  await scrollToText(page, 'Roster bookings');
  await captureScreen(page, 'facility-home-roster');
  await tapButton(page, /^Utilisation/);
  await captureScreen(page, 'facility-metric-sheet');
  await closeSheet(page);
  await tapButton(page, 'Switch facility');
  await captureScreen(page, 'facility-switcher');
});

test('metrics', async ({openApp}) => {
  const page = await openApp('facility', '/facility');
  await tapButton(page, 'Show revenue');
  await captureScreen(page, 'facility-metrics');
  await scrollToText(page, 'Busy and empty hours');
  await captureScreen(page, 'facility-heat-map');
});

test('revenue', async ({openApp}) => {
  const page = await openApp('facility');
  await tapButton(page, 'Revenue');
  await findText(page, 'Revenue per day').waitFor();
  await captureScreen(page, 'facility-revenue');
});

test('trainers', async ({openApp}) => {
  const page = await openApp('facility', '/facility');
  await tapTab(page, 'Trainers');
  await captureScreen(page, 'facility-trainers');
  await tapButton(page, 'Invite a trainer');
  await captureScreen(page, 'facility-invite-sheet');
  await closeSheet(page);
  await tapButton(page, /Noah Brandvold/);
  await captureScreen(page, 'facility-trainer');
  await tapButton(page, 'Unlink');
  await captureScreen(page, 'facility-unlink-sheet');
});

test('roster', async ({openApp}) => {
  const page = await openApp('facility', '/bookings');
  await findText(page, 'Court 1').waitFor();
  await captureScreen(page, 'facility-day-by-space');
  await tapTab(page, 'By trainer');
  await captureScreen(page, 'facility-day-by-trainer');
  await tapTab(page, 'Week');
  await tapButton(page, 'Next week');
  await captureScreen(page, 'facility-week');
  await page.getByRole('button', {name: /Cage 1 Confirmed/}).first().click();
  await captureScreen(page, 'facility-session-sheet');
  await closeSheet(page);
  await tapButton(page, 'Filters');
  await captureScreen(page, 'facility-filter-sheet');
  await closeSheet(page);
  await tapButton(page, 'Export');
  await captureScreen(page, 'facility-export-sheet');
});

test('set-up', async ({openApp}) => {
  const page = await openApp('facility', '/facility');
  await tapButton(page, 'Facility set-up');
  await captureScreen(page, 'facility-setup');
  await tapButton(page, /^Eastside Fieldhouse/);
  await captureScreen(page, 'facility-details');
  await tapButton(page, 'Close');
  await tapButton(page, /^Opening hours/);
  await captureScreen(page, 'facility-hours');
  await tapButton(page, 'Close');
  await tapButton(page, /^Spaces/);
  await captureScreen(page, 'facility-spaces');
  await tapButton(page, /^Cage 1/);
  await captureScreen(page, 'facility-space-sheet');
});

test('blocked time', async ({stack, openApp}) => {
  const page = await openApp('facility', '/facility');
  await tapButton(page, 'Facility set-up');
  await tapButton(page, /^Closures/);
  await captureScreen(page, 'facility-availability');
  await tapButton(page, 'Block time');
  await page.getByRole('checkbox', {name: 'Cage 1'}).click();
  await page.getByLabel('All day').click();
  await captureScreen(page, 'facility-block-time');
  await page.getByLabel('All day').click();
  await page.getByLabel('First day').fill(addLocalDays(getToday(stack), 1));
  await tapButton(page, 'Block this time');
  await findText(page, 'booked then').waitFor();
  await captureScreen(page, 'facility-clash-sheet');
});

test('a trainer’s facilities and the public page', async ({openApp}) => {
  const page = await openApp('trainer', '/my-facilities');
  await findText(page, 'Eastside Fieldhouse').waitFor();
  await captureScreen(page, 'facility-trainer-links');
  await tapButton(page, /^Eastside Fieldhouse/);
  await captureScreen(page, 'facility-page');
});

test('a new owner', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {role: 'facility', username: 'casey_courts'}));
  await findText(page, 'Get ready for bookings').waitFor();
  await captureScreen(page, 'facility-home-empty');
  await tapTab(page, 'Facility');
  await captureScreen(page, 'facility-tab-empty');
});

test('a new facility', async ({stack, openApp}) => {
  const owner = await createAccount(stack, {role: 'facility', username: 'northside'});
  const details = {name: 'Northside Hoops', street: '12 Sample Rd', zip: '78702', description: '', logoImageId: null, sports: ['basketball']};
  await stack.callApi(owner, 'POST', '/facilities', details);
  const page = await openApp(owner);
  await findText(page, '1 of 4 done').waitFor();
  await captureScreen(page, 'facility-new-home');
  const buttonNames = {availability: 'Availability', revenue: 'Revenue', invites: 'Invites', spaces: /Add your spaces/, trainers: /Link a trainer/};
  for (const [screenName, buttonName] of Object.entries(buttonNames)) {
    await tapButton(page, buttonName);
    await captureScreen(page, `facility-new-${screenName}`);
    await tapButton(page, 'Back');
  }
  await tapTab(page, 'Bookings');
  await captureScreen(page, 'facility-new-bookings');
});

test('long names', async ({stack, openApp}) => {
  const venue = await createVenue(stack, {
    name: 'The Greater Hill Country Youth Athletics and Performance Center',
    spaces: [{name: 'Championship Show Court North', sports: ['basketball', 'volleyball', 'gymnastics', 'wrestling', 'cheer', 'strength']}],
  });
  const trainer = await venue.addTrainer({name: 'Maximiliana Featherstonehaugh-Okonkwo'});
  await venue.insertSession(`${getToday(stack)}T20:00:00Z`, {trainer, athlete: await createAccount(stack, {name: 'Christopher-Alexander Vanderbilt'})});
  const page = await openApp(venue.owner, '/bookings');
  await findText(page, trainer.name).waitFor();
  await captureScreen(page, 'facility-long-names-day');
  await tapTab(page, 'Facility');
  await tapTab(page, 'Trainers');
  await captureScreen(page, 'facility-long-names-trainers');
});
