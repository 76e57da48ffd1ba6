import {partition, sumBy, uniqBy} from 'es-toolkit';
import {calculateFamilyRefundCents, getRefundableCents} from '#server/rules/bookingRefunds';
import {type ServerContext} from '#server/ServerContext';
import {type BulkCancellation, findLeavingTransition, listFutureBookings} from './cancelFutureBookings';

export interface CancellationCost {
  requestCount: number;
  /** Confirmed sessions that a leaving trainer gives. They are refunded in full. */
  givenSessionCount: number;
  /** Confirmed sessions that a leaving family booked. `paidCents` and `refundCents` are their totals. */
  bookedSessionCount: number;
  paidCents: number;
  refundCents: number;
}

/** What `cancelFutureBookings` would do now for all of `cancellations`. A booking that several of them match counts once. */
export async function calculateCancellationCost(context: ServerContext, cancellations: BulkCancellation[]): Promise<CancellationCost> {
  const now = context.clock.now();
  const bookingLists = await Promise.all(cancellations.map(async (cancellation) =>
    (await listFutureBookings(context, cancellation)).filter((booking) => findLeavingTransition(booking, cancellation.userId, now))));
  const [sessions, requests] = partition(uniqBy(bookingLists.flat(), ({id}) => id), ({status}) => status === 'confirmed');
  const [givenSessions, bookedSessions] = partition(sessions, ({trainerId}) => cancellations.some(({userId}) => userId === trainerId));
  return {
    requestCount: requests.length,
    givenSessionCount: givenSessions.length,
    bookedSessionCount: bookedSessions.length,
    paidCents: sumBy(bookedSessions, getRefundableCents),
    refundCents: sumBy(bookedSessions, (booking) => calculateFamilyRefundCents(booking, now)),
  };
}
