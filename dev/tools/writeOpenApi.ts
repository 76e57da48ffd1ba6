import {writeFile} from 'node:fs/promises';
import os from 'node:os';
import {createLocalEnvironment} from '#dev/localEnvironment';
import {createPorts} from '#server/adapters/createPorts';
import {assembleServer} from '#server/assemble';
import {resolveServerPath} from '#server/paths';
import {parseSettings} from '#server/settings';

// The server is assembled but never started, so nothing connects to these addresses.
const settings = parseSettings(createLocalEnvironment({databaseUrl: 'postgres://', dataDirectory: os.tmpdir(), apiPort: 1, smtpPort: 1, processorPort: 1}));
const {api, stop} = await assembleServer(settings, createPorts(settings));
await api.ready();
await writeFile(resolveServerPath('../contract/openapi.json'), `${JSON.stringify(api.swagger(), null, 1)}\n`);
await stop();
