import type { Database } from './database.js';

/** Keys of the PostgreSQL advisory locks that all instances share. */
export const ADVISORY_LOCK_KEYS = { migration: 7_297_001, cleanup: 7_297_002 } as const;

/** Runs `callback` unless another connection holds the lock. Returns whether it ran. */
export async function runIfLockIsFree(
  db: Database,
  key: number,
  callback: () => Promise<void>,
): Promise<boolean> {
  const client = await db.$client.connect();
  try {
    const { rows } = await client.query<{ isLocked: boolean }>(
      'select pg_try_advisory_lock($1) as "isLocked"',
      [key],
    );
    if (!rows[0]?.isLocked) return false;
    await callback().finally(() => client.query('select pg_advisory_unlock($1)', [key]));
    return true;
  } finally {
    // Closing the connection frees the lock even when the unlock has failed.
    client.release(true);
  }
}
