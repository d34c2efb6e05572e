import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { PhotoPreview } from '@/components/PhotoPreview';
import { useDependencies } from '@/platform/DependenciesContext';
import type { EditableSegment } from '@/store/editableSegment';

import { SEGMENT_APPEARANCE } from '../segmentAppearance';
import { getYoutubeThumbnailUrl } from '../youtubeLink';
import { useVideoThumbnail } from './useVideoThumbnail';

/** The type's icon, covered by the segment's picture once one has loaded. */
export function SegmentThumbnail({ segment }: { segment: EditableSegment }): ReactElement {
  const { draftFiles } = useDependencies();
  const fileUri = 'file' in segment ? draftFiles.getUri(segment.file.path) : undefined;
  const videoFrame = useVideoThumbnail(segment.type === 'video' ? fileUri : undefined);
  const localSource = segment.type === 'photo' ? fileUri : videoFrame;
  const source =
    segment.type === 'youtube' ? getYoutubeThumbnailUrl(segment.youtubeId) : localSource;
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <View aria-hidden className="overflow-hidden rounded-[14px]">
      <IconTile {...SEGMENT_APPEARANCE[segment.type]} />
      {/* Hides the icon, and keeps dark strokes of a transparent picture visible. */}
      {isLoaded && <View className="absolute inset-0 bg-onFill" />}
      {segment.type === 'photo' && 'media' in segment && (
        <PhotoPreview media={segment.media} onLoad={() => setIsLoaded(true)} />
      )}
      {source && (
        <Image
          accessibilityLabel=""
          source={source}
          cachePolicy="memory"
          autoplay={false}
          transition={200}
          onLoad={() => setIsLoaded(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
