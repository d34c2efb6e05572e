import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { PhotoPreview } from '@/components/PhotoPreview';
import { useTheme } from '@/components/Theme';
import type { Media } from '@/services/generated/schema';

import { MediaFailure } from './MediaFailure';
import { getAspectRatio, PHOTO_BACKING_COLOR } from './mediaLayout';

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
  const { colors } = useTheme();
  const [status, setStatus] = useState<'deferred' | 'loading' | 'loaded' | 'failed'>('deferred');
  if (status === 'deferred' && canLoad) setStatus('loading');

  function finishLoading(result: 'loaded' | 'failed'): void {
    setStatus(result);
    onLoadEnd?.();
  }

  if (status === 'failed') {
    return (
      <MediaFailure
        icon="broken-image"
        message={t('segmentView.photoFailed')}
        onRetry={() => setStatus('loading')}
      />
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t('segmentView.photoHint')}
      onPress={onPress}
      className="overflow-hidden rounded-card active:opacity-90"
      style={{
        aspectRatio: getAspectRatio(media, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO),
        width: media.width && media.width < 2 * SMALL_PHOTO_WIDTH ? SMALL_PHOTO_WIDTH : '100%',
        backgroundColor: status === 'loaded' ? PHOTO_BACKING_COLOR : colors.control,
      }}
    >
      <PhotoPreview
        testID="photo-preview"
        media={media}
        {...(status === 'deferred' && { source: null })}
        contentPosition="top"
        onLoad={() => finishLoading('loaded')}
        onError={() => finishLoading('failed')}
      />
    </Pressable>
  );
}
