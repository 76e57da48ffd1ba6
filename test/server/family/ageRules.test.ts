import {addLocalDays, DAY_MS} from '@repside/contract/time';
import {and, eq} from 'drizzle-orm';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {consents, users} from '#server/db/schema/accounts';
import {getAccountStatus, getAge, isLocked, isMinor} from '#server/rules/accountStatus';
import {canChangeBirthDate} from '#server/rules/guardianship';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack();

const birthDateArbitrary = fc.oneof(fc.constantFrom('2012-02-29', '2016-02-29', '2015-02-28', '2015-03-01'), fc.nat(7000).map((days) => addLocalDays('2002-01-01', days)));

/** A person, and an instant within two days of one of their birthdays around the age limits. */
const caseArbitrary = fc.record({
  birthDate: birthDateArbitrary,
  timeZone: fc.constantFrom('America/New_York', 'America/Chicago', 'America/Los_Angeles', 'Pacific/Honolulu', 'Pacific/Guam'),
  consentStatus: fc.constantFrom(null, 'pending', 'verified', 'revoked'),
  age: fc.constantFrom(12, 13, 14, 18),
  offsetMs: fc.integer({min: -2 * DAY_MS, max: 2 * DAY_MS}),
}).map(({age, offsetMs, ...person}) => {
  const [year, month, day] = person.birthDate.split('-').map(Number);
  return {person, now: new Date(Date.UTC(year + age, month - 1, day) + offsetMs)};
});

test('nobody under 13 is active without verified consent', () => {
  fc.assert(fc.property(caseArbitrary, ({person, now}) => {
    fc.pre(getAge(person, now) < 13 && person.consentStatus !== 'verified');
    expect(getAccountStatus({...person, role: 'athlete', state: 'TX'}, ['TX'], now)).toBe('awaiting_consent');
  }));
});

test('an unlocked account never becomes locked as time passes', () => {
  fc.assert(fc.property(caseArbitrary, fc.nat(4 * DAY_MS), ({person, now}, elapsedMs) => {
    fc.pre(!isLocked(person, now));
    expect(isLocked(person, new Date(now.getTime() + elapsedMs))).toBe(false);
  }));
});

test('an allowed birth date change neither unlocks an account nor makes a minor an adult', () => {
  fc.assert(fc.property(caseArbitrary, birthDateArbitrary, fc.constantFrom('self', 'guardian'), ({person, now}, birthDate, editor) => {
    fc.pre(canChangeBirthDate(person, birthDate, editor, now));
    const changedPerson = {...person, birthDate};
    expect([isLocked(changedPerson, now), isMinor(changedPerson, now)]).toEqual([isLocked(person, now), isMinor(person, now)]);
  }));
});

test('the SQL visibility condition agrees with isLocked', async () => {
  const {db} = stack.context;
  const {id} = await createAccount(stack);
  await fc.assert(fc.asyncProperty(caseArbitrary, async ({person, now}) => {
    await db.update(users).set({birthDate: person.birthDate, timeZone: person.timeZone}).where(eq(users.id, id));
    await db.delete(consents);
    if (person.consentStatus) await db.insert(consents).values({childUserId: id, parentEmail: 'parent@example.com', status: person.consentStatus});
    const visibleCount = await db.$count(users, and(eq(users.id, id), buildVisibleUserCondition(now)));
    expect(visibleCount === 0).toBe(isLocked(person, now));
  }), {numRuns: 300});
});
