import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import { onTestFinished } from 'vitest';

import { systemClock } from '../../../src/core/clock.js';
import { createLogger } from '../../../src/core/logger.js';
import { createDatabase } from '../../../src/db/database.js';
import { media } from '../../../src/models/media.js';
import { insertUser } from '../../support/factories.js';
import { listenOnLoopback } from '../../support/loopbackServer.js';
import { listStoredFiles } from '../../support/media.js';
import { createEmptyDatabase } from '../../support/testDatabase.js';
import { spawnInstance, waitUntil } from './instance.js';

const KEYS = { jwtKey: 'j'.repeat(32), phraseKey: 'p'.repeat(32) };

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'sayso-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/**
 * An empty database and media directory, with a mail server and a YouTube that both stall. The
 * factories accept it in place of a test server.
 */
export async function createDeployment() {
  const databaseUrl = await createEmptyDatabase();
  const mediaDirectory = await createTemporaryDirectory();
  const db = createDatabase(databaseUrl, createLogger('silent'), 3);
  onTestFinished(() => db.$client.end());
  // Accepts connections and never answers.
  const stalledServer = await listenOnLoopback(createServer());
  const environment = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    HOST: '127.0.0.1',
    PORT: '0',
    TRUST_PROXY: 'loopback',
    JWT_KEY: KEYS.jwtKey,
    PHRASE_KEY: KEYS.phraseKey,
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: `smtp://${stalledServer.host}`,
    YOUTUBE_BASE_URL: `http://${stalledServer.host}`,
    MAIL_FROM: 'sayso@example.com',
  };

  async function startInstance(overrides = {}) {
    const instance = spawnInstance({ ...environment, ...overrides });
    const { address } = await instance.waitForLogEntry('Listening');
    return { ...instance, url: `http://127.0.0.1:${address.port}`, mediaDirectory };
  }

  function waitForNoAdvisoryLock() {
    const query = sql`select from pg_locks join pg_database on oid = database where locktype = 'advisory' and datname = current_database()`;
    return waitUntil(async () => (await db.execute(query)).rowCount === 0);
  }

  return {
    db,
    databaseUrl,
    mediaDirectory,
    environment,
    clock: systemClock,
    context: { db, clock: systemClock, config: KEYS },
    startInstance,
    /** An instance cleans up when it starts, unless the previous run still holds the lock. */
    async startInstanceAndCleanUp(overrides = {}) {
      await waitForNoAdvisoryLock();
      const instance = await startInstance(overrides);
      await instance.waitForLogEntry('Cleanup finished');
      return instance;
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** A deployment with one idle instance and one verified user. */
export async function startDeployment() {
  const deployment = await createDeployment();
  const instance = await deployment.startInstanceAndCleanUp();
  return { deployment, instance, user: await insertUser(deployment) };
}

/** Lists each file that has no row, and each finished row that has no file. */
export async function findStorageMismatches(deployment: Deployment) {
  const rows = await deployment.db.select().from(media);
  const files = await listStoredFiles(deployment);
  const unrecordedFiles = files.filter(
    (file) => !rows.some((row) => file.startsWith(row.publicId)),
  );
  const rowsWithoutFile = rows.filter(
    (row) => row.state !== 'uploading' && !files.includes(`${row.publicId}/full`),
  );
  return [...unrecordedFiles, ...rowsWithoutFile];
}

export function backdateUploads({ db }: Deployment) {
  return db.update(media).set({ createdAt: sql`now() - interval '25 hours'` });
}
