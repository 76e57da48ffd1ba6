import {createPorts} from './adapters/createPorts';
import {assembleServer} from './assemble';
import {parseSettings, SettingsError} from './settings';

try {
  const settings = parseSettings(process.env);
  const server = await assembleServer(settings, createPorts(settings));
  await server.start();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
