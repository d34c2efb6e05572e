import pg from 'pg';

import { getDatabaseError, UNIQUE_VIOLATION } from '../src/db/errors.js';
import { withConnection } from '../src/db/migrate.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/sayso_dev';

const INVALID_CATALOG_NAME = '3D000';
const DUPLICATE_DATABASE = '42P04';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = encodeURIComponent(name);
  return url.href;
}

/** Runs `statement` in the maintenance database of the server that `databaseUrl` names. */
export function runMaintenanceQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<pg.QueryResult<Row>> {
  return withConnection(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query<Row>(statement, values),
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await withConnection(databaseUrl, () => Promise.resolve());
    return;
  } catch (error) {
    if (getDatabaseError(error)?.code !== INVALID_CATALOG_NAME) throw error;
  }
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(
    databaseUrl,
    `create database ${name} encoding 'UTF8' template template0`,
  ).catch((error: unknown) => {
    const code = getDatabaseError(error)?.code;
    // Another process created it first.
    if (code !== DUPLICATE_DATABASE && code !== UNIQUE_VIOLATION) throw error;
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${name} with (force)`);
}
