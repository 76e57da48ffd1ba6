import {resolveInstant} from '@repside/contract/time';
import {addCard, createAccount, linkGuardian} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {signInSampleAccount} from '#dev/samples/signInSampleAccount';
import {openDispute} from '#dev/standIns/processor/processorActions';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {syncDisputes} from '#server/services/PaymentService/syncDisputes';
import {findText, tapButton, tapTab} from '../support/actions';
import {fillBookingForm, getFutureDate, selectSlot, submitBookingForm} from '../support/bookingActions';
import {test} from '../support/bookingFixtures';
import {captureScreen} from '../support/captureScreen';

async function captureWithText(page, text, name) {
  await findText(page, text).waitFor();
  await captureScreen(page, name);
}

async function captureSheet(page, buttonName, name) {
  await tapButton(page, buttonName);
  await captureScreen(page, name);
  await tapButton(page.getByRole('dialog'), 'Close');
}

test('booking form', async ({stack, openApp}) => {
  const trainer = await signInSampleAccount(stack, 'trainer');
  const page = await openApp('parent', `/trainers/${trainer.id}/book`);
  await tapTab(page, /^90 min/);
  await page.getByRole('radio', {name: /times?$/, disabled: false}).nth(2).click();
  await page.getByRole('radiogroup', {name: 'Time'}).getByRole('radio').last().click();
  await captureWithText(page, 'Visa ending', 'book-form');
  await captureSheet(page, /^Place:/, 'book-place');
  await captureSheet(page, /^Sport:/, 'book-sport');
  await captureSheet(page, /^Pay with:/, 'book-payment');
});

test('booking form states', async ({stack, openApp, trainer, sendRequest}) => {
  await captureWithText(await openApp(await createAccount(stack, {role: 'parent'}), `/trainers/${trainer.id}/book`), 'Who is training?', 'book-no-child');
  const athlete = await createAccount(stack);
  await addCard(stack, athlete, TEST_CARDS.needsAuthentication);
  const closedTrainer = await createTrainer(stack, {windows: []});
  await captureWithText(await openApp(athlete, `/trainers/${closedTrainer.id}/book`), 'No open times', 'book-no-times');

  const page = await openApp(athlete, `/trainers/${trainer.id}/book`);
  await fillBookingForm(page);
  await sendRequest();
  await submitBookingForm(page);
  await captureWithText(page, 'Slot taken', 'book-slot-taken');
  await fillBookingForm(page, {time: '2:00 PM', placeName: 'Another address'});
  await page.getByRole('textbox', {name: 'Address'}).fill('12 Pecan Ln, Houston 77007');
  await tapButton(page, 'Add a note for Taylor');
  await submitBookingForm(page);
  await captureWithText(page, 'who travels up to', 'book-address');
  await page.getByRole('textbox', {name: 'Address'}).fill('12 Pecan Ln, Austin 78704');
  await submitBookingForm(page);
  await captureWithText(page, 'Confirm with your bank', 'book-bank');
});

test('booking form with a long name and another session', async ({stack, openApp, athlete, sendRequest}) => {
  await sendRequest();
  const trainer = await createTrainer(stack, {name: 'Maximiliana-Josephine Oyelaran', profile: {hourlyRateCents: 18_500}});
  const page = await openApp(athlete, `/trainers/${trainer.id}/book`);
  await fillBookingForm(page, {minutes: 90, time: '2:00 PM', placeName: 'Another address'});
  await captureWithText(page, 'Training elsewhere', 'book-other-session');
});

test('booking lists', async ({stack, openApp}) => {
  for (const role of ['parent', 'trainer']) {
    const page = await openApp(role, '/bookings');
    for (const tab of ['Upcoming', 'Pending', 'Past']) {
      await tapTab(page, tab);
      await captureScreen(page, `bookings-${role}-${tab.toLowerCase()}`);
    }
  }
  await captureWithText(await openApp(await createAccount(stack), '/bookings'), 'No bookings', 'bookings-empty');
});

test('detail of a request', async ({openApp, trainer, athlete, sendRequest}) => {
  const {id} = await sendRequest({note: 'Tryouts are in three weeks. Left-hand layups need the most work.'});
  const page = await openApp(athlete, `/bookings/${id}`);
  await captureWithText(page, 'Receipt', 'detail-pending');
  await captureSheet(page, 'Withdraw request', 'detail-withdraw');
  const trainerPage = await openApp(trainer, `/bookings/${id}`);
  await captureWithText(trainerPage, 'Receipt', 'detail-request');
  await captureSheet(trainerPage, 'Decline', 'detail-decline');
});

test('detail of a child’s request', async ({stack, openApp, athlete: parent, sendRequest}) => {
  const child = await createAccount(stack, {name: 'Remy Lindqvist', age: 11});
  await linkGuardian(stack, parent, child);
  const page = await openApp(parent, `/bookings/${(await sendRequest({}, child)).id}`);
  await captureWithText(page, 'Visa ending', 'detail-approve');
  await captureSheet(page, 'Don’t approve', 'detail-reject');
});

test('detail of a late cancellation', async ({openApp, trainer, athlete, insertSession}) => {
  const {id} = await insertSession(10);
  const page = await openApp(athlete, `/bookings/${id}`);
  await captureWithText(page, 'Receipt', 'detail-confirmed');
  const trainerPage = await openApp(trainer, `/bookings/${id}`);
  await captureSheet(trainerPage, 'Cancel session', 'detail-trainer-cancel');
  await tapButton(page, 'Cancel session');
  await captureScreen(page, 'detail-cancel');
  await tapButton(page, 'Cancel and refund $45.00');
  await captureWithText(page, 'Refunds go back', 'detail-cancelled');
  await captureSheet(trainerPage, 'Waive the late charge', 'detail-waive');
});

test('detail of a move', async ({openApp, trainer, athlete, insertSession}) => {
  const {id} = await insertSession(24 * 20);
  await captureWithText(await openApp(athlete, `/bookings/${id}/move`), 'Times in', 'detail-move-family');
  const trainerPage = await openApp(trainer, `/bookings/${id}/move`);
  await selectSlot(trainerPage, getFutureDate(22), '4:00 PM');
  await captureScreen(trainerPage, 'detail-move');
  await tapButton(trainerPage, /^Propose .*4:00 PM/);
  await captureWithText(await openApp(athlete, `/bookings/${id}`), 'proposed a new time', 'detail-proposal');
});

test('detail of a completed session', async ({openApp, athlete, insertSession}) => {
  const page = await openApp(athlete, `/bookings/${(await insertSession(-20)).id}`);
  await captureWithText(page, 'Receipt', 'detail-completed');
  await captureSheet(page, 'Report a problem', 'detail-problem');
});

test('detail of a disputed session', async ({stack, openApp, trainer, insertSession}) => {
  const {id, paymentIntentId} = await insertSession(-20);
  openDispute(stack.processor.state, paymentIntentId, 9000);
  await syncDisputes(stack.context, {paymentId: paymentIntentId});
  const page = await openApp(trainer, `/bookings/${id}`);
  await captureWithText(page, 'Held until', 'detail-disputed');
  await captureSheet(page, 'Refund this session', 'detail-refund');
  await captureWithText(await openApp(trainer, '/payouts'), 'is held', 'payouts-held');
});

test('long names in another time zone', async ({stack, openApp, insertSession, sendRequest}) => {
  const location = {name: 'Saint Bartholomew Community Recreation and Aquatics Center', address: '12800 Northwest Okeechobee Boulevard, West Palm Beach, FL'};
  const trainer = await createTrainer(stack, {name: 'Maximiliana Featherstonehaugh-Oyelaran', zip: '33401', location, profile: {hourlyRateCents: 18_500}});
  const athlete = await createAccount(stack, {name: 'Christopher-Alexander Vanderhoeven'});
  const {id} = await insertSession(24 * 9, {trainer, athlete});
  const startAt = resolveInstant(getFutureDate(12), 630, trainer.timeZone);
  await sendRequest({trainerId: trainer.id, locationId: trainer.location.id, startAt, priceCents: 27_750, cardId: await addCard(stack, athlete)}, athlete);
  await captureWithText(await openApp(athlete, '/bookings'), 'Maximiliana', 'bookings-long-names');
  await captureWithText(await openApp(athlete, `/bookings/${id}`), 'Receipt', 'detail-long-names');
  await captureWithText(await openApp(trainer), 'Next session', 'home-long-names');
});

test('trainer home', async ({stack, openApp}) => {
  const page = await openApp('trainer');
  await captureWithText(page, 'Next session', 'home-trainer');
  await findText(page, 'Next 7 days').evaluate((heading) => heading.scrollIntoView({block: 'center'}));
  await captureScreen(page, 'home-trainer-week');
  await captureWithText(await openApp(await createAccount(stack, {role: 'trainer'})), 'Finish setting up', 'home-trainer-new');
});

test('payouts and cards', async ({stack, openApp, trainer}) => {
  const page = await openApp('trainer', '/payouts');
  await captureWithText(page, 'Available', 'payouts-earnings');
  await tapTab(page, 'Payout history');
  await captureScreen(page, 'payouts-history');
  await captureWithText(await openApp(trainer, '/payouts'), 'No earnings yet', 'payouts-new');

  const cardsPage = await openApp('parent', '/cards');
  await captureWithText(cardsPage, 'Visa ending', 'cards');
  await captureSheet(cardsPage, 'Remove Visa ending 4242', 'cards-remove');
  await captureWithText(await openApp(await createAccount(stack), '/cards'), 'No saved cards', 'cards-empty');
});
