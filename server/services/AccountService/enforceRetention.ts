import {CONSENT_AGE} from '@repside/contract/people';
import {ACTIVITY_RETENTION_DAYS, CONSENT_WAIT_DAYS, ERASURE_DELAY_DAYS} from '@repside/contract/privacy';
import {DAY_MS} from '@repside/contract/time';
import {and, eq, gt, isNull, lte, not, notExists, sql} from 'drizzle-orm';
import {activities, consents, identities, users} from '#server/db/schema/accounts';
import {guardianLinks} from '#server/db/schema/families';
import {suspensionFingerprints} from '#server/db/schema/suspensions';
import {getRemovalDeadline} from '#server/rules/guardianship';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {lockChild} from '#server/services/FamilyService/familyMembers';
import {enqueueJob} from '#server/services/JobService/jobQueue';
import {sendMailJob} from '#server/services/MailService/mailDelivery';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {softDeleteUser} from './deleteAccount';
import {eraseAccountJob} from './eraseAccount';

const getCutoff = ({clock}: ServerContext, dayCount: number): Date => new Date(clock.now().getTime() - dayCount * DAY_MS);

const enqueueErasure = (context: ServerContext, userId: string): Promise<void> => enqueueJob(context, eraseAccountJob, {userId}, {key: `erase:${userId}`});

async function deleteExpiredRecords(context: ServerContext): Promise<void> {
  const {db, clock} = context;
  await db.delete(activities).where(lte(activities.createdAt, getCutoff(context, ACTIVITY_RETENTION_DAYS)));
  await db.delete(guardianLinks).where(lte(guardianLinks.expiresAt, clock.now()));
  await db.delete(suspensionFingerprints).where(lte(suspensionFingerprints.expiresAt, clock.now()));
  // An address that never finished onboarding may be a child's.
  const hasNoUser = notExists(db.select().from(users).where(eq(users.authId, identities.id)));
  await db.delete(identities).where(and(lte(identities.createdAt, getCutoff(context, CONSENT_WAIT_DAYS)), hasNoUser));
  // graphile-worker keeps a job that has used all its attempts, and a mail job holds an address and a message.
  await db.execute(sql`select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs
    where task_identifier = ${sendMailJob.name} and attempts >= max_attempts`);
}

/** A child who never had consent is erased at once. A revoked child has bookings to settle, so the usual delay applies. */
async function removeChildIfOverdue(transaction: ServerContext, childId: string): Promise<void> {
  const now = transaction.clock.now();
  const child = await lockChild(transaction, childId);
  const deadline = child && getRemovalDeadline(child, now);
  if (!deadline || deadline > now) return;
  await softDeleteUser(transaction, childId);
  if (child.consentStatus === 'revoked') return;
  // The notice that `softDeleteUser` just sent to the guardians names the child.
  await transaction.db.delete(activities).where(and(gt(activities.createdAt, getCutoff(transaction, 1)), eq(activities.refId, childId)));
  await enqueueErasure(transaction, childId);
}

async function removeOverdueChildren(context: ServerContext): Promise<void> {
  const {db, clock} = context;
  const now = clock.now();
  // The bound on `birthDate` is a year wider than needed; it only lets the query use an index.
  const earliestBirthDate = `${now.getUTCFullYear() - CONSENT_AGE - 1}-01-01`;
  const lockedChildren = await db.select({id: users.id}).from(users)
    .where(and(gt(users.birthDate, earliestBirthDate), isNull(users.deletedAt), not(buildVisibleUserCondition(now))))
    .union(db.select({id: consents.childUserId}).from(consents).where(eq(consents.status, 'revoked')));
  for (const {id} of lockedChildren) await runTransaction(context, (transaction) => removeChildIfOverdue(transaction, id));
}

/** Applies every retention period of contract/privacy.ts. */
export async function enforceRetention(context: ServerContext): Promise<void> {
  const erasureCutoff = getCutoff(context, ERASURE_DELAY_DAYS);
  await deleteExpiredRecords(context);
  const dueUsers = await context.db.select({id: users.id}).from(users).where(and(lte(users.deletedAt, erasureCutoff), isNull(users.erasedAt)));
  for (const {id} of dueUsers) await enqueueErasure(context, id);
  await removeOverdueChildren(context);
}
