import {MAX_LEAD_DAYS} from '@repside/contract/availability';
import {and, desc, eq, isNull, like, ne, sql} from 'drizzle-orm';
import {buildWordPatterns, cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {facilities, facilityLinks, type FacilityRow} from '#server/db/schema/facilities';
import {trainerProfiles} from '#server/db/schema/trainers';
import {requireRecord} from '#server/RequestError';
import {type OpeningWindow} from '#server/rules/facilitySchedule';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildListedTrainerCondition} from '#server/services/TrainerService/listedTrainers';
import {buildTrainerSummary, type TrainerSummary, trainerSummaryColumns} from '#server/services/TrainerService/trainerSummaries';
import {MAX_BLOCK_LEAD_DAYS} from './facilityBlocks';
import {listTrainerLinks, type TrainerLink} from './linkViews';
import {
  type Block, buildBlockRange, buildFacilitySummary, calendarColumns, type FacilitySummary, type FacilityWithCalendar, findOwnedFacility, type Space,
} from './ownedFacilities';

type DatedBlock = Block & {startAt: Date; endAt: Date};

export type FacilitySettings = FacilityRow & FacilitySummary & {windows: OpeningWindow[]; spaces: Space[]; blocks: DatedBlock[]};

export type FacilityPage = FacilitySettings & {closures: DatedBlock[]; trainers: TrainerSummary[]; link: TrainerLink | null};

const MAX_SEARCH_RESULTS = 20;
const {placeholder} = sql;

function buildSettings(facility: FacilityWithCalendar): FacilitySettings {
  const spaces = facility.spaces.filter(({removedDate}) => removedDate === null);
  const blocks = facility.blocks.filter(({spaceId}) => spaceId === null || spaces.some(({id}) => id === spaceId));
  return {
    ...facility,
    ...buildFacilitySummary(facility),
    spaces,
    windows: facility.hoursVersions[0]?.windows ?? [],
    blocks: blocks.map((block) => ({...block, startAt: new Date(block.start), endAt: new Date(block.end)})),
  };
}

/** What the owner can edit, with every closure and block that has not ended. */
export async function getFacilitySettings(context: ServerContext, ownerId: string, facilityId: string): Promise<FacilitySettings> {
  const facility = await findOwnedFacility(context, ownerId, facilityId, buildBlockRange(context.clock.now(), 0, MAX_BLOCK_LEAD_DAYS));
  return buildSettings(requireRecord(facility, 'facility'));
}

const getPageStatement = cacheStatement((db) => db.select(calendarColumns).from(facilities)
  .where(and(eq(facilities.id, placeholder('facilityId')), isNull(facilities.deletedAt)))
  .prepare('get_facility_page'));

const getPageTrainersStatement = cacheStatement((context: ServerContext) => context.db.select(trainerSummaryColumns).from(facilityLinks)
  .innerJoin(users, eq(users.id, facilityLinks.trainerId))
  .innerJoin(trainerProfiles, eq(trainerProfiles.userId, users.id))
  .where(and(eq(facilityLinks.facilityId, placeholder('facilityId')), eq(facilityLinks.status, 'linked'), buildListedTrainerCondition(context)))
  .orderBy(desc(trainerProfiles.ratingAvg), users.name)
  .prepare('list_facility_page_trainers'));

/** `link` is the viewer's own link to the facility, if the viewer is a trainer. */
export async function getFacilityPage(context: ServerContext, viewer: Viewer, facilityId: string): Promise<FacilityPage> {
  const [[facility], trainerRows, links] = await Promise.all([
    getPageStatement(context.db).execute({facilityId, ...buildBlockRange(context.clock.now(), 0, MAX_LEAD_DAYS)}),
    getPageTrainersStatement(context).execute({facilityId}),
    viewer.role === 'trainer' ? listTrainerLinks(context, viewer) : [],
  ]);
  const settings = buildSettings(requireRecord(facility, 'facility'));
  return {
    ...settings,
    closures: settings.blocks.filter(({spaceId}) => spaceId === null),
    trainers: trainerRows.map(buildTrainerSummary),
    link: links.find((link) => link.facility.id === facilityId) ?? null,
  };
}

// The expression of the index `facilities_lookup`.
const SEARCH_TEXT = sql`lower(name || ' ' || city || ' ' || state || ' ' || zip)`;

/** Facilities whose name, city, state or ZIP contain every word of `text`, or those in the viewer's state. The closest ZIP codes come first. */
export async function searchFacilities({db}: ServerContext, {state, zip}: Viewer, text: string): Promise<FacilitySummary[]> {
  const patterns = buildWordPatterns(text.toLowerCase());
  const zipDistance = sql`zip::integer <-> ${zip}::integer`;
  const conditions = patterns.length > 0 ? patterns.map((pattern) => like(SEARCH_TEXT, pattern)) : [eq(facilities.state, state)];
  const ordering = patterns.length > 0 ? [ne(facilities.state, state), zipDistance, facilities.name] : [zipDistance];
  const rows = await db.select().from(facilities).where(and(isNull(facilities.deletedAt), ...conditions)).orderBy(...ordering).limit(MAX_SEARCH_RESULTS);
  return rows.map(buildFacilitySummary);
}
