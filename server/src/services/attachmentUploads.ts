import { and, count, eq, inArray, or, sql } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import { LIMITS } from '../core/limits.js';
import type { Executor } from '../db/database.js';
import { items } from '../models/items.js';
import { media, type MediaRow } from '../models/media.js';
import type { Media } from '../schemas/media.js';
import { isItemLive } from './itemRecords.js';
import { toMedia } from './mediaResponse.js';
import { storeUpload, type Upload } from './mediaUploads.js';

interface Usage {
  fileCount: number;
  bytes: number;
}

/** Sums the files of the owner's live items, and the unattached uploads in `unattachedStates`. */
async function calculateUsage(
  executor: Executor,
  ownerId: string,
  now: Date,
  unattachedStates: MediaRow['state'][],
): Promise<Usage> {
  const isCounted = or(
    inArray(media.state, unattachedStates),
    and(eq(media.state, 'attached'), isItemLive(now)),
  );
  const [usage] = await executor
    .select({ fileCount: count(), bytes: sql`coalesce(sum(${media.bytes}), 0)`.mapWith(Number) })
    .from(media)
    .leftJoin(items, eq(items.id, media.itemId))
    .where(and(eq(media.ownerId, ownerId), isCounted));
  return usage ?? { fileCount: 0, bytes: 0 };
}

function assertWithinQuota({ fileCount, bytes }: Usage): void {
  if (fileCount > LIMITS.userMaxFileCount || bytes > LIMITS.userMaxBytes) {
    throw new AppError(
      'quota_exceeded',
      `file exceeds the account's quota of ${LIMITS.userMaxBytes} bytes and ${LIMITS.userMaxFileCount} files`,
    );
  }
}

/** Stores a photo, video or PDF that a segment can then attach. */
export function uploadAttachment(
  context: AppContext,
  ownerId: string,
  upload: Upload,
): Promise<Media> {
  const { clock, mediaProcessor } = context;
  return storeUpload(context, ownerId, upload, {
    // Uploads in progress count at their declared size, so that parallel ones cannot fill the disk.
    // This file's stored size is not known yet, and is at least one byte.
    async checkAdmission(transaction) {
      const usage = await calculateUsage(transaction, ownerId, clock.now(), ['uploading', 'ready']);
      assertWithinQuota({ fileCount: usage.fileCount + 1, bytes: usage.bytes + 1 });
    },
    processFile: (paths) => mediaProcessor.processAttachment(paths),
    async completeUpload(transaction, row) {
      assertWithinQuota(await calculateUsage(transaction, ownerId, clock.now(), ['ready']));
      return toMedia(row);
    },
  });
}
