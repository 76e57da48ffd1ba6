import {formatLocalDate} from '@repside/contract/formatTime';
import {DOCUMENT_KIND_NOUNS, EXPIRED_REASON} from '@repside/contract/verification';
import {addHours} from 'date-fns/addHours';
import {subDays} from 'date-fns/subDays';
import {and, between, eq, gt, inArray, isNull, lte, type SQL} from 'drizzle-orm';
import {type UserRow} from '#server/db/schema/accounts';
import {bookings} from '#server/db/schema/bookings';
import {trainerProfiles} from '#server/db/schema/trainers';
import {type DocumentRow, verificationDocuments} from '#server/db/schema/verification';
import {calculateRenewalCutoff, findValidDocument, type TrainerVerification} from '#server/rules/verificationStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {cancelFutureBookings} from '#server/services/BookingService/cancelFutureBookings';
import {removePages} from './documentStorage';
import {notifyTrainer, recordDecision} from './recordDecision';
import {listCurrentDocuments, lockTrainer} from './trainerStatus';

type DocumentHandler = (transaction: ServerContext, trainer: UserRow, document: DocumentRow, isRenewed: boolean) => Promise<void>;

/** A trainer whose documents are being checked again keeps their sessions until one is this close. */
const RECHECK_DEADLINE_HOURS = 24;
const RETENTION_DAYS = 90;

export const cancelUncoveredBookings = async (transaction: ServerContext, trainerId: string, {verifiedUntil}: TrainerVerification): Promise<void> => {
  await cancelFutureBookings(transaction, {userId: trainerId, cause: 'trainer_unverified', endingAfter: verifiedUntil ?? undefined});
};

/** Calls `handleDocument` for each approved document that meets `condition`, in a transaction of its own. */
async function processApprovedDocuments(context: ServerContext, condition: SQL | undefined, handleDocument: DocumentHandler): Promise<void> {
  const isDue = and(eq(verificationDocuments.status, 'approved'), isNull(verificationDocuments.replacedAt), condition);
  for (const {id, trainerId} of await context.db.select().from(verificationDocuments).where(isDue)) {
    await runTransaction(context, async (transaction) => {
      const trainer = await lockTrainer(transaction, trainerId);
      const [document] = await transaction.db.select().from(verificationDocuments).where(and(eq(verificationDocuments.id, id), isDue));
      if (!document) return;
      const validDocument = findValidDocument(await listCurrentDocuments(transaction, trainerId), document.kind, transaction.clock.now());
      await handleDocument(transaction, trainer, document, validDocument !== undefined && validDocument.id !== id);
    });
  }
}

export function sendRenewalReminders(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const condition = and(between(verificationDocuments.validUntil, now, calculateRenewalCutoff(now)), isNull(verificationDocuments.remindedAt));
  return processApprovedDocuments(context, condition, async (transaction, trainer, {id, kind, expiry}, isRenewed) => {
    if (isRenewed || !expiry) return;
    await transaction.db.update(verificationDocuments).set({remindedAt: now}).where(eq(verificationDocuments.id, id));
    await notifyTrainer(transaction, trainer.id, {
      type: 'document_expiring',
      title: `Time to renew your ${DOCUMENT_KIND_NOUNS[kind]}`,
      text: `It’s valid through ${formatLocalDate(expiry, 'date')}. Add a new one before then to stay listed with no gap.`,
    });
  });
}

export function lapseDocuments(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  return processApprovedDocuments(context, lte(verificationDocuments.validUntil, now), async (transaction, trainer, document, isRenewed) => {
    if (isRenewed) {
      await transaction.db.update(verificationDocuments).set({replacedAt: now}).where(eq(verificationDocuments.id, document.id));
      return;
    }
    const decision = {status: 'rejected', reason: EXPIRED_REASON, expiry: document.expiry, decidedById: null} as const;
    await cancelUncoveredBookings(transaction, trainer.id, await recordDecision(transaction, trainer, document, decision));
  });
}

/** Refunds the sessions of trainers whose recheck, after a change of name or birth date, has not ended in approval in time. */
export async function cancelUnverifiedSessions(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const isUnverified = inArray(trainerProfiles.verification, ['none', 'needs_review', 'rejected']);
  const trainers = await context.db.selectDistinct({userId: trainerProfiles.userId}).from(bookings)
    .innerJoin(trainerProfiles, eq(trainerProfiles.userId, bookings.trainerId))
    .where(and(bookings.isLive, between(bookings.startAt, now, addHours(now, RECHECK_DEADLINE_HOURS)), isUnverified));
  for (const {userId} of trainers) await runTransaction(context, (transaction) => cancelFutureBookings(transaction, {userId, cause: 'trainer_unverified'}));
}

/** Deletes the images and text of replaced documents. Their rows remain for the audit log and the duplicate check. */
export async function purgeReplacedDocuments(context: ServerContext): Promise<void> {
  const {id, pageCount, replacedAt} = verificationDocuments;
  const documents = await context.db.select({id}).from(verificationDocuments)
    .where(and(gt(pageCount, 0), lte(replacedAt, subDays(context.clock.now(), RETENTION_DAYS))));
  for (const document of documents) {
    await removePages(context, document.id);
    await context.db.update(verificationDocuments).set({pageCount: 0, extracted: null}).where(eq(id, document.id));
  }
}
