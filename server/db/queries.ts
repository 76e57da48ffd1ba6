import {DrizzleQueryError, type SQL, sql} from 'drizzle-orm';
import pg from 'pg';
import {type Database} from './connection';

/** Caches a drizzle prepared statement per database handle or context, so that a hot query is built and planned once. */
export function cacheStatement<T extends object, Key extends object = Database>(prepareStatement: (key: Key) => T): (key: Key) => T {
  const statements = new WeakMap<Key, T>();
  return (key) => {
    const statement = statements.get(key) ?? prepareStatement(key);
    statements.set(key, statement);
    return statement;
  };
}

/** The placeholder `name` as an array of UUIDs. The subquery hides the array's length, so that PostgreSQL reuses one plan. */
export const buildIdArray = (name: string): SQL => sql`(select ${sql.placeholder(name)}::uuid[])::uuid[]`;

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

/** One LIKE pattern for each word of `text`, which matches any value that contains the word. */
export const buildWordPatterns = (text: string): string[] => text.split(/[\s,]+/).filter(Boolean).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
