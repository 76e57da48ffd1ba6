import {readFile} from 'node:fs/promises';
import {addLocalDays} from '@repside/contract/time';
import {createAccount, createManagedChild, linkGuardian} from '#dev/factories/createAccount';
import {addTeamPlayer, buildEventInput, createSampleTeam} from '#dev/factories/createTeam';
import {findText, openMenuLink, tapButton, tapTab} from '../support/actions';
import {expect, test} from '../support/fixtures';
import {addNumberedPlayers, chooseCsvFile, joinTeamWithCode} from '../support/teamActions';

const CODE_PATTERN = /^[A-Z0-9]{4} [A-Z0-9]{4}$/;

const tapChip = (scope, name) => scope.getByRole('checkbox', {name}).click();

async function selectChip(page, label, name) {
  await tapButton(page, `${label}: Choose`);
  await tapChip(page.getByRole('dialog', {name: label}), name);
}

async function createTeamWithPlayer(stack) {
  const team = await createSampleTeam(stack);
  const athlete = await createAccount(stack, {name: 'Noa Hallowell', age: 14});
  await linkGuardian(stack, await createAccount(stack, {role: 'parent'}), athlete);
  await addTeamPlayer(stack, team, athlete);
  return {team, athlete, teamPath: `/teams/${team.id}`};
}

test('check 11: an athlete who enters a new team’s code appears in the roster preview', async ({stack, openApp}) => {
  const coachPage = await openApp(await createAccount(stack, {role: 'coach'}), '', {permissions: ['clipboard-read', 'clipboard-write']});
  await tapButton(coachPage, 'Create a team');
  await coachPage.getByLabel('Team name').fill('Lakeway Lynx');
  await selectChip(coachPage, 'Sport', 'Basketball');
  await selectChip(coachPage, 'Age group', '14U');
  await tapButton(coachPage, 'Create team');
  await expect(coachPage.getByRole('heading', {name: 'Lakeway Lynx'})).toBeVisible();
  await tapButton(coachPage, 'Back');
  await tapButton(coachPage, 'Share the code');
  await tapButton(coachPage, 'Share invite');
  await tapButton(coachPage.getByRole('dialog'), 'Close');
  const [, code] = (await coachPage.evaluate(() => navigator.clipboard.readText())).match(/code (.{9})/);

  await joinTeamWithCode(await openApp(await createAccount(stack, {name: 'Noa Hallowell', age: 14})), code.toLowerCase());

  await expect(coachPage.getByRole('button', {name: 'Roster of Lakeway Lynx, 1 player, Noa Hallowell (new)'})).toBeVisible();
});

test('a joiner who came by link sees the schedule as soon as the coach accepts them', async ({stack, openApp}) => {
  const team = await createSampleTeam(stack);
  await stack.callApi(team.coach, 'POST', `/teams/${team.id}/events`, buildEventInput(stack));
  const page = await openApp(await createAccount(stack), `/join/${team.inviteCode}`);
  await tapButton(page, 'Join team');
  await expect(findText(page, 'Waiting for the coach')).toBeVisible();

  await tapButton(await openApp(team.coach, `/teams/${team.id}?section=roster`), 'Accept');

  await expect(findText(page, 'Eastside Fieldhouse')).toBeVisible();
});

test('a coach adds a weekly practice, renames all following and cancels one', async ({stack, openApp}) => {
  const {team, teamPath} = await createTeamWithPlayer(stack);
  const {date} = buildEventInput(stack);
  const page = await openApp(team.coach, teamPath);
  await tapButton(page, 'Add an event');
  await page.getByLabel('Date', {exact: true}).fill(date);
  await page.getByLabel('Starts').fill('18:00');
  await page.getByLabel('Repeat weekly').click();
  await page.getByLabel('Until').fill(addLocalDays(date, 14));
  await tapButton(page, 'Add and tell the team');
  await page.getByRole('button', {name: /Practice/}).nth(1).click();
  await tapButton(page, 'Edit event');
  await tapChip(page, 'This and all following');
  await page.getByLabel('Title (optional)').fill('Skills night');
  await tapButton(page, 'Save and tell the team');
  await tapButton(page, 'Cancel event');
  await tapButton(page, 'Cancel and tell the team');
  await expect(findText(page, 'This event is cancelled.')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', {name: /6:00 PM/})).toHaveText([/Practice/, /Skills night.*Cancelled/, /Skills night/]);
});

test('a guardian answers for each child, and the coach’s counts follow live', async ({stack, openApp}) => {
  const {team, teamPath} = await createTeamWithPlayer(stack);
  const guardian = await createAccount(stack, {role: 'parent'});
  for (const name of ['Ada Lindqvist', 'Bo Lindqvist']) await addTeamPlayer(stack, team, await createManagedChild(stack, guardian, name, 12));
  await stack.callApi(team.coach, 'POST', `${teamPath}/events`, buildEventInput(stack));
  const coachPage = await openApp(team.coach, teamPath);
  await expect(findText(coachPage, '3 no reply')).toBeVisible();

  const page = await openApp(guardian, teamPath);
  await page.getByRole('radio', {name: 'Going', exact: true}).click();
  await tapChip(page, 'Bo, 12');
  await page.getByRole('radio', {name: 'Not going'}).click();

  await expect(findText(coachPage, '1 going · 1 out · 1 no reply')).toBeVisible();
  await tapButton(coachPage, 'Remind 1');
  await expect(findText(coachPage, 'Reminded 1 player')).toBeVisible();
});

test('attendance and a jersey number show on the roster', async ({stack, openApp}) => {
  const {team, teamPath} = await createTeamWithPlayer(stack);
  await stack.callApi(team.coach, 'POST', `${teamPath}/events`, buildEventInput(stack, {date: '2026-01-06'}));
  const page = await openApp(team.coach, `${teamPath}?section=events`);
  await tapChip(page, 'Past');
  for (const name of [/Practice/, 'Take attendance']) await tapButton(page, name);
  await tapChip(page, 'Noa Hallowell');
  for (const name of ['Save · 1 of 1 here', 'Back']) await tapButton(page, name);
  await tapTab(page, 'Roster');
  await tapButton(page, /Noa Hallowell/);
  await expect(findText(page, 'Attended 1 of 1')).toBeVisible();
  await page.getByLabel('Jersey number').fill('00');
  await tapButton(page, 'Save changes');
  await expect(findText(page, '#00')).toBeVisible();
});

test('a long roster is searched beyond its first page', async ({stack, openApp}) => {
  const team = await createSampleTeam(stack);
  await addNumberedPlayers(stack, team, 32);
  const page = await openApp(team.coach, `/teams/${team.id}?section=roster`);
  await page.getByLabel('Find a player').fill('41');
  await expect(page.getByRole('button', {name: /Player \d\d/})).toHaveText([/Player 41/]);
});

test('a long roster loads its next page', async ({stack, openApp}) => {
  const team = await createSampleTeam(stack);
  await addNumberedPlayers(stack, team, 32);
  const page = await openApp(team.coach, `/teams/${team.id}?section=roster`);
  await tapButton(page, 'Show more');
  await expect(page.getByRole('button', {name: /Player \d\d/})).toHaveCount(32);
});

test('attendance covers every page of a long roster', async ({stack, openApp}) => {
  const team = await createSampleTeam(stack);
  const members = await addNumberedPlayers(stack, team, 32);
  const event = await stack.callApi(team.coach, 'POST', `/teams/${team.id}/events`, buildEventInput(stack, {date: '2026-01-06'}));
  const page = await openApp(team.coach, `/events/${event.id}/attendance`);
  await expect(findText(page, 'Save · 0 of 32 here')).toBeVisible();
  for (const name of ['All here', 'Save · 32 of 32 here']) await tapButton(page, name);
  await expect(findText(page, 'Who’s going')).toBeVisible();
  expect(await stack.callApi(team.coach, 'GET', `/team-members/${members.at(-1).id}`)).toMatchObject({presentCount: 1});
});

test('the tab bar of a team opened by a link leads to the coach’s home', async ({stack, openApp}) => {
  const team = await createSampleTeam(stack);
  const page = await openApp(team.coach, `/teams/${team.id}`);
  await expect(page.getByRole('tab', {name: 'Teams', selected: true})).toBeVisible();
  await tapTab(page, 'Home');
  await expect(findText(page, `@${team.coach.username}`)).toBeVisible();
});

test('the Teams tab leads from a team opened on the home to the list of teams', async ({stack, openApp}) => {
  const page = await openApp((await createSampleTeam(stack)).coach);
  await tapButton(page, /^Lakeway Lynx/);
  await expect(page.getByRole('tab', {name: 'Roster'})).toBeVisible();
  await tapTab(page, 'Teams');
  await expect(page.getByRole('heading', {name: 'Teams'})).toBeVisible();
});

test('a coach reminds players from the Availability quick action', async ({stack, openApp}) => {
  const {team, teamPath} = await createTeamWithPlayer(stack);
  await stack.callApi(team.coach, 'POST', `${teamPath}/events`, buildEventInput(stack));
  const page = await openApp(team.coach);
  for (const name of ['Availability', 'Remind 1']) await tapButton(page, name);
  await expect(findText(page, 'Reminded 1 player')).toBeVisible();
});

test('an announcement reaches a player live and is then marked as seen', async ({stack, openApp}) => {
  const {team, athlete, teamPath} = await createTeamWithPlayer(stack);
  const page = await openApp(athlete, `${teamPath}?section=news`);
  await expect(findText(page, 'No news yet')).toBeVisible();
  const coachPage = await openApp(team.coach, `${teamPath}?section=news`);
  await tapButton(coachPage, 'Post an announcement');
  await coachPage.getByLabel('Announcement', {exact: true}).fill('Bring both jerseys');
  await tapButton(coachPage, 'Send to the team');

  await expect(findText(page, 'Bring both jerseys')).toBeVisible();
  await expect(findText(coachPage, 'Seen by 1 of 1')).toBeVisible();
});

test('a coach imports a roster after a preview, and exports it again', async ({stack, openApp}) => {
  const team = await createSampleTeam(stack);
  const page = await openApp(team.coach, `/teams/${team.id}?section=roster`);
  await tapButton(page, 'Import');
  await chooseCsvFile(page, await readFile(new URL('../../support/teamImports/roster-b.csv', import.meta.url)));
  await expect(findText(page, 'Not a player')).toBeVisible();
  await tapButton(page, 'Import 4 players');
  await expect(findText(page, 'Invited · 4')).toBeVisible();

  await tapButton(page, 'Team settings');
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, /^Export the roster/)]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Zoë,Quillfeather,00,,2013-03-04');
});

test('an invited assistant accepts, takes the team over, and the former head coach steps down', async ({stack, openApp}) => {
  const team = await createSampleTeam(stack);
  const assistant = await createAccount(stack, {role: 'coach', name: 'Tasha Greenhollow'});
  const page = await openApp(team.coach, `/teams/${team.id}?section=roster`);
  await tapButton(page, 'Add assistant');
  await page.getByLabel('Their e-mail').fill(assistant.email);
  await tapButton(page, 'Send invitation');
  const assistantPage = await openApp(assistant);
  for (const name of ['Invites', /Invited as an assistant coach/, 'Accept']) await tapButton(assistantPage, name);

  await expect(page.getByRole('button', {name: 'Remove Tasha Greenhollow'})).toBeVisible();
  for (const name of ['Team settings', /^Hand the team over/, 'Make Tasha head coach']) await tapButton(page, name);
  await expect(findText(assistantPage, /^Head coach$/)).toBeVisible();

  for (const name of ['Step down as assistant coach', 'Leave Lakeway Lynx']) await tapButton(page, name);
  await expect(findText(page, 'Start your first team')).toBeVisible();
});

test('a player starts a booking from the coach’s recommendation', async ({stack, openApp}) => {
  const {team, athlete, teamPath} = await createTeamWithPlayer(stack);
  const coachPage = await openApp(team.coach, `${teamPath}/trainers`);
  await tapButton(coachPage, 'Recommend a trainer');
  await coachPage.getByRole('button', {name: 'Add', exact: true}).first().click();
  const page = await openApp(athlete, teamPath);
  await tapButton(page, /^Recommended trainers/);
  await tapButton(page, /^Book \w+$/);
  await expect(page).toHaveURL(/trainers\/.+\/book/);
});

test('a coach without a team finds trainers from the quick actions', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {role: 'coach'}));
  await tapButton(page, 'Trainers');
  await expect(page.getByRole('heading', {name: 'Find a trainer'})).toBeVisible();
});

test('the sports carousel filters the coach’s home', async ({openApp}) => {
  const page = await openApp('coach');
  await expect(page.getByText(CODE_PATTERN)).toHaveCount(3);
  await tapChip(page, 'Volleyball');
  await expect(page.getByText(CODE_PATTERN)).toHaveCount(1);
  await expect(findText(page, 'Next · Barton Creek Blaze')).toBeVisible();
});

test('the family agenda marks a clash and gives a working calendar address', async ({openApp}) => {
  const page = await openApp('parent', '', {permissions: ['clipboard-read', 'clipboard-write']});
  await openMenuLink(page, 'Agenda');
  await expect(findText(page, 'Clashes with Barton Creek Blaze: Serving clinic')).toBeVisible();
  for (const name of ['Sync', 'Make my calendar address', 'Copy the address']) await tapButton(page, name);
  await expect(findText(page, 'Link copied')).toBeVisible();
  const feed = await fetch(await page.evaluate(() => navigator.clipboard.readText()));
  expect(await feed.text()).toContain('Winter Classic');
});
