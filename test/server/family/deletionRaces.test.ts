import {randomUUID} from 'node:crypto';
import {addDays} from 'date-fns/addDays';
import {sortBy} from 'es-toolkit';
import {expect, test} from 'vitest';
import {createAccount, createManagedChild, linkGuardian} from '#dev/factories/createAccount';
import {createOpenFacility} from '#dev/factories/createFacility';
import {addTeamPlayer, createSampleTeam} from '#dev/factories/createTeam';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {runTransaction} from '#server/ServerContext';
import {lockBooking, lockCalendars} from '#server/services/BookingService/bookingLocks';
import {removeGuardian} from '#server/services/FamilyService/unlinkGuardian';
import {setUpStack} from '#test/server/support/setUpStack';
import {waitForLockWaiters} from '#test/server/support/waitForLockWaiters';
import {listChildIds} from './familyActions';

const stack = setUpStack();

const createParent = () => createAccount(stack, {role: 'parent'});
const sendDeletion = (user) => stack.sendRequest(user, 'DELETE', '/me');

async function createFamily() {
  const parent = await createParent();
  return {parent, children: [await createManagedChild(stack, parent, 'Sky Lund', 14), await createManagedChild(stack, parent, 'Ivy Lund', 9)]};
}

/** Starts each request in turn while `holdLock` makes it wait. Returns the status codes. */
async function sendBlockedRequests(holdLock, requests) {
  const pendingResponses = [];
  await runTransaction(stack.context, async (transaction) => {
    await holdLock(transaction);
    for (const sendRequest of requests) {
      pendingResponses.push(sendRequest());
      await waitForLockWaiters(stack, pendingResponses.length);
    }
  });
  return (await Promise.all(pendingResponses)).map(({status}) => status);
}

test('deleting a parent of two children does not deadlock with a facility edit', async () => {
  const [{parent, children}, facility, trainer] = [await createFamily(), await createOpenFacility(stack), await createTrainer(stack)];
  const descendingIds = [randomUUID(), randomUUID()].toSorted().toReversed();
  for (const [index, athlete] of children.entries()) {
    const columns = {id: descendingIds[index], facilityId: facility.id, spaceId: facility.spaces[0].id};
    await insertPaidBooking(stack, {trainer, athlete, payer: parent, startAt: addDays(stack.clock.now(), index + 2), columns});
  }
  const statuses = await sendBlockedRequests((transaction) => lockBooking(transaction, descendingIds[0]), [
    () => sendDeletion(parent),
    () => stack.sendRequest(facility.owner, 'PUT', `/facilities/${facility.id}`, {...facility, street: '9 New Rd'}),
  ]);
  expect(statuses).toEqual([204, 200]);
});

test('deleting a parent locks the calendars of the family in the order of a booking request', async () => {
  const {parent, children} = await createFamily();
  const [firstId, ...otherIds] = [parent, ...children].map(({id}) => id).toSorted();
  const {deletion} = await runTransaction(stack.context, async (transaction) => {
    await lockCalendars(transaction, [firstId]);
    const pendingDeletion = sendDeletion(parent);
    await waitForLockWaiters(stack, 1);
    await lockCalendars(transaction, otherIds);
    return {deletion: pendingDeletion};
  });
  expect((await deletion).status).toBe(204);
});

test('deleting two parents whose children share two teams does not deadlock', async () => {
  const families = [await createFamily(), await createFamily()];
  const teams = sortBy([await createSampleTeam(stack), await createSampleTeam(stack)], ['id']);
  for (const [index, team] of teams.entries()) {
    await addTeamPlayer(stack, team, families[0].children[index]);
    await addTeamPlayer(stack, team, families[1].children[1 - index]);
  }
  const statuses = await sendBlockedRequests(({db}) => db.execute('select from teams for no key update'), families.map(({parent}) => () => sendDeletion(parent)));
  expect(statuses).toEqual([204, 204]);
});

test('a guardian who is removed while deleting their account does not delete the child', async () => {
  const [first, second] = [await createParent(), await createParent()];
  const child = await createManagedChild(stack, first, 'Ivy Lund', 9);
  await stack.advanceClock(1);
  await linkGuardian(stack, second, child);
  await sendBlockedRequests((transaction) => removeGuardian(transaction, first.id, child.id, second.id), [() => sendDeletion(second)]);
  expect(await listChildIds(stack, first)).toEqual([child.id]);
});

test('a guardian who is removed while deleting the child is refused', async () => {
  const [first, second] = [await createParent(), await createParent()];
  const child = await createManagedChild(stack, first, 'Ivy Lund', 9);
  await stack.advanceClock(1);
  await linkGuardian(stack, second, child);
  const deleteChild = () => stack.sendRequest(second, 'DELETE', `/children/${child.id}`);
  expect(await sendBlockedRequests((transaction) => removeGuardian(transaction, first.id, child.id, second.id), [deleteChild])).toEqual([404]);
});
