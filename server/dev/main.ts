import { mkdir } from 'node:fs/promises';

import { z } from 'zod';

import { systemClock } from '../src/core/clock.js';
import {
  databaseEnvironmentSchema,
  parseEnvironment,
  portSchema,
} from '../src/core/environment.js';
import { createLogger } from '../src/core/logger.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { openFileStorage } from '../src/integrations/fileStorage.js';
import { openContext } from '../src/openContext.js';
import { runServer } from '../src/runServer.js';
import { DEV_CONFIG, getDevMediaDirectory } from './config.js';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './databaseAdmin.js';
import { createDevApp } from './devApp.js';
import { createFakeGoogleVerifier } from './fakes/fakeGoogleVerifier.js';
import { createFakeYoutubeClient } from './fakes/fakeYoutubeClient.js';
import { createRecordingMailer } from './fakes/recordingMailer.js';
import { SEED_PHRASE, seedDatabase } from './seed/seedDatabase.js';
import { createSourceMediaProcessor } from './sourceMediaProcessor.js';

const devEnvironmentSchema = z.object({
  DATABASE_URL: databaseEnvironmentSchema.shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
  HOST: z.string().optional(),
  PORT: portSchema,
});

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function describeError(error: NodeJS.ErrnoException): string {
  // A refused connection to a name with several addresses has a code and an empty message.
  return error.message || String(error.code);
}

function readEnvironment(): z.output<typeof devEnvironmentSchema> {
  try {
    return parseEnvironment(devEnvironmentSchema, process.env);
  } catch (error) {
    return exitWithMessage(describeError(error as Error));
  }
}

const { DATABASE_URL: databaseUrl, HOST: host, PORT: port } = readEnvironment();

await createDatabaseIfMissing(databaseUrl).catch((error: Error) =>
  exitWithMessage(
    `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${describeError(error)}). Start it, or set DATABASE_URL.`,
  ),
);
await migrateDatabase(databaseUrl);

const mediaDirectory = getDevMediaDirectory(databaseUrl);
await mkdir(mediaDirectory, { recursive: true });
const mailer = createRecordingMailer((email, code) => console.log(`Code for ${email}: ${code}`));

const context = await openContext({
  databaseUrl,
  config: DEV_CONFIG,
  clock: systemClock,
  logger: createLogger('warn'),
  mailer,
  googleVerifier: createFakeGoogleVerifier(),
  mediaStorage: await openFileStorage(mediaDirectory),
  mediaProcessor: createSourceMediaProcessor(),
  youtubeClient: createFakeYoutubeClient(),
});
await seedDatabase(context);

await runServer(context, createDevApp(context, mailer), { host, port, gracePeriodMs: 1000 }).catch(
  (error: Error) =>
    exitWithMessage(
      `Cannot listen on port ${port} (${describeError(error)}). Free it, or set PORT.`,
    ),
);
console.log(`API: http://localhost:${port}`);
console.log(`Phrase to try: ${SEED_PHRASE}`);
