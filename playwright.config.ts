import { defineConfig } from '@playwright/test';

import { EXPO_ENVIRONMENT } from './dev/scripts/expoEnvironment';
import {
  API_PORT,
  API_URL,
  CHROMIUM_LAUNCH_OPTIONS,
  FLOW_DATABASE_URL,
  PREVIEW_URL,
} from './e2e/settings';

const apiServer = {
  name: 'api',
  command: 'npx tsx dev/dropFlowTestDatabase.ts && npx tsx dev/main.ts',
  cwd: `${__dirname}/server`,
  env: { HOST: '127.0.0.1', PORT: String(API_PORT), DATABASE_URL: FLOW_DATABASE_URL },
  url: `${API_URL}/health`,
  timeout: 240_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
} as const;

const exportCommand = 'npx expo export --platform web --no-minify';
const serveCommand = 'npx tsx ../e2e/servePreview.ts';

const previewServer = {
  name: 'preview',
  // E2E_SKIP_EXPORT reuses the last export, for runs in which only tests have changed.
  command: process.env.E2E_SKIP_EXPORT ? serveCommand : `${exportCommand} && ${serveCommand}`,
  cwd: `${__dirname}/dev`,
  env: EXPO_ENVIRONMENT,
  url: PREVIEW_URL,
  timeout: 900_000,
};

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: process.env.E2E_PREVIEW_URL ? [apiServer] : [apiServer, previewServer],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
});
