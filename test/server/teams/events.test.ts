import {DAY_MS, HOUR_MS} from '@repside/contract/time';
import {beforeEach, describe, expect, test} from 'vitest';
import {buildEventInput, createSampleTeam} from '#dev/factories/createTeam';
import {openSocket} from '#test/server/support/openSocket';
import {setUpStack} from '#test/server/support/setUpStack';
import {createTeamHelpers} from './support';

const stack = setUpStack();
const {addFamily, createEvent, updateEvent, getDashboard, getEventDetail, listEventPlayers, listEvents, listNoticeTitles} = createTeamHelpers(stack);
const TOURNAMENT = {kind: 'tournament', title: 'Classic', date: '2027-03-06', lastDate: '2027-03-07', timeZone: 'America/Phoenix'};
let team;
let family;

const answerEvent = (event, answer, {guardian, member} = family) =>
  stack.sendRequest(guardian, 'PUT', `/team-events/${event.id}/answer`, {memberId: member.id, answer});
const postAction = (event, action, body) => stack.sendRequest(team.coach, 'POST', `/team-events/${event.id}/${action}`, body);
const listStarts = async () => (await listEvents(team)).map(({startAt}) => startAt.slice(5, 16));
const listCancelledFlags = async () => (await listEvents(team)).map(({isCancelled}) => isCancelled);

beforeEach(async () => {
  team = await createSampleTeam(stack);
  family = await addFamily(team);
});

test('an end before the start is refused at the field', async () => {
  const {body} = await stack.sendRequest(team.coach, 'POST', `/teams/${team.id}/events`, buildEventInput(stack, {endTime: '17:00'}));
  expect(body.fieldErrors).toEqual({endTime: 'The end must be after the start'});
});

test('a move reaches a guardian by push and by e-mail', async () => {
  const event = await createEvent(team);
  const socketEvents = await openSocket(stack, family.guardian);
  await updateEvent(team, event, {startTime: '17:00'});
  await stack.runDueJobs();
  await expect.poll(() => socketEvents.map(({push}) => push?.title), {timeout: 20_000}).toContain('Moved: Practice');
  expect(stack.mail.listMessagesTo(family.guardian.email).map(({text}) => text).join()).toContain('was Tue, Mar 2, 6:00 PM');
});

test('a move into the past is announced', async () => {
  await updateEvent(team, await createEvent(team), {date: '2026-03-02'});
  expect(await listNoticeTitles(family.guardian)).toContain('Moved: Practice');
});

test('venues are listed once each, most used first', async () => {
  await createEvent(team, {locationName: 'Away Gym', date: '2027-04-01'});
  await createEvent(team, {locationName: 'Home Gym', repeatUntil: '2027-03-09'});
  expect(await stack.callApi(team.coach, 'GET', `/teams/${team.id}/venues`)).toMatchObject([{locationName: 'Home Gym'}, {locationName: 'Away Gym'}]);
});

test('saving an event unchanged sends no notice', async () => {
  await updateEvent(team, await createEvent(team));
  expect(await listNoticeTitles(family.guardian)).toEqual(['New: Practice']);
});

test('an event cannot be deleted before it is cancelled', async () => {
  expect((await stack.sendRequest(team.coach, 'DELETE', `/team-events/${(await createEvent(team)).id}`)).status).toBe(409);
});

test.each([['upcoming', '2027-03-02', '2027-09-21'], ['past', '2026-08-04', '2027-02-23']])('pages of %s events hold each once', async (period, date, until) => {
  await createEvent(team, {date, repeatUntil: until});
  const url = `/teams/${team.id}/events?period=${period}`;
  const first = await stack.callApi(team.coach, 'GET', url);
  const second = await stack.callApi(team.coach, 'GET', `${url}&cursor=${first.nextCursor}`);
  expect([new Set([...first.items, ...second.items].map(({id}) => id)).size, second.items.length, second.nextCursor]).toEqual([30, 10, null]);
});

describe('a weekly event', () => {
  let secondEvent;

  beforeEach(async () => {
    await createEvent(team, {date: '2027-03-02', repeatUntil: '2027-03-16'});
    secondEvent = (await listEvents(team))[1];
  });

  test('keeps its wall-clock time when daylight saving starts', async () => {
    expect(await listStarts()).toEqual(['03-03T00:00', '03-10T00:00', '03-16T23:00']);
  });

  test('editing one occurrence leaves the others', async () => {
    await updateEvent(team, secondEvent, {date: '2027-03-10', startTime: '10:00', scope: 'one'});
    expect(await listStarts()).toEqual(['03-03T00:00', '03-10T16:00', '03-16T23:00']);
  });

  test('editing all following moves each by the same number of days', async () => {
    await updateEvent(team, secondEvent, {date: '2027-03-10', startTime: '10:00', scope: 'following'});
    expect(await listStarts()).toEqual(['03-03T00:00', '03-10T16:00', '03-17T15:00']);
  });

  test('editing all following keeps what was changed on a later occurrence', async () => {
    await updateEvent(team, (await listEvents(team))[2], {date: '2027-03-16', startTime: '17:00', notes: 'Photo day'});
    await updateEvent(team, secondEvent, {date: '2027-03-09', uniform: 'Red', scope: 'following'});
    expect((await listEvents(team))[2]).toMatchObject({startAt: '2027-03-16T22:00:00.000Z', notes: 'Photo day', uniform: 'Red'});
  });

  test('cancelling all following leaves the earlier ones', async () => {
    await postAction(secondEvent, 'cancel', {scope: 'following'});
    expect(await listCancelledFlags()).toEqual([false, true, true]);
  });

  test('sends one notice for the whole series', async () => {
    expect(await listNoticeTitles(family.guardian)).toEqual(['New: Practice']);
  });
});

describe('a tournament', () => {
  const GAME = {kind: 'game', opponent: 'Heat', date: '2027-03-06', startTime: '10:00', endTime: '11:00', timeZone: 'America/Phoenix'};
  let tournament;
  let game;

  beforeEach(async () => {
    tournament = await createEvent(team, TOURNAMENT);
    game = await createEvent(team, {...GAME, tournamentId: tournament.id});
  });

  test('and its games are timed in the venue’s zone', async () => {
    expect(await listStarts()).toEqual(['03-06T07:00', '03-06T17:00']);
  });

  test('refuses a game outside its days', async () => {
    expect((await updateEvent(team, game, {...GAME, date: '2027-03-08'})).body.fieldErrors).toEqual({date: 'The tournament runs Sat, Mar 6 – Sun, Mar 7'});
  });

  test('moves with its games', async () => {
    await updateEvent(team, tournament, {...TOURNAMENT, date: '2027-03-20', lastDate: '2027-03-21'});
    expect(await listStarts()).toEqual(['03-20T07:00', '03-20T17:00']);
  });

  test('passes a corrected time zone to its games', async () => {
    await updateEvent(team, tournament, {...TOURNAMENT, timeZone: 'America/Los_Angeles'});
    expect(await listStarts()).toEqual(['03-06T08:00', '03-06T18:00']);
  });

  test('is cancelled and restored with its games', async () => {
    await postAction(tournament, 'cancel', {scope: 'one'});
    expect(await listCancelledFlags()).toEqual([true, true]);
    await postAction(tournament, 'restore');
    expect(await listCancelledFlags()).toEqual([false, false]);
  });

  test('is deleted with its answered games', async () => {
    await answerEvent(tournament, 'going');
    await postAction(tournament, 'cancel', {scope: 'one'});
    await stack.callApi(team.coach, 'DELETE', `/team-events/${tournament.id}`);
    expect(await listEvents(team)).toEqual([]);
  });

  test('passes an answer to present and future games', async () => {
    await answerEvent(tournament, 'going');
    await createEvent(team, {...GAME, date: '2027-03-07', tournamentId: tournament.id});
    expect((await listEvents(team)).map(({counts}) => counts.going)).toEqual([1, 1, 1]);
  });

  test('stands for its games on the dashboard until it starts', async () => {
    expect((await getDashboard(team)).events).toMatchObject([{id: tournament.id, gameCount: 1}]);
    await stack.advanceClock(5 * DAY_MS);
    expect((await getDashboard(team)).events).toMatchObject([{id: game.id}]);
  });
});

describe('answers', () => {
  let event;

  beforeEach(async () => {
    event = await createEvent(team);
  });

  test('are counted by their latest value', async () => {
    await addFamily(team);
    await answerEvent(event, 'going', await addFamily(team));
    await answerEvent(event, 'out');
    await answerEvent(event, 'maybe');
    expect((await getEventDetail(event, team.coach)).event.counts).toEqual({going: 1, maybe: 1, out: 0, noReply: 1});
  });

  test('of a removed player leave the counts', async () => {
    await answerEvent(event, 'going');
    await stack.callApi(team.coach, 'DELETE', `/team-members/${family.member.id}`);
    expect((await getEventDetail(event, team.coach)).event.counts).toEqual({going: 0, maybe: 0, out: 0, noReply: 0});
  });

  test('close when the event ends', async () => {
    await stack.advanceClock(2 * DAY_MS);
    expect((await answerEvent(event, 'going')).body.message).toBe('This event is over');
  });

  test('a reminder goes only to families who have not answered', async () => {
    await stack.runDueJobs();
    const silentFamily = await addFamily(team);
    await answerEvent(event, 'going');
    await postAction(event, 'remind');
    expect(await listNoticeTitles(silentFamily.guardian)).toEqual(['Please answer: Practice']);
    expect(await listNoticeTitles(family.guardian)).toEqual(['New: Practice']);
  });

  test('a reminder can be sent once an hour', async () => {
    await postAction(event, 'remind');
    expect((await postAction(event, 'remind')).status).toBe(429);
    await stack.advanceClock(HOUR_MS);
    expect((await postAction(event, 'remind')).body).toEqual({remindedCount: 1});
  });

  test('attendance is stored beside the answer', async () => {
    await answerEvent(event, 'going');
    await stack.advanceClock(2 * DAY_MS);
    await stack.callApi(team.coach, 'PUT', `/team-events/${event.id}/attendance`, {entries: [{memberId: family.member.id, isPresent: false}]});
    expect(await listEventPlayers(event, team.coach)).toMatchObject([{answer: 'going', isPresent: false}]);
  });
});
