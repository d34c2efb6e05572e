import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

export function ItemListSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3.5">
      {[0, 1, 2].map((index) => (
        <Card key={index} className="gap-3.5 px-4 py-5">
          <SkeletonBlock className="h-5 w-3/5 rounded-full" />
          <View className="flex-row gap-1.5">
            <SkeletonBlock className="h-[26px] w-[72px] rounded-full" />
            <SkeletonBlock className="h-[26px] w-32 rounded-full" />
          </View>
          <SkeletonBlock className="h-1 rounded-full" />
        </Card>
      ))}
    </Skeleton>
  );
}
