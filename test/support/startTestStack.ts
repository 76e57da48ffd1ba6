import {randomBytes} from 'node:crypto';
import {cp, mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {Logger, runOnce} from 'graphile-worker';
import {EventEmitter} from 'node:events';
import {createDatabase, dropDatabase} from '#dev/localDatabase';
import {startLocalStack} from '#dev/startLocalStack';
import {jobHandlers} from '#server/jobs/jobHandlers';
import {createTaskList, WORKER_PRESET} from '#server/jobs/worker';

/** Starts the server and the stand-ins on a new database: an empty one, or a copy of `template` ({databaseName, dataDirectory}). */
export async function startTestStack({template, ...options} = {}) {
  const databaseName = `repside_test_${randomBytes(6).toString('hex')}`;
  const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'repside-test-'));
  await createDatabase(databaseName, template?.databaseName);
  if (template?.dataDirectory) await cp(template.dataDirectory, dataDirectory, {recursive: true});
  const stack = await startLocalStack({databaseName, dataDirectory, ...options});
  const {context} = stack;

  /** Sends a request as `user`, or signed out if it is null. */
  async function sendRequest(user, method, url, payload) {
    const response = await stack.server.api.inject({method, url, payload, headers: user ? {authorization: `Bearer ${user.token}`} : {}});
    const isJson = response.headers['content-type']?.includes('json');
    return {status: response.statusCode, headers: response.headers, rawBody: response.rawPayload, body: isJson ? response.json() : response.body};
  }

  return {
    ...stack,
    sendRequest,

    /** Like `sendRequest`, but returns the body and throws unless the request succeeds. */
    async callApi(user, method, url, payload) {
      const {status, body} = await sendRequest(user, method, url, payload);
      if (status >= 400) throw new Error(`${method} ${url} returned ${status}: ${JSON.stringify(body)}`);
      return body;
    },

    /** Moves the server's clock, and brings every waiting job forward by the same amount. */
    async advanceClock(durationMs) {
      stack.clock.offsetMs += durationMs;
      await context.pool.query(
        `select graphile_worker.reschedule_jobs(array[id], run_at => run_at - $1 * interval '1 millisecond') from graphile_worker.jobs`,
        [durationMs],
      );
    },

    /** Runs jobs until none is due. Throws the first job error unless `allowFailures` is set. */
    async runDueJobs({allowFailures = false} = {}) {
      const errors = [];
      const events = new EventEmitter().on('job:error', ({error}) => errors.push(error));
      const logger = new Logger(() => () => {});
      await runOnce({pgPool: context.pool, taskList: createTaskList(context), events, preset: WORKER_PRESET, noHandleSignals: true, logger});
      if (errors.length > 0 && !allowFailures) throw errors[0];
    },

    runScheduledJob: (name) => jobHandlers.find((handler) => handler.name === name).run(context),

    async stop() {
      await stack.stop();
      await Promise.all([dropDatabase(databaseName), rm(dataDirectory, {recursive: true, force: true})]);
    },
  };
}
