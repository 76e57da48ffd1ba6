import {type AnswerFilter, type RsvpAnswer} from '@repside/contract/teamEvents';
import {and, eq, sql} from 'drizzle-orm';
import {buildOpaqueParameter, cacheStatement} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {teamMembers} from '#server/db/schema/teams';
import {requireRecord} from '#server/RequestError';
import {type Page} from '#server/rules/paging';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildPlayerPage, IS_PLAYER_AFTER_CURSOR, type Player, PLAYER_COLUMNS, PLAYER_PAGE_ORDER} from '#server/services/TeamService/playerPages';
import {requireTeamRole} from '#server/services/TeamService/teamAccess';
import {isAttendanceOpen} from './eventResponses';
import {type EventView, getEventRow, listEventWithGames} from './eventViews';

interface EventDetail {
  event: EventView;
  teamName: string;
  playerCount: number;
  canManage: boolean;
  canTakeAttendance: boolean;
  tournament: EventView | null;
  games: EventView[];
}

/** `isPresent` is null for viewers who are not staff, and until attendance is taken. */
type EventPlayer = Player & {answer: RsvpAnswer | null; isPresent: boolean | null};

interface PlayerQuery {
  answer: AnswerFilter;
  cursor?: [memberId: string];
}

const FROM_RESPONSE = sql`from team_event_responses where event_id = ${sql.placeholder('eventId')} and member_id = team_members.id`;
const ANSWER = sql<RsvpAnswer | null>`(select answer ${FROM_RESPONSE})`;
const IS_PRESENT = sql<boolean | null>`(select is_present ${FROM_RESPONSE} and ${sql.placeholder('isStaff')})`;
const FILTER = buildOpaqueParameter('answer', 'text');
const MATCHES_FILTER = sql`case ${FILTER} when 'all' then true else ${FILTER} = coalesce(${ANSWER}, 'noReply') end`;

const getPlayersStatement = cacheStatement((db) => db.select({...PLAYER_COLUMNS, answer: ANSWER, isPresent: IS_PRESENT}).from(teamMembers)
  .leftJoin(users, eq(users.id, teamMembers.userId))
  .where(and(IS_PLAYER_AFTER_CURSOR, sql`${teamMembers.status} = 'accepted' and ${MATCHES_FILTER}`))
  .orderBy(PLAYER_PAGE_ORDER)
  .prepare('list_event_players'));

export async function getEventDetail(context: ServerContext, viewer: Viewer, eventId: string): Promise<EventDetail> {
  const row = await getEventRow(context, eventId);
  const team = await requireTeamRole(context, viewer, row.teamId, 'member');
  const events = await listEventWithGames(context, team, row.tournamentId ?? eventId);
  const canManage = team.isStaff && !team.archivedAt;
  return {
    event: requireRecord(events.find(({id}) => id === eventId), 'event'),
    teamName: team.name,
    playerCount: team.playerCount,
    canManage,
    canTakeAttendance: canManage && team.playerCount > 0 && isAttendanceOpen(row, context.clock.now()),
    tournament: events.find(({id}) => id === row.tournamentId) ?? null,
    games: events.filter(({tournamentId}) => tournamentId === eventId),
  };
}

/** The team's accepted players by name, each with their answer and attendance. */
export async function listEventPlayers(context: ServerContext, viewer: Viewer, eventId: string, {answer, cursor}: PlayerQuery): Promise<Page<EventPlayer>> {
  const {teamId} = await getEventRow(context, eventId);
  const {isStaff} = await requireTeamRole(context, viewer, teamId, 'member');
  const afterId = cursor?.[0] ?? null;
  return buildPlayerPage(await getPlayersStatement(context.db).execute({teamId, eventId, isStaff, answer, afterId, now: context.clock.now()}));
}
