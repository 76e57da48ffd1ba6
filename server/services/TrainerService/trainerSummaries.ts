import {type UserRow, users} from '#server/db/schema/accounts';
import {type TrainerProfileRow, trainerProfiles} from '#server/db/schema/trainers';
import {buildImageUrl} from '#server/services/PhotoService/images';

/** Selects the input of `buildTrainerSummary`. The query must join `users` and `trainer_profiles`. */
export const trainerSummaryColumns = {
  id: users.id,
  name: users.name,
  avatarImageId: users.avatarImageId,
  city: users.city,
  state: users.state,
  timeZone: users.timeZone,
  sports: trainerProfiles.sports,
  specialties: trainerProfiles.specialties,
  hourlyRateCents: trainerProfiles.hourlyRateCents,
  ratingAvg: trainerProfiles.ratingAvg,
  ratingCount: trainerProfiles.ratingCount,
};

export type TrainerSummaryRow = Pick<UserRow & TrainerProfileRow, keyof typeof trainerSummaryColumns>;
export type TrainerSummary = Omit<TrainerSummaryRow, 'avatarImageId'> & {avatarUrl: string | null};

export function buildTrainerSummary(row: TrainerSummaryRow): TrainerSummary {
  const {id, name, avatarImageId, city, state, timeZone, sports, specialties, hourlyRateCents, ratingAvg, ratingCount} = row;
  return {id, name, avatarUrl: buildImageUrl(avatarImageId), city, state, timeZone, sports, specialties, hourlyRateCents, ratingAvg, ratingCount};
}
