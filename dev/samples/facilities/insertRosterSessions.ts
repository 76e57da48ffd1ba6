import {calculatePriceCents} from '@repside/contract/money';
import {addLocalDays, getLocalDate, getWeekday, MINUTE_MS, resolveInstant} from '@repside/contract/time';
import {eq} from 'drizzle-orm';
import {chunk, groupBy, intersection, range} from 'es-toolkit';
import {buildBookingRequest} from '#dev/factories/buildBookingRequest';
import {addCard, createAccount, type SampleUser} from '#dev/factories/createAccount';
import {type SampleFacility} from '#dev/factories/createFacility';
import {type SampleTrainer} from '#dev/factories/createTrainer';
import {type BookingOptions, insertPaidBookings} from '#dev/factories/insertBooking';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {facilityBlocks, type SpaceRow} from '#server/db/schema/facilities';
import {requestBooking} from '#server/services/BookingService/requestBooking';
import {notifyFacilityOwner} from '#server/services/FacilityService/notifyFacilityOwner';

/** A time at which a session may start, if the space and a trainer are free. */
interface Candidate {
  space: SpaceRow;
  startAt: Date;
  maxMinutes: number;
}

type ClientsByTrainer = Map<SampleTrainer, SampleUser[]>;
/** Keyed by the id of a trainer or a space. */
type BusyTimes = Record<string, {startAt: Date; endAt: Date}[]>;

const UPCOMING_DAY_COUNT = 10;
const CLIENTS_PER_TRAINER = 6;
const PENDING_REQUEST_COUNT = 2;
const NOTICE_COUNT = 2;
const INSERT_BATCH_SIZE = 400;
const CANCELLATION_PROBABILITY = 0.06;
/** The chance that a free half hour starts a session, by weekday from Sunday. */
const START_PROBABILITIES = [0.17, 0.2, 0.27, 0.24, 0.3, 0.3, 0.38];
/** Keeps the sample trainer's calendar easy to book. */
const SAMPLE_TRAINER_WEIGHT = 0.2;

/** Demand grows towards today, thins out over the coming days, and is nil in the first hour from Monday to Thursday. */
function getStartProbability(dayOffset: number, weekday: number, minutesSinceOpening: number): number {
  if (weekday >= 1 && weekday <= 4 && minutesSinceOpening < 60) return 0;
  if (dayOffset === 0 || dayOffset === 1) return 0.45;
  return (START_PROBABILITIES[weekday] ?? 0) * (dayOffset < 0 ? 1 + dayOffset / 300 : 1 - dayOffset / 25);
}

async function loadBusyTimes({stack: {context: {db}}}: SampleWorld, facility: SampleFacility): Promise<BusyTimes> {
  const sessions = await db.select({id: bookings.trainerId, startAt: bookings.startAt, endAt: bookings.endAt}).from(bookings);
  const blocks = await db.select().from(facilityBlocks).where(eq(facilityBlocks.facilityId, facility.id));
  return {...groupBy(sessions, ({id}) => id), ...groupBy(blocks, ({spaceId}) => spaceId ?? facility.id)};
}

function generateCandidates({faker, stack}: SampleWorld, facility: SampleFacility, historyDayCount: number): Candidate[] {
  const today = getLocalDate(stack.clock.now(), facility.timeZone);
  return range(-historyDayCount, UPCOMING_DAY_COUNT).flatMap((dayOffset) => {
    const date = addLocalDays(today, dayOffset);
    return facility.windows.filter(({weekday}) => weekday === getWeekday(date)).flatMap(({weekday, startMinute, endMinute}) =>
      range(startMinute, endMinute - 30, 30).flatMap((minute) => facility.spaces
        .filter(() => faker.datatype.boolean(getStartProbability(dayOffset, weekday, minute - startMinute)))
        .map((space) => ({space, startAt: resolveInstant(date, minute, facility.timeZone), maxMinutes: endMinute - minute}))));
  });
}

function assignTrainers(world: SampleWorld, candidates: Candidate[], clientsByTrainer: ClientsByTrainer, busyTimes: BusyTimes): BookingOptions[] {
  const {faker, accounts} = world;
  return candidates.flatMap(({space, startAt, maxMinutes}) => {
    const minutes = Math.min(maxMinutes, faker.helpers.arrayElement([60, 60, 90]));
    const endAt = new Date(startAt.getTime() + minutes * MINUTE_MS);
    const isFree = (id: string): boolean =>
      !busyTimes[id]?.some((busy) => busy.startAt.getTime() < endAt.getTime() && startAt.getTime() < busy.endAt.getTime());
    const freeTrainers = [...clientsByTrainer].filter(([{id, sports}]) => intersection(sports, space.sports).length > 0 && isFree(id));
    if (!isFree(space.id) || freeTrainers.length === 0) return [];

    const [trainer, clients] = faker.helpers.weightedArrayElement(freeTrainers.map((value) => (
      {value, weight: value[0].id === accounts.trainer.id ? SAMPLE_TRAINER_WEIGHT : 6000 / value[0].hourlyRateCents}
    )));
    for (const id of [space.id, trainer.id]) (busyTimes[id] ??= []).push({startAt, endAt});
    const columns = {facilityId: space.facilityId, spaceId: space.id, sport: intersection(trainer.sports, space.sports)[0]};
    const session = {trainer, athlete: faker.helpers.arrayElement(clients), startAt, minutes, columns};
    if (!faker.datatype.boolean(CANCELLATION_PROBABILITY)) return [session];
    return [{...session, refundCents: calculatePriceCents(trainer.hourlyRateCents, minutes), columns: {...columns, status: 'cancelled' as const}}];
  });
}

/** Sends a real request for the trainer's next open time at the facility, which stays pending. */
async function requestNextSession({stack}: SampleWorld, facility: SampleFacility, trainer: SampleTrainer, athlete: SampleUser): Promise<void> {
  const url = `/trainers/${trainer.id}/slots?minutes=60&facilityId=${facility.id}`;
  const days = (await stack.server.api.inject({url, headers: {authorization: `Bearer ${athlete.token}`}})).json<{starts: string[]}[]>();
  const [startAt] = days.flatMap(({starts}) => starts);
  if (startAt) await requestBooking(stack.context, athlete, buildBookingRequest({trainer, athlete, startAt, cardId: await addCard(stack, athlete)}));
}

/** Fills the facility from `historyDayCount` days ago into next week. Each trainer has their own clients, so that nobody is in two places at once. */
export async function insertRosterSessions(world: SampleWorld, facility: SampleFacility, trainers: SampleTrainer[], historyDayCount: number): Promise<void> {
  const {stack, faker} = world;
  const createClient = (): Promise<SampleUser> =>
    createAccount(stack, {name: `${faker.person.firstName()} ${faker.person.lastName()}`, age: faker.number.int({min: 13, max: 18})});
  const clientsByTrainer: ClientsByTrainer = new Map();
  for (const trainer of trainers) clientsByTrainer.set(trainer, await Promise.all(range(CLIENTS_PER_TRAINER).map(createClient)));

  const candidates = generateCandidates(world, facility, historyDayCount);
  const sessions = assignTrainers(world, candidates, clientsByTrainer, await loadBusyTimes(world, facility));
  const rows: BookingRow[] = [];
  for (const batch of chunk(sessions, INSERT_BATCH_SIZE)) rows.push(...await insertPaidBookings(stack, batch));
  for (const booking of rows.filter(({status}) => status === 'confirmed').slice(-NOTICE_COUNT)) await notifyFacilityOwner(stack.context, booking, 'confirmed');
  for (const trainer of trainers.slice(-PENDING_REQUEST_COUNT)) await requestNextSession(world, facility, trainer, await createClient());
}
