import {calculateFeeCents} from '@repside/contract/money';
import {HOUR_MS} from '@repside/contract/time';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {calculateMoveChanges} from '#server/rules/bookingMoves';
import {calculateEffects} from '#server/rules/bookingProcess';
import {calculateFamilyRefundCents} from '#server/rules/bookingRefunds';

const NOW = new Date('2027-03-01T15:00:00Z');

const getInstant = (hoursAhead) => new Date(NOW.getTime() + hoursAhead * HOUR_MS);
const leadHours = fc.integer({min: 4, max: 100});
const confirmedBooking = fc.record({priceCents: fc.integer({min: 1000, max: 75_000}), startAt: leadHours.map(getInstant)}).map((booking) => ({
  ...booking,
  status: 'confirmed',
  minutes: 60,
  refundCents: 0,
  feeCents: calculateFeeCents(booking.priceCents),
  fullRefundUntil: null,
  proposedStartAt: null,
  proposedBy: null,
}));

const moveBooking = (booking, proposedBy, hoursAhead) =>
  ({...booking, ...calculateMoveChanges({...booking, proposedBy, proposedAt: NOW, proposedStartAt: getInstant(hoursAhead)}, NOW)});

test('after a cancellation the fee is within half a cent of 10% of what is kept', () => {
  fc.assert(fc.property(confirmedBooking, (booking) => {
    const {refundCents, feeCents} = calculateEffects(booking, 'family_cancel', NOW).changes;
    expect(Number.isInteger(refundCents) && Number.isInteger(feeCents)).toBe(true);
    expect(Math.abs(feeCents * 10 - (booking.priceCents - refundCents))).toBeLessThanOrEqual(5);
  }));
});

test('the trainer’s move never lowers the refund at any later moment', () => {
  fc.assert(fc.property(confirmedBooking, leadHours, fc.nat(100), (booking, newLeadHours, elapsedHours) => {
    const cancelledAt = getInstant(elapsedHours % newLeadHours);
    expect(calculateFamilyRefundCents(moveBooking(booking, 'trainer', newLeadHours), cancelledAt))
      .toBeGreaterThanOrEqual(calculateFamilyRefundCents(booking, cancelledAt));
  }));
});

test('the family’s move never raises the refund that it had when it asked', () => {
  fc.assert(fc.property(confirmedBooking, leadHours, (booking, newLeadHours) => {
    expect(calculateFamilyRefundCents(moveBooking(booking, 'family', newLeadHours), NOW)).toBeLessThanOrEqual(calculateFamilyRefundCents(booking, NOW));
  }));
});
