import {readdir, readFile} from 'node:fs/promises';
import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {addTeamAssistant, createSampleTeam, DEFAULT_TEAM_INPUT} from '#dev/factories/createTeam';
import {createVenue} from '#test/server/facilities/support';
import {setUpStack} from '#test/server/support/setUpStack';
import {createTeamHelpers} from './support';

const MIGRATION_DIRECTORY = new URL('../../../server/db/migrations/', import.meta.url);

const stack = setUpStack();
const {addFamily, createEvent, getDashboard, listNoticeTitles} = createTeamHelpers(stack);
let admin;
let venue;
let trainer;
let team;
let assistant;

const suspendTrainer = () => stack.callApi(admin, 'POST', `/desk/trainers/${trainer.id}/suspend`, {reason: 'A safety report'});
const reinstateTrainer = () => stack.callApi(admin, 'POST', `/desk/trainers/${trainer.id}/reinstate`);
const getTeamStatus = async ({id}, user) => (await stack.sendRequest(user, 'GET', `/teams/${id}`)).status;

async function migrateEarlierSuspension() {
  const fileName = (await readdir(MIGRATION_DIRECTORY)).find((name) => name.endsWith('_suspended_staff.sql'));
  await stack.context.pool.query('update trainer_profiles set suspended_at = now() where user_id = $1', [trainer.id]);
  await stack.context.pool.query(await readFile(new URL(fileName, MIGRATION_DIRECTORY), 'utf8'));
}

/** Returns the URL at which `invitee` answers. */
async function inviteAssistant({id, coach}, invitee) {
  await stack.callApi(coach, 'POST', `/teams/${id}/staff-invitations`, {email: invitee.email});
  return `/staff-invitations/${(await stack.callApi(invitee, 'GET', '/teams')).invites[0].id}/answer`;
}

beforeEach(async () => {
  admin = await createAccount(stack, {role: 'admin'});
  venue = await createVenue(stack);
  trainer = venue.trainer;
  team = await createSampleTeam(stack, {coach: trainer});
  assistant = await createAccount(stack, {role: 'parent'});
});

describe.each([['a suspension', suspendTrainer], ['the migration of an earlier suspension', migrateEarlierSuspension]])('%s', (label, suspend) => {
  test('ends a head coach’s access', async () => {
    await suspend();
    expect(await getTeamStatus(team, trainer)).toBe(404);
  });

  test('ends an assistant’s access', async () => {
    const otherTeam = await createSampleTeam(stack);
    await addTeamAssistant(stack, otherTeam, trainer);
    await suspend();
    expect(await getTeamStatus(otherTeam, trainer)).toBe(404);
  });

  test('transfers the team to its assistant', async () => {
    await addTeamAssistant(stack, team, assistant);
    await suspend();
    expect((await getDashboard(team, assistant)).team).toMatchObject({role: 'head', isArchived: false});
  });

  test('archives a team without assistants, which its families can still read', async () => {
    const {guardian} = await addFamily(team);
    await suspend();
    expect((await getDashboard(team, guardian)).team).toMatchObject({role: 'member', isArchived: true});
  });

  test('withdraws the head coach’s pending staff invitations', async () => {
    await addTeamAssistant(stack, team, assistant);
    const invitee = await createAccount(stack, {role: 'coach'});
    const answerUrl = await inviteAssistant(team, invitee);
    await suspend();
    expect((await stack.sendRequest(invitee, 'POST', answerUrl, {status: 'accepted'})).status).toBe(404);
  });

  test('ends the trainer’s facility links', async () => {
    await suspend();
    expect(await stack.callApi(trainer, 'GET', '/facility-links')).toEqual([]);
  });
});

describe('a suspension notifies', () => {
  test('the families of an archived team', async () => {
    const {guardian} = await addFamily(team);
    await suspendTrainer();
    expect(await listNoticeTitles(guardian)).toEqual(['Lakeway Lynx was archived']);
  });

  test('the head coach of a team that the trainer assisted', async () => {
    const otherTeam = await createSampleTeam(stack);
    await addTeamAssistant(stack, otherTeam, trainer);
    await suspendTrainer();
    expect(await listNoticeTitles(otherTeam.coach)).toEqual([`${trainer.name} no longer coaches Lakeway Lynx`]);
  });

  test('the facility’s owner', async () => {
    await suspendTrainer();
    expect(await listNoticeTitles(venue.owner)).toEqual([`${trainer.name} no longer trains at Lakeline Courts`]);
  });
});

describe('a suspended trainer', () => {
  test('has no team event on their agenda', async () => {
    await addTeamAssistant(stack, team, assistant);
    await createEvent(team);
    await suspendTrainer();
    expect((await stack.callApi(trainer, 'GET', '/agenda')).items).toEqual([]);
  });

  test('cannot create a team', async () => {
    await suspendTrainer();
    expect((await stack.sendRequest(trainer, 'POST', '/teams', DEFAULT_TEAM_INPUT)).status).toBe(403);
  });

  test('cannot accept a staff invitation', async () => {
    await suspendTrainer();
    const answerUrl = await inviteAssistant(await createSampleTeam(stack), trainer);
    expect((await stack.sendRequest(trainer, 'POST', answerUrl, {status: 'accepted'})).status).toBe(403);
  });

  test('does not keep a team that they created during the suspension’s transaction', async () => {
    await Promise.all([suspendTrainer(), stack.sendRequest(trainer, 'POST', '/teams', DEFAULT_TEAM_INPUT)]);
    expect((await stack.callApi(trainer, 'GET', '/teams')).teams).toEqual([]);
  });
});

describe('a reinstated trainer', () => {
  test('regains a team that had no successor', async () => {
    await suspendTrainer();
    await reinstateTrainer();
    expect((await getDashboard(team)).team).toMatchObject({role: 'head', isArchived: true});
  });

  test('does not regain a transferred team', async () => {
    await addTeamAssistant(stack, team, assistant);
    await suspendTrainer();
    await reinstateTrainer();
    expect(await getTeamStatus(team, trainer)).toBe(404);
  });
});
