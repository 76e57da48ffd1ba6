import {type NoticeCategory} from '@repside/contract/events';
import {buildAppUrl} from '@repside/contract/links';
import {eq, type Param, sql} from 'drizzle-orm';
import {groupBy, uniqBy} from 'es-toolkit';
import {truncate} from 'es-toolkit/compat';
import {identities, type UserRow, users} from '#server/db/schema/accounts';
import {type ServerContext} from '#server/ServerContext';
import {enqueueJobs} from '#server/services/JobService/jobQueue';
import {sendMailJob} from '#server/services/MailService/mailDelivery';
import {type MailContent} from '#server/services/MailService/renderMail';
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

type Recipient = Pick<UserRow, 'id' | 'mutedPushCategories' | 'mutedEmailCategories'> & {identityId: string; email: string};

interface Delivery {
  notice: Notice;
  recipient: Recipient;
}

// Keeps the event below PostgreSQL's 8000-byte NOTIFY limit.
const MAX_PUSH_TEXT_LENGTH = 300;

/** Pairs each notice with its addressees and their guardians, except those who are hidden or have no sign-in. */
async function listDeliveries({db, clock}: ServerContext, notices: Notice[]): Promise<Delivery[]> {
  const addresseeIds = sql`${sql.param(notices.flatMap(({userIds}) => userIds))}::uuid[]`;
  const addressing = sql`(
    select id as addressee_id, id as recipient_id from unnest(${addresseeIds}) id
    union select child_id, guardian_id from guardianships where child_id = any(${addresseeIds})
  ) addressing`;
  const {id, mutedPushCategories, mutedEmailCategories} = users;
  const rows = await db
    .select({id, mutedPushCategories, mutedEmailCategories, identityId: identities.id, email: identities.email, addresseeId: sql<string>`addressee_id`})
    .from(users)
    .innerJoin(addressing, sql`recipient_id = ${id}`)
    .innerJoin(identities, eq(identities.id, users.authId))
    .where(buildVisibleUserCondition(clock.now()));
  const recipientsByAddressee = groupBy(rows, ({addresseeId}) => addresseeId);
  return notices.flatMap((notice) => {
    const recipients = notice.userIds.flatMap((userId) => recipientsByAddressee[userId] ?? []);
    return uniqBy(recipients, (recipient) => recipient.id).map((recipient) => ({notice, recipient}));
  });
}

/** Sends one array for each column, so that the statement's size does not depend on the number of `deliveries`. */
async function insertActivities({db, clock}: ServerContext, deliveries: Delivery[]): Promise<void> {
  const buildColumn = (field: keyof Notice): Param => sql.param(deliveries.map(({notice}) => notice[field]));
  await db.execute(sql`
    insert into activities (created_at, user_id, ref_id, category, type, title, text, path)
    select ${clock.now()}, * from unnest(
      ${sql.param(deliveries.map(({recipient}) => recipient.id))}::uuid[], ${buildColumn('refId')}::uuid[], ${buildColumn('category')}::text[],
      ${buildColumn('type')}::text[], ${buildColumn('title')}::text[], ${buildColumn('text')}::text[], ${buildColumn('path')}::text[]
    )`);
}

function buildEvent({notice, recipient}: Delivery): AddressedEvent {
  const push = {title: notice.title, text: truncate(notice.text, {length: MAX_PUSH_TEXT_LENGTH}), path: notice.path};
  return {identityId: recipient.identityId, event: {type: 'changed', push: recipient.mutedPushCategories.includes(notice.category) ? undefined : push}};
}

const buildMail = ({settings}: ServerContext, {notice, recipient}: Delivery): MailContent => ({
  to: recipient.email,
  subject: notice.title,
  paragraphs: [notice.text],
  action: {label: 'Open in Repside', url: buildAppUrl(settings.APP_URL, notice.path)},
});

/** Writes an activity row, a realtime event with a push, and an e-mail job for each recipient. Call it inside the transaction of the change. */
export async function sendNotices(context: ServerContext, notices: Notice[]): Promise<void> {
  const deliveries = await listDeliveries(context, notices);
  if (deliveries.length === 0) return;
  await insertActivities(context, deliveries);
  await publishEvents(context, deliveries.map(buildEvent));
  const mailDeliveries = deliveries.filter(({notice, recipient}) => !recipient.mutedEmailCategories.includes(notice.category));
  await enqueueJobs(context, sendMailJob, mailDeliveries.map((delivery) => buildMail(context, delivery)));
}

export const sendNotice = (context: ServerContext, notice: Notice): Promise<void> => sendNotices(context, [notice]);
