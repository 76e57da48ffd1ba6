import {hash} from 'node:crypto';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {hasDatabase} from '#dev/localDatabase';
import {createSampleDatabase} from '#dev/samples/createSampleDatabase';

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');

/** The sample data, built once per run and copied for each test. The name differs per checkout. */
export const SAMPLE_TEMPLATE = {
  databaseName: `repside_samples_${hash('md5', REPOSITORY_DIRECTORY).slice(0, 8)}`,
  dataDirectory: path.join(REPOSITORY_DIRECTORY, '.data/samples'),
};

/** `REUSE_SAMPLES=1` keeps the template of the previous run. */
export async function buildSampleTemplate() {
  if (process.env.REUSE_SAMPLES && await hasDatabase(SAMPLE_TEMPLATE.databaseName)) return;
  await rm(SAMPLE_TEMPLATE.dataDirectory, {recursive: true, force: true});
  await createSampleDatabase(SAMPLE_TEMPLATE.databaseName, SAMPLE_TEMPLATE.dataDirectory);
}
