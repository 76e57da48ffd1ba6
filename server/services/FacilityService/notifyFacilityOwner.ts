import {formatInstant} from '@repside/contract/formatTime';
import {getLocalDate} from '@repside/contract/time';
import {and, eq, isNull} from 'drizzle-orm';
import {users} from '#server/db/schema/accounts';
import {type BookingRow} from '#server/db/schema/bookings';
import {facilities, facilitySpaces} from '#server/db/schema/facilities';
import {type ServerContext} from '#server/ServerContext';
import {sendNotice} from '#server/services/NoticeService/sendNotice';
import {publishChange} from '#server/services/RealtimeService/publishEvents';

export type RosterChange = 'confirmed' | 'cancelled' | 'moved';

/**
 * Call in the transaction of every change to `booking`. Refreshes the open app of the facility's owner, and also sends
 * a notice when `change` is given. Does nothing for a booking held elsewhere.
 */
export async function notifyFacilityOwner(transaction: ServerContext, booking: BookingRow, change?: RosterChange): Promise<void> {
  if (!booking.spaceId) return;
  const [venue] = await transaction.db.select({facility: facilities, spaceName: facilitySpaces.name, trainerName: users.name}).from(facilitySpaces)
    .innerJoin(facilities, eq(facilities.id, facilitySpaces.facilityId))
    .innerJoin(users, eq(users.id, booking.trainerId))
    .where(and(eq(facilitySpaces.id, booking.spaceId), isNull(facilities.deletedAt)));
  if (!venue) return;

  const {facility, spaceName, trainerName} = venue;
  if (!change) return publishChange(transaction, [facility.ownerId]);
  await sendNotice(transaction, {
    userIds: [facility.ownerId],
    category: 'bookings',
    type: `roster_${change}`,
    refId: booking.id,
    title: `Session ${change} in ${spaceName}`,
    text: `${trainerName}, ${formatInstant(booking.startAt, 'dayTime', facility.timeZone)} at ${facility.name}.`,
    path: `/facilities/${facility.id}/roster?date=${getLocalDate(booking.startAt, facility.timeZone)}`,
  });
}
