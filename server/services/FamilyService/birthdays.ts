import {ADULT_AGE, CONSENT_AGE, getFirstName} from '@repside/contract/people';
import {and, eq, isNotNull, isNull, ne, not} from 'drizzle-orm';
import {consents, guardianships, users} from '#server/db/schema/accounts';
import {guardianLinks} from '#server/db/schema/families';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {lockUser} from '#server/services/UserService/lockUser';
import {buildMinimumAgeCondition} from '#server/services/UserService/userVisibility';
import {listGuardians} from './familyMembers';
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

/** An adult without a sign-in keeps their guardians, because nobody else could reach the account. Each guardian is asked, once, to hand it over. */
async function announceAdultAge(transaction: ServerContext): Promise<void> {
  const rows = await transaction.db.update(guardianships).set({isOutgrown: true}).from(users)
    .where(and(
      eq(users.id, guardianships.childId),
      eq(guardianships.isOutgrown, false),
      isNull(users.authId),
      buildMinimumAgeCondition(ADULT_AGE, transaction.clock.now()),
    ))
    .returning({childId: users.id, name: users.name, guardianId: guardianships.guardianId});
  for (const {childId, name, guardianId} of rows) {
    const title = `${getFirstName(name)} is ${ADULT_AGE}`;
    const text = `It’s time to hand the profile over. In Family, give ${getFirstName(name)} a sign-in, or delete the profile if they don’t want it.`;
    await sendFamilyNotice(transaction, childId, {type: 'adult_age_reached', title, text, userIds: [guardianId]});
  }
}

/** Unlinks all guardians of an adult who has a sign-in. */
export async function endGuardianships(transaction: ServerContext, adultId: string): Promise<void> {
  const adult = await lockUser(transaction, adultId);
  const guardians = await listGuardians(transaction, adultId);
  if (!adult || guardians.length === 0) return;
  const name = getFirstName(adult.name);
  const text = `Guardians no longer see ${name}’s teams, notices or sessions, apart from sessions that they paid for.`;
  await sendFamilyNotice(transaction, adultId, {type: 'guardianships_ended', title: `${name} is an adult now`, text});
  for (const guardian of guardians) await unlinkGuardian(transaction, adultId, guardian.id);
  await transaction.db.delete(guardianLinks).where(eq(guardianLinks.childId, adultId));
}

async function endAdultGuardianships(context: ServerContext): Promise<void> {
  const adults = await context.db.selectDistinct({id: users.id}).from(guardianships)
    .innerJoin(users, eq(users.id, guardianships.childId))
    .where(and(isNotNull(users.authId), buildMinimumAgeCondition(ADULT_AGE, context.clock.now())));
  // One transaction for all of them could deadlock with the deletion of a parent of twins.
  for (const {id} of adults) await runTransaction(context, (transaction) => endGuardianships(transaction, id));
}

export async function processBirthdays(context: ServerContext): Promise<void> {
  await runTransaction(context, announceConsentAge);
  await runTransaction(context, announceAdultAge);
  await endAdultGuardianships(context);
}
