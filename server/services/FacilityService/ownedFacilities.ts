import {type Sport} from '@repside/contract/sports';
import {DAY_MS} from '@repside/contract/time';
import {and, eq, getTableColumns, isNull, type Placeholder, type SQL, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {facilities, type FacilityRow} from '#server/db/schema/facilities';
import {requireRecord} from '#server/RequestError';
import {type FacilityCalendar, type SpaceLifetime} from '#server/rules/facilityCapacity';
import {type Interval} from '#server/rules/slots';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {buildImageUrl} from '#server/services/PhotoService/images';

export type Space = SpaceLifetime & {name: string; sports: Sport[]};
export type Block = Interval & {id: string; spaceId: string | null; reason: string};

/** `spaces` includes removed spaces. `blocks` holds those that overlap the range that was loaded. */
export type FacilityWithCalendar = FacilityRow & Pick<FacilityCalendar, 'hoursVersions'> & {spaces: Space[]; blocks: Block[]};

export type FacilitySummary = Pick<FacilityRow, 'id' | 'name' | 'sports' | 'timeZone'> & {address: string; logoUrl: string | null};

const {placeholder} = sql;

export const formatAddress = ({street, city, state, zip}: FacilityRow): string => `${street}, ${city}, ${state} ${zip}`;

export function buildFacilitySummary(facility: FacilityRow): FacilitySummary {
  const {id, name, sports, timeZone} = facility;
  return {id, name, sports, timeZone, address: formatAddress(facility), logoUrl: buildImageUrl(facility.logoImageId)};
}

const buildOwnerCondition = (ownerId: string | Placeholder): SQL | undefined => and(eq(facilities.ownerId, ownerId), isNull(facilities.deletedAt));

/** Selects a `FacilityWithCalendar`. Execute the statement with the parameters of `buildBlockRange`. */
export const calendarColumns = {
  ...getTableColumns(facilities),
  hoursVersions: sql<FacilityCalendar['hoursVersions']>`to_json(array(
    select json_build_object('effectiveDate', hours.effective_date, 'windows', hours.windows)
    from facility_hours hours where hours.facility_id = facilities.id order by hours.effective_date desc
  ))`,
  spaces: sql<Space[]>`to_json(array(
    select json_build_object('id', space.id, 'name', space.name, 'sports', space.sports, 'addedDate', space.added_date, 'removedDate', space.removed_date)
    from facility_spaces space where space.facility_id = facilities.id order by space.position
  ))`,
  blocks: sql<Block[]>`to_json(array(
    select json_build_object(
      'id', block.id, 'spaceId', block.space_id, 'reason', block.reason,
      'start', (date_part('epoch', block.start_at) * 1000)::bigint, 'end', (date_part('epoch', block.end_at) * 1000)::bigint
    )
    from facility_blocks block
    where block.facility_id = facilities.id and block.end_at > ${placeholder('blocksFrom')} and block.start_at < ${placeholder('blocksTo')}
    order by block.start_at, block.id
  ))`,
};

export interface BlockRange {
  blocksFrom: Date;
  blocksTo: Date;
}

export const buildBlockRange = (instant: Date, daysBefore: number, daysAfter: number): BlockRange =>
  ({blocksFrom: new Date(instant.getTime() - daysBefore * DAY_MS), blocksTo: new Date(instant.getTime() + daysAfter * DAY_MS)});

const getOwnedCalendarStatement = cacheStatement((db) => db.select(calendarColumns).from(facilities)
  .where(and(buildOwnerCondition(placeholder('ownerId')), sql`facilities.id = coalesce(${placeholder('facilityId')}, facilities.id)`))
  .orderBy(facilities.createdAt, facilities.id)
  .limit(1)
  .prepare('find_owned_facility'));

/** Without `facilityId`, finds the owner's oldest facility. */
export async function findOwnedFacility(
  {db}: ServerContext, ownerId: string, facilityId: string | undefined, blockRange: BlockRange,
): Promise<FacilityWithCalendar | undefined> {
  const [facility] = await getOwnedCalendarStatement(db).execute({ownerId, facilityId: facilityId ?? null, ...blockRange});
  return facility;
}

const getOwnedListStatement = cacheStatement((db) => db.select().from(facilities)
  .where(buildOwnerCondition(placeholder('ownerId')))
  .orderBy(facilities.createdAt, facilities.id)
  .prepare('list_owned_facilities'));

/** Oldest first. */
export const listOwnedFacilities = ({db}: ServerContext, ownerId: string): Promise<FacilityRow[]> => getOwnedListStatement(db).execute({ownerId});

export async function getOwnedFacility(context: ServerContext, ownerId: string, facilityId: string): Promise<FacilityRow> {
  const ownedFacilities = await listOwnedFacilities(context, ownerId);
  return requireRecord(ownedFacilities.find(({id}) => id === facilityId), 'facility');
}

/** Serialises changes to the facility's bookings, blocks, spaces and links until `transaction` ends. Lock any booking first. */
export async function lockFacility({db}: ServerContext, facilityId: string): Promise<FacilityRow | undefined> {
  const [facility] = await db.select().from(facilities).where(and(eq(facilities.id, facilityId), isNull(facilities.deletedAt))).for('no key update');
  return facility;
}

export async function lockOwnedFacility(transaction: ServerContext, ownerId: string, facilityId: string): Promise<FacilityRow> {
  const facility = await lockFacility(transaction, facilityId);
  return requireRecord(facility?.ownerId === ownerId ? facility : undefined, 'facility');
}

/** Calls `change` in a transaction that has locked the facility. Throws `not_found` unless `ownerId` owns it. */
export function changeOwnedFacility<T>(
  context: ServerContext, ownerId: string, facilityId: string, change: (transaction: ServerContext, facility: FacilityRow) => Promise<T>,
): Promise<T> {
  return runTransaction(context, async (transaction) => change(transaction, await lockOwnedFacility(transaction, ownerId, facilityId)));
}
