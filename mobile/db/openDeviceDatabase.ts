import {drizzle, type SqliteRemoteDatabase} from 'drizzle-orm/sqlite-proxy';
import {openDatabaseAsync, type SQLiteDatabase} from 'expo-sqlite';
import {MIGRATIONS} from './migrations';

export type DeviceDatabase = SqliteRemoteDatabase;

export async function applyMigrations(sqlite: SQLiteDatabase): Promise<void> {
  const row = await sqlite.getFirstAsync<{user_version: number}>('pragma user_version');
  const pendingMigrations = MIGRATIONS.slice(row?.user_version);
  if (pendingMigrations.length === 0) return;
  await sqlite.withTransactionAsync(() => sqlite.execAsync([...pendingMigrations, `pragma user_version = ${MIGRATIONS.length}`].join(';')));
}

/** Resolves to null when the file cannot be opened, as in a second browser tab. The app then runs without storage. */
export async function openDeviceDatabase(): Promise<DeviceDatabase | null> {
  const sqlite = await openDatabaseAsync('repside.db').catch(() => null);
  if (!sqlite) return null;
  await applyMigrations(sqlite);
  // drizzle's expo-sqlite driver is synchronous, which blocks the JS thread on phones and fails in browsers.
  return drizzle(async (sql, params, method) => {
    const rows = (await sqlite.getAllAsync<object>(sql, params)).map(Object.values);
    return {rows: method === 'get' ? rows[0] as unknown[] : rows};
  });
}
