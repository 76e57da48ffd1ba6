import {expect, test} from 'vitest';
import {createAccount, createManagedChild} from '#dev/factories/createAccount';
import {createPublishedVideo} from '#dev/factories/createVideo';
import {findPrivateDetail} from '#server/rules/videoCaptions';
import {setUpStack} from '#test/server/support/setUpStack';

const NOW = new Date('2027-03-01T15:00:00Z');
const MINOR = {name: 'Noa Núñez', city: 'Round Rock', zip: '78664', birthDate: '2012-01-15', timeZone: 'America/Chicago'};

const stack = setUpStack();

test.each([
  ['noa nunez, class of 2030', 'a last name (Núñez)'],
  ['#NoaNunez', 'a last name (Núñez)'],
  ['Best guard in ROUND ROCK!', 'a home town (Round Rock)'],
  ['#RoundRock', 'a home town (Round Rock)'],
  ['#roundrock', 'a home town (Round Rock)'],
  ['#noanunez', 'a last name (Núñez)'],
  ['Repping the 78664', 'a ZIP code'],
  ['Text me (512) 555-0142', 'a phone number'],
  ['5125550142', 'a phone number'],
  ['+15125550142', 'a phone number'],
  ['Follow @noahoops', 'an @handle or an e-mail address'],
  ['Coaches: hoops@example.org', 'an @handle or an e-mail address'],
  ['More at example.com/hoops', 'a link'],
])('a minor’s caption "%s" reveals %s', (caption, expectedDetail) => {
  expect(findPrivateDetail(caption, MINOR, NOW)).toBe(expectedDetail);
});

test.each([
  ['', {}],
  ['Noa with 24 points, 3-2-2027, 400 m in 58.12', {}],
  ['Won 61-58 @ home, second round', {}],
  ['Keeping the ball low', {name: 'Noa Ball'}],
  ['Austin for three', {name: 'Austin Reed', city: 'Austin'}],
  ['First start', {name: 'Noa'}],
])('a minor’s caption "%s" is accepted for %o', (caption, overrides) => {
  expect(findPrivateDetail(caption, {...MINOR, ...overrides}, NOW)).toBeUndefined();
});

test('a last name that is a common word is found after the first name', () => {
  expect(findPrivateDetail('noa ball highlights', {...MINOR, name: 'Noa Ball'}, NOW)).toBe('a last name (Ball)');
});

test('a home town with an inner capital is found in lower case', () => {
  expect(findPrivateDetail('mckinney made', {...MINOR, city: 'McKinney'}, NOW)).toBe('a home town (McKinney)');
});

test('an adult’s caption is not checked', () => {
  expect(findPrivateDetail('Noa Núñez, Round Rock', {...MINOR, birthDate: '2009-03-01'}, NOW)).toBeUndefined();
});

test('a guardian cannot post a caption with the child’s last name', async () => {
  const parent = await createAccount(stack, {role: 'parent'});
  const child = await createManagedChild(stack, parent, 'Kit Okonkwo', 14);
  const newVideo = {authorId: child.id, kind: 'highlight', sport: 'soccer', caption: 'Kit Okonkwo scores', sizeBytes: 100};
  const {body} = await stack.sendRequest(parent, 'POST', '/videos', newVideo);
  expect(body.fieldErrors).toEqual({caption: 'Under 18, a caption can’t include a last name (Okonkwo). Everyone can read it.'});
});

test('a minor cannot edit their home town into a caption', async () => {
  const athlete = await createAccount(stack, {age: 15, zip: '30030'});
  const video = await createPublishedVideo(stack, athlete);
  const {body} = await stack.sendRequest(athlete, 'PATCH', `/videos/${video.id}`, {caption: 'Decatur’s finest'});
  expect(body.fieldErrors).toHaveProperty('caption');
});
