import {type Pool} from 'pg';
import {type Logger} from 'pino';
import {type ZipTable} from './data/zipTable';
import {createDatabaseHandle, type Database, isTransaction} from './db/connection';
import {type CardProcessor} from './ports/CardProcessor';
import {type Clock} from './ports/Clock';
import {type FileReader} from './ports/FileReader';
import {type Mailer} from './ports/Mailer';
import {type MediaStore} from './ports/MediaStore';
import {type Settings} from './settings';

export interface Ports {
  clock: Clock;
  mailer: Mailer;
  cards: CardProcessor;
  media: MediaStore;
  files: FileReader;
}

/** The first parameter of every service function. */
export interface ServerContext extends Ports {
  settings: Settings;
  logger: Logger;
  pool: Pool;
  db: Database;
  zipTable: ZipTable;
}

/** Calls `work` with a context whose `db` is a transaction. Never call a port or the outer context inside `work`. */
export async function runTransaction<T>(context: ServerContext, work: (transaction: ServerContext) => Promise<T>): Promise<T> {
  const runWork = (db: Database): Promise<T> => work({...context, db});
  if (isTransaction(context.db)) return context.db.transaction(runWork);
  // Given the pool, drizzle would never release a client whose `begin` fails.
  const client = await context.pool.connect();
  try {
    return await createDatabaseHandle(client).transaction(runWork);
  } finally {
    client.release();
  }
}
