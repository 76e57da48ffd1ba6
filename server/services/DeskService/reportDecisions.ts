import {type ReviewDecision} from '@repside/contract/inputs/reviews';
import {formatMoney} from '@repside/contract/money';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {recordAuditEntry} from '#server/services/AuditService/auditLog';
import {decideProblemReport} from '#server/services/BookingService/problemReports';
import {decideReviewReport} from '#server/services/ReviewService/reviewReports';
import {decideVideoReport} from '#server/services/VideoService/videoModeration';
import {publishDeskChange} from './admins';

const REVIEW_AUDIT_ACTIONS = {keep: 'review_kept', hide: 'review_hidden', remove_reply: 'review_reply_removed'} as const;

export function settleReviewReport(context: ServerContext, actorId: string, refId: string, decision: ReviewDecision): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const {trainerId} = await decideReviewReport(transaction, refId, decision);
    await recordAuditEntry(transaction, {actorId, refId, subjectUserId: trainerId, action: REVIEW_AUDIT_ACTIONS[decision]});
    await publishDeskChange(transaction);
  });
}

export function settleProblemReport(context: ServerContext, actorId: string, refId: string, decision: 'refund' | 'release'): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const {trainerId, paidCents} = await decideProblemReport(transaction, refId, decision);
    const action = decision === 'refund' ? 'booking_refunded' : 'booking_released';
    await recordAuditEntry(transaction, {actorId, refId, subjectUserId: trainerId, action, detail: formatMoney(paidCents)});
    await publishDeskChange(transaction);
  });
}

export function settleVideoReport(context: ServerContext, actorId: string, refId: string, decision: 'restore' | 'remove'): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const {authorId} = await decideVideoReport(transaction, refId, decision);
    await recordAuditEntry(transaction, {actorId, refId, subjectUserId: authorId, action: decision === 'restore' ? 'video_restored' : 'video_removed'});
    await publishDeskChange(transaction);
  });
}
