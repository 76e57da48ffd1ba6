import {HOUR_MS} from '@repside/contract/time';
import {expect, test} from 'vitest';
import {createAccount, linkGuardian} from '#dev/factories/createAccount';
import {openSocket} from '#test/server/support/openSocket';
import {SESSION_START, setUpScenario} from './setUpScenario';

const scenario = setUpScenario({deliversMail: true});
const {stack, listNotices, listNoticeTitles} = scenario;

test('a confirmation reaches the athlete as an activity, a push and an e-mail, each leading to the booking', async () => {
  const booking = await scenario.requestBooking();
  const events = await openSocket(stack, scenario.athlete);
  await scenario.performAction(scenario.trainer, booking, 'confirm');
  await stack.runDueJobs();

  const text = 'Taylor confirmed Casey’s session on Thu, Mar 4, 4:00 PM. $90.00 was charged.';
  const push = {title: 'Session confirmed', text, path: `/bookings/${booking.id}`};
  expect((await listNotices(scenario.athlete))[0]).toMatchObject(push);
  await expect.poll(() => events).toContainEqual({type: 'changed', push});
  expect(stack.mail.listMessagesTo(scenario.athlete.email).at(-1)).toMatchObject({subject: push.title, text: expect.stringContaining(push.path)});
});

test('a guardian is copied on a teenager’s own booking', async () => {
  const teenager = await scenario.createPayingAthlete({age: 15});
  const guardian = await createAccount(stack, {role: 'parent'});
  await linkGuardian(stack, guardian, teenager.athlete);
  await scenario.createConfirmedBooking(teenager);
  expect(await listNoticeTitles(guardian)).toEqual(['Session confirmed', 'Request sent']);
});

test('a family in another time zone is told the venue’s zone', async () => {
  const visitor = await scenario.createPayingAthlete({zip: '30303'});
  await scenario.requestBooking(visitor);
  expect((await listNotices(visitor.athlete))[0].text).toContain('4:00 PM CST');
});

test('the trainer is reminded once, three hours before a request expires', async () => {
  await scenario.requestBooking();
  await scenario.runJobsAfter(20 * HOUR_MS);
  expect(await listNoticeTitles(scenario.trainer)).toEqual(['New session request']);
  await scenario.runJobsAfter(HOUR_MS);
  await scenario.runJobsAfter(HOUR_MS);
  expect(await listNoticeTitles(scenario.trainer)).toEqual(['Request expires soon', 'New session request']);
});

test('the family is reminded while it can still cancel in full, and again two hours before the session', async () => {
  await scenario.createConfirmedBooking();
  for (const hours of [-26, -20, -2, -1]) await scenario.runJobsAt(SESSION_START, hours);
  const reminders = (await listNotices(scenario.athlete)).filter(({category}) => category === 'reminders');
  expect(reminders.map(({text}) => text)).toEqual([
    'Casey trains with Taylor on Thu, Mar 4, 4:00 PM at Riverside Park.',
    'Casey trains with Taylor on Thu, Mar 4, 4:00 PM at Riverside Park. You can cancel with a full refund until Wed, Mar 3, 4:00 PM.',
  ]);
});

test('a reminder whose job runs after the start is skipped', async () => {
  await scenario.createConfirmedBooking();
  await scenario.runJobsAt(SESSION_START, 0.5);
  expect(await listNoticeTitles(scenario.athlete)).not.toContain('Session coming up');
});

test('a cancelled session sends no reminder', async () => {
  await scenario.cancelBooking(scenario.athlete, await scenario.createConfirmedBooking());
  await scenario.runJobsAt(SESSION_START, -2);
  expect(await listNoticeTitles(scenario.athlete)).not.toContain('Session coming up');
});

test('the timeline tells the family what happened to its money', async () => {
  const booking = await scenario.createConfirmedBooking();
  await scenario.setClock(SESSION_START, -10);
  const {timeline} = await scenario.cancelBooking(scenario.athlete, booking);
  expect(timeline.map(({title, text}) => `${title}: ${text}`))
    .toEqual(['Requested: $90.00 held on the card', 'Confirmed by the trainer: $90.00 charged', 'Cancelled by the family: $45.00 refunded']);
});
