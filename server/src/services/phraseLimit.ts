import { sql, type SQL } from 'drizzle-orm';

import { AppError } from '../core/errors.js';
import { LIMITS } from '../core/limits.js';
import type { Executor } from '../db/database.js';
import { definePreparedQuery } from '../db/preparedQuery.js';

export interface PhraseClient {
  network: string;
  deviceId: string | undefined;
}

export type PhraseAttempt = { now: Date; deviceKey: string; networkKey: string };

/** Returns the placeholder values of `admitPhraseAttempt`. */
export function describePhraseAttempt(
  { network, deviceId }: PhraseClient,
  now: Date,
): PhraseAttempt {
  const networkKey = `phrase:${network}`;
  // Scoped to the network, so that nobody can lock a device out from elsewhere.
  return { now, networkKey, deviceKey: `${networkKey}:${deviceId ?? 'no-device'}` };
}

function toLiterals(...values: number[]): SQL {
  return sql.raw(values.join(', '));
}

/**
 * Calls the database function that locks, checks the limit and counts a failure, so that the limit
 * is part of the statement that uses the phrase. Evaluates to 0, or to the cooldown in seconds.
 */
export function admitPhraseAttempt(isFailure: SQL): SQL<number> {
  return sql`admit_phrase_attempt(
    ${isFailure}, ${sql.placeholder('now')}, ${toLiterals(LIMITS.lookupCooldownSec)},
    ${sql.placeholder('deviceKey')}, ${toLiterals(LIMITS.lookupDeviceMaxFailures, LIMITS.lookupDeviceWindowSec)},
    ${sql.placeholder('networkKey')}, ${toLiterals(LIMITS.lookupNetworkMaxFailures, LIMITS.lookupNetworkWindowSec)}
  )`;
}

export function assertNoCooldown(retryAfterSec: number | undefined): void {
  if (!retryAfterSec) return;
  throw new AppError(
    'rate_limited',
    `too many failed phrase attempts; retry after ${retryAfterSec} seconds`,
    { retryAfterSec },
  );
}

const getPhraseFailureQuery = definePreparedQuery('count_phrase_failure', (executor) =>
  executor
    .select({ retryAfterSec: sql<number>`retry_after_sec` })
    .from(sql`${admitPhraseAttempt(sql`true`)} as retry_after_sec`),
);

/** Counts one failure, or throws `rate_limited` during a cooldown. */
export async function countPhraseFailure(
  executor: Executor,
  attempt: PhraseAttempt,
): Promise<void> {
  const [row] = await getPhraseFailureQuery(executor).execute(attempt);
  assertNoCooldown(row?.retryAfterSec);
}
