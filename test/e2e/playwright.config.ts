import {defineConfig} from '@playwright/test';
import {LAUNCH_OPTIONS, PHONE_OPTIONS} from './support/browserOptions';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: Number(process.env.E2E_WORKERS ?? 2),
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 240_000,
  expect: {timeout: 20_000},
  use: {...PHONE_OPTIONS, launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000, screenshot: 'only-on-failure'},
  projects: [
    {name: 'flows', testDir: 'flows'},
    {name: 'production', testDir: 'production'},
    {name: 'screens', testDir: 'screens'},
  ],
});
