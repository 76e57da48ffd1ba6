import {noop} from 'es-toolkit';
import {beforeEach, describe, expect, test} from 'vitest';
import {createSampleTeam} from '#dev/factories/createTeam';
import {setUpStack} from '#test/server/support/setUpStack';
import {findStoredTexts} from '#test/support/findStoredTexts';
import {createTeamHelpers} from './support';

const stack = setUpStack();
const {addFamily, createEvent, getEventDetail} = createTeamHelpers(stack);
let team;
let event;
let leavingFamily;

const removeMember = () => stack.callApi(team.coach, 'DELETE', `/team-members/${leavingFamily.member.id}`);

// Of three families, two are going to the event and have seen the announcement.
beforeEach(async () => {
  team = await createSampleTeam(stack);
  leavingFamily = await addFamily(team);
  await addFamily(team);
  event = await createEvent(team);
  const announcement = await stack.callApi(team.coach, 'POST', `/teams/${team.id}/announcements`, {text: 'Bring both jerseys', isPinned: false});
  for (const {guardian, member} of [leavingFamily, await addFamily(team)]) {
    await stack.callApi(guardian, 'PUT', `/team-events/${event.id}/answer`, {memberId: member.id, answer: 'going'});
    await stack.callApi(guardian, 'POST', `/teams/${team.id}/announcements/seen`, {announcementIds: [announcement.id]});
  }
});

describe.each([['before', noop], ['after', () => stack.runDueJobs()]])('%s the job runs, a removed player', (_, runJobs) => {
  beforeEach(async () => {
    await removeMember();
    await runJobs();
  });

  test('is not in an event’s counts', async () => {
    expect((await getEventDetail(event, team.coach)).event.counts).toEqual({going: 1, maybe: 0, out: 0, noReply: 1});
  });

  test('is not in an announcement’s seen count', async () => {
    expect((await stack.callApi(team.coach, 'GET', `/teams/${team.id}/announcements`)).items).toMatchObject([{seenCount: 1}]);
  });

  test('does not change the number of reminders', async () => {
    expect(await stack.callApi(team.coach, 'POST', `/team-events/${event.id}/remind`)).toEqual({remindedCount: 1});
  });
});

test('the job deletes every row of a removed player', async () => {
  await removeMember();
  await stack.runDueJobs();
  expect(await findStoredTexts(stack, [leavingFamily.member.id])).toEqual([]);
});

test('deleting an account deletes every row of its player at once', async () => {
  await stack.callApi(leavingFamily.guardian, 'DELETE', '/me');
  expect(await findStoredTexts(stack, [leavingFamily.member.id])).toEqual([]);
});
