import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {createAccount, createManagedChild} from '#dev/factories/createAccount';
import {users} from '#server/db/schema/accounts';
import {runTransaction} from '#server/ServerContext';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {openSocket} from '#test/server/support/openSocket';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack();
const push = {title: 'Game moved', text: 'Now at <b>10</b>', path: '/teams'};
const buildNotice = (user) => ({userIds: [user.id], category: 'teams', type: 'event_moved', refId: user.id, ...push});
const listActivities = async (user) => (await stack.callApi(user, 'GET', '/activities')).items;

test('a notice reaches an open socket as a push', async () => {
  const user = await createAccount(stack);
  const events = await openSocket(stack, user);
  await sendNotice(stack.context, buildNotice(user));
  await expect.poll(() => events, {timeout: 20_000}).toEqual([{type: 'changed', push}]);
});

test('a notice is mailed with its text escaped', async () => {
  const user = await createAccount(stack);
  await sendNotice(stack.context, buildNotice(user));
  await stack.runDueJobs();
  expect(stack.mail.listMessagesTo(user.email)[0].html).toContain('Now at &lt;b&gt;10&lt;/b&gt;');
});

test('a guardian is copied on a notice to their child', async () => {
  const parent = await createAccount(stack, {role: 'parent'});
  await sendNotice(stack.context, buildNotice(await createManagedChild(stack, parent, 'Kit Lindqvist', 9)));
  expect(await listActivities(parent)).toMatchObject([push]);
});

test('a child without consent is not mailed', async () => {
  await sendNotice(stack.context, buildNotice(await createAccount(stack, {age: 10})));
  await stack.runDueJobs();
  expect(stack.mail.messages).toEqual([]);
});

test('a muted category is not mailed', async () => {
  const user = await createAccount(stack);
  await stack.context.db.update(users).set({mutedEmailCategories: ['teams']}).where(eq(users.id, user.id));
  await sendNotice(stack.context, buildNotice(user));
  await stack.runDueJobs();
  expect(stack.mail.messages).toEqual([]);
});

test('a notice rolls back with its transaction', async () => {
  const user = await createAccount(stack);
  await expect(runTransaction(stack.context, async (transaction) => {
    await sendNotice(transaction, buildNotice(user));
    throw new Error('rollback');
  })).rejects.toThrow('rollback');
  await stack.runDueJobs();
  expect([await listActivities(user), stack.mail.messages]).toEqual([[], []]);
});

test('activity pages neither repeat nor drop a row', async () => {
  const user = await createAccount(stack);
  for (let index = 0; index < 25; index++) await sendNotice(stack.context, buildNotice(user));
  const first = await stack.callApi(user, 'GET', '/activities');
  const second = await stack.callApi(user, 'GET', `/activities?cursor=${first.nextCursor}`);
  expect([new Set([...first.items, ...second.items].map(({id}) => id)).size, second.items.length, second.nextCursor]).toEqual([25, 5, null]);
});
