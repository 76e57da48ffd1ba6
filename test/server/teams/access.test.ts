import {beforeAll, describe, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {addTeamPlayer, buildEventInput, createSampleTeam, DEFAULT_TEAM_INPUT} from '#dev/factories/createTeam';
import {createTrainer} from '#dev/factories/createTrainer';
import {setUpStack} from '#test/server/support/setUpStack';
import {buildFileForm, createTeamHelpers} from './support';

const stack = setUpStack();
const {addFamily, joinTeam, createEvent, getDashboard, listEventPlayers, listPlayers, listNoticeTitles} = createTeamHelpers(stack);
let team;
let family;
let event;
let memberRequests;
let staffRequests;

const postAnnouncement = (text) => stack.callApi(team.coach, 'POST', `/teams/${team.id}/announcements`, {text, isPinned: true});

/** Returns the requests whose status differs from `expectedStatus`. */
async function listUnexpectedReplies(user, requests, expectedStatus) {
  const replies = await Promise.all(requests.map(async ([method, url, body]) => ({method, url, ...await stack.sendRequest(user, method, url, body)})));
  return replies.filter(({status}) => status !== expectedStatus).map(({method, url, status}) => `${method} ${url}: ${status}`);
}

beforeAll(async () => {
  team = await createSampleTeam(stack);
  family = await addFamily(team, {name: 'Secret Player'});
  event = await createEvent(team, {locationName: 'Secret Gym', date: '2027-03-01', startTime: '10:00'});
  const teamUrl = `/teams/${team.id}`;
  await stack.callApi(team.coach, 'POST', `${teamUrl}/members`, {name: 'Secret Invitee', email: 'secret@example.com'});
  await stack.callApi(team.coach, 'POST', `${teamUrl}/staff-invitations`, {email: 'secret.coach@example.com'});
  const {invitations} = await stack.callApi(team.coach, 'GET', `${teamUrl}/staff`);
  const eventUrl = `/team-events/${event.id}`;
  const memberUrl = `/team-members/${family.member.id}`;
  const announcementUrl = `/announcements/${(await postAnnouncement('Secret news')).id}`;
  const trainerUrl = `${teamUrl}/trainers/${(await createTrainer(stack)).id}`;

  memberRequests = [
    ...['roster', 'staff', 'events', 'announcements', 'trainers'].map((resource) => ['GET', `${teamUrl}/${resource}`]),
    ['POST', `${teamUrl}/announcements/seen`, {announcementIds: []}],
    ['GET', eventUrl],
    ['GET', `${eventUrl}/players`],
    ['PUT', `${eventUrl}/answer`, {memberId: family.member.id, answer: 'out'}],
    ['DELETE', memberUrl],
  ];
  staffRequests = [
    ['PUT', teamUrl, DEFAULT_TEAM_INPUT],
    ['PUT', `${teamUrl}/archived`, {isArchived: true}],
    ['POST', `${teamUrl}/code`],
    ['POST', `${teamUrl}/members`, {name: 'New Player', email: 'new@example.com'}],
    ['POST', `${teamUrl}/staff-invitations`, {email: 'new@example.com'}],
    ['DELETE', `/staff-invitations/${invitations[0].id}`],
    ['DELETE', `${teamUrl}/staff/${team.coach.id}`],
    ['POST', `${teamUrl}/handover`, {userId: family.guardian.id}],
    ['POST', `${teamUrl}/events`, buildEventInput(stack)],
    ['POST', `${teamUrl}/announcements`, {text: 'Hello', isPinned: false}],
    ['POST', `${teamUrl}/imports/roster`, buildFileForm('Name\nNew Player')],
    ['POST', `${teamUrl}/imports/roster/preview`, buildFileForm('Name\nSecret Player')],
    ['GET', `${teamUrl}/venues`],
    ['GET', `${teamUrl}/exports/roster`],
    ['GET', `${teamUrl}/exports/schedule`],
    ['PUT', trainerUrl],
    ['DELETE', trainerUrl],
    ['GET', memberUrl],
    ['PUT', memberUrl, {jerseyNumber: '1', position: '', contactPhone: ''}],
    ['POST', `${memberUrl}/accept`],
    ['PUT', eventUrl, buildEventInput(stack)],
    ['DELETE', eventUrl],
    ['POST', `${eventUrl}/cancel`, {scope: 'one'}],
    ['POST', `${eventUrl}/restore`],
    ['POST', `${eventUrl}/remind`],
    ['PUT', `${eventUrl}/attendance`, {entries: []}],
    ['GET', `${announcementUrl}/readers`],
    ['PUT', `${announcementUrl}/pinned`, {isPinned: false}],
    ['DELETE', announcementUrl],
  ];
});

const OUTSIDER_FACTORIES = {
  'a stranger': () => createAccount(stack),
  'another team’s coach': async () => (await createSampleTeam(stack)).coach,
  'a waiting joiner': async () => {
    const athlete = await createAccount(stack);
    await joinTeam(team, athlete);
    return athlete;
  },
  'a removed member': async () => {
    const athlete = await createAccount(stack);
    await stack.callApi(team.coach, 'DELETE', `/team-members/${(await addTeamPlayer(stack, team, athlete)).id}`);
    return athlete;
  },
};

describe.each(Object.entries(OUTSIDER_FACTORIES))('%s', (label, createOutsider) => {
  test('gets 404 from every member and staff route', async () => {
    expect(await listUnexpectedReplies(await createOutsider(), [...memberRequests, ...staffRequests], 404)).toEqual([]);
  });

  test('finds no player, location, announcement or code in what they can read', async () => {
    const outsider = await createOutsider();
    const feedUrl = new URL((await stack.callApi(outsider, 'POST', '/me/calendar-feed')).url);
    const urls = [`/teams/${team.id}`, '/teams', '/coach/home', '/agenda', '/invites', feedUrl.pathname];
    const replies = await Promise.all(urls.map((url) => stack.sendRequest(outsider, 'GET', url)));
    expect(replies.filter(({status}) => status >= 500)).toEqual([]);
    expect(replies.map(({rawBody}) => rawBody).join()).not.toMatch(new RegExp(`secret|${team.inviteCode}`, 'i'));
  });

  test('gets no notice of an announcement', async () => {
    const outsider = await createOutsider();
    await postAnnouncement('More secret news');
    expect(await listNoticeTitles(outsider)).not.toContain('News from Lakeway Lynx');
  });
});

describe('an accepted family', () => {
  test('gets 403 from every staff route', async () => {
    expect(await listUnexpectedReplies(family.guardian, staffRequests, 403)).toEqual([]);
  });

  test('sees accepted teammates only, without ages', async () => {
    await joinTeam(team, await createAccount(stack));
    expect(await listPlayers(team, family.guardian)).toMatchObject([{name: 'Secret Player', age: null}]);
  });

  test('sees neither the code nor joiners on the dashboard', async () => {
    await joinTeam(team, await createAccount(stack));
    expect((await getDashboard(team, family.guardian)).team).toMatchObject({inviteCode: null, waitingCount: 0, rosterPreview: [{name: 'Secret Player'}]});
  });

  test('does not see attendance', async () => {
    await stack.callApi(team.coach, 'PUT', `/team-events/${event.id}/attendance`, {entries: [{memberId: family.member.id, isPresent: false}]});
    expect(await listEventPlayers(event, family.guardian)).toMatchObject([{isPresent: null}]);
  });

  test('cannot answer for or remove another family’s player', async () => {
    const {guardian} = await addFamily(team);
    expect(await listUnexpectedReplies(guardian, memberRequests.filter(([method]) => method === 'PUT' || method === 'DELETE'), 404)).toEqual([]);
  });
});

test('staff see a guardian’s address', async () => {
  const {contacts} = await stack.callApi(team.coach, 'GET', `/team-members/${family.member.id}`);
  expect(contacts).toEqual([{name: family.guardian.name, email: family.guardian.email}]);
});

test('staff do not see a minor’s own address', async () => {
  const member = await addTeamPlayer(stack, team, await createAccount(stack, {age: 15}));
  expect((await stack.callApi(team.coach, 'GET', `/team-members/${member.id}`)).contacts).toEqual([]);
});
