import {expect, test} from 'vitest';
import {createTrainer} from '#dev/factories/createTrainer';
import {setUpScenario} from './setUpScenario';

const scenario = setUpScenario();

// Between 13 and 14 miles from the default trainer's ZIP code.
const MANOR_ADDRESS = '12 Elm St, Manor, TX 78653';

const requestAtAddress = async (address, options) => (await scenario.sendBookingRequest({locationId: null, address, ...options})).body;
const createTrainerWithRadius = (travelRadiusMi) => createTrainer(scenario.stack, {profile: {travelRadiusMi}});

test('an adult can train at their own address', async () => {
  const booking = await requestAtAddress(' 12  Elm St, Austin 78704 ');
  expect(await scenario.getBooking(booking, scenario.trainer)).toMatchObject({locationId: null, locationAddress: '12 Elm St, Austin 78704'});
});

test('a minor with no guardian cannot train at their own address', async () => {
  const minor = await scenario.createPayingAthlete({age: 16});
  expect((await requestAtAddress('12 Elm St, Austin 78704', minor)).fieldErrors).toHaveProperty('locationId');
});

test('an address within the travel radius is accepted', async () => {
  expect((await requestAtAddress(MANOR_ADDRESS, {trainer: await createTrainerWithRadius(15)})).status).toBe('pending');
});

test('an address beyond the travel radius is refused before the card is used', async () => {
  const {fieldErrors} = await requestAtAddress(MANOR_ADDRESS, {trainer: await createTrainerWithRadius(10)});
  expect(fieldErrors).toEqual({address: 'Manor, TX 78653 is 14 miles from Taylor, who travels up to 10'});
  expect(scenario.listIntents()).toEqual([]);
});

test.each([
  ['12 Elm St, Austin', 'Add the ZIP code at the end, so we can check that Taylor travels there'],
  ['12 Elm St, Austin, TX 00000', 'We couldn’t find the ZIP code 00000'],
  ['78704', 'Enter the street, city and ZIP code'],
])('"%s" is refused with "%s"', async (address, expectedMessage) => {
  expect((await requestAtAddress(address)).fieldErrors).toEqual({address: expectedMessage});
});
