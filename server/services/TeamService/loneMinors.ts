import {ADULT_AGE} from '@repside/contract/people';
import {and, eq, type Placeholder, type SQL, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {users} from '#server/db/schema/accounts';
import {teams} from '#server/db/schema/teams';
import {type ServerContext} from '#server/ServerContext';
import {buildMinimumAgeCondition, buildVisibleUserCondition} from '#server/services/UserService/userVisibility';

type LoneMinor = {id: string; name: string};

const otherReaders = alias(users, 'other_reader');

/**
 * True when the `users` row is a minor with no guardian, and the `teams` row has no assistant and no other accepted player. Any text
 * from the head coach would then be a private message, so a lone minor has a waiting joiner's access and gets no notice or invitation.
 * The rule applies to reads, because a check on writes would miss text that was written before the other readers left.
 */
export const buildLoneMinorCondition = (now: Date | Placeholder): SQL<boolean> => sql`(case
  when ${buildMinimumAgeCondition(ADULT_AGE, now)} or exists (select from guardianships where child_id = users.id) then false
  else not exists (
    select from (
      select user_id from team_staff where team_id = teams.id
      union all select user_id from team_members where team_id = teams.id and status = 'accepted'
    ) reader join users other_reader on other_reader.id = reader.user_id
    where other_reader.id not in (users.id, teams.coach_id) and ${buildVisibleUserCondition(now, otherReaders)})
  end)`;

/** The users matching `userCondition` who are lone minors for the team `teamId`, whether or not they are on it. */
export const listLoneMinors = ({db, clock}: ServerContext, teamId: string, userCondition: SQL): Promise<LoneMinor[]> =>
  db.select({id: users.id, name: users.name}).from(users)
    .innerJoin(teams, eq(teams.id, teamId))
    .where(and(userCondition, buildLoneMinorCondition(clock.now())));

/** A lone minor among the team's members who have one of `statuses`. */
export async function findLoneMinorMember(context: ServerContext, teamId: string, statuses: ('waiting' | 'accepted')[]): Promise<LoneMinor | undefined> {
  const isMember = sql`users.id in (select user_id from team_members where team_id = ${teamId} and status in ${statuses})`;
  return (await listLoneMinors(context, teamId, isMember))[0];
}
