import {type AccountStatus} from '@repside/contract/roles';
import {addDays} from 'date-fns/addDays';
import {and, eq, gt, isNull, lt, sql} from 'drizzle-orm';
import {cacheStatement, getOnlyRow} from '#server/db/queries';
import {consents, identities, sessions, type UserRow, users} from '#server/db/schema/accounts';
import {getAccountStatus} from '#server/rules/accountStatus';
import {type ServerContext} from '#server/ServerContext';
import {publishEvents} from '#server/services/RealtimeService/publishEvents';
import {generateToken, hashToken} from '#server/services/SecretService/secrets';

/** The signed-in user. */
export type Viewer = Pick<UserRow, 'id' | 'role' | 'name' | 'birthDate' | 'zip' | 'state' | 'lat' | 'lng' | 'timeZone'> & {email: string};

export interface Session {
  tokenHash: string;
  identityId: string;
  email: string;
  status: AccountStatus;
  /** Null until onboarding is complete. */
  viewer: Viewer | null;
}

const SESSION_TTL_DAYS = 180;

const getSessionStatement = cacheStatement((db) => {
  const {id, role, name, birthDate, zip, state, lat, lng, timeZone} = users;
  const user = {id, role, name, birthDate, zip, state, lat, lng, timeZone};
  return db.select({identityId: identities.id, email: identities.email, consentStatus: consents.status, user})
    .from(sessions)
    .innerJoin(identities, eq(identities.id, sessions.identityId))
    .leftJoin(users, eq(users.authId, identities.id))
    .leftJoin(consents, eq(consents.childUserId, users.id))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql.placeholder('now')), isNull(users.deletedAt)))
    .prepare('find_session');
});

export async function findSession({db, clock, settings}: ServerContext, token: string): Promise<Session | undefined> {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const [row] = await getSessionStatement(db).execute({tokenHash, now});
  if (!row) return undefined;
  const {identityId, email, consentStatus, user} = row;
  if (!user) return {tokenHash, identityId, email, status: 'onboarding', viewer: null};
  const status = getAccountStatus({...user, consentStatus}, settings.LAUNCH_STATES, now);
  return {tokenHash, identityId, email, status, viewer: {...user, email}};
}

/** Returns the id of the identity for `email`, creating it if needed. */
export async function upsertIdentity({db, clock}: ServerContext, email: string): Promise<string> {
  const rows = await db.insert(identities).values({email, createdAt: clock.now()})
    .onConflictDoUpdate({target: identities.email, set: {email}})
    .returning();
  return getOnlyRow(rows).id;
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession({db, clock}: ServerContext, identityId: string): Promise<string> {
  const token = generateToken();
  await db.insert(sessions).values({tokenHash: hashToken(token), identityId, expiresAt: addDays(clock.now(), SESSION_TTL_DAYS)});
  return token;
}

export async function revokeSession({db}: ServerContext, session: Session): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
}

/** Open apps refetch, and so sign out. */
export async function revokeAllSessions(context: ServerContext, identityId: string): Promise<void> {
  await context.db.delete(sessions).where(eq(sessions.identityId, identityId));
  await publishEvents(context, [{identityId, event: {type: 'changed'}}]);
}

export async function deleteExpiredSessions({db, clock}: ServerContext): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
}
