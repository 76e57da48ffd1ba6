// Each file in `dumps` is a `pg_dump --format=custom` of the sample data, named after the last migration that it includes.
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {describe, expect, onTestFinished, test} from 'vitest';
import {buildDatabaseUrl} from '#dev/localDatabase';
import {signInSampleAccount} from '#dev/samples/signInSampleAccount';
import {connectDatabase} from '#server/db/connection';
import {migrateDatabase} from '#server/db/migrate';
import {createLogger} from '#server/logger';
import {startTestStack} from '#test/support/startTestStack';
import {restoreDump} from './restoreDump';

const DUMP_DIRECTORY = path.join(import.meta.dirname, 'dumps');
const POOL_SIZE = 2;

const MAIN_READS = [
  ['athlete', '/trainers'], ['athlete', '/feed'], ['parent', '/family'], ['parent', '/me/export'], ['trainer', '/bookings?tab=past'],
  ['trainer', '/payouts/earnings'], ['coach', '/teams'], ['facility', '/facilities/home'], ['admin', '/desk'],
];

async function listTables(pool) {
  const {rows} = await pool.query(`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns from information_schema.columns
    join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and table_name <> 'schema_migrations' group by table_name`);
  return rows;
}

async function hashTables(pool, tables) {
  const hashes = {};
  for (const {name, columns} of tables) {
    const {rows} = await pool.query(`select md5(string_agg(line, '' order by line)) from (select row(${columns})::text as line from ${name}) as lines`);
    hashes[name] = rows[0].md5;
  }
  return hashes;
}

describe.each(readdirSync(DUMP_DIRECTORY))('upgrading %s', (fileName) => {
  const dumpFile = path.join(DUMP_DIRECTORY, fileName);

  test('keeps every stored value', async () => {
    const {pool} = connectDatabase(buildDatabaseUrl(await restoreDump(dumpFile)), POOL_SIZE, createLogger('error'));
    onTestFinished(() => pool.end());
    const tables = await listTables(pool);
    const expectedHashes = await hashTables(pool, tables);
    await migrateDatabase(pool);
    expect(await hashTables(pool, tables)).toEqual(expectedHashes);
  });

  test('serves the main screens', async () => {
    const stack = await startTestStack({template: {databaseName: await restoreDump(dumpFile)}, environment: {PROCESS_ROLE: 'api'}});
    onTestFinished(() => stack.stop());
    for (const [role, url] of MAIN_READS) {
      expect((await stack.sendRequest(await signInSampleAccount(stack, role), 'GET', url)).status, url).toBe(200);
    }
  });
});
