import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

export function QueueSkeleton(): ReactElement {
  return (
    <Skeleton className="gap-3.5">
      {[0, 1].map((index) => (
        <Card key={index} className="gap-3 p-4">
          <SkeletonBlock className="h-6 w-1/2 rounded-full" />
          <SkeletonBlock className="h-6 w-4/5 rounded-full" />
          <SkeletonBlock className="h-24 rounded-2xl" />
          <SkeletonBlock className="h-[52px] rounded-full" />
        </Card>
      ))}
    </Skeleton>
  );
}
