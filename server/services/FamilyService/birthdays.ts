import {ADULT_AGE, CONSENT_AGE, getFirstName} from '@repside/contract/people';
import {and, eq, isNotNull, isNull, ne, not} from 'drizzle-orm';
import {consents, guardianships, users} from '#server/db/schema/accounts';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {buildMinimumAgeCondition} from '#server/services/UserService/userVisibility';
import {listGuardians, lockChild} from './familyMembers';
import {deleteLinksOfUser} from './linkRecords';
import {sendFamilyNotice} from './sendFamilyNotice';
import {unlinkGuardian} from './unlinkGuardian';

/** Access follows the birth date by itself; this tells the family, once. */
async function announceConsentAge(transaction: ServerContext): Promise<void> {
  const {db, clock} = transaction;
  const teens = await db.update(consents).set({isOutgrown: true}).from(users)
    .where(and(
      eq(users.id, consents.childUserId),
      eq(consents.isOutgrown, false),
      ne(consents.status, 'revoked'),
      isNull(users.deletedAt),
      buildMinimumAgeCondition(CONSENT_AGE, clock.now()),
      not(buildMinimumAgeCondition(CONSENT_AGE, users.createdAt)),
    ))
    .returning({id: users.id, name: users.name});
  // The address of a parent who never answered is no longer needed.
  await db.delete(consents).where(and(eq(consents.isOutgrown, true), eq(consents.status, 'pending')));
  for (const {id, name} of teens) {
    const text = 'Parental consent is no longer needed, for posting videos either. Athletes with their own sign-in can now book and pay. Guardians stay linked and still get every notice.';
    await sendFamilyNotice(transaction, id, {type: 'consent_age_reached', title: `${getFirstName(name)} is ${CONSENT_AGE}`, text});
  }
}

/** An adult without a sign-in keeps their guardians, because nobody else could reach the account. */
async function endAdultGuardianships(transaction: ServerContext): Promise<void> {
  const adults = await transaction.db.selectDistinct({id: users.id, name: users.name}).from(guardianships)
    .innerJoin(users, eq(users.id, guardianships.childId))
    .where(and(isNotNull(users.authId), buildMinimumAgeCondition(ADULT_AGE, transaction.clock.now())));
  for (const {id, name} of adults) {
    await lockChild(transaction, id);
    const text = `Guardians no longer see ${getFirstName(name)}’s sessions, teams or notices.`;
    await sendFamilyNotice(transaction, id, {type: 'adult_age_reached', title: `${getFirstName(name)} is ${ADULT_AGE}`, text});
    for (const guardian of await listGuardians(transaction, id)) await unlinkGuardian(transaction, id, guardian.id);
    await deleteLinksOfUser(transaction, {id});
  }
}

export async function processBirthdays(context: ServerContext): Promise<void> {
  await runTransaction(context, announceConsentAge);
  await runTransaction(context, endAdultGuardianships);
}
