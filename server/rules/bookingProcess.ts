import {memoize, minBy} from 'es-toolkit';
import {type ActionFacts, type BookingFacts, type BookingState, type Participant} from './bookingFacts';
import {NO_PROPOSAL} from './bookingMoves';
import {calculateRefundChanges} from './bookingRefunds';
import {type BookingAction, type Transition, type TransitionName, TRANSITIONS} from './bookingTransitions';

type NamedTransition = Transition & {name: TransitionName};
export type UserTransition = NamedTransition & {action: BookingAction};

export interface Deadline {
  name: TransitionName;
  dueAt: Date;
}

const ENDED_STATES: BookingState[] = ['abandoned', 'declined', 'expired', 'cancelled', 'completed'];

const listTransitionsFrom = memoize((state: BookingState): NamedTransition[] =>
  (Object.keys(TRANSITIONS) as TransitionName[]).map((name) => ({...TRANSITIONS[name], name})).filter(({from}) => from.includes(state)));

/** True while a guardian or the trainer has until `expiresAt` to answer. */
export const isAwaitingAnswer = ({status}: ActionFacts): boolean => status === 'pending' || status === 'awaiting_approval';

export function listAllowedTransitions(booking: ActionFacts, participant: Participant, now: Date): UserTransition[] {
  if (isAwaitingAnswer(booking) && booking.expiresAt <= now) return [];
  return listTransitionsFrom(booking.status).filter((transition): transition is UserTransition =>
    transition.actors !== undefined && transition.actors.includes(participant) && (transition.isAllowed?.(booking, now) ?? true));
}

/** The system's next transition: the first in table order that is due at `now`, otherwise the one that falls due soonest. */
export function findDeadline(booking: BookingFacts, now: Date): Deadline | undefined {
  const deadlines = listTransitionsFrom(booking.status).flatMap(({name, getDueAt}) => {
    const dueAt = getDueAt?.(booking, now);
    return dueAt ? [{name, dueAt}] : [];
  });
  return deadlines.find(({dueAt}) => dueAt <= now) ?? minBy(deadlines, ({dueAt}) => dueAt.getTime());
}

export const getHoldFailureTransition = (booking: BookingFacts): TransitionName => (booking.needsApproval ? 'approval_hold_failed' : 'hold_failed');

/** What transition `name` changes in `booking`, and what it refunds. */
export function calculateEffects(booking: BookingFacts, name: TransitionName, now: Date): {changes: Partial<BookingFacts>; refundCents: number} {
  const {from, to = booking.status, getRefundCents, getChanges} = TRANSITIONS[name];
  if (!from.includes(booking.status)) throw new Error(`Transition ${name} requires status ${from.join(' or ')}, received ${booking.status}`);
  const refundCents = getRefundCents?.(booking, now) ?? 0;
  const changes = {
    status: to,
    ...(ENDED_STATES.includes(to) && {...NO_PROPOSAL, remindAt: null}),
    ...(refundCents > 0 && calculateRefundChanges(booking, refundCents)),
    ...getChanges?.(booking, now),
  };
  return {changes, refundCents};
}
