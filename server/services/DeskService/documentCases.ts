import {type ApprovalInput} from '@repside/contract/inputs/desk';
import {getLocalDate} from '@repside/contract/time';
import {hasAdverseFlag} from '@repside/contract/verification';
import {and, eq, isNull, lt} from 'drizzle-orm';
import {type UserRow} from '#server/db/schema/accounts';
import {type DocumentRow, verificationDocuments} from '#server/db/schema/verification';
import {createFieldError, RequestError, requireRecord} from '#server/RequestError';
import {type ExtractedFields} from '#server/rules/documents/judgeDocument';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {recordDocumentView} from '#server/services/AuditService/auditLog';
import {getUser} from '#server/services/UserService/getAccount';
import {cancelUncoveredBookings} from '#server/services/VerificationService/documentExpiry';
import {listOtherUploaders} from '#server/services/VerificationService/documentHistory';
import {decryptFields} from '#server/services/VerificationService/documentStorage';
import {recordDecision} from '#server/services/VerificationService/recordDecision';
import {findDocument, lockTrainer} from '#server/services/VerificationService/trainerStatus';

interface DocumentCase {
  document: DocumentRow;
  trainer: UserRow;
  flags: DocumentRow['flags'];
  extracted: ExtractedFields | null;
  otherUploaders: {id: string; name: string}[];
  isReplaced: boolean;
  canApprove: boolean;
  canReject: boolean;
}

/** Any automatic verdict can be confirmed or overturned. */
const canApprove = ({status, decidedById, replacedAt}: DocumentRow): boolean => !replacedAt && status !== 'pending' && !decidedById;

const canReject = ({status, replacedAt}: DocumentRow): boolean => !replacedAt && (status === 'needs_review' || status === 'approved');

export async function getDocumentCase(context: ServerContext, adminId: string, documentId: string): Promise<DocumentCase> {
  const document = requireRecord(await findDocument(context, documentId), 'document');
  await recordDocumentView(context, adminId, document);
  const [trainer, otherUploaders] = await Promise.all([getUser(context, document.trainerId), listOtherUploaders(context, document)]);
  return {
    document,
    trainer,
    otherUploaders,
    flags: document.flags,
    extracted: decryptFields(context, document),
    isReplaced: document.replacedAt !== null,
    canApprove: canApprove(document),
    canReject: canReject(document),
  };
}

async function lockCase(transaction: ServerContext, documentId: string, isAllowed: (document: DocumentRow) => boolean): Promise<[UserRow, DocumentRow]> {
  const trainer = await lockTrainer(transaction, requireRecord(await findDocument(transaction, documentId), 'document').trainerId);
  const document = requireRecord(await findDocument(transaction, documentId), 'document');
  if (!isAllowed(document)) throw new RequestError('conflict', 'This document has been decided or replaced in the meantime');
  return [trainer, document];
}

export function approveDocument(context: ServerContext, adminId: string, documentId: string, input: ApprovalInput): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const [trainer, document] = await lockCase(transaction, documentId, canApprove);
    if (trainer.name !== input.trainerName || trainer.birthDate !== input.trainerBirthDate) {
      throw new RequestError('conflict', 'The trainer’s name or birth date has just changed. Check the document again.');
    }
    if (input.expiry < getLocalDate(transaction.clock.now(), trainer.timeZone)) throw createFieldError('expiry', 'That date is past. Reject the document instead.');
    const status = await recordDecision(transaction, trainer, document, {status: 'approved', reason: null, expiry: input.expiry, decidedById: adminId});
    // The admin may have corrected the expiry to an earlier date.
    if (status.verifiedUntil) await cancelUncoveredBookings(transaction, trainer.id, status);
  });
}

async function replaceEarlierDocuments({db, clock}: ServerContext, document: DocumentRow): Promise<void> {
  const {trainerId, kind, sequenceNumber, replacedAt} = verificationDocuments;
  await db.update(verificationDocuments).set({replacedAt: clock.now()})
    .where(and(eq(trainerId, document.trainerId), eq(kind, document.kind), lt(sequenceNumber, document.sequenceNumber), isNull(replacedAt)));
}

/** Rejecting a document with an adverse flag also ends the approval of the earlier ones of its kind, which it supersedes. */
export function rejectDocument(context: ServerContext, adminId: string, documentId: string, reason: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const [trainer, document] = await lockCase(transaction, documentId, canReject);
    if (hasAdverseFlag(document.flags)) await replaceEarlierDocuments(transaction, document);
    const status = await recordDecision(transaction, trainer, document, {status: 'rejected', reason, expiry: null, decidedById: adminId});
    await cancelUncoveredBookings(transaction, trainer.id, status);
  });
}
