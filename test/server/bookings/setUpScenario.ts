import {HOUR_MS, MINUTE_MS} from '@repside/contract/time';
import {afterEach, beforeEach, expect, vi} from 'vitest';
import {buildBookingRequest} from '#dev/factories/buildBookingRequest';
import {addCard, createAccount} from '#dev/factories/createAccount';
import {createTrainer} from '#dev/factories/createTrainer';
import {setUpStack} from '#test/server/support/setUpStack';
import {auditBooks} from '#test/support/auditBooks';

/** Thursday at 16:00 in Austin, 79 hours after the tests' clock starts. */
export const SESSION_START = '2027-03-04T22:00:00.000Z';
export const NO_EXPLANATION = {reason: null, message: ''};
export const CLEAN_AUDIT = {overlapCount: 0, strayHoldCount: 0, centsOff: 0};

// A replayed 500 takes one retry to detect and one more to get past.
const RETRY_ROUND_COUNT = 3;

/**
 * Gives each test a $60-an-hour `trainer` and an adult `athlete` with a saved `cardId`. Bookings default to 90 minutes at SESSION_START.
 * After each test, the books must match the processor's. Mail is discarded unless `deliversMail` is set.
 */
export function setUpScenario({deliversMail = false} = {}) {
  const stack = setUpStack();

  const scenario = {
    stack,

    /** Returns the response. `user` sends the request, and defaults to the athlete. */
    sendBookingRequest({user, ...options} = {}) {
      const {trainer, athlete, cardId} = scenario;
      const body = buildBookingRequest({trainer, athlete, cardId, startAt: SESSION_START, minutes: 90, ...options});
      return stack.sendRequest(user ?? options.athlete ?? athlete, 'POST', '/bookings', body);
    },

    async requestBooking(options) {
      const {status, body} = await scenario.sendBookingRequest(options);
      expect(status, body.message).toBe(200);
      return body;
    },

    async createConfirmedBooking(options) {
      return scenario.performAction(options?.trainer ?? scenario.trainer, await scenario.requestBooking(options), 'confirm');
    },

    /** Returns `{athlete, cardId}`. */
    async createPayingAthlete({cardNumber, ...options} = {}) {
      const athlete = await createAccount(stack, options);
      return {athlete, cardId: await addCard(stack, athlete, cardNumber)};
    },

    sendAction: (user, booking, path, body) => stack.sendRequest(user, 'POST', `/bookings/${booking.id}/${path}`, body),
    performAction: (user, booking, path, body) => stack.callApi(user, 'POST', `/bookings/${booking.id}/${path}`, body),
    getBooking: (booking, user = scenario.athlete) => stack.callApi(user, 'GET', `/bookings/${booking.id}`),
    listBookings: async (user, tab) => (await stack.callApi(user, 'GET', `/bookings?tab=${tab}`)).items,
    listNotices: async (user) => (await stack.callApi(user, 'GET', '/activities')).items,
    listNoticeTitles: async (user) => (await scenario.listNotices(user)).map(({title}) => title),

    /** Cancels at the refund that `user` is quoted. */
    async cancelBooking(user, booking) {
      const {refundQuoteCents} = await scenario.getBooking(booking, user);
      return scenario.performAction(user, booking, 'cancel', {...NO_EXPLANATION, refundCents: refundQuoteCents});
    },

    /** For example `['hold 9000', 'capture 9000']`. */
    async listLedger(booking) {
      const {rows} = await stack.context.pool.query('select kind, amount_cents from ledger_entries where booking_id = $1 order by id', [booking.id]);
      return rows.map((row) => `${row.kind} ${row.amount_cents}`);
    },

    listIntents: (cardId = scenario.cardId) => Object.values(stack.processor.state.paymentIntents).filter((intent) => intent.payment_method === cardId),

    /** Sets the clock to `hours` after `instant`, without running jobs. */
    setClock: (instant, hours = 0) => stack.advanceClock(new Date(instant).getTime() + hours * HOUR_MS - stack.clock.now().getTime()),

    async runJobsAt(instant, hours) {
      await scenario.setClock(instant, hours);
      await stack.runDueJobs();
    },

    async runJobsAfter(durationMs) {
      await stack.advanceClock(durationMs);
      await stack.runDueJobs();
    },

    /** Ends the processor's fault and lets the retries run. */
    async recoverProcessor() {
      stack.processor.fault = undefined;
      for (let round = 0; round < RETRY_ROUND_COUNT; round += 1) await scenario.runJobsAfter(15 * MINUTE_MS);
    },

    async deliverWebhooks() {
      await stack.processor.webhooks.deliverEvents();
      await stack.runDueJobs();
    },
  };

  beforeEach(async () => {
    if (!deliversMail) vi.spyOn(stack.context.mailer, 'sendMail').mockResolvedValue();
    stack.processor.state.undeliveredEvents.length = 0;
    Object.assign(scenario, {trainer: await createTrainer(stack)}, await scenario.createPayingAthlete());
  });

  afterEach(async () => {
    await scenario.recoverProcessor();
    expect(await auditBooks(stack)).toEqual(CLEAN_AUDIT);
  });

  return scenario;
}
