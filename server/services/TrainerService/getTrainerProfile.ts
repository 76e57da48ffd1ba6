import {buildAppUrl} from '@repside/contract/links';
import {addLocalDays, getLocalDate, type LocalDate} from '@repside/contract/time';
import {eq, getTableColumns, sql} from 'drizzle-orm';
import {pick, range} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {type TrainingLocationRow} from '#server/db/schema/availability';
import {type TrainerProfileRow, trainerProfiles} from '#server/db/schema/trainers';
import {requireRecord} from '#server/RequestError';
import {findNextFreeStart, listFreeStarts} from '#server/rules/freeTime';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {listReviews, type ReviewView} from '#server/services/ReviewService/listReviews';
import {listAuthorVideos} from '#server/services/VideoService/videoLists';
import {type VideoView} from '#server/services/VideoService/videoViews';
import {listedTrainerCondition} from './listedTrainers';
import {buildCalendarParameters, calendarColumns, loadCalendar} from './trainerCalendars';
import {type TrainerFigures, trainerFiguresColumn} from './trainerFigures';
import {buildTrainerSummary, type TrainerSummary, trainerSummaryColumns} from './trainerSummaries';

const DETAIL_COLUMN_NAMES = [
  'headline', 'bio', 'minAge', 'maxAge', 'levels', 'experienceYears', 'credentials', 'gender', 'travelRadiusMi', 'starCounts', 'specialtyCounts',
] as const;

export interface TrainerProfile extends TrainerSummary, Pick<TrainerProfileRow, (typeof DETAIL_COLUMN_NAMES)[number]> {
  isListed: boolean;
  isFavourite: boolean;
  shareUrl: string;
  figures: TrainerFigures;
  locations: Pick<TrainingLocationRow, 'id' | 'name' | 'address' | 'facilityId'>[];
  week: {date: LocalDate; startCount: number}[];
  nextFreeAt: Date | null;
  reviews: ReviewView[];
  videos: VideoView[];
}

const PREVIEW_REVIEW_COUNT = 2;
const {placeholder} = sql;

const getProfileStatement = cacheStatement((db) => db.select({
  ...trainerSummaryColumns,
  ...calendarColumns,
  ...pick(getTableColumns(trainerProfiles), DETAIL_COLUMN_NAMES),
  figures: trainerFiguresColumn,
  isListed: listedTrainerCondition,
  isFavourite: sql<boolean>`exists(select from favourites where favourites.user_id = ${placeholder('viewerId')} and trainer_id = ${users.id})`,
  locations: sql<TrainerProfile['locations']>`(
    select coalesce(json_agg(item), '[]') from (
      select id, name, address, facility_id as "facilityId" from training_locations where trainer_id = ${users.id} order by name
    ) item
  )`,
}).from(trainerProfiles)
  .innerJoin(users, eq(users.id, trainerProfiles.userId))
  .where(eq(users.id, placeholder('trainerId')))
  .prepare('get_trainer_profile'));

/** An unlisted profile is visible only to its own trainer. */
export async function getTrainerProfile(context: ServerContext, viewer: Viewer, trainerId: string): Promise<TrainerProfile> {
  const {db, settings} = context;
  const now = context.clock.now();
  const rows = await getProfileStatement(db).execute({trainerId, viewerId: viewer.id, launchStates: settings.LAUNCH_STATES, ...buildCalendarParameters(now)});
  const row = requireRecord(rows.find(({id, isListed}) => isListed || id === viewer.id), 'trainer');
  const calendar = await loadCalendar(context, row);
  const dates = range(7).map((dayIndex) => addLocalDays(getLocalDate(now, row.timeZone), dayIndex));
  return {
    ...row,
    ...buildTrainerSummary(row),
    shareUrl: buildAppUrl(settings.APP_URL, `/trainers/${trainerId}`),
    week: dates.map((date) => ({date, startCount: listFreeStarts(calendar, date, now).length})),
    nextFreeAt: findNextFreeStart(calendar, now),
    reviews: row.ratingCount > 0 ? await listReviews(context, viewer, {trainerId, limit: PREVIEW_REVIEW_COUNT}) : [],
    videos: await listAuthorVideos(context, viewer, trainerId),
  };
}
