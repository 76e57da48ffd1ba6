// Fails if the source maps of `npm run build` list a module from dev/ or test/.
import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';

const BUNDLE_DIRECTORIES = ['server/dist', ...['web', 'ios', 'android'].map((platform) => `mobile/dist/_expo/static/js/${platform}`)];
const TOOLING_SOURCE = /^[./]*(dev|test)\//;

for (const directory of BUNDLE_DIRECTORIES) {
  const mapFiles = (await readdir(directory, {recursive: true})).filter((file) => file.endsWith('.map'));
  const maps = await Promise.all(mapFiles.map((file) => readFile(path.join(directory, file), 'utf8')));
  const sources = maps.flatMap((map): string[] => JSON.parse(map).sources);
  if (sources.length === 0) throw new Error(`${directory} has no source maps`);
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  if (toolingSources.length > 0) throw new Error(`${directory} contains ${toolingSources.join(', ')}`);
  console.log(`${directory}: ${sources.length} modules, none from dev/ or test/`);
}
