import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Segment } from '@/services/generated/schema';

import { listPhotos, SegmentView } from './SegmentView';

interface SegmentStackProps {
  itemId: string;
  segments: Segment[];
  /** Pass false while the stack is off screen, to hold downloads and pause videos. */
  isVisible?: boolean;
}

/** Read-only segments for a row of another list. As a screen's body, use SegmentList. */
export function SegmentStack({
  itemId,
  segments,
  isVisible = true,
}: SegmentStackProps): ReactElement {
  const photos = listPhotos(segments);

  return (
    <View className="gap-3.5">
      {segments.map((segment) => (
        <SegmentView
          key={segment.id}
          itemId={itemId}
          segment={segment}
          photos={photos}
          isVisible={isVisible}
        />
      ))}
    </View>
  );
}
