import { rm } from 'node:fs/promises';

import { getDevMediaDirectory } from './config.js';
import { dropDatabase, getDatabaseName } from './databaseAdmin.js';

const databaseUrl = process.env.DATABASE_URL ?? '';
const databaseName = getDatabaseName(databaseUrl);
if (!/^sayso_flows_\d+$/.test(databaseName)) {
  throw new Error(`DATABASE_URL must name a sayso_flows_<port> database, not ${databaseName}`);
}

await dropDatabase(databaseUrl);
await rm(getDevMediaDirectory(databaseUrl), { recursive: true, force: true });
