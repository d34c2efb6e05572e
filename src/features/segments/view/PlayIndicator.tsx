import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useTheme } from '@/components/Theme';

/** The round play symbol in the middle of a video or its thumbnail. */
export function PlayIndicator({ isLoading = false }: { isLoading?: boolean }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      <View className="h-[60px] w-[60px] items-center justify-center rounded-full border border-white/30 bg-black/60">
        {isLoading ? (
          <ActivityIndicator color={colors.onFill} />
        ) : (
          <Icon name="play-arrow" color="onFill" size={34} />
        )}
      </View>
    </View>
  );
}
