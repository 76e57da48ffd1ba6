import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount, createManagedChild} from '#dev/factories/createAccount';
import {buildDailyWindows, createOpenFacility, linkTrainer} from '#dev/factories/createFacility';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack();
const TOMORROW_AT_NINE = new Date('2027-03-02T15:00:00Z');
let athlete;
let trainer;

beforeEach(async () => {
  athlete = await createAccount(stack);
  trainer = await createTrainer(stack, {windows: buildDailyWindows(8, 11), profile: {sports: ['basketball', 'volleyball']}});
});

/** Returns the starts on 2 March as `HH:mm` in UTC. */
const listStarts = async (url) => (await stack.callApi(athlete, 'GET', url))[1].starts.map((start) => start.slice(11, 16));

describe('at a facility with one basketball court that opens at 09:00', () => {
  let facility;
  let location;

  beforeEach(async () => {
    facility = await createOpenFacility(stack, {windows: buildDailyWindows(9, 20), spaces: [{name: 'Court', sports: ['basketball']}]});
    ({location} = await linkTrainer(stack, facility, trainer));
  });

  const listFacilityStarts = (sport) => listStarts(`/trainers/${trainer.id}/slots?minutes=60&facilityId=${facility.id}&sport=${sport}`);

  test('starts before opening are not offered', async () => {
    expect(await listFacilityStarts('basketball')).toEqual(['15:00', '15:30', '16:00']);
  });

  test('starts at which the court is taken are not offered', async () => {
    const columns = {facilityId: facility.id, spaceId: facility.spaces[0].id};
    await insertPaidBooking(stack, {trainer: await createTrainer(stack), athlete, startAt: TOMORROW_AT_NINE, columns});
    expect(await listFacilityStarts('basketball')).toEqual(['16:00']);
  });

  test('a sport without a space has no starts', async () => {
    expect(await listFacilityStarts('volleyball')).toEqual([]);
  });

  test('the trainer cannot remove the facility as a place', async () => {
    expect((await stack.sendRequest(trainer, 'DELETE', `/availability/locations/${location.id}`)).status).toBe(404);
  });
});

describe('slots for a move', () => {
  test('include starts that overlap the booking, but not its own start', async () => {
    const {id} = await insertPaidBooking(stack, {trainer, athlete, startAt: TOMORROW_AT_NINE});
    expect(await listStarts(`/bookings/${id}/slots`)).toEqual(['14:00', '14:30', '15:30', '16:00']);
  });

  test('are not found for a stranger', async () => {
    const {id} = await insertPaidBooking(stack, {trainer, athlete, startAt: TOMORROW_AT_NINE});
    expect((await stack.sendRequest(await createAccount(stack), 'GET', `/bookings/${id}/slots`)).status).toBe(404);
  });
});

describe('the booking form', () => {
  test('lists the viewer’s children and the trainer’s places', async () => {
    const parent = await createAccount(stack, {role: 'parent'});
    const child = await createManagedChild(stack, parent, 'Riley Kessler', 14);
    expect(await stack.callApi(parent, 'GET', `/trainers/${trainer.id}/booking-form`))
      .toMatchObject({trainer: {hourlyRateCents: 6000}, athletes: [{id: child.id, age: 14}], locations: [{id: trainer.location.id}]});
  });

  test('is not found for an unlisted trainer', async () => {
    const {id} = await createTrainer(stack, {profile: {verification: 'pending'}});
    expect((await stack.sendRequest(athlete, 'GET', `/trainers/${id}/booking-form`)).status).toBe(404);
  });
});
