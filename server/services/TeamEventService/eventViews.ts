import {MAX_TOURNAMENT_DAYS, type RsvpAnswer} from '@repside/contract/teamEvents';
import {eq, getTableColumns, type SQL, sql} from 'drizzle-orm';
import {buildOpaqueParameter, cacheStatement} from '#server/db/queries';
import {type TeamEventRow, teamEvents} from '#server/db/schema/teams';
import {requireRecord} from '#server/RequestError';
import {getAge} from '#server/rules/accountStatus';
import {buildPage, type Page} from '#server/rules/paging';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {listAcceptedPlayers, requireTeamRole, type TeamAccess} from '#server/services/TeamService/teamAccess';

export type EventView = TeamEventRow & {
  isCancelled: boolean;
  gameCount: number;
  counts: Record<RsvpAnswer | 'noReply', number>;
  /** One entry for each accepted player of the viewer's household. */
  householdAnswers: {memberId: string; name: string; age: number; answer: RsvpAnswer | null}[];
  /** True while answers can be changed. */
  isOpen: boolean;
};

type AnswersByMember = Record<string, RsvpAnswer | null> | null;

interface EventPageQuery {
  period: 'upcoming' | 'past';
  cursor?: [string, string];
}

const PAGE_SIZE = 20;
const UP_NEXT_COUNT = 4;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const NOW = buildOpaqueParameter('now', 'timestamptz');
const IS_TEAM_EVENT = eq(teamEvents.teamId, sql.placeholder('teamId'));
const CURSOR = sql`(${sql.placeholder('cursorStart')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`;

/** The bound on `start_at` is implied by the longest possible event, and lets the index skip the team's history. */
export const buildEndsAfterCondition = (instant: SQL): SQL =>
  sql`team_events.end_at > ${instant} and team_events.start_at > ${instant} - interval '${sql.raw(String(MAX_TOURNAMENT_DAYS + 1))} days'`;

/** Upcoming events, in which a tournament stands for its games until it starts and its remaining games stand for it afterwards. */
export const IS_UP_NEXT = sql`${buildEndsAfterCondition(NOW)} and team_events.cancelled_at is null and case
  when team_events.tournament_id is not null then (select start_at <= ${NOW} from team_events tournament where tournament.id = team_events.tournament_id)
  when team_events.kind = 'tournament' and team_events.start_at <= ${NOW} then (
    select count(*) = 0 from team_events game where game.tournament_id = team_events.id and game.end_at > ${NOW} and game.cancelled_at is null)
  else true end`;

const VIEW_COLUMNS = {
  ...getTableColumns(teamEvents),
  gameCount: sql<number>`(select count(*)::int from team_events game where game.tournament_id = team_events.id and game.cancelled_at is null)`,
  // Each member is looked up by key; `member_id = any(…)` would scan the answers of the whole roster.
  answers: sql<AnswersByMember>`(
    select json_object_agg(listed_id, (select answer from team_event_responses where event_id = team_events.id and member_id = listed_id))
    from unnest(${buildOpaqueParameter('memberIds', 'uuid[]')}) listed_id)`,
};

/** `event.answers` must hold the answers of the team's removed members, which the stored counts include. */
function countAnswers(event: TeamEventRow & {answers: AnswersByMember}, team: TeamAccess): EventView['counts'] {
  const counts = {going: event.goingCount, maybe: event.maybeCount, out: event.outCount};
  for (const memberId of team.removedMemberIds) {
    const answer = event.answers?.[memberId];
    if (answer) counts[answer] -= 1;
  }
  return {...counts, noReply: team.playerCount - counts.going - counts.maybe - counts.out};
}

type EventLoader = (context: ServerContext, teams: TeamAccess[], parameters: Record<string, unknown>) => Promise<EventView[]>;

/** Returns a function that loads the events matching `condition`, as seen by the viewer of `teams`. Events of other teams are dropped. */
function createEventLoader(statementName: string, condition: SQL, {limit, isDescending}: {limit?: number; isDescending?: boolean} = {}): EventLoader {
  // A literal limit lets PostgreSQL reuse one plan; drizzle's `limit` would send a parameter.
  const ordering = sql.raw(`${isDescending ? 'start_at desc, id desc' : 'start_at, id'} limit ${limit ?? 'all'}`);
  const getStatement = cacheStatement((db) => db.select(VIEW_COLUMNS).from(teamEvents).where(condition).orderBy(ordering).prepare(statementName));

  return async ({db, clock}, teams, parameters) => {
    const now = clock.now();
    const memberIds = teams.flatMap((team) => [...listAcceptedPlayers(team).map(({memberId}) => memberId), ...team.removedMemberIds]);
    const rows = await getStatement(db).execute({...parameters, now, memberIds});
    // Extends each row in place, because copying a row this wide is slow.
    return rows.flatMap((row) => teams.filter(({id}) => id === row.teamId).map((team) => Object.assign(row, {
      isCancelled: row.cancelledAt !== null,
      isOpen: !row.cancelledAt && !team.archivedAt && row.endAt > now,
      counts: countAnswers(row, team),
      householdAnswers: listAcceptedPlayers(team).map((player) => ({...player, age: getAge(player, now), answer: row.answers?.[player.memberId] ?? null})),
    })));
  };
}

const loadUpNext = createEventLoader('list_up_next_events', sql`${IS_TEAM_EVENT} and ${IS_UP_NEXT}`, {limit: UP_NEXT_COUNT});
const loadByIds = createEventLoader('list_events_by_ids', sql`id = any(${buildOpaqueParameter('eventIds', 'uuid[]')})`);
const loadWithGames = createEventLoader('list_event_with_games', sql`${sql.placeholder('eventId')}::uuid in (id, tournament_id)`);

const PAGE_LOADERS = {
  upcoming: createEventLoader('list_upcoming_events', sql`${IS_TEAM_EVENT} and ${buildEndsAfterCondition(NOW)} and (start_at, id) > ${CURSOR}`, {
    limit: PAGE_SIZE + 1,
  }),
  past: createEventLoader('list_past_events', sql`${IS_TEAM_EVENT} and end_at <= ${NOW} and (start_at, id) < ${CURSOR}`, {
    limit: PAGE_SIZE + 1,
    isDescending: true,
  }),
};

export const listUpNextEvents = (context: ServerContext, team: TeamAccess): Promise<EventView[]> => loadUpNext(context, [team], {teamId: team.id});

export const listEventsByIds = async (context: ServerContext, teams: TeamAccess[], eventIds: string[]): Promise<EventView[]> =>
  (eventIds.length > 0 ? loadByIds(context, teams, {eventIds}) : []);

/** The event `eventId` and, if it is a tournament, its games. */
export const listEventWithGames = (context: ServerContext, team: TeamAccess, eventId: string): Promise<EventView[]> =>
  loadWithGames(context, [team], {eventId});

export async function listEventPage(context: ServerContext, viewer: Viewer, teamId: string, {period, cursor}: EventPageQuery): Promise<Page<EventView>> {
  const team = await requireTeamRole(context, viewer, teamId, 'member');
  const [cursorStart, cursorId] = cursor ?? [period === 'past' ? context.clock.now() : '-infinity', NIL_UUID];
  const events = await PAGE_LOADERS[period](context, [team], {teamId, cursorStart, cursorId});
  return buildPage(events, PAGE_SIZE, ({startAt, id}) => [startAt.toISOString(), id]);
}

const getEventStatement = cacheStatement((db) => db.select().from(teamEvents).where(eq(teamEvents.id, sql.placeholder('eventId'))).prepare('get_team_event'));

/** Does not check access. */
export async function getEventRow({db}: ServerContext, eventId: string): Promise<TeamEventRow> {
  const [event] = await getEventStatement(db).execute({eventId});
  return requireRecord(event, 'event');
}
