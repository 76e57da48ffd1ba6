import {and, eq, isNull} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {type ServerContext} from '#server/ServerContext';
import {publishChange} from '#server/services/RealtimeService/publishEvents';

export async function listAdminIds({db}: ServerContext): Promise<string[]> {
  const admins = await db.select({id: users.id}).from(users).where(and(eq(users.role, 'admin'), isNull(users.deletedAt)));
  return admins.map(({id}) => id);
}

/** Makes every open desk refetch its queues. */
export const publishDeskChange = async (transaction: ServerContext): Promise<void> => publishChange(transaction, await listAdminIds(transaction));
