import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Media } from '@/services/generated/schema';

import { useResolveUrl } from './ApiUrlContext';

interface PhotoPreviewProps extends Omit<ImageProps, 'cachePolicy'> {
  media: Media;
}

/** Fills its parent with a photo's preview, fading in over its thumbhash. */
export function PhotoPreview({ media, ...imageProps }: PhotoPreviewProps): ReactElement {
  const resolveUrl = useResolveUrl();

  return (
    <Image
      accessibilityLabel=""
      source={resolveUrl(media.previewUrl ?? media.url)}
      placeholder={media.thumbhash ? { thumbhash: media.thumbhash } : undefined}
      placeholderContentFit="cover"
      recyclingKey={media.id}
      transition={200}
      style={StyleSheet.absoluteFill}
      {...imageProps}
      // A disk cache would keep the photo after its item has expired.
      cachePolicy="memory"
    />
  );
}
