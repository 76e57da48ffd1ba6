import {mkdir} from 'node:fs/promises';
import {type AddressInfo} from 'node:net';
import path from 'node:path';
import {createPorts} from '#server/adapters/createPorts';
import {assembleServer, type Server} from '#server/assemble';
import {type ServerContext} from '#server/ServerContext';
import {parseSettings} from '#server/settings';
import {buildDatabaseUrl} from './localDatabase';
import {createLocalEnvironment, LOOPBACK_HOST} from './localEnvironment';
import {AdjustableClock} from './standIns/AdjustableClock';
import {MailServer} from './standIns/mail/MailServer';
import {LocalProcessor} from './standIns/processor/LocalProcessor';

export interface LocalStackOptions {
  databaseName: string;
  /** Holds media and the processor's state. */
  dataDirectory: string;
  apiPort?: number;
  processorPort?: number;
  frozenAt?: Date;
  /** Overrides server settings. */
  environment?: Record<string, string>;
}

export interface LocalStack {
  server: Server;
  context: ServerContext;
  clock: AdjustableClock;
  mail: MailServer;
  processor: LocalProcessor;
  stop(): Promise<void>;
}

/** Starts the real server with its real adapters, connected to the mail and card processor stand-ins. */
export async function startLocalStack(options: LocalStackOptions): Promise<LocalStack> {
  const {databaseName, dataDirectory, apiPort = 0, environment} = options;
  await mkdir(dataDirectory, {recursive: true});
  const clock = new AdjustableClock(options.frozenAt);
  const mail = new MailServer();
  // A stack without a worker does nothing in the background: its owner runs the jobs and delivers the events.
  const hasWorker = environment?.PROCESS_ROLE !== 'api';
  const processor = new LocalProcessor(path.join(dataDirectory, 'processor.json'), {savesInBackground: hasWorker});
  const [smtpPort, processorPort] = await Promise.all([mail.start(), processor.start(options.processorPort ?? 0)]);

  const databaseUrl = buildDatabaseUrl(databaseName);
  const settings = parseSettings({...createLocalEnvironment({databaseUrl, dataDirectory, apiPort, smtpPort, processorPort}), ...environment});
  const server = await assembleServer(settings, {...createPorts(settings), clock});
  await server.start();
  // With `apiPort` 0, the port is known only once the server listens.
  const {port} = server.api.server.address() as AddressInfo;
  settings.PUBLIC_URL = environment?.PUBLIC_URL ?? `http://localhost:${port}`;
  settings.APP_URL = environment?.APP_URL ?? settings.PUBLIC_URL;

  const secrets = {platform: settings.CARD_PROCESSOR_WEBHOOK_SECRET, accounts: settings.CARD_PROCESSOR_ACCOUNT_WEBHOOK_SECRET};
  processor.webhooks.target = {origin: `http://${LOOPBACK_HOST}:${port}`, secrets};
  if (hasWorker) processor.webhooks.startDelivery();

  return {
    server,
    context: server.context,
    clock,
    mail,
    processor,
    async stop() {
      processor.webhooks.stopDelivery();
      await server.stop();
      await Promise.all([mail.stop(), processor.stop()]);
    },
  };
}
