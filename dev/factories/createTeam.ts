import {EMPTY_EVENT_INPUT, type EventInput} from '@repside/contract/inputs/teamEvents';
import {type TeamInput} from '@repside/contract/inputs/teams';
import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {type LocalStack} from '#dev/startLocalStack';
import {getOnlyRow} from '#server/db/queries';
import {type TeamMemberRow, teamMembers, type TeamRow, teamStaff} from '#server/db/schema/teams';
import {createTeam} from '#server/services/TeamService/teamLifecycle';
import {createAccount, type SampleUser} from './createAccount';

export type SampleTeam = TeamRow & {coach: SampleUser};

export const DEFAULT_TEAM_INPUT: TeamInput = {
  name: 'Lakeway Lynx',
  sport: 'basketball',
  ageGroup: '14U',
  type: 'aau',
  timeZone: 'America/Chicago',
  logoImageId: null,
};

/** Creates a team, and its coach unless `coach` is given. */
export async function createSampleTeam(stack: LocalStack, {coach, ...input}: Partial<TeamInput> & {coach?: SampleUser} = {}): Promise<SampleTeam> {
  const headCoach = coach ?? await createAccount(stack, {role: 'coach', name: 'Robin Ashgrove'});
  return {...await createTeam(stack.context, headCoach, {...DEFAULT_TEAM_INPUT, ...input}), coach: headCoach};
}

/** Adds `athlete` as an accepted player, without notices. */
export async function addTeamPlayer({context}: LocalStack, team: TeamRow, athlete: {id: string}, columns: Partial<TeamMemberRow> = {}): Promise<TeamMemberRow> {
  const values = {teamId: team.id, userId: athlete.id, status: 'accepted' as const, joinedAt: context.clock.now(), ...columns};
  return getOnlyRow(await context.db.insert(teamMembers).values(values).returning());
}

export async function addTeamAssistant({context}: LocalStack, team: TeamRow, user: {id: string}): Promise<void> {
  await context.db.insert(teamStaff).values({teamId: team.id, userId: user.id, joinedAt: context.clock.now()});
}

/** Defaults to a practice tomorrow from 18:00 to 19:30 in Chicago. */
export const buildEventInput = ({clock}: LocalStack, overrides: Partial<EventInput> = {}): EventInput => ({
  ...EMPTY_EVENT_INPUT,
  timeZone: DEFAULT_TEAM_INPUT.timeZone,
  date: addLocalDays(getLocalDate(clock.now(), DEFAULT_TEAM_INPUT.timeZone), 1),
  startTime: '18:00',
  endTime: '19:30',
  locationName: 'Eastside Fieldhouse',
  locationAddress: '100 Sample St, Austin, TX',
  ...overrides,
});
