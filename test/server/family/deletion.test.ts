import {existsSync} from 'node:fs';
import {DAY_MS} from '@repside/contract/time';
import {addHours} from 'date-fns/addHours';
import {expect, test} from 'vitest';
import {createAccount, createManagedChild, linkGuardian} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {getUser} from '#server/services/UserService/getAccount';
import {setUpStack} from '#test/server/support/setUpStack';
import {findStoredTexts} from '#test/support/findStoredTexts';
import {readSignInCode} from '#test/support/readSignInCode';
import {getStatus, listChildIds, runRetention, uploadPhoto} from './familyActions';

const stack = setUpStack();

const createParent = (options) => createAccount(stack, {role: 'parent', ...options});
const deleteAccount = (user) => stack.callApi(user, 'DELETE', '/me');

async function createBookedFamily(hoursAhead) {
  const [parent, trainer] = [await createParent(), await createTrainer(stack)];
  const child = await createManagedChild(stack, parent, 'Ivy Lund', 9);
  const booking = await insertPaidBooking(stack, {trainer, athlete: child, payer: parent, startAt: addHours(stack.clock.now(), hoursAhead)});
  return {parent, child, trainer, booking};
}

async function getRefundedCents(booking) {
  await stack.runDueJobs();
  const {rows} = await stack.context.pool.query(`select sum(amount_cents)::integer from ledger_entries where booking_id = $1 and kind = 'refund'`, [booking.id]);
  return rows[0].sum;
}

async function verifyNewCode(email) {
  await stack.callApi(null, 'POST', '/auth/code', {email});
  return stack.sendRequest(null, 'POST', '/auth/verify', {email, code: readSignInCode(stack, email)});
}

test.each([['parent', 48, 6000], ['parent', 10, 3000], ['trainer', 10, 6000]])(
  'deleting the %s %i h before a session of 6000 cents refunds %i cents',
  async (role, hoursAhead, expectedCents) => {
    const family = await createBookedFamily(hoursAhead);
    await deleteAccount(family[role]);
    expect(await getRefundedCents(family.booking)).toBe(expectedCents);
  },
);

test('revoking consent refunds the future session of the child', async () => {
  const {parent, child, booking} = await createBookedFamily(48);
  await stack.callApi(parent, 'DELETE', `/children/${child.id}/consent`);
  expect(await getRefundedCents(booking)).toBe(6000);
});

test('removing a guardian refunds the future session that they booked for the child', async () => {
  const {parent, child, booking} = await createBookedFamily(48);
  await linkGuardian(stack, await createParent(), child);
  await stack.callApi(parent, 'DELETE', `/children/${child.id}/guardians/${parent.id}`);
  expect(await getRefundedCents(booking)).toBe(6000);
});

test('revoking consent hides the name of the child from the trainer', async () => {
  const {parent, child, trainer, booking} = await createBookedFamily(48);
  await stack.callApi(parent, 'DELETE', `/children/${child.id}/consent`);
  expect(JSON.stringify(await stack.callApi(trainer, 'GET', `/bookings/${booking.id}`))).not.toContain('Ivy');
});

test('the preview names the exact refund and changes nothing', async () => {
  const {parent, booking} = await createBookedFamily(10);
  expect((await stack.callApi(parent, 'GET', '/me/deletion')).effects).toEqual([expect.stringContaining('$30.00 of the $60.00')]);
  expect(await getRefundedCents(booking)).toBeNull();
});

test.each([[48, 6000], [10, 3000]])('%i h before a session, the revocation preview and the revocation both refund %i cents', async (hoursAhead, expectedCents) => {
  const {parent, child, booking} = await createBookedFamily(hoursAhead);
  const {refundCents} = await stack.callApi(parent, 'GET', `/children/${child.id}/consent/revocation`);
  await stack.callApi(parent, 'DELETE', `/children/${child.id}/consent`);
  expect([refundCents, await getRefundedCents(booking)]).toEqual([expectedCents, expectedCents]);
});

test('the preview of a guardian removal counts only the sessions that this guardian booked', async () => {
  const [{parent, child}, otherGuardian] = [await createBookedFamily(10), await createParent()];
  await linkGuardian(stack, otherGuardian, child);
  const previews = await Promise.all([parent, otherGuardian].map(({id}) => stack.callApi(parent, 'GET', `/children/${child.id}/guardians/${id}/removal`)));
  expect(previews).toMatchObject([{bookedSessionCount: 1, paidCents: 6000, refundCents: 3000}, {bookedSessionCount: 0, paidCents: 0}]);
});

test('the total cost counts a session of the parent and of their deleted child once', async () => {
  const {parent} = await createBookedFamily(10);
  expect((await stack.callApi(parent, 'GET', '/me/deletion')).cost).toMatchObject({bookedSessionCount: 1, paidCents: 6000, refundCents: 3000});
});

test('the preview tells which children are deleted too', async () => {
  const parent = await createParent();
  await linkGuardian(stack, parent, await createAccount(stack, {name: 'Teen With Sign-in', age: 16}));
  await createManagedChild(stack, parent, 'Managed Teen', 14);
  await linkGuardian(stack, parent, await createAccount(stack, {name: 'Child With Sign-in', age: 10}));
  await linkGuardian(stack, await createParent(), await createManagedChild(stack, parent, 'Shared Child', 9));
  const {children} = await stack.callApi(parent, 'GET', '/me/deletion');
  expect(children.filter(({isDeleted}) => isDeleted).map(({name}) => name)).toEqual(['Managed Teen', 'Child With Sign-in']);
});

test.each([[10, 401], [15, 200]])('after the only guardian leaves, a signed-in %i-year-old gets %i', async (age, expectedStatus) => {
  const [parent, child] = [await createParent(), await createAccount(stack, {age})];
  await linkGuardian(stack, parent, child);
  await deleteAccount(parent);
  expect((await stack.sendRequest(child, 'GET', '/family')).status).toBe(expectedStatus);
});

test('a child stays with the second guardian, and the address of the first is erased', async () => {
  const [first, second, child] = [await createParent(), await createParent(), await createAccount(stack, {age: 10})];
  for (const guardian of [first, second]) await linkGuardian(stack, guardian, child);
  await deleteAccount(first);
  await stack.advanceClock(30 * DAY_MS);
  await runRetention(stack);
  expect([await getStatus(stack, child), await listChildIds(stack, second)]).toEqual(['active', [child.id]]);
  expect(await findStoredTexts(stack, [first.email])).toEqual([]);
});

test('when both guardians delete their accounts at once, the child is deleted', async () => {
  const [first, second] = [await createParent(), await createParent()];
  const child = await createManagedChild(stack, first, 'Ivy Lund', 9);
  await linkGuardian(stack, second, child);
  await Promise.all([first, second].map(deleteAccount));
  expect((await getUser(stack.context, child.id)).deletedAt).not.toBeNull();
});

test('the address is refused until it is erased, and then starts a new account', async () => {
  const user = await createAccount(stack);
  await deleteAccount(user);
  expect((await verifyNewCode(user.email)).body.message).toBe('This account was deleted. You can sign up again with this address from Apr 1, 2027.');
  await stack.advanceClock(30 * DAY_MS);
  await runRetention(stack);
  expect(await getStatus(stack, (await verifyNewCode(user.email)).body)).toBe('onboarding');
});

test.each([[29, true], [30, false]])('%i days after deletion, the photo file exists: %s', async (dayCount, expected) => {
  const user = await createAccount(stack);
  const imageId = await uploadPhoto(stack, user);
  await deleteAccount(user);
  await stack.advanceClock(dayCount * DAY_MS);
  await runRetention(stack);
  expect(existsSync(stack.context.media.resolvePath(`images/${imageId}.jpg`))).toBe(expected);
});

test('the ledger survives erasure', async () => {
  const {parent, booking} = await createBookedFamily(48);
  await deleteAccount(parent);
  await stack.advanceClock(30 * DAY_MS);
  await runRetention(stack);
  expect((await getUser(stack.context, parent.id)).erasedAt).not.toBeNull();
  expect(await getRefundedCents(booking)).toBe(6000);
});
