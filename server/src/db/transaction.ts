import { sql } from 'drizzle-orm';
import type pg from 'pg';

import { AppError } from '../core/errors.js';
import { memoizeByObject } from '../core/memoize.js';
import { createExecutor, type Database, type Executor } from './database.js';

const getConnectionExecutor = memoizeByObject((client: pg.PoolClient) => createExecutor(client));

/**
 * Commits when `callback` resolves and rolls back when it rejects. Inside it, query only through
 * `transaction`: waiting for a second connection can exhaust the pool.
 *
 * Drizzle's own `transaction` never releases a connection whose BEGIN fails, so an outage would
 * shrink the pool for good.
 */
export async function runTransaction<Result>(
  db: Database,
  callback: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect().catch((cause: unknown) => {
    throw new AppError('service_unavailable', 'the database is unavailable', { cause });
  });
  const transaction = getConnectionExecutor(client);
  let isConnectionBroken = false;
  try {
    await transaction.execute(sql`begin`);
    const result = await callback(transaction);
    await transaction.execute(sql`commit`);
    return result;
  } catch (error) {
    await transaction.execute(sql`rollback`).catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
