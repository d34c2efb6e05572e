import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { BRAND_GRADIENT } from '@/constants/tokens';
import type { YoutubeSegment } from '@/services/generated/schema';

import { PlayIndicator } from './PlayIndicator';
import { useOpenLink } from './useOpenLink';

interface YoutubeSegmentViewProps {
  segment: YoutubeSegment;
  isVisible: boolean;
}

function createWatchUrl({ youtubeId, startSec }: YoutubeSegment): string {
  return `https://www.youtube.com/watch?v=${youtubeId}${startSec ? `&t=${startSec}s` : ''}`;
}

export function YoutubeSegmentView({ segment, isVisible }: YoutubeSegmentViewProps): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [hasBeenVisible, setHasBeenVisible] = useState(false);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);

  return (
    <Pressable
      role="link"
      onPress={() => openLink(createWatchUrl(segment))}
      className="active:opacity-80"
    >
      <Card>
        <View className="aspect-video w-full">
          {/* Shows while the thumbnail loads, and stays where YouTube cannot be reached. */}
          <LinearGradient colors={BRAND_GRADIENT} style={StyleSheet.absoluteFill} />
          {hasBeenVisible && (
            <Image
              accessibilityLabel=""
              source={segment.thumbUrl}
              cachePolicy="memory"
              transition={200}
              style={StyleSheet.absoluteFill}
            />
          )}
          <PlayIndicator />
        </View>
        <ListRow
          title={segment.youtubeTitle ?? t('segmentView.youtubeUntitled')}
          subtitle={t('segmentView.youtubeAction')}
          trailing={<Icon name="open-in-new" color="muted" />}
        />
      </Card>
    </Pressable>
  );
}
