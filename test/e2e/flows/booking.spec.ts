import {formatLocalDate} from '@repside/contract/formatTime';
import {HOUR_MS} from '@repside/contract/time';
import {addCard, createAccount, createManagedChild, linkGuardian} from '#dev/factories/createAccount';
import {addTeamPlayer, buildEventInput, createSampleTeam} from '#dev/factories/createTeam';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {findText, saveCardInPopup, tapButton} from '../support/actions';
import {
  confirmRequest, expectPendingTab, fillBookingForm, findTimeOption, getFutureDate, requestSession, submitBookingForm, tapButtonInPopup,
} from '../support/bookingActions';
import {expect, test} from '../support/bookingFixtures';

const getLatestPayment = (stack) => Object.values(stack.processor.state.paymentIntents).at(-1);
const buildFormPath = (trainer) => `/trainers/${trainer.id}/book`;

async function createAthleteWithCard(stack, cardNumber) {
  const athlete = await createAccount(stack);
  await addCard(stack, athlete, cardNumber);
  return athlete;
}

test('check 4: booking 90 minutes at $60 an hour is Pending for $90.00, with the card authorised and not charged', async ({stack, openApp, trainer}) => {
  const page = await openApp(await createAccount(stack), `/trainers/${trainer.id}`);
  await tapButton(page, 'Book');
  await saveCardInPopup(page, () => tapButton(page, 'Add a card'));
  await requestSession(page, {minutes: 90});
  await expect(page.getByRole('button', {name: /Taylor Brookhaven.*Pending.*\$90\.00 on hold/})).toBeVisible();
  expect(getLatestPayment(stack)).toMatchObject({status: 'requires_capture', amount: 9000, amount_received: 0});
});

test('check 5: Confirm makes the booking Confirmed, captures the payment and sends the athlete a push', async ({stack, openApp, trainer, athlete, sendRequest}) => {
  const trainerPage = await openApp(trainer);
  await findText(trainerPage, 'Nothing booked yet').waitFor();
  const {id} = await sendRequest();
  const page = await openApp(athlete, `/bookings/${id}`);
  await findText(page, 'Waiting for Taylor').waitFor();

  await expect(findText(trainerPage, 'you earn $81.00')).toBeVisible();
  await confirmRequest(trainerPage);
  await expect(page.getByRole('status')).toContainText('Session confirmed');
  await expect(findText(page, /^Confirmed$/)).toBeVisible();
  expect(getLatestPayment(stack)).toMatchObject({status: 'succeeded', amount_received: 9000});
});

test('check 6: a request left for 24 hours is Expired, and its hold is released', async ({stack, openApp, athlete, sendRequest}) => {
  const {id} = await sendRequest();
  const page = await openApp(athlete, `/bookings/${id}`);
  await findText(page, 'On hold, not charged').waitFor();
  await stack.advanceClock(24 * HOUR_MS);
  await expect(findText(page, /^Expired$/)).toBeVisible({timeout: 90_000});
  await expect.poll(() => Object.values(stack.processor.state.paymentIntents).find((payment) => payment.transfer_group === id).status).toBe('canceled');
});

test('check 7: cancelling a confirmed booking 10 hours ahead records a 50% refund', async ({openApp, athlete, insertSession, readLedger}) => {
  await insertSession(10);
  const page = await openApp(athlete, '/bookings');
  await tapButton(page, /Taylor Brookhaven/);
  await tapButton(page, 'Cancel session');
  await tapButton(page, 'Cancel and refund $45.00');
  await expect(findText(page, 'Refunded−$45.00')).toBeVisible();
  expect(await readLedger()).toEqual(['hold 9000', 'capture 9000', 'refund 4500']);
});

test('with a saved card, a parent books in four taps from Discover', async ({openApp}) => {
  const page = await openApp('parent');
  await tapButton(page, /Maya Ellison/);
  await tapButton(page, 'Book');
  await page.getByRole('radiogroup', {name: 'Time'}).getByRole('radio').last().click();
  await submitBookingForm(page);
  await expectPendingTab(page);
});

test('the form shows the moment when the full refund ends', async ({openApp, trainer, athlete}) => {
  const page = await openApp(athlete, buildFormPath(trainer));
  await fillBookingForm(page);
  // The hour differs from the session's when the clocks change in between.
  await expect(findText(page, new RegExp(`Full refund until ${formatLocalDate(getFutureDate(2), 'day')}, (9|10|11):00 AM`))).toBeVisible();
});

test('"Slot taken" refreshes the times and keeps the other choices', async ({stack, openApp, trainer, sendRequest}) => {
  const page = await openApp(await createAthleteWithCard(stack), buildFormPath(trainer));
  await fillBookingForm(page, {minutes: 90, placeName: 'Another address'});
  await page.getByRole('textbox', {name: 'Address'}).fill('12 Pecan Ln, Austin 78704');
  await tapButton(page, 'Add a note for Taylor');
  await page.getByLabel('Note for Taylor').fill('Left-hand layups');
  await sendRequest();
  await submitBookingForm(page);
  await expect(page.getByRole('alert')).toContainText('Slot taken');
  await expect(findTimeOption(page, '10:00 AM')).toHaveCount(0);

  await requestSession(page, {time: '2:00 PM'});
  await tapButton(page, /90\smin 12 Pecan Ln, Austin/);
  await expect(findText(page, 'Left-hand layups')).toBeVisible();
});

test('a refused card books nothing, and the same time can be requested with a new card', async ({stack, openApp, trainer, readLedger}) => {
  const page = await openApp(await createAthleteWithCard(stack, TEST_CARDS.insufficientFunds), buildFormPath(trainer));
  await fillBookingForm(page);
  await submitBookingForm(page);
  await expect(page.getByRole('alert')).toContainText('Your card has insufficient funds');

  await tapButton(page, /^Pay with:/);
  await saveCardInPopup(page, () => tapButton(page, 'Add a card'));
  await page.getByRole('button', {name: 'Pay with: Visa ending 4242'}).waitFor();
  await submitBookingForm(page);
  await expectPendingTab(page);
  expect(await readLedger()).toEqual(['hold 6000']);
});

test('while the processor is down the form says "Try again shortly", and a retry books', async ({stack, openApp, trainer, athlete}) => {
  const page = await openApp(athlete, buildFormPath(trainer));
  await fillBookingForm(page);
  stack.processor.fault = {mode: 'down', urlPart: 'payment_intents'};
  await submitBookingForm(page);
  await expect(page.getByRole('alert')).toContainText('Try again shortly');
  stack.processor.fault = undefined;
  await submitBookingForm(page);
  await expectPendingTab(page);
});

test('a retry after a lost reply makes one booking', async ({openApp, trainer, athlete, readLedger}) => {
  const page = await openApp(athlete, buildFormPath(trainer));
  await fillBookingForm(page);
  await page.route('**/bookings', (route) => route.fetch().then(() => route.abort()), {times: 1});
  await submitBookingForm(page);
  await expect(page.getByRole('alert')).toContainText('Try again shortly');
  await submitBookingForm(page);
  await expectPendingTab(page);
  expect(await readLedger()).toEqual(['hold 6000']);
});

test('a missing address stops being an error once a listed place is chosen', async ({openApp, trainer, athlete}) => {
  const page = await openApp(athlete, buildFormPath(trainer));
  await fillBookingForm(page, {placeName: 'Another address'});
  await submitBookingForm(page);
  await expect(page.getByRole('alert')).toHaveText('Enter the street, city and ZIP code');
  await requestSession(page, {placeName: 'Riverside Park'});
});

test('a time during a team event shows a warning', async ({stack, openApp, trainer, athlete}) => {
  const team = await createSampleTeam(stack);
  await addTeamPlayer(stack, team, athlete);
  await stack.callApi(team.coach, 'POST', `/teams/${team.id}/events`, buildEventInput(stack, {date: getFutureDate(3), startTime: '09:30', endTime: '11:00'}));
  const page = await openApp(athlete, buildFormPath(trainer));
  await fillBookingForm(page);
  await expect(findText(page, 'Clashes with a team event')).toBeInViewport();
});

test('a child added from the form is selected', async ({stack, openApp, trainer}) => {
  const parent = await createAccount(stack, {role: 'parent'});
  await createManagedChild(stack, parent, 'Avery Lindqvist', 15);
  const page = await openApp(parent, buildFormPath(trainer));
  await tapButton(page, 'Add a child');
  await page.getByRole('textbox', {name: 'name'}).fill('Remy Lindqvist');
  await page.getByLabel('Birth date').fill(getFutureDate(-14 * 370));
  await tapButton(page, 'Add child');
  await expect(page.getByRole('checkbox', {name: 'Remy, 14'})).toBeChecked();
});

test('a double tap makes one booking', async ({openApp, trainer, athlete, readLedger}) => {
  const page = await openApp(athlete, buildFormPath(trainer));
  await fillBookingForm(page);
  await page.getByRole('button', {name: 'Request session'}).dblclick();
  await expectPendingTab(page);
  expect(await readLedger()).toEqual(['hold 6000']);
});

test.describe('3-D Secure', () => {
  let page;

  test.beforeEach(async ({stack, openApp, trainer}) => {
    page = await openApp(await createAthleteWithCard(stack, TEST_CARDS.needsAuthentication), buildFormPath(trainer));
    await fillBookingForm(page);
    await submitBookingForm(page);
  });

  test('approval at the bank makes the booking Pending', async ({readLedger}) => {
    await tapButtonInPopup(page, 'Continue to my bank', 'Approve');
    await expectPendingTab(page);
    expect(await readLedger()).toEqual(['hold 6000']);
  });

  test('denial at the bank books nothing and keeps the time selected', async () => {
    await tapButtonInPopup(page, 'Continue to my bank', 'Deny');
    await expect(page.getByRole('alert')).toContainText('Nothing was booked');
    await expect(findTimeOption(page, '10:00 AM')).toBeChecked();
  });

  test('leaving the bank step frees the time at once', async ({sendRequest}) => {
    await Promise.all([page.waitForResponse(/\/withdraw$/), tapButton(page, 'Pay another way')]);
    expect((await sendRequest()).status).toBe('pending');
  });
});

test('a child asks a parent, who approves and pays', async ({stack, openApp, trainer, readLedger}) => {
  const parent = await createAccount(stack, {role: 'parent'});
  const child = await createAccount(stack, {name: 'Remy Lindqvist', age: 11});
  await linkGuardian(stack, parent, child);
  await addCard(stack, parent);
  const childPage = await openApp(child, buildFormPath(trainer));
  await requestSession(childPage);

  const parentPage = await openApp(parent, '/bookings?section=pending');
  await tapButton(parentPage, /Needs approval For Remy/);
  await tapButton(parentPage, 'Approve · hold $60.00');
  await expect(childPage.getByRole('button', {name: /Pending.*on hold/})).toBeVisible();
  expect(await readLedger()).toEqual(['hold 6000']);
});

test('a minor without a guardian is offered only the trainer’s places', async ({stack, openApp, trainer}) => {
  const page = await openApp(await createAccount(stack, {age: 15}), buildFormPath(trainer));
  await tapButton(page, /^Place:/);
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/Riverside Park/]);
});

test('a date beyond two weeks can be booked', async ({openApp, trainer, athlete}) => {
  const date = getFutureDate(45);
  const page = await openApp(athlete, buildFormPath(trainer));
  await tapButton(page, 'Later dates');
  await requestSession(page, {date});
  await expect(page.getByRole('heading', {name: formatLocalDate(date, 'day')})).toBeVisible();
});

test('booking is disabled while offline', async ({openApp, trainer, athlete}) => {
  const page = await openApp(athlete, buildFormPath(trainer));
  await fillBookingForm(page);
  await page.context().setOffline(true);
  await expect(page.getByRole('button', {name: 'Request session · hold $60.00 (offline)'})).toBeDisabled();
});
