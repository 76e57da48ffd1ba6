import {type NoticeCategory} from '@repside/contract/events';
import {buildAppUrl} from '@repside/contract/links';
import {and, eq, inArray} from 'drizzle-orm';
import {truncate} from 'es-toolkit/compat';
import {activities, guardianships, identities, users} from '#server/db/schema/accounts';
import {type ServerContext} from '#server/ServerContext';
import {enqueueMail} from '#server/services/MailService/mailDelivery';
import {type AddressedEvent, publishEvents} from '#server/services/RealtimeService/publishEvents';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';

export interface Notice {
  /** Guardians of these users are added automatically. */
  userIds: string[];
  category: NoticeCategory;
  /** For example `booking_confirmed`. */
  type: string;
  refId: string;
  title: string;
  text: string;
  /** The screen that a tap opens, such as `/bookings/<id>`. */
  path: string;
}

// Keeps the event below PostgreSQL's 8000-byte NOTIFY limit.
const MAX_PUSH_TEXT_LENGTH = 300;

/** Writes an activity row, a realtime event with a push, and an e-mail job for each recipient. Call it inside the transaction of the change. */
export async function sendNotice(context: ServerContext, {userIds, ...notice}: Notice): Promise<void> {
  const {db, settings} = context;
  const now = context.clock.now();
  const guardians = await db.select({id: guardianships.guardianId}).from(guardianships).where(inArray(guardianships.childId, userIds));
  const recipients = await db.select({user: users, identity: identities}).from(users)
    .innerJoin(identities, eq(identities.id, users.authId))
    .where(and(inArray(users.id, [...userIds, ...guardians.map(({id}) => id)]), buildVisibleUserCondition(now)));
  if (recipients.length === 0) return;

  await db.insert(activities).values(recipients.map(({user}) => ({...notice, userId: user.id, createdAt: now})));

  const push = {title: notice.title, text: truncate(notice.text, {length: MAX_PUSH_TEXT_LENGTH}), path: notice.path};
  await publishEvents(context, recipients.map(({user, identity}): AddressedEvent => ({
    identityId: identity.id,
    event: {type: 'changed', push: user.mutedPushCategories.includes(notice.category) ? undefined : push},
  })));

  const action = {label: 'Open in Repside', url: buildAppUrl(settings.APP_URL, notice.path)};
  for (const {identity} of recipients.filter(({user}) => !user.mutedEmailCategories.includes(notice.category))) {
    await enqueueMail(context, {to: identity.email, subject: notice.title, paragraphs: [notice.text], action});
  }
}
