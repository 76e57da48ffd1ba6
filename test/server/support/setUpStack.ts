import {afterAll, afterEach, beforeAll, beforeEach, inject} from 'vitest';
import {startTestStack} from '#test/support/startTestStack';

/** Monday 1 March 2027, 09:00 in Austin. */
export const TEST_START = new Date('2027-03-01T15:00:00Z');

/**
 * Returns a test stack with a frozen clock and no background worker. The tests of a file share one database, unless `isolateTests` is set.
 * The clock, mail, faults, waiting jobs and rate limits are reset before each test.
 */
export function setUpStack({isolateTests = false, frozenAt = TEST_START, environment = {}} = {}) {
  const stack = {};
  const [before, after] = isolateTests ? [beforeEach, afterEach] : [beforeAll, afterAll];
  before(async () => {
    const template = {databaseName: inject('templateDatabaseName')};
    Object.assign(stack, await startTestStack({template, frozenAt, environment: {PROCESS_ROLE: 'api', ...environment}}));
  });
  beforeEach(async () => {
    stack.clock.offsetMs = 0;
    stack.mail.messages.length = 0;
    stack.mail.isDown = false;
    stack.processor.fault = undefined;
    await stack.context.pool.query('delete from rate_limits; select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs');
  });
  after(() => stack.stop());
  return stack;
}
