import {randomBytes} from 'node:crypto';
import {buildDatabaseUrl, createDatabase, dropDatabase} from '#dev/localDatabase';
import {connectDatabase} from '#server/db/connection';
import {migrateDatabase} from '#server/db/migrate';
import {createLogger} from '#server/logger';

/** Migrates one empty database, which each test stack then copies. */
export default async function createMigratedTemplate(project) {
  const databaseName = `repside_migrated_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  const {pool} = connectDatabase(buildDatabaseUrl(databaseName), 4, createLogger('error'));
  await migrateDatabase(pool).finally(() => pool.end());
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
