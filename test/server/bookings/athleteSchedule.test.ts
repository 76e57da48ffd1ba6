import {beforeEach, describe, expect, test} from 'vitest';
import {addCard, createAccount, createManagedChild} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack, getBooking, performAction, sendAction} = scenario;

const BUSY_START = '2027-03-10T22:00:00.000Z';
const BUSY_END = '2027-03-10T23:00:00.000Z';

const requestOtherSession = async (options) => scenario.requestBooking({trainer: await createTrainer(stack), startAt: BUSY_START, minutes: 60, ...options});
const listMoveStarts = async (user, booking) => (await stack.callApi(user, 'GET', `/bookings/${booking.id}/slots`)).flatMap(({starts}) => starts);

async function createFamily() {
  const user = await createAccount(stack, {role: 'parent'});
  return {user, athlete: await createManagedChild(stack, user, 'Riley Kim', 14), cardId: await addCard(stack, user)};
}

describe('the booking form', () => {
  const listOtherSessions = async (user) => (await stack.callApi(user, 'GET', `/trainers/${scenario.trainer.id}/booking-form`)).otherSessions;

  test('lists a child’s sessions with other trainers', async () => {
    const family = await createFamily();
    await requestOtherSession(family);
    await scenario.requestBooking(family);
    expect(await listOtherSessions(family.user)).toEqual([{athleteId: family.athlete.id, startAt: BUSY_START, endAt: BUSY_END}]);
  });

  test('leaves out a withdrawn request', async () => {
    await performAction(scenario.athlete, await requestOtherSession(), 'withdraw');
    expect(await listOtherSessions(scenario.athlete)).toEqual([]);
  });

  test('leaves out the sessions of other households', async () => {
    await requestOtherSession();
    expect(await listOtherSessions(await createAccount(stack))).toEqual([]);
  });
});

describe('moving a 90-minute session when the athlete has another', () => {
  let booking;

  beforeEach(async () => {
    booking = await scenario.createConfirmedBooking();
    await requestOtherSession();
  });

  const proposeBusyStart = (user) => sendAction(user, booking, 'move', {startAt: BUSY_START});

  test('the family is offered only the starts that do not overlap it', async () => {
    const starts = await listMoveStarts(scenario.athlete, booking);
    expect(starts.filter((start) => start >= '2027-03-10T20:30' && start <= BUSY_END)).toEqual(['2027-03-10T20:30:00.000Z', BUSY_END]);
  });

  test('the family cannot propose its time', async () => {
    expect((await proposeBusyStart(scenario.athlete)).body.message).toBe('Casey already has a session at that time');
  });

  test('the trainer’s starts do not reveal it', async () => {
    expect(await listMoveStarts(scenario.trainer, booking)).toContain(BUSY_START);
  });

  test('the reply to the trainer’s proposal does not reveal it', async () => {
    expect((await proposeBusyStart(scenario.trainer)).body).toMatchObject({proposal: {startAt: BUSY_START}, hasProposalConflict: false});
  });

  test('the family sees that the trainer’s proposal conflicts with it', async () => {
    await proposeBusyStart(scenario.trainer);
    expect((await getBooking(booking)).hasProposalConflict).toBe(true);
  });

  test('the family cannot accept the conflicting proposal', async () => {
    await proposeBusyStart(scenario.trainer);
    expect((await sendAction(scenario.athlete, booking, 'move/accept', {startAt: BUSY_START})).body.message).toBe('Casey already has a session at that time');
  });
});

test('a trainer who accepts a time that the athlete has booked since is told only "Slot taken"', async () => {
  const booking = await performAction(scenario.athlete, await scenario.createConfirmedBooking(), 'move', {startAt: BUSY_START});
  await requestOtherSession();
  expect((await sendAction(scenario.trainer, booking, 'move/accept', {startAt: BUSY_START})).body.message).toBe('Slot taken');
});

describe('a payer who is no longer a guardian', () => {
  let payer, booking;

  beforeEach(async () => {
    const family = await createFamily();
    payer = family.user;
    booking = await scenario.requestBooking(family);
    await requestOtherSession(family);
    await stack.context.pool.query('delete from guardianships where child_id = $1', [family.athlete.id]);
  });

  test('is offered starts that do not reveal the athlete’s other session', async () => {
    expect(await listMoveStarts(payer, booking)).toContain(BUSY_START);
  });

  test('can propose the time of that session', async () => {
    expect((await sendAction(payer, booking, 'move', {startAt: BUSY_START})).body).toMatchObject({proposal: {startAt: BUSY_START}, hasProposalConflict: false});
  });

  test('is told only "Slot taken" on accepting the time of that session', async () => {
    await performAction(scenario.trainer, booking, 'move', {startAt: BUSY_START});
    expect((await sendAction(payer, booking, 'move/accept', {startAt: BUSY_START})).body.message).toBe('Slot taken');
  });
});
