import {abbreviateName, getFirstName} from '@repside/contract/people';
import {ERASURE_DELAY_DAYS} from '@repside/contract/privacy';
import {eq} from 'drizzle-orm';
import {identities, type UserRow, users} from '#server/db/schema/accounts';
import {isDependent} from '#server/rules/guardianship';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {revokeAllSessions} from '#server/services/AuthService/sessions';
import {calculateCancellationCost, type CancellationCost} from '#server/services/BookingService/cancellationCost';
import {type Child, listChildren, listGuardians, lockOwnChildren, requireDependent} from '#server/services/FamilyService/familyMembers';
import {deleteLinksOfUser} from '#server/services/FamilyService/linkRecords';
import {sendFamilyNotice} from '#server/services/FamilyService/sendFamilyNotice';
import {unlinkGuardian} from '#server/services/FamilyService/unlinkGuardian';
import {enqueueMail} from '#server/services/MailService/mailDelivery';
import {getUser} from '#server/services/UserService/getAccount';
import {lockUser} from '#server/services/UserService/lockUser';
import {accountDataHandlers} from './accountDataHandlers';
import {deactivateUsers} from './deactivateUsers';

export interface DeletionPreview {
  name: string;
  effects: string[];
  children: {id: string; name: string; isDeleted: boolean; effects: string[]}[];
  /** The total for the user and the children who are deleted too. */
  cost: CancellationCost;
}

const DELETED_USER_NAME = 'Former member';

const isDeletedWithGuardian = async (context: ServerContext, child: Child): Promise<boolean> =>
  isDependent(child, context.clock.now()) && (await listGuardians(context, child.id)).length === 1;

async function listDeletionEffects(context: ServerContext, userId: string): Promise<string[]> {
  return (await Promise.all(accountDataHandlers.map((handler) => handler.describeDeletion?.(context, userId) ?? []))).flat();
}

async function previewChildren(context: ServerContext, guardianId: string): Promise<DeletionPreview['children']> {
  return Promise.all((await listChildren(context, guardianId)).map(async (child) => {
    const isDeleted = await isDeletedWithGuardian(context, child);
    return {id: child.id, name: child.name, isDeleted, effects: isDeleted ? await listDeletionEffects(context, child.id) : []};
  }));
}

export async function previewDeletion(context: ServerContext, userId: string): Promise<DeletionPreview> {
  const children = await previewChildren(context, userId);
  const deletedIds = [userId, ...children.filter(({isDeleted}) => isDeleted).map(({id}) => id)];
  const [{name}, effects, cost] = await Promise.all([
    getUser(context, userId),
    listDeletionEffects(context, userId),
    calculateCancellationCost(context, deletedIds.map((id) => ({userId: id, cause: 'account_deleted'}))),
  ]);
  return {name, effects, children, cost};
}

/** Unlinks `guardian` from the children who keep their accounts, and returns the other children, locked. */
async function releaseChildren(transaction: ServerContext, guardian: UserRow): Promise<Child[]> {
  const childrenToDelete = [];
  for (const child of await lockOwnChildren(transaction, guardian.id)) {
    if (await isDeletedWithGuardian(transaction, child)) childrenToDelete.push(child);
    else await unlinkGuardian(transaction, child.id, guardian.id, `${guardian.name} left Repside and is no longer ${getFirstName(child.name)}’s guardian.`);
  }
  return childrenToDelete;
}

async function releaseGuardians(transaction: ServerContext, child: UserRow): Promise<void> {
  const guardians = await listGuardians(transaction, child.id);
  const text = `${abbreviateName(child.name)}’s account was deleted. Its data is erased within ${ERASURE_DELAY_DAYS} days.`;
  await sendFamilyNotice(transaction, child.id, {type: 'child_deleted', title: 'Account deleted', text, userIds: guardians.map(({id}) => id)});
  for (const guardian of guardians) await unlinkGuardian(transaction, child.id, guardian.id);
}

async function closeSignIn(transaction: ServerContext, identityId: string): Promise<void> {
  await revokeAllSessions(transaction, identityId);
  const paragraphs = [`Your account is closed and hidden. We erase your personal data within ${ERASURE_DELAY_DAYS} days, and then this address can sign up again.`];
  for (const {email} of await transaction.db.select().from(identities).where(eq(identities.id, identityId))) {
    await enqueueMail(transaction, {to: email, subject: 'Your Repside account was deleted', paragraphs});
  }
}

async function closeAccount(transaction: ServerContext, user: UserRow): Promise<void> {
  await releaseGuardians(transaction, user);
  await deleteLinksOfUser(transaction, user);
  if (user.authId) await closeSignIn(transaction, user.authId);
  // The name is replaced at once, so that no later notice quotes it and outlives the erasure.
  await transaction.db.update(users).set({deletedAt: transaction.clock.now(), name: DELETED_USER_NAME, formerName: user.name}).where(eq(users.id, user.id));
}

/** Also deletes each dependent whose only guardian is `userId`. */
export async function softDeleteUser(transaction: ServerContext, userId: string): Promise<void> {
  const user = await lockUser(transaction, userId);
  if (!user) return;
  const children = await releaseChildren(transaction, user);
  await deactivateUsers(transaction, [user, ...children].map(({id}) => id), 'account_deleted');
  for (const account of [...children, user]) await closeAccount(transaction, account);
}

export const deleteAccount = (context: ServerContext, userId: string): Promise<void> =>
  runTransaction(context, (transaction) => softDeleteUser(transaction, userId));

export const deleteChild = (context: ServerContext, guardianId: string, childId: string): Promise<void> => runTransaction(context, async (transaction) => {
  await lockUser(transaction, childId);
  await requireDependent(transaction, guardianId, childId);
  await softDeleteUser(transaction, childId);
});
