import {DAY_MS} from '@repside/contract/time';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {TEST_CARDS} from '#dev/standIns/processor/testCards';
import {openSocket} from '#test/server/support/openSocket';
import {setUpStack} from '#test/server/support/setUpStack';
import {
  acceptLink, answerLink, createChildAccount, generateEmail, getStatus, listChildIds, runCardCheck, sendLink, signInByEmail, startCardCheck, submitCardPage,
} from './familyActions';

const stack = setUpStack();

async function requestConsent(email = generateEmail()) {
  const child = await createChildAccount(stack, 10);
  return {child, email, linkUrl: await sendLink(stack, child, email)};
}

test('consent unlocks the child and leaves the parent with a linked account', async () => {
  const {child, email, linkUrl} = await requestConsent();
  await acceptLink(stack, linkUrl, child);
  const parent = await signInByEmail(stack, email);
  expect(await getStatus(stack, child)).toBe('active');
  expect(await stack.callApi(parent, 'GET', '/me')).toMatchObject({status: 'active', user: {role: 'parent', name: 'Robin Vance'}});
  expect(await listChildIds(stack, parent)).toEqual([child.id]);
});

test('the $0.50 is captured and then refunded', async () => {
  const {child, linkUrl} = await requestConsent();
  await acceptLink(stack, linkUrl, child);
  await stack.runDueJobs();
  const {rows} = await stack.context.pool.query('select kind, amount_cents from ledger_entries order by id desc limit 2');
  expect(rows).toEqual([{kind: 'refund', amount_cents: 50}, {kind: 'capture', amount_cents: 50}]);
});

test('the open socket of the child hears of the consent', async () => {
  const {child, linkUrl} = await requestConsent();
  const events = await openSocket(stack, child);
  await acceptLink(stack, linkUrl, child);
  await expect.poll(() => events.at(-1)?.push?.title).toBe('Noa can use Repside');
});

test.each([[undefined, false], [true, true]])('allowsPosting %s is stored as %s', async (allowsPosting, expected) => {
  const {child, email, linkUrl} = await requestConsent();
  await acceptLink(stack, linkUrl, child, {allowsPosting});
  expect((await stack.callApi(await signInByEmail(stack, email), 'GET', `/children/${child.id}`)).allowsPosting).toBe(expected);
});

test('consent completes when the parent pays and closes the browser', async () => {
  const {child, linkUrl} = await requestConsent();
  await answerLink(stack, linkUrl, child);
  await submitCardPage(await startCardCheck(stack, linkUrl));
  await stack.processor.webhooks.deliverEvents();
  await stack.runDueJobs();
  expect(await getStatus(stack, child)).toBe('active');
});

test('an existing coach keeps their role and name', async () => {
  const coach = await createAccount(stack, {role: 'coach'});
  const {child, linkUrl} = await requestConsent(coach.email);
  await acceptLink(stack, linkUrl, child);
  expect((await stack.callApi(coach, 'GET', '/me')).user).toMatchObject({role: 'coach', name: coach.name});
  expect(await listChildIds(stack, coach)).toEqual([child.id]);
});

test('a refused card gives no consent', async () => {
  const {child, linkUrl} = await requestConsent();
  await answerLink(stack, linkUrl, child);
  await runCardCheck(stack, linkUrl, TEST_CARDS.declined);
  expect(await getStatus(stack, child)).toBe('awaiting_consent');
});

test('finishing without a card check gives no consent', async () => {
  const {child, linkUrl} = await requestConsent();
  await answerLink(stack, linkUrl, child);
  await stack.callApi(null, 'POST', `${linkUrl}/finish`);
  expect(await getStatus(stack, child)).toBe('awaiting_consent');
});

test('the card check cannot start before the birth date of the child is confirmed', async () => {
  const {child, linkUrl} = await requestConsent();
  await answerLink(stack, linkUrl, child, {childBirthDate: '2016-01-01'});
  expect((await stack.sendRequest(null, 'POST', `${linkUrl}/card-check`)).status).toBe(409);
});

test('five wrong birth dates invalidate the link', async () => {
  const {child, linkUrl} = await requestConsent();
  await Promise.all(range(1, 6).map((day) => answerLink(stack, linkUrl, child, {childBirthDate: `2016-01-0${day}`})));
  expect((await answerLink(stack, linkUrl, child)).status).toBe(410);
});

test('the link and its e-mail reveal only a first name and an initial', async () => {
  const {child, email, linkUrl} = await requestConsent();
  const revealedText = JSON.stringify([await stack.callApi(null, 'GET', linkUrl), stack.mail.listMessagesTo(email)]);
  expect(revealedText).toContain('Noa V.');
  expect(['Vance', child.birthDate, child.city, child.email, child.id].filter((detail) => revealedText.includes(detail))).toEqual([]);
});

test('a used link cannot be answered again and names no child', async () => {
  const {child, linkUrl} = await requestConsent();
  await acceptLink(stack, linkUrl, child);
  expect((await answerLink(stack, linkUrl, child)).status).toBe(410);
  expect((await stack.callApi(null, 'GET', linkUrl)).invitation).toBeNull();
});

test('a link expires after 7 days', async () => {
  const {child, linkUrl} = await requestConsent();
  await stack.advanceClock(7 * DAY_MS);
  expect((await stack.sendRequest(null, 'GET', linkUrl)).status).toBe(410);
  expect((await stack.callApi(child, 'GET', '/me/consent')).status).toBe('expired');
});

test('a link id without its signature is refused', async () => {
  const {linkUrl} = await requestConsent();
  expect((await stack.sendRequest(null, 'GET', linkUrl.slice(0, -43))).status).toBe(410);
});

test('correcting the address invalidates a card check that the first address has started', async () => {
  const {child, linkUrl} = await requestConsent();
  await answerLink(stack, linkUrl, child);
  const cardPageUrl = await startCardCheck(stack, linkUrl);
  await sendLink(stack, child, generateEmail());
  await submitCardPage(cardPageUrl);
  await stack.processor.webhooks.deliverEvents();
  await stack.runDueJobs();
  expect((await stack.sendRequest(null, 'POST', `${linkUrl}/finish`)).status).toBe(410);
  expect(await getStatus(stack, child)).toBe('awaiting_consent');
});

test('the child sees that the request was declined', async () => {
  const {child, linkUrl} = await requestConsent();
  await stack.callApi(null, 'DELETE', linkUrl);
  expect((await stack.callApi(child, 'GET', '/me/consent')).status).toBe('declined');
});

test('the address of the child is refused in any case', async () => {
  const child = await createChildAccount(stack, 10);
  const {body} = await stack.sendRequest(child, 'POST', '/guardian-invites', {email: ` ${child.email.toUpperCase()} `});
  expect(body.fieldErrors.email).toMatch(/your own address/);
});

test('the account of a minor cannot consent', async () => {
  const sibling = await createAccount(stack, {age: 17});
  const {child, linkUrl} = await requestConsent(sibling.email);
  expect((await answerLink(stack, linkUrl, child)).body.message).toMatch(/under 18/);
});

test('an address that onboards as a minor after answering does not become a guardian', async () => {
  const {child, email, linkUrl} = await requestConsent();
  await answerLink(stack, linkUrl, child);
  await createAccount(stack, {username: email.split('@')[0], age: 15});
  await submitCardPage(await startCardCheck(stack, linkUrl));
  await stack.sendRequest(null, 'POST', `${linkUrl}/finish`);
  expect(await getStatus(stack, child)).toBe('awaiting_consent');
});

test('a new guardian has to give an adult birth date', async () => {
  const {child, linkUrl} = await requestConsent();
  const {body} = await answerLink(stack, linkUrl, child, {adult: {name: 'Kit Vance', birthDate: '2011-01-01'}});
  expect(Object.keys(body.fieldErrors)).toEqual(['adult.birthDate']);
});

test('the seventh link in an hour is refused', async () => {
  const child = await createChildAccount(stack, 10);
  const responses = await Promise.all(range(7).map(() => stack.sendRequest(child, 'POST', '/guardian-invites', {email: generateEmail()})));
  expect(responses.filter(({status}) => status === 429)).toHaveLength(1);
});
