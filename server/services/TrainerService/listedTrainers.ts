import {eq, type SQL, sql} from 'drizzle-orm';
import {type UserRow, users} from '#server/db/schema/accounts';
import {type TrainerProfileRow, trainerProfiles} from '#server/db/schema/trainers';
import {requireRecord} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {buildImageUrl} from '#server/services/PhotoService/images';

export type Trainer = UserRow & TrainerProfileRow & {avatarUrl: string | null};

/** True for trainers whom families may see and book. The query must join `users` and `trainer_profiles`. */
export const buildListedTrainerCondition = ({settings}: ServerContext): SQL<boolean> => sql`(
  ${trainerProfiles.verification} = 'approved' and ${trainerProfiles.suspendedAt} is null and ${trainerProfiles.hourlyRateCents} > 0
  and ${users.deletedAt} is null and ${users.state} in ${settings.LAUNCH_STATES}
)`;

export async function getListedTrainer(context: ServerContext, trainerId: string): Promise<Trainer> {
  const [row] = await context.db.select({user: users, profile: trainerProfiles}).from(trainerProfiles)
    .innerJoin(users, eq(users.id, trainerProfiles.userId))
    .where(sql`${users.id} = ${trainerId} and ${buildListedTrainerCondition(context)}`);
  const {user, profile} = requireRecord(row, 'trainer');
  return {...user, ...profile, avatarUrl: buildImageUrl(user.avatarImageId)};
}
