import {Logger, parseCronItems, run, type Runner, type TaskList} from 'graphile-worker';
import {type ServerContext} from '#server/ServerContext';
import {jobHandlers} from './jobHandlers';

const CONCURRENCY = 6;

export function createTaskList(context: ServerContext): TaskList {
  return Object.fromEntries(jobHandlers.map((handler) => [handler.name, (payload: unknown) => handler.run(context, payload)]));
}

export async function startWorker(context: ServerContext): Promise<Runner> {
  const cronItems = jobHandlers.flatMap(({name, schedule}) => (schedule ? [{task: name, match: schedule}] : []));
  const runner = await run({
    pgPool: context.pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems(cronItems),
    // graphile-worker's messages quote error text, which can hold user data.
    logger: new Logger(() => (level, message) => context.logger.debug({workerLevel: level}, message)),
  });
  runner.events.on('job:error', ({job, error}) => context.logger.error({err: error, job: job.task_identifier, attempt: job.attempts}, 'job failed'));
  return runner;
}
