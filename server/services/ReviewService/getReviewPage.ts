import {eq, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {type TrainerProfileRow, trainerProfiles} from '#server/db/schema/trainers';
import {requireRecord} from '#server/RequestError';
import {buildPage, type Page} from '#server/rules/paging';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {listedTrainerCondition} from '#server/services/TrainerService/listedTrainers';
import {listReviews, type ReviewQuery, type ReviewView} from './listReviews';

type RatedTrainer = Pick<TrainerProfileRow, 'ratingAvg' | 'ratingCount' | 'starCounts' | 'specialtyCounts'> & {name: string};

const PAGE_SIZE = 15;

const getRatingStatement = cacheStatement((db) => {
  const {ratingAvg, ratingCount, starCounts, specialtyCounts} = trainerProfiles;
  return db.select({name: users.name, ratingAvg, ratingCount, starCounts, specialtyCounts}).from(trainerProfiles)
    .innerJoin(users, eq(users.id, trainerProfiles.userId))
    .where(sql`${users.id} = ${sql.placeholder('trainerId')} and (${listedTrainerCondition} or ${users.id} = ${sql.placeholder('viewerId')})`)
    .prepare('get_trainer_rating');
});

export async function getReviewPage(
  context: ServerContext, viewer: Viewer, query: Omit<ReviewQuery, 'limit'>,
): Promise<Page<ReviewView> & {trainer: RatedTrainer}> {
  const [row] = await getRatingStatement(context.db).execute({trainerId: query.trainerId, viewerId: viewer.id, launchStates: context.settings.LAUNCH_STATES});
  const trainer = requireRecord(row, 'trainer');
  const views = await listReviews(context, viewer, {...query, limit: PAGE_SIZE + 1});
  return {trainer, ...buildPage(views, PAGE_SIZE, ({createdAt, id}) => [createdAt.toISOString(), id])};
}
