import {DAY_MS, MINUTE_MS} from '@repside/contract/time';
import {countBy, delay, range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createTrainer} from '#dev/factories/createTrainer';
import {SESSION_START, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, sendAction, sendBookingRequest} = scenario;

// Each delay gives the other side of a race a different head start.
const RACE_DELAYS_MS = [0, 2, 5, 10, 20, 40];
const CONFIRMED = {status: 'confirmed', ledger: ['hold 9000', 'capture 9000']};

const getOutcome = async (booking) => ({status: (await scenario.getBooking(booking)).status, ledger: await scenario.listLedger(booking)});
const countResults = (responses) => countBy(responses, ({body}) => body.status ?? body.code);

test('200 racing requests for overlapping times leave one booking and one hold', async () => {
  const payers = await Promise.all(range(200).map(() => scenario.createPayingAthlete()));
  const responses = await Promise.all(payers.map((payer, index) =>
    sendBookingRequest({...payer, startAt: new Date(Date.parse(SESSION_START) + (index % 3) * 30 * MINUTE_MS)})));
  expect(countResults(responses)).toEqual({pending: 1, slot_taken: 199});
  expect(payers.flatMap(({cardId}) => scenario.listIntents(cardId))).toMatchObject([{status: 'requires_capture'}]);
});

test('racing requests respect the trainer’s gap between sessions', async () => {
  const trainer = await createTrainer(stack, {profile: {gapMinutes: 30}});
  const other = await scenario.createPayingAthlete();
  const responses = await Promise.all([sendBookingRequest({trainer}), sendBookingRequest({trainer, ...other, startAt: '2027-03-04T23:30:00Z'})]);
  expect(countResults(responses)).toEqual({pending: 1, slot_taken: 1});
});

test('one athlete racing for five trainers in the same hour gets one', async () => {
  const trainers = await Promise.all(range(5).map(() => createTrainer(stack)));
  expect(countResults(await Promise.all(trainers.map((trainer) => sendBookingRequest({trainer}))))).toEqual({pending: 1, conflict: 4});
});

test.each(RACE_DELAYS_MS)('a confirm that races a withdrawal leaves one outcome (delay %i ms)', async (delayMs) => {
  const booking = await scenario.requestBooking();
  const [confirmation, withdrawal] = await Promise.all([
    delay(5).then(() => sendAction(scenario.trainer, booking, 'confirm')),
    delay(delayMs).then(() => sendAction(scenario.athlete, booking, 'withdraw')),
  ]);
  expect([confirmation.status, withdrawal.status].sort()).toEqual([200, 409]);
  expect(await getOutcome(booking)).toEqual(confirmation.status === 200 ? CONFIRMED : {status: 'cancelled', ledger: ['hold 9000', 'release 9000']});
});

test.each(RACE_DELAYS_MS)('a confirm that races the expiry leaves one outcome (delay %i ms)', async (delayMs) => {
  const booking = await scenario.requestBooking();
  await stack.advanceClock(DAY_MS - 1);
  const [confirmation] = await Promise.all([sendAction(scenario.trainer, booking, 'confirm'), delay(delayMs).then(() => scenario.runJobsAfter(1))]);
  expect(await getOutcome(booking)).toEqual(confirmation.status === 200 ? CONFIRMED : {status: 'expired', ledger: ['hold 9000', 'release 9000']});
});

test('a double tap on confirm captures once and notifies once', async () => {
  const booking = await scenario.requestBooking();
  const responses = await Promise.all(range(3).map(() => sendAction(scenario.trainer, booking, 'confirm')));
  expect(countResults(responses)).toEqual({confirmed: 3});
  expect(await getOutcome(booking)).toEqual(CONFIRMED);
  expect(await scenario.listNoticeTitles(scenario.athlete)).toEqual(['Session confirmed', 'Request sent']);
});

test('two moves that race for the same time leave one there', async () => {
  const startAt = '2027-03-10T22:00:00Z';
  const other = await scenario.createPayingAthlete();
  const first = await scenario.createConfirmedBooking();
  const second = await scenario.createConfirmedBooking({...other, startAt: '2027-03-05T22:00:00Z'});
  for (const booking of [first, second]) await scenario.performAction(scenario.trainer, booking, 'move', {startAt});
  const responses = await Promise.all([
    sendAction(scenario.athlete, first, 'move/accept', {startAt}),
    sendAction(other.athlete, second, 'move/accept', {startAt}),
  ]);
  expect(countResults(responses)).toEqual({confirmed: 1, slot_taken: 1});
});
