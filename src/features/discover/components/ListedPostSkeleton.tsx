import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

export function ListedPostSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3.5">
      {[0, 1].map((index) => (
        <Card key={index}>
          <SkeletonBlock className="aspect-[2/1] w-full" />
          <View className="gap-3 p-4">
            <SkeletonBlock className="h-3 w-16 rounded-full" />
            <SkeletonBlock className="h-5 w-4/5 rounded-full" />
            <SkeletonBlock className="h-4 w-2/5 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
