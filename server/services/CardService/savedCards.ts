import {eq} from 'drizzle-orm';
import {cardCustomers} from '#server/db/schema/payments';
import {type SavedCard} from '#server/ports/CardProcessor';
import {type ServerContext} from '#server/ServerContext';

export const PROCESSOR_RETURN_PATH = '/processor/return';

export async function findCustomerId({db}: ServerContext, userId: string): Promise<string | undefined> {
  const [customer] = await db.select().from(cardCustomers).where(eq(cardCustomers.userId, userId));
  return customer?.customerId;
}

export async function ensureCustomerId(context: ServerContext, userId: string): Promise<string> {
  const existingId = await findCustomerId(context, userId);
  if (existingId) return existingId;
  const customerId = await context.cards.createCustomer(`customer:${userId}`);
  // Concurrent calls share the idempotency key, and so receive the same `customerId`.
  await context.db.insert(cardCustomers).values({userId, customerId}).onConflictDoNothing();
  return customerId;
}

export async function createCardSetupUrl(context: ServerContext, userId: string): Promise<string> {
  return context.cards.createCardSetupUrl(await ensureCustomerId(context, userId), context.settings.PUBLIC_URL + PROCESSOR_RETURN_PATH);
}

export async function listCards(context: ServerContext, userId: string): Promise<SavedCard[]> {
  const customerId = await findCustomerId(context, userId);
  return customerId ? context.cards.listCards(customerId) : [];
}
