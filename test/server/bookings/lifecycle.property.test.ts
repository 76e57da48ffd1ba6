import {DAY_MS, HOUR_MS, MINUTE_MS} from '@repside/contract/time';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addCard, createAccount, linkGuardian} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {onboardTrainer} from '#dev/factories/onboardTrainer';
import {closeDispute, completeAuthentication, failRefund, openDispute} from '#dev/standIns/processor/processorActions';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {runTransaction} from '#server/ServerContext';
import {cancelFutureBookings} from '#server/services/BookingService/cancelFutureBookings';
import {decideProblemReport, listOpenProblemReports} from '#server/services/BookingService/problemReports';
import {auditBooks} from '#test/support/auditBooks';
import {buildActionRequest} from '#test/support/bookingActionRequests';
import {CLEAN_AUDIT, setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack} = scenario;

const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 10);
const SLOT_MS = 30 * MINUTE_MS;
const ALL_DAY_WINDOWS = range(7).map((weekday) => ({weekday, startMinute: 0, endMinute: 24 * 60}));
const CARD_NUMBERS = [TEST_CARDS.accepted, TEST_CARDS.accepted, TEST_CARDS.accepted, TEST_CARDS.needsAuthentication, TEST_CARDS.declined];
const CLOCK_STEPS_MS = [MINUTE_MS, 20 * MINUTE_MS, 2 * HOUR_MS, 7 * HOUR_MS, 7 * HOUR_MS, 20 * HOUR_MS, 50 * HOUR_MS];
const FAULTS = [undefined, ...['down', 'lose_reply', 'fail_before', 'fail_after'].flatMap((mode) => [{mode}, {mode, method: 'POST'}])];

const pickStart = (pick) => new Date((Math.ceil(stack.clock.now().getTime() / SLOT_MS) + pick([...range(6, 14), ...range(48, 54)])) * SLOT_MS).toISOString();

function expectNoServerError({status, body}) {
  expect(status, JSON.stringify(body)).not.toBe(500);
}

async function takeAction(world, pick, user, selectAction) {
  if (world.bookings.length === 0) return;
  const {id, trainer, athlete} = pick(world.bookings);
  const actor = {trainer, athlete, guardian: world.guardian}[user];
  const {body: booking} = await stack.sendRequest(actor, 'GET', `/bookings/${id}`);
  const action = booking.actions?.length > 0 && selectAction(booking.actions);
  if (!action) return;
  const {url, body} = buildActionRequest(booking, action, {startAt: pickStart(pick), cardId: pick(world.cardIds)});
  expectNoServerError(await stack.sendRequest(actor, 'POST', url, body));
}

async function decideReports(decision) {
  for (const {bookingId} of await listOpenProblemReports(stack.context, 100)) {
    await runTransaction(stack.context, (transaction) => decideProblemReport(transaction, bookingId, decision));
  }
}

function disputeCharge(world, pick) {
  const {state} = stack.processor;
  const disputedIds = Object.values(state.disputes).map((dispute) => dispute.payment_intent);
  const charges = Object.values(state.paymentIntents)
    .filter((intent) => intent.status === 'succeeded' && !disputedIds.includes(intent.id) && world.bookings.some(({id}) => id === intent.transfer_group));
  if (charges.length === 0) return;
  const {id, amount} = pick(charges);
  openDispute(state, id, amount);
}

function decideDisputes(decision) {
  const {state} = stack.processor;
  for (const dispute of Object.values(state.disputes).filter(({status}) => status === 'needs_response')) closeDispute(state, dispute, decision);
}

function failRandomRefund(world, pick) {
  const {state} = stack.processor;
  const refunds = Object.values(state.refunds)
    .filter((refund) => refund.status === 'succeeded' && world.bookings.some(({id}) => id === state.paymentIntents[refund.payment_intent].transfer_group));
  if (refunds.length > 0) failRefund(state, pick(refunds));
}

/** Each command has a weight, and draws its parameters with `pick`. */
const COMMANDS = {
  request: [6, async (world, pick) => {
    const [trainer, athlete] = [pick(world.trainers), pick(world.athletes)];
    const cardId = pick([...world.cardIds, null]);
    const user = cardId ? world.guardian : athlete;
    const response = await scenario.sendBookingRequest({user, trainer, athlete, cardId, startAt: pickStart(pick), minutes: pick([60, 90])});
    expectNoServerError(response);
    if (response.status === 200) world.bookings.push({id: response.body.id, trainer, athlete});
  }],
  confirmAll: [4, async (world, pick) => {
    const trainer = pick(world.trainers);
    for (const booking of await scenario.listBookings(trainer, 'pending')) expectNoServerError(await scenario.sendAction(trainer, booking, 'confirm'));
  }],
  act: [8, (world, pick) => takeAction(world, pick, pick(['trainer', 'trainer', 'guardian', 'athlete']), pick)],
  race: [2, (world, pick) => {
    const oneBookingWorld = {...world, bookings: world.bookings.slice(-1)};
    return Promise.all(['trainer', 'guardian'].map((user) => takeAction(oneBookingWorld, pick, user, ([firstAction]) => firstAction)));
  }],
  advanceClock: [3, (world, pick) => stack.advanceClock(pick(CLOCK_STEPS_MS))],
  runJobs: [3, () => stack.runDueJobs({allowFailures: stack.processor.fault !== undefined})],
  startFault: [2, (world, pick) => Object.assign(stack.processor, {fault: pick(FAULTS)})],
  endFault: [4, () => Object.assign(stack.processor, {fault: undefined})],
  forgetKeys: [1, () => stack.processor.forgetIdempotencyKeys()],
  deliverWebhooks: [1, () => {
    stack.processor.state.undeliveredEvents.reverse();
    return stack.processor.webhooks.deliverEvents();
  }],
  authenticate: [2, (world, pick) => {
    for (const intent of Object.values(stack.processor.state.paymentIntents)) completeAuthentication(stack.processor.state, intent, pick([true, true, false]));
  }],
  decideReports: [1, (world, pick) => decideReports(pick(['refund', 'release']))],
  failRefund: [2, failRandomRefund],
  dispute: [1, disputeCharge],
  decideDisputes: [1, (world, pick) => decideDisputes(pick(['won', 'lost']))],
  leave: [1, (world, pick) => runTransaction(stack.context, (transaction) =>
    cancelFutureBookings(transaction, {userId: pick([...world.trainers, ...world.athletes]).id, cause: 'account_deleted'}))],
};

const commandArbitrary = fc.record({
  name: fc.oneof(...Object.entries(COMMANDS).map(([name, [weight]]) => ({weight, arbitrary: fc.constant(name)}))),
  choices: fc.array(fc.nat(999), {minLength: 6, maxLength: 6}),
});

async function createWorld() {
  const guardian = await createAccount(stack, {role: 'parent'});
  const athletes = await Promise.all(range(3).map(() => createAccount(stack, {age: 15})));
  const trainers = await Promise.all([6000, 4555].map((hourlyRateCents) => createTrainer(stack, {windows: ALL_DAY_WINDOWS, profile: {hourlyRateCents}})));
  for (const athlete of athletes) await linkGuardian(stack, guardian, athlete);
  for (const trainer of trainers) await onboardTrainer(stack, trainer);
  const cardIds = [];
  for (const cardNumber of CARD_NUMBERS) cardIds.push(await addCard(stack, guardian, cardNumber));
  return {guardian, athletes, trainers, cardIds, bookings: []};
}

test('random actions, clock moves, failed refunds, disputes and processor faults leave no overlap, no stray hold and no cent off', async () => {
  await fc.assert(fc.asyncProperty(fc.array(commandArbitrary, {minLength: 60, maxLength: 60}), async (commands) => {
    stack.clock.offsetMs = 0;
    const world = await createWorld();
    for (const {name, choices} of commands) {
      let choiceIndex = 0;
      const [, runCommand] = COMMANDS[name];
      await runCommand(world, (options) => options[choices[choiceIndex++ % choices.length] % options.length]);
    }

    decideDisputes('lost');
    await stack.processor.webhooks.deliverEvents();
    await scenario.recoverProcessor();
    expect(await auditBooks(stack)).toEqual(CLEAN_AUDIT);

    await decideReports('release');
    await scenario.runJobsAfter(5 * DAY_MS);
    expect(await auditBooks(stack, {expectsAllTransferred: true})).toEqual(CLEAN_AUDIT);
    expect((await stack.context.pool.query('select id, status from bookings where is_live or due_at is not null')).rows).toEqual([]);
  }), {numRuns: RUN_COUNT, unbiased: true, endOnFailure: true});
});
