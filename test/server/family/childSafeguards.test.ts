import {DAY_MS} from '@repside/contract/time';
import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount, createManagedChild, linkGuardian} from '#dev/factories/createAccount';
import {addTeamPlayer, createSampleTeam} from '#dev/factories/createTeam';
import {createTrainer} from '#dev/factories/createTrainer';
import {createPublishedVideo} from '#dev/factories/createVideo';
import {setUpStack} from '#test/server/support/setUpStack';
import {createTeamHelpers} from '#test/server/teams/support';
import {createReview, insertCompletedBooking, sendReview} from '#test/server/trainers/support';
import {createUpload, sendChunk} from '#test/support/tusRequests';
import {createChildAccount} from './familyActions';

const stack = setUpStack();
const {joinTeam, listPlayers} = createTeamHelpers(stack);
let guardian;

beforeEach(async () => {
  guardian = await createAccount(stack, {role: 'parent'});
});

describe('teams', () => {
  const invitePlayer = (team, name, email) => stack.callApi(team.coach, 'POST', `/teams/${team.id}/members`, {name, email});

  async function listSubjectsAfterInvitation({email}) {
    await invitePlayer(await createSampleTeam(stack), 'Noa Vance', email);
    await stack.runDueJobs();
    return stack.mail.listMessagesTo(email).map(({subject}) => subject);
  }

  test('a coach’s invitation does not reach a child without consent', async () => {
    expect(await listSubjectsAfterInvitation(await createChildAccount(stack, 10))).toEqual([]);
  });

  test('a coach’s invitation does not reach a deleted user', async () => {
    await stack.callApi(guardian, 'DELETE', '/me');
    expect(await listSubjectsAfterInvitation(guardian)).toEqual(['Your Repside account was deleted']);
  });

  test('a teenager who joins alone does not claim a sibling’s invitation', async () => {
    const [team, teen] = [await createSampleTeam(stack), await createChildAccount(stack, 15)];
    await linkGuardian(stack, guardian, teen);
    await createManagedChild(stack, guardian, 'Mia Vance', 11);
    await invitePlayer(team, 'Mia Vance', guardian.email);
    await joinTeam(team, teen);
    expect(await listPlayers(team)).toMatchObject([{name: 'Noa Vance', status: 'waiting'}, {name: 'Mia Vance', status: 'unclaimed'}]);
  });

  test('a child’s download lists the announcements recorded as seen', async () => {
    const [team, child] = [await createSampleTeam(stack), await createManagedChild(stack, guardian, 'Mia Vance', 11)];
    await addTeamPlayer(stack, team, child);
    const {id} = await stack.callApi(team.coach, 'POST', `/teams/${team.id}/announcements`, {text: 'Bring water', isPinned: false});
    await stack.callApi(guardian, 'POST', `/teams/${team.id}/announcements/seen`, {announcementIds: [id]});
    expect((await stack.callApi(guardian, 'GET', `/children/${child.id}/export`)).teamAnnouncementsSeen).toMatchObject([{text: 'Bring water'}]);
  });
});

describe('reviews', () => {
  test.each([['revoked', '/consent'], ['deleted', '']])('the session of a %s child cannot be reviewed', async (state, pathSuffix) => {
    const child = await createManagedChild(stack, guardian, 'Mia Vance', 11);
    const booking = await insertCompletedBooking(stack, await createTrainer(stack), child, {payer: guardian});
    await stack.callApi(guardian, 'DELETE', `/children/${child.id}${pathSuffix}`);
    expect((await stack.callApi(guardian, 'GET', `/bookings/${booking.id}/review`)).canCreate).toBe(false);
    expect((await sendReview(stack, guardian, booking, {text: 'Mia loved it'})).status).toBe(409);
  });

  test('a suspended trainer cannot reply to a teenager’s review', async () => {
    const trainer = await createTrainer(stack);
    const {review} = await createReview(stack, trainer, {}, {age: 15});
    await stack.callApi(await createAccount(stack, {role: 'admin'}), 'POST', `/desk/trainers/${trainer.id}/suspend`, {reason: 'Safety concern'});
    expect((await stack.sendRequest(trainer, 'POST', `/reviews/${review.id}/reply`, {text: 'Call me'})).status).toBe(409);
  });
});

describe('videos', () => {
  test.each([[false, 404], [true, 200]])('with allowsPosting %s, a clip posted at 12 gives %i after the 13th birthday', async (allowsPosting, expectedStatus) => {
    const child = await createAccount(stack, {birthDate: '2014-03-03'});
    await linkGuardian(stack, guardian, child);
    const video = await createPublishedVideo(stack, child);
    await stack.callApi(guardian, 'PATCH', `/children/${child.id}/consent`, {allowsPosting});
    await stack.advanceClock(3 * DAY_MS);
    expect((await stack.sendRequest(await createAccount(stack), 'GET', `/videos/${video.id}`)).status).toBe(expectedStatus);
  });

  test('a former guardian cannot finish an upload for the child', async () => {
    const teen = await createChildAccount(stack, 15);
    await linkGuardian(stack, guardian, teen);
    const {url} = await createUpload(stack, guardian, 100, {authorId: teen.id});
    await stack.callApi(guardian, 'DELETE', `/children/${teen.id}/guardians/${guardian.id}`);
    expect((await sendChunk(url, guardian, 0, Buffer.alloc(100))).status).toBe(404);
  });
});
