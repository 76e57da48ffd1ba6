import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';
import {type Database} from './connection';

/** Caches a drizzle prepared statement per database handle, so that a hot query is built and planned once. */
export function cacheStatement<T extends object>(prepareStatement: (db: Database) => T): (db: Database) => T {
  const statements = new WeakMap<Database, T>();
  return (db) => {
    const statement = statements.get(db) ?? prepareStatement(db);
    statements.set(db, statement);
    return statement;
  };
}

/** For statements that always return a row, such as a plain `insert ... returning`. */
export function getOnlyRow<T>(rows: T[]): T {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}

export function findDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}
