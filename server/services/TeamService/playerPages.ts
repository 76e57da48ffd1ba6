import {type MemberStatus, PLAYER_PAGE_SIZE} from '@repside/contract/teams';
import {sql} from 'drizzle-orm';
import {buildOpaqueParameter} from '#server/db/queries';
import {users} from '#server/db/schema/accounts';
import {teamMembers} from '#server/db/schema/teams';
import {buildPage, type Page} from '#server/rules/paging';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';

// Fragments for queries on `team_members` joined to `users` that list players in roster order.

export interface PlayerRow {
  id: string;
  name: string;
  avatarImageId: string | null;
  status: MemberStatus;
  jerseyNumber: string;
}

export type Player = PlayerRow & {avatarUrl: string | null};

const TEAM_ID = buildOpaqueParameter('teamId', 'uuid');
const AFTER_ID = sql`${sql.placeholder('afterId')}::uuid`;

export const PLAYER_COLUMNS = {
  id: teamMembers.id,
  name: sql<string>`coalesce(${users.name}, ${teamMembers.invitedName})`,
  avatarImageId: users.avatarImageId,
  status: teamMembers.status,
  jerseyNumber: teamMembers.jerseyNumber,
};

/** Needs the placeholder `now`. */
export const IS_VISIBLE_PLAYER = sql`(${teamMembers.userId} is null or ${buildVisibleUserCondition(sql.placeholder('now'))})`;

/**
 * Needs the placeholders `teamId`, `now` and `afterId`, which is null for the first page. The cursor is an id so that no name appears in a URL.
 * The cast to text leaves the planner one index, `team_members_order`, which yields a page without reading the rest of the roster.
 */
export const IS_PLAYER_AFTER_CURSOR = sql`team_members.team_id::text = ${TEAM_ID}::text and ${IS_VISIBLE_PLAYER} and (team_members.sort_key, team_members.id) > (
  coalesce((select sort_key from team_members previous where previous.id = ${AFTER_ID} and previous.team_id = ${TEAM_ID}), ''), ${AFTER_ID})`;

/** Waiting joiners, accepted players, then unclaimed members; each group by name. */
export const PLAYER_ORDER = sql`team_members.sort_key, team_members.id`;

// A literal limit lets PostgreSQL reuse one plan; drizzle's `limit` would send a parameter.
export const PLAYER_PAGE_ORDER = sql`${PLAYER_ORDER} limit ${sql.raw(String(PLAYER_PAGE_SIZE + 1))}`;

export const addAvatarUrl = <Row extends PlayerRow>(row: Row): Row & Player => ({...row, avatarUrl: buildImageUrl(row.avatarImageId)});

export const buildPlayerPage = <Row extends PlayerRow>(rows: Row[]): Page<Row & Player> => buildPage(rows.map(addAvatarUrl), PLAYER_PAGE_SIZE, ({id}) => [id]);
