import {type Pool} from 'pg';
import {type Logger} from 'pino';
import {type ZipTable} from './data/zipTable';
import {type Database} from './db/connection';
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
export function runTransaction<T>(context: ServerContext, work: (transaction: ServerContext) => Promise<T>): Promise<T> {
  return context.db.transaction((db) => work({...context, db}));
}
