import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { and, eq, gt, gte, sql } from 'drizzle-orm';

import type { AppConfig } from '../core/context.js';
import { AppError } from '../core/errors.js';
import { computeKeyedHash } from '../core/keyedHash.js';
import type { Executor } from '../db/database.js';
import { rateLimits } from '../models/rateLimits.js';

// Publishing a phrase shows that it was free, so without a limit it would be a way to guess.

export type PublishAttempt = {
  now: Date;
  ownerId: string;
  publishKey: string;
  publishLimit: number;
};

/** Returns the placeholder values of `admitPublish` and `countPublish`. */
export function describePublishAttempt(
  config: AppConfig,
  ownerId: string,
  now: Date,
): PublishAttempt {
  const publishKey = `publish:${computeKeyedHash(config, 'publish', ownerId)}`;
  return { now, ownerId, publishKey, publishLimit: config.publishLimitPerHour };
}

/** Locks the account's counter. True when the account is active and below its limit. */
export const admitPublish = sql`admit_publish(
  ${sql.placeholder('ownerId')}, ${sql.placeholder('publishKey')}, ${sql.placeholder('now')}, ${sql.placeholder('publishLimit')}
)`;

export const countPublish = sql`count_publish(${sql.placeholder('publishKey')}, ${sql.placeholder('now')})`;

export async function assertBelowPublishLimit(
  executor: Executor,
  { now, publishKey, publishLimit }: PublishAttempt,
): Promise<void> {
  const [counter] = await executor
    .select()
    .from(rateLimits)
    .where(
      and(
        eq(rateLimits.key, publishKey),
        gte(rateLimits.count, publishLimit),
        gt(rateLimits.windowEndsAt, now),
      ),
    );
  if (!counter) return;
  throw new AppError('rate_limited', `an account may publish ${publishLimit} items an hour`, {
    retryAfterSec: differenceInSeconds(counter.windowEndsAt, now, { roundingMethod: 'ceil' }),
  });
}
