import {getFirstName} from '@repside/contract/people';
import {and, ne, sql} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {RequestError} from '#server/RequestError';
import {isMinor} from '#server/rules/accountStatus';
import {type ServerContext} from '#server/ServerContext';
import {listGuardianIds} from '#server/services/UserService/household';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';

/** Refuses a message from `authorId` to the team when its only reader would be one minor with no guardian. */
export async function assertNotPrivateMessage(transaction: ServerContext, teamId: string, authorId: string): Promise<void> {
  const now = transaction.clock.now();
  const isOnTeam = sql`${users.id} in (
    select user_id from team_staff where team_id = ${teamId}
    union select user_id from team_members where team_id = ${teamId} and status = 'accepted')`;
  const [reader, secondReader] = await transaction.db.select().from(users)
    .where(and(isOnTeam, ne(users.id, authorId), buildVisibleUserCondition(now)))
    .limit(2);
  if (!reader || secondReader || !isMinor(reader, now)) return;
  if ((await listGuardianIds(transaction, reader.id)).length > 0) return;
  throw new RequestError('conflict', `Only ${getFirstName(reader.name)} would get this. You can post once a parent, an assistant or another player has joined.`);
}
