import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { environmentSchema, parseEnvironment } from '../src/core/environment.js';
import { serializeError } from '../src/core/logger.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { verifyFingerprints } from '../src/services/fingerprints.js';
import { createEmptyDatabase } from './support/testDatabase.js';
import { createTestServer } from './support/testServer.js';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/sayso',
  JWT_KEY: 'j'.repeat(32),
  PHRASE_KEY: 'p'.repeat(32),
  MEDIA_DIRECTORY: '/var/lib/sayso',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Sayso <mail@example.com>',
};

function parseWith(overrides) {
  return parseEnvironment(environmentSchema, { ...VALID_ENVIRONMENT, ...overrides });
}

test.each(Object.keys(VALID_ENVIRONMENT))('refuses to start without %s', (name) => {
  expect(() => parseWith({ [name]: '' })).toThrow(`Invalid environment. ${name}: `);
});

test.each([
  [{ JWT_KEY: 'short' }, 'JWT_KEY: must have at least 32 characters'],
  [{ PHRASE_KEY: 'j'.repeat(32) }, 'PHRASE_KEY: must differ from JWT_KEY'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY: must be a hop count'],
])('refuses %o', (overrides, expectedMessage) => {
  expect(() => parseWith(overrides)).toThrow(expectedMessage);
});

test.each([
  [undefined, 0],
  ['1', 1],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('reads TRUST_PROXY=%s as %o', (value, expected) => {
  expect(parseWith({ TRUST_PROXY: value }).TRUST_PROXY).toEqual(expected);
});

test('instances can migrate an empty database together', async () => {
  const databaseUrl = await createEmptyDatabase();

  const results = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(databaseUrl)));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});

test('accepts the settings of the first instance', async () => {
  const { context } = await createTestServer();

  await verifyFingerprints(context);

  await expect(verifyFingerprints(context)).resolves.toBeUndefined();
});

test('refuses another phrase key than the first instance had', async () => {
  const { context } = await createTestServer();
  await verifyFingerprints(context);

  const verification = verifyFingerprints({
    ...context,
    config: { ...context.config, phraseKey: 'other' },
  });

  await expect(verification).rejects.toThrow('PHRASE_KEY is not the one');
});

test('refuses another media directory than the first instance had', async () => {
  const { context } = await createTestServer();
  await verifyFingerprints(context);

  const verification = verifyFingerprints({
    ...context,
    mediaStorage: { ...context.mediaStorage, storageId: 'other' },
  });

  await expect(verification).rejects.toThrow('MEDIA_DIRECTORY is not the one');
});

test('logs a failed query without its parameters', async () => {
  const { db } = await createTestServer();

  const error = await db
    .execute(sql`insert into fingerprints values (${'marker'}, null)`)
    .catch((cause) => cause);

  expect(JSON.stringify(serializeError(error))).not.toContain('marker');
});
