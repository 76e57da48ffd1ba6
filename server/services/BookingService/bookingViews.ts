import {and, asc, desc, eq, inArray, notInArray, or, type SQL} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {users} from '#server/db/schema/accounts';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {requireRecord} from '#server/RequestError';
import {type BookingState, type BookingStatus, getVisibleStatus, listAllowedTransitions, type TransitionName} from '#server/rules/bookingTransitions';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';

export interface BookingView extends BookingRow {
  status: BookingStatus;
  side: 'family' | 'trainer';
  athleteName: string;
  trainerName: string;
  actions: TransitionName[];
}

export const BOOKING_TABS = ['upcoming', 'pending', 'past'] as const;
type BookingTab = (typeof BOOKING_TABS)[number];

const TAB_STATES: Record<BookingTab, BookingState[]> = {
  upcoming: ['confirmed'],
  pending: ['pending', 'capturing'],
  past: ['declined', 'expired', 'cancelled', 'completed'],
};

const athletes = alias(users, 'athletes');
const trainers = alias(users, 'trainers');

async function selectBookings({db, clock}: ServerContext, viewer: Viewer, condition: SQL, order: SQL): Promise<BookingView[]> {
  const isParticipant = or(eq(bookings.athleteId, viewer.id), eq(bookings.trainerId, viewer.id));
  const rows = await db.select({booking: bookings, athleteName: athletes.name, trainerName: trainers.name}).from(bookings)
    .innerJoin(athletes, eq(athletes.id, bookings.athleteId))
    .innerJoin(trainers, eq(trainers.id, bookings.trainerId))
    .where(and(condition, isParticipant, notInArray(bookings.status, ['authorizing', 'abandoned'])))
    .orderBy(order);
  return rows.map(({booking, ...names}) => {
    const side = booking.trainerId === viewer.id ? 'trainer' : 'family';
    return {...booking, ...names, side, status: getVisibleStatus(booking.status), actions: listAllowedTransitions(booking, side, clock.now())};
  });
}

export async function getBooking(context: ServerContext, viewer: Viewer, bookingId: string): Promise<BookingView> {
  const [booking] = await selectBookings(context, viewer, eq(bookings.id, bookingId), asc(bookings.startAt));
  return requireRecord(booking, 'booking');
}

export const listBookings = (context: ServerContext, viewer: Viewer, tab: BookingTab): Promise<BookingView[]> =>
  selectBookings(context, viewer, inArray(bookings.status, TAB_STATES[tab]), tab === 'past' ? desc(bookings.startAt) : asc(bookings.startAt));
