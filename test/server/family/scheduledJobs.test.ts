import {DAY_MS, HOUR_MS} from '@repside/contract/time';
import {expect, test} from 'vitest';
import {createAccount, linkGuardian} from '#dev/factories/createAccount';
import {setUpStack} from '#test/server/support/setUpStack';
import {findStoredTexts} from '#test/support/findStoredTexts';
import {acceptLink, createChildAccount, generateEmail, getStatus, listChildIds, runRetention, sendLink, signInByEmail} from './familyActions';

const stack = setUpStack({isolateTests: true});

async function runJobTwice(name) {
  await Promise.all([stack.runScheduledJob(name), stack.runScheduledJob(name)]);
  await stack.runDueJobs();
}

const listSubjects = (user) => stack.mail.listMessagesTo(user.email).map(({subject}) => subject);

test('after 14 days without consent, the child and the address of the parent are erased', async () => {
  const [child, parentEmail] = [await createChildAccount(stack, 10), generateEmail()];
  await sendLink(stack, child, parentEmail);
  await stack.advanceClock(14 * DAY_MS - 1);
  await runRetention(stack);
  expect(await getStatus(stack, child)).toBe('awaiting_consent');
  await stack.advanceClock(1);
  await runRetention(stack);
  expect(await findStoredTexts(stack, ['Noa ', child.username, child.birthDate, parentEmail])).toEqual([]);
});

test('an added child whose consent was never given is erased after 14 days', async () => {
  await stack.callApi(await createAccount(stack, {role: 'parent'}), 'POST', '/children', {name: 'Philippa Lund', birthDate: '2017-08-01'});
  await stack.advanceClock(14 * DAY_MS);
  await runRetention(stack);
  expect(await findStoredTexts(stack, ['Philippa', '2017-08-01'])).toEqual([]);
});

test('a child with consent is not erased', async () => {
  const child = await createChildAccount(stack, 10);
  await acceptLink(stack, await sendLink(stack, child, generateEmail()), child);
  await stack.advanceClock(60 * DAY_MS);
  await runRetention(stack);
  expect(await getStatus(stack, child)).toBe('active');
});

test('an address that never finished onboarding is erased after 14 days', async () => {
  const {email} = await signInByEmail(stack, generateEmail());
  await stack.advanceClock(14 * DAY_MS);
  await runRetention(stack);
  expect(await findStoredTexts(stack, [email])).toEqual([]);
});

test('a waiting child unlocks at local midnight on their 13th birthday', async () => {
  const child = await createAccount(stack, {birthDate: '2014-03-02'});
  await stack.advanceClock(15 * HOUR_MS - 1);
  expect(await getStatus(stack, child)).toBe('awaiting_consent');
  await stack.advanceClock(1);
  expect(await getStatus(stack, child)).toBe('active');
});

test('a child who turns 13 while waiting is not erased', async () => {
  const child = await createAccount(stack, {birthDate: '2014-03-05'});
  await sendLink(stack, child, generateEmail());
  await stack.advanceClock(20 * DAY_MS);
  await runRetention(stack);
  expect(await getStatus(stack, child)).toBe('active');
});

test('the guardian is told once when the child turns 13', async () => {
  const parent = await createAccount(stack, {role: 'parent'});
  await linkGuardian(stack, parent, await createAccount(stack, {name: 'Noa Vance', birthDate: '2014-03-02'}));
  await stack.advanceClock(DAY_MS);
  await runJobTwice('process_birthdays');
  expect(listSubjects(parent)).toEqual(['Noa is 13']);
});

test('guardianship ends when an athlete with a sign-in turns 18', async () => {
  const parent = await createAccount(stack, {role: 'parent'});
  await linkGuardian(stack, parent, await createAccount(stack, {birthDate: '2009-03-02'}));
  await stack.advanceClock(DAY_MS);
  await stack.runScheduledJob('process_birthdays');
  expect(await listChildIds(stack, parent)).toEqual([]);
});

test('a waitlisted user is e-mailed once when their state opens, and gets in', async () => {
  const [bostonUser, denverUser] = [await createAccount(stack, {zip: '02108'}), await createAccount(stack, {zip: '80202'})];
  stack.context.settings.LAUNCH_STATES.push('MA');
  await runJobTwice('announce_launches');
  expect([listSubjects(bostonUser), listSubjects(denverUser)]).toEqual([['Repside is now in Boston, MA'], []]);
  expect(await getStatus(stack, bostonUser)).toBe('active');
});
