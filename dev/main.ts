import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import {hasDatabase, renameDatabase} from './localDatabase';
import {createSampleDatabase} from './samples/createSampleDatabase';
import {startInboxServer} from './startInboxServer';
import {startLocalStack} from './startLocalStack';

const DATABASE_NAME = 'repside_dev';
const DATA_DIRECTORY = path.join(import.meta.dirname, '../.data/dev');
const API_PORT = Number(process.env.PORT ?? 3000);
const INBOX_PORT = API_PORT + 1;
const PROCESSOR_PORT = API_PORT + 2;
const APP_PORT = process.env.APP_PORT ?? '8081';

if (!await hasDatabase(DATABASE_NAME)) {
  console.log('Creating sample data…');
  await rm(DATA_DIRECTORY, {recursive: true, force: true});
  // Renamed when complete, so that an interrupted first run starts over.
  await createSampleDatabase(`${DATABASE_NAME}_seeding`, DATA_DIRECTORY);
  await renameDatabase(`${DATABASE_NAME}_seeding`, DATABASE_NAME);
}

const stack = await startLocalStack({
  databaseName: DATABASE_NAME,
  dataDirectory: DATA_DIRECTORY,
  apiPort: API_PORT,
  processorPort: PROCESSOR_PORT,
  environment: {APP_URL: `http://localhost:${APP_PORT}`},
});
const inbox = await startInboxServer(stack, INBOX_PORT);
const {APP_URL, PUBLIC_URL} = stack.context.settings;
const inboxUrl = `http://localhost:${INBOX_PORT}`;

const expo = spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), 'start', '--localhost', '--port', APP_PORT], {
  cwd: path.join(import.meta.dirname, 'app'),
  stdio: ['ignore', 'inherit', 'inherit'],
  env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: PUBLIC_URL, EXPO_PUBLIC_INBOX_URL: inboxUrl},
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());

console.log(`
Repside is running. Press Ctrl-C to stop.
  App    ${APP_URL}  (tap "Sample accounts" to sign in)
  Inbox  ${inboxUrl}  (sign-in codes and all other mail)
  API    ${PUBLIC_URL}
`);

await once(expo, 'exit');
await Promise.all([inbox.close(), stack.stop()]);
