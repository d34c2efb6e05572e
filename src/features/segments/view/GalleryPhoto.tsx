import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { useResolveUrl } from '@/components/ApiUrlContext';
import { PhotoPreview } from '@/components/PhotoPreview';
import type { Media } from '@/services/generated/schema';

import { getAspectRatio } from './getAspectRatio';
import { PhotoBackdrop } from './PhotoBackdrop';

interface GalleryPhotoProps {
  media: Media;
  /** Only the photo on screen downloads its full resolution. */
  isActive: boolean;
  onError: () => void;
}

/** Shows the preview, which is usually in memory, until the full-screen image has loaded. */
export function GalleryPhoto({ media, isActive, onError }: GalleryPhotoProps): ReactElement {
  const resolveUrl = useResolveUrl();
  const size = fitContainer(getAspectRatio(media), useWindowDimensions());
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <View style={size}>
      <PhotoBackdrop media={media} />
      {!isLoaded && <PhotoPreview media={media} placeholder={null} transition={0} />}
      {(isActive || isLoaded) && (
        <Image
          testID="full-photo"
          accessibilityLabel=""
          source={resolveUrl(media.url)}
          cachePolicy="memory"
          // Decoding at the size of the view would blur the photo when it is zoomed.
          allowDownscaling={false}
          onDisplay={() => setIsLoaded(true)}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
