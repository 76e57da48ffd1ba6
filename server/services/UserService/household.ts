import {and, eq, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {guardianships, type UserRow, users} from '#server/db/schema/accounts';
import {requireRecord} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildVisibleUserCondition} from './userVisibility';

export type HouseholdAthlete = Pick<UserRow, 'id' | 'name' | 'birthDate' | 'timeZone'>;

const getChildrenStatement = cacheStatement((db) => db.select({id: users.id, name: users.name, birthDate: users.birthDate, timeZone: users.timeZone})
  .from(guardianships)
  .innerJoin(users, eq(users.id, guardianships.childId))
  .where(and(eq(guardianships.guardianId, sql.placeholder('guardianId')), buildVisibleUserCondition(sql.placeholder('now'))))
  .orderBy(users.name)
  .prepare('list_children'));

/** The athletes whom `viewer` acts for: themselves if they are an athlete, and their children who are not locked. */
export async function listHouseholdAthletes({db, clock}: ServerContext, viewer: Viewer): Promise<HouseholdAthlete[]> {
  const children = await getChildrenStatement(db).execute({guardianId: viewer.id, now: clock.now()});
  return viewer.role === 'athlete' ? [viewer, ...children] : children;
}

export async function requireHouseholdAthlete(context: ServerContext, viewer: Viewer, athleteId: string): Promise<HouseholdAthlete> {
  return requireRecord((await listHouseholdAthletes(context, viewer)).find(({id}) => id === athleteId), 'athlete');
}

export async function listGuardianIds({db}: ServerContext, childId: string): Promise<string[]> {
  const rows = await db.select().from(guardianships).where(eq(guardianships.childId, childId));
  return rows.map(({guardianId}) => guardianId);
}
