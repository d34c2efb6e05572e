import { subHours } from 'date-fns/subHours';
import { inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { AppContext } from '../core/context.js';
import { LIMITS } from '../core/limits.js';
import { ADVISORY_LOCK_KEYS, runIfLockIsFree } from '../db/advisoryLock.js';
import { runTransaction } from '../db/transaction.js';
import { comments } from '../models/comments.js';
import { hasRemovedContent, items } from '../models/items.js';
import { listings } from '../models/listings.js';
import { isOrphanedMedia, isUnattachedUpload, media } from '../models/media.js';
import { rateLimits } from '../models/rateLimits.js';
import { reports } from '../models/reports.js';
import { emailCodes, sessions } from '../models/users.js';
import { votes } from '../models/votes.js';
import { deleteMedia } from './mediaDeletion.js';

/** Processes at most `BATCH_SIZE` rows, and returns their count. */
type BatchStep = () => Promise<number>;

const BATCH_SIZE = 200;

/** Matches one batch of rows. A row that a request has locked is left to the next run. */
function isInBatch(table: PgTable, condition: SQL): SQL {
  return sql`ctid = any(array(select ctid from ${table} where ${condition} limit ${BATCH_SIZE} for update skip locked))`;
}

async function deleteBatch({ db }: AppContext, table: PgTable, condition: SQL): Promise<number> {
  const { rowCount } = await db.delete(table).where(isInBatch(table, condition));
  return rowCount ?? 0;
}

/** The row stays until its expiry, so that the owner can see that the item was removed. */
function eraseRemovedContent({ db }: AppContext): Promise<number> {
  return runTransaction(db, async (transaction) => {
    const rows = await transaction
      .update(items)
      .set({ segments: [], phraseHash: null })
      .where(isInBatch(items, hasRemovedContent))
      .returning({ id: items.id });
    const itemIds = rows.map((row) => row.id);
    if (itemIds.length === 0) return 0;
    await transaction
      .update(media)
      .set({ state: 'deleting', itemId: null })
      .where(inArray(media.itemId, itemIds));
    for (const table of [reports, comments, votes, listings]) {
      await transaction.delete(table).where(inArray(table.itemId, itemIds));
    }
    return itemIds.length;
  });
}

function isUnusedMedia(now: Date): SQL {
  const abandonedAt = subHours(now, LIMITS.unattachedUploadLifetimeHours);
  return sql`(${isOrphanedMedia} or (${isUnattachedUpload} and ${lte(media.createdAt, abandonedAt)}))`;
}

function listBatchSteps(context: AppContext, now: Date): Record<string, BatchStep> {
  return {
    expiredItems: () => deleteBatch(context, items, lte(items.expiresAt, now)),
    removedItems: () => eraseRemovedContent(context),
    emailCodes: () => deleteBatch(context, emailCodes, lte(emailCodes.expiresAt, now)),
    sessions: () => deleteBatch(context, sessions, lte(sessions.expiresAt, now)),
    rateLimits: () => deleteBatch(context, rateLimits, lte(rateLimits.windowEndsAt, now)),
  };
}

async function runBatches(step: BatchStep, signal: AbortSignal | undefined): Promise<number> {
  let totalRowCount = 0;
  while (!signal?.aborted) {
    const rowCount = await step();
    totalRowCount += rowCount;
    if (rowCount < BATCH_SIZE) break;
  }
  return totalRowCount;
}

/** Returns false, having done nothing, while another run is in progress on any instance. */
export function runCleanup(context: AppContext, signal?: AbortSignal): Promise<boolean> {
  return runIfLockIsFree(context.db, ADVISORY_LOCK_KEYS.cleanup, async () => {
    const now = context.clock.now();
    const rowCounts: Record<string, number> = {};
    for (const [name, step] of Object.entries(listBatchSteps(context, now))) {
      try {
        rowCounts[name] = await runBatches(step, signal);
      } catch (err) {
        context.logger.error({ err, step: name }, 'Cleanup step failed; the next run retries it');
      }
    }
    if (!signal?.aborted) await deleteMedia(context, isUnusedMedia(now));
    context.logger.info({ rowCounts }, 'Cleanup finished');
  });
}
