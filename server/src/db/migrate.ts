import { fileURLToPath } from 'node:url';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { ADVISORY_LOCK_KEYS } from './advisoryLock.js';
import { createConnectionConfig, createExecutor } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Runs `callback` on a connection of its own, which has no statement timeout. */
export async function withConnection<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(createConnectionConfig(databaseUrl));
  // The failure also rejects the current or the next query.
  client.on('error', () => undefined);
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    // Drizzle's migrator fails when instances start together. The lock ends with the connection.
    await client.query('select pg_advisory_lock($1)', [ADVISORY_LOCK_KEYS.migration]);
    await migrate(createExecutor(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
