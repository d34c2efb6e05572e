import type { TFunction } from 'i18next';

import type { PickedFile } from '@/platform/dependencies';
import { LIMITS } from '@/services/generated/constants';
import type { MediaType } from '@/store/editableSegment';
import { formatBytes } from '@/utils/formatBytes';

export const MAX_BYTES: Record<MediaType, number> = {
  photo: LIMITS.photoMaxBytes,
  video: LIMITS.videoMaxBytes,
  pdf: LIMITS.pdfMaxBytes,
};

export const MAX_VIDEO_MINUTES = LIMITS.videoMaxDurationSec / 60;

/** Returns why the server would refuse `file`, naming the limit, or null when it is within them. */
export function describeLimitViolation(
  t: TFunction,
  type: MediaType,
  { name, bytes, durationSec = 0 }: PickedFile,
): string | null {
  if (bytes === 0) return t('segmentEditor.refusal.empty', { name });
  if (bytes > MAX_BYTES[type]) {
    return t(`segmentEditor.refusal.${type}TooLarge`, {
      name,
      maxSize: formatBytes(MAX_BYTES[type]),
    });
  }
  // A clip that a phone shows as 5:00 lasts a few frames longer.
  if (Math.round(durationSec) > LIMITS.videoMaxDurationSec) {
    return t('segmentEditor.refusal.videoTooLong', { name, maxMinutes: MAX_VIDEO_MINUTES });
  }
  return null;
}
