import type { MediaVariant } from '../core/mediaStorage.js';
import type { MediaRow } from '../models/media.js';
import type { Media } from '../schemas/media.js';

/** Items store these paths in their segments, so the format is permanent. */
export function getMediaUrl(publicId: string, variant: MediaVariant): string {
  return `/media/${publicId}/${variant}`;
}

export function toMedia(row: MediaRow): Media {
  return {
    id: row.id,
    url: getMediaUrl(row.publicId, 'full'),
    mime: row.mime,
    bytes: row.bytes,
    width: row.width,
    height: row.height,
    durationSec: row.durationSec,
    pageName: row.pageName,
    previewUrl: row.kind === 'photo' ? getMediaUrl(row.publicId, 'preview') : null,
    thumbhash: row.thumbhash,
  };
}
