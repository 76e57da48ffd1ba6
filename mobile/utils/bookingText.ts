import {formatLocalDate} from '@repside/contract/formatTime';
import {getFirstName} from '@repside/contract/people';
import {addLocalDays, getLocalDate} from '@repside/contract/time';
import {type BadgeVariant} from '@/components/blocks/Badge/Badge';
import {type Booking} from '@/generated/types.gen';

interface StatusBadge {
  label: string;
  variant: BadgeVariant;
}

const STATUS_BADGES: Record<Booking['status'], StatusBadge> = {
  awaiting_approval: {label: 'Needs approval', variant: 'waiting'},
  authorizing: {label: 'Bank check', variant: 'waiting'},
  pending: {label: 'Pending', variant: 'waiting'},
  confirmed: {label: 'Confirmed', variant: 'good'},
  completed: {label: 'Completed', variant: 'neutral'},
  declined: {label: 'Declined', variant: 'danger'},
  cancelled: {label: 'Cancelled', variant: 'danger'},
  expired: {label: 'Expired', variant: 'neutral'},
};

export const getStatusBadge = (booking: Booking): StatusBadge => STATUS_BADGES[booking.status];

export const getCounterpartName = (booking: Booking): string => (booking.side === 'trainer' ? booking.athleteName : booking.trainerName);

export const getCounterpartFirstName = (booking: Booking): string => getFirstName(getCounterpartName(booking));

/** The one figure that says where a booking's money stands for the viewer. */
export function summarizeAmount({side, status, priceCents, paidCents, refundCents, owedRefundCents, earningsCents}: Booking): {cents: number; label: string} {
  if (side === 'trainer') {
    return {cents: earningsCents ?? 0, label: status === 'pending' || status === 'confirmed' ? 'to earn' : 'earned'};
  }
  if (status === 'pending') return {cents: priceCents, label: 'on hold'};
  if (status === 'awaiting_approval' || status === 'authorizing') return {cents: priceCents, label: 'not held yet'};
  return {cents: paidCents + owedRefundCents, label: paidCents + refundCents > 0 ? 'paid' : 'charged'};
}

/** `Today`, `Tomorrow` or `Sat, Jan 9`. */
export function formatDayName(instant: string, timeZone: string): string {
  const today = getLocalDate(new Date(), timeZone);
  const date = getLocalDate(new Date(instant), timeZone);
  if (date === today) return 'Today';
  return date === addLocalDays(today, 1) ? 'Tomorrow' : formatLocalDate(date, 'day');
}

/** `Eastside Fieldhouse, Court 2` */
export const formatLocation = ({locationName, spaceName}: {locationName: string; spaceName: string | null}): string =>
  (spaceName ? `${locationName}, ${spaceName}` : locationName);
