import {sql} from 'drizzle-orm';
import {type z} from 'zod';
import {type ServerContext} from '#server/ServerContext';

/** Declared next to the service that enqueues it, and bound to its handler in server/jobs. Handlers must be idempotent. */
export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

interface JobOptions {
  runAt?: Date;
  /** Replaces a waiting job with the same key. */
  key?: string;
  /** Jobs with the same queue name run one at a time. */
  queueName?: string;
  maxAttempts?: number;
  /** Runs before every other due job, such as a backlog of mail. */
  isUrgent?: boolean;
}

// graphile-worker runs the lowest priority first; the default is 0.
const URGENT_PRIORITY = -1;

export const defineJobType = <Payload>(name: string, payloadSchema: z.ZodType<Payload>): JobType<Payload> => ({name, payloadSchema});

/** Enqueues on `context.db`, so the job commits or rolls back with the caller's transaction. */
export async function enqueueJob<Payload>(context: ServerContext, type: JobType<Payload>, payload: Payload, options: JobOptions = {}): Promise<void> {
  // Workers compare `run_at` with the database clock, so `runAt` is sent as a delay.
  const delayMs = options.runAt ? options.runAt.getTime() - context.clock.now().getTime() : 0;
  await context.db.execute(sql`select graphile_worker.add_job(
    ${type.name},
    ${JSON.stringify(payload)}::json,
    run_at => clock_timestamp() + ${delayMs}::double precision * interval '1 millisecond',
    job_key => ${options.key ?? null},
    queue_name => ${options.queueName ?? null},
    max_attempts => ${options.maxAttempts ?? null},
    priority => ${options.isUrgent ? URGENT_PRIORITY : null}
  )`);
}

/** Enqueues one job for each of `payloads`, with the default options, in one statement. */
export async function enqueueJobs<Payload>({db}: ServerContext, type: JobType<Payload>, payloads: Payload[]): Promise<void> {
  if (payloads.length === 0) return;
  await db.execute(sql`select count(*) from graphile_worker.add_jobs(array(
    select (${type.name}, payload, null, null, null, null, null, null)::graphile_worker.job_spec
    from json_array_elements(${JSON.stringify(payloads)}::json) payload
  ))`);
}

/** Requeues the jobs of a killed worker, which graphile-worker would keep locked for four hours. No job runs for 15 minutes. */
export async function unlockStalledJobs({db}: ServerContext): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by)) from graphile_worker.jobs where locked_at < now() - interval '15 minutes'
  `);
}
