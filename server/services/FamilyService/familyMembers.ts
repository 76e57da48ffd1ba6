import {eq, getTableColumns, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {consents, guardianships, identities, type UserRow, users} from '#server/db/schema/accounts';
import {RequestError, requireRecord} from '#server/RequestError';
import {type ConsentSubject} from '#server/rules/accountStatus';
import {isDependent} from '#server/rules/guardianship';
import {type ServerContext} from '#server/ServerContext';
import {lockUser} from '#server/services/UserService/lockUser';

export interface Child extends UserRow, ConsentSubject {
  allowsPosting: boolean | null;
  verifiedAt: Date | null;
  revokedAt: Date | null;
  revokedById: string | null;
}

export type Guardian = Pick<UserRow, 'id' | 'name' | 'avatarImageId'> & {email: string; linkedAt: Date; isCardChecked: boolean};

const {status: consentStatus, allowsPosting, verifiedAt, revokedAt, revokedById} = consents;
const CHILD_COLUMNS = {...getTableColumns(users), consentStatus, allowsPosting, verifiedAt, revokedAt, revokedById};

const getChildrenStatement = cacheStatement((db) => db.select(CHILD_COLUMNS).from(guardianships)
  .innerJoin(users, eq(users.id, guardianships.childId))
  .leftJoin(consents, eq(consents.childUserId, users.id))
  .where(eq(guardianships.guardianId, sql.placeholder('guardianId')))
  .orderBy(users.birthDate, users.id)
  .prepare('list_family_children'));

const {createdAt: linkedAt, isCardChecked} = guardianships;
const getGuardiansStatement = cacheStatement((db) => db
  .select({id: users.id, name: users.name, avatarImageId: users.avatarImageId, email: identities.email, linkedAt, isCardChecked})
  .from(guardianships)
  .innerJoin(users, eq(users.id, guardianships.guardianId))
  .innerJoin(identities, eq(identities.id, users.authId))
  .where(eq(guardianships.childId, sql.placeholder('childId')))
  .orderBy(guardianships.createdAt)
  .prepare('list_family_guardians'));

/** Oldest first. Includes locked children, whom only their guardians can see. */
export const listChildren = ({db}: ServerContext, guardianId: string): Promise<Child[]> => getChildrenStatement(db).execute({guardianId});

/** In the order in which they were linked. */
export const listGuardians = ({db}: ServerContext, childId: string): Promise<Guardian[]> => getGuardiansStatement(db).execute({childId});

export const hasPassedCardCheck = async (context: ServerContext, guardianId: string, childId: string): Promise<boolean> =>
  (await listGuardians(context, childId)).some((guardian) => guardian.id === guardianId && guardian.isCardChecked);

export async function requireChild(context: ServerContext, guardianId: string, childId: string): Promise<Child> {
  return requireRecord((await listChildren(context, guardianId)).find(({id}) => id === childId), 'child');
}

export async function requireDependent(context: ServerContext, guardianId: string, childId: string): Promise<Child> {
  const child = await requireChild(context, guardianId, childId);
  if (!isDependent(child, context.clock.now())) throw new RequestError('forbidden', 'Teenagers with their own sign-in do this themselves, in Settings');
  return child;
}

/** Reads the child after taking the lock, so that the consent columns are current too. Undefined for a deleted child. */
export async function lockChild(transaction: ServerContext, childId: string): Promise<Child | undefined> {
  if (!await lockUser(transaction, childId)) return undefined;
  const [child] = await transaction.db.select(CHILD_COLUMNS).from(users).leftJoin(consents, eq(consents.childUserId, users.id)).where(eq(users.id, childId));
  return child;
}

export async function lockOwnChild(transaction: ServerContext, guardianId: string, childId: string): Promise<Child> {
  await lockUser(transaction, childId);
  return requireChild(transaction, guardianId, childId);
}

/** Reads the children after taking their locks, so that a guardianship that ended meanwhile is left out. The caller holds the guardian's lock. */
export async function lockOwnChildren(transaction: ServerContext, guardianId: string): Promise<Child[]> {
  const childIds = (await listChildren(transaction, guardianId)).map(({id}) => id);
  for (const childId of childIds.toSorted()) await lockUser(transaction, childId);
  return listChildren(transaction, guardianId);
}
