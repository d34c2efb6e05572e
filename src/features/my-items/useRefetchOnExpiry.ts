import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { OwnedItem } from '@/services/generated/schema';
import { getRemainingMs } from '@/utils/serverClock';
import { useClockValue } from '@/utils/useClockValue';

/** Re-renders the caller when a countdown ends, and asks the server whether the item is gone. */
export function useRefetchOnExpiry({ data, refetch }: UseInfiniteQueryResult<OwnedItem[]>): void {
  const expiredCount = useClockValue(
    () => data?.filter(({ expiresAt }) => getRemainingMs(expiresAt) === 0).length ?? 0,
  );

  useEffect(() => {
    if (expiredCount > 0) void refetch();
  }, [expiredCount, refetch]);
}
