import {expect, test} from 'vitest';
import {addCard, createAccount, createManagedChild} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {onboardTrainer} from '#dev/factories/onboardTrainer';
import {runTransaction} from '#server/ServerContext';
import {bookingAccountData} from '#server/services/BookingService/bookingAccountData';
import {cancelFutureBookings} from '#server/services/BookingService/cancelFutureBookings';
import {cardAccountData} from '#server/services/CardService/cardAccountData';
import {payoutAccountData} from '#server/services/PayoutService/payoutAccountData';
import {SESSION_START, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, createConfirmedBooking, getBooking, listLedger} = scenario;

const LATER_START = '2027-03-10T22:00:00Z';
const PRIVATE_DETAILS = {locationId: null, address: '12 Elm St, Austin 78704', note: 'Gate code 4417'};

async function deleteAccount(user) {
  await runTransaction(stack.context, async (transaction) => {
    for (const handler of [bookingAccountData, payoutAccountData]) await handler.deactivateUser(transaction, user.id, 'account_deleted');
  });
  await stack.context.pool.query('update users set deleted_at = $2 where id = $1', [user.id, stack.clock.now()]);
  await stack.runDueJobs();
}

/** Defaults to suspending the trainer. */
async function cancelBookings(options) {
  await runTransaction(stack.context, (transaction) => cancelFutureBookings(transaction, {userId: scenario.trainer.id, cause: 'trainer_suspended', ...options}));
  await stack.runDueJobs();
}

/** A session 10 hours away, a session next week and a pending request. */
async function createFutureBookings() {
  const sessions = [await createConfirmedBooking(), await createConfirmedBooking({startAt: LATER_START})];
  await scenario.setClock(SESSION_START, -10);
  return [...sessions, await scenario.requestBooking({startAt: '2027-03-11T22:00:00Z'})];
}

const listLastEntries = (bookings) => Promise.all(bookings.map(async (booking) => (await listLedger(booking)).at(-1)));

test('deleting an athlete refunds by the family’s rules', async () => {
  const bookings = await createFutureBookings();
  await deleteAccount(scenario.athlete);
  expect(await listLastEntries(bookings)).toEqual(['refund 4500', 'refund 9000', 'release 9000']);
});

test('deletion first states the refunds', async () => {
  await createFutureBookings();
  expect(await bookingAccountData.describeDeletion(stack.context, scenario.athlete.id)).toEqual([
    '1 open request will be cancelled, with nothing charged.',
    '2 upcoming sessions will be cancelled, and $135.00 of the $180.00 paid will be refunded.',
  ]);
});

test.each([
  ['deleting', () => deleteAccount(scenario.trainer)],
  ['suspending', () => cancelBookings()],
])('%s a trainer refunds everything', async (name, removeTrainer) => {
  const bookings = await createFutureBookings();
  await removeTrainer();
  expect(await listLastEntries(bookings)).toEqual(['refund 9000', 'refund 9000', 'release 9000']);
});

test('a lapsing document cancels only the sessions that end after it', async () => {
  const bookings = await createFutureBookings();
  await cancelBookings({cause: 'trainer_unverified', endingAfter: new Date(bookings[0].endAt)});
  expect(await listLastEntries(bookings)).toEqual(['capture 9000', 'refund 9000', 'release 9000']);
});

test('a suspended trainer’s own child keeps their sessions', async () => {
  const {trainer: user} = scenario;
  const athlete = await createManagedChild(stack, user, 'Riley Kim', 14);
  const booking = await createConfirmedBooking({user, athlete, trainer: await createTrainer(stack), cardId: await addCard(stack, user)});
  await cancelBookings();
  expect((await getBooking(booking, user)).status).toBe('confirmed');
});

test('removing a guardian cancels only what they paid for that child', async () => {
  const user = await createAccount(stack, {role: 'parent'});
  const cardId = await addCard(stack, user);
  const [child, sibling] = [await createManagedChild(stack, user, 'Riley Kim', 14), await createManagedChild(stack, user, 'Sam Kim', 15)];
  const bookings = [
    await createConfirmedBooking({user, cardId, athlete: child}),
    await createConfirmedBooking({user, cardId, athlete: sibling, startAt: LATER_START}),
  ];
  await cancelBookings({userId: user.id, cause: 'guardian_removed', athleteId: child.id});
  expect(await listLastEntries(bookings)).toEqual(['refund 9000', 'capture 9000']);
});

test('a suspension during a capture whose reply was lost refunds it', async () => {
  const booking = await scenario.requestBooking();
  stack.processor.fault = {mode: 'lose_reply'};
  await scenario.sendAction(scenario.trainer, booking, 'confirm');
  await cancelBookings();
  await scenario.recoverProcessor();
  expect(await listLedger(booking)).toEqual(['hold 9000', 'capture 9000', 'refund 9000']);
});

test('a deleted trainer’s earnings are still transferred', async () => {
  await onboardTrainer(stack, scenario.trainer);
  const booking = await createConfirmedBooking();
  await scenario.runJobsAt(booking.endAt, 0.5);
  await deleteAccount(scenario.trainer);
  await scenario.runJobsAt(booking.endAt, 48);
  expect((await listLedger(booking)).at(-1)).toBe('transfer 8100');
});

test('a deleted trainer without a payout account claims their earnings through a mailed link, once', async () => {
  const booking = await createConfirmedBooking();
  await scenario.runJobsAt(booking.endAt, 48);
  await deleteAccount(scenario.trainer);
  const [mail] = stack.context.mailer.sendMail.mock.lastCall;
  const claimPath = mail.text.match(/\/payouts\/claim\/\S+/)[0];

  const {headers} = await stack.sendRequest(null, 'GET', claimPath);
  await fetch(headers.location, {method: 'POST', body: new URLSearchParams({}), redirect: 'manual'});
  await scenario.deliverWebhooks();
  expect((await listLedger(booking)).at(-1)).toBe('transfer 8100');
  expect((await stack.sendRequest(null, 'GET', claimPath)).status).toBe(410);
});

test('a claim link with a wrong signature is refused', async () => {
  expect((await stack.sendRequest(null, 'GET', `/payouts/claim/${scenario.trainer.id}/wrong`)).status).toBe(404);
});

test('the trainer sees nothing personal of a child whose consent is revoked', async () => {
  const user = await createAccount(stack, {role: 'parent'});
  const athlete = await createManagedChild(stack, user, 'Riley Kim', 9);
  const booking = await createConfirmedBooking({user, athlete, cardId: await addCard(stack, user), ...PRIVATE_DETAILS});
  await stack.context.pool.query(`update consents set status = 'revoked' where child_user_id = $1`, [athlete.id]);
  for (const url of [`/bookings/${booking.id}`, '/bookings?tab=upcoming', '/payouts/earnings']) {
    expect(JSON.stringify(await stack.callApi(scenario.trainer, 'GET', url))).not.toMatch(/Riley|Elm St|Gate code/);
  }
});

test('the trainer no longer sees the text of a problem report once the athlete’s account is deleted', async () => {
  const booking = await createConfirmedBooking();
  await scenario.setClock(booking.endAt);
  await scenario.performAction(scenario.athlete, booking, 'problem', {reason: 'no_show', details: 'Casey waited at 12 Elm St'});
  await stack.context.pool.query('update users set deleted_at = $2 where id = $1', [scenario.athlete.id, stack.clock.now()]);
  expect((await getBooking(booking, scenario.trainer)).timeline.at(-1)).toMatchObject({title: 'Problem reported', text: null});
});

test('a suspended trainer no longer sees the address of a completed or cancelled session', async () => {
  const bookings = [await createConfirmedBooking(PRIVATE_DETAILS), await createConfirmedBooking({...PRIVATE_DETAILS, startAt: LATER_START})];
  await scenario.runJobsAt(bookings[0].endAt, 1);
  await cancelBookings();
  for (const url of [...bookings.map(({id}) => `/bookings/${id}`), '/bookings?tab=past']) {
    expect(JSON.stringify(await stack.callApi(scenario.trainer, 'GET', url))).not.toContain('Elm St');
  }
});

test('erasure removes the address, note, reasons and cards, and keeps the ledger', async () => {
  const booking = await createConfirmedBooking(PRIVATE_DETAILS);
  await scenario.performAction(scenario.trainer, booking, 'cancel', {reason: null, message: 'Sorry, Casey', refundCents: 9000});
  for (const handler of [bookingAccountData, cardAccountData]) await handler.eraseData(stack.context, scenario.athlete.id);

  const {rows} = await stack.context.pool.query('select * from bookings join booking_events on booking_id = bookings.id where booking_id = $1', [booking.id]);
  expect(JSON.stringify(rows)).not.toMatch(/Casey|Elm St|Gate code|Visa/);
  expect(stack.processor.state.paymentMethods[scenario.cardId].customer).toBeNull();
  expect(await listLedger(booking)).toEqual(['hold 9000', 'capture 9000', 'refund 9000']);
});

test('erasing a trainer removes their own places from bookings', async () => {
  const booking = await createConfirmedBooking();
  await bookingAccountData.eraseData(stack.context, scenario.trainer.id);
  expect(await getBooking(booking)).toMatchObject({locationName: 'Private address', locationAddress: ''});
});

test('the family’s address is in the athlete’s download and not in the trainer’s', async () => {
  await createConfirmedBooking(PRIVATE_DETAILS);
  const exportText = async (user) => JSON.stringify(await bookingAccountData.exportData(stack.context, user.id));
  expect(await exportText(scenario.athlete)).toContain('12 Elm St');
  expect(await exportText(scenario.trainer)).not.toMatch(/Elm St|Lindqvist/);
});
