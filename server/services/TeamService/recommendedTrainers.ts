import {type Sport} from '@repside/contract/sports';
import {and, eq} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {teamTrainers} from '#server/db/schema/teams';
import {trainerProfiles} from '#server/db/schema/trainers';
import {RequestError} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {buildListedTrainerCondition, getListedTrainer} from '#server/services/TrainerService/listedTrainers';
import {buildTrainerSummary, type TrainerSummary, trainerSummaryColumns} from '#server/services/TrainerService/trainerSummaries';
import {requireTeamRole, runTeamTransaction} from './teamAccess';
import {buildTeamPath, deletePendingNotices, notifyTeam, publishTeamChange} from './teamNotices';

const MAX_TRAINER_COUNT = 20;
const RECOMMENDATION_LIMIT: RateLimit = {name: 'team-trainer', maxCount: 30, windowMinutes: 60};

interface TeamTrainers {
  sport: Sport;
  canManage: boolean;
  canBook: boolean;
  trainers: TrainerSummary[];
}

async function listRecommendedTrainers(context: ServerContext, teamId: string): Promise<TrainerSummary[]> {
  const rows = await context.db.select(trainerSummaryColumns).from(teamTrainers)
    .innerJoin(users, eq(users.id, teamTrainers.trainerId))
    .innerJoin(trainerProfiles, eq(trainerProfiles.userId, users.id))
    .where(and(eq(teamTrainers.teamId, teamId), buildListedTrainerCondition(context)))
    .orderBy(teamTrainers.createdAt, users.name);
  return rows.map(buildTrainerSummary);
}

export async function getTeamTrainers(context: ServerContext, viewer: Viewer, teamId: string): Promise<TeamTrainers> {
  const {sport, isStaff, archivedAt, householdPlayers} = await requireTeamRole(context, viewer, teamId, 'member');
  return {sport, canManage: isStaff && !archivedAt, canBook: householdPlayers.length > 0, trainers: await listRecommendedTrainers(context, teamId)};
}

export async function recommendTrainer(context: ServerContext, viewer: Viewer, teamId: string, trainerId: string): Promise<void> {
  await consumeRateLimit(context, RECOMMENDATION_LIMIT, viewer.id);
  await runTeamTransaction(context, {viewer, teamId}, async (transaction, team) => {
    const trainer = await getListedTrainer(transaction, trainerId);
    const trainers = await listRecommendedTrainers(transaction, teamId);
    if (trainers.some(({id}) => id === trainerId)) return;
    if (trainers.length >= MAX_TRAINER_COUNT) throw new RequestError('conflict', `You can recommend ${MAX_TRAINER_COUNT} trainers. Remove one first.`);

    await transaction.db.insert(teamTrainers).values({teamId, trainerId, createdAt: transaction.clock.now()});
    await notifyTeam(transaction, teamId, viewer.id, {
      type: 'team_trainer_recommended',
      refId: trainerId,
      title: `${team.name} recommends ${trainer.name}`,
      text: 'See their profile, or book a session.',
      path: `${buildTeamPath(teamId)}/trainers`,
    });
  });
}

export function withdrawRecommendation(context: ServerContext, viewer: Viewer, teamId: string, trainerId: string): Promise<void> {
  return runTeamTransaction(context, {viewer, teamId}, async (transaction) => {
    await transaction.db.delete(teamTrainers).where(and(eq(teamTrainers.teamId, teamId), eq(teamTrainers.trainerId, trainerId)));
    await deletePendingNotices(transaction, {type: 'team_trainer_recommended', refId: trainerId, teamId});
    await publishTeamChange(transaction, teamId);
  });
}
