import { randomBytes } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import {
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
  runMaintenanceQuery,
} from '../../dev/databaseAdmin.js';

declare module 'vitest' {
  interface ProvidedContext {
    /** Every database whose name starts with the name in this URL is dropped after the run. */
    databaseUrlPrefix: string;
  }
}

export default function setUp(project: TestProject) {
  const serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  const namePrefix = `sayso_test_${randomBytes(4).toString('hex')}_`;
  project.provide('databaseUrlPrefix', replaceDatabaseName(serverUrl, namePrefix));

  return async () => {
    const { rows } = await runMaintenanceQuery<{ datname: string }>(
      serverUrl,
      'select datname from pg_database where starts_with(datname, $1)',
      [namePrefix],
    );
    await Promise.all(
      rows.map(({ datname }) => dropDatabase(replaceDatabaseName(serverUrl, datname))),
    );
  };
}
