import { and, eq, isNotNull, or, sql } from 'drizzle-orm';

import type { AppContext } from '../core/context.js';
import { AppError } from '../core/errors.js';
import { definePreparedQuery } from '../db/preparedQuery.js';
import { items } from '../models/items.js';
import { media } from '../models/media.js';
import { isItemLive } from './itemRecords.js';

export interface MediaFile {
  filePath: string;
  mime: string;
  /** Set for a PDF. A photo or video is converted, so its original name no longer fits. */
  documentName: string | null;
}

const getServedMediaQuery = definePreparedQuery('find_served_media', (executor) =>
  executor
    .select({ kind: media.kind, mime: media.mime, pageName: media.pageName })
    .from(media)
    .leftJoin(items, eq(items.id, media.itemId))
    .where(
      and(
        eq(media.publicId, sql.placeholder('publicId')),
        or(
          and(eq(media.state, 'attached'), isItemLive(sql.placeholder('now'))),
          and(eq(media.state, 'avatar'), isNotNull(media.ownerId)),
          and(eq(media.state, 'ready'), eq(media.ownerId, sql.placeholder('userId'))),
        ),
      ),
    ),
);

export function createMediaNotFoundError(): AppError {
  return new AppError('not_found', 'publicId names no file that the caller may read');
}

/** Finds a file of a live item, a current avatar, or an unattached upload of `userId`. */
export async function findMediaFile(
  { db, clock, mediaStorage }: AppContext,
  {
    publicId,
    variant,
    userId,
  }: { publicId: string; variant: 'full' | 'preview'; userId: string | null },
): Promise<MediaFile> {
  const [row] = await getServedMediaQuery(db).execute({ publicId, userId, now: clock.now() });
  if (!row) throw createMediaNotFoundError();
  return {
    filePath: mediaStorage.getFilePath(publicId, variant),
    mime: variant === 'preview' ? 'image/webp' : row.mime,
    documentName: row.kind === 'pdf' ? row.pageName : null,
  };
}
