import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps, type ViewToken } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useContentPadding } from '@/components/useContentPadding';
import type { Segment } from '@/services/generated/schema';

import { countInitialSegments } from './countInitialSegments';
import { listPhotos, SegmentView } from './SegmentView';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 0 };
// Keeps the segment being read in position when a Board edit changes the ones above it.
// A reader at the very top stays there, and sees a new badge or a new first segment.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 10 };

const styles = StyleSheet.create({ row: { paddingTop: 14 } });

interface SegmentListProps extends Pick<FlatListProps<Segment>, 'refreshControl' | 'onScroll'> {
  /** Groups the downloaded PDFs. Any constant will do for a draft. */
  itemId: string;
  /** Media URLs are root-relative API paths or the URIs of local files. */
  segments: Segment[];
  header: ReactElement;
}

/** The scrolling, read-only body of a Screen. Only the media on screen is downloaded. */
export function SegmentList({
  itemId,
  segments,
  header,
  ...listProps
}: SegmentListProps): ReactElement {
  const padding = useContentPadding();
  const isFocused = useIsFocused();
  const photos = useMemo(() => listPhotos(segments), [segments]);
  const [viewableIds, setViewableIds] = useState<string[]>([]);
  const [hasLoadedPhoto, setHasLoadedPhoto] = useState(false);
  const [initialIds] = useState(() => segments.map(({ id }) => id));
  const firstPhoto = segments.find(({ id, type }) => type === 'photo' && viewableIds.includes(id));

  const handlePhotoLoadEnd = useCallback(() => setHasLoadedPhoto(true), []);
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Segment>[] }) =>
      setViewableIds(viewableItems.map(({ key }) => key)),
    [],
  );

  function isVisible(segment: Segment): boolean {
    // The first photo has the connection to itself, so it is sharp in a fraction of the time.
    const isQueued = segment.type === 'photo' && !hasLoadedPhoto && segment !== firstPhoto;
    return isFocused && viewableIds.includes(segment.id) && !isQueued;
  }

  return (
    <FlatList
      {...listProps}
      testID="segment-list"
      data={segments}
      keyExtractor={({ id }) => id}
      renderItem={({ item: segment }) => (
        <Animated.View
          entering={initialIds.includes(segment.id) ? undefined : FadeIn}
          style={styles.row}
        >
          <SegmentView
            itemId={itemId}
            segment={segment}
            photos={photos}
            isVisible={isVisible(segment)}
            onPhotoLoadEnd={handlePhotoLoadEnd}
          />
        </Animated.View>
      )}
      initialNumToRender={countInitialSegments(segments)}
      maxToRenderPerBatch={3}
      ListHeaderComponent={header}
      contentContainerStyle={padding}
      scrollEventThrottle={50}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      // Android's default detaches off-screen rows, which breaks text selection in them.
      removeClippedSubviews={false}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
    />
  );
}
