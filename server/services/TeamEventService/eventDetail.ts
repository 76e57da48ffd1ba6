import {type RsvpAnswer} from '@repside/contract/teamEvents';
import {eq} from 'drizzle-orm';
import {teamEventResponses} from '#server/db/schema/teams';
import {requireRecord} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {listRosterPlayers, type RosterPlayer} from '#server/services/TeamService/rosterViews';
import {requireTeamRole} from '#server/services/TeamService/teamAccess';
import {isAttendanceOpen} from './eventResponses';
import {type EventView, getEventRow, listEventWithGames} from './eventViews';

interface EventDetail {
  event: EventView;
  teamName: string;
  canManage: boolean;
  canTakeAttendance: boolean;
  tournament: EventView | null;
  games: EventView[];
  /** `isPresent` is null for viewers who are not staff, and until attendance is taken. */
  players: (RosterPlayer & {answer: RsvpAnswer | null; isPresent: boolean | null})[];
}

export async function getEventDetail(context: ServerContext, viewer: Viewer, eventId: string): Promise<EventDetail> {
  const row = await getEventRow(context, eventId);
  const team = await requireTeamRole(context, viewer, row.teamId, 'member');
  const [events, players, responses] = await Promise.all([
    listEventWithGames(context, team, row.tournamentId ?? eventId),
    listRosterPlayers(context, team),
    context.db.select().from(teamEventResponses).where(eq(teamEventResponses.eventId, eventId)),
  ]);
  const responsesByMember = new Map(responses.map((response) => [response.memberId, response]));
  const canManage = team.isStaff && !team.archivedAt;
  return {
    event: requireRecord(events.find(({id}) => id === eventId), 'event'),
    teamName: team.name,
    canManage,
    canTakeAttendance: canManage && isAttendanceOpen(row, context.clock.now()),
    tournament: events.find(({id}) => id === row.tournamentId) ?? null,
    games: events.filter(({tournamentId}) => tournamentId === eventId),
    players: players.filter(({status}) => status === 'accepted').map((player) => {
      const {answer = null, isPresent = null} = responsesByMember.get(player.id) ?? {};
      return {...player, answer, isPresent: team.isStaff ? isPresent : null};
    }),
  };
}
