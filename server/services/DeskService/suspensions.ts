import {and, eq, isNotNull, isNull} from 'drizzle-orm';
import {trainerProfiles} from '#server/db/schema/trainers';
import {RequestError} from '#server/RequestError';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {recordAuditEntry} from '#server/services/AuditService/auditLog';
import {cancelFutureBookings} from '#server/services/BookingService/cancelFutureBookings';
import {deleteTrainerLinks} from '#server/services/FacilityService/linkChanges';
import {restoreStaffAccess, revokeStaffAccess} from '#server/services/TeamService/staffRemoval';
import {notifyTrainer} from '#server/services/VerificationService/recordDecision';
import {lockTrainer} from '#server/services/VerificationService/trainerStatus';

const CONSEQUENCES = 'Your profile is hidden, your upcoming sessions are refunded, and you no longer coach teams or train at facilities.';

export function suspendTrainer(context: ServerContext, adminId: string, trainerId: string, reason: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const trainer = await lockTrainer(transaction, trainerId);
    const {rowCount} = await transaction.db.update(trainerProfiles).set({suspendedAt: transaction.clock.now()})
      .where(and(eq(trainerProfiles.userId, trainerId), isNull(trainerProfiles.suspendedAt)));
    if (!rowCount) throw new RequestError('conflict', 'This trainer is already suspended');
    await cancelFutureBookings(transaction, {userId: trainerId, cause: 'trainer_suspended'});
    await deleteTrainerLinks(transaction, trainerId, 'trainer_suspended');
    await revokeStaffAccess(transaction, trainer);
    await recordAuditEntry(transaction, {actorId: adminId, action: 'trainer_suspended', subjectUserId: trainerId, refId: trainerId, detail: reason});
    await notifyTrainer(transaction, trainerId, {
      type: 'trainer_suspended',
      title: 'Your account is suspended',
      text: `${CONSEQUENCES} To appeal, write to ${context.settings.SUPPORT_EMAIL}. Reason: ${reason}`,
    });
  });
}

export function reinstateTrainer(context: ServerContext, adminId: string, trainerId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockTrainer(transaction, trainerId);
    const {rowCount} = await transaction.db.update(trainerProfiles).set({suspendedAt: null})
      .where(and(eq(trainerProfiles.userId, trainerId), isNotNull(trainerProfiles.suspendedAt)));
    if (!rowCount) throw new RequestError('conflict', 'This trainer isn’t suspended');
    await restoreStaffAccess(transaction, trainerId);
    await recordAuditEntry(transaction, {actorId: adminId, action: 'trainer_reinstated', subjectUserId: trainerId, refId: trainerId});
    await notifyTrainer(transaction, trainerId, {
      type: 'trainer_reinstated',
      title: 'Your suspension is lifted',
      text: 'Families can find you again, as long as your documents are up to date. Ask your facilities and teams to add you again.',
    });
  });
}
