import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

export function ViewerSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3.5">
      <View className="flex-row gap-1.5">
        <SkeletonBlock className="h-[26px] w-[70px] rounded-full" />
        <SkeletonBlock className="h-[26px] w-24 rounded-full" />
      </View>
      <SkeletonBlock className="h-6 w-4/5 rounded-full" />
      <View className="flex-row items-center gap-2">
        <SkeletonBlock className="h-7 w-7 rounded-full" />
        <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
      </View>
      <SkeletonBlock className="aspect-[3/2] w-full rounded-card" />
      <SkeletonBlock className="h-4 w-full rounded-full" />
      <SkeletonBlock className="h-4 w-11/12 rounded-full" />
      <SkeletonBlock className="h-4 w-3/5 rounded-full" />
    </Skeleton>
  );
}
