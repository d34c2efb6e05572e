import { and, eq, inArray, notInArray, or } from 'drizzle-orm';

import { AppError } from '../core/errors.js';
import type { Executor } from '../db/database.js';
import { media, type MediaRow } from '../models/media.js';

interface Attachments {
  itemId: string;
  ownerId: string;
  mediaIds: string[];
}

/** Locks the owner's unattached uploads and the item's own files; any other id is refused. */
export async function lockAttachments(
  transaction: Executor,
  { itemId, ownerId, mediaIds }: Attachments,
): Promise<MediaRow[]> {
  if (mediaIds.length === 0) return [];
  const isAttachable = or(
    eq(media.state, 'ready'),
    and(eq(media.state, 'attached'), eq(media.itemId, itemId)),
  );
  const rows = await transaction
    .select()
    .from(media)
    .where(and(inArray(media.id, mediaIds), eq(media.ownerId, ownerId), isAttachable))
    .orderBy(media.id)
    .for('update');

  const unavailableIds = mediaIds.filter((id) => !rows.some((row) => row.id === id));
  if (unavailableIds.length > 0) {
    throw new AppError(
      'media_unavailable',
      'body.segments: each mediaId must be an unattached upload of the caller',
      { mediaIds: unavailableIds },
    );
  }
  return rows;
}

/** Must follow `lockAttachments` in the same transaction. */
export async function attachMedia(
  transaction: Executor,
  { itemId, mediaIds }: Attachments,
  now: Date,
): Promise<void> {
  if (mediaIds.length === 0) return;
  await transaction
    .update(media)
    .set({ state: 'attached', itemId, updatedAt: now })
    .where(and(inArray(media.id, mediaIds), eq(media.state, 'ready')));
}

/** Stops serving the item's other files, and leaves them to cleanup. */
export async function detachOtherMedia(
  transaction: Executor,
  { itemId, mediaIds }: Attachments,
  now: Date,
): Promise<void> {
  await transaction
    .update(media)
    .set({ state: 'deleting', itemId: null, updatedAt: now })
    .where(and(eq(media.itemId, itemId), notInArray(media.id, mediaIds)));
}
