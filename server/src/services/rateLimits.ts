import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import { computeKeyedHash } from '../core/keyedHash.js';
import { RATE_LIMIT_RULES, type RateLimitRule } from '../core/rateLimitRules.js';
import type { Executor } from '../db/database.js';
import { rateLimits } from '../models/rateLimits.js';

export interface RateLimitCounter {
  rule: keyof typeof RATE_LIMIT_RULES;
  /** What is counted separately: an email, a network, a user id. Stored only as a hash. */
  subject: string;
}

function getCounterKey(context: AppContext, { rule, subject }: RateLimitCounter): string {
  return `${rule}:${computeKeyedHash(context.config, rule, subject)}`;
}

function getRule({ config }: AppContext, counter: RateLimitCounter): RateLimitRule {
  const { maxCount, windowSec, isScaled }: RateLimitRule = RATE_LIMIT_RULES[counter.rule];
  return { maxCount: isScaled ? maxCount * config.networkLimitMultiplier : maxCount, windowSec };
}

function createRateLimitError(
  context: AppContext,
  counter: RateLimitCounter,
  windowEndsAt: Date | undefined,
): AppError {
  const { maxCount, windowSec } = getRule(context, counter);
  const now = context.clock.now();
  // The window can end between the refusal and this call.
  const remainingSec = differenceInSeconds(windowEndsAt ?? now, now, { roundingMethod: 'ceil' });
  return new AppError(
    'rate_limited',
    `${counter.rule}: at most ${maxCount} in ${windowSec} seconds`,
    {
      retryAfterSec: Math.max(1, remainingSec),
    },
  );
}

/** Counts one event on each counter in order, and throws at the first that exceeds its limit. */
export async function consumeRateLimits(
  context: AppContext,
  counters: RateLimitCounter[],
  executor: Executor = context.db,
): Promise<void> {
  const now = context.clock.now();
  // A window whose events were all refunded starts again with the next event.
  const isWindowOpen = sql`(${rateLimits.windowEndsAt} > ${now} and ${rateLimits.count} > 0)`;

  for (const counter of counters) {
    const { maxCount, windowSec } = getRule(context, counter);
    const windowEndsAt = addSeconds(now, windowSec);
    const [row] = await executor
      .insert(rateLimits)
      .values({ key: getCounterKey(context, counter), count: 1, windowEndsAt })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          count: sql`case when ${isWindowOpen} then ${rateLimits.count} + 1 else 1 end`,
          windowEndsAt: sql`case when ${isWindowOpen} then ${rateLimits.windowEndsAt} else ${windowEndsAt} end`,
        },
        // A refused event is not counted, so that a refund makes room again.
        setWhere: sql`not ${isWindowOpen} or ${rateLimits.count} < ${maxCount}`,
      })
      .returning({ key: rateLimits.key });
    if (!row) {
      const openWindow = await findOpenWindow(context, counter, executor);
      throw createRateLimitError(context, counter, openWindow?.windowEndsAt);
    }
  }
}

/** Throws when a counter has reached its limit. Counts nothing. */
export async function checkRateLimits(
  context: AppContext,
  counters: RateLimitCounter[],
  executor: Executor = context.db,
): Promise<void> {
  for (const counter of counters) {
    const openWindow = await findOpenWindow(context, counter, executor);
    if (openWindow && openWindow.count >= getRule(context, counter).maxCount) {
      throw createRateLimitError(context, counter, openWindow.windowEndsAt);
    }
  }
}

/** Takes back one event on each counter, for work that failed through no fault of the caller. */
export async function refundRateLimits(
  context: AppContext,
  counters: RateLimitCounter[],
): Promise<void> {
  for (const counter of counters) {
    const isCounter = eq(rateLimits.key, getCounterKey(context, counter));
    await context.db
      .update(rateLimits)
      .set({ count: sql`${rateLimits.count} - 1` })
      .where(and(isCounter, gt(rateLimits.count, 0)));
  }
}

async function findOpenWindow(
  context: AppContext,
  counter: RateLimitCounter,
  executor: Executor,
): Promise<typeof rateLimits.$inferSelect | undefined> {
  const [row] = await executor
    .select()
    .from(rateLimits)
    .where(
      and(
        eq(rateLimits.key, getCounterKey(context, counter)),
        gt(rateLimits.windowEndsAt, context.clock.now()),
      ),
    );
  return row;
}
