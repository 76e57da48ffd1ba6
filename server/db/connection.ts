import {drizzle, type NodePgQueryResultHKT} from 'drizzle-orm/node-postgres';
import {type PgDatabase, PgTransaction} from 'drizzle-orm/pg-core';
import pg from 'pg';
import {type Logger} from 'pino';

export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 15_000;
// At the default `random_page_cost`, which models a hard disk, a bitmap scan and a sort of all of an owner's rows can look cheaper than one page of an index.
const SESSION_OPTIONS = '-c jit=off -c random_page_cost=1.1 -c TimeZone=UTC';

export const createDatabaseHandle = (client: pg.Pool | pg.PoolClient): Database => drizzle(client, {casing: 'snake_case'});

export const isTransaction = (db: Database): boolean => db instanceof PgTransaction;

export function connectDatabase(url: string, poolSize: number, logger: Logger): {pool: pg.Pool; db: Database} {
  const pool = new pg.Pool({connectionString: url, max: poolSize, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, options: SESSION_OPTIONS});
  const logError = (error: Error): void => logger.warn({err: error}, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return {pool, db: createDatabaseHandle(pool)};
}
