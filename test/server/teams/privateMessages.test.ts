import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount, linkGuardian} from '#dev/factories/createAccount';
import {addTeamAssistant, addTeamPlayer, createSampleTeam, DEFAULT_TEAM_INPUT} from '#dev/factories/createTeam';
import {setUpStack} from '#test/server/support/setUpStack';
import {createTeamHelpers} from './support';

const MESSAGE = 'Hushword';

const stack = setUpStack();
const {createEvent, getDashboard, importFile, joinTeam} = createTeamHelpers(stack);
let team;
let teenager;

const sendAsCoach = (method, path, body) => stack.sendRequest(team.coach, method, `/teams/${team.id}${path}`, body);
const callAsCoach = (method, url, body) => stack.callApi(team.coach, method, url, body);

/** Everything about the team that `user` can fetch or has been mailed. */
async function readReachableText(user) {
  const feedUrl = new URL((await stack.callApi(user, 'POST', '/me/calendar-feed')).url);
  const teamUrls = ['', '/roster', '/events', '/announcements'].map((path) => `/teams/${team.id}${path}`);
  const urls = [...teamUrls, '/teams', '/agenda', '/invites', '/activities', feedUrl.pathname];
  const replies = await Promise.all(urls.map((url) => stack.sendRequest(user, 'GET', url)));
  await stack.runDueJobs();
  return [...replies.map(({rawBody}) => rawBody), ...stack.mail.listMessagesTo(user.email).map(({subject, text}) => subject + text)].join();
}

beforeEach(async () => {
  team = await createSampleTeam(stack);
  teenager = await createAccount(stack, {name: 'Noa Hallowell', age: 15});
});

describe('a team whose only player is a minor with no guardian', () => {
  let member;

  beforeEach(async () => {
    member = await addTeamPlayer(stack, team, teenager);
  });

  describe.each(Object.entries({
    'an announcement': () => callAsCoach('POST', `/teams/${team.id}/announcements`, {text: MESSAGE, isPinned: false}),
    'an event’s title': () => createEvent(team, {title: MESSAGE}),
    'an event’s notes': () => createEvent(team, {notes: MESSAGE}),
    'an event’s location': () => createEvent(team, {locationName: MESSAGE}),
    'an imported event': () => importFile(team, 'schedule', `Date,Time,Name\n3/20/2027,9:00 AM,${MESSAGE}`),
    'a position': () => callAsCoach('PUT', `/team-members/${member.id}`, {jerseyNumber: '', position: MESSAGE, contactPhone: ''}),
  }))('%s', (label, writeMessage) => {
    test('does not reach the minor', async () => {
      await writeMessage();
      expect(await readReachableText(teenager)).not.toContain(MESSAGE);
    });

    test('reaches the minor once they have a guardian', async () => {
      await writeMessage();
      await linkGuardian(stack, await createAccount(stack, {role: 'parent'}), teenager);
      expect(await readReachableText(teenager)).toContain(MESSAGE);
    });
  });

  test.each([
    ['a second player', 'member', async () => addTeamPlayer(stack, team, await createAccount(stack, {age: 15}))],
    ['an assistant', 'member', async () => addTeamAssistant(stack, team, await createAccount(stack, {role: 'parent'}))],
    ['a waiting joiner', 'waiting', async () => joinTeam(team, await createAccount(stack))],
  ])('with %s gives the minor the role "%s"', async (label, expectedRole, addPerson) => {
    await addPerson();
    expect((await getDashboard(team, teenager)).team.role).toBe(expectedRole);
  });

  test('is hidden again when its second player is removed', async () => {
    const secondMember = await addTeamPlayer(stack, team, await createAccount(stack));
    await createEvent(team, {notes: MESSAGE});
    await callAsCoach('DELETE', `/team-members/${secondMember.id}`);
    expect(await readReachableText(teenager)).not.toContain(MESSAGE);
  });

  test('refuses a reminder', async () => {
    const event = await createEvent(team);
    expect((await stack.sendRequest(team.coach, 'POST', `/team-events/${event.id}/remind`)).status).toBe(409);
  });

  test('names the minor on the coach’s dashboard', async () => {
    expect((await getDashboard(team)).loneMinorName).toBe('Noa Hallowell');
  });

  test('can change its age group', async () => {
    expect((await sendAsCoach('PUT', '', {...DEFAULT_TEAM_INPUT, ageGroup: '16U'})).status).toBeLessThan(300);
  });
});

test.each(['waiting', 'accepted'])('a team cannot be renamed while its only member is a %s minor with no guardian', async (status) => {
  await addTeamPlayer(stack, team, teenager, {status});
  expect((await sendAsCoach('PUT', '', {...DEFAULT_TEAM_INPUT, name: MESSAGE})).status).toBe(409);
});

describe('an invitation to the address of a minor with no guardian', () => {
  test.each(['/members', '/staff-invitations'])('by %s does not carry the name of an empty team', async (path) => {
    team = await createSampleTeam(stack, {name: MESSAGE});
    await callAsCoach('POST', `/teams/${team.id}${path}`, {name: 'Noa Hallowell', email: teenager.email});
    expect(await readReachableText(teenager)).not.toContain(MESSAGE);
  });

  test('arrives from a team with a player, without the name that the coach entered', async () => {
    await addTeamPlayer(stack, team, await createAccount(stack));
    await callAsCoach('POST', `/teams/${team.id}/members`, {name: MESSAGE, email: teenager.email});
    const text = await readReachableText(teenager);
    expect(text).toContain('saved a place for you');
    expect(text).not.toContain(MESSAGE);
  });
});
