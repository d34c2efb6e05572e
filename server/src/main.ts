import { createApp } from './app.js';
import { systemClock } from './core/clock.js';
import { environmentSchema, parseEnvironment } from './core/environment.js';
import { LIMITS } from './core/limits.js';
import { createLogger } from './core/logger.js';
import { migrateDatabase } from './db/migrate.js';
import { openFileStorage } from './integrations/fileStorage.js';
import { createGoogleVerifier } from './integrations/googleVerifier.js';
import { createMediaProcessor } from './integrations/media/mediaProcessor.js';
import { createSmtpMailer } from './integrations/smtpMailer.js';
import { createYoutubeOembedClient, YOUTUBE_BASE_URL } from './integrations/youtubeOembedClient.js';
import { openContext } from './openContext.js';
import { runServer } from './runServer.js';
import { verifyFingerprints } from './services/fingerprints.js';

const SHUTDOWN_GRACE_PERIOD_MS = 25_000;

const logger = createLogger('info');

try {
  const environment = parseEnvironment(environmentSchema, process.env);
  logger.level = environment.LOG_LEVEL;
  const mediaStorage = await openFileStorage(environment.MEDIA_DIRECTORY).catch(
    (cause: unknown) => {
      throw new Error('MEDIA_DIRECTORY must be an existing, writable directory', { cause });
    },
  );
  await migrateDatabase(environment.DATABASE_URL);

  const context = await openContext({
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    config: {
      jwtKey: environment.JWT_KEY,
      phraseKey: environment.PHRASE_KEY,
      publishLimitPerHour: environment.PUBLISH_LIMIT_PER_HOUR,
      networkLimitMultiplier: environment.NETWORK_LIMIT_MULTIPLIER,
      trustProxy: environment.TRUST_PROXY,
      longPollTimeoutMs: LIMITS.longPollTimeoutSec * 1000,
    },
    clock: systemClock,
    logger,
    mailer: createSmtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    googleVerifier: createGoogleVerifier({ clientIds: environment.GOOGLE_CLIENT_IDS }),
    mediaStorage,
    mediaProcessor: createMediaProcessor(),
    youtubeClient: createYoutubeOembedClient(environment.YOUTUBE_BASE_URL ?? YOUTUBE_BASE_URL),
  });
  await verifyFingerprints(context);

  await runServer(context, createApp(context), {
    host: environment.HOST,
    port: environment.PORT,
    gracePeriodMs: SHUTDOWN_GRACE_PERIOD_MS,
  });
} catch (err) {
  logger.level = 'fatal';
  logger.fatal({ err }, 'The server failed to start');
  process.exit(1);
}
