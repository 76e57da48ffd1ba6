import {type NoticePreferenceInput} from '@repside/contract/inputs/account';
import {eq, sql} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {type ServerContext} from '#server/ServerContext';

const MUTED_COLUMNS = {push: 'mutedPushCategories', email: 'mutedEmailCategories'} as const;

export async function setNoticePreference({db}: ServerContext, userId: string, {category, channel, isEnabled}: NoticePreferenceInput): Promise<void> {
  const column = MUTED_COLUMNS[channel];
  const otherCategories = sql`array_remove(${users[column]}, ${category})`;
  await db.update(users).set({[column]: isEnabled ? otherCategories : sql`array_append(${otherCategories}, ${category})`}).where(eq(users.id, userId));
}
