import {randomUUID} from 'node:crypto';
import {CARD_CHECK_CENTS} from '@repside/contract/money';
import {and, eq, inArray} from 'drizzle-orm';
import {z} from 'zod';
import {getOnlyRow} from '#server/db/queries';
import {type CardCheckRow, cardChecks} from '#server/db/schema/payments';
import {CardProcessorError} from '#server/ports/CardProcessor';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {getProcessorReturnUrl} from '#server/services/CardService/savedCards';
import {defineJobType, enqueueJob, type JobType} from '#server/services/JobService/jobQueue';
import {appendLedgerEntry} from '#server/services/PaymentService/ledger';

export interface CardCheckRequest<Payload> {
  /** Receives the processor's receipt. It is not stored. */
  email: string;
  /** Where the processor's page leads back to, paid or not. Defaults to the page that returns to the app. */
  returnUrl?: string;
  /** Enqueued once when the check passes, also if the person never returns. */
  onPassed?: {type: JobType<Payload>; payload: Payload};
}

export const resolveCardCheckJob = defineJobType('resolve_card_check', z.object({cardCheckId: z.string()}));

const getCardCheck = async ({db}: ServerContext, id: string): Promise<CardCheckRow> =>
  getOnlyRow(await db.select().from(cardChecks).where(eq(cardChecks.id, id)));

/** Returns false if another caller has already moved `check` on from its status. */
async function updateCardCheck({db}: ServerContext, check: CardCheckRow, changes: Partial<CardCheckRow>): Promise<boolean> {
  const rows = await db.update(cardChecks).set(changes).where(and(eq(cardChecks.id, check.id), eq(cardChecks.status, check.status))).returning();
  return rows.length > 0;
}

async function recordCharge(context: ServerContext, check: CardCheckRow): Promise<void> {
  const charge = await context.cards.getHostedCharge(check.sessionId);
  if (charge.status === 'expired') await updateCardCheck(context, check, {status: 'failed', passedJob: null});
  if (charge.status !== 'paid') return;
  await runTransaction(context, async (transaction) => {
    if (!await updateCardCheck(transaction, check, {status: 'paid', paymentId: charge.paymentId, passedJob: null})) return;
    await appendLedgerEntry(transaction, {cardCheckId: check.id, kind: 'capture', amountCents: CARD_CHECK_CENTS, processorObjectId: charge.paymentId});
    if (check.passedJob) await enqueueJob(transaction, defineJobType(check.passedJob.name, z.unknown()), check.passedJob.payload);
  });
}

/** A processor failure is logged and left to `enqueueUnfinishedCardChecks`, because the check has passed either way. */
async function refundCharge(context: ServerContext, check: CardCheckRow, paymentId: string): Promise<void> {
  const request = {paymentId, amountCents: CARD_CHECK_CENTS, operationId: check.id, idempotencyKey: `${check.id}:${check.keyVersion}`};
  try {
    const refund = (await context.cards.listRefunds(paymentId))[0] ?? await context.cards.createRefund(request);
    await runTransaction(context, async (transaction) => {
      if (!await updateCardCheck(transaction, check, {status: 'refunded'})) return;
      await appendLedgerEntry(transaction, {cardCheckId: check.id, kind: 'refund', amountCents: refund.amountCents, processorObjectId: refund.id});
    });
  } catch (error) {
    if (!(error instanceof CardProcessorError)) throw error;
    context.logger.warn({cardCheckId: check.id, reason: error.reason}, 'card check refund is still open');
    if (error.isReplayed) await updateCardCheck(context, check, {keyVersion: check.keyVersion + 1});
  }
}

/** Creates the processor's page for a $0.50 charge, which anyone who has `url` can pay. Call it outside transactions. */
export async function startCardCheck<Payload>(context: ServerContext, request: CardCheckRequest<Payload>): Promise<{id: string; url: string}> {
  const {email, returnUrl = getProcessorReturnUrl(context), onPassed} = request;
  const description = 'Repside parent card check (refunded)';
  const {sessionId, url} = await context.cards.createHostedCharge({amountCents: CARD_CHECK_CENTS, description, email, returnUrl});
  const id = randomUUID();
  const passedJob = onPassed && {name: onPassed.type.name, payload: onPassed.payload};
  await context.db.insert(cardChecks).values({id, sessionId, passedJob, createdAt: context.clock.now()});
  return {id, url};
}

/** Asks the processor whether the check was paid, and refunds it if so. `failed` means that the page expired. Idempotent; call it outside transactions. */
export async function resolveCardCheck(context: ServerContext, id: string): Promise<'open' | 'passed' | 'failed'> {
  let check = await getCardCheck(context, id);
  if (check.status === 'open') {
    await recordCharge(context, check);
    check = await getCardCheck(context, id);
  }
  if (check.status === 'paid' && check.paymentId) await refundCharge(context, check, check.paymentId);
  return check.status === 'paid' || check.status === 'refunded' ? 'passed' : check.status;
}

export async function resolveCardCheckSession(context: ServerContext, sessionId: string): Promise<void> {
  const [check] = await context.db.select().from(cardChecks).where(eq(cardChecks.sessionId, sessionId));
  if (check) await resolveCardCheck(context, check.id);
}

/** Covers lost webhooks and failed refunds. */
export async function enqueueUnfinishedCardChecks(context: ServerContext): Promise<void> {
  const checks = await context.db.select({id: cardChecks.id}).from(cardChecks).where(inArray(cardChecks.status, ['open', 'paid']));
  for (const {id} of checks) await enqueueJob(context, resolveCardCheckJob, {cardCheckId: id}, {key: `${resolveCardCheckJob.name}:${id}`});
}
