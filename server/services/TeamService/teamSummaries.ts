import {eq, sql} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {teams} from '#server/db/schema/teams';
import {requireRecord} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {type EventView, IS_UP_NEXT, listEventsByIds, listUpNextEvents} from '#server/services/TeamEventService/eventViews';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {findLoneMinorMember} from './loneMinors';
import {assignTeamRoles, IS_VIEWER_TEAM, TEAM_ACCESS_COLUMNS, type TeamAccess} from './teamAccess';

interface PreviewPlayer {
  id: string;
  name: string;
  avatarImageId: string | null;
  isNew: boolean;
}

interface AnnouncementPreview {
  id: string;
  text: string;
  isPinned: boolean;
}

type SummaryRow = TeamAccess & {coachName: string; waitingCount: number; unclaimedCount: number; rosterPreview: PreviewPlayer[]};

type TeamSummary = Omit<SummaryRow, 'inviteCode' | 'rosterPreview'> & {
  logoUrl: string | null;
  isArchived: boolean;
  inviteCode: string | null;
  rosterPreview: (PreviewPlayer & {avatarUrl: string | null})[];
};

interface TeamDashboard {
  team: TeamSummary;
  events: EventView[];
  announcement: AnnouncementPreview | null;
  /** For staff: the accepted player who cannot read the team yet. */
  loneMinorName: string | null;
}

const ROSTER_PREVIEW_SIZE = 6;

const SUMMARY_COLUMNS = {
  ...TEAM_ACCESS_COLUMNS,
  coachName: sql<string>`coalesce((select name from users where id = teams.coach_id and deleted_at is null), '')`,
  waitingCount: sql<number>`(select count(*)::int from team_members where team_id = teams.id and status = 'waiting')`,
  unclaimedCount: sql<number>`(select count(*)::int from team_members where team_id = teams.id and status = 'unclaimed')`,
  // Descending status puts waiting joiners first.
  rosterPreview: sql<PreviewPlayer[]>`(select coalesce(json_agg(preview), '[]') from (
    select member.id, users.name, users.avatar_image_id as "avatarImageId", member.status = 'waiting' as "isNew"
    from team_members member join users on users.id = member.user_id
    where member.team_id = teams.id and (member.status = 'accepted' or ${TEAM_ACCESS_COLUMNS.isStaff}) and ${buildVisibleUserCondition(sql.placeholder('now'))}
    order by member.status desc, member.joined_at desc, member.id limit ${sql.raw(String(ROSTER_PREVIEW_SIZE))}) preview)`,
};

const getListStatement = cacheStatement((db) => db.select({
  ...SUMMARY_COLUMNS,
  nextEventId: sql<string | null>`(select id from team_events where team_id = teams.id and ${IS_UP_NEXT} order by start_at, id limit 1)`,
}).from(teams).where(IS_VIEWER_TEAM).orderBy(teams.createdAt, teams.name).prepare('list_team_summaries'));

const getDashboardStatement = cacheStatement((db) => db.select({
  ...SUMMARY_COLUMNS,
  announcement: sql<AnnouncementPreview | null>`(
    select json_build_object('id', id, 'text', text, 'isPinned', is_pinned) from team_announcements
    where team_id = teams.id order by is_pinned desc, serial desc limit 1)`,
}).from(teams).where(eq(teams.id, sql.placeholder('teamId'))).prepare('get_team_dashboard'));

/** Removes what the viewer's role may not see. */
function buildTeamSummary(row: SummaryRow): TeamSummary {
  const isWaiting = row.role === 'waiting';
  const visiblePlayers = isWaiting ? [] : row.rosterPreview;
  return {
    ...row,
    logoUrl: buildImageUrl(row.logoImageId),
    isArchived: row.archivedAt !== null,
    inviteCode: row.isStaff && !row.archivedAt ? row.inviteCode : null,
    playerCount: isWaiting ? 0 : row.playerCount,
    waitingCount: row.isStaff ? row.waitingCount : 0,
    unclaimedCount: row.isStaff ? row.unclaimedCount : 0,
    rosterPreview: visiblePlayers.map((player) => ({...player, avatarUrl: buildImageUrl(player.avatarImageId)})),
  };
}

export async function listTeamSummaries(context: ServerContext, viewer: Viewer): Promise<{team: TeamSummary; nextEvent: EventView | null}[]> {
  const rows = assignTeamRoles(await getListStatement(context.db).execute({viewerId: viewer.id, now: context.clock.now()}), viewer);
  const activeTeams = rows.filter((team) => team.role !== 'waiting' && !team.archivedAt);
  const nextEvents = await listEventsByIds(context, activeTeams, compact(activeTeams.map((team) => team.nextEventId)));
  return rows.map((row) => ({team: buildTeamSummary(row), nextEvent: nextEvents.find(({teamId}) => teamId === row.id) ?? null}));
}

export async function getTeamDashboard(context: ServerContext, viewer: Viewer, teamId: string): Promise<TeamDashboard> {
  const rows = await getDashboardStatement(context.db).execute({teamId, viewerId: viewer.id, now: context.clock.now()});
  const row = requireRecord(assignTeamRoles(rows, viewer)[0], 'team');
  const team = buildTeamSummary(row);
  if (row.role === 'waiting') return {team, events: [], announcement: null, loneMinorName: null};
  const loneMinor = row.isStaff && row.playerCount === 1 ? await findLoneMinorMember(context, teamId, ['accepted']) : undefined;
  const events = row.archivedAt ? [] : await listUpNextEvents(context, row);
  return {team, events, announcement: row.announcement, loneMinorName: loneMinor?.name ?? null};
}
