import {HOUR_MS} from '@repside/contract/time';

/** The statuses that users see. */
export const BOOKING_STATUSES = ['pending', 'confirmed', 'declined', 'expired', 'cancelled', 'completed'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** `authorizing` and `capturing` wait for the card processor. `abandoned` is a request whose hold failed; nobody sees it. */
export type BookingState = BookingStatus | 'authorizing' | 'capturing' | 'abandoned';

export type BookingActor = 'family' | 'trainer' | 'system';
export type PaymentKind = 'hold' | 'capture' | 'release';

export interface BookingFacts {
  status: BookingState;
  endAt: Date;
  expiresAt: Date;
}

export interface Transition {
  from: BookingState;
  to: BookingState;
  actor: BookingActor;
  payment?: PaymentKind;
  /** The system applies the transition at this instant. */
  getDueAt?: (booking: BookingFacts) => Date;
}

const addHours = (instant: Date, hours: number): Date => new Date(instant.getTime() + hours * HOUR_MS);

const transitionTable = {
  hold_succeeded: {from: 'authorizing', to: 'pending', actor: 'system'},
  hold_failed: {from: 'authorizing', to: 'abandoned', actor: 'system'},
  confirm: {from: 'pending', to: 'capturing', actor: 'trainer', payment: 'capture'},
  decline: {from: 'pending', to: 'declined', actor: 'trainer', payment: 'release'},
  withdraw: {from: 'pending', to: 'cancelled', actor: 'family', payment: 'release'},
  expire: {from: 'pending', to: 'expired', actor: 'system', payment: 'release', getDueAt: (booking) => booking.expiresAt},
  capture_succeeded: {from: 'capturing', to: 'confirmed', actor: 'system'},
  capture_failed: {from: 'capturing', to: 'cancelled', actor: 'system', payment: 'release'},
  complete: {from: 'confirmed', to: 'completed', actor: 'system', getDueAt: (booking) => addHours(booking.endAt, 1)},
} satisfies Record<string, Transition>;

export type TransitionName = keyof typeof transitionTable;
export const TRANSITIONS: Record<TransitionName, Transition> = transitionTable;
export const TRANSITION_NAMES = Object.keys(TRANSITIONS) as TransitionName[];

export const calculateExpiry = (requestedAt: Date, startAt: Date): Date =>
  new Date(Math.min(addHours(requestedAt, 24).getTime(), addHours(startAt, -2).getTime()));

export function findDeadline(booking: BookingFacts): {name: TransitionName; dueAt: Date} | undefined {
  for (const name of TRANSITION_NAMES) {
    const {from, getDueAt} = TRANSITIONS[name];
    if (from === booking.status && getDueAt) return {name, dueAt: getDueAt(booking)};
  }
  return undefined;
}

export function listAllowedTransitions(booking: BookingFacts, actor: BookingActor, now: Date): TransitionName[] {
  const deadline = findDeadline(booking);
  if (deadline && deadline.dueAt <= now) return [];
  return TRANSITION_NAMES.filter((name) => TRANSITIONS[name].from === booking.status && TRANSITIONS[name].actor === actor);
}

export function getVisibleStatus(state: BookingState): BookingStatus {
  if (state === 'authorizing' || state === 'capturing') return 'pending';
  return state === 'abandoned' ? 'cancelled' : state;
}
