import {readFile} from 'node:fs/promises';
import {resolveInstant} from '@repside/contract/time';
import {addCard, createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {createVenue} from '#test/server/facilities/support';
import {findText, openMenuLink, tapButton, tapTab} from '../support/actions';
import {confirmRequest, getFutureDate, requestSession} from '../support/bookingActions';
import {PHONE_OPTIONS} from '../support/browserOptions';
import {expect, test} from '../support/fixtures';

const getStartAt = (dayOffset, hour) => resolveInstant(getFutureDate(dayOffset), hour * 60, PHONE_OPTIONS.timezoneId);
const findButton = (page, name) => page.getByRole('button', {name});
const findGridSessions = (page, rowLabel) => page.getByRole('group', {name: rowLabel, exact: true}).getByRole('button');
const tapChip = (scope, name) => scope.getByRole('checkbox', {name, exact: true}).click();

async function setUpFacility(page) {
  await tapButton(page, 'Add your facility');
  await page.getByLabel('Facility name').fill('Northside Hoops');
  await page.getByLabel('Street address').fill('12 Sample Rd');
  await page.getByLabel('ZIP code').fill('78702');
  await tapChip(page, 'Basketball');
  await tapButton(page, 'Add facility');
  await tapButton(page, 'Set opening hours');
  await tapButton(page, 'Save hours');
  await tapButton(page, 'Add your spaces');
  await tapButton(page, 'Add a space');
  await page.getByLabel('Name', {exact: true}).fill('Court 1');
  await tapButton(page, 'Save space');
  await expect(findButton(page, 'Court 1 Basketball')).toBeVisible();
  await tapButton(page, 'Back');
}

test('facility: a new facility links a trainer, takes a booking, and shows it live in the tiles and the grid', async ({stack, openApp}) => {
  // At 05:00, a session at 10:00 is both bookable and part of today's figures.
  await stack.advanceClock(getStartAt(1, 5) - stack.clock.now());
  const trainer = await createTrainer(stack);
  const athlete = await createAccount(stack, {name: 'Riley Kimball'});
  await addCard(stack, athlete);

  const page = await openApp(await createAccount(stack, {role: 'facility'}));
  await setUpFacility(page);
  await tapButton(page, 'Link a trainer');
  await tapButton(page, 'Invite a trainer');
  await page.getByLabel('Username or e-mail').fill(`@${trainer.username}`);
  await tapButton(page, 'Send invitation');
  await expect(findText(page, 'Waiting for an answer')).toBeVisible();
  await tapButton(page, 'Back');

  const trainerPage = await openApp(trainer);
  await openMenuLink(trainerPage, 'Facilities');
  await tapButton(trainerPage, 'Accept');
  await expect(findText(page, '4 of 4 done')).toBeVisible();
  await tapButton(trainerPage, 'Back');

  await requestSession(await openApp(athlete, `/trainers/${trainer.id}/book`), {minutes: 90, placeName: 'Northside Hoops', date: getFutureDate(1)});
  await confirmRequest(trainerPage);
  await expect(findButton(page, /^Bookings 1 /)).toBeVisible();
  await expect(findButton(page, /^Session revenue \$90 /)).toBeVisible();
  await expect(findGridSessions(page, 'Court 1')).toHaveAccessibleName('Taylor Brookhaven with Riley K., 10:00 AM, Court 1, Confirmed');
  await tapButton(page, /^Utilisation 13% /);
  await expect(findText(page, '1.5 h booked out of 12 h open.')).toBeVisible();
});

test('facility: a trainer asks to join, the owner accepts, and the owner unlinks', async ({stack, openApp}) => {
  const venue = await createVenue(stack);
  const trainerPage = await openApp(await createTrainer(stack, {name: 'Noor Haddad'}), '/my-facilities');
  await trainerPage.getByLabel('Name, city or ZIP code').fill('lakeline');
  await tapButton(trainerPage, /^Lakeline Courts/);
  await tapButton(trainerPage, 'Ask to train here');

  const page = await openApp(venue.owner);
  await tapButton(page, '1 trainer asks to join');
  await tapButton(page, 'Accept');
  await expect(findText(trainerPage, 'Linked · 2 spaces')).toBeVisible();

  await tapButton(page, /Noor Haddad.*Basketball/);
  await tapButton(page, 'Unlink');
  await tapButton(page.getByRole('dialog'), 'Unlink');
  await expect(findText(page, 'Trainers · 1')).toBeVisible();
  await expect(findButton(trainerPage, 'Ask to train here')).toBeVisible();
});

test('facility: blocking a booked space names the clash, and succeeds once the session is moved', async ({stack, openApp}) => {
  const venue = await createVenue(stack);
  await venue.insertSession(getStartAt(2, 10));
  const page = await openApp(venue.owner, `${venue.url}/roster?date=${getFutureDate(2)}`);
  await tapButton(page, 'Block time');
  await tapChip(page, 'Court 1');
  await page.getByLabel('Reason').fill('Repairs');
  await tapButton(page, 'Block this time');
  await tapButton(page.getByRole('dialog', {name: '1 session is booked then'}), /^Taylor Brookhaven with Casey L/);
  await tapChip(page.getByRole('dialog', {name: 'Session in Court 1'}), 'Court 2');
  await tapButton(page, 'Move to Court 2');
  await tapButton(page, 'Block this time');

  await expect(page.getByRole('group', {name: 'Court 1'})).toContainText('Repairs');
  await expect(findGridSessions(page, 'Court 2')).toHaveCount(1);
});

test('facility: a trainer filter narrows the grid, the week list and the export', async ({stack, openApp}) => {
  const venue = await createVenue(stack);
  await venue.insertSession(getStartAt(0, 10));
  await venue.insertSession(getStartAt(0, 12), {trainer: await venue.addTrainer({name: 'Noor Haddad'})});
  const page = await openApp(venue.owner, '/bookings');
  await expect(findGridSessions(page, 'Court 1')).toHaveCount(2);

  await tapButton(page, 'Filters');
  await tapChip(page, 'Noor Haddad');
  await tapButton(page, 'Show bookings');
  await expect(findGridSessions(page, 'Court 1')).toHaveCount(1);
  await tapTab(page, 'Week');
  await expect(findButton(page, /Casey L/)).toHaveText([/^12:00 PM/]);

  await tapButton(page, 'Export');
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Export CSV')]);
  const rows = (await readFile(await download.path(), 'utf8')).split('\r\n').slice(1);
  expect(rows).toEqual([expect.stringContaining(`${getFutureDate(0)},12:00 PM,60,Court 1,Noor Haddad,Casey L.,`)]);
});

test('facility: the period changes the figures, and a tap on the chart shows a day’s values', async ({stack, openApp}) => {
  const venue = await createVenue(stack);
  for (const dayOffset of [-3, -10, -12]) await venue.insertSession(getStartAt(dayOffset, 10));
  const page = await openApp(venue.owner, '/facility');
  await expect(findButton(page, /^Bookings 3 /)).toBeVisible();
  await tapChip(page, '7 days');
  await expect(findButton(page, 'Bookings 1 −50% vs 2')).toBeVisible();
  // The middle of a 7-day chart is 3 days ago.
  await page.getByRole('slider', {name: 'Bookings per day'}).click();
  await expect(findText(page, '· 1 booking · $60')).toBeVisible();
});

test('facility: the home narrows to one sport and switches to another facility', async ({openApp}) => {
  const page = await openApp('facility');
  const gridRows = page.getByRole('group', {name: /^(Court|Cage) \d$/});
  await expect(gridRows).toHaveCount(5);
  await tapChip(page, 'Softball');
  await expect(gridRows).toHaveCount(3);

  await tapButton(page, 'Switch facility');
  await page.getByRole('radio', {name: 'Mueller Volleyball Annex'}).click();
  await expect(page.getByRole('heading', {name: 'Mueller Volleyball Annex'})).toBeVisible();
  await expect(gridRows).toHaveCount(1);
});

test('facility: the owner’s quick actions open their screens', async ({openApp}) => {
  const page = await openApp('facility');
  const headings = {Availability: 'Opening hours', Revenue: 'Revenue per day', Videos: 'My videos', Teams: 'Teams', Invites: 'Invites'};
  for (const [action, heading] of Object.entries(headings)) {
    await tapButton(page, action);
    await expect(page.getByRole('heading', {name: heading, exact: true})).toBeVisible();
    await tapButton(page, 'Back');
  }
});

test('facility: an athlete reaches the facility’s page from a trainer’s profile and from a booking', async ({stack, openApp}) => {
  const venue = await createVenue(stack);
  await venue.addTrainer({name: 'Noor Haddad'});
  const athlete = await createAccount(stack);
  const booking = await venue.insertSession(getStartAt(2, 10), {athlete});
  for (const [path, buttonName] of [[`/trainers/${venue.trainer.id}`, /^Lakeline Courts/], [`/bookings/${booking.id}`, 'About this facility']]) {
    const page = await openApp(athlete, path);
    await tapButton(page, buttonName);
    await expect(findButton(page, 'Noor Haddad')).toBeVisible();
  }
});
