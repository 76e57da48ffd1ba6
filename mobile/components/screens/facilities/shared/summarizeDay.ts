import {formatCount} from '@repside/contract/text';
import {uniqBy} from 'es-toolkit';
import {type RosterDay} from '@/generated/types.gen';

/** `14 sessions · 6 trainers · 2 pending` */
export function summarizeDay({bookings, openRanges}: RosterDay): string {
  if (bookings.length === 0) return openRanges.length === 0 ? 'Closed' : 'No bookings';
  const pendingCount = bookings.filter(({status}) => status === 'pending').length;
  const parts = [formatCount(bookings.length, 'session'), formatCount(uniqBy(bookings, ({trainerId}) => trainerId).length, 'trainer')];
  return (pendingCount > 0 ? [...parts, `${pendingCount} pending`] : parts).join(' · ');
}
