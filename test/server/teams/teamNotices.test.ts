import {beforeEach, describe, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {createSampleTeam} from '#dev/factories/createTeam';
import {createTrainer} from '#dev/factories/createTrainer';
import {deliverEventReminders} from '#server/services/TeamEventService/eventReminders';
import {deliverTeamNotices} from '#server/services/TeamService/teamNotices';
import {setUpStack} from '#test/server/support/setUpStack';
import {findStoredTexts} from '#test/support/findStoredTexts';
import {createTeamHelpers} from './support';

const stack = setUpStack();
const {addFamily, createEvent} = createTeamHelpers(stack);
let team;
let family;

async function listNoticeTexts(user, type) {
  await stack.runDueJobs();
  const {rows} = await stack.context.pool.query('select text from activities where user_id = $1 and type = $2 order by id', [user.id, type]);
  return rows.map(({text}) => text);
}

beforeEach(async () => {
  team = await createSampleTeam(stack);
  family = await addFamily(team);
});

describe('a notice to the whole team', () => {
  const postAnnouncement = (text) => stack.callApi(team.coach, 'POST', `/teams/${team.id}/announcements`, {text, isPinned: false});

  test('is sent once when its job runs three times', async () => {
    await postAnnouncement('Bring both jerseys');
    await Promise.all([deliverTeamNotices(stack.context, {teamId: team.id}), deliverTeamNotices(stack.context, {teamId: team.id})]);
    expect(await listNoticeTexts(family.guardian, 'team_announcement')).toEqual(['Bring both jerseys']);
    expect(stack.mail.listMessagesTo(family.guardian.email)).toHaveLength(1);
  });

  test('follows the earlier notices', async () => {
    const texts = ['Court 1', 'Court 2', 'Court 3'];
    for (const text of texts) await postAnnouncement(text);
    expect(await listNoticeTexts(family.guardian, 'team_announcement')).toEqual(texts);
  });

  test('is not sent to its author', async () => {
    await postAnnouncement('Bring both jerseys');
    expect(await listNoticeTexts(team.coach, 'team_announcement')).toEqual([]);
  });

  test('is not sent to a family that was removed before the job ran', async () => {
    await postAnnouncement('Bring both jerseys');
    await stack.callApi(team.coach, 'DELETE', `/team-members/${family.member.id}`);
    expect(await listNoticeTexts(family.guardian, 'team_announcement')).toEqual([]);
  });

  test('is not sent for an announcement that was deleted before the job ran', async () => {
    const {id} = await postAnnouncement('Court 1');
    await postAnnouncement('Court 2');
    await stack.callApi(team.coach, 'DELETE', `/announcements/${id}`);
    expect(await listNoticeTexts(family.guardian, 'team_announcement')).toEqual(['Court 2']);
  });

  test('is erased when its author deletes their account before the job ran', async () => {
    await postAnnouncement('Meet at my house');
    await stack.callApi(team.coach, 'DELETE', '/me');
    await stack.runDueJobs();
    expect(await findStoredTexts(stack, ['Meet at my house'])).toEqual([]);
  });
});

describe('a recommendation', () => {
  let trainer;

  beforeEach(async () => {
    trainer = await createTrainer(stack);
    await stack.callApi(team.coach, 'PUT', `/teams/${team.id}/trainers/${trainer.id}`);
  });

  test('is not sent if it was withdrawn before the job ran', async () => {
    await stack.callApi(team.coach, 'DELETE', `/teams/${team.id}/trainers/${trainer.id}`);
    expect(await listNoticeTexts(family.guardian, 'team_trainer_recommended')).toEqual([]);
  });

  test('is still sent after another team withdraws the same trainer', async () => {
    const otherTeam = await createSampleTeam(stack);
    await stack.callApi(otherTeam.coach, 'DELETE', `/teams/${otherTeam.id}/trainers/${trainer.id}`);
    expect(await listNoticeTexts(family.guardian, 'team_trainer_recommended')).toHaveLength(1);
  });

  test('is not sent if the trainer was suspended before the job ran', async () => {
    const admin = await createAccount(stack, {role: 'admin'});
    await stack.callApi(admin, 'POST', `/desk/trainers/${trainer.id}/suspend`, {reason: 'A safety report'});
    expect(await listNoticeTexts(family.guardian, 'team_trainer_recommended')).toEqual([]);
  });
});

describe('a reminder', () => {
  let event;

  beforeEach(async () => {
    event = await createEvent(team);
    await stack.callApi(team.coach, 'POST', `/team-events/${event.id}/remind`);
  });

  test('is sent once when its job runs three times', async () => {
    const payload = {teamId: team.id, eventId: event.id};
    await Promise.all([deliverEventReminders(stack.context, payload), deliverEventReminders(stack.context, payload)]);
    expect(await listNoticeTexts(family.guardian, 'team_event_reminder')).toEqual([expect.stringContaining('Is Kit going?')]);
  });

  test('is not sent to a family that answered before the job ran', async () => {
    await stack.callApi(family.guardian, 'PUT', `/team-events/${event.id}/answer`, {memberId: family.member.id, answer: 'going'});
    expect(await listNoticeTexts(family.guardian, 'team_event_reminder')).toEqual([]);
  });

  test('is not sent for an event that was cancelled before the job ran', async () => {
    await stack.callApi(team.coach, 'POST', `/team-events/${event.id}/cancel`, {scope: 'one'});
    expect(await listNoticeTexts(family.guardian, 'team_event_reminder')).toEqual([]);
  });

  test('is not sent for an event that ended before the job ran', async () => {
    const {rows: [{end_at: endAt}]} = await stack.context.pool.query('select end_at from team_events where id = $1', [event.id]);
    await stack.advanceClock(endAt.getTime() - stack.clock.now().getTime());
    expect(await listNoticeTexts(family.guardian, 'team_event_reminder')).toEqual([]);
  });

  test('is not sent for a team that was archived before the job ran', async () => {
    await stack.callApi(team.coach, 'PUT', `/teams/${team.id}/archived`, {isArchived: true});
    expect(await listNoticeTexts(family.guardian, 'team_event_reminder')).toEqual([]);
  });
});
