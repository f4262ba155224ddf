import { existsSync } from 'node:fs';
import { PORTS } from '@etudio/dev/addresses.js';
import { EPHEMERAL_DATA_DIRECTORY, ROOT_DIRECTORY } from '@etudio/dev/environment.js';
import { defineConfig } from '@playwright/test';
import { createLaunchOptions, PHONE_CONTEXT_OPTIONS } from './support/browser.js';

// Fixtures write media files where the stand-in server reads them.
process.env.ETUDIO_DATA_DIRECTORY = EPHEMERAL_DATA_DIRECTORY;

export default defineConfig({
  outputDir: '../test-results',
  globalSetup: './support/globalSetup.js',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  maxFailures: 6,
  // Audio is captured in real time, so a stalled CI machine can drop part of a recording.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: createLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testMatch: '**/*.spec.js' },
    { name: 'relay', testMatch: 'relay/*.relay.js' },
    { name: 'screenshots', testMatch: 'screenshots/*.screens.js', use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testMatch: 'benchmarks/*.bench.js', timeout: 900_000, workers: 1 },
  ],
  webServer: {
    command: 'node dev/scripts/startDev.js --ephemeral',
    cwd: ROOT_DIRECTORY,
    url: `http://localhost:${PORTS.metro}/status`,
    reuseExistingServer: existsSync(EPHEMERAL_DATA_DIRECTORY),
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
