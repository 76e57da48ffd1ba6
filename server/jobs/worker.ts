import {delay, noop, partition} from 'es-toolkit';
import {Logger, parseCronItems, run, type Runner, type TaskList} from 'graphile-worker';
import {type ServerContext} from '#server/ServerContext';
import {type JobHandler} from './JobHandler';
import {jobHandlers} from './jobHandlers';

export interface Worker {
  /** Finishes the running jobs. */
  stop(): Promise<void>;
}

const CONCURRENCY = 6;
const CPU_BOUND_CONCURRENCY = 1;
const RESTART_DELAY_MS = 1000;

/** Only batched results are awaited by `runner.stop()`; unbatched ones could outlive the pool. */
export const WORKER_PRESET = {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}};

export function createTaskList(context: ServerContext, handlers: JobHandler[] = jobHandlers): TaskList {
  return Object.fromEntries(handlers.map((handler) => [handler.name, (payload: unknown) => handler.run(context, payload)]));
}

async function startRunner(context: ServerContext, handlers: JobHandler[], concurrency: number): Promise<Runner> {
  const cronItems = handlers.flatMap(({name, schedule}) => (schedule ? [{task: name, match: schedule}] : []));
  const runner = await run({
    pgPool: context.pool,
    concurrency,
    noHandleSignals: true,
    taskList: createTaskList(context, handlers),
    preset: WORKER_PRESET,
    parsedCronItems: parseCronItems(cronItems),
    // graphile-worker's messages quote error text, which can hold user data.
    logger: new Logger(() => (level, message) => context.logger.debug({workerLevel: level}, message)),
  });
  runner.events.on('job:error', ({job, error}) => context.logger.error({err: error, job: job.task_identifier, attempt: job.attempts}, 'job failed'));
  return runner;
}

/** A runner shuts down for good when it cannot record a job's result, as when its connection drops. The worker then replaces it. */
async function startWorker(context: ServerContext, handlers: JobHandler[], concurrency: number): Promise<Worker> {
  let runner: Runner | undefined;
  let restart: Promise<void> | undefined;
  let isStopping = false;

  async function startWatchedRunner(): Promise<void> {
    runner = await startRunner(context, handlers, concurrency);
    runner.events.once('pool:fatalError', ({error}) => {
      context.logger.error({err: error}, 'job runner failed');
      restart = restartRunner();
    });
  }

  async function restartRunner(): Promise<void> {
    // Not awaited, because a failed runner's shutdown may never settle.
    runner?.stop().catch(noop);
    runner = undefined;
    while (!runner && !isStopping) {
      await delay(RESTART_DELAY_MS);
      await startWatchedRunner().catch((error: unknown) => context.logger.error({err: error}, 'job runner could not restart'));
    }
  }

  await startWatchedRunner();
  return {
    async stop() {
      isStopping = true;
      await restart;
      await runner?.stop();
    },
  };
}

export function startWorkers(context: ServerContext): Promise<Worker[]> {
  const [cpuBoundHandlers, otherHandlers] = partition(jobHandlers, (handler) => handler.isCpuBound === true);
  return Promise.all([startWorker(context, otherHandlers, CONCURRENCY), startWorker(context, cpuBoundHandlers, CPU_BOUND_CONCURRENCY)]);
}
