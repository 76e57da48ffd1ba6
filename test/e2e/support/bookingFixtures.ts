import {calculatePriceCents} from '@repside/contract/money';
import {HOUR_MS, resolveInstant} from '@repside/contract/time';
import {addCard, createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {insertPaidBooking} from '#dev/factories/insertBooking';
import {getFutureDate} from './bookingActions';
import {test as base} from './fixtures';

export {expect} from './fixtures';

export const test = base.extend({
  /** Taylor Brookhaven: $60 an hour, from 08:00 to 20:00 every day. */
  trainer: async ({stack}, provide) => provide(await createTrainer(stack)),

  /** Casey Lindqvist: an adult athlete with a saved card. */
  async athlete({stack}, provide) {
    const athlete = await createAccount(stack);
    await provide({...athlete, cardId: await addCard(stack, athlete)});
  },

  /** `sendRequest(overrides, user)` requests 90 minutes at 10:00 in three days through the API. */
  sendRequest: ({stack, trainer, athlete}, provide) => provide((overrides = {}, user = athlete) => stack.callApi(user, 'POST', '/bookings', {
    trainerId: trainer.id,
    athleteId: user.id,
    startAt: resolveInstant(getFutureDate(3), 10 * 60, trainer.timeZone),
    minutes: 90,
    locationId: trainer.location.id,
    address: '',
    note: '',
    cardId: user.cardId ?? null,
    priceCents: calculatePriceCents(trainer.hourlyRateCents, 90),
    ...overrides,
  })),

  /** `insertSession(hoursAhead, options)` writes a paid 90-minute booking that starts on the hour; a negative number puts it in the past. */
  insertSession: ({stack, trainer, athlete}, provide) => provide((hoursAhead, options = {}) => {
    const startAt = new Date((Math.round(Date.now() / HOUR_MS) + hoursAhead) * HOUR_MS);
    return insertPaidBooking(stack, {trainer, athlete, startAt, minutes: 90, ...options});
  }),

  /** `readLedger()` lists the money movements of the trainer's bookings as `kind cents`. */
  readLedger: ({stack, trainer}, provide) => provide(async () => {
    const {rows} = await stack.context.pool.query(
      'select kind, amount_cents from ledger_entries entry join bookings on bookings.id = booking_id where trainer_id = $1 order by entry.id',
      [trainer.id],
    );
    return rows.map((row) => `${row.kind} ${row.amount_cents}`);
  }),
});
