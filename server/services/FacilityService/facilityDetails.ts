import {type FacilityInput} from '@repside/contract/inputs/facilities';
import {formatSports} from '@repside/contract/sports';
import {getLocalDate} from '@repside/contract/time';
import {and, eq, getTableColumns, gt, inArray} from 'drizzle-orm';
import {difference, pick, uniq} from 'es-toolkit';
import {getOnlyRow} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {trainingLocations} from '#server/db/schema/availability';
import {bookings} from '#server/db/schema/bookings';
import {facilities, facilityHours, facilityLinks, type FacilityRow} from '#server/db/schema/facilities';
import {createFieldError, RequestError} from '#server/RequestError';
import {SHARED_LIVE_STATES} from '#server/rules/bookingFacts';
import {type OpeningWindow} from '#server/rules/facilitySchedule';
import {mergeWindows} from '#server/rules/slots';
import {type ServerContext} from '#server/ServerContext';
import {lockFacilityAddress} from '#server/services/BookingService/bookingLocks';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {assertImageOwner} from '#server/services/PhotoService/images';
import {requireZip} from '#server/services/PlaceService/requireZip';
import {listSpaces} from './facilitySpaces';
import {deleteLink} from './linkChanges';
import {formatAddress, getOwnedFacility, listOwnedFacilities, lockOwnedFacility} from './ownedFacilities';

const MAX_FACILITIES_PER_OWNER = 20;

type FacilityDetails = FacilityInput & Pick<FacilityRow, 'city' | 'state' | 'timeZone'>;

async function resolveDetails(context: ServerContext, ownerId: string, input: FacilityInput): Promise<FacilityDetails> {
  const place = requireZip(context, input.zip);
  if (!context.settings.LAUNCH_STATES.includes(place.state)) throw createFieldError('zip', `Repside isn’t in ${place.state} yet`);
  if (input.logoImageId) await assertImageOwner(context, input.logoImageId, ownerId);
  return {...input, ...pick(place, ['city', 'state', 'timeZone'])};
}

export async function createFacility(transaction: ServerContext, ownerId: string, input: FacilityInput): Promise<FacilityRow> {
  const {db, clock} = transaction;
  const details = await resolveDetails(transaction, ownerId, input);
  // The owner's row lock keeps concurrent requests from passing the limit together.
  await db.select({id: users.id}).from(users).where(eq(users.id, ownerId)).for('no key update');
  const ownedFacilities = await listOwnedFacilities(transaction, ownerId);
  if (ownedFacilities.length >= MAX_FACILITIES_PER_OWNER) throw new RequestError('conflict', `You can list up to ${MAX_FACILITIES_PER_OWNER} facilities`);
  return getOnlyRow(await db.insert(facilities).values({...details, ownerId, createdAt: clock.now()}).returning());
}

async function assertDetailsAllowed(context: ServerContext, facility: FacilityRow, details: FacilityDetails): Promise<void> {
  for (const space of await listSpaces(context, facility.id)) {
    const droppedSports = difference(space.sports, details.sports);
    if (droppedSports.length > 0) throw createFieldError('sports', `${space.name} is still set up for ${formatSports(droppedSports)}. Change that space first.`);
  }
  // `facility_totals` is dated in the facility's time zone.
  if (details.timeZone !== facility.timeZone && await context.db.$count(bookings, eq(bookings.facilityId, facility.id)) > 0) {
    throw createFieldError('zip', 'That ZIP code is in another time zone. Add it as a new facility instead.');
  }
}

/** The new name and address also apply to linked trainers' places and to upcoming sessions, whose participants hear of a new address. */
export async function updateFacility(transaction: ServerContext, ownerId: string, facilityId: string, input: FacilityInput): Promise<FacilityRow> {
  const {db, clock} = transaction;
  await lockFacilityAddress(transaction, facilityId);
  const facility = await getOwnedFacility(transaction, ownerId, facilityId);
  const details = await resolveDetails(transaction, ownerId, input);
  const updated = {...facility, ...details};
  const address = formatAddress(updated);

  // An UPDATE alone would lock the rows in scan order, and could deadlock with a bulk cancellation.
  const lockedIds = db.select({id: bookings.id}).from(bookings)
    .where(and(eq(bookings.facilityId, facilityId), bookings.isLive, gt(bookings.startAt, clock.now())))
    .orderBy(bookings.id)
    .for('no key update');
  const isPlaceUnchanged = updated.name === facility.name && address === formatAddress(facility);
  const upcomingBookings = isPlaceUnchanged ? [] : await db.update(bookings).set({locationName: updated.name, locationAddress: address})
    .where(inArray(bookings.id, lockedIds))
    .returning(pick(getTableColumns(bookings), ['athleteId', 'bookedById', 'trainerId', 'status']));
  await assertDetailsAllowed(transaction, await lockOwnedFacility(transaction, ownerId, facilityId), details);
  await db.update(facilities).set(details).where(eq(facilities.id, facilityId));
  await db.update(trainingLocations).set({name: updated.name, address}).where(eq(trainingLocations.facilityId, facilityId));

  if (address !== formatAddress(facility)) {
    const familyIds = upcomingBookings.flatMap(({athleteId, bookedById}) => [athleteId, bookedById]);
    const trainerIds = upcomingBookings.filter(({status}) => SHARED_LIVE_STATES.includes(status)).map(({trainerId}) => trainerId);
    await sendNotice(transaction, {
      userIds: uniq([...familyIds, ...trainerIds]),
      category: 'bookings',
      type: 'facility_address_changed',
      refId: facilityId,
      title: `${updated.name} changed its address`,
      text: `Your upcoming sessions there are now at ${address}.`,
      path: `/facilities/${facilityId}`,
    });
  }
  return updated;
}

/** The hours apply from today. Earlier dates keep the hours that they had, and no booking changes. */
export async function setOpeningHours(transaction: ServerContext, ownerId: string, facilityId: string, input: OpeningWindow[]): Promise<void> {
  const windows = mergeWindows(input);
  const {timeZone} = await lockOwnedFacility(transaction, ownerId, facilityId);
  await transaction.db.insert(facilityHours).values({facilityId, effectiveDate: getLocalDate(transaction.clock.now(), timeZone), windows})
    .onConflictDoUpdate({target: [facilityHours.facilityId, facilityHours.effectiveDate], set: {windows}});
}

/** Hides the facility and ends its links. Its bookings stay, and each trainer is told how many are upcoming. */
export async function deleteFacility(transaction: ServerContext, ownerId: string, facilityId: string): Promise<void> {
  const {db, clock} = transaction;
  const facility = await lockOwnedFacility(transaction, ownerId, facilityId);
  const links = await db.select().from(facilityLinks).where(eq(facilityLinks.facilityId, facilityId));
  for (const link of links) await deleteLink(transaction, facility, link, link.status === 'linked' ? 'facility_deleted' : undefined);
  await db.update(facilities).set({deletedAt: clock.now()}).where(eq(facilities.id, facilityId));
}
