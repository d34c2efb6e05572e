import { useEffect } from 'react';

import { getRemainingMs } from '@/utils/serverClock';
import { useClockValue } from '@/utils/useClockValue';

/**
 * Refetches when the countdown of one of `items` ends, since another phone may have extended it.
 * Returns how many have ended, and re-renders the caller only when that changes.
 */
export function useRefetchOnExpiry(
  items: { expiresAt: string }[] | undefined,
  refetch: () => unknown,
): number {
  const expiredCount = useClockValue(
    () => items?.filter(({ expiresAt }) => getRemainingMs(expiresAt) === 0).length ?? 0,
  );

  useEffect(() => {
    if (expiredCount > 0) refetch();
  }, [expiredCount, refetch]);

  return expiredCount;
}
