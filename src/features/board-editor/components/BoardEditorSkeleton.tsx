import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

export function BoardEditorSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-2.5">
      <View className="flex-row gap-1.5">
        <SkeletonBlock className="h-[26px] w-36 rounded-full" />
        <SkeletonBlock className="h-[26px] w-24 rounded-full" />
      </View>
      <SkeletonBlock className="my-1 h-7 w-3/4 rounded-full" />
      <SkeletonBlock className="mb-1 mt-2.5 h-4 w-16 rounded-full" />
      {[0, 1, 2].map((index) => (
        <SkeletonBlock key={index} className="h-[70px] rounded-card" />
      ))}
    </Skeleton>
  );
}
