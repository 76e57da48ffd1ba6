import {eq, or} from 'drizzle-orm';
import {guardianships, type UserRow, users} from '#server/db/schema/accounts';
import {bookings} from '#server/db/schema/bookings';
import {RequestError} from '#server/RequestError';
import {isMinor} from '#server/rules/accountStatus';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {recordAuditEntry} from '#server/services/AuditService/auditLog';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {findUserByEmail} from '#server/services/UserService/findUserByEmail';

/** An admin has none of the other roles' screens, so the account must have nothing that needs them. */
async function isEligible({db, clock}: ServerContext, user: UserRow): Promise<boolean> {
  if (isMinor(user, clock.now()) || (user.role !== 'parent' && user.role !== 'athlete')) return false;
  const childCount = await db.$count(guardianships, eq(guardianships.guardianId, user.id));
  return childCount + await db.$count(bookings, or(eq(bookings.athleteId, user.id), eq(bookings.bookedById, user.id))) === 0;
}

/** Idempotent. Returns the user's name. */
export function grantAdminRole(context: ServerContext, email: string): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const user = await findUserByEmail(transaction, email);
    if (!user || user.deletedAt) throw new RequestError('not_found', `No account uses ${email}. Sign up in the app as a parent first.`);
    if (user.role === 'admin') return user.name;
    if (!await isEligible(transaction, user)) {
      throw new RequestError('conflict', `${email} must be an adult parent or athlete account without children or bookings. Sign up with a separate address.`);
    }
    await transaction.db.update(users).set({role: 'admin'}).where(eq(users.id, user.id));
    await recordAuditEntry(transaction, {action: 'admin_granted', subjectUserId: user.id, refId: user.id});
    await publishChange(transaction, [user.id]);
    return user.name;
  });
}
