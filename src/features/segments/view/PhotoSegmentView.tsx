import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { PhotoPreview } from '@/components/PhotoPreview';
import type { Media } from '@/services/generated/schema';

import { getAspectRatio } from './getAspectRatio';
import { MediaFailure } from './MediaFailure';
import { PhotoBackdrop } from './PhotoBackdrop';

// A scrolling screenshot keeps the full width, so that its text stays legible.
const MIN_ASPECT_RATIO = 1 / 20;
const MAX_ASPECT_RATIO = 6;
// A small image is enlarged only this far, since it would blur at the full width.
const SMALL_PHOTO_WIDTH = 160;

interface PhotoSegmentViewProps {
  media: Media;
  label: string;
  /** Until it has been true once, only the thumbhash shows. */
  canLoad: boolean;
  onLoadEnd?: () => void;
  onPress: () => void;
}

export function PhotoSegmentView({
  media,
  label,
  canLoad,
  onLoadEnd,
  onPress,
}: PhotoSegmentViewProps): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'deferred' | 'requested' | 'failed'>('deferred');
  if (status === 'deferred' && canLoad) setStatus('requested');

  function handleError(): void {
    setStatus('failed');
    onLoadEnd?.();
  }

  if (status === 'failed') {
    return (
      <MediaFailure
        icon="broken-image"
        message={t('segmentView.photoFailed')}
        onRetry={() => setStatus('requested')}
      />
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t('segmentView.photoHint')}
      onPress={onPress}
      className="overflow-hidden rounded-card bg-control active:opacity-90"
      style={{
        aspectRatio: getAspectRatio(media, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO),
        width: media.width && media.width < 2 * SMALL_PHOTO_WIDTH ? SMALL_PHOTO_WIDTH : '100%',
      }}
    >
      <PhotoBackdrop media={media} />
      {status === 'requested' && (
        <PhotoPreview
          testID="photo-preview"
          media={media}
          placeholder={null}
          contentPosition="top"
          onLoad={onLoadEnd}
          onError={handleError}
        />
      )}
    </Pressable>
  );
}
