import {createAccount} from '#dev/factories/createAccount';
import {addTeamPlayer, buildEventInput, createSampleTeam} from '#dev/factories/createTeam';
import {findText, tapButton, tapTab} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {addNumberedPlayers, chooseCsvFile} from '../support/teamActions';

/** Taps `buttonName`, captures the sheet that opens, and closes it. */
async function captureSheet(page, buttonName, screenName) {
  await page.getByRole('button', {name: buttonName}).first().click();
  await captureScreen(page, screenName);
  await tapButton(page.getByRole('dialog'), 'Close');
}

/** Taps `buttonName`, captures the screen that opens, and returns from it. */
async function captureChildScreen(page, buttonName, screenName) {
  await page.getByRole('button', {name: buttonName}).first().click();
  await captureScreen(page, screenName);
  await tapButton(page, /^(Back|Close)$/);
}

async function openHawks(openApp, accountKey) {
  const page = await openApp(accountKey, '/teams');
  await tapButton(page, /^Hill Country Hawks/);
  return page;
}

test('the coach’s home', async ({openApp}) => {
  const page = await openApp('coach');
  await findText(page, 'Invite code').waitFor();
  await captureScreen(page, 'teams-home');
  await captureSheet(page, 'Add event', 'teams-home-team-choice');
  await captureChildScreen(page, 'Availability', 'teams-availability');
  await captureChildScreen(page, 'Invites', 'teams-invites');
  await captureSheet(page, 'Share the code', 'teams-share-code');
  await captureSheet(page, 'Make a new code', 'teams-new-code');
  await page.getByRole('button', {name: /is out/}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'teams-home-activity');
  await tapTab(page, 'Teams');
  await captureScreen(page, 'teams-list');
});

test('overview, roster and news', async ({openApp}) => {
  const page = await openHawks(openApp, 'coach');
  await captureScreen(page, 'teams-overview');
  await tapTab(page, 'Roster');
  await captureScreen(page, 'teams-roster');
  await captureChildScreen(page, 'Sam Kessler', 'teams-player');
  await captureChildScreen(page, 'Invite a player', 'teams-player-invitation');
  await captureSheet(page, 'Add assistant', 'teams-assistant-invitation');
  await tapTab(page, 'News');
  await captureScreen(page, 'teams-news');
  await captureSheet(page, 'Seen by 9', 'teams-readers');
  await captureChildScreen(page, 'Post an announcement', 'teams-announcement-editor');
});

test('events', async ({openApp}) => {
  const page = await openHawks(openApp, 'coach');
  await tapTab(page, 'Events');
  await captureScreen(page, 'teams-events');
  await captureChildScreen(page, 'Add an event', 'teams-event-editor');
  await captureChildScreen(page, 'Winter Classic', 'teams-tournament');
  await tapButton(page, /Mesa Heat/);
  await captureScreen(page, 'teams-game');
  await captureSheet(page, 'Sam Kessler', 'teams-answer-for-player');
  await captureSheet(page, 'Cancel event', 'teams-event-cancellation');
  await tapButton(page, 'Back');
  await page.getByRole('checkbox', {name: 'Past'}).click();
  await page.getByRole('button', {name: 'Practice'}).first().click();
  await captureChildScreen(page, 'Take attendance', 'teams-attendance');
});

test('trainers, settings and import', async ({openApp}) => {
  const page = await openHawks(openApp, 'coach');
  await tapButton(page, /^Recommended trainers/);
  await captureScreen(page, 'teams-trainers');
  await captureSheet(page, 'Recommend a trainer', 'teams-trainer-picker');
  await tapButton(page, 'Back');
  await tapButton(page, 'Team settings');
  await captureScreen(page, 'teams-settings');
  await captureSheet(page, 'Hand the team over', 'teams-handover');
  await tapButton(page, /^Import a roster/);
  await captureScreen(page, 'teams-import');
  await chooseCsvFile(page, 'Name,Email,DOB,#\nZoë Quill,quill@example.com,3/4/13,00\nMax Quill,quill@example,11/22/14,7\nSam Kessler,,,11');
  await findText(page, 'Import 1 player').waitFor();
  await captureScreen(page, 'teams-import-preview');
});

test('a family', async ({stack, openApp}) => {
  const team = await createSampleTeam(stack);
  await stack.callApi(team.coach, 'POST', `/teams/${team.id}/members`, {name: 'Sam Kessler', email: 'danak@example.com'});
  const page = await openApp('parent', '/teams');
  await findText(page, 'A place for Sam').waitFor();
  await captureScreen(page, 'teams-family-list');
  await captureChildScreen(page, 'Hill Country Hawks', 'teams-family-overview');
  await tapButton(page, 'Claim the place');
  await page.getByRole('checkbox', {name: 'Riley'}).click();
  await captureScreen(page, 'teams-join');
  await tapButton(page, 'Join team');
  await findText(page, 'Waiting for the coach').waitFor();
  await captureScreen(page, 'teams-waiting');
  await tapButton(page, 'Back');
  await tapButton(page, 'Agenda');
  await captureScreen(page, 'teams-agenda');
  await tapButton(page, 'Sync');
  await captureSheet(page, 'Make my calendar address', 'teams-calendar-feed');
});

test('empty states', async ({stack, openApp}) => {
  const page = await openApp(await createAccount(stack, {role: 'coach'}));
  await findText(page, 'Start your first team').waitFor();
  await captureScreen(page, 'teams-empty-home');
  await captureChildScreen(page, 'Availability', 'teams-empty-availability');
  await captureChildScreen(page, 'Invites', 'teams-empty-invites');
  await captureChildScreen(page, 'Create a team', 'teams-editor');
  await tapTab(page, 'Teams');
  await captureScreen(page, 'teams-empty-list');
  await captureChildScreen(page, 'Agenda', 'teams-empty-agenda');
  await captureChildScreen(page, 'Join a team', 'teams-empty-join');
});

test('a new team', async ({stack, openApp}) => {
  const team = await createSampleTeam(stack);
  const page = await openApp(team.coach, `/teams/${team.id}`);
  for (const section of ['Overview', 'Roster', 'Events', 'News']) {
    await tapTab(page, section);
    await captureScreen(page, `teams-new-${section.toLowerCase()}`);
  }
});

test('a lone minor', async ({stack, openApp}) => {
  const team = await createSampleTeam(stack);
  const athlete = await createAccount(stack, {name: 'Noa Hallowell', age: 14});
  await addTeamPlayer(stack, team, athlete);
  for (const [user, screenName] of [[team.coach, 'teams-lone-minor-coach'], [athlete, 'teams-lone-minor']]) {
    const page = await openApp(user, `/teams/${team.id}`);
    await findText(page, team.name).waitFor();
    await captureScreen(page, screenName);
  }
});

test('an archived team', async ({stack, openApp}) => {
  const team = await createSampleTeam(stack);
  await addNumberedPlayers(stack, team, 2);
  const page = await openApp(team.coach, `/teams/${team.id}`);
  for (const name of ['Team settings', /^Archive the team/]) await tapButton(page, name);
  await captureScreen(page, 'teams-archive-sheet');
  await tapButton(page, 'Archive team');
  await findText(page, 'Restore the team').waitFor();
  await tapButton(page, 'Back');
  await captureScreen(page, 'teams-archived');
});

test('a long roster', async ({stack, openApp}) => {
  const team = await createSampleTeam(stack);
  await addNumberedPlayers(stack, team, 32);
  const page = await openApp(team.coach, `/teams/${team.id}?section=roster`);
  await findText(page, 'Players · 32').waitFor();
  await captureScreen(page, 'teams-roster-search');
  await findText(page, 'Head coach').scrollIntoViewIfNeeded();
  await captureScreen(page, 'teams-roster-end');
});

test('long names', async ({stack, openApp}) => {
  const team = await createSampleTeam(stack, {name: 'Greater Pflugerville Thunderhawks Select Academy Gold'});
  const athlete = await createAccount(stack, {name: 'Maximiliana Featherstonehaugh-Wolfeschlegel', age: 16});
  await addTeamPlayer(stack, team, athlete, {jerseyNumber: '100', position: 'Point guard and small forward'});
  const game = buildEventInput(stack, {kind: 'game', title: 'Regional semifinal', opponent: 'San Marcos Rattlesnakes Premier', timeZone: 'America/New_York'});
  await stack.callApi(team.coach, 'POST', `/teams/${team.id}/events`, game);
  const page = await openApp(team.coach);
  await findText(page, 'Invite code').waitFor();
  await captureScreen(page, 'teams-long-home');
  await captureChildScreen(page, /^Roster of/, 'teams-long-roster');
  await captureChildScreen(page, /^Next/, 'teams-long-game');
  await tapButton(page, 'Add event');
  await page.getByRole('checkbox', {name: 'Eastside Fieldhouse'}).click();
  await captureScreen(page, 'teams-event-editor-venue');
});
