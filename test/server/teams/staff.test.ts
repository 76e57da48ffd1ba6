import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {addTeamAssistant, buildEventInput, createSampleTeam, DEFAULT_TEAM_INPUT} from '#dev/factories/createTeam';
import {runTransaction} from '#server/ServerContext';
import {teamAccountData} from '#server/services/TeamService/teamAccountData';
import {setUpStack} from '#test/server/support/setUpStack';
import {createTeamHelpers} from './support';

const stack = setUpStack();
const {addFamily, createEvent, joinTeam, getDashboard, listNoticeTitles} = createTeamHelpers(stack);
let team;
let assistant;

const deactivateUser = (user, cause) => runTransaction(stack.context, (transaction) => teamAccountData.deactivateUser(transaction, user.id, cause));

async function inviteAndAccept(invitee, acceptingUser = invitee) {
  await stack.callApi(team.coach, 'POST', `/teams/${team.id}/staff-invitations`, {email: invitee.email});
  const {invites} = await stack.callApi(invitee, 'GET', '/teams');
  return stack.sendRequest(acceptingUser, 'POST', `/staff-invitations/${invites[0].id}/answer`, {status: 'accepted'});
}

beforeEach(async () => {
  team = await createSampleTeam(stack);
  assistant = await createAccount(stack, {role: 'parent', name: 'Tasha Greenhollow'});
});

test('an athlete cannot create a team', async () => {
  expect((await stack.sendRequest(await createAccount(stack), 'POST', '/teams', DEFAULT_TEAM_INPUT)).status).toBe(403);
});

test('an assistant joins by invitation', async () => {
  await inviteAndAccept(assistant);
  expect((await getDashboard(team, assistant)).team).toMatchObject({role: 'assistant', inviteCode: team.inviteCode});
});

test('only the invited address can accept', async () => {
  expect((await inviteAndAccept(assistant, await createAccount(stack))).status).toBe(404);
});

test('a minor cannot become an assistant', async () => {
  await addFamily(team);
  expect((await inviteAndAccept(await createAccount(stack, {age: 17}))).status).toBe(403);
});

test('an assistant cannot archive the team', async () => {
  await addTeamAssistant(stack, team, assistant);
  expect((await stack.sendRequest(assistant, 'PUT', `/teams/${team.id}/archived`, {isArchived: true})).status).toBe(403);
});

test('a removed assistant loses access', async () => {
  await addTeamAssistant(stack, team, assistant);
  await stack.callApi(team.coach, 'DELETE', `/teams/${team.id}/staff/${assistant.id}`);
  expect((await stack.sendRequest(assistant, 'GET', `/teams/${team.id}`)).status).toBe(404);
});

test('a handover swaps the head coach and the assistant', async () => {
  await addTeamAssistant(stack, team, assistant);
  await stack.callApi(team.coach, 'POST', `/teams/${team.id}/handover`, {userId: assistant.id});
  expect([(await getDashboard(team, assistant)).team.role, (await getDashboard(team)).team.role]).toEqual(['head', 'assistant']);
});

test('a team cannot be handed to someone outside its staff', async () => {
  expect((await stack.sendRequest(team.coach, 'POST', `/teams/${team.id}/handover`, {userId: assistant.id})).status).toBe(404);
});

describe('an archived team', () => {
  beforeEach(async () => {
    await createEvent(team);
    await stack.callApi(team.coach, 'PUT', `/teams/${team.id}/archived`, {isArchived: true});
  });

  test('has no next event on its dashboard', async () => {
    expect((await getDashboard(team)).events).toEqual([]);
  });

  test('refuses its code', async () => {
    expect((await joinTeam(team, await createAccount(stack))).status).toBe(400);
  });

  test('refuses changes', async () => {
    expect((await stack.sendRequest(team.coach, 'POST', `/teams/${team.id}/events`, buildEventInput(stack))).status).toBe(409);
  });
});

describe('account data', () => {
  test('deletion names the assistant who will take over', async () => {
    await addTeamAssistant(stack, team, assistant);
    expect(await teamAccountData.describeDeletion(stack.context, team.coach.id)).toEqual([expect.stringContaining('handed over to Tasha Greenhollow')]);
  });

  test('a deleted coach’s team goes to the longest-serving assistant', async () => {
    await addTeamAssistant(stack, team, assistant);
    await stack.advanceClock(1000);
    await addTeamAssistant(stack, team, await createAccount(stack, {role: 'coach'}));
    await deactivateUser(team.coach, 'account_deleted');
    expect((await getDashboard(team, assistant)).team).toMatchObject({role: 'head', isArchived: false});
  });

  test('a deleted coach’s team without assistants is archived, with a notice', async () => {
    const {guardian} = await addFamily(team);
    await deactivateUser(team.coach, 'account_deleted');
    await teamAccountData.eraseData(stack.context, team.coach.id);
    expect((await getDashboard(team, guardian)).team.isArchived).toBe(true);
    expect(await listNoticeTitles(guardian)).toEqual(['Lakeway Lynx was archived']);
  });

  test('a child whose consent is revoked leaves the roster', async () => {
    await deactivateUser((await addFamily(team)).child, 'consent_revoked');
    expect((await getDashboard(team)).team).toMatchObject({playerCount: 0, rosterPreview: []});
  });

  test('a child’s download lists their memberships', async () => {
    const {teamMemberships} = await teamAccountData.exportData(stack.context, (await addFamily(team)).child.id);
    expect(teamMemberships).toMatchObject([{team: 'Lakeway Lynx', status: 'accepted'}]);
  });
});
