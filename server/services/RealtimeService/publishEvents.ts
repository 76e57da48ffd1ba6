import {type RealtimeEvent} from '@repside/contract/events';
import {and, inArray, isNotNull, sql} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {type ServerContext} from '#server/ServerContext';

export const REALTIME_CHANNEL = 'repside_realtime';

export interface AddressedEvent {
  identityId: string;
  event: RealtimeEvent;
}

/** PostgreSQL delivers the events to every server process when the caller's transaction commits. */
export async function publishEvents({db}: ServerContext, events: AddressedEvent[]): Promise<void> {
  if (events.length === 0) return;
  await db.execute(sql`select pg_notify(${REALTIME_CHANNEL}, event::text) from json_array_elements(${JSON.stringify(events)}::json) event`);
}

/** Makes the open apps of `userIds` refetch, without an activity row, push or e-mail. */
export async function publishChange(context: ServerContext, userIds: string[]): Promise<void> {
  const rows = await context.db.select({identityId: sql<string>`${users.authId}`}).from(users)
    .where(and(inArray(users.id, userIds), isNotNull(users.authId)));
  await publishEvents(context, rows.map(({identityId}) => ({identityId, event: {type: 'changed'}})));
}
