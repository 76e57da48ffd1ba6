import {DAY_MS} from '@repside/contract/time';
import {range} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {createAccount, createManagedChild, linkGuardian} from '#dev/factories/createAccount';
import {addTeamPlayer, createSampleTeam} from '#dev/factories/createTeam';
import {setUpStack} from '#test/server/support/setUpStack';
import {createTeamHelpers} from './support';

const stack = setUpStack();
const {addFamily, joinTeam, getDashboard, listPlayers, listNoticeTitles} = createTeamHelpers(stack);
let team;
let athlete;

const invitePlayer = (name, email) => stack.callApi(team.coach, 'POST', `/teams/${team.id}/members`, {name, email});

beforeEach(async () => {
  team = await createSampleTeam(stack);
  athlete = await createAccount(stack, {name: 'Noa Hallowell', age: 14});
  await linkGuardian(stack, await createAccount(stack, {role: 'parent'}), athlete);
});

test('an invite code has 8 characters and none that look alike', () => {
  expect(team.inviteCode).toMatch(/^[^0O1IL2Z5S68BUVa-z]{8}$/);
});

test('a code is accepted in lower case and with spaces', async () => {
  const inviteCode = ` ${team.inviteCode.slice(0, 4)} ${team.inviteCode.slice(4)} `.toLowerCase();
  expect((await joinTeam({inviteCode}, athlete)).body).toEqual({teamId: team.id});
});

test('a joiner is in the roster preview of the coach’s home at once, marked new', async () => {
  await joinTeam(team, athlete);
  const {teams} = await stack.callApi(team.coach, 'GET', '/coach/home');
  expect(teams[0].team).toMatchObject({waitingCount: 1, rosterPreview: [{name: 'Noa Hallowell', isNew: true}]});
});

test('joining twice at once adds one member', async () => {
  await Promise.all([joinTeam(team, athlete), joinTeam(team, athlete)]);
  expect(await listPlayers(team)).toHaveLength(1);
});

test('accepting a joiner makes them a member', async () => {
  await joinTeam(team, athlete);
  await stack.callApi(team.coach, 'POST', `/team-members/${(await listPlayers(team))[0].id}/accept`);
  expect((await getDashboard(team, athlete)).team.role).toBe('member');
});

test('regenerating the code invalidates the old one', async () => {
  await stack.callApi(team.coach, 'POST', `/teams/${team.id}/code`);
  expect((await joinTeam(team, athlete)).body.fieldErrors.code).toMatch(/^No team has that code/);
  expect((await joinTeam((await getDashboard(team)).team, athlete)).status).toBe(200);
});

test('after 20 guesses even the right code is rate-limited', async () => {
  for (const index of range(20)) await stack.sendRequest(athlete, 'GET', `/team-codes/${10_000_000 + index}`);
  expect((await joinTeam(team, athlete)).status).toBe(429);
});

test('nobody joins for another family’s child', async () => {
  expect((await joinTeam(team, await createAccount(stack, {role: 'parent'}), athlete)).status).toBe(404);
});

test('an invited address is accepted automatically', async () => {
  await invitePlayer('Noah H', athlete.email.toUpperCase());
  await joinTeam(team, athlete);
  expect(await listPlayers(team)).toMatchObject([{name: 'Noa Hallowell', status: 'accepted'}]);
});

test('a child does not claim the invitation of a sibling', async () => {
  const guardian = await createAccount(stack, {role: 'parent'});
  await createManagedChild(stack, guardian, 'Zoë Quillfeather', 13);
  await invitePlayer('Zoe Quillfeather', guardian.email);
  await joinTeam(team, guardian, await createManagedChild(stack, guardian, 'Max Quillfeather', 12));
  expect(await listPlayers(team)).toMatchObject([{name: 'Max Quillfeather', status: 'waiting'}, {name: 'Zoe Quillfeather', status: 'unclaimed'}]);
});

test('a joiner claims their own invitation among two with their first name', async () => {
  await invitePlayer('Noa Brandvold', athlete.email);
  await invitePlayer('Noa Hallowell', athlete.email);
  await joinTeam(team, athlete);
  expect(await listPlayers(team)).toMatchObject([{name: 'Noa Hallowell', status: 'accepted'}, {name: 'Noa Brandvold', status: 'unclaimed'}]);
});

test('accepting a joiner merges the unclaimed member of the same name', async () => {
  await invitePlayer('noa hallowell', 'other@example.com');
  await joinTeam(team, athlete);
  const joiner = (await listPlayers(team)).find(({status}) => status === 'waiting');
  await stack.callApi(team.coach, 'POST', `/team-members/${joiner.id}/accept`);
  expect(await listPlayers(team)).toMatchObject([{name: 'Noa Hallowell', status: 'accepted'}]);
});

test('an invited player who was removed waits when they join again', async () => {
  await invitePlayer(athlete.name, athlete.email);
  await joinTeam(team, athlete);
  await stack.callApi(team.coach, 'DELETE', `/team-members/${(await listPlayers(team))[0].id}`);
  await joinTeam(team, athlete);
  expect((await getDashboard(team, athlete)).team.role).toBe('waiting');
});

test('an invitation is listed as sent for the coach and as received for the address', async () => {
  await invitePlayer(athlete.name, athlete.email);
  expect(await stack.callApi(team.coach, 'GET', '/invites')).toMatchObject([{direction: 'sent', title: athlete.name, status: 'pending'}]);
  expect(await stack.callApi(athlete, 'GET', '/invites')).toMatchObject([{direction: 'received', path: `/join/${team.inviteCode}`}]);
});

test('the coach is warned once before an unclaimed member is erased', async () => {
  await invitePlayer('Nico Ferrowind', 'ferrowind@example.com');
  await stack.advanceClock(27 * DAY_MS);
  await stack.runScheduledJob('erase_expired_team_invitations');
  await stack.runScheduledJob('erase_expired_team_invitations');
  expect(await listNoticeTitles(team.coach)).toEqual(['1 unclaimed place will be erased in 3 days']);
});

test('an unclaimed member is erased after 30 days, with a notice', async () => {
  await invitePlayer('Nico Ferrowind', 'ferrowind@example.com');
  await invitePlayer(athlete.name, athlete.email);
  await joinTeam(team, athlete);
  await stack.advanceClock(30 * DAY_MS);
  await stack.runScheduledJob('erase_expired_team_invitations');
  expect(await listPlayers(team)).toMatchObject([{name: athlete.name}]);
  expect(await listNoticeTitles(team.coach)).toContain('1 unclaimed place erased');
});

test('a guardian takes their child off the team', async () => {
  const {guardian, member} = await addFamily(team);
  await stack.callApi(guardian, 'DELETE', `/team-members/${member.id}`);
  expect(await listPlayers(team)).toEqual([]);
  expect(await listNoticeTitles(team.coach)).toEqual(['Kit Lindqvist left Lakeway Lynx']);
});

test.each(['00', '0'])('jersey number %s is stored as typed', async (jerseyNumber) => {
  const member = await addTeamPlayer(stack, team, athlete);
  await stack.callApi(team.coach, 'PUT', `/team-members/${member.id}`, {jerseyNumber, position: 'Guard', contactPhone: ''});
  expect(await listPlayers(team)).toMatchObject([{jerseyNumber}]);
});

test.each([[14, false], [15, true]])('at age %i, the over-age flag for 14U is %s', async (age, isOverAge) => {
  await addFamily(team, {age});
  expect(await listPlayers(team)).toMatchObject([{age, isOverAge}]);
});
