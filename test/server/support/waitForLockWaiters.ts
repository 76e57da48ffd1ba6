import {expect} from 'vitest';

const LOCK_WAITERS_QUERY = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

/** Waits until `count` connections to the stack's database are waiting for a lock. */
export const waitForLockWaiters = (stack, count) =>
  expect.poll(async () => (await stack.context.pool.query(LOCK_WAITERS_QUERY)).rowCount, {timeout: 10_000}).toBe(count);
