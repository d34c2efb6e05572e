import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import type { Logger } from '../core/logger.js';

/** Runs queries: the pool, or one connection inside `runTransaction`. */
export type Executor = Omit<NodePgDatabase, 'transaction'>;
export type Database = Executor & { $client: pg.Pool };

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 20_000;

export function createConnectionConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  };
}

export function createExecutor<Client extends pg.Pool | pg.PoolClient | pg.Client>(
  client: Client,
): NodePgDatabase & { $client: Client } {
  return drizzle(client, { casing: 'snake_case' }) as NodePgDatabase & { $client: Client };
}

export function createDatabase(databaseUrl: string, logger: Logger, poolSize?: number): Database {
  const pool = new pg.Pool({
    ...createConnectionConfig(databaseUrl),
    max: poolSize,
    // A new connection costs a handshake and has to plan every prepared statement again.
    idleTimeoutMillis: 0,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // Ends a query whose server no longer answers and so cannot apply statement_timeout.
    query_timeout: STATEMENT_TIMEOUT_MS + 1000,
  });
  // An 'error' event without a listener ends the process. A borrowed connection reports its
  // failure through its next query.
  pool.on('error', (err) => logger.warn({ err }, 'Idle database connection failed'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return createExecutor(pool);
}
