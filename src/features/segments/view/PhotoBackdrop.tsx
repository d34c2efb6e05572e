import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Media } from '@/services/generated/schema';

// Dark and light strokes both stay visible on it, in either color scheme.
const NEUTRAL_COLOR = '#E8E3E7';

/** The ThumbHash format keeps its alpha flag in the top bit of the third byte. */
function hasTransparency(thumbhash: string): boolean {
  return atob(thumbhash).charCodeAt(2) >= 0x80;
}

/** Lies under a photo: its thumbhash, or a plain color where a blur would show through. */
export function PhotoBackdrop({ media: { thumbhash } }: { media: Media }): ReactElement {
  if (!thumbhash || hasTransparency(thumbhash)) {
    return <View className="absolute inset-0" style={{ backgroundColor: NEUTRAL_COLOR }} />;
  }

  return (
    <Image
      accessibilityLabel=""
      source={{ thumbhash }}
      contentFit="fill"
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
