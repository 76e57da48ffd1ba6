import {type TrainerProfileInput} from '@repside/contract/inputs/trainers';
import {eq, sql} from 'drizzle-orm';
import {cacheStatement, getOnlyRow} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {type TrainerProfileRow, trainerProfiles} from '#server/db/schema/trainers';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {assertImageOwner, deleteImage} from '#server/services/PhotoService/images';
import {getUser} from '#server/services/UserService/getAccount';
import {getTrainerProfile, type TrainerProfile} from './getTrainerProfile';

export interface OwnTrainerProfile {
  profile: TrainerProfile;
  avatarImageId: string | null;
  verification: TrainerProfileRow['verification'];
  isSuspended: boolean;
  hasHours: boolean;
}

const getStatusStatement = cacheStatement((db) => db.select({
  avatarImageId: users.avatarImageId,
  verification: trainerProfiles.verification,
  isSuspended: sql<boolean>`${trainerProfiles.suspendedAt} is not null`,
  hasHours: sql<boolean>`not isempty(weekly_minutes)`,
}).from(trainerProfiles)
  .innerJoin(users, eq(users.id, trainerProfiles.userId))
  .where(eq(users.id, sql.placeholder('trainerId')))
  .prepare('get_trainer_listing_status'));

export async function getOwnProfile(context: ServerContext, viewer: Viewer): Promise<OwnTrainerProfile> {
  const status = getOnlyRow(await getStatusStatement(context.db).execute({trainerId: viewer.id}));
  return {...status, profile: await getTrainerProfile(context, viewer, viewer.id)};
}

export async function saveOwnProfile(context: ServerContext, viewer: Viewer, {avatarImageId, ...profile}: TrainerProfileInput): Promise<void> {
  const {avatarImageId: previousImageId} = await getUser(context, viewer.id);
  if (avatarImageId) await assertImageOwner(context, avatarImageId, viewer.id);
  await runTransaction(context, async ({db}) => {
    await db.update(users).set({avatarImageId}).where(eq(users.id, viewer.id));
    await db.update(trainerProfiles).set(profile).where(eq(trainerProfiles.userId, viewer.id));
  });
  if (previousImageId && previousImageId !== avatarImageId) await deleteImage(context, previousImageId);
}
