import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { DEV_CONFIG } from '../../dev/config.js';
import { createFakeGoogleVerifier } from '../../dev/fakes/fakeGoogleVerifier.js';
import { createFakeYoutubeClient } from '../../dev/fakes/fakeYoutubeClient.js';
import { createRecordingMailer } from '../../dev/fakes/recordingMailer.js';
import { createSourceMediaProcessor } from '../../dev/sourceMediaProcessor.js';
import { createApp } from '../../src/app.js';
import type { AppConfig } from '../../src/core/context.js';
import { createLogger } from '../../src/core/logger.js';
import { startHttpServer, stopHttpServer } from '../../src/httpServer.js';
import { openFileStorage } from '../../src/integrations/fileStorage.js';
import { closeContext, openContext, type ContextOptions } from '../../src/openContext.js';
import { createFakeClock } from './fakeClock.js';
import { resetWorkerDatabase } from './testDatabase.js';

const mediaProcessor = createSourceMediaProcessor();

interface TestServerOptions extends Partial<Omit<ContextOptions, 'config' | 'clock'>> {
  now?: string;
  config?: Partial<AppConfig>;
}

async function startInstance(options: ContextOptions) {
  const context = await openContext(options);
  const app = await startHttpServer(createApp(context), { host: '127.0.0.1', port: 0 });
  onTestFinished(async () => {
    await stopHttpServer(app, 0);
    await closeContext(context);
  });
  return {
    app,
    url: `http://127.0.0.1:${(app.address() as AddressInfo).port}`,
    context,
    db: context.db,
  };
}

/**
 * Starts a server on an emptied database and stops it when the test ends. Call it once a test;
 * `startInstance` adds servers that share the database, the media directory and the fakes.
 * A request chooses its client network with X-Forwarded-For.
 */
export async function createTestServer({
  now = '2030-01-01T00:00:00Z',
  config,
  ...overrides
}: TestServerOptions = {}) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'sayso-test-'));
  onTestFinished(() => rm(mediaDirectory, { recursive: true, force: true }));
  const clock = createFakeClock(now);
  const mailer = createRecordingMailer();
  const logLines: string[] = [];

  const options: ContextOptions = {
    databaseUrl: await resetWorkerDatabase(),
    config: { ...DEV_CONFIG, networkLimitMultiplier: 1, ...config },
    clock,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    mailer,
    googleVerifier: createFakeGoogleVerifier(),
    mediaStorage: await openFileStorage(mediaDirectory),
    mediaProcessor,
    youtubeClient: createFakeYoutubeClient(),
    ...overrides,
  };

  return {
    ...(await startInstance(options)),
    databaseUrl: options.databaseUrl,
    mediaDirectory,
    clock,
    mailer,
    logLines,
    startInstance: (instanceOverrides: Partial<ContextOptions> = {}) =>
      startInstance({ ...options, ...instanceOverrides }),
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
