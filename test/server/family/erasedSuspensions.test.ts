import {DAY_MS} from '@repside/contract/time';
import {intersection} from 'es-toolkit';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {suspensionFingerprints} from '#server/db/schema/suspensions';
import {listNameKeys} from '#server/rules/nameKeys';
import {matchesErasedSuspension} from '#server/services/AccountService/suspensionFingerprints';
import {reinstateTrainer, suspendTrainer} from '#server/services/DeskService/suspensions';
import {setUpStack} from '#test/server/support/setUpStack';
import {findStoredTexts} from '#test/support/findStoredTexts';
import {runRetention} from './familyActions';

describe('name keys', () => {
  const haveSharedKey = (first, second) => intersection(listNameKeys(first), listNameKeys(second)).length > 0;

  test.each([
    ['José Álvarez', 'JOSE ALVAREZ', true],
    ['Mary Kate De La Cruz', 'Marykate Delacruz', true],
    ['Coach Dale R. Whitlock Jr.', 'Dale Whitlock', true],
    ['Whitlock Dale', 'Dale Whitlock', true],
    ['Dana Whitlock', 'Dale Whitlock', false],
  ])('%s and %s share a key: %s', (first, second, expected) => {
    expect(haveSharedKey(first, second)).toBe(expected);
  });

  test('middle names never prevent a match', () => {
    const word = fc.stringMatching(/^[A-Z][a-z]{5,9}$/);
    fc.assert(fc.property(word, fc.array(word, {maxLength: 4}), word, (givenName, middleNames, familyName) => {
      expect(haveSharedKey([givenName, ...middleNames, familyName].join(' '), `${givenName} ${familyName}`)).toBe(true);
    }));
  });
});

describe('erasing a trainer', () => {
  const stack = setUpStack({isolateTests: true});
  const PERSON = {role: 'trainer', name: 'Dale Whitlock', birthDate: '1988-06-17'};

  async function createSuspendedTrainer() {
    const [admin, trainer] = [await createAccount(stack, {role: 'admin'}), await createAccount(stack, PERSON)];
    await suspendTrainer(stack.context, admin.id, trainer.id, 'Safety complaint');
    return {admin, trainer};
  }

  async function eraseUser(user) {
    await stack.callApi(user, 'DELETE', '/me');
    await stack.advanceClock(30 * DAY_MS);
    await runRetention(stack);
  }

  async function eraseSuspendedTrainer() {
    const {trainer} = await createSuspendedTrainer();
    await eraseUser(trainer);
    return trainer;
  }

  const isNewAccountMatched = async (options) => matchesErasedSuspension(stack.context, await createAccount(stack, {...PERSON, ...options}));

  test('the same name and birth date match under a new address', async () => {
    await eraseSuspendedTrainer();
    expect(await isNewAccountMatched({name: 'Dale R. Whitlock'})).toBe(true);
  });

  test('the same address matches under a new name', async () => {
    const {username} = await eraseSuspendedTrainer();
    expect(await isNewAccountMatched({username, name: 'Chris Ames'})).toBe(true);
  });

  test('the same name with another birth date does not match', async () => {
    await eraseSuspendedTrainer();
    expect(await isNewAccountMatched({birthDate: '1990-01-01'})).toBe(false);
  });

  test('no personal data remains in plain text', async () => {
    const {email} = await eraseSuspendedTrainer();
    expect(await findStoredTexts(stack, ['Whitlock', 'whitlock', email, PERSON.birthDate, 'Safety complaint'])).toEqual([]);
  });

  test('a reinstated trainer leaves no fingerprint', async () => {
    const {admin, trainer} = await createSuspendedTrainer();
    await reinstateTrainer(stack.context, admin.id, trainer.id);
    await eraseUser(trainer);
    expect(await stack.context.db.$count(suspensionFingerprints)).toBe(0);
  });

  test.each([[7 * 365, 2], [7 * 366, 0]])('%i days after erasure, %i fingerprints remain', async (dayCount, expectedCount) => {
    await eraseSuspendedTrainer();
    await stack.advanceClock(dayCount * DAY_MS);
    await runRetention(stack);
    expect(await stack.context.db.$count(suspensionFingerprints)).toBe(expectedCount);
  });
});
