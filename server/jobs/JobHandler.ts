import {type ServerContext} from '#server/ServerContext';
import {type JobType} from '#server/services/JobService/jobQueue';

export interface JobHandler {
  name: string;
  /** A cron pattern in UTC, for a recurring job. */
  schedule?: string;
  /** Runs apart from other jobs, one at a time per process, so that it cannot delay mail and payments. */
  isCpuBound?: boolean;
  run(context: ServerContext, payload: unknown): Promise<void>;
}

export const handleJob = <Payload>(type: JobType<Payload>, run: (context: ServerContext, payload: Payload) => Promise<void>): JobHandler =>
  ({name: type.name, run: (context, payload) => run(context, type.payloadSchema.parse(payload))});

export const scheduleJob = (name: string, schedule: string, run: (context: ServerContext) => Promise<void>): JobHandler => ({name, schedule, run});
