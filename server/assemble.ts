import {type FastifyInstance} from 'fastify';
import {closeApi} from './api/closeApi';
import {createApi} from './api/createApi';
import {loadZipTable} from './data/zipTable';
import {connectDatabase} from './db/connection';
import {migrateDatabase} from './db/migrate';
import {startWorkers, type Worker} from './jobs/worker';
import {createLogger} from './logger';
import {type Ports, type ServerContext} from './ServerContext';
import {logMissingFfmpeg} from './services/VideoService/ffmpeg';
import {type Settings} from './settings';

export interface Server {
  context: ServerContext;
  api: FastifyInstance;
  /** Migrates the database, then starts the API and the worker as `PROCESS_ROLE` selects. */
  start(): Promise<void>;
  /** Finishes running requests and jobs, then closes all connections. */
  stop(): Promise<void>;
}

export function createContext(settings: Settings, ports: Ports): ServerContext {
  const logger = createLogger(settings.LOG_LEVEL);
  return {...ports, ...connectDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger), settings, logger, zipTable: loadZipTable()};
}

export async function assembleServer(settings: Settings, ports: Ports): Promise<Server> {
  const context = createContext(settings, ports);
  const api = await createApi(context);
  let workers: Worker[] = [];
  return {
    context,
    api,
    async start() {
      await migrateDatabase(context.pool);
      if (settings.PROCESS_ROLE !== 'api') {
        await logMissingFfmpeg(context);
        workers = await startWorkers(context);
      }
      if (settings.PROCESS_ROLE !== 'worker') await api.listen({host: settings.HOST, port: settings.PORT});
    },
    async stop() {
      await Promise.all([closeApi(api), ...workers.map((worker) => worker.stop())]);
      await context.pool.end();
    },
  };
}
