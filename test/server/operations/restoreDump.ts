import {execFile} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {promisify} from 'node:util';
import {onTestFinished} from 'vitest';
import {buildDatabaseUrl, createDatabase, dropDatabase} from '#dev/localDatabase';

/** Restores `dumpFile` into a new database, which is dropped after the test. Returns its name. */
export async function restoreDump(dumpFile) {
  const databaseName = `repside_restored_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  await promisify(execFile)('pg_restore', ['--exit-on-error', '--no-owner', `--dbname=${buildDatabaseUrl(databaseName)}`, dumpFile]);
  return databaseName;
}
