import {type CalendarEvent, formatCalendar} from '@repside/contract/formatCalendar';
import {buildAppUrl} from '@repside/contract/links';
import {getFirstName} from '@repside/contract/people';
import {getFirstDate, getLastDate, hasClockTime} from '@repside/contract/teamEvents';
import {addLocalDays} from '@repside/contract/time';
import {subDays} from 'date-fns/subDays';
import {and, eq} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {calendarFeeds} from '#server/db/schema/teams';
import {requireRecord} from '#server/RequestError';
import {type ServerContext} from '#server/ServerContext';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {generateToken, hashToken, signValue} from '#server/services/SecretService/secrets';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {type AgendaItem, listAgendaItems} from './agendaItems';

const HISTORY_DAYS = 30;
const MAX_EVENT_COUNT = 1000;
const FETCH_LIMIT: RateLimit = {name: 'calendar-feed', maxCount: 120, windowMinutes: 60};

const deriveToken = (context: ServerContext, nonce: string): string => signValue(context, 'calendar-feed', nonce);

const buildFeedUrl = (context: ServerContext, nonce: string): string => `${context.settings.PUBLIC_URL}/calendars/${deriveToken(context, nonce)}/repside.ics`;

export async function findFeedUrl(context: ServerContext, userId: string): Promise<string | null> {
  const [feed] = await context.db.select().from(calendarFeeds).where(eq(calendarFeeds.userId, userId));
  return feed ? buildFeedUrl(context, feed.nonce) : null;
}

/** Returns a new URL. The previous one stops working. */
export async function createFeedUrl(context: ServerContext, userId: string): Promise<string> {
  const nonce = generateToken();
  const values = {nonce, tokenHash: hashToken(deriveToken(context, nonce))};
  await context.db.insert(calendarFeeds).values({...values, userId}).onConflictDoUpdate({target: calendarFeeds.userId, set: values});
  return buildFeedUrl(context, nonce);
}

export async function revokeFeedUrl({db}: ServerContext, userId: string): Promise<void> {
  await db.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
}

function getEventStatus({isCancelled, isPending}: AgendaItem): CalendarEvent['status'] {
  if (isCancelled) return 'CANCELLED';
  return isPending ? 'TENTATIVE' : 'CONFIRMED';
}

function buildCalendarEvent({settings}: ServerContext, userId: string, item: AgendaItem): CalendarEvent {
  const childNames = item.people.filter(({id}) => id !== userId).map(({name}) => getFirstName(name));
  const remarks = [...childNames, item.isTimeTbd && 'time TBD', item.isPending && 'pending', item.isCancelled && 'cancelled'].filter(Boolean).join(', ');
  const details = [item.arrivalMinutes > 0 && `Arrive ${item.arrivalMinutes} minutes early`, item.uniform && `Uniform: ${item.uniform}`, item.notes];
  const [start, end] = hasClockTime(item) ? [item.startAt, item.endAt] : [getFirstDate(item), addLocalDays(getLastDate(item), 1)];
  return {
    start,
    end,
    id: item.id,
    sequence: item.sequence,
    status: getEventStatus(item),
    summary: [item.teamName && `${item.teamName}:`, item.title, remarks && `(${remarks})`].filter(Boolean).join(' '),
    location: [item.locationName, item.locationAddress].filter(Boolean).join(', '),
    description: details.filter(Boolean).join('\n'),
    url: buildAppUrl(settings.APP_URL, item.path),
  };
}

/** Returns the iCalendar text of the agenda that `token` belongs to. */
export async function renderFeed(context: ServerContext, token: string): Promise<string> {
  const now = context.clock.now();
  const [row] = await context.db.select({id: users.id, name: users.name}).from(calendarFeeds)
    .innerJoin(users, eq(users.id, calendarFeeds.userId))
    .where(and(eq(calendarFeeds.tokenHash, hashToken(token)), buildVisibleUserCondition(now)));
  const user = requireRecord(row, 'calendar');
  await consumeRateLimit(context, FETCH_LIMIT, token);
  const items = await listAgendaItems(context, user, {from: subDays(now, HISTORY_DAYS), to: 'infinity', limit: MAX_EVENT_COUNT});
  const events = items.map((item) => buildCalendarEvent(context, user.id, item));
  return formatCalendar(events, now, {isSubscription: true});
}
