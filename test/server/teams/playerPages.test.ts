import {range} from 'es-toolkit';
import {beforeAll, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {addTeamPlayer, createSampleTeam} from '#dev/factories/createTeam';
import {setUpStack} from '#test/server/support/setUpStack';
import {createTeamHelpers} from './support';

const ACCEPTED_NAMES = ['Álvaro Núñez', ...range(10, 38).map((number) => `Player ${number}`), 'Sam Twin', 'Sam Twin', 'Zoë Quill'];

const stack = setUpStack();
const {createEvent, joinTeam, listPlayers} = createTeamHelpers(stack);
let team;
let players;
let eventUrl;
let announcementUrl;

/** Follows `nextCursor` to the last page, and returns the names on each page. */
async function listPageNames(user, url, query = {}) {
  const {items, nextCursor} = await stack.callApi(user, 'GET', `${url}?${new URLSearchParams(query)}`);
  const names = items.map(({name}) => name);
  return nextCursor ? [names, ...await listPageNames(user, url, {...query, cursor: nextCursor})] : [names];
}

const listNames = async (user, url, query) => (await listPageNames(user, url, query)).flat();

beforeAll(async () => {
  team = await createSampleTeam(stack);
  players = await Promise.all(ACCEPTED_NAMES.map(async (name) => {
    const athlete = await createAccount(stack, {name});
    return {athlete, member: await addTeamPlayer(stack, team, athlete)};
  }));
  await joinTeam(team, await createAccount(stack, {name: 'Wren Waiting'}));
  await stack.callApi(team.coach, 'POST', `/teams/${team.id}/members`, {name: 'Abe Invited', email: 'abe@example.com'});

  const [{athlete, member}] = players;
  eventUrl = `/team-events/${(await createEvent(team)).id}`;
  await stack.callApi(athlete, 'PUT', `${eventUrl}/answer`, {memberId: member.id, answer: 'out'});
  const {id} = await stack.callApi(team.coach, 'POST', `/teams/${team.id}/announcements`, {text: 'Hello', isPinned: false});
  await stack.callApi(athlete, 'POST', `/teams/${team.id}/announcements/seen`, {announcementIds: [id]});
  announcementUrl = `/announcements/${id}`;
});

test('a roster page holds 30 players', async () => {
  expect((await listPageNames(team.coach, `/teams/${team.id}/roster`)).map(({length}) => length)).toEqual([30, 4]);
});

test('roster pages list joiners, then players by name, then invited players', async () => {
  expect(await listNames(team.coach, `/teams/${team.id}/roster`)).toEqual(['Wren Waiting', ...ACCEPTED_NAMES, 'Abe Invited']);
});

test('a player’s roster pages list accepted players only', async () => {
  expect(await listNames(players[0].athlete, `/teams/${team.id}/roster`)).toEqual(ACCEPTED_NAMES);
});

test.each([
  [' ZOE  q', ['Zoë Quill']],
  ['núñez', ['Álvaro Núñez']],
  ['%', []],
])('a roster search for "%s" finds %j', async (text, expectedNames) => {
  expect(await listNames(team.coach, `/teams/${team.id}/roster`, {text})).toEqual(expectedNames);
});

test('a player’s search does not find an invited player', async () => {
  expect(await listNames(players[0].athlete, `/teams/${team.id}/roster`, {text: 'Abe'})).toEqual([]);
});

test('a renamed player moves in the roster’s order', async () => {
  const smallTeam = await createSampleTeam(stack);
  const athletes = [await createAccount(stack, {name: 'Ada First'}), await createAccount(stack, {name: 'Bo Second'})];
  for (const athlete of athletes) await addTeamPlayer(stack, smallTeam, athlete);
  await stack.context.pool.query(`update users set name = 'Cy Third' where id = $1`, [athletes[0].id]);
  expect(await listPlayers(smallTeam)).toMatchObject([{name: 'Bo Second'}, {name: 'Cy Third'}]);
});

test.each([
  ['all', ACCEPTED_NAMES],
  ['out', ACCEPTED_NAMES.slice(0, 1)],
  ['noReply', ACCEPTED_NAMES.slice(1)],
])('an event’s pages for the filter "%s" list each matching player once', async (answer, expectedNames) => {
  expect(await listNames(team.coach, `${eventUrl}/players`, {answer})).toEqual(expectedNames);
});

test.each([
  ['all', ACCEPTED_NAMES],
  ['unseen', ACCEPTED_NAMES.slice(1)],
])('an announcement’s reader pages for the scope "%s" list each matching player once', async (scope, expectedNames) => {
  expect(await listNames(team.coach, `${announcementUrl}/readers`, {scope})).toEqual(expectedNames);
});
