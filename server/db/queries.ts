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

type ParameterType = 'uuid' | 'uuid[]' | 'text' | 'text[]' | 'date' | 'timestamptz' | 'integer' | 'bigint' | 'float8' | 'int4multirange';

/** The placeholder `name` inside a subquery. That hides its value from the planner, which then reuses one plan instead of planning each execution. */
export const buildOpaqueParameter = (name: string, type: ParameterType): SQL =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;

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
