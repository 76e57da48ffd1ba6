import {DAY_MS} from '@repside/contract/time';
import {expect, test} from 'vitest';
import {createAccount, linkGuardian} from '#dev/factories/createAccount';
import {setUpScenario} from './setUpScenario';

const scenario = setUpScenario();
const {stack} = scenario;

const listLastDigits = async () => (await stack.callApi(scenario.athlete, 'GET', '/cards')).map(({last4}) => last4);

async function fillCardCache() {
  await stack.advanceClock(2 * DAY_MS);
  await listLastDigits();
}

test('a card saved on the processor’s page is listed first', async () => {
  await fillCardCache();
  const {url} = await stack.callApi(scenario.athlete, 'POST', '/cards/setup');
  await listLastDigits();
  await fetch(url, {method: 'POST', body: new URLSearchParams({number: '5555 5555 5555 4444', expiry: '12 / 99', cvc: '123'}), redirect: 'manual'});
  expect(await listLastDigits()).toEqual(['4444', '4242']);
});

test('cards that have not changed lately are listed while the processor is down', async () => {
  await fillCardCache();
  stack.processor.fault = {mode: 'down'};
  expect(await listLastDigits()).toEqual(['4242']);
});

test('a removed card is no longer listed', async () => {
  await fillCardCache();
  await stack.callApi(scenario.athlete, 'DELETE', `/cards/${scenario.cardId}`);
  expect(await listLastDigits()).toEqual([]);
});

test('a hold is still captured after its card is removed', async () => {
  const booking = await scenario.requestBooking();
  await stack.callApi(scenario.athlete, 'DELETE', `/cards/${scenario.cardId}`);
  expect((await scenario.performAction(scenario.trainer, booking, 'confirm')).paidCents).toBe(9000);
});

test('nobody can remove another person’s card', async () => {
  const {athlete: stranger} = await scenario.createPayingAthlete();
  expect((await stack.sendRequest(stranger, 'DELETE', `/cards/${scenario.cardId}`)).status).toBe(404);
  expect(await listLastDigits()).toEqual(['4242']);
});

test('a child under 13 cannot add a card', async () => {
  const child = await createAccount(stack, {age: 11});
  await linkGuardian(stack, await createAccount(stack, {role: 'parent'}), child);
  expect((await stack.sendRequest(child, 'POST', '/cards/setup')).body.code).toBe('forbidden');
});
