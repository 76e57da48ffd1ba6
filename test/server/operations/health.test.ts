import {expect, test} from 'vitest';
import {dropDatabase} from '#dev/localDatabase';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack({isolateTests: true, environment: {LOG_LEVEL: 'silent'}});

const getStatusCodes = () => Promise.all(['/health', '/ready'].map(async (url) => (await stack.sendRequest(null, 'GET', url)).status));

test('a running server is healthy and ready', async () => {
  expect(await getStatusCodes()).toEqual([200, 200]);
});

test('without its database, the server is healthy but not ready', async () => {
  await dropDatabase(new URL(stack.context.settings.DATABASE_URL).pathname.slice(1));
  expect(await getStatusCodes()).toEqual([200, 503]);
});
