import {type EventInput} from '@repside/contract/inputs/teamEvents';
import {type RsvpAnswer} from '@repside/contract/teamEvents';
import {addLocalDays, getLocalDate, getWeekday} from '@repside/contract/time';
import {createAccount} from '#dev/factories/createAccount';
import {addTeamAssistant, addTeamPlayer, buildEventInput, createSampleTeam, type SampleTeam} from '#dev/factories/createTeam';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {teamAnnouncementReads, teamEventResponses, type TeamEventRow, type TeamMemberRow, teamTrainers} from '#server/db/schema/teams';
import {createEvent} from '#server/services/TeamEventService/eventChanges';
import {answerEvent} from '#server/services/TeamEventService/eventResponses';
import {postAnnouncement} from '#server/services/TeamService/announcements';
import {joinTeam} from '#server/services/TeamService/joinTeam';
import {invitePlayer} from '#server/services/TeamService/playerInvitations';
import {deliverTeamNotices} from '#server/services/TeamService/teamNotices';
import {createSampleFamily, createSampleRoster} from './createSampleRoster';

const PHOENIX_VENUE = {timeZone: 'America/Phoenix', locationName: 'Phoenix Arena', locationAddress: '400 Sample Ave, Phoenix, AZ'} as const;

/** Returns the next game. */
async function seedSchedule({stack}: SampleWorld, team: SampleTeam, members: TeamMemberRow[]): Promise<TeamEventRow> {
  const today = getLocalDate(stack.clock.now(), team.timeZone);
  const addEvent = (input: Partial<EventInput>): Promise<TeamEventRow> => createEvent(stack.context, team.coach, team.id, buildEventInput(stack, input));
  const addResponses = (event: TeamEventRow, players: TeamMemberRow[], answer: RsvpAnswer, isPresent?: boolean): Promise<unknown> =>
    stack.context.db.insert(teamEventResponses).values(players.map(({id}) => ({eventId: event.id, memberId: id, answer, isPresent})));

  for (const [absentIndex, dayOffset] of [-17, -10, -3].entries()) {
    const practice = await addEvent({date: addLocalDays(today, dayOffset)});
    await addResponses(practice, members.toSpliced(absentIndex, 1), 'going', true);
    await addResponses(practice, members.slice(absentIndex, absentIndex + 1), 'out', false);
  }

  const saturday = addLocalDays(today, 13 - getWeekday(today));
  const sunday = addLocalDays(saturday, 1);
  await addEvent({date: addLocalDays(saturday, -4), repeatUntil: addLocalDays(saturday, 45)});
  const notes = 'Hotel block closes Monday. The team van leaves Friday at 7:00 AM.';
  const tournament = await addEvent({...PHOENIX_VENUE, kind: 'tournament', title: 'Winter Classic', side: 'away', date: saturday, lastDate: sunday, notes});
  await addResponses(tournament, members.slice(0, 9), 'going');
  const tournamentGame = {...PHOENIX_VENUE, kind: 'game', tournamentId: tournament.id, arrivalMinutes: 45, uniform: 'Red'} as const;
  await addEvent({...tournamentGame, opponent: 'Mesa Heat', date: saturday, startTime: '10:00', endTime: '11:15'});
  await addEvent({...tournamentGame, opponent: 'Tucson Flight', date: saturday, startTime: '15:30', endTime: '16:45'});
  await addEvent({...tournamentGame, title: 'Bracket play', date: sunday, isTimeTbd: true});

  const times = {startTime: '09:00', endTime: '10:30', arrivalMinutes: 30};
  const game = await addEvent({...times, kind: 'game', opponent: 'Round Rock Storm', side: 'home', uniform: 'White', notes: 'Court 2. Bring both jerseys.'});
  await addResponses(game, members.slice(1, 9), 'going');
  return game;
}

export async function seedHawks(world: SampleWorld): Promise<void> {
  const {stack, accounts: {coach}, children, trainers} = world;
  const {context} = stack;
  const now = stack.clock.now();
  const team = await createSampleTeam(stack, {coach, name: 'Hill Country Hawks'});
  const assistant = await createAccount(stack, {role: 'coach', name: 'Tasha Greenhollow', username: 'coachtasha'});
  await addTeamAssistant(stack, team, assistant);
  const members = await createSampleRoster(world, team, {knownAthletes: children, playerCount: 11, age: 14, positions: ['Guard', 'Forward', 'Center']});
  const game = await seedSchedule(world, team, members);
  const localTrainers = trainers.filter(({sports, city}) => sports.includes(team.sport) && city === coach.city);
  await context.db.insert(teamTrainers).values(localTrainers.slice(0, 2).map(({id}) => ({teamId: team.id, trainerId: id, createdAt: now})));

  const pinnedText = 'Winter Classic is in Phoenix, so game times are Arizona time. Pack both jerseys, and bring a copy of your birth certificate for check-in.';
  const pinned = await postAnnouncement(context, coach, team.id, {text: pinnedText, isPinned: true});
  await context.db.insert(teamAnnouncementReads).values(members.slice(0, 9).map(({id}) => ({announcementId: pinned.id, memberId: id, readAt: now})));
  await postAnnouncement(context, assistant, team.id, {text: 'Great energy at practice. Homework: 50 free throws before the next game.', isPinned: false});
  await deliverTeamNotices(context, {teamId: team.id});

  const overAgeFamily = await createSampleFamily(world, 15);
  const overAgeMember = await addTeamPlayer(stack, team, overAgeFamily.child, {jerseyNumber: '44', position: 'Center'});
  await answerEvent(context, overAgeFamily.guardian, game.id, {memberId: overAgeMember.id, answer: 'out'});
  await invitePlayer(context, coach, team.id, {name: 'Nico Ferrowind', email: 'ferrowind@example.com'});
  const newFamily = await createSampleFamily(world, 13);
  await joinTeam(context, newFamily.guardian, {code: team.inviteCode, athleteId: newFamily.child.id}, '127.0.0.1');
}
