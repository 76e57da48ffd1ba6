import {and, desc, eq, gte, sql} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {trainerProfiles} from '#server/db/schema/trainers';
import {type ServerContext} from '#server/ServerContext';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {requireZip} from '#server/services/PlaceService/requireZip';
import {buildListedTrainerCondition, type Trainer} from '#server/services/TrainerService/listedTrainers';

const RESULT_LIMIT = 50;

export async function searchTrainers(context: ServerContext, zip: string): Promise<(Trainer & {distanceMi: number})[]> {
  const {lat, lng} = requireZip(context, zip);
  const distance = sql<number>`7917.5 * asin(sqrt(
    sind((${users.lat} - ${lat}) / 2) ^ 2 + cosd(${lat}) * cosd(${users.lat}) * sind((${users.lng} - ${lng}) / 2) ^ 2
  ))`;
  const rows = await context.db.select({user: users, profile: trainerProfiles, distanceMi: distance}).from(trainerProfiles)
    .innerJoin(users, eq(users.id, trainerProfiles.userId))
    .where(and(buildListedTrainerCondition(context), gte(trainerProfiles.travelRadiusMi, distance)))
    .orderBy(distance, desc(trainerProfiles.ratingAvg), users.id)
    .limit(RESULT_LIMIT);
  return rows.map(({user, profile, distanceMi}) => ({...user, ...profile, distanceMi, avatarUrl: buildImageUrl(user.avatarImageId)}));
}
