import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount, createManagedChild} from '#dev/factories/createAccount';
import {addTeamPlayer, createSampleTeam} from '#dev/factories/createTeam';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {setUpStack} from '#test/server/support/setUpStack';
import {createTeamHelpers} from './support';

const stack = setUpStack();
const {addFamily, createEvent, updateEvent} = createTeamHelpers(stack);
const GAME = {kind: 'game', opponent: 'Storm', date: '2027-03-06', startTime: '09:00', endTime: '12:00'};
let team;
let family;
let game;

const listAgenda = async (user = family.guardian) => (await stack.callApi(user, 'GET', '/agenda')).items;
const requestClashes = (user, startAt) => stack.sendRequest(user, 'GET', `/agenda/clashes?athleteId=${family.child.id}&startAt=${startAt}&minutes=60`);

beforeEach(async () => {
  team = await createSampleTeam(stack);
  family = await addFamily(team);
  game = await createEvent(team, GAME);
});

test('a child’s session during their game is marked as a clash', async () => {
  await insertPaidBooking(stack, {trainer: await createTrainer(stack), athlete: family.child, payer: family.guardian, startAt: new Date('2027-03-06T16:00Z')});
  expect(await listAgenda()).toMatchObject([
    {title: 'vs Storm', clashes: [{label: 'Session with Taylor Brookhaven', isSamePerson: true}]},
    {kind: 'session', clashes: [{label: 'Lakeway Lynx: vs Storm', isSamePerson: true}]},
  ]);
});

test('a guardian’s agenda covers every child', async () => {
  const otherTeam = await createSampleTeam(stack);
  await addTeamPlayer(stack, otherTeam, await createManagedChild(stack, family.guardian, 'Bo Lindqvist', 9));
  await createEvent(otherTeam, {...GAME, startTime: '10:00'});
  expect(await listAgenda()).toMatchObject([
    {people: [{name: 'Kit Lindqvist'}], clashes: [{isSamePerson: false}]},
    {people: [{name: 'Bo Lindqvist'}], clashes: [{isSamePerson: false}]},
  ]);
});

test('a clash is marked across a page boundary', async () => {
  const otherTeam = await createSampleTeam(stack, {coach: team.coach});
  await createEvent(team, {date: '2027-03-09', repeatUntil: '2027-06-15'});
  await createEvent(otherTeam, {date: '2027-03-09', repeatUntil: '2027-06-15', startTime: '19:00'});
  const first = await stack.callApi(team.coach, 'GET', '/agenda');
  const second = await stack.callApi(team.coach, 'GET', `/agenda?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({clashes}) => clashes.length)).toEqual([0, ...Array(30).fill(1)]);
});

test('an archived team’s events leave the agenda', async () => {
  await stack.callApi(team.coach, 'PUT', `/teams/${team.id}/archived`, {isArchived: true});
  expect(await listAgenda()).toEqual([]);
});

test.each([['14:00', 0], ['14:30', 1], ['17:30', 1], ['18:00', 0]])('a session at %s UTC has %i clashes with a game from 15:00 to 18:00', async (time, count) => {
  expect((await requestClashes(family.guardian, `2027-03-06T${time}:00Z`)).body).toHaveLength(count);
});

test('clashes of another family’s child are not found', async () => {
  expect((await requestClashes(await createAccount(stack), '2027-03-06T15:00:00Z')).status).toBe(404);
});

describe('the calendar feed', () => {
  let feedPath;

  const fetchFeed = () => stack.sendRequest(null, 'GET', feedPath);
  const readProperty = async (name) => (await fetchFeed()).body.match(new RegExp(`^${name}:(.*)`, 'm'))?.[1];

  beforeEach(async () => {
    feedPath = new URL((await stack.callApi(family.guardian, 'POST', '/me/calendar-feed')).url).pathname;
  });

  test('T1: a game moved twice keeps its UID, and its SEQUENCE goes 0, 1, 2', async () => {
    const readVersion = async () => [await readProperty('UID'), await readProperty('SEQUENCE')];
    const versions = [await readVersion()];
    for (const startTime of ['10:00', '11:00']) {
      await updateEvent(team, game, {...GAME, startTime});
      versions.push(await readVersion());
    }
    expect(versions).toEqual([[game.id, '0'], [game.id, '1'], [game.id, '2']]);
  });

  test('T2: fetched by its token while signed out, it has the events’ titles', async () => {
    expect(await readProperty('SUMMARY')).toBe('Lakeway Lynx: vs Storm (Kit)');
  });

  test.each([
    ['gives a trainer the family’s address for an upcoming session', '2027-03-03', true],
    ['hides the family’s address from a trainer after the session', '2027-02-26', false],
  ])('%s', async (title, date, expected) => {
    const trainer = await createTrainer(stack);
    const columns = {locationId: null, isOwnAddress: true, locationName: '12 Elm St', locationAddress: '12 Elm St'};
    await insertPaidBooking(stack, {trainer, athlete: family.child, payer: family.guardian, startAt: new Date(`${date}T16:00Z`), columns});
    feedPath = new URL((await stack.callApi(trainer, 'POST', '/me/calendar-feed')).url).pathname;
    expect((await fetchFeed()).body.includes('12 Elm St')).toBe(expected);
  });

  test('gives times in UTC', async () => {
    expect(await readProperty('DTSTART')).toBe('20270306T150000Z');
  });

  test('shows an undecided time as a whole day', async () => {
    await updateEvent(team, game, {...GAME, isTimeTbd: true});
    expect([await readProperty('DTSTART;VALUE=DATE'), await readProperty('DTEND;VALUE=DATE')]).toEqual(['20270306', '20270307']);
  });

  test('names the calendar and asks for an hourly refresh', async () => {
    expect([await readProperty('X-WR-CALNAME'), await readProperty('REFRESH-INTERVAL;VALUE=DURATION')]).toEqual(['Repside', 'PT1H']);
  });

  test('escapes separators and line breaks in notes', async () => {
    await updateEvent(team, game, {...GAME, notes: 'Gate 2; lot A, B\rEND:VEVENT\r\nBring water'});
    expect(await readProperty('DESCRIPTION')).toBe(String.raw`Gate 2\; lot A\, B\nEND:VEVENT\nBring water`);
  });

  test('marks a cancelled event', async () => {
    await stack.callApi(team.coach, 'POST', `/team-events/${game.id}/cancel`, {scope: 'one'});
    expect(await readProperty('STATUS')).toBe('CANCELLED');
  });

  test.each(['DELETE', 'POST'])('stops working after %s /me/calendar-feed', async (method) => {
    await stack.callApi(family.guardian, method, '/me/calendar-feed');
    expect((await fetchFeed()).status).toBe(404);
  });
});
