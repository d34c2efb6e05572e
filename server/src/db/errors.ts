import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const FOREIGN_KEY_VIOLATION = '23503';
export const UNIQUE_VIOLATION = '23505';

// Connection failure, read-only standby, deadlock, exhausted resources, shutdown or timeout.
const TRANSIENT_SQLSTATE = /^(08|25006|25P03|28|3D|40|53|55000|57|58)/;

/** Returns the error that PostgreSQL sent, or undefined when `error` has another origin. */
export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** True when the same request can succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  const databaseError = getDatabaseError(error);
  if (databaseError) return TRANSIENT_SQLSTATE.test(databaseError.code ?? '');
  // A query that failed without an answer from PostgreSQL has lost its connection.
  return error instanceof DrizzleQueryError;
}
