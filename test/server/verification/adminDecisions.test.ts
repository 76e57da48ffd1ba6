import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {insertDocument} from '#dev/factories/insertDocument';
import {setUpStack} from '#test/server/support/setUpStack';
import {createApplicant, createDocumentedTrainer, getLatestDocument, isListed, submitDocument} from './support/documentActions';

const stack = setUpStack();
const FAILING_CERTIFICATE = {kind: 'background', result: 'Consider', flags: ['result_not_passing']};
let admin;

const callDesk = (path, body) => stack.callApi(admin, 'POST', `/desk${path}`, body);
const sendProfile = ({name, username, birthDate, zip, token}, changes) =>
  stack.sendRequest({token}, 'PUT', '/me/profile', {name, username, birthDate, zip, avatarImageId: null, ...changes});

async function createSuspendedTrainer(name) {
  const trainer = await createDocumentedTrainer(stack, {}, {name});
  await callDesk(`/trainers/${trainer.id}/suspend`, {reason: 'Safety concern'});
  return trainer;
}

/** Returns the status of a passing certificate that a new account sends in a file of its own. */
async function submitFromNewAccount(accountOptions) {
  return (await submitDocument(stack, await createApplicant(stack, accountOptions), {kind: 'background', expiry: '2027-12-01'})).status;
}

beforeEach(async () => {
  admin = await createAccount(stack, {role: 'admin'});
});

describe('a second account', () => {
  test('needs review when the first is suspended', async () => {
    await createSuspendedTrainer('Victor Ashby');
    expect(await submitFromNewAccount({name: 'Victor James Ashby'})).toBe('needs_review');
  });

  test('needs review when the first was suspended and then deleted', async () => {
    await stack.callApi(await createSuspendedTrainer('Edgar Norwood'), 'DELETE', '/me');
    expect(await submitFromNewAccount({name: 'Edgar Norwood'})).toBe('needs_review');
  });

  test('needs review when the first sent a failing certificate', async () => {
    await createDocumentedTrainer(stack, FAILING_CERTIFICATE, {name: 'Oscar Penhurst'});
    expect(await submitFromNewAccount({name: 'Oscar Penhurst'})).toBe('needs_review');
  });
});

test('a suspended trainer’s namesake with another birth date is approved', async () => {
  await createSuspendedTrainer('Marcus Dunmore');
  expect(await submitFromNewAccount({name: 'Marcus Dunmore', age: 45})).toBe('approved');
});

test('a suspended trainer cannot change their name', async () => {
  expect((await sendProfile(await createSuspendedTrainer('Hugo Bancroft'), {name: 'Someone Else'})).status).toBe(403);
});

test('rejecting a renewal with a failing result ends the earlier approval', async () => {
  const trainer = await createDocumentedTrainer(stack);
  await callDesk(`/documents/${await insertDocument(stack, trainer, FAILING_CERTIFICATE)}/reject`, {reason: 'The result is not a pass'});
  expect(await isListed(stack, trainer)).toBe(false);
});

describe('a name change', () => {
  test('keeps the expiry that an admin corrected', async () => {
    const trainer = await createDocumentedTrainer(stack, {}, {name: 'Greta Sandoval'});
    await callDesk(`/documents/${trainer.certificateId}/approve`, {expiry: '2027-04-01', trainerName: trainer.name, trainerBirthDate: trainer.birthDate});
    await sendProfile(trainer, {name: 'Greta M. Sandoval'});
    await stack.runDueJobs();
    expect(await getLatestDocument(stack, trainer, 'background')).toMatchObject({status: 'approved', expiry: '2027-04-01'});
  });

  test('does not let a new upload remove a failing certificate from the desk', async () => {
    const trainer = await createDocumentedTrainer(stack, FAILING_CERTIFICATE, {name: 'Nora Whitcombe'});
    await sendProfile(trainer, {name: 'Nora J. Whitcombe'});
    await submitDocument(stack, trainer, {kind: 'background'});
    expect((await stack.callApi(admin, 'GET', `/desk/documents/${trainer.certificateId}`)).isReplaced).toBe(false);
  });
});
