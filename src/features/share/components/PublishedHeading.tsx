import { clsx } from 'clsx';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { playSuccessHaptic } from '@/utils/haptics';
import { useAnnouncement } from '@/utils/useAnnouncement';

const CHECK_ANIMATION = ZoomIn.delay(100).springify();

export function PublishedHeading({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('share.publishedTitle'));
  useEffect(playSuccessHaptic, []);

  return (
    <View className={clsx('items-center', isCompact ? 'flex-row gap-3' : 'gap-1')}>
      <Animated.View entering={CHECK_ANIMATION}>
        <IconTile icon="check" color="success" isRound />
      </Animated.View>
      <Text role="heading" variant="display" className="shrink text-center">
        {t('share.publishedTitle')}
      </Text>
    </View>
  );
}
