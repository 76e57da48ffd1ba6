import {type EventInput} from '@repside/contract/inputs/teamEvents';
import {addLocalDays, getLocalDate, getWeekday} from '@repside/contract/time';
import {buildEventInput, createSampleTeam, type SampleTeam} from '#dev/factories/createTeam';
import {type SampleWorld} from '#dev/samples/SampleWorld';
import {createSampleRoster} from '#dev/samples/teams/createSampleRoster';
import {seedHawks} from '#dev/samples/teams/seedHawks';
import {createEvent} from '#server/services/TeamEventService/eventChanges';
import {postAnnouncement} from '#server/services/TeamService/announcements';
import {deliverTeamNotices} from '#server/services/TeamService/teamNotices';

/** Gives the sample coach three teams. The sample athlete plays on one, and the sample parent's children on the other two. */
export async function seedTeams(world: SampleWorld): Promise<void> {
  const {stack, accounts: {coach, athlete}, children} = world;
  const today = getLocalDate(stack.clock.now(), coach.timeZone);
  const addEvent = (team: SampleTeam, input: Partial<EventInput>): Promise<unknown> =>
    createEvent(stack.context, coach, team.id, buildEventInput(stack, input));
  const buildWeeklyDates = (weekday: number): Partial<EventInput> =>
    ({date: addLocalDays(today, 7 + weekday - getWeekday(today)), repeatUntil: addLocalDays(today, 56)});

  await seedHawks(world);

  const elite = await createSampleTeam(stack, {coach, name: 'Capital City Elite', ageGroup: '17U'});
  await createSampleRoster(world, elite, {knownAthletes: [athlete], playerCount: 9, age: 17, positions: ['Guard', 'Wing', 'Forward']});
  await addEvent(elite, {...buildWeeklyDates(3), startTime: '19:00', endTime: '20:30'});
  const awayVenue = {side: 'away', locationName: 'Cedar Park High', locationAddress: '300 Sample Rd, Cedar Park, TX'} as const;
  await addEvent(elite, {...awayVenue, kind: 'game', opponent: 'Cedar Park Comets', date: addLocalDays(today, 2), arrivalMinutes: 45, uniform: 'Black'});
  await postAnnouncement(stack.context, coach, elite.id, {text: 'College scouts are coming to our next game. Warm-ups start on time.', isPinned: false});

  const blaze = await createSampleTeam(stack, {coach, name: 'Barton Creek Blaze', sport: 'volleyball', ageGroup: '12U', type: 'travel'});
  await createSampleRoster(world, blaze, {knownAthletes: children.slice(0, 1), playerCount: 6, age: 12, positions: ['Setter', 'Outside hitter', 'Libero']});
  const blazeVenue = {locationName: 'Barton Hills Gym', locationAddress: '200 Sample Dr, Austin, TX'};
  await addEvent(blaze, {...blazeVenue, ...buildWeeklyDates(4), startTime: '17:00', endTime: '18:15'});
  // Overlaps the Hawks' game, so that the agenda shows a clash.
  await addEvent(blaze, {...blazeVenue, title: 'Serving clinic', startTime: '10:00', endTime: '11:30'});

  for (const {id} of [elite, blaze]) await deliverTeamNotices(stack.context, {teamId: id});
}
