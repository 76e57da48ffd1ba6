import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/server/**/*.test.ts'],
    globalSetup: 'test/server/support/globalSetup.ts',
    setupFiles: 'test/server/support/seedProperties.ts',
    // Each file has its own database and server, so files can share a module registry.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
