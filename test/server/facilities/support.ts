import {buildBookingRequest} from '#dev/factories/buildBookingRequest';
import {addCard, createAccount} from '#dev/factories/createAccount';
import {createOpenFacility, linkTrainer} from '#dev/factories/createFacility';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBooking} from '#dev/factories/insertBooking';

/** Wednesday 3 March 2027, 16:00 in Austin: two days after the test clock starts. */
export const WEDNESDAY_4_PM = '2027-03-03T22:00:00.000Z';

export const WEDNESDAY_CLOSURE = {
  spaceId: null, startDate: '2027-03-03', endDate: '2027-03-03', startMinute: 0, endMinute: 1440, weekCount: 1, reason: '', acceptedClashCount: 0,
};

/** Creates a facility with one linked trainer, and helpers that act on it. */
export async function createVenue(stack, options) {
  const facility = await createOpenFacility(stack, options);
  const addTrainer = async (trainerOptions) =>
    linkTrainer(stack, facility, await createTrainer(stack, {profile: {sports: facility.sports}, ...trainerOptions}));
  const defaultTrainer = await addTrainer();
  const url = `/facilities/${facility.id}`;
  return {
    ...facility,
    url,
    trainer: defaultTrainer,
    addTrainer,
    callApi: (method, path, body) => stack.callApi(facility.owner, method, url + path, body),
    sendRequest: (method, path, body) => stack.sendRequest(facility.owner, method, url + path, body),

    /** Requests a session through the API as a new athlete. Returns the response and that athlete. */
    async requestSession({trainer = defaultTrainer, startAt = WEDNESDAY_4_PM, ...overrides} = {}) {
      const athlete = await createAccount(stack, {name: 'Riley Kimball'});
      const request = buildBookingRequest({trainer, athlete, startAt, cardId: await addCard(stack, athlete), ...overrides});
      return {...await stack.sendRequest(athlete, 'POST', '/bookings', request), athlete};
    },

    /** Writes a paid session directly, so that it can lie in the past. */
    async insertSession(startAt, {trainer = defaultTrainer, spaceIndex = 0, athlete, status, ...booking} = {}) {
      const columns = {facilityId: facility.id, spaceId: facility.spaces[spaceIndex].id, ...(status && {status})};
      return insertPaidBooking(stack, {trainer, athlete: athlete ?? await createAccount(stack), startAt: new Date(startAt), columns, ...booking});
    },

    async listStarts(date, minutes = 60) {
      const days = await stack.callApi(await createAccount(stack), 'GET', `/trainers/${defaultTrainer.id}/slots?minutes=${minutes}&facilityId=${facility.id}`);
      return days.find((day) => day.date === date).starts;
    },

    async unlinkTrainer(trainer = defaultTrainer) {
      const [link] = await stack.callApi(trainer, 'GET', '/facility-links');
      await stack.callApi(trainer, 'DELETE', `/facility-links/${link.id}`);
    },
  };
}

export const listActivityTitles = async (stack, user) => (await stack.callApi(user, 'GET', '/activities')).items.map(({title}) => title);
