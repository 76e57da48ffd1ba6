import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createAccount, linkGuardian} from '#dev/factories/createAccount';
import {loadCityTable} from '#server/data/cityTable';
import {listMatchingPlaces} from '#server/services/PlaceService/resolvePlace';
import {suggestPlaces} from '#server/services/PlaceService/suggestPlaces';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack();

const sendGet = async (path, query, user) => stack.sendRequest(user ?? await createAccount(stack), 'GET', `${path}?${new URLSearchParams(query)}`);
const resolvePlace = async (query, user) => (await sendGet('/trainers', query, user)).body.place;
const listSuggestedLabels = async (text) => (await sendGet('/search/places', {text})).body.places.map(({label}) => label);

test.each([
  ['78701', 'Austin, TX 78701'],
  [' 78701-1234 ', 'Austin, TX 78701'],
  ['Austin, TX 78701', 'Austin, TX 78701'],
  ['11200 Lakeline Blvd, Austin TX 78701', 'Austin, TX 78701'],
  ['austin tx', 'Austin, TX'],
  ['Austin, Texas', 'Austin, TX'],
  ['AUSTIN', 'Austin, TX'],
  ['Austin, TX, USA', 'Austin, TX'],
  ['Ft. Worth', 'Fort Worth, TX'],
  ['St Petersburg FL', 'St. Petersburg, FL'],
  ['Mc Kinney', 'McKinney, TX'],
  ['winston salem', 'Winston-Salem, NC'],
  ['Winston-Salem North Carolina', 'Winston-Salem, NC'],
  ['Sandy Springs', 'Sandy Springs, GA'],
  ['The Woodlands', 'The Woodlands, TX'],
  ['San José', 'San Jose, CA'],
  ['Washington, D.C.', 'Washington, DC'],
])('"%s" resolves to %s', async (place, expectedLabel) => {
  expect(await resolvePlace({place})).toMatchObject({label: expectedLabel, centre: {lat: expect.any(Number)}});
});

test.each(['tx', 'Texas'])('"%s" resolves to the whole state', async (place) => {
  expect(await resolvePlace({place})).toMatchObject({label: 'Texas', centre: null, isLaunched: true});
});

test('a ZIP outside the launch states resolves and is marked as not launched', async () => {
  expect(await resolvePlace({place: '02134'})).toMatchObject({label: 'Allston, MA 02134', stateName: 'Massachusetts', isLaunched: false});
});

test.each(['00000', 'zzzz', '%_', 'constructor'])('"%s" is reported as not found', async (place) => {
  expect(await sendGet('/trainers', {place})).toMatchObject({status: 400, body: {fieldErrors: {place: expect.stringContaining('couldn’t find that place')}}});
});

test('searching for an ambiguous city asks for its state', async () => {
  expect((await sendGet('/trainers', {place: 'Columbus'})).body.message).toContain('Columbus, OH or Columbus, GA');
});

test('an ambiguous city offers its states, launch states first', async () => {
  const labels = await listSuggestedLabels('columbus');
  expect(labels[0]).toBe('Columbus, GA');
  expect(labels).toContain('Columbus, OH');
});

test.each([
  ['aus', 'Austin, TX'], ['ft w', 'Fort Worth, TX'], ['paris te', 'Paris, TX'], ['7870', 'Austin, TX 78701'], ['flor', 'Florida'],
])('"%s" is completed to %s', async (text, expectedLabel) => {
  expect((await listSuggestedLabels(text))[0]).toBe(expectedLabel);
});

test('the label of every city resolves to that city', () => {
  const labels = loadCityTable().map(({name, state}) => `${name}, ${state}`);
  expect(labels.filter((label) => listMatchingPlaces(stack.context, label).map((place) => place.label).join() !== label)).toEqual([]);
});

test('suggestions for any text are distinct', () => {
  fc.assert(fc.property(fc.string({unit: 'grapheme-ascii', maxLength: 12}), (text) => {
    const labels = suggestPlaces(stack.context, text).places.map(({label}) => label);
    expect(new Set(labels).size).toBe(labels.length);
  }));
});

test('a search without a place uses the profile ZIP', async () => {
  expect((await resolvePlace({}, await createAccount(stack, {zip: '30309'}))).label).toBe('Atlanta, GA 30309');
});

test('a device position becomes the centre and is named after the nearest ZIP', async () => {
  expect(await resolvePlace({lat: 29.77, lng: -95.41})).toMatchObject({label: 'Houston, TX 77007', centre: {lat: 29.77, lng: -95.41}});
});

test('a device position abroad falls back to the profile ZIP', async () => {
  expect((await resolvePlace({lat: 48.85, lng: 2.35})).label).toBe('Austin, TX 78701');
});

test('the device position of a child under 13 is ignored', async () => {
  const child = await createAccount(stack, {age: 11});
  await linkGuardian(stack, await createAccount(stack, {role: 'parent'}), child);
  expect((await resolvePlace({lat: 29.77, lng: -95.41}, child)).label).toBe('Austin, TX 78701');
});

test('the base map holds the counties, lakes and towns around the place', async () => {
  const {body} = await sendGet('/search/map', {place: 'West Palm Beach, FL'});
  expect(body.paths).toMatchObject({counties: expect.stringMatching(/^M/), lakes: expect.stringMatching(/^M/)});
  expect(body.towns[0].name).toBe('Miami');
});
