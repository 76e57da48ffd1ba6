import {createDatabase, dropDatabase} from '#dev/localDatabase';
import {startLocalStack} from '#dev/startLocalStack';
import {sendMailJob} from '#server/services/MailService/mailDelivery';
import {createSampleWorld} from './people/createSampleWorld';
import {sampleSteps} from './sampleSteps';

/** Replaces the database `databaseName` with one that holds the samples. Their files go to `dataDirectory`. */
export async function createSampleDatabase(databaseName: string, dataDirectory: string): Promise<void> {
  await dropDatabase(databaseName);
  await createDatabase(databaseName);
  const stack = await startLocalStack({databaseName, dataDirectory, environment: {PROCESS_ROLE: 'api'}});
  const {pool} = stack.context;
  try {
    const world = await createSampleWorld(stack);
    for (const [index, runStep] of sampleSteps.entries()) {
      // The number of values that a step draws depends on the time of day, which must not change the people of the later steps.
      world.faker.seed(index);
      await runStep(world);
    }
    // Mail enqueued by the samples links to this temporary server's port.
    await pool.query('select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs where task_identifier = $1', [sendMailJob.name]);
    await pool.query('truncate rate_limits; analyze');
  } finally {
    await stack.stop();
  }
}
