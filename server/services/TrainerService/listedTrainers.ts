import {eq, type SQL, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {type UserRow, users} from '#server/db/schema/accounts';
import {type TrainerProfileRow, trainerProfiles} from '#server/db/schema/trainers';
import {requireRecord} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {buildImageUrl} from '#server/services/PhotoService/images';

export type Trainer = UserRow & TrainerProfileRow & {avatarUrl: string | null};

/** The part of the listing rule that concerns `trainer_profiles`. It is also the predicate of the index `trainer_profiles_search`. */
export const listedProfileCondition = sql`(
  ${trainerProfiles.verification} = 'approved' and ${trainerProfiles.suspendedAt} is null and ${trainerProfiles.hourlyRateCents} > 0
)`;

const buildCondition = (launchStates: unknown): SQL<boolean> =>
  sql`(${listedProfileCondition} and ${users.deletedAt} is null and ${users.state} = any(${launchStates}::text[]))`;

/** True for trainers whom families may see and book. The query must join `users` and `trainer_profiles`. */
export const buildListedTrainerCondition = ({settings}: ServerContext): SQL<boolean> => buildCondition(sql.param(settings.LAUNCH_STATES));

/** `buildListedTrainerCondition` for a prepared statement, which must be executed with `launchStates`. */
export const listedTrainerCondition = buildCondition(sql.placeholder('launchStates'));

const getTrainerStatement = cacheStatement((db) => db.select({user: users, profile: trainerProfiles}).from(trainerProfiles)
  .innerJoin(users, eq(users.id, trainerProfiles.userId))
  .where(sql`${users.id} = ${sql.placeholder('trainerId')} and ${listedTrainerCondition}`)
  .prepare('get_listed_trainer'));

export async function getListedTrainer({db, settings}: ServerContext, trainerId: string): Promise<Trainer> {
  const [row] = await getTrainerStatement(db).execute({trainerId, launchStates: settings.LAUNCH_STATES});
  const {user, profile} = requireRecord(row, 'trainer');
  return {...user, ...profile, avatarUrl: buildImageUrl(user.avatarImageId)};
}
