import {and, desc, eq, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {favourites, trainerProfiles} from '#server/db/schema/trainers';
import {findNextFreeStart} from '#server/rules/freeTime';
import {buildPage, type Page} from '#server/rules/paging';
import {type ServerContext} from '#server/ServerContext';
import {getListedTrainer, listedTrainerCondition} from './listedTrainers';
import {buildCalendarParameters, calendarColumns, loadCalendar} from './trainerCalendars';
import {buildTrainerSummary, type TrainerSummary, trainerSummaryColumns} from './trainerSummaries';

export type FavouriteTrainer = TrainerSummary & {nextFreeAt: Date | null};

const PAGE_SIZE = 10;
const {placeholder} = sql;

const getListStatement = cacheStatement((db) => db.select({...trainerSummaryColumns, ...calendarColumns, savedAt: favourites.createdAt})
  .from(favourites)
  .innerJoin(trainerProfiles, eq(trainerProfiles.userId, favourites.trainerId))
  .innerJoin(users, eq(users.id, favourites.trainerId))
  .where(and(
    eq(favourites.userId, placeholder('userId')),
    sql`(${favourites.createdAt}, ${favourites.trainerId}) < (${placeholder('beforeSavedAt')}, ${placeholder('beforeId')})`,
    listedTrainerCondition,
  ))
  .orderBy(desc(favourites.createdAt), desc(favourites.trainerId))
  .limit(PAGE_SIZE + 1)
  .prepare('list_favourites'));

/** Newest first. A favourite who is unlisted is omitted until they are listed again. */
export async function listFavourites(context: ServerContext, userId: string, cursor?: [savedAt: string, id: string]): Promise<Page<FavouriteTrainer>> {
  const now = context.clock.now();
  const [beforeSavedAt, beforeId] = cursor ?? ['infinity', null];
  const launchStates = context.settings.LAUNCH_STATES;
  const rows = await getListStatement(context.db).execute({userId, beforeSavedAt, beforeId, launchStates, ...buildCalendarParameters(now)});
  const page = buildPage(rows, PAGE_SIZE, ({savedAt, id}) => [savedAt.toISOString(), id]);
  const items = await Promise.all(page.items.map(async (row) => (
    {nextFreeAt: findNextFreeStart(await loadCalendar(context, row), now), ...buildTrainerSummary(row)}
  )));
  return {items, nextCursor: page.nextCursor};
}

export async function addFavourite(context: ServerContext, userId: string, trainerId: string): Promise<void> {
  await getListedTrainer(context, trainerId);
  await context.db.insert(favourites).values({userId, trainerId, createdAt: context.clock.now()}).onConflictDoNothing();
}

export async function removeFavourite({db}: ServerContext, userId: string, trainerId: string): Promise<void> {
  await db.delete(favourites).where(and(eq(favourites.userId, userId), eq(favourites.trainerId, trainerId)));
}
