import {type AuditAction} from '@repside/contract/audit';
import {type LocalDate} from '@repside/contract/time';
import {DOCUMENT_KIND_LABELS, DOCUMENT_KIND_NOUNS} from '@repside/contract/verification';
import {eq} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import {type UserRow} from '#server/db/schema/accounts';
import {type DocumentRow, verificationDocuments} from '#server/db/schema/verification';
import {type Verdict} from '#server/rules/documents/judgeDocument';
import {calculateValidUntil, type TrainerVerification} from '#server/rules/verificationStatus';
import {type ServerContext} from '#server/ServerContext';
import {recordAuditEntry} from '#server/services/AuditService/auditLog';
import {publishDeskChange} from '#server/services/DeskService/admins';
import {type Notice, sendNotice} from '#server/services/NoticeService/sendNotice';
import {updateTrainerStatus} from './trainerStatus';

interface Decision extends Partial<Pick<DocumentRow, 'flags' | 'extracted'>> {
  status: Verdict['status'];
  reason: string | null;
  expiry: LocalDate | null;
  /** Null for an automatic decision. */
  decidedById: string | null;
}

type TrainerNotice = Pick<Notice, 'type' | 'title' | 'text'>;

const AUDIT_ACTIONS_BY_STATUS: Record<Decision['status'], AuditAction> = {
  approved: 'document_approved',
  rejected: 'document_rejected',
  needs_review: 'document_flagged',
};

export const notifyTrainer = (transaction: ServerContext, trainerId: string, notice: TrainerNotice): Promise<void> =>
  sendNotice(transaction, {...notice, userIds: [trainerId], category: 'account', refId: trainerId, path: '/verification'});

function buildNotice(document: DocumentRow, {status, reason}: Decision, isVerified: boolean): TrainerNotice {
  const noun = DOCUMENT_KIND_NOUNS[document.kind];
  const type = AUDIT_ACTIONS_BY_STATUS[status];
  if (status === 'needs_review') return {type, title: `Your ${noun} needs review`, text: `${reason}. A person at Repside will look at it.`};
  if (status === 'rejected') {
    const consequence = isVerified ? 'Your earlier one still counts until it expires.' : 'Families can’t find you until a new one is approved.';
    return {type, title: `Your ${noun} needs replacing`, text: `${reason?.replace(/[.!]$/, '')}. ${consequence}`};
  }
  return isVerified
    ? {type, title: 'You’re verified', text: `Your ${noun} is approved, and both documents are up to date.`}
    : {type, title: `Your ${noun} is approved`, text: 'You’ll be verified once your other document is approved too.'};
}

/** Stores, audits and announces a decision on `document`. The caller holds `lockTrainer`. */
export async function recordDecision(transaction: ServerContext, trainer: UserRow, document: DocumentRow, decision: Decision): Promise<TrainerVerification> {
  const validUntil = decision.expiry ? calculateValidUntil(decision.expiry, trainer.timeZone) : null;
  await transaction.db.update(verificationDocuments).set({...decision, validUntil, decidedAt: transaction.clock.now()})
    .where(eq(verificationDocuments.id, document.id));
  await recordAuditEntry(transaction, {
    actorId: decision.decidedById,
    action: AUDIT_ACTIONS_BY_STATUS[decision.status],
    subjectUserId: trainer.id,
    refId: document.id,
    detail: compact([DOCUMENT_KIND_LABELS[document.kind], decision.reason]).join(' · '),
  });
  const trainerStatus = await updateTrainerStatus(transaction, trainer.id);
  await notifyTrainer(transaction, trainer.id, buildNotice(document, decision, trainerStatus.verification === 'approved'));
  await publishDeskChange(transaction);
  return trainerStatus;
}
