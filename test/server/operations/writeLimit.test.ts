import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack({environment: {MAX_WRITES_PER_MINUTE: '3'}});

const sendWrites = (user, count) => Promise.all(range(count).map(async () => (await stack.sendRequest(user, 'POST', '/activities/read', {newestId: 1})).status));

test('writes past the limit are refused', async () => {
  expect((await sendWrites(await createAccount(stack), 4)).sort()).toEqual([204, 204, 204, 429]);
});

test('one account at its limit does not affect another', async () => {
  await sendWrites(await createAccount(stack), 4);
  expect(await sendWrites(await createAccount(stack), 1)).toEqual([204]);
});
