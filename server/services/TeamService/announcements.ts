import {type AnnouncementInput} from '@repside/contract/inputs/teams';
import {and, desc, eq, getTableColumns, inArray, type SQL, sql} from 'drizzle-orm';
import {buildOpaqueParameter, cacheStatement, getOnlyRow} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {teamAnnouncementReads, type TeamAnnouncementRow, teamAnnouncements, teamMembers} from '#server/db/schema/teams';
import {requireRecord} from '#server/RequestError';
import {buildPage, type Page} from '#server/rules/paging';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {buildPlayerPage, IS_PLAYER_AFTER_CURSOR, type Player, PLAYER_COLUMNS, PLAYER_PAGE_ORDER} from './playerPages';
import {listAcceptedPlayers, requireTeamRole, runTeamTransaction} from './teamAccess';
import {buildTeamPath, deletePendingNotices, notifyTeam, publishTeamChange} from './teamNotices';

const PAGE_SIZE = 20;
const POST_LIMIT: RateLimit = {name: 'team-announcement', maxCount: 30, windowMinutes: 60};

/** `seenCount` is null for viewers who are not staff. */
type AnnouncementView = Omit<TeamAnnouncementRow, 'seenCount'> & {
  authorName: string;
  authorAvatarUrl: string | null;
  seenCount: number | null;
  isUnread: boolean;
};

interface ReaderQuery {
  scope: 'all' | 'unseen';
  cursor?: [memberId: string];
}

type Reader = Player & {hasSeen: boolean};

const HAS_SEEN = sql<boolean>`(
  select true from team_announcement_reads where announcement_id = ${sql.placeholder('announcementId')} and member_id = team_members.id) is not null`;

const getReadersStatement = cacheStatement((db) => db.select({...PLAYER_COLUMNS, hasSeen: HAS_SEEN}).from(teamMembers)
  .leftJoin(users, eq(users.id, teamMembers.userId))
  .where(and(IS_PLAYER_AFTER_CURSOR, sql`${teamMembers.status} = 'accepted' and (${buildOpaqueParameter('scope', 'text')} = 'all' or not ${HAS_SEEN})`))
  .orderBy(PLAYER_PAGE_ORDER)
  .prepare('list_announcement_readers'));

const getAnnouncementStatement = cacheStatement((db) => db.select({teamId: teamAnnouncements.teamId}).from(teamAnnouncements)
  .where(eq(teamAnnouncements.id, sql.placeholder('announcementId')))
  .prepare('get_announcement_team'));

/**
 * Counts an announcement's reads by the members whose ids are in the placeholder `placeholderName`.
 * Each member is looked up by key; `member_id = any(…)` would scan the reads of the whole roster.
 */
const buildReadCount = (placeholderName: string): SQL<number> => sql`(
  select count((select true from team_announcement_reads where announcement_id = team_announcements.id and member_id = listed_id))::int
  from unnest(${buildOpaqueParameter(placeholderName, 'uuid[]')}) listed_id)`;

const getPageStatement = cacheStatement((db) => db.select({
  ...getTableColumns(teamAnnouncements),
  authorName: users.name,
  authorImageId: users.avatarImageId,
  householdSeenCount: buildReadCount('memberIds'),
  removedSeenCount: buildReadCount('removedMemberIds'),
}).from(teamAnnouncements)
  .innerJoin(users, eq(users.id, teamAnnouncements.authorId))
  .where(sql`team_id = ${sql.placeholder('teamId')} and (is_pinned, serial) < (${sql.placeholder('isPinned')}, ${sql.placeholder('serial')})`)
  .orderBy(desc(teamAnnouncements.isPinned), desc(teamAnnouncements.serial))
  .limit(PAGE_SIZE + 1)
  .prepare('list_team_announcements'));

async function getAnnouncementTeamId({db}: ServerContext, announcementId: string): Promise<string> {
  const [announcement] = await getAnnouncementStatement(db).execute({announcementId});
  return requireRecord(announcement, 'announcement').teamId;
}

/** Pinned first, then newest first. */
export async function listAnnouncements(context: ServerContext, viewer: Viewer, teamId: string, cursor?: [boolean, number]): Promise<Page<AnnouncementView>> {
  const team = await requireTeamRole(context, viewer, teamId, 'member');
  const memberIds = listAcceptedPlayers(team).map(({memberId}) => memberId);
  const [isPinned, serial] = cursor ?? [true, Number.MAX_SAFE_INTEGER];
  const rows = await getPageStatement(context.db).execute({teamId, memberIds, removedMemberIds: team.removedMemberIds, isPinned, serial});
  const views = rows.map((row) => ({
    ...row,
    authorAvatarUrl: buildImageUrl(row.authorImageId),
    seenCount: team.isStaff ? row.seenCount - row.removedSeenCount : null,
    isUnread: row.householdSeenCount < memberIds.length,
  }));
  return buildPage(views, PAGE_SIZE, (view) => [String(view.isPinned), view.serial]);
}

export async function postAnnouncement(context: ServerContext, viewer: Viewer, teamId: string, input: AnnouncementInput): Promise<{id: string}> {
  await consumeRateLimit(context, POST_LIMIT, viewer.id);
  return runTeamTransaction(context, {viewer, teamId}, async (transaction, team) => {
    const values = {...input, teamId, authorId: viewer.id, createdAt: transaction.clock.now()};
    const {id} = getOnlyRow(await transaction.db.insert(teamAnnouncements).values(values).returning());
    const message = {title: `News from ${team.name}`, text: input.text};
    await notifyTeam(transaction, teamId, viewer.id, {...message, type: 'team_announcement', refId: id, path: buildTeamPath(teamId, 'news')});
    return {id};
  });
}

export async function setAnnouncementPinned(context: ServerContext, viewer: Viewer, announcementId: string, isPinned: boolean): Promise<void> {
  const teamId = await getAnnouncementTeamId(context, announcementId);
  await runTeamTransaction(context, {viewer, teamId}, async (transaction) => {
    await transaction.db.update(teamAnnouncements).set({isPinned}).where(eq(teamAnnouncements.id, announcementId));
    await publishTeamChange(transaction, teamId);
  });
}

export async function deleteAnnouncement(context: ServerContext, viewer: Viewer, announcementId: string): Promise<void> {
  const teamId = await getAnnouncementTeamId(context, announcementId);
  await runTeamTransaction(context, {viewer, teamId}, async (transaction) => {
    await transaction.db.delete(teamAnnouncements).where(eq(teamAnnouncements.id, announcementId));
    await deletePendingNotices(transaction, {type: 'team_announcement', refId: announcementId, teamId});
    await publishTeamChange(transaction, teamId);
  });
}

/** Records the announcements as seen for each accepted player of the viewer's household. */
export function markAnnouncementsSeen(context: ServerContext, viewer: Viewer, teamId: string, announcementIds: string[]): Promise<void> {
  return runTeamTransaction(context, {viewer, teamId, minimumRole: 'member', allowArchived: true}, async (transaction, team) => {
    const {db, clock} = transaction;
    const rows = await db.select().from(teamAnnouncements).where(and(eq(teamAnnouncements.teamId, teamId), inArray(teamAnnouncements.id, announcementIds)));
    const reads = rows.flatMap(({id}) => listAcceptedPlayers(team).map(({memberId}) => ({announcementId: id, memberId, readAt: clock.now()})));
    if (reads.length === 0) return;
    const inserted = await db.insert(teamAnnouncementReads).values(reads).onConflictDoNothing().returning();
    if (inserted.length > 0) await publishChange(transaction, rows.map(({authorId}) => authorId));
  });
}

/** The team's accepted players, by name. */
export async function listAnnouncementReaders(context: ServerContext, viewer: Viewer, announcementId: string, query: ReaderQuery): Promise<Page<Reader>> {
  const teamId = await getAnnouncementTeamId(context, announcementId);
  await requireTeamRole(context, viewer, teamId, 'assistant');
  const afterId = query.cursor?.[0] ?? null;
  return buildPlayerPage(await getReadersStatement(context.db).execute({teamId, announcementId, afterId, scope: query.scope, now: context.clock.now()}));
}
