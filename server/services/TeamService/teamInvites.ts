import {type InviteItem} from '@repside/contract/invites';
import {getFirstName} from '@repside/contract/people';
import {buildJoinPath} from '@repside/contract/teams';
import {and, isNull, sql} from 'drizzle-orm';
import {cacheStatement} from '#server/db/queries';
import {teams} from '#server/db/schema/teams';
import {isMinor} from '#server/rules/accountStatus';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {buildLoneMinorCondition} from './loneMinors';
import {buildTeamPath} from './teamNotices';

type TeamInvite = InviteItem & {isForStaff: boolean};

const MAX_INVITE_COUNT = 100;

const getInvitesStatement = cacheStatement((db) => {
  const email = sql.placeholder('email');
  const now = sql.placeholder('now');
  const staffTeamIds = sql`array(select team_id from team_staff where user_id = ${sql.placeholder('viewerId')})`;
  const isLoneMinor = sql`(${sql.placeholder('isViewerMinor')} and (select ${buildLoneMinorCondition(now)} from users where id = ${sql.placeholder('viewerId')}))`;
  const invitations = sql`(
    select id, team_id, email, null as player_name, status, created_at from team_staff_invitations
    where (email = ${email} or team_id = any(${staffTeamIds})) and expires_at > ${now}
    union all
    select id, team_id, invited_email, invited_name, case status when 'unclaimed' then 'pending' else status end, joined_at from team_members
    where (invited_email = ${email} or team_id = any(${staffTeamIds})) and invited_email is not null and coalesce(expires_at > ${now}, true)
  ) invitation`;
  return db.select({
    team: {id: teams.id, name: teams.name, inviteCode: teams.inviteCode},
    id: sql<string>`invitation.id`,
    email: sql<string>`invitation.email`,
    playerName: sql<string | null>`invitation.player_name`,
    status: sql<InviteItem['status']>`invitation.status`,
    createdAt: sql`invitation.created_at`.mapWith(teams.createdAt),
  }).from(teams)
    .innerJoin(invitations, sql`invitation.team_id = teams.id`)
    .where(and(isNull(teams.archivedAt), sql`not ${isLoneMinor}`))
    .orderBy(sql`invitation.email = ${email} desc, invitation.status = 'pending' desc, invitation.created_at desc, invitation.player_name`)
    .limit(MAX_INVITE_COUNT)
    .prepare('list_team_invites');
});

/** Invitations to the viewer's address, and those sent by the teams that they coach. */
export async function listTeamInvites({db, clock}: ServerContext, viewer: Viewer): Promise<TeamInvite[]> {
  const isViewerMinor = isMinor(viewer, clock.now());
  const rows = await getInvitesStatement(db).execute({viewerId: viewer.id, isViewerMinor, email: viewer.email, now: clock.now()});
  return rows.map(({team, email, playerName, ...row}): TeamInvite => {
    const invite = {...row, isForStaff: playerName === null};
    if (email !== viewer.email) {
      const subtitle = `${team.name} · ${playerName === null ? 'assistant coach' : email}`;
      return {...invite, direction: 'sent', title: playerName ?? email, subtitle, path: buildTeamPath(team.id, 'roster')};
    }
    const subtitle = playerName === null ? 'Invited as an assistant coach' : `A place for ${isViewerMinor ? 'you' : getFirstName(playerName)}`;
    const path = playerName !== null && row.status === 'pending' ? buildJoinPath(team.inviteCode) : '/my-teams';
    return {...invite, direction: 'received', title: team.name, subtitle, path};
  });
}
