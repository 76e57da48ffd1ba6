import {expect, test} from 'vitest';
import {startWorkers} from '#server/jobs/worker';
import {runTransaction} from '#server/ServerContext';
import {enqueueMail} from '#server/services/MailService/mailDelivery';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack({isolateTests: true, environment: {LOG_LEVEL: 'silent'}});
const POLL_OPTIONS = {timeout: 60_000};

test('a transaction whose connection is lost at begin returns its client to the pool', async () => {
  const {pool} = stack.context;
  const countCheckedOutClients = () => pool.totalCount - pool.idleCount;
  const expectedCount = countCheckedOutClients();
  pool.once('acquire', (client) => client.end());
  await expect(runTransaction(stack.context, async () => {})).rejects.toThrow('begin');
  expect(countCheckedOutClients()).toBe(expectedCount);
});

test('a worker runs further jobs after losing its connection while it records a result', async () => {
  const {context} = stack;
  const workers = await startWorkers(context);
  try {
    await context.pool.query(`
      create sequence completion_count;
      create function drop_first_connection() returns trigger language plpgsql as $$
      begin
        if nextval('completion_count') = 1 then perform pg_terminate_backend(pg_backend_pid()); end if;
        return old;
      end $$;
      create trigger drop_first_connection before delete on graphile_worker._private_jobs for each row execute function drop_first_connection()`);
    await enqueueMail(context, {to: 'first@example.com', subject: 'First', paragraphs: []});
    await expect.poll(async () => (await context.pool.query('select is_called from completion_count')).rows[0].is_called, POLL_OPTIONS).toBe(true);

    for (const to of ['second@example.com', 'third@example.com']) {
      await enqueueMail(context, {to, subject: 'Later', paragraphs: []});
      await expect.poll(() => stack.mail.listMessagesTo(to), POLL_OPTIONS).toHaveLength(1);
    }
  } finally {
    await Promise.all(workers.map((worker) => worker.stop()));
  }
});
