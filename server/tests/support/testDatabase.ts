import { randomBytes } from 'node:crypto';

import { inject } from 'vitest';

import {
  createDatabaseIfMissing,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.js';
import { migrateDatabase, withConnection } from '../../src/db/migrate.js';

const DELETE_ALL_ROWS = `do $$
  declare name text;
  begin
    for name in select tablename from pg_tables where schemaname = 'public' loop
      execute format('delete from %I', name);
    end loop;
  end $$`;

/** Creates a database without tables, which is dropped after the run. Returns its URL. */
export async function createEmptyDatabase(suffix = randomBytes(4).toString('hex')) {
  const prefixUrl = inject('databaseUrlPrefix');
  const databaseUrl = replaceDatabaseName(prefixUrl, getDatabaseName(prefixUrl) + suffix);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

async function createWorkerDatabase() {
  const databaseUrl = await createEmptyDatabase(`worker${process.env.VITEST_POOL_ID}`);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

let workerDatabaseUrl: Promise<string> | undefined;

/** Empties this worker's migrated database, which is much faster than creating one. Returns its URL. */
export async function resetWorkerDatabase() {
  workerDatabaseUrl ??= createWorkerDatabase();
  const databaseUrl = await workerDatabaseUrl;
  await withConnection(databaseUrl, (client) => client.query(DELETE_ALL_ROWS));
  return databaseUrl;
}
