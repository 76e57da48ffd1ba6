import {formatInstant} from '@repside/contract/formatTime';
import {formatMoney} from '@repside/contract/money';
import {eq, sql} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import {cacheStatement} from '#server/db/queries';
import {type BookingEventRow, bookingEvents, type BookingRow} from '#server/db/schema/bookings';
import {type BookingSide} from '#server/rules/bookingFacts';
import {type TransitionName} from '#server/rules/bookingTransitions';
import {type ServerContext} from '#server/ServerContext';

export interface TimelineEntry {
  id: number;
  title: string;
  text: string | null;
  createdAt: Date;
}

interface TimelineView {
  side: BookingSide;
  timeZone: string;
  /** A reason can be free text that names the athlete. */
  includesReasons: boolean;
}

type Detail = 'held' | 'released' | 'charged' | 'refunded' | 'owed' | 'time';

interface EntryDefinition {
  title: string;
  detail?: Detail;
  /** Shows the entry to this side only. */
  side?: BookingSide;
}

/** Transitions that are not listed, such as reminders, leave no entry. */
const ENTRY_DEFINITIONS: Partial<Record<TransitionName, EntryDefinition>> = {
  ask_guardian: {title: 'Sent to a parent for approval', side: 'family'},
  approve: {title: 'Approved by a parent', side: 'family'},
  reject: {title: 'Not approved by a parent'},
  withdraw_ask: {title: 'Request withdrawn'},
  expire_ask: {title: 'Not approved in time'},
  withdraw_attempt: {title: 'Request withdrawn'},
  hold_succeeded: {title: 'Requested', detail: 'held'},
  hold_failed: {title: 'The card wasn’t authorized'},
  approval_hold_failed: {title: 'The card wasn’t authorized', side: 'family'},
  space_unavailable: {title: 'The facility is no longer free at that time', detail: 'released'},
  drop_unsent: {title: 'Cancelled by Repside'},
  decline: {title: 'Declined by the trainer', detail: 'released'},
  withdraw: {title: 'Request withdrawn', detail: 'released'},
  expire: {title: 'Expired without an answer', detail: 'released'},
  drop_request: {title: 'Cancelled by Repside', detail: 'released'},
  capture_succeeded: {title: 'Confirmed by the trainer', detail: 'charged'},
  capture_failed: {title: 'The card couldn’t be charged', detail: 'released'},
  drop_capturing: {title: 'Cancelled by Repside'},
  late_capture_succeeded: {title: 'Charge returned', detail: 'refunded'},
  late_capture_failed: {title: 'Nothing was charged', detail: 'released'},
  family_cancel: {title: 'Cancelled by the family', detail: 'refunded'},
  trainer_cancel: {title: 'Cancelled by the trainer', detail: 'refunded'},
  family_left: {title: 'Cancelled after a change to the family’s account', detail: 'refunded'},
  trainer_left: {title: 'Cancelled because the trainer is unavailable', detail: 'refunded'},
  waive: {title: 'Late charge waived', detail: 'refunded'},
  complete: {title: 'Session completed'},
  propose_family_move: {title: 'The family proposed a new time', detail: 'time'},
  propose_trainer_move: {title: 'The trainer proposed a new time', detail: 'time'},
  accept_family_move: {title: 'Session moved', detail: 'time'},
  accept_trainer_move: {title: 'Session moved', detail: 'time'},
  decline_family_move: {title: 'The trainer kept the original time'},
  decline_trainer_move: {title: 'The family kept the original time'},
  withdraw_family_move: {title: 'Proposal withdrawn'},
  withdraw_trainer_move: {title: 'Proposal withdrawn'},
  expire_move: {title: 'Proposal expired'},
  report_problem: {title: 'Problem reported'},
  trainer_refund: {title: 'Refunded by the trainer', detail: 'refunded'},
  admin_refund: {title: 'Refunded by Repside', detail: 'refunded'},
  admin_release: {title: 'Report closed with no refund'},
  external_refund: {title: 'Refunded by Repside', detail: 'refunded'},
  refund_failed: {title: 'The refund didn’t reach the card', detail: 'owed', side: 'family'},
  refund_repaid: {title: 'Owed refund sent to the card', detail: 'refunded', side: 'family'},
  refund_repaid_manually: {title: 'Refund paid another way', detail: 'refunded', side: 'family'},
  dispute_open: {title: 'Charge disputed with the bank'},
  dispute_won: {title: 'Dispute closed, and the charge stands'},
  dispute_lost: {title: 'The bank returned the disputed money'},
  await_payout_account: {title: 'Earnings waiting for payout setup', side: 'trainer'},
  transfer_succeeded: {title: 'Earnings added to your balance', side: 'trainer'},
};

const getEventsStatement = cacheStatement((db) =>
  db.select().from(bookingEvents).where(eq(bookingEvents.bookingId, sql.placeholder('bookingId'))).orderBy(bookingEvents.id).prepare('list_booking_events'));

function formatDetail(detail: Detail, booking: BookingRow, event: BookingEventRow, viewerTimeZone: string): string {
  switch (detail) {
    case 'held': return `${formatMoney(booking.priceCents)} held on the card`;
    case 'released': return `${formatMoney(booking.priceCents)} hold released`;
    case 'charged': return `${formatMoney(booking.priceCents)} charged`;
    case 'refunded': return `${formatMoney(event.amountCents)} refunded`;
    case 'owed': return `${formatMoney(event.amountCents)} owed by Repside`;
    case 'time': return formatInstant(event.startAt, 'dayTime', booking.timeZone, viewerTimeZone);
  }
}

/** Oldest first. */
export async function listTimeline({db}: ServerContext, booking: BookingRow, view: TimelineView): Promise<TimelineEntry[]> {
  const events = await getEventsStatement(db).execute({bookingId: booking.id});
  return events.flatMap((event) => {
    const definition = ENTRY_DEFINITIONS[event.transition];
    if (!definition || (definition.side && definition.side !== view.side)) return [];
    const text = compact([definition.detail && formatDetail(definition.detail, booking, event, view.timeZone), view.includesReasons && event.reason]).join(' · ');
    return [{id: event.id, title: definition.title, text: text || null, createdAt: event.createdAt}];
  });
}
