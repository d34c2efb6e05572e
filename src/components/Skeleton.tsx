import { clsx } from 'clsx';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

interface SkeletonProps {
  className?: string;
  children: ReactNode;
}

/** Pulses SkeletonBlocks that are laid out in the shape of the content being loaded. */
export function Skeleton({ className, children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

/** `className` gives the size and the corner radius. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={clsx('bg-border', className)} />;
}
