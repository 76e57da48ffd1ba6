// Usage: npm run screens -- OUTPUT_DIRECTORY [Playwright filters]
import {spawnSync} from 'node:child_process';
import path from 'node:path';

const [outputDirectory = '.data/screens', ...filters] = process.argv.slice(2);
const {status} = spawnSync('npx', ['playwright', 'test', '--config', 'test/e2e/playwright.config.ts', '--project=screens', ...filters], {
  stdio: 'inherit',
  env: {...process.env, SCREENS_DIRECTORY: path.resolve(outputDirectory)},
});
process.exitCode = status;
