import {CONSENT_AGE} from '@repside/contract/people';
import {DAY_MS} from '@repside/contract/time';
import {and, eq, lt, sql} from 'drizzle-orm';
import {cacheStatement, getOnlyRow} from '#server/db/queries';
import {cardCustomers} from '#server/db/schema/payments';
import {type SavedCard} from '#server/ports/CardProcessor';
import {RequestError, requireRecord} from '#server/RequestError';
import {getAge} from '#server/rules/accountStatus';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';

export const PROCESSOR_RETURN_PATH = '/processor/return';

const CARD_SETUP_LIMIT: RateLimit = {name: 'card_setup', maxCount: 10, windowMinutes: 60};
// The lifetime of the processor's card page.
const CACHE_DISABLED_MS = DAY_MS;

const getCustomerStatement = cacheStatement((db) =>
  db.select().from(cardCustomers).where(eq(cardCustomers.userId, sql.placeholder('userId'))).prepare('get_card_customer'));

export const getProcessorReturnUrl = ({settings}: ServerContext): string => settings.PUBLIC_URL + PROCESSOR_RETURN_PATH;

export async function findCustomerId({db}: ServerContext, userId: string): Promise<string | undefined> {
  const [customer] = await getCustomerStatement(db).execute({userId});
  return customer?.customerId;
}

async function ensureCustomerId(context: ServerContext, userId: string): Promise<string> {
  const existingId = await findCustomerId(context, userId);
  if (existingId) return existingId;
  const customerId = await context.cards.createCustomer();
  // Of concurrent calls the first insert wins; the others leave an empty, unused customer at the processor.
  const rows = await context.db.insert(cardCustomers).values({userId, customerId})
    .onConflictDoUpdate({target: cardCustomers.userId, set: {userId}})
    .returning();
  return getOnlyRow(rows).customerId;
}

export async function invalidateCardCache({db, clock}: ServerContext, customerId: string): Promise<void> {
  await db.update(cardCustomers).set({cachedCards: null, cacheDisabledUntil: new Date(clock.now().getTime() + CACHE_DISABLED_MS)})
    .where(eq(cardCustomers.customerId, customerId));
}

/** Returns the id of the customer to whom a card is about to be added. */
export async function beginCardSetup(context: ServerContext, userId: string): Promise<string> {
  const customerId = await ensureCustomerId(context, userId);
  await invalidateCardCache(context, customerId);
  return customerId;
}

export async function createCardSetupUrl(context: ServerContext, viewer: Viewer): Promise<string> {
  if (getAge(viewer, context.clock.now()) < CONSENT_AGE) throw new RequestError('forbidden', 'Your parent pays for your sessions');
  await consumeRateLimit(context, CARD_SETUP_LIMIT, viewer.id);
  return context.cards.createCardSetupUrl(await beginCardSetup(context, viewer.id), getProcessorReturnUrl(context));
}

export async function listCards(context: ServerContext, userId: string): Promise<SavedCard[]> {
  const [customer] = await getCustomerStatement(context.db).execute({userId});
  if (!customer) return [];
  if (customer.cachedCards) return customer.cachedCards;
  const fetchedAt = context.clock.now();
  const cards = await context.cards.listCards(customer.customerId);
  await context.db.update(cardCustomers).set({cachedCards: cards})
    .where(and(eq(cardCustomers.userId, userId), lt(cardCustomers.cacheDisabledUntil, fetchedAt)));
  return cards;
}

export const findCard = async (context: ServerContext, userId: string, cardId: string): Promise<SavedCard | undefined> =>
  (await listCards(context, userId)).find(({id}) => id === cardId);

/** Holds and payments already made with the card can still be captured and refunded. */
export async function removeCard(context: ServerContext, userId: string, cardId: string): Promise<void> {
  requireRecord(await findCard(context, userId, cardId), 'card');
  await invalidateCardCache(context, await ensureCustomerId(context, userId));
  await context.cards.removeCard(cardId);
}

export async function deleteCustomer(context: ServerContext, userId: string): Promise<void> {
  const customerId = await findCustomerId(context, userId);
  if (!customerId) return;
  await context.cards.deleteCustomer(customerId);
  await context.db.delete(cardCustomers).where(eq(cardCustomers.userId, userId));
}
