import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Media, Segment } from '@/services/generated/schema';

import { PdfSegmentView } from './PdfSegmentView';
import { PhotoGallery } from './PhotoGallery';
import { PhotoSegmentView } from './PhotoSegmentView';
import { TableSegmentView } from './TableSegmentView';
import { TextSegmentView } from './TextSegmentView';
import { VideoSegmentView } from './VideoSegmentView';
import { YoutubeSegmentView } from './YoutubeSegmentView';

interface SegmentViewProps {
  itemId: string;
  segment: Segment;
  /** All photos of the item, which the full-screen gallery swipes through. */
  photos: Media[];
  /** Media downloads and plays only while this is true. */
  isVisible: boolean;
  onPhotoLoadEnd?: () => void;
}

export function listPhotos(segments: Segment[]): Media[] {
  return segments.flatMap((segment) => (segment.type === 'photo' ? [segment.media] : []));
}

function ZoomablePhoto({
  media,
  photos,
  isVisible,
  onPhotoLoadEnd,
}: Omit<SegmentViewProps, 'itemId' | 'segment'> & { media: Media }): ReactElement {
  const { t } = useTranslation();
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  const index = photos.findIndex(({ id }) => id === media.id);

  return (
    <>
      <PhotoSegmentView
        media={media}
        label={t('segmentView.photoLabel', { number: index + 1, total: photos.length })}
        canLoad={isVisible}
        onLoadEnd={onPhotoLoadEnd}
        onPress={() => setIsGalleryOpen(true)}
      />
      {isGalleryOpen && (
        <PhotoGallery
          // A Board edit that adds or removes a photo invalidates the gallery's index.
          key={photos.length}
          photos={photos}
          initialIndex={index}
          onClose={() => setIsGalleryOpen(false)}
        />
      )}
    </>
  );
}

export const SegmentView = memo(function SegmentView({
  itemId,
  segment,
  ...mediaProps
}: SegmentViewProps): ReactElement {
  const { isVisible } = mediaProps;

  switch (segment.type) {
    case 'text':
      return <TextSegmentView text={segment.text} />;
    case 'table':
      return <TableSegmentView rows={segment.rows} />;
    case 'photo':
      return <ZoomablePhoto key={segment.mediaId} media={segment.media} {...mediaProps} />;
    case 'video':
      return <VideoSegmentView key={segment.mediaId} media={segment.media} isVisible={isVisible} />;
    case 'youtube':
      return <YoutubeSegmentView segment={segment} isVisible={isVisible} />;
    case 'pdf':
      return <PdfSegmentView itemId={itemId} media={segment.media} />;
  }
});
