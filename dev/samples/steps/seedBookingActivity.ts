import {addLocalDays, getLocalDate, HOUR_MS, resolveInstant} from '@repside/contract/time';
import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {subHours} from 'date-fns/subHours';
import {buildBookingRequest, type BookingRequestOptions} from '#dev/factories/buildBookingRequest';
import {addCard, type SampleUser} from '#dev/factories/createAccount';
import {type SampleTrainer} from '#dev/factories/createTrainer';
import {type BookingOptions, insertPaidBooking} from '#dev/factories/insertBooking';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {type LocalStack} from '#dev/startLocalStack';
import {listSlotDays} from '#server/services/AvailabilityService/openSlots';
import {advanceBooking} from '#server/services/BookingService/advanceBooking';
import {cancelBooking, confirmBooking, declineBooking} from '#server/services/BookingService/bookingActions';
import {listAthleteOverlaps} from '#server/services/BookingService/athleteSessions';
import {getBooking} from '#server/services/BookingService/getBooking';
import {proposeMove} from '#server/services/BookingService/moveBooking';
import {reportProblem} from '#server/services/BookingService/problemReports';
import {requestBooking} from '#server/services/BookingService/requestBooking';
import {listCards} from '#server/services/CardService/savedCards';

interface SampleRequest extends Pick<BookingRequestOptions, 'trainer' | 'minutes' | 'note' | 'sport'> {
  athlete: SampleUser;
  payer?: SampleUser;
  daysAhead: number;
}

// Between the starts that seedBookingHistory uses.
const PAST_SESSION_OFFSET_MINUTES = 60;

/** The first start at least `daysAhead` days away at which both the trainer and the athlete are free. */
async function findFreeStart({context}: LocalStack, {trainer, athlete, daysAhead, minutes = 60}: SampleRequest): Promise<Date> {
  const earliestStart = addDays(context.clock.now(), daysAhead);
  const days = await listSlotDays(context, {trainerId: trainer.id, minutes, dayCount: 30});
  for (const startAt of days.flatMap(({starts}) => starts).filter((start) => start >= earliestStart)) {
    if ((await listAthleteOverlaps(context, {athleteId: athlete.id, startAt, minutes})).length === 0) return startAt;
  }
  throw new Error(`Trainer ${trainer.name} has no free start ${daysAhead} or more days ahead`);
}

async function requestSession(stack: LocalStack, request: SampleRequest): Promise<string> {
  const {daysAhead, payer = request.athlete, ...options} = request;
  const cardId = (await listCards(stack.context, payer.id))[0]?.id ?? await addCard(stack, payer);
  return requestBooking(stack.context, payer, buildBookingRequest({...options, cardId, startAt: await findFreeStart(stack, request)}));
}

async function bookSession(stack: LocalStack, request: SampleRequest): Promise<string> {
  const bookingId = await requestSession(stack, request);
  stack.clock.offsetMs += HOUR_MS / 2;
  await confirmBooking(stack.context, request.trainer, bookingId);
  return bookingId;
}

function getYesterdayStart({clock}: LocalStack, {timeZone, windows}: SampleTrainer): Date {
  return resolveInstant(addLocalDays(getLocalDate(clock.now(), timeZone), -1), (windows[0]?.startMinute ?? 0) + PAST_SESSION_OFFSET_MINUTES, timeZone);
}

async function insertSession(stack: LocalStack, options: BookingOptions): Promise<string> {
  const booking = await insertPaidBooking(stack, options);
  if (!booking) throw new Error(`The sample session at ${options.startAt.toISOString()} overlaps another`);
  return booking.id;
}

/** Replays the last two days of the sample accounts through the real services, so that their notices, timelines and ledgers exist. */
export async function seedBookingActivity({stack, accounts: {athlete: jordan, parent}, trainers, children, athletes}: SampleWorld): Promise<void> {
  const {context, clock} = stack;
  const [maya, secondTrainer, , fourthTrainer] = trainers;
  const [riley, sam] = children;
  const [firstClient, secondClient] = athletes;
  if (!maya || !secondTrainer || !fourthTrainer || !riley || !sam || !firstClient || !secondClient) throw new Error('The sample world has too few people');
  const getHoursAgo = (hours: number): Date => subHours(clock.now(), hours);
  const cancelledStart = getYesterdayStart(stack, maya);
  const reportedStart = getYesterdayStart(stack, fourthTrainer);

  const events: [Date, () => Promise<string>][] = [
    [getHoursAgo(50), () => bookSession(stack, {trainer: maya, athlete: jordan, daysAhead: 4, note: 'Varsity tryouts are in three weeks.'})],
    [getHoursAgo(46), () => bookSession(stack, {trainer: maya, athlete: sam, payer: parent, daysAhead: 4, sport: maya.sports.at(-1)})],
    [getHoursAgo(30), async () => {
      const bookingId = await requestSession(stack, {trainer: fourthTrainer, athlete: jordan, daysAhead: 2});
      await declineBooking(context, fourthTrainer, bookingId, {reason: 'schedule', message: ''});
      return bookingId;
    }],
    [subHours(cancelledStart, 2), async () => {
      const bookingId = await insertSession(stack, {trainer: maya, athlete: riley, payer: parent, startAt: cancelledStart});
      const {refundQuoteCents} = await getBooking(context, parent, bookingId);
      await cancelBooking(context, parent, bookingId, {refundCents: refundQuoteCents ?? 0, reason: null, message: ''});
      return bookingId;
    }],
    [addHours(reportedStart, 3), async () => {
      const bookingId = await insertSession(stack, {trainer: fourthTrainer, athlete: sam, payer: parent, startAt: reportedStart});
      await reportProblem(context, parent, bookingId, {reason: 'no_show', details: 'We waited 30 minutes by the main gate and nobody came.'});
      return bookingId;
    }],
    [getHoursAgo(9), async () => {
      const request = {trainer: maya, athlete: firstClient, daysAhead: 4};
      const bookingId = await bookSession(stack, request);
      await proposeMove(context, firstClient, bookingId, await findFreeStart(stack, {...request, daysAhead: 6}));
      return bookingId;
    }],
    [getHoursAgo(7), async () => {
      const request = {trainer: secondTrainer, athlete: sam, payer: parent, daysAhead: 4};
      const bookingId = await bookSession(stack, request);
      await proposeMove(context, secondTrainer, bookingId, await findFreeStart(stack, {...request, daysAhead: 7}));
      return bookingId;
    }],
    [getHoursAgo(3), () => requestSession(stack, {
      trainer: maya, athlete: riley, payer: parent, daysAhead: 3, minutes: 90, note: 'Riley wants to work on left-hand layups.',
    })],
    [getHoursAgo(2), () => requestSession(stack, {trainer: secondTrainer, athlete: jordan, daysAhead: 5})],
    [getHoursAgo(1), () => requestSession(stack, {trainer: maya, athlete: secondClient, daysAhead: 5, sport: maya.sports.at(-1)})],
  ];

  const bookingIds = [];
  for (const [instant, runEvent] of events.toSorted(([left], [right]) => left.getTime() - right.getTime())) {
    clock.offsetMs += instant.getTime() - clock.now().getTime();
    bookingIds.push(await runEvent());
  }
  clock.offsetMs = 0;
  // Job delays were computed from the shifted clock.
  for (const bookingId of bookingIds) await advanceBooking(context, {bookingId});
}
