import {and, desc, eq, isNull, lt, lte, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {activities} from '#server/db/schema/accounts';
import {type ServerContext} from '#server/ServerContext';

export type Activity = typeof activities.$inferSelect;

const RECENT_COUNT = 5;

const getListStatement = cacheStatement((db) => db.select().from(activities)
  .where(and(eq(activities.userId, sql.placeholder('userId')), lt(activities.id, sql.placeholder('beforeId'))))
  .orderBy(desc(activities.id))
  .limit(sql.placeholder('limit'))
  .prepare('list_activities'));

/** Newest first. */
export const listActivities = ({db}: ServerContext, userId: string, limit: number, beforeId: number = Number.MAX_SAFE_INTEGER): Promise<Activity[]> =>
  getListStatement(db).execute({userId, limit, beforeId});

/** The activity stream of a pro's home. */
export const listRecentActivities = (context: ServerContext, userId: string): Promise<Activity[]> => listActivities(context, userId, RECENT_COUNT);

export async function markActivitiesRead({db, clock}: ServerContext, userId: string, newestId: number): Promise<void> {
  await db.update(activities).set({readAt: clock.now()})
    .where(and(eq(activities.userId, userId), isNull(activities.readAt), lte(activities.id, newestId)));
}
