import {is, Table} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {migrateDatabase} from '#server/db/migrate';
import {setUpStack} from '#test/server/support/setUpStack';

const stack = setUpStack();
const modules = import.meta.glob('../../../server/db/schema/*.ts', {eager: true});
const tables = Object.values(modules).flatMap(Object.entries).filter(([, value]) => is(value, Table));

test.each(tables)('the migrations create every column of %s', async (name, table) => {
  await expect(stack.context.db.select().from(table).limit(0)).resolves.toEqual([]);
});

test('migrating again, from two processes at once, applies nothing twice', async () => {
  const {pool} = stack.context;
  const listApplied = async () => (await pool.query('select name from schema_migrations order by id')).rows;
  const applied = await listApplied();
  await Promise.all([migrateDatabase(pool), migrateDatabase(pool)]);
  expect(await listApplied()).toEqual(applied);
});
