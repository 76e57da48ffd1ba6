import {omit} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {createAccount, createManagedChild} from '#dev/factories/createAccount';
import {createSampleTeam} from '#dev/factories/createTeam';
import {setUpStack} from '#test/server/support/setUpStack';
import {buildFileForm, createTeamHelpers, readImportSample} from './support';

const stack = setUpStack();
const {addFamily, createEvent, importFile, joinTeam, listEvents, listPlayers} = createTeamHelpers(stack);
const [ROSTER_A, ROSTER_B, SCHEDULE] = ['roster-a.csv', 'roster-b.csv', 'schedule.csv'].map(readImportSample);
const EXPECTED_PLAYERS = [
  {name: 'José Peñabrook', jerseyNumber: '23', age: 14},
  {name: 'Max Quillfeather', jerseyNumber: '7', age: 12},
  {name: 'Ty O\'Varrow, Jr.', jerseyNumber: '0', age: 13},
  {name: 'Zoë Quillfeather', jerseyNumber: '00', age: 13},
];
let team;

const exportFile = (kind) => stack.callApi(team.coach, 'GET', `/teams/${team.id}/exports/${kind}`);

beforeEach(async () => {
  team = await createSampleTeam(stack);
});

test('T3: roster-a gives 4 players', async () => {
  await importFile(team, 'roster', ROSTER_A);
  expect(await listPlayers(team)).toMatchObject(EXPECTED_PLAYERS);
});

test('T3: roster-a invites 3 guardians', async () => {
  expect(await importFile(team, 'roster', ROSTER_A)).toEqual({addedCount: 4, invitedCount: 3});
  await stack.runDueJobs();
  expect(stack.mail.messages).toHaveLength(3);
  expect(stack.mail.listMessagesTo('quillfeather@example.com')[0].text).toContain('Zoë and Max');
});

test('T3: a second import adds none', async () => {
  await importFile(team, 'roster', ROSTER_A);
  expect(await importFile(team, 'roster', ROSTER_A)).toEqual({addedCount: 0, invitedCount: 0});
});

test('T4: roster-b gives the same 4 players', async () => {
  await importFile(team, 'roster', ROSTER_B);
  expect(await listPlayers(team)).toMatchObject(EXPECTED_PLAYERS);
});

test('T5: the schedule is read in the team’s zone, with an undecided time', async () => {
  await importFile(team, 'schedule', SCHEDULE);
  expect(await listEvents(team)).toMatchObject([
    {startAt: '2027-03-13T15:00:00.000Z', endAt: '2027-03-13T16:30:00.000Z', opponent: 'Storm', side: 'home', arrivalMinutes: 30},
    {startAt: '2027-03-14T14:00:00.000Z', opponent: 'Comets', side: 'away', notes: 'Bring water\nand a ball'},
    {startAt: '2027-03-20T05:00:00.000Z', title: 'Pool play', isTimeTbd: true},
  ]);
});

test('two imports at once add each player once', async () => {
  await Promise.all([importFile(team, 'roster', ROSTER_A), importFile(team, 'roster', ROSTER_B)]);
  expect(await listPlayers(team)).toHaveLength(4);
});

test('a second import of a schedule adds none', async () => {
  await importFile(team, 'schedule', SCHEDULE);
  expect((await importFile(team, 'schedule', SCHEDULE)).addedCount).toBe(0);
});

test('a preview saves nothing', async () => {
  const rows = await stack.callApi(team.coach, 'POST', `/teams/${team.id}/imports/roster/preview`, buildFileForm(ROSTER_B));
  expect(rows).toContainEqual({rowNumber: 6, status: 'skipped', title: 'Pat Lindenmoor', detail: 'Not a player'});
  expect(await listPlayers(team)).toEqual([]);
});

test('a guardian’s child claims the imported member with their name', async () => {
  await importFile(team, 'roster', ROSTER_A);
  const guardian = await createAccount(stack, {role: 'parent', username: 'quillfeather'});
  await joinTeam(team, guardian, await createManagedChild(stack, guardian, 'Max Quillfeather', 12));
  expect(await listPlayers(team, guardian)).toMatchObject([{name: 'Max Quillfeather', status: 'accepted', jerseyNumber: '7'}]);
});

test('an exported roster imports as the same players', async () => {
  await importFile(team, 'roster', ROSTER_A);
  const otherTeam = await createSampleTeam(stack);
  await importFile(otherTeam, 'roster', await exportFile('roster'));
  expect(await listPlayers(otherTeam)).toMatchObject(EXPECTED_PLAYERS);
});

test('an exported schedule imports as the same events', async () => {
  await importFile(team, 'schedule', SCHEDULE);
  await createEvent(team, {kind: 'tournament', title: '=Classic', date: '2027-04-03', lastDate: '2027-04-04', timeZone: 'America/Phoenix'});
  const otherTeam = await createSampleTeam(stack, {timeZone: 'America/New_York'});
  await importFile(otherTeam, 'schedule', await exportFile('schedule'));
  expect(await listEvents(otherTeam)).toMatchObject((await listEvents(team)).map((event) => omit(event, ['id', 'teamId'])));
});

test('an imported game belongs to the file’s tournament on its date', async () => {
  const rows = ['Date,End Date,Time,Type', '4/3/2027,,9:00 AM,Game', '4/3/2027,4/4/2027,,Tournament', '4/5/2027,,9:00 AM,Game'];
  await importFile(team, 'schedule', rows.join('\n'));
  const [tournament, ...games] = await listEvents(team);
  expect(games.map(({tournamentId}) => tournamentId)).toEqual([tournament.id, null]);
});

test('an export escapes text that a spreadsheet would run as a formula', async () => {
  await addFamily(team, {name: '=SUM(A1) @Lindqvist'});
  expect(await exportFile('roster')).toContain(`"'=SUM(A1)","'@Lindqvist"`);
});
