import {readFile} from 'node:fs/promises';
import {formatLocalDate} from '@repside/contract/formatTime';
import {addCard, createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {findText, saveCardInPopup, tapButton} from '../support/actions';
import {expectPendingTab, getFutureDate, selectSlot, submitBookingForm, tapButtonInPopup} from '../support/bookingActions';
import {expect, test} from '../support/bookingFixtures';

test('the family sees the reason that a trainer gives for declining', async ({openApp, trainer, athlete, sendRequest}) => {
  const {id} = await sendRequest();
  const trainerPage = await openApp(trainer, '/bookings?section=pending');
  await tapButton(trainerPage, 'Decline');
  await trainerPage.getByRole('checkbox', {name: 'Weather'}).click();
  await trainerPage.getByLabel('Message (optional)').fill('The court is flooded');
  await tapButton(trainerPage, 'Decline request');
  await findText(trainerPage, 'No bookings').waitFor();
  const page = await openApp(athlete, `/bookings/${id}`);
  await expect(findText(page, /Weather.*The court is flooded/)).toBeVisible();
});

test('a trainer has only preset reasons for a minor without a guardian', async ({stack, openApp, trainer, sendRequest}) => {
  const minor = await createAccount(stack, {age: 15});
  const {id} = await sendRequest({cardId: await addCard(stack, minor)}, minor);
  const page = await openApp(trainer, `/bookings/${id}`);
  await tapButton(page, 'Decline');
  await expect(page.getByRole('checkbox', {name: 'Weather'})).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('withdrawing a request releases its hold', async ({openApp, athlete, sendRequest, readLedger}) => {
  const page = await openApp(athlete, `/bookings/${(await sendRequest()).id}`);
  await tapButton(page, 'Withdraw request');
  await tapButton(page, 'Withdraw');
  await expect(findText(page, 'Total paid$0.00')).toBeVisible();
  await expect.poll(readLedger).toEqual(['hold 9000', 'release 9000']);
});

test('a trainer’s late cancellation refunds in full', async ({openApp, trainer, insertSession}) => {
  const page = await openApp(trainer, `/bookings/${(await insertSession(10)).id}`);
  await tapButton(page, 'Cancel session');
  await tapButton(page, 'Cancel and refund $90.00');
  await expect(findText(page, 'Refunded−$90.00')).toBeVisible();
});

test('a trainer waives a late-cancellation charge', async ({openApp, trainer, insertSession}) => {
  const {id} = await insertSession(10, {refundCents: 4500, columns: {status: 'cancelled'}});
  const page = await openApp(trainer, `/bookings/${id}`);
  await findText(page, 'You earn$40.50').waitFor();
  await tapButton(page, 'Waive the late charge');
  await tapButton(page, 'Refund $45.00');
  await expect(findText(page, 'Refunded−$90.00')).toBeVisible();
});

test('an accepted proposal moves the session with no second charge', async ({openApp, trainer, athlete, insertSession, readLedger}) => {
  const date = getFutureDate(9);
  const page = await openApp(athlete, `/bookings/${(await insertSession(72)).id}`);
  await tapButton(page, 'Propose another time');
  await selectSlot(page, date, '4:00 PM');
  await tapButton(page, /^Propose .*4:00 PM/);
  await findText(page, 'You proposed a new time').waitFor();

  const trainerPage = await openApp(trainer);
  await tapButton(trainerPage, /wants a new time/);
  await tapButton(trainerPage, 'Accept');
  await expect(page.getByRole('heading', {name: formatLocalDate(date, 'day')})).toBeVisible();
  expect(await readLedger()).toEqual(['hold 9000', 'capture 9000']);
});

test('a time beyond two weeks can be proposed', async ({openApp, athlete, insertSession}) => {
  const page = await openApp(athlete, `/bookings/${(await insertSession(72)).id}`);
  await tapButton(page, 'Propose another time');
  await tapButton(page, 'Later dates');
  await selectSlot(page, getFutureDate(30), '4:00 PM');
  await tapButton(page, /^Propose .*4:00 PM/);
  await expect(findText(page, 'You proposed a new time')).toBeVisible();
});

test('moving a session that is three weeks away opens with its date in view', async ({openApp, athlete, insertSession}) => {
  const page = await openApp(athlete, `/bookings/${(await insertSession(24 * 21)).id}/move`);
  await page.getByRole('radio', {name: `${formatLocalDate(getFutureDate(30), 'day')},`}).waitFor();
  await expect(page.getByRole('radio', {checked: true})).toBeInViewport();
});

test('"Book again" offers the same time and length a week later', async ({stack, openApp, trainer, athlete, sendRequest}) => {
  const {id} = await sendRequest();
  await stack.callApi(trainer, 'POST', `/bookings/${id}/confirm`);
  const page = await openApp(athlete, `/bookings/${id}`);
  await tapButton(page, 'Book again');
  await submitBookingForm(page);
  await expectPendingTab(page);
  await expect(page.getByRole('heading', {name: formatLocalDate(getFutureDate(10), 'day')})).toBeVisible();
  await expect(page.getByRole('button', {name: /10:00 AM · 90\smin/})).toBeVisible();
});

test('a reported problem holds the earnings until the trainer refunds', async ({openApp, trainer, athlete, insertSession}) => {
  const page = await openApp(athlete, `/bookings/${(await insertSession(-6)).id}`);
  await tapButton(page, 'Report a problem');
  await page.getByRole('radio', {name: 'The trainer didn’t show up'}).click();
  await tapButton(page, 'Send report');

  const trainerPage = await openApp(trainer, '/payouts');
  await expect(findText(trainerPage, '$81.00 is held')).toBeVisible();
  await tapButton(trainerPage, /Casey L\./);
  await tapButton(trainerPage, 'Refund this session');
  await tapButton(trainerPage, 'Refund $90.00');
  await expect(findText(page, 'Refunded−$90.00')).toBeVisible();
});

test('earnings that wait for payout set-up are sent once it is finished', async ({openApp, trainer, insertSession, readLedger}) => {
  await insertSession(-72, {columns: {payoutStatus: 'waiting'}});
  const page = await openApp(trainer);
  await tapButton(page, /^Set up payouts/);
  await findText(page, '$81.00 is waiting for you').waitFor();
  await tapButtonInPopup(page, 'Set up payouts', 'Finish setup');
  await expect(page.getByRole('button', {name: /\$81\.00 Sent/})).toBeVisible();
  expect(await readLedger()).toContain('transfer 8100');
});

test('the sports carousel limits the trainer’s home to one sport', async ({stack, openApp, insertSession}) => {
  const trainer = await createTrainer(stack, {profile: {sports: ['basketball', 'volleyball']}});
  await insertSession(30, {trainer});
  await insertSession(50, {trainer, athlete: await createAccount(stack, {name: 'Noa Whitfield'}), columns: {sport: 'volleyball'}});
  const page = await openApp(trainer);
  await findText(page, '2 sessions · $162').waitFor();
  await page.getByRole('checkbox', {name: 'Volleyball'}).click();
  await expect(page.getByRole('button', {name: /^Next volleyball session .* Noa W\./})).toBeVisible();
  await expect(findText(page, '1 session · $81')).toBeVisible();
});

test('"Add to calendar" downloads an event with the session’s start', async ({openApp, athlete, insertSession}) => {
  const {id, startAt} = await insertSession(72);
  const page = await openApp(athlete, `/bookings/${id}`);
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Add to calendar')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(`DTSTART:${startAt.toISOString().replace(/[-:]|\.000/g, '')}`);
});

test('a card can be added and removed', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack), '/cards');
  await saveCardInPopup(page, () => tapButton(page, 'Add a card'));
  await tapButton(page, 'Remove Visa ending 4242');
  await tapButton(page, 'Remove card');
  await expect(findText(page, 'No saved cards')).toBeVisible();
});
