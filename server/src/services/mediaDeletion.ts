import { and, gt, inArray, type SQL } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import type { Executor } from '../db/database.js';
import { media, type MediaRow } from '../models/media.js';

const BATCH_SIZE = 200;

// The row lock evaluates `condition` again, so an upload that a publish attaches meanwhile is kept.
async function markNextBatch(
  executor: Executor,
  condition: SQL | undefined,
): Promise<Pick<MediaRow, 'id' | 'publicId'>[]> {
  const batch = executor
    .$with('batch')
    .as(
      executor
        .select({ id: media.id })
        .from(media)
        .where(condition)
        .orderBy(media.id)
        .limit(BATCH_SIZE)
        .for('update'),
    );
  return executor
    .with(batch)
    .update(media)
    .set({ state: 'deleting' })
    .where(inArray(media.id, executor.select().from(batch)))
    .returning({ id: media.id, publicId: media.publicId });
}

/**
 * Deletes the files of the media rows that match `condition`, and then the rows. Call it outside
 * any transaction. After a crash or a storage failure a row stays `deleting` for the next cleanup.
 */
export async function deleteMedia(
  { db, mediaStorage, logger }: AppContext,
  condition: SQL,
): Promise<void> {
  let batch = await markNextBatch(db, condition);
  while (batch.length > 0) {
    const deletedIds: string[] = [];
    for (const { id, publicId } of batch) {
      try {
        await mediaStorage.deleteFiles(publicId);
        deletedIds.push(id);
      } catch (err) {
        logger.error({ err, mediaId: id }, 'Deleting media files failed');
      }
    }
    await db.delete(media).where(inArray(media.id, deletedIds));

    if (batch.length < BATCH_SIZE) return;
    const lastId = batch.reduce((maxId, { id }) => (id > maxId ? id : maxId), '');
    batch = await markNextBatch(db, and(condition, gt(media.id, lastId)));
  }
}
