import {Logger, runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import {type Pool} from 'pg';
import {resolveServerPath} from '#server/paths';

const discardLog = (): void => {};

/** Applies pending migrations. Processes that start together wait for each other on an advisory lock. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('repside_migrations'))`);
    await runMigrations({pgPool: pool, logger: new Logger(() => discardLog)});
    await runner({
      dbClient: client,
      dir: resolveServerPath('db/migrations'),
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: discardLog,
    });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
