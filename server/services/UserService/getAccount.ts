import {type AccountStatus} from '@repside/contract/roles';
import {eq, sql} from 'drizzle-orm';
import {cacheStatement, getOnlyRow} from '#server/db/queries';
import {type UserRow, users} from '#server/db/schema/accounts';
import {getAge} from '#server/rules/accountStatus';
import {type ServerContext} from '#server/ServerContext';
import {type Session} from '#server/services/AuthService/sessions';
import {buildImageUrl} from '#server/services/PhotoService/images';

export interface Account {
  email: string;
  status: AccountStatus;
  user: (UserRow & {age: number; avatarUrl: string | null}) | null;
}

const getUserStatement = cacheStatement((db) => db.select().from(users).where(eq(users.id, sql.placeholder('id'))).prepare('get_user'));

export const getUser = async ({db}: ServerContext, id: string): Promise<UserRow> => getOnlyRow(await getUserStatement(db).execute({id}));

export async function getAccount(context: ServerContext, {email, status, viewer}: Session): Promise<Account> {
  if (!viewer) return {email, status, user: null};
  const user = await getUser(context, viewer.id);
  return {email, status, user: {...user, age: getAge(user, context.clock.now()), avatarUrl: buildImageUrl(user.avatarImageId)}};
}
