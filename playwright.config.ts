import { defineConfig } from '@playwright/test';
import which from 'which';

const TEST_ENVIRONMENT = {
  API_PORT: '8391',
  PREVIEW_PORT: '5391',
  BUILD_DIRECTORY: 'build/e2e',
  // The browsers share the processor with OCR.
  IDENTIFY_THREAD_COUNT: '1',
  IDENTIFY_TIMEOUT_SECONDS: '14',
};

const STARTUP_TIMEOUT_MS = 180_000;

const testServers = [
  {
    command: 'server/.venv/bin/python dev/serve_api.py --temporary',
    url: `http://127.0.0.1:${TEST_ENVIRONMENT.API_PORT}/health`,
  },
  {
    command:
      'vite build -c dev/vite.config.mts -l error && vite preview -c dev/vite.config.mts',
    url: `http://127.0.0.1:${TEST_ENVIRONMENT.PREVIEW_PORT}`,
  },
].map(server => ({
  ...server,
  env: TEST_ENVIRONMENT,
  timeout: STARTUP_TIMEOUT_MS,
  // The API drops its temporary database on SIGINT.
  gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 } as const,
}));

// PREVIEW_URL selects a preview that is already running.
const { PREVIEW_URL, CHROMIUM_PATH } = process.env;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 30_000 },
  webServer: PREVIEW_URL ? [] : testServers,
  use: {
    baseURL: PREVIEW_URL ?? `http://127.0.0.1:${TEST_ENVIRONMENT.PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: CHROMIUM_PATH ?? which.sync('chromium'),
      // No host name resolves, so the tests never load the wiki's photos.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    { name: 'acceptance', testMatch: '*.spec.ts' },
    { name: '390x844', testMatch: '*.screens.ts' },
    {
      name: '320x568',
      testMatch: '*.screens.ts',
      use: { viewport: { width: 320, height: 568 } },
    },
  ],
});
